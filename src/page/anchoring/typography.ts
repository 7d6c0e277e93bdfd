/** Letters that readers type without their stroke or ligature, but that Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe' };

/**
 * Removes the differences that typesetting alone makes: white space, invisible characters, styles of
 * quotation marks and dashes, ligatures, ellipses, full-width forms and Unicode composition.
 */
export function normalizeTypography(text: string): string {
  return text
    .replace(/[\s\p{Cc}\p{DI}]/gu, '')
    .replace(/[\u2026\ufb00-\ufdff\ufe70-\uffef]/g, (character) => character.normalize('NFKC'))
    .replace(/["`\u00ab\u00b4\u00bb\u02bc\u2018-\u201f\u2032\u2033\u2039\u203a]/g, "'")
    .replace(/[\p{Pd}\u2212]+/gu, '-')
    .normalize('NFD');
}

/**
 * Also removes case, accents, and Hebrew and Arabic vowel points. Other combining marks, such as
 * Devanagari vowel signs and Japanese voicing marks, distinguish letters and are kept.
 */
export function foldCharacter(character: string): string {
  return normalizeTypography(character)
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(/[ \u0300-\u036f\u0591-\u05c7\u0640\u064b-\u065f]/g, '')
    .replace(/[øłđæœ]/, (letter) => BASE_LETTERS[letter]);
}

export function isSameWording(first: string, second: string): boolean {
  return first === second || normalizeTypography(first) === normalizeTypography(second);
}

export function removeLoneSurrogates(text: string): string {
  return text.replace(/\p{Cs}/gu, '');
}

export function collapseWhiteSpace(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ');
}
