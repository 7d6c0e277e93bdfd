import type { ComponentType, Ref } from 'react';

import type { NavigationRequest, WebViewEvent } from '../lib/navigation/events';

export type WebViewSource =
  | { kind: 'url'; url: string }
  /** A document of the app's own, such as the PDF viewer. It has the origin of `baseUrl`. */
  | { kind: 'html'; html: string; baseUrl: string };

export interface WebViewHandle {
  /** Navigates to an http(s) `url`, also when it is the current or the previously loaded URL. */
  loadUrl(url: string): void;
  goBack(): void;
  goForward(): void;
  reload(): void;
  stopLoading(): void;
  /** Evaluates `script` in the main frame, regardless of the page's Content Security Policy. */
  injectJavaScript(script: string): void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  /** Loaded on mount. Later values are ignored. */
  initialSource: WebViewSource;
  /** Runs in the main frame of every document, possibly more than once. */
  injectedScript?: string;
  accessibilityLabel: string;
  /** Decides synchronously whether a navigation that the page started may proceed. */
  onNavigationRequest(request: NavigationRequest): boolean;
  onEvent(event: WebViewEvent): void;
  /** `senderUrl` comes from the platform: the URL or only the origin of the frame that posted. */
  onMessage(data: string, senderUrl: string): void;
}

/** Fills its parent view. */
export type WebViewComponent = ComponentType<WebViewProps>;
