import type { WebViewProps as NativeWebViewProps } from 'react-native-webview';

import type { WebViewProps } from '../../webView';

export type WebViewListener = Pick<WebViewProps, 'onNavigationRequest' | 'onEvent' | 'onMessage'>;

/** Translates one platform's react-native-webview callbacks into `WebViewEvent`s. */
export interface EventAdapter {
  nativeProps: NativeWebViewProps;
  getCommittedUrl(): string | null;
  /** Call before the app loads or reloads `url`, or with null before Stop, Back and Forward. */
  expectLoad(url: string | null): void;
}
