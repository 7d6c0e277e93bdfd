import { MAX_QUOTE_LENGTH } from '../../../src/protocol/constants';
import { expect, test } from '../support';
import { captureMarkedText, dragAcrossElement, selectMarkedText } from './selectText';

function removeWhitespace(text: string) {
  return text.replace(/\s/g, '');
}

function renderParagraphs(count: number) {
  return Array.from({ length: count }, (_, index) => `<p>Clause ${index} applies.</p>`).join('');
}

test('returns null when only whitespace is selected', async ({ webView }) => {
  expect(await captureMarkedText(webView, 'a⟦ &nbsp;⟧b')).toBeNull();
});

test('returns the quote with its anchor', async ({ webView }) => {
  const selection = await captureMarkedText(webView, '<p>The ⟦levy rose⟧ fast</p>');

  expect(selection).toMatchObject({
    text: 'levy rose',
    isTruncated: false,
    anchor: { exact: 'levy rose' },
    textFragment: expect.stringContaining('levy%20rose'),
    pdfPage: null,
  });
});

test('returns a selection that is newer than the last message', async ({ webView }) => {
  await webView.openHtml('<p>⟦The levy⟧ rose</p>');
  await selectMarkedText(webView);
  await webView.waitForMessage('selection', { text: 'The levy' });

  await webView.evaluate(() => getSelection()!.modify('extend', 'forward', 'word'));

  expect(await webView.sendRequest('getSelection', null)).toMatchObject({ text: 'The levy rose' });
});

test('works under a strict Content Security Policy', async ({ webView }) => {
  const policy = "default-src 'none'; require-trusted-types-for 'script'";
  await webView.openHtml('<p>The levy rose</p>', {
    headers: { 'content-security-policy': policy },
  });

  await dragAcrossElement(webView, 'p');

  await webView.waitForMessage('selection', { text: 'The levy rose' });
  expect((await webView.sendRequest('getSelection', null))?.anchor?.exact).toBe('The levy rose');
});

test('works on a page that reuses the names of DOM globals', async ({ webView }) => {
  const html =
    '<script>function Range() {} function Node() {}</script><form name="host">The ⟦levy⟧ rose</form>';

  expect(await captureMarkedText(webView, html)).toMatchObject({ text: 'levy' });
});

test('works before a slow page has loaded', async ({ webView, site }) => {
  const url = site.addRoute('/slow', (_request, response) => {
    response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' });
    response.write(`<!doctype html><h1>The ⟦levy⟧ rose</h1>${renderParagraphs(500)}`);
  });
  await webView.navigate(url);
  await webView.waitUntil(() => document.querySelector('p') !== null);
  await webView.injectBundle();

  await selectMarkedText(webView);

  await webView.waitForMessage('selection', { text: 'levy' });
  expect(await webView.sendRequest('getSelection', null)).toMatchObject({ text: 'levy' });
  expect(await webView.evaluate(() => document.readyState)).toBe('loading');
});

test.describe('the length limit', () => {
  test('keeps a quote of exactly the limit', async ({ webView }) => {
    const text = 'a'.repeat(MAX_QUOTE_LENGTH);

    const selection = await captureMarkedText(webView, `<p>${text}</p><p> </p>`);

    expect(selection).toMatchObject({ text, isTruncated: false });
  });

  test('does not split a character', async ({ webView }) => {
    const text = 'a'.repeat(MAX_QUOTE_LENGTH - 1);

    const selection = await captureMarkedText(webView, `${text}😀`);

    expect(selection).toMatchObject({ text, isTruncated: true });
  });

  test('anchors only the part that is kept', async ({ webView }) => {
    const { text, isTruncated, anchor } = (await captureMarkedText(
      webView,
      renderParagraphs(600),
    ))!;

    expect(isTruncated).toBe(true);
    expect(removeWhitespace(anchor!.exact)).toBe(removeWhitespace(text));
  });

  test('reads a 10 MB selection only as far as the limit', async ({ webView }) => {
    await webView.openHtml('<style>p { content-visibility: auto; height: 2em }</style><body>');

    await webView.evaluate(() => {
      document.body.innerHTML = `<p>${'levy '.repeat(2000)}</p>`.repeat(1000);
      const getStyle = window.getComputedStyle;
      window.getComputedStyle = (element) => {
        element.classList.add('visited');
        return getStyle(element);
      };
      getSelection()!.selectAllChildren(document.body);
    });

    await webView.waitForMessage('selection', { text: 'levy '.repeat(1000).trim() });
    expect(await webView.evaluate(() => document.querySelectorAll('p.visited').length)).toBe(1);
  });
});
