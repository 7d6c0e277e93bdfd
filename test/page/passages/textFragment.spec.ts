import type { Browser } from '@playwright/test';

import { captureMarkedText, selectMarkedText } from '../selection/selectText';
import { expect, test, VIEWPORT } from '../support';
import { AFTER, BEFORE, QUOTE, wrapInShadowRoot } from './support';

/** Draws a highlight exactly as the target of a text fragment, which no API exposes. */
const STYLE = '<style>::target-text,::highlight(expected){background:red;color:white}</style>';

const CASES = [
  {
    name: 'directive syntax',
    html: '<p>It funds ⟦low-cost, R&amp;D⟧ work.</p>',
    directive: 'low%2Dcost%2C%20R%26D',
  },
  { name: 'a repeated word', html: '<p>a fee is a ⟦fee⟧</p>', directive: 'fee%20is%20a-,fee' },
  {
    name: 'a repeated block',
    html: '<h2>North</h2><p>No data</p><h2>South</h2><p>⟦No data⟧</p>',
    directive: 'South-,No%20data',
  },
  {
    name: 'several blocks',
    html: `<p>⟦${BEFORE}</p><ul><li>${QUOTE}</li></ul><p>${AFTER}⟧</p>`,
    directive: 'Most%20shipping%20firms%20told%20the,movement%20in%20their%20figures%2E',
  },
  {
    name: 'a repeated last block',
    html: '<p>⟦Votes</p><p>Yes</p><p>Yes⟧</p><p>Total</p>',
    directive: 'Votes,Yes,-Total',
  },
  {
    name: 'preserved line feeds',
    html: '<p style="white-space:pre-line">⟦north \n  south⟧</p>',
    directive: 'north%0Asouth',
  },
  { name: 'a line break', html: '<p>⟦north<br>south⟧</p>', directive: 'north,south' },
  {
    name: 'preformatted lines',
    html: '<pre>⟦GET /a\n  Host:  b⟧</pre>',
    directive: 'GET%20%2Fa%0A%20%20Host%3A%20%20b',
  },
  {
    name: 'hidden text',
    html: '<p>⟦the <span hidden>old</span>new\n  <b>levy</b>⟧</p>',
    directive: 'the,new%20levy',
  },
  {
    name: 'a styled block',
    html: '<p>⟦one <i style="display:block">two</i> three⟧</p>',
    directive: 'one,three',
  },
  { name: 'a shadow root', html: wrapInShadowRoot(`${STYLE}<p>the ⟦levy⟧</p>`), directive: 'levy' },
  {
    name: 'a selection that cuts words',
    html: '<p>An inter⟦national agree⟧ment exists.</p>',
    targetHtml: '<p>An ⟦international agreement⟧ exists.</p>',
    directive: 'international%20agreement',
  },
  {
    name: 'Chinese',
    html: '<p>委员会认为⟦能源政策⟧需要改革。</p>',
    directive: encodeURIComponent('能源政策'),
  },
  {
    name: 'part of a Japanese word',
    html: '<p>これは経⟦済の問題⟧です。</p>',
    targetHtml: '<p>これは⟦経済の問題⟧です。</p>',
    directive: encodeURIComponent('経済の問題'),
  },
  {
    name: 'Arabic',
    html: '<p dir="rtl">خفضت ⟦الضريبة الانبعاثات⟧ كثيرا</p>',
    directive: encodeURIComponent('الضريبة الانبعاثات'),
  },
];

function convertSelectionToHighlight() {
  const { shadowRoot } = document.body.firstElementChild!;
  const ranges = getSelection()!.getComposedRanges({ shadowRoots: shadowRoot ? [shadowRoot] : [] });
  CSS.highlights.set('expected', new Highlight(...ranges));
  getSelection()!.removeAllRanges();
}

for (const { name, html, directive } of CASES) {
  test(`writes the directive for ${name}`, async ({ webView }) => {
    expect(await captureMarkedText(webView, html)).toMatchObject({ textFragment: directive });
  });
}

test('writes no directive when none identifies the passage', async ({ webView }) => {
  const snapshot = await captureMarkedText(webView, '<p>Yes<p>Yes<p>Yes<p>⟦Yes⟧<p>Yes');

  expect(snapshot).toMatchObject({ textFragment: null });
});

test.describe('plain Chromium', () => {
  test.skip(({ engine }) => engine.name !== 'chromium', 'The WebKit driver takes no screenshots.');

  for (const { name, html, targetHtml = html, directive } of CASES) {
    test(`lands on the quote for ${name}`, async ({ engine, site }) => {
      const page = await (engine as { browser: Browser }).browser.newPage({ viewport: VIEWPORT });
      await page.goto(site.serveFile('/selected', STYLE + targetHtml));
      await selectMarkedText(page);
      await page.evaluate(convertSelectionToHighlight);
      const expectedImage = await page.screenshot();

      const url = site.serveFile('/linked', STYLE + html.replace(/[⟦⟧]/g, ''));
      await page.goto(`${url}#:~:text=${directive}`);

      await expect.poll(async () => expectedImage.equals(await page.screenshot())).toBe(true);
      await page.close();
    });
  }
});
