import { expect, test } from '../support';
import {
  BEFORE,
  createPassage,
  highlightQuotes,
  listMarkedTexts,
  QUOTE,
  wrapInFrame,
  wrapInShadowRoot,
} from './support';

test('paints each passage with the mark of its type', async ({ webView }) => {
  await webView.openHtml(`<p>${BEFORE}</p><p>${QUOTE}</p>`);

  await webView.sendRequest('setHighlights', {
    highlights: [
      { ...createPassage(BEFORE), key: 0, type: 'source_fact' },
      { ...createPassage(QUOTE), key: 1, type: 'question' },
    ],
  });

  expect(await listMarkedTexts(webView, 'source_fact')).toEqual([BEFORE]);
  expect(await listMarkedTexts(webView, 'question')).toEqual([QUOTE]);
});

test('an empty request removes the highlights', async ({ webView }) => {
  await webView.openHtml(`<p>${QUOTE}</p>`);
  await highlightQuotes(webView, QUOTE);

  await highlightQuotes(webView);

  expect(await listMarkedTexts(webView, 'insight')).toEqual([]);
});

test('leaves the DOM as it is', async ({ webView }) => {
  await webView.openHtml(`<p>${QUOTE}</p>`);

  await highlightQuotes(webView, 'cut emissions');

  expect(await webView.evaluate(() => document.documentElement.innerHTML)).toBe(
    `<head></head><body><p>${QUOTE}</p></body>`,
  );
});

test('has its colour under a strict Content Security Policy', async ({ webView }) => {
  await webView.openHtml(`<p>${QUOTE}</p>`, {
    headers: { 'content-security-policy': "default-src 'none'" },
  });

  await highlightQuotes(webView, QUOTE);

  const color = await webView.evaluate(
    () =>
      getComputedStyle(document.querySelector('p')!, '::highlight(ibid-insight)').backgroundColor,
  );
  expect(color).toBe('rgba(196, 167, 255, 0.28)');
});

for (const [container, html] of [
  ['a shadow root', wrapInShadowRoot(`<p>${QUOTE}</p>`)],
  ['a frame', wrapInFrame(`<p>${QUOTE}</p>`)],
]) {
  test(`highlights text in ${container}`, async ({ webView }) => {
    await webView.openHtml(html);

    await highlightQuotes(webView, QUOTE);

    expect(await listMarkedTexts(webView, 'insight')).toEqual([QUOTE]);
  });
}

for (const [change, initialHtml, laterHtml] of [
  ['arrives late', '<p>Loading</p>', `<p>${QUOTE}</p>`],
  ['is rendered again', `<p>${QUOTE}</p>`, `<div>${QUOTE}</div>`],
  ['arrives in a new frame', '<p>Loading</p>', wrapInFrame(QUOTE)],
]) {
  test(`highlights text that ${change}`, async ({ webView }) => {
    await webView.openHtml(initialHtml);
    await highlightQuotes(webView, QUOTE);

    await webView.evaluate((html) => (document.body.innerHTML = html), laterHtml);

    await expect.poll(() => listMarkedTexts(webView, 'insight')).toEqual([QUOTE]);
  });
}

test('highlights text in a custom element that is defined late', async ({ webView }) => {
  await webView.openHtml('<article-body></article-body>');
  await highlightQuotes(webView, QUOTE);

  await webView.injectScript(`customElements.define('article-body', class extends HTMLElement {
    connectedCallback() { this.attachShadow({ mode: 'open' }).append('${QUOTE}'); }
  })`);

  await expect.poll(() => listMarkedTexts(webView, 'insight')).toEqual([QUOTE]);
});

test('highlights late text on a page that never stops changing', async ({ webView }) => {
  await webView.openHtml(
    '<p id="clock"></p><script>setInterval(() => (clock.textContent = performance.now()))</script>',
  );
  await highlightQuotes(webView, QUOTE);

  await webView.evaluate((text) => document.body.append(` ${text}`), QUOTE);

  await expect.poll(() => listMarkedTexts(webView, 'insight')).toEqual([QUOTE]);
});

test.describe('observers', () => {
  const TRACKING_PAGE = `<p>${QUOTE}</p><script>
    window.activeObservers = new Set();
    window.MutationObserver = class extends MutationObserver {
      observe(...values) { activeObservers.add(this); super.observe(...values); }
      disconnect() { activeObservers.delete(this); super.disconnect(); }
    };
  </script>`;

  test('exist only while the page has highlights', async ({ webView }) => {
    const countObservers = () => webView.evaluate(() => window.activeObservers.size);
    await webView.openHtml(TRACKING_PAGE);
    const initialCount = await countObservers();

    await highlightQuotes(webView, QUOTE);
    expect(await countObservers()).toBe(initialCount + 1);

    await highlightQuotes(webView);
    expect(await countObservers()).toBe(initialCount);
  });
});
