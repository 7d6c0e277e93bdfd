html {
  color-scheme: light dark;
  background: #ebebeb;
  /* The page list corrects the scroll position itself when a page's height becomes known. */
  overflow-anchor: none;
  overflow-y: scroll;
  text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

@media (prefers-color-scheme: dark) {
  html {
    background: #000;
  }
}

body {
  margin: 0;
  /* Keeps the first page clear of the app's page controls, and the last of its floating buttons. */
  padding: 60px 0 72px;
}

main {
  position: relative;
  user-select: none;
}

.page {
  position: absolute;
  width: 100%;
  overflow: clip;
  isolation: isolate;
  color-scheme: only light;
  background: #fff;
}

.page p {
  margin: 40% 24px 0;
  color: #666;
  font: 15px system-ui;
  text-align: center;
}

.page canvas,
.page a {
  position: absolute;
  pointer-events: none;
}

.text-layer,
.text-layer div {
  position: absolute;
  top: 0;
  left: 0;
  transform-origin: 0 0;
}

/* Highlights tint the paper and leave the printed text black. */
.text-layer {
  mix-blend-mode: multiply;
}

.text-layer div {
  color: transparent;
  white-space: pre;
  cursor: text;
  user-select: text;
}

.text-layer span {
  /* Text takes a touch before the padding of any other line. */
  position: relative;
  z-index: 1;
  line-height: 0;
}

.text-layer ::selection {
  color: transparent;
  background: rgb(0 110 255 / 28%);
}
