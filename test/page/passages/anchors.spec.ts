import { selectMarkedText } from '../selection/selectText';
import { expect, test } from '../support';
import {
  AFTER,
  BEFORE,
  capturePassage,
  createPassage,
  listMarkedRanges,
  QUOTE,
  wrapInShadowRoot,
} from './support';

function highlightPassage(webView, passage) {
  return webView.sendRequest('setHighlights', {
    highlights: [{ ...passage, key: 0, type: 'insight' }],
  });
}

test('an anchor holds no script, style or form text', async ({ webView }) => {
  const { anchor } = await capturePassage(
    webView,
    '<p>Before<textarea>draft</textarea> ⟦the <script>0</script><style>b{}</style>levy⟧ after</p>',
  );

  expect(anchor).toMatchObject({ prefix: ' Before ', exact: 'the levy', suffix: ' after' });
});

test('an anchor follows the rendered order of a shadow root and its slot', async ({ webView }) => {
  const { anchor } = await capturePassage(
    webView,
    wrapInShadowRoot('One <slot></slot> ⟦three⟧', 'two'),
  );

  expect(anchor).toMatchObject({ prefix: ' One two ', exact: 'three' });
});

test('a selection in a shadow root that was attached after indexing is anchored', async ({
  webView,
}) => {
  await webView.openHtml(`<p>${QUOTE}</p><div></div>`);
  await highlightPassage(webView, createPassage(QUOTE));
  await webView.evaluate(() =>
    document.querySelector('div')!.attachShadow({ mode: 'open' }).append('a ⟦late⟧ note'),
  );
  await selectMarkedText(webView);

  expect(await webView.sendRequest('getSelection', null)).toMatchObject({
    anchor: { exact: 'late' },
  });
});

test('a selection whose ends are elements is anchored', async ({ webView }) => {
  const { anchor } = await capturePassage(webView, '<p>North</p><p><b>South</b></p>');

  expect(anchor.exact).toBe('North South');
});

test('a passage is unchanged in a copy without its hidden text and surroundings', async ({
  webView,
}) => {
  const hiddenText = '<span hidden>{\\displaystyle \\frac{\\partial E}{\\partial t}}</span>';
  const passage = await capturePassage(
    webView,
    `<nav>${BEFORE}</nav><p>⟦${QUOTE.replace('by', `${hiddenText}by`)}⟧</p><aside>${AFTER}</aside>`,
  );

  await webView.openHtml(`<p>${QUOTE}</p>`);

  expect(await webView.sendRequest('revealPassage', passage)).toEqual({ status: 'unchanged' });
});

test('a passage is missing when only its hidden text remains', async ({ webView }) => {
  const hiddenText = `<span hidden>${QUOTE}</span>`;
  const passage = await capturePassage(
    webView,
    `<p>${BEFORE} ⟦If ${hiddenText} holds,⟧ ${AFTER}</p>`,
  );
  await webView.openHtml(`<p>${BEFORE} ${hiddenText} ${AFTER}</p>`);

  await highlightPassage(webView, passage);

  expect(await listMarkedRanges(webView, 'insight')).toEqual([]);
});

test('a typed quote with a superscript is unchanged', async ({ webView }) => {
  await webView.openHtml('<p>It emits 10<sup>6</sup> tonnes.</p>');

  const result = await webView.sendRequest('revealPassage', createPassage('emits 10⁶ tonnes'));

  expect(result).toEqual({ status: 'unchanged' });
});

test.describe('a hidden duplicate', () => {
  const TEXT = `${BEFORE} ${QUOTE} ${AFTER}`;
  const ORIGINAL = `<p hidden>${TEXT}</p><p id="narrow">${BEFORE} ⟦${QUOTE}⟧ ${AFTER}</p>`;

  test('is passed over', async ({ webView }) => {
    const passage = await capturePassage(webView, ORIGINAL);

    await highlightPassage(webView, passage);

    expect(await listMarkedRanges(webView, 'insight')).toMatchObject([{ elementId: 'narrow' }]);
  });

  test('is chosen once the layout shows it instead', async ({ webView }) => {
    const passage = await capturePassage(webView, ORIGINAL);
    await webView.openHtml(`<p id="wide">${TEXT}</p><p hidden>${TEXT}</p>`);

    await highlightPassage(webView, passage);

    expect(await listMarkedRanges(webView, 'insight')).toMatchObject([{ elementId: 'wide' }]);
  });

  test('does not stand in for a deleted passage', async ({ webView }) => {
    const passage = await capturePassage(webView, ORIGINAL);
    await webView.openHtml(`<p hidden>${TEXT}</p><p>${BEFORE} ${AFTER}</p>`);

    await highlightPassage(webView, passage);

    expect(await listMarkedRanges(webView, 'insight')).toEqual([]);
  });
});
