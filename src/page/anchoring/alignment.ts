export const FORWARD = 1;
export const BACKWARD = -1;
export type Direction = typeof FORWARD | typeof BACKWARD;

/** Unrelated text aligns about 1.4 characters per error, so its score falls steadily. */
export const ERROR_PENALTY = 3;
/** Alignment stops this far below its best score, which bridges about one rewritten word. */
const MAX_SCORE_DROP = 18;
const MAX_ERROR_COUNT = 200;
const UNREACHED = -2;

export interface Alignment {
  /** The best value, over all lengths, of aligned characters minus the penalty for errors. */
  score: number;
  /** Edits in the aligned part of `expected`, plus the length of the rest. */
  errorCount: number;
  /** Length of the aligned part of `actual`. */
  length: number;
}

/** For each diagonal of the edit matrix, how much of `expected` the errors so far can reach. */
const reaches = new Int32Array(2 * MAX_ERROR_COUNT + 3);
const MAIN_DIAGONAL = MAX_ERROR_COUNT + 1;

/**
 * Aligns the starts (`FORWARD`) or ends (`BACKWARD`) of two strings for as long as they are similar.
 * This is Ukkonen's furthest-reaching edit distance with an X-drop cutoff, so the cost depends on
 * the number of errors and not on the product of the lengths.
 *
 * No offset is negated or multiplied by `direction`: that turns 0 into -0, after which JavaScript
 * engines compute this loop, and every offset derived from it, in floating point.
 */
export function alignEdges(expected: string, actual: string, direction: Direction): Alignment {
  const expectedLength = expected.length;
  const actualLength = actual.length;
  const isForward = direction === FORWARD;
  const best: Alignment = { score: 0, errorCount: expectedLength, length: 0 };
  reaches[MAIN_DIAGONAL] = -1;

  for (let errorCount = 0; errorCount <= MAX_ERROR_COUNT; errorCount++) {
    reaches[MAIN_DIAGONAL - errorCount - 1] = reaches[MAIN_DIAGONAL + errorCount + 1] = UNREACHED;
    let lowerReach = UNREACHED;
    let isWithinDrop = false;
    let completeShift: number | null = null;

    const lastDiagonal = MAIN_DIAGONAL + errorCount;
    for (let diagonal = MAIN_DIAGONAL - errorCount; diagonal <= lastDiagonal; diagonal++) {
      const shift = diagonal - MAIN_DIAGONAL;
      const limit = Math.min(expectedLength, actualLength - shift);
      let reach = Math.max(lowerReach, reaches[diagonal] + 1, reaches[diagonal + 1] + 1);
      reach = Math.min(reach, limit);
      let index = isForward ? reach : expectedLength - 1 - reach;
      const indexShift = isForward ? shift : actualLength - expectedLength - shift;
      while (
        reach < limit &&
        expected.charCodeAt(index) === actual.charCodeAt(index + indexShift)
      ) {
        index += direction;
        reach++;
      }
      lowerReach = reaches[diagonal];
      reaches[diagonal] = reach;

      const score = reach - ERROR_PENALTY * errorCount;
      if (score > best.score) {
        best.score = score;
        best.errorCount = errorCount + expectedLength - reach;
        best.length = reach + shift;
      }
      isWithinDrop ||= score >= best.score - MAX_SCORE_DROP;
      if (reach === expectedLength && (completeShift === null || shift + completeShift < 0)) {
        completeShift = shift;
      }
    }

    if (completeShift !== null) {
      return { score: best.score, errorCount, length: expectedLength + completeShift };
    }
    if (!isWithinDrop) break;
  }
  return best;
}
