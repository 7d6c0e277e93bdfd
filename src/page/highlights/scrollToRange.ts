import {
  getFrameElement,
  isHiddenUntilFound,
  listEnclosingElements,
} from '../anchoring/nodeVisibility';
import { isCollapsedDetail } from '../selection/visibility';

/** The share of a scroller's height left above a tall target, which clears a sticky header. */
const MIN_TOP_MARGIN = 0.25;

/** Opens the collapsed sections around `node`, as a browser does for a link to a text fragment. */
export function expandAncestors(node: Node): void {
  let child = node;
  for (const element of listEnclosingElements(node)) {
    if (isCollapsedDetail(child, element)) element.setAttribute('open', '');
    if (isHiddenUntilFound(element)) {
      element.dispatchEvent(new Event('beforematch', { bubbles: true }));
      element.removeAttribute('hidden');
    }
    child = element;
  }
  const frame = getFrameElement(node);
  if (frame) expandAncestors(frame);
}

function isContained(target: DOMRect, { top, right, bottom, left }: DOMRect): boolean {
  return (
    target.top >= top && target.right <= right && target.bottom <= bottom && target.left >= left
  );
}

/** Returns the third of a box in which a target lies, given the space on each side of it. */
function getAlignment(spaceBefore: number, spaceAfter: number): ScrollLogicalPosition {
  if (spaceAfter > 2 * spaceBefore) return 'start';
  return spaceBefore > 2 * spaceAfter ? 'end' : 'center';
}

/** In Chromium only `scrollIntoView` pans a pinch-zoomed view, and it aligns elements, not ranges. */
function panZoomedView(element: Element, target: DOMRect): void {
  const box = element.getBoundingClientRect();
  element.scrollIntoView({
    block: getAlignment(target.top - box.top, box.bottom - target.bottom),
    inline: getAlignment(target.left - box.left, box.right - target.right),
    behavior: 'instant',
  });
}

/** Scrolls without animation, which suits reduced motion and overrides a page's smooth scrolling. */
function centerTarget(scroller: Element | Window, viewport: DOMRect, target: DOMRect): void {
  const topMargin = Math.max(
    (viewport.height - target.height) / 2,
    viewport.height * MIN_TOP_MARGIN,
  );
  const leftMargin = Math.max((viewport.width - target.width) / 2, 0);
  const isCutOff = target.left < viewport.left || target.right > viewport.right;
  scroller.scrollBy({
    top: target.top - viewport.top - topMargin,
    left: isCutOff ? target.left - viewport.left - leftMargin : 0,
    behavior: 'instant',
  });
}

/** `measureTarget` returns the current rectangle of the target in the viewport of `node`. */
function scrollAncestors(node: Node, measureTarget: () => DOMRect): void {
  const { defaultView, scrollingElement } = node.ownerDocument!;
  if (!defaultView?.visualViewport) return;
  for (const element of listEnclosingElements(node)) {
    const isOverflowing =
      element.scrollHeight > element.clientHeight || element.scrollWidth > element.clientWidth;
    if (!isOverflowing || element === scrollingElement) continue;
    const viewport = element.getBoundingClientRect();
    const target = measureTarget();
    if (!isContained(target, viewport)) centerTarget(element, viewport, target);
  }
  const { offsetLeft, offsetTop, width, height } = defaultView.visualViewport;
  centerTarget(defaultView, new DOMRect(offsetLeft, offsetTop, width, height), measureTarget());

  const frame = getFrameElement(node);
  if (!frame) return;
  scrollAncestors(frame, () => {
    const target = measureTarget();
    const { x, y } = frame.getBoundingClientRect();
    return new DOMRect(x + target.x, y + target.y, target.width, target.height);
  });
}

/** Brings `range` into view through every scroller and frame around it. */
export function scrollToRange(range: Range): void {
  const element = listEnclosingElements(range.startContainer).find(
    (candidate) => candidate.getClientRects().length > 0,
  );
  if (!element) return;
  // Text that the page hides has no rectangle, so its nearest rendered ancestor stands in.
  const target = range.getClientRects().length > 0 ? range : element;
  if (visualViewport && visualViewport.width < document.documentElement.clientWidth - 1) {
    panZoomedView(element, target.getBoundingClientRect());
  }
  scrollAncestors(range.startContainer, () => target.getBoundingClientRect());
}
