import type { MouseInput } from '../streamProtocol';
import { getLocalPoint, type InputTarget, type Point } from './mouseAndKeyboard';

const LONG_PRESS_MS = 500;
const TAP_TOLERANCE_PX = 8;
/** A double click selects a word, and a drag from it extends the selection word by word. */
const WORD_CLICK_COUNT = 2;

/** Translates one finger into mouse input: a tap clicks, a drag scrolls, a long press selects. */
export function forwardTouch({ element, sendCommand, signal }: InputTarget): void {
  let gesture: 'none' | 'undecided' | 'scroll' | 'select' = 'none';
  let lastPoint: Point = { x: 0, y: 0 };
  let longPressTimer = 0;

  function sendMouse(input: Omit<MouseInput, keyof Point>): void {
    sendCommand({ kind: 'mouse', input: { ...input, ...lastPoint } });
  }

  function startSelection(): void {
    gesture = 'select';
    sendMouse({ type: 'mousePressed', button: 'left', clickCount: WORD_CLICK_COUNT });
  }

  function handleTouchStart(event: PointerEvent): void {
    gesture = 'undecided';
    lastPoint = getLocalPoint(element, event);
    longPressTimer = window.setTimeout(startSelection, LONG_PRESS_MS);
    element.focus();
  }

  function handleTouchMove(event: PointerEvent): void {
    const point = getLocalPoint(element, event);
    const deltaX = lastPoint.x - point.x;
    const deltaY = lastPoint.y - point.y;
    if (gesture === 'undecided') {
      if (Math.hypot(deltaX, deltaY) <= TAP_TOLERANCE_PX) return;
      window.clearTimeout(longPressTimer);
      gesture = 'scroll';
    }
    lastPoint = point;
    if (gesture === 'scroll') sendMouse({ type: 'mouseWheel', deltaX, deltaY });
    if (gesture === 'select') sendMouse({ type: 'mouseMoved', button: 'left' });
  }

  function handleTouchEnd(event: PointerEvent): void {
    window.clearTimeout(longPressTimer);
    if (gesture === 'select') {
      sendMouse({ type: 'mouseReleased', button: 'left', clickCount: WORD_CLICK_COUNT });
    } else if (gesture === 'undecided' && event.type === 'pointerup') {
      sendMouse({ type: 'mousePressed', button: 'left', clickCount: 1 });
      sendMouse({ type: 'mouseReleased', button: 'left', clickCount: 1 });
    }
    gesture = 'none';
  }

  const handlers = [
    ['pointerdown', handleTouchStart],
    ['pointermove', handleTouchMove],
    ['pointerup', handleTouchEnd],
    ['pointercancel', handleTouchEnd],
  ] as const;
  for (const [type, handleTouch] of handlers) {
    element.addEventListener(
      type,
      (event) => event.pointerType === 'touch' && event.isPrimary && handleTouch(event),
      { signal },
    );
  }
  // Suppresses the mouse events that follow a tap and the menu that follows a long press.
  for (const type of ['touchstart', 'contextmenu']) {
    element.addEventListener(type, (event) => event.preventDefault(), { signal, passive: false });
  }
}
