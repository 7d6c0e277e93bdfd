import type { PageNotification } from '../../protocol/messages';
import type { WebViewEvent } from './events';

export interface LoadFailure {
  url: string;
  /** A sentence for the user. */
  reason: string;
}

/** What one web view displays. */
export interface PageState {
  /** The committed URL, which is the one that captures cite. Null before the first commit. */
  url: string | null;
  title: string;
  canGoBack: boolean;
  canGoForward: boolean;
  isLoading: boolean;
  progress: number;
  /** The error status that `url` was served with. */
  httpErrorStatus: number | null;
  /** The latest failed load, until another load commits. */
  failure: LoadFailure | null;
  /** Non-null while the page script is known to run in the document at `url`. */
  documentId: string | null;
  /** True once the document has finished loading and no script has announced itself. */
  isScriptMissing: boolean;
}

export const INITIAL_PAGE_STATE: PageState = {
  url: null,
  title: '',
  canGoBack: false,
  canGoForward: false,
  isLoading: false,
  progress: 0,
  httpErrorStatus: null,
  failure: null,
  documentId: null,
  isScriptMissing: false,
};

/** A step in a navigation, in the same terms on every platform. */
export type PageTransition =
  /** `PageState.url` was set. `isLoad` is true when that completes a load with a reported start. */
  | { kind: 'commit'; url: string; isLoad: boolean }
  /** The page has been stable for a moment after a load, a route change or a new title. */
  | { kind: 'settle'; url: string; title: string; isVisit: boolean }
  | ({ kind: 'failure' } & LoadFailure)
  /** The response was a file that the web view did not display. */
  | { kind: 'download'; url: string }
  /** The web view displays a document that is a PDF, or that runs no script and so may be one. */
  | { kind: 'possiblePdf'; url: string };

export interface PageTrackerListener {
  onTransition(transition: PageTransition): void;
  /** Called after each input, once its transitions have been reported. */
  onChange(): void;
}

/** Reduces the events of one web view, and its page's notifications, to a `PageState`. */
export interface PageTracker {
  getState(): PageState;
  /** Returns `PageState.url` without the cost of `getState`. */
  getUrl(): string | null;
  /** True while a navigation has started and has not committed. */
  isProvisional(): boolean;
  handleEvent(event: WebViewEvent): void;
  /** `notification` must come from the origin of `PageState.url`. */
  handleNotification(notification: PageNotification): void;
  /** Call before the app starts a load of `url`, or with null before a history traversal. */
  expectNavigation(url: string | null): void;
  /** Call when the app stops the load, which iOS does not report. */
  markStopped(): void;
  /** Reports a delayed `settle` transition now. */
  flushSettle(): void;
  cancelTimers(): void;
  /** Discards all state and timers. */
  reset(): void;
}
