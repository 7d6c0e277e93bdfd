import { expect, test } from '../support';
import {
  AFTER,
  BEFORE,
  capturePassage,
  createPassage,
  highlightQuotes,
  listMarkedRanges,
  listMarkedTexts,
  QUOTE,
  SPACER,
  UNRELATED,
  wrapInFrame,
  wrapInShadowRoot,
} from './support';

const PARAGRAPH = `<p>${QUOTE}</p>`;
const ORIGINAL = `<p>${BEFORE} ⟦${QUOTE}⟧ ${AFTER}</p>`;

for (const [position, html] of [
  ['far down a smoothly scrolling page', `<style>html{scroll-behavior:smooth}</style>${PARAGRAPH}`],
  [
    'in a nested scroller',
    `<div style="height:200px;overflow:auto">${SPACER}${PARAGRAPH}${SPACER}</div>`,
  ],
  [
    'in a wide table',
    `<div style="overflow:auto"><p style="margin-left:3000px;width:400px">${QUOTE}</p></div>`,
  ],
  [
    'in a scrolling body',
    `<style>html{overflow:hidden}body{height:100vh;overflow:auto}</style>${PARAGRAPH}`,
  ],
  ['in a frame', wrapInFrame(SPACER + PARAGRAPH + SPACER)],
  ['in a shadow root', wrapInShadowRoot(PARAGRAPH)],
  [
    'in a closed details element',
    `<details><summary>More</summary>${SPACER}${PARAGRAPH}</details>`,
  ],
  [
    'in a section hidden until found',
    `<section hidden="until-found">${SPACER}${PARAGRAPH}</section>`,
  ],
]) {
  test(`scrolls to a passage ${position}`, async ({ webView }) => {
    await webView.openHtml(SPACER + html + SPACER);
    await highlightQuotes(webView, QUOTE);

    await webView.sendRequest('revealPassage', createPassage(QUOTE));

    expect(await listMarkedRanges(webView, 'insight')).toMatchObject([{ isInView: true }]);
  });
}

test('marks the passage briefly', async ({ webView }) => {
  await webView.openHtml(`${PARAGRAPH}<script>
    window.Highlight = class extends Highlight {
      add(range) { window.markedText = String(range); return super.add(range); }
    };
  </script>`);

  await webView.sendRequest('revealPassage', createPassage(QUOTE));

  expect(await webView.evaluate(() => window.markedText)).toBe(QUOTE);
  await expect.poll(() => listMarkedTexts(webView, 'reveal')).toEqual([]);
});

test('scrolls where CSS Custom Highlights are missing', async ({ webView }) => {
  await webView.openHtml(
    `<script>delete CSS.highlights; delete window.Highlight</script>${SPACER}${PARAGRAPH}`,
  );

  await webView.sendRequest('revealPassage', createPassage(QUOTE));

  expect(await webView.evaluate(() => scrollY)).toBeGreaterThan(2500);
});

test('waits for text that arrives late', async ({ webView }) => {
  await webView.openHtml('<p>Loading</p>');
  await webView.evaluate((text) => setTimeout(() => document.body.append(text), 500), QUOTE);

  expect(await webView.sendRequest('revealPassage', createPassage(QUOTE))).toEqual({
    status: 'unchanged',
  });
});

test('reports the current wording of a changed passage as it would be quoted', async ({
  webView,
}) => {
  const passage = await capturePassage(webView, ORIGINAL);
  await webView.openHtml(
    `<p>${BEFORE} ${QUOTE.replace('emissions', 'CO<sub>2</sub>')} ${AFTER}</p>`,
  );

  expect(await webView.sendRequest('revealPassage', passage)).toEqual({
    status: 'changed',
    currentText: QUOTE.replace('emissions', 'CO₂'),
  });
});

test('reports the text that replaced a passage, without marking it', async ({ webView }) => {
  const passage = await capturePassage(webView, ORIGINAL);
  await webView.openHtml(`<p>${BEFORE} ${UNRELATED[0]} ${AFTER}</p>`);

  expect(await webView.sendRequest('revealPassage', passage)).toEqual({
    status: 'missing',
    currentText: UNRELATED[0],
  });
  expect(await listMarkedTexts(webView, 'reveal')).toEqual([]);
});
