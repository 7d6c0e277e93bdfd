import type { TextAnchor } from '../../protocol/anchor';
import { createCandidate, findCandidates, hasIntactContext } from './candidates';
import { chooseCandidate, isSpanHidden } from './chooseCandidate';
import { findFoldedOccurrences } from './commonRuns';
import { createPattern, type Pattern } from './pattern';
import { runInSlices, type Task } from './slices';
import { sliceBefore, toTextSpan, type TextIndex, type TextSpan } from './textIndex';
import { expandToTokenEdges } from './tokenEdges';
import { collapseWhiteSpace, isSameWording } from './typography';

export const MAX_OCCURRENCE_COUNT = 1000;
/** Enough to tell a full stop from a decimal point. */
const EDGE_LENGTH = 2;
const MAX_GRAM_COUNT = 10;
const MIN_SCANNED_LENGTH = 20;

export interface AnchorMatch extends TextSpan {
  /** Whether the text differs from the quote by more than typography and white space. */
  isChanged: boolean;
}

/** Returns the folded spans at which the quote occurs together with all of its context. */
export function findIntactSpans(index: TextIndex, pattern: Pattern): TextSpan[] {
  return findFoldedOccurrences(index, pattern.whole, MAX_OCCURRENCE_COUNT).map((offset) => {
    const start = offset + pattern.prefix.length;
    return { start, end: start + pattern.quote.length };
  });
}

/** Whether `span` of `folded` has the same neighbouring characters as the quote had. */
function hasSameEdges(folded: string, { prefix, suffix }: Pattern, span: TextSpan): boolean {
  return (
    sliceBefore(folded, span.start, EDGE_LENGTH) === prefix.slice(-EDGE_LENGTH) &&
    folded.slice(span.end, span.end + EDGE_LENGTH) === suffix.slice(0, EDGE_LENGTH)
  );
}

function createMatch(
  index: TextIndex,
  anchor: TextAnchor,
  pattern: Pattern,
  foldedSpan: TextSpan,
): AnchorMatch {
  const span = toTextSpan(index, foldedSpan);
  const { start, end } = hasSameEdges(index.folded, pattern, foldedSpan)
    ? span
    : expandToTokenEdges(index.text, span, anchor);
  const isChanged =
    index.folded.slice(foldedSpan.start, foldedSpan.end) !== pattern.quote ||
    !isSameWording(collapseWhiteSpace(index.text.slice(start, end)), anchor.exact);
  return { start, end, isChanged };
}

/** Whether `foldedSpan` has the wording of `exact` and consists of whole words. */
function isWholeQuote(index: TextIndex, exact: string, foldedSpan: TextSpan): boolean {
  const anchor = { exact, prefix: ' ', suffix: ' ' };
  const { start, end } = expandToTokenEdges(index.text, toTextSpan(index, foldedSpan), anchor);
  return isSameWording(index.text.slice(start, end), exact);
}

function findVisibleIntactSpan(
  index: TextIndex,
  anchor: TextAnchor,
  pattern: Pattern,
): TextSpan | undefined {
  const spans = findIntactSpans(index, pattern).filter((span) => !isSpanHidden(index, span));
  return pattern.whole === pattern.quote
    ? (spans.find((span) => isWholeQuote(index, anchor.exact, span)) ?? spans[0])
    : (spans[anchor.occurrenceIndex ?? 0] ?? spans.at(-1));
}

/**
 * Searches the text once. A short or repeated quote cannot be accepted without its context, so the
 * context is then part of the search string, which also lets `indexOf` skip further.
 */
function findFirstSpan(index: TextIndex, anchor: TextAnchor, pattern: Pattern): TextSpan | null {
  const { whole, prefix, quote } = pattern;
  const needsContext = quote.length < MIN_SCANNED_LENGTH || anchor.duplicateScore !== undefined;
  const [offset] = findFoldedOccurrences(index, needsContext ? whole : quote, 1);
  if (offset === undefined) return null;
  const start = needsContext ? offset + prefix.length : offset;
  return { start, end: start + quote.length };
}

function* findSpan(index: TextIndex, anchor: TextAnchor, pattern: Pattern): Task<TextSpan | null> {
  const { folded } = index;
  const { whole, prefix, quote, suffix } = pattern;
  if (!quote) return null;
  const firstSpan = findFirstSpan(index, anchor, pattern);
  if (firstSpan) {
    const isIntact =
      folded.endsWith(prefix, firstSpan.start) && folded.startsWith(suffix, firstSpan.end);
    const isDecisive = isIntact && whole !== quote && !anchor.occurrenceIndex;
    if (isDecisive && !isSpanHidden(index, firstSpan)) return firstSpan;
    const intactSpan = findVisibleIntactSpan(index, anchor, pattern);
    if (intactSpan) return intactSpan;
  }

  const candidates = yield* findCandidates(index, pattern, {
    maxGramCount: MAX_GRAM_COUNT,
    isSufficient: (candidate) =>
      anchor.competingScore !== undefined &&
      hasIntactContext(pattern, candidate) &&
      !isSpanHidden(index, candidate),
  });
  if (!firstSpan) return chooseCandidate(index, anchor, pattern, candidates);
  // The search overlooks a quote that consists of frequent n-grams only.
  candidates.push(createCandidate(folded, pattern, firstSpan, 0));
  // Any intact span that remains is hidden, for example in a collapsed section.
  return (
    chooseCandidate(index, anchor, pattern, candidates) ??
    findIntactSpans(index, pattern)[0] ??
    null
  );
}

function* locateAnchor(index: TextIndex, anchor: TextAnchor): Task<AnchorMatch | null> {
  yield;
  const pattern = createPattern(anchor);
  const span = yield* findSpan(index, anchor, pattern);
  const match = span && createMatch(index, anchor, pattern, span);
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
