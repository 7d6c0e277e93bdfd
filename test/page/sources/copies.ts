import { createViewerDocument } from '../../../src/lib/savedCopies/viewerDocument';
import type { TextAnchor } from '../../../src/protocol/anchor';
import { APPEARANCE } from '../../fixtures/sources';
import { BRIDGE_RECORDER_SCRIPT, type Site, type TestWebView } from '../support';

export const STRICT_HEADERS = {
  'content-security-policy':
    "default-src 'none'; require-trusted-types-for 'script'; trusted-types 'none'",
};

export function createParagraphs(count: number) {
  return Array.from(
    { length: count },
    (_, index) =>
      `<p id="p${index}">In year ${index}, the levy paid for dikes, pumps and sluices, and the board published its accounts for every district.</p>`,
  ).join('');
}

/** A page with navigation, an article that ends with `content`, and a sidebar. */
export function createArticlePage(content = '', sidebar = '<p>Subscribe today</p>') {
  return `<title>Levy</title><nav><a href="/">Site menu</a></nav>
    <article><h1>The levy</h1>${createParagraphs(8)}${content}</article>
    <aside class="sidebar">${sidebar}</aside>`;
}

export async function extractCopy(webView: TestWebView, ...anchors: TextAnchor[]) {
  await webView.injectBundle('src/page/reader/main.ts');
  const passages = anchors.map((anchor) => ({ anchor, pageNumber: null }));
  return (await webView.sendRequest('extractCopy', { passages })).html;
}

/** Selects the contents of the element that `expression` evaluates to in the page. */
export async function selectElement(webView: TestWebView, expression: string) {
  await webView.injectScript(`const element = ${expression};
    element.ownerDocument.defaultView.focus();
    element.ownerDocument.getSelection().setBaseAndExtent(element, 0, element, element.childNodes.length);`);
  return (await webView.sendRequest('getSelection', null))!;
}

export async function openCopy(webView: TestWebView, site: Site, html: string) {
  const viewerHtml = createViewerDocument(
    { html, title: 'Levy', appearance: APPEARANCE },
    crypto.randomUUID(),
  );
  await webView.navigate(site.serveFile('/viewer', viewerHtml));
  await webView.waitUntil(() => location.pathname === '/viewer' && Object.hasOwn(window, '__ibid'));
  await webView.injectScript(BRIDGE_RECORDER_SCRIPT);
}
