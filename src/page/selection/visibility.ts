/** Ruby readings, and elements whose child text is a fallback, a value or metadata. */
const UNQUOTED_TAG_NAMES = new Set(
  `rt rp noscript iframe object video audio canvas select textarea progress meter title desc defs
  style script`.split(/\s+/),
);

/** Pages hide text from sighted readers by moving it further than this, in CSS pixels. */
const OFFSCREEN_OFFSET = -900;

const EMPTY_CLIP_PATTERN = /^rect\(([01]px,? ?){4}\)|^inset\((50|100)%\)/;
const ICON_FONT_PATTERN = /^"?material (icons|symbols)/i;

function isHiddenByPosition(element: Element, style: CSSStyleDeclaration): boolean {
  const { position } = style;
  if (position === 'static') return false;
  return (
    (parseFloat(style.left) < OFFSCREEN_OFFSET && element.getBoundingClientRect().right < 0) ||
    (parseFloat(style.top) < OFFSCREEN_OFFSET && element.getBoundingClientRect().bottom < 0) ||
    (/absolute|fixed/.test(position) && EMPTY_CLIP_PATTERN.test(style.clip))
  );
}

/** Reads the properties that have no effect on an inline element. */
function isHiddenByBox(element: Element, style: CSSStyleDeclaration): boolean {
  if (style.contentVisibility === 'hidden') return true;
  if (parseFloat(style.textIndent) < OFFSCREEN_OFFSET) return true;
  if (style.overflow === 'visible') return false;
  const { width, height } = element.getBoundingClientRect();
  return width <= 1 || height <= 1;
}

/** True when nothing inside `element` would be readable even at full opacity. */
export function isHiddenByLayout(element: Element, style: CSSStyleDeclaration): boolean {
  const { display } = style;
  return (
    display === 'none' ||
    UNQUOTED_TAG_NAMES.has(element.localName) ||
    EMPTY_CLIP_PATTERN.test(style.clipPath) ||
    isHiddenByPosition(element, style) ||
    (display !== 'inline' && display !== 'contents' && isHiddenByBox(element, style))
  );
}

/** True when nothing inside `element` belongs in a quote. */
export function isSubtreeHidden(element: Element, style: CSSStyleDeclaration): boolean {
  return style.opacity === '0' || isHiddenByLayout(element, style);
}

/** True when text with `style` is invisible or unselectable. A descendant can override these. */
export function isTextHidden(style: CSSStyleDeclaration): boolean {
  return (
    style.visibility !== 'visible' ||
    style.fontSize === '0px' ||
    style.webkitUserSelect === 'none' ||
    isTextMasked(style) ||
    ICON_FONT_PATTERN.test(style.fontFamily)
  );
}

/** True when characters are drawn as dots, as in a password field. */
export function isTextMasked(style: CSSStyleDeclaration): boolean {
  return /disc|circle|square/.test(style.getPropertyValue('-webkit-text-security'));
}

/** True for the content of a closed `details` element, which has no style that reveals it. */
export function isCollapsedDetail(node: Node, parent: Element): boolean {
  return (
    parent.localName === 'details' &&
    !parent.hasAttribute('open') &&
    (node as Element).localName !== 'summary'
  );
}
