import { runInSlices, type Task } from './slices';
import { indexText, toTextSpan, type TextIndex, type TextSpan } from './textIndex';

/** A combining mark or trailing jamo, which belongs to the character before it. */
const CONTINUATION_PATTERN = /[\p{M}\u1160-\u11ff]/u;

/** Whether a word gap precedes the folded character at `foldedOffset`. */
function hasGapBefore(
  { text, textOffsets, hasLayoutGap }: TextIndex,
  foldedOffset: number,
): boolean {
  const start = textOffsets[foldedOffset - 1] + 1;
  const end = textOffsets[foldedOffset];
  if (start === end) return hasLayoutGap?.(end) ?? false;
  // U+FEFF counts as white space in regular expressions, but has no width.
  return /[^\S\ufeff]/.test(text.slice(start, end));
}

function hasSameGaps(index: TextIndex, start: number, query: TextIndex): boolean {
  for (let offset = 1; offset < query.folded.length; offset++) {
    if (hasGapBefore(index, start + offset) !== hasGapBefore(query, offset)) return false;
  }
  return true;
}

function* findMatches(index: TextIndex, queryText: string): Task<TextSpan[]> {
  const query = yield* indexText(queryText);
  const { folded } = index;
  const spans: TextSpan[] = [];
  let start = query.folded ? folded.indexOf(query.folded) : -1;
  while (start >= 0) {
    const end = start + query.folded.length;
    const span = toTextSpan(index, { start, end });
    const isMatch =
      hasSameGaps(index, start, query) &&
      !CONTINUATION_PATTERN.test(folded.charAt(end)) &&
      !index.isHidden?.(span);
    if (isMatch) spans.push(span);
    start = folded.indexOf(query.folded, isMatch ? end : start + 1);
    yield;
  }
  return spans;
}

/** Finds the visible occurrences of `query`, ignoring case, accents and typography. */
export function findQuery(index: TextIndex, query: string): Promise<TextSpan[]> {
  return runInSlices(findMatches(index, query));
}
