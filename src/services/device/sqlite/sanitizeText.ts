const SURROGATE_OR_NUL_PATTERN = /[\ud800-\udbff][\udc00-\udfff]?|[\0\udc00-\udfff]/g;
/** `JSON.stringify` escapes NUL and lone surrogates, and leaves surrogate pairs as they are. */
const ESCAPED_SURROGATE_OR_NUL_PATTERN = /\\u(?:0000|d[89a-f])/;

/**
 * Replaces with U+FFFD what SQLite text cannot hold: NUL, at which expo-sqlite truncates a string
 * on iOS, and lone surrogates, which have no UTF-8 encoding.
 */
export function sanitizeText(text: string): string {
  return text.replace(SURROGATE_OR_NUL_PATTERN, (match) => (match.length === 2 ? match : '\ufffd'));
}

/** Returns `value` as JSON with every string sanitized. A replacer is slow, and rarely needed. */
export function stringifySanitized(value: object): string {
  const json = JSON.stringify(value);
  if (!ESCAPED_SURROGATE_OR_NUL_PATTERN.test(json)) return json;
  return JSON.stringify(value, (_key, item: unknown) =>
    typeof item === 'string' ? sanitizeText(item) : item,
  );
}
