import { listNodeSlices, type DomIndex } from '../anchoring/domIndex';
import { getSpanRanges } from '../anchoring/domRanges';
import { getPageIndex, subscribeToPageText } from '../anchoring/pageIndex';
import type { TextSpan } from '../anchoring/textIndex';
import { readQuote } from '../selection/readQuote';
import { expandAncestors, scrollToRange } from './scrollToRange';
import type { TextDocument, TextSnapshot } from './textDocument';
import { throttleByCost } from './throttleByCost';

let pendingScroll: AbortController | undefined;

/** Images that load later push the text down, so the scroll is repeated unless the reader moves. */
function repeatScrollOnLoad(range: Range): void {
  pendingScroll?.abort();
  if (document.readyState === 'complete') return;
  pendingScroll = new AbortController();
  const options = { signal: pendingScroll.signal, passive: true };
  addEventListener('load', () => scrollToRange(range), options);
  for (const eventType of ['load', 'pointerdown', 'wheel', 'keydown']) {
    addEventListener(eventType, () => pendingScroll?.abort(), options);
  }
}

function scrollToSpan(index: DomIndex, span: TextSpan): void {
  const [range] = getSpanRanges(index, span);
  if (!range) return;
  expandAncestors(range.startContainer);
  expandAncestors(range.endContainer);
  scrollToRange(range);
  repeatScrollOnLoad(range);
}

function readText(index: DomIndex, span: TextSpan): string {
  const slices = listNodeSlices(index, span);
  const first = slices[0];
  const last = slices.filter(({ node }) => node.ownerDocument === first.node.ownerDocument).at(-1);
  if (!last) return '';
  // Unlike a live range, a static range can have its ends in different shadow trees.
  return readQuote(
    new StaticRange({
      startContainer: first.node,
      startOffset: first.start,
      endContainer: last.node,
      endOffset: last.end,
    }),
  ).text;
}

async function getSnapshot(): Promise<TextSnapshot> {
  const index = await getPageIndex();
  return {
    index,
    getRanges: (span) => getSpanRanges(index, span),
    scrollToSpan: (span) => scrollToSpan(index, span),
    readText: (span) => readText(index, span),
  };
}

/** The page that this script runs in, with its open shadow roots and same-origin frames. */
export const htmlTextDocument: TextDocument = {
  getSnapshot,
  subscribe: (listener) => subscribeToPageText(throttleByCost(listener)),
  isDynamic: true,
};
