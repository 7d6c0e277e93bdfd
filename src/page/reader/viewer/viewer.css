@font-face {
  font-family: 'Source Serif 4';
  src: url('@expo-google-fonts/source-serif-4/400Regular/SourceSerif4_400Regular.ttf');
}

@font-face {
  font-family: 'Source Serif 4';
  font-style: italic;
  src: url('@expo-google-fonts/source-serif-4/400Regular_Italic/SourceSerif4_400Regular_Italic.ttf');
}

html {
  color-scheme: var(--colorScheme);
  background: var(--page);
  color: var(--ink);
  font:
    var(--fontSize) / 1.55 'Source Serif 4',
    serif;
  -webkit-text-size-adjust: 100%;
  /* The viewer keeps the reading position itself, because WebKit has no scroll anchoring. */
  overflow-anchor: none;
}

body {
  max-width: 36em;
  margin: 0 auto;
  padding: 8px min(24px, 5vw) 96px;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
h4,
h5,
h6 {
  margin: 1.6em 0 0.5em;
  font:
    600 0.95rem / 1.3 system-ui,
    sans-serif;
}

h1 {
  margin-top: 0.6em;
  font-size: 1.5rem;
  font-weight: 300;
  letter-spacing: -0.01em;
}

h2 {
  font-size: 1.15rem;
}

a {
  color: inherit;
  text-decoration-color: var(--supporting);
  text-decoration-thickness: 1px;
  text-underline-offset: 0.15em;
  /* iOS would load a link's page to preview it on a long press. */
  -webkit-touch-callout: none;
}

sub,
sup {
  font-size: 0.72em;
  line-height: 0;
}

ul,
ol {
  padding-inline-start: 1.8em;
}

[type='none'] {
  list-style: none;
  padding-inline-start: 0;
}

li [type='none'],
dd {
  margin-inline-start: 1em;
}

blockquote {
  margin: 1em 0;
  padding-inline-start: 16px;
  border-inline-start: 3px solid var(--border);
}

figure {
  margin: 1.5em 0;
}

figcaption,
caption,
small {
  color: var(--supporting);
  font-size: 0.85rem;
  text-align: start;
}

hr {
  margin: 2em 0;
  border: 0;
  border-top: 1px solid var(--border);
}

pre,
code,
kbd,
samp {
  font:
    0.8rem / 1.5 ui-monospace,
    monospace;
}

pre {
  padding: 12px;
  border-radius: 12px;
  background: var(--fill);
}

pre,
[data-lines] {
  white-space: pre-wrap;
}

table {
  display: block;
  margin: 1em 0;
  overflow-x: auto;
  border-collapse: collapse;
  font-size: 0.85rem;
}

th,
td {
  padding: 6px 10px;
  border-bottom: 1px solid var(--border);
  text-align: start;
  vertical-align: top;
}

th {
  font:
    600 0.75rem / 1.4 system-ui,
    sans-serif;
}

math {
  max-width: 100%;
  overflow: auto hidden;
}

annotation {
  display: none;
}

math[display='block'] {
  padding: 0.5em 0;
}

[data-alt]::before {
  content: '[Image: ' attr(data-alt) ']';
  color: var(--supporting);
  font:
    0.75rem system-ui,
    sans-serif;
}
