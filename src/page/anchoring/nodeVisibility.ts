import { isElement, listFlatAncestors } from '../selection/flatTree';
import { isCollapsedDetail } from '../selection/visibility';

/** `checkVisibilityCSS` is the name of `visibilityProperty` before Chromium 121. */
const VISIBILITY_OPTIONS = { visibilityProperty: true, checkVisibilityCSS: true };

/** Returns the elements around `node` as rendered, innermost first, starting with `node` if it is one. */
export function listEnclosingElements(node: Node): Element[] {
  return listFlatAncestors(node).filter(isElement);
}

/** Returns the nearest element around `node` for whose style `isInline` returns false. */
export function findBlock(
  node: Node,
  isInline: (style: CSSStyleDeclaration) => boolean,
): Element | undefined {
  return listEnclosingElements(node).find((element) => !isInline(getComputedStyle(element)));
}

export function getFrameElement(node: Node): Element | null {
  const { ownerDocument } = node;
  return ownerDocument === document ? null : (ownerDocument?.defaultView?.frameElement ?? null);
}

export function isHiddenUntilFound(element: Element): boolean {
  return element.getAttribute('hidden') === 'until-found';
}

/** Covers what `checkVisibility` does not: `display: contents`, and Safari before 17.4. */
function hasVisibleBox(node: Node): boolean {
  const elements = listEnclosingElements(node);
  const box = elements.find((element) => getComputedStyle(element).display !== 'contents');
  return (
    box !== undefined &&
    (box.checkVisibility?.() ?? box.getClientRects().length > 0) &&
    getComputedStyle(elements[0]).visibility === 'visible' &&
    !elements.some(
      (element, depth) =>
        isHiddenUntilFound(element) || isCollapsedDetail(elements[depth - 1] ?? node, element),
    )
  );
}

export function isNodeVisible(node: Node): boolean {
  const element = isElement(node) ? node : node.parentElement;
  const isVisible = element?.checkVisibility?.(VISIBILITY_OPTIONS)
    ? !isCollapsedDetail(node, element) && !isHiddenUntilFound(element)
    : hasVisibleBox(node);
  const frame = getFrameElement(node);
  return isVisible && (!frame || isNodeVisible(frame));
}
