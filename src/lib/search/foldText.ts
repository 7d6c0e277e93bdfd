const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/**
 * Code points that search ignores. Marks that distinguish words are absent: kana voicing, Thai and
 * Indic vowel signs, and the stroke of `≠` (U+0338).
 */
const IGNORED_RANGES = [
  // Accents of Latin, Greek and Cyrillic.
  '\u0300-\u0337\u0339-\u036f\u1ab0-\u1aff\u1dc0-\u1dff',
  // Hebrew points and cantillation.
  '\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7',
  // Arabic vowel marks and tatweel.
  '\u0640\u064b-\u065f\u0670',
  // Soft hyphen, zero-width characters, direction marks and variation selectors.
  '\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff',
];

/** Replacements that Unicode normalization does not make. Keys are lower case and decomposed. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  // Persian yeh and kaf, which an Arabic keyboard types as different code points.
  '\u06cc': '\u064a',
  '\u06a9': '\u0643',
  ...Object.fromEntries([...'‘’‚‛‹›′ʼʻ'].map((character) => [character, "'"])),
  ...Object.fromEntries([...'“”„‟«»'].map((character) => [character, '"'])),
  ...Object.fromEntries([...'‐‒–—―−'].map((character) => [character, '-'])),
};

/** `й` is a letter of its own, although it decomposes into `и` and an accent. */
const DECOMPOSED_SHORT_I = 'и\u0306';

const FOLDED_PATTERN = new RegExp(
  `${DECOMPOSED_SHORT_I}|[${IGNORED_RANGES.join('')}${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

function getReplacement(match: string): string {
  return match === DECOMPOSED_SHORT_I ? match : (REPLACEMENTS[match] ?? '');
}

/**
 * Returns the form in which search compares text: without case, accents, compatibility forms or
 * typographic punctuation. The database stores the result, so a change here needs a migration.
 */
export function foldText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_PATTERN, getReplacement)
    .normalize('NFC');
}
