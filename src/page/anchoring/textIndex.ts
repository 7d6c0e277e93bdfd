import { CHUNK_LENGTH, foldChunk, MAX_EXPANSION } from './foldText';
import { runInSlices, type Task } from './slices';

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
  /** Whether layout separates the words at `offset`, although `text` has no white space there. */
  hasLayoutGap?: (offset: number) => boolean;
}

export function* indexText(text: string): Task<TextIndex> {
  const headroom = Math.min(text.length, CHUNK_LENGTH) * MAX_EXPANSION + 1;
  let textOffsets = new Int32Array(text.length + headroom);
  const chunks: string[] = [];
  let length = 0;
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    if (length + headroom > textOffsets.length) {
      const grownOffsets = new Int32Array(2 * textOffsets.length);
      grownOffsets.set(textOffsets);
      textOffsets = grownOffsets;
    }
    const chunk = foldChunk(text, start, text.length, textOffsets.subarray(length));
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

export function isOverlapping(first: TextSpan, second: TextSpan): boolean {
  return first.start < second.end && second.start < first.end;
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
