const SURROGATE_OR_NUL_PATTERN = /[\ud800-\udbff][\udc00-\udfff]?|[\0\udc00-\udfff]/g;

/**
 * Replaces with U+FFFD what SQLite text cannot hold: NUL, at which expo-sqlite truncates a string
 * on iOS, and lone surrogates, which have no UTF-8 encoding.
 */
export function sanitizeText(text: string): string {
  return text.replace(SURROGATE_OR_NUL_PATTERN, (match) => (match.length === 2 ? match : '\ufffd'));
}
