// Layout of a signature, where a "letter" is a code unit modulo 31:
//   word 0         bit `b`: letter `b` occurs; the last bit: some CJK character occurs
//   word 1 + `a`   bit `b`: letter `b` follows letter `a`
//   words 32-63    hashed trigrams
// CJK text has too many characters for that, so its n-grams are hashed over words 1-63.
export const SIGNATURE_WORD_COUNT = 64;

const LETTER_COUNT = 31;
const CJK_MASK = 1 << LETTER_COUNT;
const FIRST_CJK_WORD = 1;
const FIRST_TRIGRAM_WORD = 1 + LETTER_COUNT;

const SPACE_CODE = 0x20;
const FIRST_CJK_CODE = 0x2e80;

/** Sets one pseudo-random bit for `key`, in the words from `firstWord` on. */
function setHashedBit(words: Int32Array, firstWord: number, key: number): void {
  const hash = Math.imul(key, 0x9e3779b1);
  const wordIndex = firstWord + ((hash >>> 16) % (SIGNATURE_WORD_COUNT - firstWord));
  words[wordIndex]! |= 1 << (hash >>> 27);
}

/**
 * Returns a Bloom filter over the n-grams of `foldedText`, as signed 32-bit words. No n-gram spans
 * white space, so a text that contains some terms has every bit of `terms.join(' ')`. The database
 * stores signatures, so a change here needs a migration.
 */
export function createSignature(foldedText: string): Int32Array {
  const words = new Int32Array(SIGNATURE_WORD_COUNT);
  // The two preceding code units, or 0 before the start of the word.
  let previous = 0;
  let beforePrevious = 0;
  for (let index = 0; index < foldedText.length; index++) {
    const code = foldedText.charCodeAt(index);
    if (code <= SPACE_CODE) {
      previous = beforePrevious = 0;
      continue;
    }
    if (code >= FIRST_CJK_CODE) {
      words[0]! |= CJK_MASK;
      // One CJK character can be a whole term, so it gets two bits.
      setHashedBit(words, FIRST_CJK_WORD, code);
      setHashedBit(words, FIRST_CJK_WORD, code << 13);
      if (previous) setHashedBit(words, FIRST_CJK_WORD, (previous << 13) ^ code);
    } else {
      const letterMask = 1 << (code % LETTER_COUNT);
      words[0]! |= letterMask;
      if (previous) words[1 + (previous % LETTER_COUNT)]! |= letterMask;
      if (beforePrevious) {
        setHashedBit(words, FIRST_TRIGRAM_WORD, (beforePrevious << 14) ^ (previous << 7) ^ code);
      }
    }
    beforePrevious = previous;
    previous = code;
  }
  return words;
}
