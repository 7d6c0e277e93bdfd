// Expresses in markup the meaning that a page's style sheets give to an element.
import { MAX_DROP_CAP_LENGTH, MIN_SPACE_MARGIN } from '../selection/boxLayout';
import { getScriptPosition } from '../selection/inlineFormatting';
import { HTML_TAG_NAMES } from './sanitizeCopy';

/** The browser draws these as blocks, so they become plain spans when a page draws them inline. */
const BLOCK_TAG_PATTERN = /^(?:div|p|section|aside|header|footer|h[1-6])$/;

export interface ElementFormatting {
  isBlock: boolean;
  tagName: string;
  /** Tags to nest inside the element, outermost first. */
  innerTagNames: string[];
}

function isDropCap(element: Element, style: CSSStyleDeclaration): boolean {
  return (
    element.localName === 'span' &&
    style.float !== 'none' &&
    element.textContent.length <= MAX_DROP_CAP_LENGTH
  );
}

function getTagName(localName: string, display: string, isBlock: boolean): string {
  const isInlinedBlock = display === 'inline' && BLOCK_TAG_PATTERN.test(localName);
  if (localName !== 'span' && HTML_TAG_NAMES.has(localName) && !isInlinedBlock) return localName;
  return isBlock ? 'div' : 'span';
}

export function readFormatting(
  element: Element,
  style: CSSStyleDeclaration,
  parentStyle: CSSStyleDeclaration,
): ElementFormatting {
  const { display } = style;
  const isBlock = !/^(?:inline|contents|ruby)/.test(display) && !isDropCap(element, style);
  const tagName = getTagName(element.localName, display, isBlock);

  const styleTagNames = [];
  const isShifted =
    !isBlock && (style.verticalAlign !== 'baseline' || style.position === 'relative');
  const scriptPosition = isShifted && getScriptPosition(element, style, parentStyle);
  if (scriptPosition) styleTagNames.push(scriptPosition === 'super' ? 'sup' : 'sub');
  if (style.textDecorationLine.includes('line-through')) styleTagNames.push('s');
  return { isBlock, tagName, innerTagNames: styleTagNames.filter((name) => name !== tagName) };
}

/** True when only a margin separates an inline element with `style` from its `sibling`. */
export function isSpacedFrom(
  sibling: Node | null,
  style: CSSStyleDeclaration,
  margin: 'marginInlineStart' | 'marginInlineEnd',
): boolean {
  const adjacentCharacter = sibling?.nodeValue?.at(margin === 'marginInlineStart' ? -1 : 0);
  return (
    sibling !== null &&
    adjacentCharacter?.trim() !== '' &&
    parseFloat(style[margin]) >= MIN_SPACE_MARGIN
  );
}
