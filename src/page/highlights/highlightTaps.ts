/** In CSS pixels: how far a finger may move during a tap, and miss a line of text. */
const MAX_TAP_MOVEMENT = 10;
const HIT_SLOP = 4;

const CONTROL_SELECTOR =
  'a[href],button,input,select,textarea,label,summary,audio,video,[onclick],[role=button],[role=link]';

export interface TapTarget {
  key: number;
  ranges: Range[];
}

function isControl(target: EventTarget): boolean {
  const element = target as Partial<HTMLElement>;
  return Boolean(element.isContentEditable || element.matches?.(CONTROL_SELECTOR));
}

/** `isCollapsed` would be true for a selection inside a shadow root. */
function hasSelection({ view }: PointerEvent): boolean {
  return Boolean(view?.getSelection()?.toString());
}

function isHit(range: Range, element: Element, { clientX, clientY }: PointerEvent): boolean {
  const tappedNodes = [element, ...((element as Partial<HTMLSlotElement>).assignedNodes?.() ?? [])];
  return (
    // An element that merely covers the text, such as a dialog, does not intersect the range.
    tappedNodes.some((node) => range.intersectsNode(node)) &&
    [...range.getClientRects()].some(
      ({ left, right, top, bottom }) =>
        clientX >= left &&
        clientX <= right &&
        clientY >= top - HIT_SLOP &&
        clientY <= bottom + HIT_SLOP,
    )
  );
}

/**
 * Returns a function that replaces the tap targets, of which the first hit wins. It listens for
 * pointer events, because iOS dispatches no click on plain text.
 */
export function observeHighlightTaps(onTap: (key: number) => void): (targets: TapTarget[]) => void {
  let currentTargets: TapTarget[] = [];
  let controller: AbortController | undefined;
  let downEvent: PointerEvent | null = null;

  function handlePointerDown(event: PointerEvent): void {
    // A tap that dismisses a selection does nothing else.
    downEvent = event.isPrimary && event.button === 0 && !hasSelection(event) ? event : null;
  }

  function handlePointerUp(event: PointerEvent): void {
    const start = downEvent;
    downEvent = null;
    if (!start || hasSelection(event)) return;
    const movement = Math.hypot(event.clientX - start.clientX, event.clientY - start.clientY);
    const path = event.composedPath();
    const element = path[0] as Element;
    if (movement > MAX_TAP_MOVEMENT || path.some(isControl)) return;
    const target = currentTargets.find(({ ranges }) =>
      ranges.some((range) => isHit(range, element, event)),
    );
    // A pointer cursor is the only sign of an element with a click listener.
    if (target && getComputedStyle(element).cursor !== 'pointer') onTap(target.key);
  }

  return (targets) => {
    currentTargets = targets;
    controller?.abort();
    controller = new AbortController();
    const options = { capture: true, passive: true, signal: controller.signal };
    for (const range of targets.flatMap(({ ranges }) => ranges)) {
      const view = range.startContainer.ownerDocument?.defaultView;
      view?.addEventListener('pointerdown', handlePointerDown, options);
      view?.addEventListener('pointerup', handlePointerUp, options);
    }
  };
}
