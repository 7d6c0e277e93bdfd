const LETTER_PATTERN = /\p{L}/u;
/** The Hebrew, Arabic, Syriac, Thaana and N'Ko blocks and their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** True when the first letter of `text` belongs to a right-to-left script. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(LETTER_PATTERN.exec(text)?.[0] ?? '');
}
