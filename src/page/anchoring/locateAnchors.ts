import type { TextAnchor } from '../../protocol/anchor';
import { findCandidates } from './candidates';
import { chooseCandidate, isSpanHidden } from './chooseCandidate';
import { createPattern, type Pattern } from './pattern';
import { runInSlices, type Task } from './slices';
import { findOccurrences, toTextSpan, type TextIndex, type TextSpan } from './textIndex';
import { expandToTokenEdges } from './tokenEdges';
import { collapseWhiteSpace, isSameWording } from './typography';

export const MAX_OCCURRENCE_COUNT = 1000;

export interface AnchorMatch extends TextSpan {
  /** Whether the text differs from the quote by more than typography and white space. */
  isChanged: boolean;
}

/** Returns the folded spans at which the quote occurs together with all of its context. */
export function findIntactSpans(index: TextIndex, pattern: Pattern, limit: number): TextSpan[] {
  return findOccurrences(index.folded, pattern.whole, limit).map((offset) => {
    const start = offset + pattern.prefix.length;
    return { start, end: start + pattern.quote.length };
  });
}

function createMatch(index: TextIndex, anchor: TextAnchor, foldedSpan: TextSpan): AnchorMatch {
  const { start, end } = expandToTokenEdges(index.text, toTextSpan(index, foldedSpan), anchor);
  const currentText = collapseWhiteSpace(index.text.slice(start, end));
  return { start, end, isChanged: !isSameWording(currentText, anchor.exact) };
}

/** Whether `foldedSpan` has the wording of `exact` and consists of whole words. */
function isWholeQuote(index: TextIndex, exact: string, foldedSpan: TextSpan): boolean {
  return !createMatch(index, { exact, prefix: ' ', suffix: ' ' }, foldedSpan).isChanged;
}

function* findSpan(index: TextIndex, anchor: TextAnchor): Task<TextSpan | null> {
  const pattern = yield* createPattern(anchor);
  if (!pattern.quote) return null;
  const hasContext = pattern.whole !== pattern.quote;
  const [firstSpan] = findIntactSpans(index, pattern, 1);
  if (firstSpan) {
    if (hasContext && !anchor.occurrenceIndex && !isSpanHidden(index, firstSpan)) return firstSpan;
    const spans = findIntactSpans(index, pattern, MAX_OCCURRENCE_COUNT).filter(
      (span) => !isSpanHidden(index, span),
    );
    const span = hasContext
      ? (spans[anchor.occurrenceIndex ?? 0] ?? spans.at(-1))
      : (spans.find((span) => isWholeQuote(index, anchor.exact, span)) ?? spans[0]);
    if (span) return span;
  }
  const candidates = yield* findCandidates(index, pattern);
  return chooseCandidate(index, anchor, pattern, candidates) ?? firstSpan ?? null;
}

function* locateAnchor(index: TextIndex, anchor: TextAnchor): Task<AnchorMatch | null> {
  const span = yield* findSpan(index, anchor);
  const match = span && createMatch(index, anchor, span);
  if (!anchor.visibleText || (match && !match.isChanged)) return match;
  // A reader view of the page lacks the hidden text that `exact` contains.
  const { visibleText, ...rest } = anchor;
  const visibleMatch = yield* locateAnchor(index, { ...rest, exact: visibleText });
  return visibleMatch && !visibleMatch.isChanged ? visibleMatch : (match ?? visibleMatch);
}

function* locateEach(index: TextIndex, anchors: TextAnchor[]): Task<(AnchorMatch | null)[]> {
  const matches: (AnchorMatch | null)[] = [];
  for (const anchor of anchors) matches.push(yield* locateAnchor(index, anchor));
  return matches;
}

/** Finds each anchor's passage in `index.text`. An entry is null when the passage is gone. */
export function locateAnchors(
  index: TextIndex,
  anchors: TextAnchor[],
): Promise<(AnchorMatch | null)[]> {
  return runInSlices(locateEach(index, anchors));
}
