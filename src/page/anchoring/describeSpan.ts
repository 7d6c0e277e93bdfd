import type { TextAnchor } from '../../protocol/anchor';
import { MAX_ANCHOR_CONTEXT_LENGTH, MAX_ANCHOR_TEXT_LENGTH } from '../../protocol/constants';
import { createCandidate, findCandidates, MAX_QUOTE_PENALTY, type Candidate } from './candidates';
import { isSpanHidden } from './chooseCandidate';
import { findIntactSpans, MAX_OCCURRENCE_COUNT } from './locateAnchors';
import { createPattern, type Pattern } from './pattern';
import { listCompetingContexts } from './competingContexts';
import { runInSlices, type Task } from './slices';
import {
  findOccurrences,
  isOverlapping,
  toFoldedSpan,
  toTextSpan,
  type TextIndex,
  type TextSpan,
} from './textIndex';
import { collapseWhiteSpace, removeLoneSurrogates } from './typography';

/** Folded characters on each side. A longer context is tried while another span scores too well. */
const CONTEXT_LENGTHS = [64, 160, 480];
/** How far the quote must outscore every other span, so that it still wins after edits. */
const MIN_LEAD = 80;
/** A nearer span aligns with the quote's own context, so its score says nothing about it. */
const MIN_COMPETING_DISTANCE = 10;
/** Higher than when locating, so that no competing match which is found later is overlooked now. */
const MAX_GRAM_COUNT = 32;

function readAnchor(index: TextIndex, foldedSpan: TextSpan, contextLength: number): TextAnchor {
  const { text, textOffsets, folded } = index;
  const { start, end } = toTextSpan(index, foldedSpan);
  const prefixStart = textOffsets[foldedSpan.start - contextLength] ?? 0;
  const suffixEnd = textOffsets[Math.min(folded.length, foldedSpan.end + contextLength)];
  const prefix = collapseWhiteSpace(text.slice(prefixStart, start));
  const suffix = collapseWhiteSpace(text.slice(end, suffixEnd));
  return {
    exact: collapseWhiteSpace(text.slice(start, end)),
    prefix: removeLoneSurrogates(prefix.slice(-MAX_ANCHOR_CONTEXT_LENGTH)),
    suffix: removeLoneSurrogates(suffix.slice(0, MAX_ANCHOR_CONTEXT_LENGTH)),
  };
}

/** Finds the spans that could be taken for `ownSpan` once it is deleted, and that context can tell apart. */
function* findCompetingMatches(
  index: TextIndex,
  pattern: Pattern,
  ownSpan: TextSpan,
): Task<Candidate[]> {
  const { folded } = index;
  const { prefix, quote, suffix } = pattern;
  const candidates = yield* findCandidates(index, pattern, { maxGramCount: MAX_GRAM_COUNT });
  for (const start of findOccurrences(folded, quote, MAX_OCCURRENCE_COUNT)) {
    candidates.push(createCandidate(folded, pattern, { start, end: start + quote.length }, 0));
    yield;
  }
  return candidates.filter(
    (candidate) =>
      !isOverlapping(candidate, ownSpan) &&
      Math.abs(candidate.start - ownSpan.start) >= MIN_COMPETING_DISTANCE &&
      candidate.score < prefix.length + suffix.length,
  );
}

function getBestScore(candidates: Candidate[]): number {
  return Math.max(-MAX_QUOTE_PENALTY, ...candidates.map(({ score }) => score));
}

function* createAnchor(index: TextIndex, span: TextSpan): Task<TextAnchor | null> {
  const ownSpan = toFoldedSpan(index, span);
  if (ownSpan.start >= ownSpan.end) return null;
  let anchor: TextAnchor | null = null;
  for (const contextLength of CONTEXT_LENGTHS) {
    anchor = readAnchor(index, ownSpan, contextLength);
    if (anchor.exact.length > MAX_ANCHOR_TEXT_LENGTH) return null;
    const pattern = createPattern(anchor);
    const competingMatches = yield* findCompetingMatches(index, pattern, ownSpan);
    const duplicate = competingMatches
      .sort((first, second) => second.score - first.score)
      .find((match) => match.errorRate === 0 && !isSpanHidden(index, match));
    const competingContexts = listCompetingContexts(
      index.folded,
      pattern,
      ownSpan,
      competingMatches,
    );
    const intactSpans = findIntactSpans(index, pattern);
    const occurrenceIndex = intactSpans.filter(
      (intactSpan) => intactSpan.start < ownSpan.start && !isSpanHidden(index, intactSpan),
    ).length;

    anchor.competingScore = getBestScore(competingMatches);
    if (duplicate) anchor.duplicateScore = duplicate.score;
    if (competingContexts.length > 0) anchor.competingContexts = competingContexts;
    if (occurrenceIndex > 0) anchor.occurrenceIndex = occurrenceIndex;
    const lead = pattern.prefix.length + pattern.suffix.length - anchor.competingScore;
    if (intactSpans.length <= 1 && lead >= MIN_LEAD) break;
  }
  return anchor;
}

/** Returns an anchor for `span` of `index.text`, or null if the span is blank or too long. */
export function describeSpan(index: TextIndex, span: TextSpan): Promise<TextAnchor | null> {
  return runInSlices(createAnchor(index, span));
}
