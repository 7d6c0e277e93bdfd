import { isHiddenByLayout } from '../selection/visibility';

/** A rich text editor holds what the user typed, like a form field. */
function isEditor(element: Element): boolean {
  return element.hasAttribute('contenteditable') && (element as HTMLElement).isContentEditable;
}

/**
 * A transparent block in the normal flow is taken for content that fades in when it is scrolled
 * into view. Tooltips, menus and hover controls are positioned or inline.
 */
function isTransparentControl(style: CSSStyleDeclaration): boolean {
  return (
    style.opacity === '0' &&
    (/absolute|fixed/.test(style.position) || style.display.startsWith('inline'))
  );
}

/** True when no text inside `element` is written to a copy. Unlike a quote, a copy has ruby readings. */
export function isElementOmitted(element: Element, style: CSSStyleDeclaration): boolean {
  if (isEditor(element)) return true;
  return (
    (isTransparentControl(style) || isHiddenByLayout(element, style)) && element.localName !== 'rt'
  );
}
