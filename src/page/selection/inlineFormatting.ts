// Keeps the meaning that an inline style carries and that plain text would lose.
import { formatScript, type ScriptPosition } from './scriptNotation';
import { isTextToken, joinTokens, splitEdgeWhitespace, type TextToken, type Token } from './tokens';

/** Longer text in a `sup` or `sub` is small print, not an exponent or an index. */
const MAX_SCRIPT_LENGTH = 60;
/** Other elements are scripts when they are this small and shifted this far, in ems. */
const MAX_SCRIPT_FONT_RATIO = 0.9;
const MIN_SCRIPT_SHIFT = 0.15;

const NOTE_LINK_SELECTOR = 'a:not([href]),a[href*="#"],a[href^="javascript"],button';
const COMBINING_STROKE = '\u0336';

export function getScriptPosition(
  element: Element,
  style: CSSStyleDeclaration,
  parentStyle: CSSStyleDeclaration,
): ScriptPosition | null {
  if (element.localName === 'sup') return 'super';
  if (element.localName === 'sub') return 'sub';
  if (!style.display.startsWith('inline')) return null;
  const { verticalAlign } = style;
  if (verticalAlign === 'super' || verticalAlign === 'sub') return verticalAlign;

  const fontSize = parseFloat(style.fontSize);
  if (fontSize > parseFloat(parentStyle.fontSize) * MAX_SCRIPT_FONT_RATIO) return null;
  if (style.display === 'inline' && verticalAlign.endsWith('top')) return 'super';
  const relativeOffset = style.position === 'relative' ? parseFloat(style.top) || 0 : 0;
  const upwardShift = (parseFloat(verticalAlign) || 0) - relativeOffset;
  if (Math.abs(upwardShift) <= fontSize * MIN_SCRIPT_SHIFT) return null;
  return upwardShift > 0 ? 'super' : 'sub';
}

function isNoteMarker(element: Element): boolean {
  return (
    element.querySelector(NOTE_LINK_SELECTOR) !== null ||
    element.closest(NOTE_LINK_SELECTOR)?.textContent.trim() === element.textContent.trim()
  );
}

/** Rewrites the `tokens` of a superscript, subscript or note marker. Null for other elements. */
export function convertScript(
  element: Element,
  style: CSSStyleDeclaration,
  parentStyle: CSSStyleDeclaration,
  tokens: Token[],
): Token[] | null {
  const position = getScriptPosition(element, style, parentStyle);
  if (!position) return null;
  const text = joinTokens(tokens).text.replace(/\s+/g, ' ');
  if (!text || text.length > MAX_SCRIPT_LENGTH) return null;

  const { leading, content, trailing } = splitEdgeWhitespace(tokens);
  const { source } = content.at(-1) as TextToken;
  // Brackets keep a marker after a number from reading as its exponent.
  return position === 'super' && /^[\w(]/.test(text) && isNoteMarker(element)
    ? [{ text: `[${text}]`, source }, ...trailing]
    : [...leading, { text: formatScript(text, position), source }, ...trailing];
}

/** Marks deleted text, so that it does not read as part of the text that replaced it. */
export function strikeTokens(tokens: Token[]): Token[] {
  return tokens.map((token) =>
    isTextToken(token) && !token.text.includes(COMBINING_STROKE)
      ? { ...token, text: token.text.replace(/\P{M}\p{M}*/gu, `$&${COMBINING_STROKE}`) }
      : token,
  );
}
