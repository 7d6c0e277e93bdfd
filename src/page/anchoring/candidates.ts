// All offsets in this module refer to folded text.
import { alignEdges, BACKWARD, ERROR_PENALTY, FORWARD } from './alignment';
import { findCommonRuns, MIN_RUN_LENGTH, type CommonRun } from './commonRuns';
import type { Pattern } from './pattern';
import { chainRuns } from './runChains';
import type { Task } from './slices';
import { sliceBefore, type TextIndex, type TextSpan } from './textIndex';

/** The penalty of a long quote in which every character differs. */
export const MAX_QUOTE_PENALTY = 100;
/** Text that differs more is another passage, whatever its context. */
export const MAX_ERROR_RATE = 0.5;
/** A longer insertion between the context and the quote is not part of the quote. */
const MAX_EDGE_INSERTION = 8;
/** Inserted text leaves the quote's own words intact, so it counts less than replaced text. */
const INSERTION_WEIGHT = 0.1;
/** The share of a quote's length that a chain must match to be worth aligning. */
const MIN_CHAIN_COVERAGE = 0.3;

/** A span that may be the quote. */
export interface Candidate extends TextSpan {
  /** The estimated share of the quote that differs; 0 only if the folded texts are equal. */
  errorRate: number;
  prefixScore: number;
  suffixScore: number;
  /** Matched context, less a penalty for the errors in the quote. */
  score: number;
}

interface SearchOptions {
  /** A higher limit finds more candidates in repetitive text, and takes longer. */
  maxGramCount: number;
  /** Ends the search after a candidate for which it returns true. */
  isSufficient?: (candidate: Candidate) => boolean;
}

interface Boundary {
  offset: number;
  errorCount: number;
}

export function scoreTextBefore(text: string, offset: number, expected: string): number {
  return alignEdges(expected, sliceBefore(text, offset, 2 * expected.length), BACKWARD).score;
}

export function scoreTextAfter(text: string, offset: number, expected: string): number {
  return alignEdges(expected, text.slice(offset, offset + 2 * expected.length), FORWARD).score;
}

export function createCandidate(
  text: string,
  pattern: Pattern,
  { start, end }: TextSpan,
  errorCount: number,
): Candidate {
  const errorRate = errorCount / pattern.quote.length;
  const prefixScore = scoreTextBefore(text, start, pattern.prefix);
  const suffixScore = scoreTextAfter(text, end, pattern.suffix);
  const penalty = Math.ceil(Math.min(ERROR_PENALTY * errorCount, MAX_QUOTE_PENALTY * errorRate));
  const score = prefixScore + suffixScore - penalty;
  return { start, end, errorRate, prefixScore, suffixScore, score };
}

export function hasIntactContext({ prefix, suffix }: Pattern, candidate: Candidate): boolean {
  return candidate.prefixScore === prefix.length && candidate.suffixScore === suffix.length;
}

/** Maps `patternOffset` to the text by aligning outwards from `run`. */
function projectOffset(
  text: string,
  { whole }: Pattern,
  { start, end, shift }: CommonRun,
  patternOffset: number,
): Boundary {
  if (patternOffset < start) {
    const expected = whole.slice(patternOffset, start);
    const { length, errorCount } = alignEdges(expected, text.slice(0, start + shift), BACKWARD);
    return { offset: start + shift - length, errorCount };
  }
  if (patternOffset > end) {
    const expected = whole.slice(end, patternOffset);
    const { length, errorCount } = alignEdges(expected, text.slice(end + shift), FORWARD);
    return { offset: end + shift + length, errorCount };
  }
  return { offset: patternOffset + shift, errorCount: 0 };
}

/**
 * Maps one edge of the quote to the text. `outerRun` is the nearest run that reaches the edge from
 * the context or lies in the context, and `innerRun` is its neighbour. One of them may be absent.
 */
