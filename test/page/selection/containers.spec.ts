import { expect, test, type TestWebView } from '../support';
import { describeQuotes } from './quoteCases';
import { captureMarkedText, dragAcrossElement } from './selectText';

const FRAME_STYLE = 'display:block;border:0;width:400px;height:40px';
const FRAME_HTML = '<!doctype html><body style="margin:0;line-height:40px">10<sup>6</sup> t';

function renderShadowHost(shadowHtml: string, lightHtml = '') {
  return `<div id="host"><template shadowrootmode="open">${shadowHtml}</template>${lightHtml}</div>`;
}

function renderFrame(url: string) {
  return `<iframe style="${FRAME_STYLE}" scrolling="no" src="${url}"></iframe>`;
}

async function selectFieldText(webView: TestWebView, html: string) {
  await webView.openHtml(html);
  await webView.evaluate(() => {
    const field = document.querySelector<HTMLInputElement>('input,textarea')!;
    field.focus();
    field.setSelectionRange(3, 14);
  });
}

describeQuotes('open shadow roots', [
  ['inside one', renderShadowHost('<p>The ⟦levy⟧ rose</p>'), 'levy'],
  ['inside nested ones', renderShadowHost(`a${renderShadowHost('The ⟦levy⟧ rose')}b`), 'levy'],
  ['ending in one', `<p>⟦One</p>${renderShadowHost('Two⟧ three')}`, 'One\n\nTwo'],
  ['around one', `<p>⟦One</p>${renderShadowHost('Two')}<p>Three⟧</p>`, 'One\n\nTwo\n\nThree'],
  [
    'slots in rendered order',
    `⟦1${renderShadowHost('<slot name="a"></slot> 3 <slot></slot>', '4<b slot="a">2</b><b slot="z">x</b>')}5⟧`,
    '1\n2 3 4\n5',
  ],
  ['inside slotted text', renderShadowHost('Note: <slot></slot>', 'The ⟦levy⟧ rose'), 'levy'],
]);

test('reports a drag inside a shadow root', async ({ webView }) => {
  await webView.openHtml(renderShadowHost('The levy rose'));

  await dragAcrossElement(webView, '#host');

  await webView.waitForMessage('selection', { text: 'The levy rose' });
});

test('finds a quote that crosses a shadow boundary again', async ({ webView }) => {
  const selection = await captureMarkedText(webView, `⟦The levy${renderShadowHost('rose⟧ fast')}`);

  const result = await webView.sendRequest('revealPassage', {
    anchor: selection!.anchor!,
    pageNumber: null,
  });

  expect(result).toEqual({ status: 'unchanged' });
});

test.describe('frames', () => {
  test('reports a drag in a same-origin frame', async ({ webView, site }) => {
    const url = await webView.openHtml(renderFrame(site.serveFile('/frame', FRAME_HTML)));

    await dragAcrossElement(webView, 'iframe');

    await webView.waitForMessage('selection', { text: '10⁶ t', url });
    expect(await webView.sendRequest('getSelection', null)).toMatchObject({ text: '10⁶ t' });
  });

  test('reports a selection in a nested frame that was added late', async ({ webView, site }) => {
    const outerUrl = site.serveFile('/outer', renderFrame(site.serveFile('/inner', FRAME_HTML)));
    await webView.openHtml('<body>');
    await webView.evaluate((html) => {
      document.body.innerHTML = html;
      return new Promise((resolve) => document.body.firstChild!.addEventListener('load', resolve));
    }, renderFrame(outerUrl));

    await webView.evaluate(() => {
      const innerWindow = frames[0].frames[0];
      innerWindow.getSelection()!.selectAllChildren(innerWindow.document.body);
    });

    await webView.waitForMessage('selection', { text: '10⁶ t' });
  });

  test('reports a drag in a frame inside a shadow root', async ({ webView, site }) => {
    await webView.openHtml(renderShadowHost(renderFrame(site.serveFile('/frame', FRAME_HTML))));

    await dragAcrossElement(webView, '#host');

    await webView.waitForMessage('selection', { text: '10⁶ t' });
  });

  test('prefers the newer selection to one left in a frame', async ({ webView, site }) => {
    await webView.openHtml(`${renderFrame(site.serveFile('/frame', FRAME_HTML))}<p>Outer</p>`);
    await dragAcrossElement(webView, 'iframe');
    await webView.waitForMessage('selection', { text: '10⁶ t' });

    await dragAcrossElement(webView, 'p');

    await webView.waitForMessage('selection', { text: 'Outer' });
  });

  test('reports no selection once its frame is removed', async ({ webView, site }) => {
    await webView.openHtml(renderFrame(site.serveFile('/frame', FRAME_HTML)));
    await dragAcrossElement(webView, 'iframe');
    await webView.waitForMessage('selection', { text: '10⁶ t' });

    await webView.evaluate(() => document.querySelector('iframe')!.remove());

    await webView.waitForMessage('selection', { text: '' });
  });

  test('reads nothing from a cross-origin frame', async ({ webView, site }) => {
    site.serveFile('/frame', FRAME_HTML);
    await webView.openHtml(renderFrame(`${site.otherOrigin}/frame`));

    await dragAcrossElement(webView, 'iframe');

    expect(await webView.sendRequest('getSelection', null)).toBeNull();
  });
});

test.describe('text fields', () => {
  test('quotes a text area, without an anchor', async ({ webView }) => {
    await selectFieldText(webView, '<textarea>The levy\nrose fast</textarea>');

    await webView.waitForMessage('selection', { text: 'levy\nrose' });
    expect(await webView.sendRequest('getSelection', null)).toMatchObject({
      text: 'levy\nrose',
      anchor: null,
    });
  });

  test('clears the selection of a text area', async ({ webView }) => {
    await selectFieldText(webView, '<textarea>The levy rose fast</textarea>');

    await webView.sendRequest('clearSelection', null);

    expect(await webView.sendRequest('getSelection', null)).toBeNull();
  });

  for (const attribute of [
    'type="password"',
    'autocomplete="current-password"',
    'style="-webkit-text-security:disc"',
  ]) {
    test(`has no selection in a field with ${attribute}`, async ({ webView }) => {
      await selectFieldText(webView, `Sign in <input ${attribute} value="correct horse battery">`);

      expect(await webView.sendRequest('getSelection', null)).toBeNull();
    });
  }
});
