import { foldCharacter } from './typography';

export const CHUNK_LENGTH = 4096;
/** Covers `ﬃ` and Hangul syllables. The few longer decompositions are cut. */
export const MAX_EXPANSION = 3;

// Entries of `foldedCodes` that are not code units. Control characters never survive folding.
/** Not folded yet, a dash, or folded to several code units. */
const IRREGULAR = 0;
const REMOVED = 1;

// Both memoize `foldCharacter` by code unit.
const foldedCodes = new Uint16Array(0x10000);
const foldedStrings = new Map<number, string>();

/** Not a typed array, which is slower to pass as an argument list. */
const chunkCodes = new Array<number>(CHUNK_LENGTH * MAX_EXPANSION).fill(0);
const discardedOffsets = new Int32Array(chunkCodes.length);

interface Cursor {
  /** The offset of the next code unit to fold. */
  offset: number;
  /** The number of entries written to `chunkCodes` and `offsets`. */
  length: number;
  offsets: Int32Array;
}

function foldCodeUnit(code: number): string {
  let folded = foldedStrings.get(code);
  if (folded === undefined) {
    folded = foldCharacter(String.fromCharCode(code)).slice(0, MAX_EXPANSION);
    foldedStrings.set(code, folded);
    if (folded === '') foldedCodes[code] = REMOVED;
    else if (folded.length === 1 && folded !== '-') foldedCodes[code] = folded.charCodeAt(0);
  }
  return folded;
}

/** Stops at an irregular code unit. A rare branch here would deoptimize the loop when first taken. */
function foldRegularCodes(text: string, end: number, cursor: Cursor): void {
  const { offsets } = cursor;
  let { offset, length } = cursor;
  for (; offset < end; offset++) {
    const code = foldedCodes[text.charCodeAt(offset)];
    if (code === IRREGULAR) break;
    if (code === REMOVED) continue;
    chunkCodes[length] = code;
    offsets[length++] = offset;
  }
  cursor.offset = offset;
  cursor.length = length;
}

function foldIrregularCode(text: string, cursor: Cursor): void {
  const offset = cursor.offset++;
  const folded = foldCodeUnit(text.charCodeAt(offset));
  if (folded === '-' && offset > 0 && foldCodeUnit(text.charCodeAt(offset - 1)) === '-') return;
  for (let index = 0; index < folded.length; index++) {
    chunkCodes[cursor.length] = folded.charCodeAt(index);
    cursor.offsets[cursor.length++] = offset;
  }
}

/**
 * Folds up to `CHUNK_LENGTH` code units of `text` between `start` and `limit`, and writes the source
 * offset of each resulting code unit to `offsets`. A run of dashes becomes one hyphen.
 */
export function foldChunk(text: string, start: number, limit: number, offsets: Int32Array): string {
  const end = Math.min(limit, start + CHUNK_LENGTH);
  const cursor = { offset: start, length: 0, offsets };
  while (cursor.offset < end) {
    foldRegularCodes(text, end, cursor);
    if (cursor.offset < end) foldIrregularCode(text, cursor);
  }
  return String.fromCharCode(...chunkCodes.slice(0, cursor.length));
}

export function foldSlice(text: string, start: number, end: number): string {
  let folded = '';
  for (let offset = start; offset < end; offset += CHUNK_LENGTH) {
    folded += foldChunk(text, offset, end, discardedOffsets);
  }
  return folded;
}
