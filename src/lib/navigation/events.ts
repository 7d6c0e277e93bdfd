export interface NavigationRequest {
  url: string;
  isTopFrame: boolean;
  /** True for a form submission, reload or history traversal, which a new GET cannot replace. */
  requiresWebView?: boolean;
}

/** The main frame's state as the platform reports it. */
export interface HistorySnapshot {
  url: string;
  title: string;
  canGoBack: boolean;
  canGoForward: boolean;
}

/**
 * Main-frame events of a web view. Only `historyChange` proves that its URL is on screen: a page can
 * cause the others for any URL by starting a navigation that never commits.
 */
export type WebViewEvent =
  /** A navigation to `url` started, or was redirected there. */
  | { kind: 'loadStart'; url: string }
  /** The current history entry changed: a commit, `pushState`, `replaceState` or a fragment jump. */
  | ({ kind: 'historyChange' } & HistorySnapshot)
  | { kind: 'progress'; progress: number }
  /** On Android a `loadError` for the same navigation can follow. */
  | ({ kind: 'loadFinish' } & HistorySnapshot)
  /** Without `url`, the failure belongs to the latest `loadStart`. */
  | { kind: 'loadError'; description: string; url?: string }
  /** The response has an error status. The site's own error page continues to load. */
  | { kind: 'httpError'; url: string; statusCode: number }
  /** The response is a file that the view does not display. The previous document remains. */
  | { kind: 'download'; url: string }
  | { kind: 'rendererGone' };
