import type { TextAnchor } from '../../protocol/anchor';
import { describeSpan } from './describeSpan';
import { listNodeSlices, readNodeSlice } from './domIndex';
import { isNodeVisible } from './nodeVisibility';
import { indexRange } from './pageIndex';
import { collapseWhiteSpace, isSameWording } from './typography';

/** Returns an anchor for `range`, or null if it covers no text of the page. */
export async function describeRange(range: Range): Promise<TextAnchor | null> {
  const indexedRange = await indexRange(range);
  if (!indexedRange) return null;
  const { index, span } = indexedRange;
  const anchor = await describeSpan(index, span);
  if (!anchor) return null;
  const visibleSlices = listNodeSlices(index, span).filter(({ node }) => isNodeVisible(node));
  const visibleText = collapseWhiteSpace(visibleSlices.map(readNodeSlice).join('')).trim();
  return isSameWording(visibleText, anchor.exact) ? anchor : { ...anchor, visibleText };
}
