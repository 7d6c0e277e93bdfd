import { dragAcrossElement } from '../selection/selectText';
import { expect, test, type TestWebView } from '../support';
import { highlightQuotes, wrapInFrame, wrapInShadowRoot } from './support';

const PAGE =
  '<p><span id="outside">Overall</span> the <span id="inside">levy</span> cut emissions</p>';

async function tapElement(webView: TestWebView, selector: string) {
  const { x, y } = await webView.getRectangle(selector);
  await webView.clickMouse({ x: x + 14, y: y + 14 });
}

async function listTappedKeys(webView: TestWebView) {
  return (await webView.listMessages('highlightTap')).map(({ key }) => key);
}

test('a tap reports the shortest highlight under it', async ({ webView }) => {
  await webView.openHtml(PAGE);
  await highlightQuotes(webView, 'the levy cut emissions', 'the levy', 'cut');

  await tapElement(webView, '#inside');

  expect(await listTappedKeys(webView)).toEqual([1]);
});

for (const [container, html] of [
  ['a shadow root', wrapInShadowRoot('<span>the levy</span>')],
  ['a slot', wrapInShadowRoot('<slot></slot>', 'the levy')],
  ['a frame', wrapInFrame('the levy')],
]) {
  test(`a tap in ${container} is reported`, async ({ webView }) => {
    await webView.openHtml(html);
    await highlightQuotes(webView, 'the levy');

    await tapElement(webView, 'body > *');

    expect(await listTappedKeys(webView)).toEqual([0]);
  });
}

test('a tap beside a highlight is not reported', async ({ webView }) => {
  await webView.openHtml(PAGE);
  await highlightQuotes(webView, 'the levy');

  await tapElement(webView, '#outside');

  expect(await listTappedKeys(webView)).toEqual([]);
});

test('a tap on a link inside a highlight only follows the link', async ({ webView }) => {
  await webView.openHtml('<p>the <a href="#notes">levy</a></p>');
  await highlightQuotes(webView, 'the levy');

  await tapElement(webView, 'a');

  await webView.waitUntil(() => location.hash === '#notes');
  expect(await listTappedKeys(webView)).toEqual([]);
});

test('a tap on an element that covers a highlight is not reported', async ({ webView }) => {
  await webView.openHtml(`${PAGE}<div style="position:fixed;inset:0"></div>`);
  await highlightQuotes(webView, 'the levy');

  await tapElement(webView, '#inside');

  expect(await listTappedKeys(webView)).toEqual([]);
});

test('selecting inside a highlight is not a tap', async ({ webView }) => {
  await webView.openHtml(PAGE);
  await highlightQuotes(webView, 'the levy cut');

  await dragAcrossElement(webView, '#inside');

  expect(await listTappedKeys(webView)).toEqual([]);
});

test('the tap that ends a selection is not reported', async ({ webView }) => {
  await webView.openHtml(PAGE);
  await highlightQuotes(webView, 'the levy');
  await dragAcrossElement(webView, '#outside');

  await tapElement(webView, '#inside');

  expect(await listTappedKeys(webView)).toEqual([]);
});
