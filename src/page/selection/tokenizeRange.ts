import { addBoxSeparators } from './boxLayout';
import { isElement, isText, listFlatAncestors, listFlatChildren } from './flatTree';
import { FORMULA_SELECTOR, readFormula } from './formulas';
import { convertScript, strikeTokens } from './inlineFormatting';
import { createListMarkerReader } from './listMarkers';
import { tokenizeText } from './tokenizeText';
import { isTextToken, splitEdgeWhitespace, type Token } from './tokens';
import { isCollapsedDetail, isSubtreeHidden, isTextHidden } from './visibility';

/** Class names of images that stand for text, which is then their `alt`. */
const TEXT_IMAGE_PATTERN = /\b(emoji|math|(la)?tex|formula|equation)\b/i;
const UNREADABLE_FORMULA_TEXT = '[formula]';

interface Boundary {
  /** The text node that holds the boundary, or the node after it. Absent at an element's end. */
  node: Node | undefined;
  ancestors: Set<Node>;
}

function resolveBoundary(container: Node, offset: number): Boundary {
  const node = isText(container) ? container : container.childNodes[offset];
  return { node, ancestors: new Set(listFlatAncestors(node ?? container)) };
}

/** True when `range` starts inside `element`, after some of its text. */
function startsAfterText(range: AbstractRange, element: Element): boolean {
  const precedingRange = document.createRange();
  precedingRange.setStart(element, 0);
  precedingRange.setEnd(range.startContainer, range.startOffset);
  return /\S/.test(precedingRange.toString());
}

/**
 * Reads the rendered text of `range`, whose ends may lie in different shadow trees. It stops once
 * it has more than `maxLength` characters, so its cost does not depend on the length of the range.
 */
export function tokenizeRange(range: AbstractRange, maxLength: number): Token[] {
  const start = resolveBoundary(range.startContainer, range.startOffset);
  const end = resolveBoundary(range.endContainer, range.endOffset);
  const readListMarker = createListMarkerReader();
  let hasStarted = false;
  let hasEnded = false;
  let characterCount = 0;

  function countToken(token: Token): Token {
    if (isTextToken(token)) characterCount += token.text.length;
    if (characterCount > maxLength) hasEnded = true;
    return token;
  }

  function readText(node: Text, style: CSSStyleDeclaration): Token[] {
    if (isTextHidden(style)) return [];
    const startOffset = node === range.startContainer ? range.startOffset : 0;
    const endOffset = node === range.endContainer ? range.endOffset : node.length;
    const tokens: Token[] = [];
    for (const token of tokenizeText(node, startOffset, endOffset, style.whiteSpace)) {
      tokens.push(countToken(token));
      if (hasEnded) break;
    }
    return tokens;
  }

  function readChildren(parent: Element, style: CSSStyleDeclaration): Token[] {
    const tokenLists: Token[][] = [];
    for (const child of listFlatChildren(parent)) {
      if (child === start.node) hasStarted = true;
      if (child === end.node && child !== range.endContainer) hasEnded = true;
      if (hasEnded) break;
      if (!hasStarted && !start.ancestors.has(child)) continue;

      if (!isCollapsedDetail(child, parent)) {
        if (isText(child)) tokenLists.push(readText(child, style));
        else if (isElement(child)) tokenLists.push(readElement(child, style));
      }
      hasStarted = true;
      if (end.ancestors.has(child)) hasEnded = true;
    }
    return tokenLists.flat();
  }

  /** A formula is quoted whole when any of it is selected: a part of its drawing has no meaning. */
  function readFormulaElement(element: Element, style: CSSStyleDeclaration): Token[] {
    const initialCount = characterCount;
    const isPartlySelected = !hasStarted || end.ancestors.has(element);
    const drawnTokens =
      element.matches('math') && !isPartlySelected ? [] : readChildren(element, style);
    const hasDrawnText = drawnTokens.some(isTextToken);
    if (isPartlySelected && !hasDrawnText && !element.querySelector('img,svg,mjx-c')) return [];
    const text = readFormula(element);
    if (!text && hasDrawnText) return drawnTokens;
    characterCount = initialCount;
    return [countToken({ text: text || UNREADABLE_FORMULA_TEXT })];
  }

  function readContent(element: Element, style: CSSStyleDeclaration): Token[] {
    if (element.matches(FORMULA_SELECTOR)) return readFormulaElement(element, style);
    if (element.localName === 'br') return [{ whitespace: '\n' }];
    if (element.localName !== 'img') return readChildren(element, style);
    const text = (element as HTMLImageElement).alt.trim();
    return text && TEXT_IMAGE_PATTERN.test(element.className)
      ? [countToken({ text })]
      : ['boxEdge'];
  }

  function readElement(element: Element, parentStyle: CSSStyleDeclaration): Token[] {
    const style = getComputedStyle(element);
    if (isSubtreeHidden(element, style)) return [];
    const isStartInside = !hasStarted;
    const includesStart = (): boolean => !isStartInside || !startsAfterText(range, element);
    let tokens = readContent(element, style);

    if (tokens.some(isTextToken)) {
      const scriptTokens = convertScript(element, style, parentStyle, tokens);
      if (scriptTokens) return scriptTokens;
      if (style.textDecorationLine.includes('line-through')) tokens = strikeTokens(tokens);
      if (element.localName === 'q' && style.quotes !== 'none') {
        if (includesStart()) tokens.unshift({ text: '“' });
        if (!end.ancestors.has(element)) tokens.push({ text: '”' });
      }
      if (style.display === 'list-item' && includesStart()) {
        const text = readListMarker(element, style.listStyleType);
        const { leading, content, trailing } = splitEdgeWhitespace(tokens);
        if (text) tokens = [...leading, { text }, 'space', ...content, ...trailing];
      }
    }
    return addBoxSeparators(element, style, parentStyle, tokens);
  }

  const commonAncestors = [...start.ancestors]
    .filter((node) => end.ancestors.has(node) && node !== start.node && node !== end.node)
    .filter(isElement);
  const formulas = commonAncestors.filter((element) => element.matches(FORMULA_SELECTOR));
  const root = formulas.at(-1) ?? commonAncestors[0];
  return root && !range.collapsed ? readContent(root, getComputedStyle(root)) : [];
}
