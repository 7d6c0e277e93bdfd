import { truncateText } from '../protocol/truncateText';
import { findMatchRanges } from './search/matchRanges';

/** More than three lines hold on the widest list. */
const MAX_EXCERPT_LENGTH = 400;
/** Text kept before the first match: about one line of CJK text on the narrowest list. */
const LEADING_CONTEXT_LENGTH = 20;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

function getExcerptStart(text: string, matchStart: number): number {
  if (matchStart <= 2 * LEADING_CONTEXT_LENGTH) return 0;
  const earliestStart = truncateText(text, matchStart - LEADING_CONTEXT_LENGTH).length;
  const spaceIndex = text.slice(earliestStart, matchStart).indexOf(' ');
  return earliestStart + spaceIndex + 1;
}

/**
 * Returns the part of `fullText` that a list row shows, on one line and split at the matches of
 * `searchText`. It starts near the first match when that would otherwise be out of view.
 */
export function createExcerpt(fullText: string, searchText: string): TextSegment[] {
  const line = fullText.replace(/\s+/g, ' ');
  const start = getExcerptStart(line, findMatchRanges(line, searchText)[0]?.start ?? 0);
  const body = truncateText(line.slice(start), MAX_EXCERPT_LENGTH);
  const excerpt = (start > 0 ? '…' : '') + body + (start + body.length < line.length ? '…' : '');

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const range of findMatchRanges(excerpt, searchText)) {
    segments.push({ text: excerpt.slice(offset, range.start), isMatch: false });
    segments.push({ text: excerpt.slice(range.start, range.end), isMatch: true });
    offset = range.end;
  }
  segments.push({ text: excerpt.slice(offset), isMatch: false });
  return segments.filter(({ text }) => text !== '');
}
