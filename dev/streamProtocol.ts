// JSON messages on the WebSocket between the dev entry and the server that runs its web views.
import type { ColorScheme } from '../src/design/colors';
import type { NavigationRequest, WebViewEvent } from '../src/lib/navigation/events';
import type { WebViewSource } from '../src/services/webView';

export const STREAM_PATH = '/web-views';
export const SOCKET_WORKER_PATH = '/web-views/worker.js';

/** In CSS pixels. */
export interface ViewSize {
  width: number;
  height: number;
}

export interface ViewOptions {
  source: WebViewSource;
  injectedScript?: string;
  size: ViewSize;
  colorScheme: ColorScheme;
}

/** Parameters of the DevTools command `Input.dispatchMouseEvent`. */
export interface MouseInput {
  type: 'mousePressed' | 'mouseMoved' | 'mouseReleased' | 'mouseWheel';
  x: number;
  y: number;
  button?: 'none' | 'left';
  clickCount?: number;
  modifiers?: number;
  deltaX?: number;
  deltaY?: number;
}

/** Parameters of the DevTools command `Input.dispatchKeyEvent`. */
export interface KeyInput {
  type: 'keyDown' | 'keyUp';
  key: string;
  code: string;
  windowsVirtualKeyCode: number;
  modifiers: number;
  text?: string;
}

export type ViewCommand =
  | { kind: 'loadUrl'; url: string }
  | { kind: 'traverseHistory'; offset: -1 | 1 }
  | { kind: 'reload' }
  | { kind: 'stopLoading' }
  | { kind: 'injectJavaScript'; script: string }
  | { kind: 'decideNavigation'; requestId: number; isAllowed: boolean }
  | { kind: 'resize'; size: ViewSize }
  | { kind: 'setColorScheme'; colorScheme: ColorScheme }
  | { kind: 'acknowledgeFrame' }
  | { kind: 'mouse'; input: MouseInput }
  | { kind: 'key'; input: KeyInput }
  | { kind: 'insertText'; text: string };

export interface ViewFrame {
  jpegBase64: string;
  size: ViewSize;
}

export type ViewUpdate =
  | { kind: 'frame'; frame: ViewFrame }
  | { kind: 'event'; event: WebViewEvent }
  | { kind: 'pageMessage'; data: string; senderUrl: string }
  /** Answered by the `decideNavigation` command. */
  | { kind: 'navigationRequest'; requestId: number; request: NavigationRequest };

export type ClientMessage =
  | { kind: 'openView'; viewId: string; options: ViewOptions }
  | { kind: 'viewCommand'; viewId: string; command: ViewCommand }
  | { kind: 'closeView'; viewId: string }
  | { kind: 'setOffline'; isOffline: boolean }
  | { kind: 'clearSiteData' };

export type ServerMessage =
  | { kind: 'viewUpdate'; viewId: string; update: ViewUpdate }
  | { kind: 'clearSiteDataResult'; error: string | null };
