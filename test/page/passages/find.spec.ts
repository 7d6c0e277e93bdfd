import { expect, test } from '../support';
import {
  listMarkedRanges,
  listMarkedTexts,
  SPACER,
  wrapInFrame,
  wrapInShadowRoot,
} from './support';

const PAGE = `<p id="first">Café</p>${SPACER}<p id="second">cafe</p>${SPACER}<p id="third">CAFÉ</p>`;

test('marks every match', async ({ webView }) => {
  await webView.openHtml(PAGE);

  expect(await webView.sendRequest('findText', { query: 'cafe' })).toEqual({
    matchCount: 3,
    activeIndex: 0,
  });
  expect(await listMarkedTexts(webView, 'match')).toEqual(['Café', 'cafe', 'CAFÉ']);
});

for (const [direction, activeIndex, elementId] of [
  ['next', 1, 'second'],
  ['previous', 2, 'third'],
] as const) {
  test(`scrolls to the ${direction} match`, async ({ webView }) => {
    await webView.openHtml(PAGE);
    await webView.sendRequest('findText', { query: 'cafe' });

    expect(await webView.sendRequest('moveToMatch', { direction })).toEqual({
      matchCount: 3,
      activeIndex,
    });
    expect(await listMarkedRanges(webView, 'activeMatch')).toMatchObject([
      { elementId, isInView: true },
    ]);
  });
}

test('an empty query clears the marks', async ({ webView }) => {
  await webView.openHtml(PAGE);
  await webView.sendRequest('findText', { query: 'cafe' });

  expect(await webView.sendRequest('findText', { query: '' })).toEqual({
    matchCount: 0,
    activeIndex: 0,
  });
  expect(await listMarkedTexts(webView, 'match')).toEqual([]);
});

test('counts text that was added after the search', async ({ webView }) => {
  await webView.openHtml(PAGE);
  await webView.sendRequest('findText', { query: 'cafe' });

  await webView.evaluate(() => document.body.append('cafe'));

  expect(await webView.sendRequest('moveToMatch', { direction: 'next' })).toEqual({
    matchCount: 4,
    activeIndex: 1,
  });
});

test('matches across inline elements but not across blocks, cells or line breaks', async ({
  webView,
}) => {
  await webView.openHtml(
    '<p>now</p><p>here</p><table><td>now<td>here</table>now<br>here<p style="display:flex"><b>now</b><b>here</b><p id="inline"><b>now</b>here</p>',
  );

  await webView.sendRequest('findText', { query: 'nowhere' });

  expect(await listMarkedRanges(webView, 'match')).toMatchObject([{ elementId: 'inline' }]);
});

for (const [engineState, setupScript] of [
  ['with', ''],
  ['without', '<script>delete Element.prototype.checkVisibility</script>'],
]) {
  test(`counts only visible matches ${engineState} checkVisibility`, async ({ webView }) => {
    await webView.openHtml(`${setupScript}
      <p hidden>levy</p><p style="visibility:hidden">levy</p><p hidden="until-found">levy</p>
      <details><summary>LEVY</summary>levy<p>levy</p></details>
      <div style="display:contents">LEVY</div><script>'levy'</script>
      ${wrapInShadowRoot('LEVY', 'levy')}${wrapInFrame('LEVY')}<div hidden>${wrapInFrame('levy')}</div>`);

    await webView.sendRequest('findText', { query: 'levy' });

    expect(await listMarkedTexts(webView, 'match')).toEqual(['LEVY', 'LEVY', 'LEVY', 'LEVY']);
  });
}
