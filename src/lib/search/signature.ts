// A signature is a Bloom filter over the n-grams of a folded text. Every n-gram of a substring is
// an n-gram of the text, so a signature that lacks one of a term's bits rules the text out. The
// database stores signatures, so a change here needs a migration.

/** A signature is ASCII: each character is `CHARACTER_BASE` plus six bits of the filter. */
const BITS_PER_CHARACTER = 6;
const CHARACTER_BASE = 0x40;
/** Leaves about a quarter of the bits set, whatever the length of the text. */
const HASHES_PER_CHARACTER = 3;
/** Bounds the argument count of `String.fromCharCode`. Longer texts get a denser filter. */
const MAX_SIGNATURE_LENGTH = 8192;

const SPACE_CODE = 0x20;
const FIRST_CJK_CODE = 0x2e80;

/** Passes when `signature.charCodeAt(offset % signature.length) & mask` is not zero. */
export interface SignatureProbe {
  offset: number;
  mask: number;
}

/** Returns a 30-bit hash of the n-gram that consists of `code` and the n-gram behind `hash`. */
function extendHash(hash: number, code: number): number {
  const product = Math.imul(hash ^ code, 0x9e3779b1);
  return (product ^ (product >>> 15)) >>> 2;
}

/**
 * Hashes the bigrams and trigrams within each word. One CJK character can be a whole term, so it
 * has two hashes of its own in place of a trigram.
 */
function hashNgrams(foldedText: string): number[] {
  const hashes: number[] = [];
  let wordLength = 0;
  let unigramHash = 0;
  let bigramHash = 0;
  for (let index = 0; index < foldedText.length; index++) {
    const code = foldedText.charCodeAt(index);
    wordLength = code <= SPACE_CODE ? 0 : wordLength + 1;
    const trigramHash = extendHash(bigramHash, code);
    bigramHash = extendHash(unigramHash, code);
    unigramHash = extendHash(0, code);
    if (code >= FIRST_CJK_CODE) hashes.push(unigramHash, extendHash(unigramHash, 0));
    else if (wordLength >= 3) hashes.push(trigramHash);
    if (wordLength >= 2) hashes.push(bigramHash);
  }
  return hashes;
}

function getOffset(hash: number): number {
  return Math.floor(hash / BITS_PER_CHARACTER);
}

function getMask(hash: number): number {
  return 1 << (hash % BITS_PER_CHARACTER);
}

export function createSignature(foldedText: string): string {
  const hashes = hashNgrams(foldedText);
  const length = Math.min(
    Math.floor(hashes.length / HASHES_PER_CHARACTER) + 1,
    MAX_SIGNATURE_LENGTH,
  );
  const codes = new Array<number>(length).fill(CHARACTER_BASE);
  for (const hash of hashes) {
    const index = getOffset(hash) % length;
    codes[index] = (codes[index] ?? CHARACTER_BASE) | getMask(hash);
  }
  return String.fromCharCode(...codes);
}

/**
 * Returns at most `maxCount` probes, spread over all of `terms`. The signature of a text that
 * contains every term passes every probe.
 */
export function createProbes(terms: string[], maxCount: number): SignatureProbe[] {
  const hashes = [...new Set(hashNgrams(terms.join(' ')))];
  const stride = Math.ceil(hashes.length / maxCount);
  return hashes
    .filter((_hash, index) => index % stride === stride - 1)
    .map((hash) => ({ offset: getOffset(hash), mask: getMask(hash) }));
}
