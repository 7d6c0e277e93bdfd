import type { Task } from './slices';
import type { TextIndex } from './textIndex';

const GRAM_LENGTH = 8;
const GRAM_STRIDE = 4;
/** The shortest common substring that always contains a sampled n-gram. */
export const MIN_RUN_LENGTH = GRAM_LENGTH + GRAM_STRIDE - 1;
/** A more frequent n-gram says little about position. Skipping it keeps the search linear. */
const MAX_BUCKET_SIZE = 32;
const GRAMS_PER_STEP = 4096;

/** A chained hash table of the n-grams that start at every `GRAM_STRIDE`th offset. */
interface GramTable {
  /** By bucket: the one-based number of its last n-gram, or 0. */
  lastGrams: Int32Array;
  /** By n-gram number: the previous n-gram in the same bucket, or 0. */
  previousGrams: Int32Array;
  bucketSizes: Uint8ClampedArray;
}

/** A maximal substring that a pattern and a text share. `start` and `end` are pattern offsets. */
export interface CommonRun {
  start: number;
  end: number;
  /** Text offset minus pattern offset. */
  shift: number;
}

const gramTables = new WeakMap<TextIndex, GramTable>();

function getBucket(text: string, offset: number, bucketCount: number): number {
  let hash = 0;
  for (let index = offset; index < offset + GRAM_LENGTH; index++) {
    hash = (hash * 31 + text.charCodeAt(index)) & 0xffffff;
  }
  return hash % bucketCount;
}

function insertGrams(table: GramTable, text: string, firstGram: number): void {
  const { lastGrams, previousGrams, bucketSizes } = table;
  const endGram = Math.min(previousGrams.length, firstGram + GRAMS_PER_STEP);
  for (let gram = firstGram; gram < endGram; gram++) {
    const bucket = getBucket(text, (gram - 1) * GRAM_STRIDE, lastGrams.length);
    previousGrams[gram] = lastGrams[bucket];
    lastGrams[bucket] = gram;
    bucketSizes[bucket]++;
  }
}

function* buildGramTable(text: string): Task<GramTable> {
  const gramCount = Math.max(0, Math.floor((text.length - GRAM_LENGTH) / GRAM_STRIDE) + 1);
  const bucketCount = 2 * gramCount + 1;
  const table = {
    lastGrams: new Int32Array(bucketCount),
    previousGrams: new Int32Array(gramCount + 1),
    bucketSizes: new Uint8ClampedArray(bucketCount),
  };
  for (let gram = 1; gram <= gramCount; gram += GRAMS_PER_STEP) {
    insertGrams(table, text, gram);
    yield;
  }
  return table;
}

function collectRuns(table: GramTable, text: string, pattern: string): CommonRun[] {
  const { lastGrams, previousGrams, bucketSizes } = table;
  const runs: CommonRun[] = [];
  const runEndsByShift = new Map<number, number>();
  for (let offset = 0; offset + GRAM_LENGTH <= pattern.length; offset++) {
    const bucket = getBucket(pattern, offset, lastGrams.length);
    if (bucketSizes[bucket] > MAX_BUCKET_SIZE) continue;
    for (let gram = lastGrams[bucket]; gram > 0; gram = previousGrams[gram]) {
      const shift = (gram - 1) * GRAM_STRIDE - offset;
      if ((runEndsByShift.get(shift) ?? 0) > offset) continue;
      const minStart = Math.max(0, -shift);
      const maxEnd = Math.min(pattern.length, text.length - shift);
      let start = offset;
      let end = offset;
      while (end < maxEnd && pattern.charCodeAt(end) === text.charCodeAt(end + shift)) end++;
      if (end - start < GRAM_LENGTH) continue;
      while (
        start > minStart &&
        pattern.charCodeAt(start - 1) === text.charCodeAt(start - 1 + shift)
      ) {
        start--;
      }
      if (end - start < MIN_RUN_LENGTH) continue;
      runs.push({ start, end, shift });
      runEndsByShift.set(shift, end);
    }
  }
  return runs;
}

/** Finds the runs of at least `MIN_RUN_LENGTH` that `pattern` shares with `index.folded`. */
export function* findCommonRuns(index: TextIndex, pattern: string): Task<CommonRun[]> {
  const table = gramTables.get(index) ?? (yield* buildGramTable(index.folded));
  gramTables.set(index, table);
  return collectRuns(table, index.folded, pattern);
}
