import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';

import { useTheme } from '../../src/hooks/useTheme';
import type { WebViewHandle, WebViewProps } from '../../src/services/webView';
import type { ViewCommand, ViewSize, ViewUpdate } from '../streamProtocol';
import { drawFrame } from './drawFrame';
import { forwardKeyboard, forwardMouse, type InputTarget } from './mouseAndKeyboard';
import { sendToServer, subscribeToServer } from './serverConnection';
import { forwardTouch } from './touch';

function sendCommand(viewId: string, command: ViewCommand): void {
  sendToServer({ kind: 'viewCommand', viewId, command });
}

function createHandle(viewId: string): WebViewHandle {
  return {
    loadUrl: (url) => sendCommand(viewId, { kind: 'loadUrl', url }),
    goBack: () => sendCommand(viewId, { kind: 'traverseHistory', offset: -1 }),
    goForward: () => sendCommand(viewId, { kind: 'traverseHistory', offset: 1 }),
    reload: () => sendCommand(viewId, { kind: 'reload' }),
    stopLoading: () => sendCommand(viewId, { kind: 'stopLoading' }),
    injectJavaScript: (script) => sendCommand(viewId, { kind: 'injectJavaScript', script }),
  };
}

/** Returns null while `element` is hidden, such as beneath another route. */
function measureElement({ clientWidth, clientHeight }: HTMLElement): ViewSize | null {
  return clientWidth && clientHeight ? { width: clientWidth, height: clientHeight } : null;
}

function forwardSize(target: InputTarget): void {
  const observer = new ResizeObserver(() => {
    const size = measureElement(target.element);
    if (size) target.sendCommand({ kind: 'resize', size });
  });
  observer.observe(target.element);
  target.signal.addEventListener('abort', () => observer.disconnect());
}

/** Shows a page that runs in the dev server's headless Chromium, and forwards input to it. */
export function StreamedWebView({ ref, ...props }: WebViewProps): ReactElement {
  const [viewId] = useState(() => crypto.randomUUID());
  const elementRef = useRef<HTMLDivElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { scheme: colorScheme } = useTheme();

  const openView = useEffectEvent((element: HTMLElement) => {
    const { initialSource: source, injectedScript } = props;
    const size = measureElement(element) ?? { width: innerWidth, height: innerHeight };
    const options = { source, injectedScript, size, colorScheme };
    sendToServer({ kind: 'openView', viewId, options });
  });

  const handleUpdate = useEffectEvent((update: ViewUpdate, canvas: HTMLCanvasElement) => {
    switch (update.kind) {
      case 'frame':
        return void drawFrame(canvas, update.frame).finally(() =>
          sendCommand(viewId, { kind: 'acknowledgeFrame' }),
        );
      case 'event':
        return props.onEvent(update.event);
      case 'pageMessage':
        return props.onMessage(update.data, update.senderUrl);
      case 'navigationRequest':
        return sendCommand(viewId, {
          kind: 'decideNavigation',
          requestId: update.requestId,
          isAllowed: props.onNavigationRequest(update.request),
        });
    }
  });

  // A layout effect, so that the view is open before a parent's effect can use the handle.
  useLayoutEffect(() => {
    const element = elementRef.current;
    const canvas = canvasRef.current;
    if (!element || !canvas) return;
    const unsubscribe = subscribeToServer((message) => {
      if (message.kind === 'viewUpdate' && message.viewId === viewId) {
        handleUpdate(message.update, canvas);
      }
    });
    openView(element);

    const controller = new AbortController();
    const target: InputTarget = {
      element,
      sendCommand: (command) => sendCommand(viewId, command),
      signal: controller.signal,
    };
    forwardSize(target);
    forwardMouse(target);
    forwardTouch(target);
    forwardKeyboard(target);

    return () => {
      controller.abort();
      unsubscribe();
      sendToServer({ kind: 'closeView', viewId });
    };
  }, [viewId]);

  useImperativeHandle(ref, () => createHandle(viewId), [viewId]);

  useEffect(() => {
    sendCommand(viewId, { kind: 'setColorScheme', colorScheme });
  }, [viewId, colorScheme]);

  return (
    <div
      ref={elementRef}
      role="application"
      aria-label={props.accessibilityLabel}
      tabIndex={0}
      data-view-id={viewId}
      style={VIEW_STYLE}
    >
      <canvas ref={canvasRef} style={CANVAS_STYLE} />
    </div>
  );
}

const VIEW_STYLE: CSSProperties = {
  flex: 1,
  position: 'relative',
  overflow: 'hidden',
  outline: 'none',
  touchAction: 'none',
  userSelect: 'none',
};

const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  top: 0,
  left: 0,
  pointerEvents: 'none',
};
