export type ScriptPosition = 'super' | 'sub';

/** Each character of `plain` has its raised or lowered form at the same index of `converted`. */
const NOTATIONS = {
  super: {
    plain: '0123456789+-−–=()abcdefghijklmnoprstuvwxyzABDEGHIJKLMNOPRTUVW ',
    converted: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻᴬᴮᴰᴱᴳᴴᴵᴶᴷᴸᴹᴺᴼᴾᴿᵀᵁⱽᵂ ',
    operator: '^',
  },
  sub: {
    plain: '0123456789+-−–=()aehijklmnoprstuvx ',
    converted: '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ ',
    operator: '_',
  },
};

/** Bracketed notes and signs that mean the same on the baseline. */
const SELF_DELIMITING_PATTERN = /^(\[.*\]|[*∗†‡§¶®©™℠°′″']+)$/;

/**
 * Writes a superscript or subscript as plain text: in Unicode forms when every character of `text`
 * has one, as in `10⁻⁶`, and otherwise as in `10^(4.5)` or `V_(GS)`.
 */
export function formatScript(text: string, position: ScriptPosition): string {
  if (position === 'super' && SELF_DELIMITING_PATTERN.test(text)) return text;
  const { plain, converted, operator } = NOTATIONS[position];
  const characters = [...text].map((character) => converted[plain.indexOf(character)]);
  return characters.every(Boolean) ? characters.join('') : `${operator}(${text})`;
}
