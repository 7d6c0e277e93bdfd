import { foldCharacter } from './typography';

export const CHUNK_LENGTH = 4096;
/** Covers `ﬃ` and Hangul syllables. The few longer decompositions are cut. */
export const MAX_EXPANSION = 3;
const HYPHEN_CODE = 0x2d;

// Entries of `foldedCodes` that are not code units. Control characters never survive folding.
const REMOVED = 1;
const EXPANDED = 2;

/** Memoizes `foldCharacter` by code unit. 0 means not computed yet. */
const foldedCodes = new Uint16Array(0x10000);
const expansions = new Map<number, string>();
const chunkCodes = new Uint16Array(CHUNK_LENGTH * MAX_EXPANSION);
const discardedOffsets = new Int32Array(chunkCodes.length);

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

/**
 * Folds up to `CHUNK_LENGTH` code units of `text` between `start` and `limit`, and writes the source
 * offset of each resulting code unit to `offsets`. A run of dashes becomes one hyphen.
 */
export function foldChunk(text: string, start: number, limit: number, offsets: Int32Array): string {
  const end = Math.min(limit, start + CHUNK_LENGTH);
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

export function foldSlice(text: string, start: number, end: number): string {
  let folded = '';
  for (let offset = start; offset < end; offset += CHUNK_LENGTH) {
    folded += foldChunk(text, offset, end, discardedOffsets);
  }
  return folded;
}
