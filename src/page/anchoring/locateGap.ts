import type { TextAnchor } from '../../protocol/anchor';
import { createPattern } from './pattern';
import { findOccurrences, toTextSpan, type TextIndex, type TextSpan } from './textIndex';

/** Folded characters of each neighbour that must be intact. */
const NEIGHBOR_LENGTH = 24;
/** A replacement that outgrows the quote by more is a new section and not a rewording. */
const MAX_GROWTH = 1000;

/**
 * Returns the span that now stands between the anchor's prefix and suffix, or null if it is empty or
 * they cannot be identified.
 */
export function locateGap(index: TextIndex, anchor: TextAnchor): TextSpan | null {
  const { prefix, quote, suffix } = createPattern(anchor);
  if (!prefix || !suffix) return null;
  for (const before of [prefix, prefix.slice(-NEIGHBOR_LENGTH)]) {
    const offsets = findOccurrences(index.folded, before, 2);
    if (offsets.length !== 1) continue;
    const start = offsets[0] + before.length;
    const end = index.folded.indexOf(suffix.slice(0, NEIGHBOR_LENGTH), start);
    const isReplacement = end > start && end - start <= quote.length + MAX_GROWTH;
    return isReplacement ? toTextSpan(index, { start, end }) : null;
  }
  return null;
}
