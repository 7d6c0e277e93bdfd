// Turns the separation that CSS draws between boxes into whitespace.
import { joinTokens, splitEdgeWhitespace, type Separator, type Token } from './tokens';

const PARAGRAPH_SELECTOR = 'p,h1,h2,h3,h4,h5,h6';
/** Smaller margins, in CSS pixels, do not look like a space or a blank line. */
export const MIN_SPACE_MARGIN = 4;
const MIN_PARAGRAPH_MARGIN = 8;
/** A letter, and the quotation mark that may precede it. */
export const MAX_DROP_CAP_LENGTH = 2;

function getInlineSeparators(margin: string): Separator[] {
  return parseFloat(margin) >= MIN_SPACE_MARGIN ? ['space'] : [];
}

function getBlockSeparator(element: Element, margin: string): Separator {
  if (element.matches(PARAGRAPH_SELECTOR)) return 'paragraph';
  const hasMargin = parseFloat(margin) >= MIN_PARAGRAPH_MARGIN;
  return hasMargin && !element.closest('li') ? 'paragraph' : 'line';
}

function isDropCap(style: CSSStyleDeclaration, tokens: Token[]): boolean {
  if (style.float === 'none') return false;
  const { text } = joinTokens(tokens);
  return text.length <= MAX_DROP_CAP_LENGTH && !/[\d.)]/.test(text);
}

/** Surrounds the `tokens` of `element` with the whitespace that its box implies. */
export function addBoxSeparators(
  element: Element,
  style: CSSStyleDeclaration,
  parentStyle: CSSStyleDeclaration,
  tokens: Token[],
): Token[] {
  const { display } = style;
  if (/^(contents|ruby)/.test(display) || isDropCap(style, tokens)) return tokens;
  const { content } = splitEdgeWhitespace(tokens);

  if (display === 'table-cell') return [...content, { whitespace: '\t' }];
  if (/^(inline|math)/.test(display)) {
    const inner: Token[] = display === 'inline' ? tokens : ['boxEdge', ...content, 'boxEdge'];
    if (content.length === 0) return inner;
    return [
      ...getInlineSeparators(style.marginInlineStart),
      ...inner,
      ...getInlineSeparators(style.marginInlineEnd),
    ];
  }
  if (content.length === 0 && /absolute|fixed/.test(style.position)) return [];
  if (parentStyle.display.endsWith('flex') && parentStyle.flexDirection.startsWith('row')) {
    // Items that hold blocks keep the breaks of those blocks.
    if (!element.matches(`${PARAGRAPH_SELECTOR},li`)) return ['space', ...tokens, 'space'];
  }
  return [
    getBlockSeparator(element, style.marginBlockStart),
    ...tokens,
    getBlockSeparator(element, style.marginBlockEnd),
  ];
}
