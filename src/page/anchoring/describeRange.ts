import type { TextAnchor } from '../../protocol/anchor';
import { describeSpan } from './describeSpan';
import { listNodeSlices, readNodeSlice } from './domIndex';
import { getRangeSpan } from './domRanges';
import { isNodeVisible } from './nodeVisibility';
import { getPageIndex } from './pageIndex';
import { collapseWhiteSpace, isSameWording } from './typography';

/** Returns an anchor for `range`, or null if it covers no text of the page. */
export async function describeRange(range: Range): Promise<TextAnchor | null> {
  // The range of a selection changes with the selection, also while the page is being indexed.
  const frozenRange = range.cloneRange();
  const index = await getPageIndex();
  const span = getRangeSpan(index, frozenRange);
  const anchor = span && (await describeSpan(index, span));
  if (!anchor) return null;
  const visibleSlices = listNodeSlices(index, span).filter(({ node }) => isNodeVisible(node));
  const visibleText = collapseWhiteSpace(visibleSlices.map(readNodeSlice).join('')).trim();
  return isSameWording(visibleText, anchor.exact) ? anchor : { ...anchor, visibleText };
}
