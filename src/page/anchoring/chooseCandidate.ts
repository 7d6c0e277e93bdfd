// Decides which candidate, if any, is the quote. Lengths and scores count folded characters.
import type { TextAnchor } from '../../protocol/anchor';
import { MAX_ERROR_RATE, scoreTextAfter, scoreTextBefore, type Candidate } from './candidates';
import type { Pattern } from './pattern';
import { hasCompetingContext } from './competingContexts';
import { isOverlapping, sliceBefore, toTextSpan, type TextIndex, type TextSpan } from './textIndex';

/** A side of the context agrees when this much of it matches: about three words. */
const MIN_SIDE_SCORE = 16;
/** The highest error rate of a quote, by the number of sides whose context agrees. */
const MAX_ERROR_RATES = [0.15, 0.3, MAX_ERROR_RATE];
/** This much quote and context is unlikely to recur by chance: about six words. */
const MIN_EVIDENCE = 28;
/** An edited quote, or one whose duplicates are unknown, needs this length to stand alone. */
const MIN_STANDALONE_LENGTH = 48;
/** How much a competing match's score can rise through unrelated edits around it. */
const COMPETING_MARGIN = 8;
/** An ideograph or kana carries as much information as several Latin letters. */
const CJK_WEIGHT = 3;
const CJK_PATTERN = /[\u3040-\u9fff]{2}/;
/** The dots of a table of contents and the blanks of a form make unrelated lines look alike. */
const LEADER_PATTERN = /[._]{4,}/g;

export function isSpanHidden(index: TextIndex, foldedSpan: TextSpan): boolean {
  return index.isHidden?.(toTextSpan(index, foldedSpan)) ?? false;
}

function countAgreeingSides(pattern: Pattern, candidate: Candidate, weight: number): number {
  const isAgreeing = (score: number, context: string): boolean =>
    score > 0 && (score * weight >= MIN_SIDE_SCORE || score === context.length);
  return (
    Number(isAgreeing(candidate.prefixScore, pattern.prefix)) +
    Number(isAgreeing(candidate.suffixScore, pattern.suffix))
  );
}

/**
 * Deleting a quote moves its neighbour into its position, where it inherits one side of the context.
 * The neighbour is recognised by matching the other side better than it matches the quote.
 */
function isFormerNeighbor(text: string, pattern: Pattern, candidate: Candidate): boolean {
  const { prefix, quote, suffix, whole } = pattern;
  const { start, end, prefixScore, suffixScore, errorRate } = candidate;
  const tieBreaker = errorRate > 0 ? 1 : 0;
  const head = whole.slice(prefix.length, prefix.length + suffix.length);
  const tail = sliceBefore(whole, prefix.length + quote.length, prefix.length);
  const nextScore = suffixScore < suffix.length ? scoreTextAfter(text, start, suffix) : 0;
  const previousScore = prefixScore < prefix.length ? scoreTextBefore(text, end, prefix) : 0;
  return (
    (nextScore > Math.max(MIN_SIDE_SCORE, suffixScore) &&
      nextScore + tieBreaker > scoreTextAfter(text, start, head)) ||
    (previousScore > Math.max(MIN_SIDE_SCORE, prefixScore) &&
      previousScore + tieBreaker > scoreTextBefore(text, end, tail))
  );
}

/**
 * The context can itself contain text like the quote, which survives the quote's deletion. It is
 * recognised by its far side, which continues as it does within the context.
 */
function isPartOfContext(text: string, { prefix, suffix }: Pattern, candidate: Candidate): boolean {
  const { start, end, prefixScore, suffixScore } = candidate;
  const outerStart = start - MIN_SIDE_SCORE;
  const outerEnd = end + MIN_SIDE_SCORE;
  const isInPrefix = outerStart >= 0 && prefix.includes(text.slice(outerStart, end));
  const isInSuffix = outerEnd <= text.length && suffix.includes(text.slice(start, outerEnd));
  return (
    (isInPrefix && prefixScore < MIN_SIDE_SCORE) || (isInSuffix && suffixScore < MIN_SIDE_SCORE)
  );
}

function isAcceptable(
  index: TextIndex,
  anchor: TextAnchor,
  pattern: Pattern,
  candidate: Candidate,
): boolean {
  const { errorRate, score } = candidate;
  const weight = CJK_PATTERN.test(pattern.quote) ? CJK_WEIGHT : 1;
  const sideCount = countAgreeingSides(pattern, candidate, weight);
  const significantRatio = pattern.quote.replace(LEADER_PATTERN, '').length / pattern.quote.length;
  if (errorRate > significantRatio * MAX_ERROR_RATES[sideCount]) return false;

  const isKnownExact = errorRate === 0 && anchor.competingScore !== undefined;
  const minEvidence = sideCount > 0 || isKnownExact ? MIN_EVIDENCE : MIN_STANDALONE_LENGTH;
  if ((pattern.quote.length + score) * weight < minEvidence) return false;

  const isHidden = isSpanHidden(index, candidate);
  // What remains may be only the quote's hidden text, such as the source of its formulas.
  if (isHidden && errorRate > 0 && anchor.visibleText) return false;

  const scoreToBeat = errorRate === 0 && !isHidden ? anchor.duplicateScore : anchor.competingScore;
  // Text that was unique on the page cannot be a competing match.
  if (isKnownExact && scoreToBeat === undefined) return true;
  if (scoreToBeat !== undefined && score <= scoreToBeat + COMPETING_MARGIN) return false;
  return (
    !hasCompetingContext(index.folded, anchor, pattern, candidate) &&
    !isFormerNeighbor(index.folded, pattern, candidate) &&
    !isPartOfContext(index.folded, pattern, candidate)
  );
}

/** An imported anchor records no competing matches, so its candidate must outscore those of the current page. */
function isAmbiguous(
  index: TextIndex,
  pattern: Pattern,
  candidate: Candidate,
  candidates: Candidate[],
): boolean {
  if (candidate.errorRate === 0 && pattern.quote.length >= MIN_STANDALONE_LENGTH) return false;
  return candidates.some(
    (other) =>
      !isOverlapping(other, candidate) &&
      other.errorRate <= candidate.errorRate + MAX_ERROR_RATES[0] &&
      other.score + COMPETING_MARGIN >= candidate.score &&
      !isSpanHidden(index, other),
  );
}

/** Returns the candidate that is the anchor's passage, or null if none has enough evidence. */
export function chooseCandidate(
  index: TextIndex,
  anchor: TextAnchor,
  pattern: Pattern,
  candidates: Candidate[],
): Candidate | null {
  const [best, ...others] = candidates
    .filter((candidate) => isAcceptable(index, anchor, pattern, candidate))
    .sort((first, second) => second.score - first.score);
  if (!best) return null;

  // An exact copy elsewhere outranks similar text that has only one of the old neighbours.
  const isDoubtful = best.errorRate > 0 && countAgreeingSides(pattern, best, 1) < 2;
  const replacement = others.find(
    (other) =>
      !isSpanHidden(index, other) &&
      ((isDoubtful && other.errorRate === 0) ||
        (other.errorRate <= best.errorRate &&
          other.score >= best.score / 2 &&
          isSpanHidden(index, best))),
  );
  const chosen = replacement ?? best;
  const isImported = anchor.competingScore === undefined;
  return isImported && isAmbiguous(index, pattern, chosen, candidates) ? null : chosen;
}
