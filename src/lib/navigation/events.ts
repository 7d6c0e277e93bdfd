export interface NavigationRequest {
  url: string;
  isTopFrame: boolean;
}

/** The main frame's state as the platform reports it. */
export interface HistorySnapshot {
  url: string;
  title: string;
  canGoBack: boolean;
  canGoForward: boolean;
}

/** Main-frame events of a web view. */
export type WebViewEvent =
  /** A navigation to `url` started, or was redirected there. */
  | { kind: 'loadStart'; url: string }
  /** The current history entry changed: a commit, `pushState`, `replaceState` or a fragment jump. */
  | ({ kind: 'historyChange' } & HistorySnapshot)
  | { kind: 'progress'; progress: number }
  /** On Android a `loadError` for the same navigation can follow. */
  | ({ kind: 'loadFinish' } & HistorySnapshot)
  | { kind: 'loadError'; description: string }
  /** The response has an error status. The site's own error page continues to load. */
  | { kind: 'httpError'; url: string; statusCode: number }
  /** The response is a file that the view does not display. The previous document remains. */
  | { kind: 'download'; url: string }
  | { kind: 'rendererGone' };
