import { runInSlices, type Task } from './slices';
import { foldCharacter } from './typography';

/** A half-open interval of UTF-16 offsets. */
export interface TextSpan {
  start: number;
  end: number;
}

export interface TextIndex {
  text: string;
  /** `text` without white space, case, accents or typography. All matching runs on this string. */
  folded: string;
  /** The offset in `text` of each code unit of `folded`, followed by `text.length`. */
  textOffsets: Int32Array;
  /** Whether no part of `span` is rendered. Absent when all text is visible. */
  isHidden?: (span: TextSpan) => boolean;
}

const CHUNK_LENGTH = 4096;
/** Covers `ﬃ` and Hangul syllables. The few longer decompositions are cut. */
const MAX_EXPANSION = 3;
const HYPHEN_CODE = 0x2d;

// Entries of `foldedCodes` that are not code units. Control characters never survive folding.
const UNKNOWN = 0;
const REMOVED = 1;
const EXPANDED = 2;

/** Memoizes `foldCharacter` by code unit. */
const foldedCodes = new Uint16Array(0x10000);
const expansions = new Map<number, string>();
const chunkCodes = new Uint16Array(CHUNK_LENGTH * MAX_EXPANSION);

function memoizeFoldedCode(code: number): number {
  const folded = foldCharacter(String.fromCharCode(code));
  if (folded.length > 1) {
    expansions.set(code, folded.slice(0, MAX_EXPANSION));
    foldedCodes[code] = EXPANDED;
  } else {
    foldedCodes[code] = folded ? folded.charCodeAt(0) : REMOVED;
  }
  return foldedCodes[code];
}

/** Folds the chunk of `text` at `start`, and writes the source of each code unit to `offsets`. */
function foldChunk(text: string, start: number, offsets: Int32Array): string {
  const end = Math.min(text.length, start + CHUNK_LENGTH);
  let length = 0;
  let previousCode = start > 0 ? foldedCodes[text.charCodeAt(start - 1)] : REMOVED;
  for (let offset = start; offset < end; offset++) {
    const sourceCode = text.charCodeAt(offset);
    const code = foldedCodes[sourceCode] || memoizeFoldedCode(sourceCode);
    if (code === EXPANDED) {
      const expansion = expansions.get(sourceCode)!;
      for (let index = 0; index < expansion.length; index++) {
        chunkCodes[length] = expansion.charCodeAt(index);
        offsets[length++] = offset;
      }
    } else if (code !== REMOVED && (code !== HYPHEN_CODE || previousCode !== HYPHEN_CODE)) {
      chunkCodes[length] = code;
      offsets[length++] = offset;
    }
    previousCode = code;
  }
  return Reflect.apply(String.fromCharCode, null, chunkCodes.subarray(0, length));
}

export function* indexText(text: string): Task<TextIndex> {
  const textOffsets = new Int32Array(text.length * MAX_EXPANSION + 1);
  const chunks: string[] = [];
  let length = 0;
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    const chunk = foldChunk(text, start, textOffsets.subarray(length));
    chunks.push(chunk);
    length += chunk.length;
    yield;
  }
  textOffsets[length] = text.length;
  return { text, folded: chunks.join(''), textOffsets: textOffsets.subarray(0, length + 1) };
}

export function createTextIndex(text: string): Promise<TextIndex> {
  return runInSlices(indexText(text));
}

/** Returns the index of the first of `sortedValues` that is at least `value`. */
export function findLowerBound(sortedValues: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedValues[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function toFoldedSpan({ textOffsets }: TextIndex, span: TextSpan): TextSpan {
  return {
    start: findLowerBound(textOffsets, span.start),
    end: findLowerBound(textOffsets, span.end),
  };
}

/** Converts a non-empty span of `index.folded` to a span of `index.text`. */
export function toTextSpan({ text, textOffsets }: TextIndex, span: TextSpan): TextSpan {
  let end = textOffsets[span.end - 1] + 1;
  // Folding removes accents and repeated dashes, which belong to the last character.
  while (end < textOffsets[span.end] && /[\p{M}\p{Pd}]/u.test(text[end])) end++;
  return { start: textOffsets[span.start], end };
}

/** Returns the offsets of up to `limit` occurrences of a non-empty `query`, overlaps included. */
export function findOccurrences(text: string, query: string, limit: number): number[] {
  const offsets: number[] = [];
  let offset = -1;
  while (offsets.length < limit && (offset = text.indexOf(query, offset + 1)) >= 0) {
    offsets.push(offset);
  }
  return offsets;
}

/** Returns up to `length` code units before `end`. */
export function sliceBefore(text: string, end: number, length: number): string {
  return text.slice(Math.max(0, end - length), end);
}
