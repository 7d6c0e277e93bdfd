import type { Task } from './slices';
import { findOccurrences, type TextIndex } from './textIndex';

const GRAM_LENGTH = 8;
const GRAM_STRIDE = 4;
/** The shortest common substring that always contains a sampled n-gram. */
export const MIN_RUN_LENGTH = GRAM_LENGTH + GRAM_STRIDE - 1;
const GRAMS_PER_STEP = 2048;
/** The value at which an entry of `bucketSizes` saturates. */
const MAX_BUCKET_SIZE = 255;
const HASH_MULTIPLIER = 0x2c1b3c6d;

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

/** Each code unit is shifted out of the 32-bit hash after `GRAM_LENGTH` more have been added. */
function rollHash(hash: number, code: number): number {
  return ((hash << (32 / GRAM_LENGTH)) + Math.imul(code, HASH_MULTIPLIER)) | 0;
}

/** `bucketCount` is a power of two. */
function getBucket(hash: number, bucketCount: number): number {
  return Math.imul(hash, HASH_MULTIPLIER) >>> Math.clz32(bucketCount - 1);
}

function insertGrams(table: GramTable, text: string, firstGram: number): void {
  const { lastGrams, previousGrams, bucketSizes } = table;
  const endGram = Math.min(previousGrams.length, firstGram + GRAMS_PER_STEP);
  let offset = (firstGram - 1) * GRAM_STRIDE;
  let hash = 0;
  for (let gram = firstGram; gram < endGram; gram++) {
    const gramEnd = (gram - 1) * GRAM_STRIDE + GRAM_LENGTH;
    while (offset < gramEnd) hash = rollHash(hash, text.charCodeAt(offset++));
    const bucket = getBucket(hash, lastGrams.length);
    previousGrams[gram] = lastGrams[bucket];
    lastGrams[bucket] = gram;
    bucketSizes[bucket]++;
  }
}

function* buildGramTable(text: string): Task<GramTable> {
  const gramCount = Math.max(0, Math.floor((text.length - GRAM_LENGTH) / GRAM_STRIDE) + 1);
  const bucketCount = 4 << Math.log2(gramCount + 1);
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

/** Returns the run around the n-gram at `offset` of `pattern`, or null if it is too short. */
function extendGram(
  text: string,
  pattern: string,
  offset: number,
  shift: number,
): CommonRun | null {
  const maxEnd = Math.min(pattern.length, text.length - shift);
  let end = offset;
  while (end < maxEnd && pattern.charCodeAt(end) === text.charCodeAt(end + shift)) end++;
  if (end - offset < GRAM_LENGTH) return null;
  let start = offset;
  while (
    start > 0 &&
    start + shift > 0 &&
    pattern.charCodeAt(start - 1) === text.charCodeAt(start - 1 + shift)
  ) {
    start--;
  }
  return end - start < MIN_RUN_LENGTH ? null : { start, end, shift };
}

function collectRuns(
  table: GramTable,
  text: string,
  pattern: string,
  maxGramCount: number,
): CommonRun[] {
  const { lastGrams, previousGrams, bucketSizes } = table;
  const runs: CommonRun[] = [];
  const runEndsByShift = new Map<number, number>();
  let hash = 0;
  for (let offset = 1 - GRAM_LENGTH; offset + GRAM_LENGTH <= pattern.length; offset++) {
    hash = rollHash(hash, pattern.charCodeAt(offset + GRAM_LENGTH - 1));
    const bucket = getBucket(hash, lastGrams.length);
    if (offset < 0 || bucketSizes[bucket] > maxGramCount) continue;
    for (let gram = lastGrams[bucket]; gram > 0; gram = previousGrams[gram]) {
      const shift = (gram - 1) * GRAM_STRIDE - offset;
      if ((runEndsByShift.get(shift) ?? 0) > offset) continue;
      const run = extendGram(text, pattern, offset, shift);
      if (!run) continue;
      runs.push(run);
      runEndsByShift.set(shift, run.end);
    }
  }
  return runs;
}

function getGramBucket({ lastGrams }: GramTable, text: string, start: number): number {
  let hash = 0;
  for (let offset = start; offset < start + GRAM_LENGTH; offset++) {
    hash = rollHash(hash, text.charCodeAt(offset));
  }
  return getBucket(hash, lastGrams.length);
}

/** Like `findOccurrences` on `index.folded`, but avoids the scan once the n-gram table exists. */
export function findFoldedOccurrences(index: TextIndex, query: string, limit: number): number[] {
  const { folded } = index;
  const table = gramTables.get(index);
  if (!table || query.length < MIN_RUN_LENGTH) return findOccurrences(folded, query, limit);
  const offsets: number[] = [];
  // In each occurrence, exactly one of the first `GRAM_STRIDE` n-grams was sampled.
  for (let queryOffset = 0; queryOffset < GRAM_STRIDE; queryOffset++) {
    const bucket = getGramBucket(table, query, queryOffset);
    if (table.bucketSizes[bucket] === MAX_BUCKET_SIZE) return findOccurrences(folded, query, limit);
    for (let gram = table.lastGrams[bucket]; gram > 0; gram = table.previousGrams[gram]) {
      const offset = (gram - 1) * GRAM_STRIDE - queryOffset;
      if (offset >= 0 && folded.slice(offset, offset + query.length) === query)
        offsets.push(offset);
    }
  }
  return offsets.sort((first, second) => first - second).slice(0, limit);
}

/**
 * Finds the runs of at least `MIN_RUN_LENGTH` that `pattern` shares with `index.folded`. An n-gram
 * that was sampled more than `maxGramCount` times is skipped, which keeps the search linear.
 */
export function* findCommonRuns(
  index: TextIndex,
  pattern: string,
  maxGramCount: number,
): Task<CommonRun[]> {
  const table = gramTables.get(index) ?? (yield* buildGramTable(index.folded));
  gramTables.set(index, table);
  return collectRuns(table, index.folded, pattern, maxGramCount);
}
