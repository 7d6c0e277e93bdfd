// Deleting a quote can move a competing match into its position, where it inherits one side of the
// context. Its other side still differs from the quote's, and identifies it.
import type { TextAnchor } from '../../protocol/anchor';
import { MAX_COMPETING_CONTEXT_COUNT, COMPETING_CONTEXT_LENGTH } from '../../protocol/anchorLimits';
import { BACKWARD, FORWARD, type Direction } from './alignment';
import type { Pattern } from './pattern';
import { sliceBefore, type TextSpan } from './textIndex';
import { removeLoneSurrogates } from './typography';

/** A match that is further away, in folded characters, is unlikely to move next to the context. */
const MAX_COMPETING_DISTANCE = 1000;
/** A side that matches more than this share of the context is taken to be the quote's own. */
const MAX_SHARED_RATIO = 0.75;
/** How far the first difference can move between two alignments of the same competing match. */
const ALIGNMENT_SLACK = 8;

function countSharedLength(first: string, second: string, direction: Direction): number {
  let length = 0;
  let index = direction === FORWARD ? 0 : -1;
  for (; length < first.length && first.at(index) === second.at(index); index += direction)
    length++;
  return length;
}

/** Returns the text before and after a span where it stops matching the context, if it does. */
function readDivergences(
  text: string,
  { prefix, suffix }: Pattern,
  { start, end }: TextSpan,
  slack: number,
): [before: string, after: string] {
  const length = COMPETING_CONTEXT_LENGTH + 2 * slack;
  const sharedBefore = countSharedLength(prefix, text.slice(0, start), BACKWARD);
  const sharedAfter = countSharedLength(suffix, text.slice(end), FORWARD);
  const before = sliceBefore(text, start - sharedBefore + slack, length);
  const after = sliceBefore(text, end + sharedAfter - slack + length, length);
  return [
    sharedBefore < MAX_SHARED_RATIO * prefix.length ? before : '',
    sharedAfter < MAX_SHARED_RATIO * suffix.length ? after : '',
  ];
}

/** Returns the far-side context of the competing matches that are nearest to `ownSpan`. */
export function listCompetingContexts(
  text: string,
  pattern: Pattern,
  ownSpan: TextSpan,
  competingMatches: TextSpan[],
): string[] {
  const getDistance = ({ start, end }: TextSpan): number =>
    Math.max(ownSpan.start - end, start - ownSpan.end);
  const contexts = competingMatches
    .filter((match) => getDistance(match) <= MAX_COMPETING_DISTANCE)
    .sort((first, second) => getDistance(first) - getDistance(second))
    .map((match) => {
      const [before, after] = readDivergences(text, pattern, match, 0);
      return match.start < ownSpan.start ? before : after;
    })
    .filter((context) => context.length === COMPETING_CONTEXT_LENGTH)
    .filter((context) => !pattern.whole.includes(context));
  return [...new Set(contexts)].slice(0, MAX_COMPETING_CONTEXT_COUNT).map(removeLoneSurrogates);
}

export function hasCompetingContext(
  text: string,
  { competingContexts = [] }: TextAnchor,
  pattern: Pattern,
  candidate: TextSpan,
): boolean {
  return readDivergences(text, pattern, candidate, ALIGNMENT_SLACK).some((divergence) =>
    competingContexts.some((context) => divergence.includes(context)),
  );
}