function findEdge(
  text: string,
  pattern: Pattern,
  patternOffset: number,
  outerRun: CommonRun | undefined,
  innerRun: CommonRun | undefined,
): number {
  const outer = projectOffset(text, pattern, (outerRun ?? innerRun)!, patternOffset);
  if (!outerRun || !innerRun) return outer.offset;
  const { prefix, quote } = pattern;
  const quoteOverlap =
    Math.min(outerRun.end, prefix.length + quote.length) - Math.max(outerRun.start, prefix.length);
  if (quoteOverlap >= Math.min(MIN_RUN_LENGTH, quote.length / 2)) return outer.offset;

  const inner = projectOffset(text, pattern, innerRun, patternOffset);
  const drift = Math.abs(outerRun.shift - innerRun.shift);
  const isContextAdjacent = drift <= MAX_EDGE_INSERTION + inner.errorCount;
  return isContextAdjacent && outer.errorCount < inner.errorCount ? outer.offset : inner.offset;
}

function countGapErrors(expected: string, actual: string): number {
  const { errorCount, length } = alignEdges(expected, actual, FORWARD);
  return errorCount + Math.ceil(INSERTION_WEIGHT * (actual.length - length));
}

/** Estimates the edit distance between the quote and `span` from the gaps between runs. */
function countErrors(text: string, pattern: Pattern, chain: CommonRun[], span: TextSpan): number {
  if (text.slice(span.start, span.end) === pattern.quote) return 0;
  const quoteEnd = pattern.prefix.length + pattern.quote.length;
  let patternOffset = pattern.prefix.length;
  let textOffset = span.start;
  let errorCount = 0;
  for (const run of chain) {
    const start = Math.max(run.start, patternOffset, textOffset - run.shift);
    const end = Math.min(run.end, quoteEnd, span.end - run.shift);
    if (start >= end) continue;
    const expected = pattern.whole.slice(patternOffset, start);
    errorCount += countGapErrors(expected, text.slice(textOffset, start + run.shift));
    patternOffset = end;
    textOffset = end + run.shift;
  }
  const expected = pattern.whole.slice(patternOffset, quoteEnd);
  return errorCount + countGapErrors(expected, text.slice(textOffset, span.end));
}

function alignChain(text: string, pattern: Pattern, chain: CommonRun[]): Candidate | null {
  const quoteStart = pattern.prefix.length;
  const quoteEnd = quoteStart + pattern.quote.length;
  const firstInner = chain.filter((run) => run.start <= quoteStart).length;
  const lastInner = chain.filter((run) => run.end < quoteEnd).length - 1;
  const span = {
    start: findEdge(text, pattern, quoteStart, chain[firstInner - 1], chain[firstInner]),
    end: findEdge(text, pattern, quoteEnd, chain[lastInner + 1], chain[lastInner]),
  };
  if (span.start >= span.end) return null;
  const errorCount = countErrors(text, pattern, chain, span);
  if (errorCount > MAX_ERROR_RATE * pattern.quote.length) return null;
  return createCandidate(text, pattern, span, errorCount);
}

/** Counts the quote's edge as covered by a run next to it, since a short edited quote has no run. */
function isWorthAligning({ prefix, quote }: Pattern, chain: CommonRun[]): boolean {
  const quoteEnd = prefix.length + quote.length;
  let coverage = 0;
  for (const { start, end } of chain) {
    const overlap = Math.min(end, quoteEnd) - Math.max(start, prefix.length);
    const isAdjacentContext = overlap > -MIN_RUN_LENGTH && end - start - overlap >= MIN_RUN_LENGTH;
    coverage += Math.max(overlap, 0) + (isAdjacentContext ? MIN_RUN_LENGTH : 0);
  }
  return coverage >= MIN_CHAIN_COVERAGE * quote.length;
}

/** Finds the spans of `index.folded` that resemble the quote, likeliest first. */
export function* findCandidates(
  index: TextIndex,
  pattern: Pattern,
  { maxGramCount, isSufficient }: SearchOptions,
): Task<Candidate[]> {
  const runs = yield* findCommonRuns(index, pattern.whole, maxGramCount);
  yield;
  const minLength = Math.max(MIN_RUN_LENGTH, Math.ceil(MIN_CHAIN_COVERAGE * pattern.quote.length));
  const candidates: Candidate[] = [];
  for (const chain of chainRuns(runs, minLength)) {
    if (!isWorthAligning(pattern, chain)) continue;
    const candidate = alignChain(index.folded, pattern, chain);
    if (candidate) candidates.push(candidate);
    if (candidate && isSufficient?.(candidate)) break;
    yield;
  }
  return candidates;
}
