import { captureMarkedText } from '../selection/selectText';
import type { TestWebView } from '../support';

export { AFTER, BEFORE, QUOTE, UNRELATED } from '../../unit/anchoring/sentences';

export const SPACER = '<div style="height:3000px"></div>';

export function createPassage(exact: string) {
  return { anchor: { exact, prefix: '', suffix: '' }, pageNumber: null };
}

/** Opens `html` and captures the text between ⟦ and ⟧. */
export async function capturePassage(webView: TestWebView, html: string) {
  const snapshot = await captureMarkedText(webView, html);
  await webView.sendRequest('clearSelection', null);
  return { anchor: snapshot!.anchor!, pageNumber: null };
}

/** Highlights each of `quotes` as an insight, with its position as the key. */
export function highlightQuotes(webView: TestWebView, ...quotes: string[]) {
  const highlights = quotes.map((quote, key) => ({
    ...createPassage(quote),
    key,
    type: 'insight' as const,
  }));
  return webView.sendRequest('setHighlights', { highlights });
}

/** Describes the ranges of the mark `name`, in the page and its frames. */
export function listMarkedRanges(webView: TestWebView, name: string) {
  return webView.evaluate((markName) => {
    const views = [window, ...Array.from(frames)] as (typeof window)[];
    return views.flatMap((view) =>
      ([...(view.CSS.highlights.get(`ibid-${markName}`) ?? [])] as Range[]).map((range) => {
        const element = range.startContainer.parentElement;
        const { x, y, width, height } = range.getClientRects()[0] ?? new DOMRect();
        const root = range.startContainer.getRootNode() as Document;
        const pageY = y + (view.frameElement?.getBoundingClientRect().y ?? 0);
        const isOnTop = root.elementFromPoint(x + width / 2, y + height / 2) === element;
        return {
          text: range.toString(),
          elementId: element?.closest('[id]')?.id,
          isInView: isOnTop && pageY >= 0 && pageY < innerHeight,
        };
      }),
    );
  }, name);
}

export async function listMarkedTexts(webView: TestWebView, name: string) {
  return (await listMarkedRanges(webView, name)).map(({ text }) => text);
}

export function wrapInShadowRoot(shadowHtml: string, lightHtml = '') {
  return `<div><template shadowrootmode="open">${shadowHtml}</template>${lightHtml}</div>`;
}

export function wrapInFrame(html: string) {
  return `<iframe width="550" srcdoc="${html.replaceAll('"', '&quot;')}"></iframe>`;
}
