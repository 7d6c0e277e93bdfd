import type { MouseInput, ViewCommand } from '../streamProtocol';

export interface InputTarget {
  element: HTMLElement;
  sendCommand(command: ViewCommand): void;
  /** Removes the event listeners when aborted. */
  signal: AbortSignal;
}

export interface Point {
  x: number;
  y: number;
}

/** Control and Command shortcuts that belong to the page. The rest stay with the browser. */
const PAGE_SHORTCUT_PATTERN = /^(a|z|y|Arrow\w+|Backspace|Home|End)$/;

export function getLocalPoint(element: HTMLElement, event: MouseEvent): Point {
  const { left, top } = element.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

/** Returns the DevTools protocol's bit field. */
function getModifiers({ altKey, ctrlKey, metaKey, shiftKey }: MouseEvent | KeyboardEvent): number {
  return (altKey ? 1 : 0) | (ctrlKey ? 2 : 0) | (metaKey ? 4 : 0) | (shiftKey ? 8 : 0);
}

function isBrowserShortcut({ ctrlKey, metaKey, key }: KeyboardEvent): boolean {
  return ctrlKey || metaKey ? !PAGE_SHORTCUT_PATTERN.test(key) : /^F\d+$/.test(key);
}

function getTypedText({ ctrlKey, metaKey, key }: KeyboardEvent): string | undefined {
  if (key === 'Enter') return '\r';
  return key.length === 1 && !ctrlKey && !metaKey ? key : undefined;
}

export function forwardMouse({ element, sendCommand, signal }: InputTarget): void {
  let isButtonDown = false;

  function sendMouse(event: MouseEvent, input: Omit<MouseInput, keyof Point>): void {
    const point = getLocalPoint(element, event);
    sendCommand({ kind: 'mouse', input: { ...input, ...point, modifiers: getModifiers(event) } });
  }

  function handleMouseDown(event: MouseEvent): void {
    if (event.button !== 0) return;
    isButtonDown = true;
    sendMouse(event, { type: 'mousePressed', button: 'left', clickCount: event.detail });
  }

  function handleMouseMove(event: MouseEvent): void {
    if (!isButtonDown && event.target !== element) return;
    sendMouse(event, { type: 'mouseMoved', button: isButtonDown ? 'left' : 'none' });
  }

  function handleMouseUp(event: MouseEvent): void {
    if (!isButtonDown) return;
    isButtonDown = false;
    sendMouse(event, { type: 'mouseReleased', button: 'left', clickCount: event.detail });
  }

  function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    sendMouse(event, { type: 'mouseWheel', deltaX: event.deltaX, deltaY: event.deltaY });
  }

  element.addEventListener('mousedown', handleMouseDown, { signal });
  element.addEventListener('wheel', handleWheel, { signal, passive: false });
  // A drag continues outside the element.
  window.addEventListener('mousemove', handleMouseMove, { signal });
  window.addEventListener('mouseup', handleMouseUp, { signal });
}

/** Forwards keys and pasted text while `element` has focus. Escape returns focus to the app. */
export function forwardKeyboard({ element, sendCommand, signal }: InputTarget): void {
  function handleKey(event: KeyboardEvent): void {
    if (isBrowserShortcut(event)) return;
    event.preventDefault();
    const isKeyDown = event.type === 'keydown';
    sendCommand({
      kind: 'key',
      input: {
        type: isKeyDown ? 'keyDown' : 'keyUp',
        key: event.key,
        code: event.code,
        windowsVirtualKeyCode: event.keyCode,
        modifiers: getModifiers(event),
        text: isKeyDown ? getTypedText(event) : undefined,
      },
    });
    if (event.key === 'Escape' && !isKeyDown) element.blur();
  }

  function handlePaste({ clipboardData }: ClipboardEvent): void {
    if (document.activeElement !== element || !clipboardData) return;
    sendCommand({ kind: 'insertText', text: clipboardData.getData('text/plain') });
  }

  element.addEventListener('keydown', handleKey, { signal });
  element.addEventListener('keyup', handleKey, { signal });
  document.addEventListener('paste', handlePaste, { signal });
}
