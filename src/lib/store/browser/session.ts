import type { AppServices } from '../../../services';
import { BLANK_URL } from '../../address/resolveAddress';
import type { Capture } from '../../models/capture';
import { isSameDocumentUrl } from '../../navigation/compareUrls';
import {
  findTraversalTarget,
  getCurrentEntry,
  type BrowserHistory,
  type HistoryStep,
} from '../../navigation/history';
import type { DocumentStore } from '../document';
import type { ToastState } from '../toasts';
import type { PageView } from './pageView';
import type { BrowserStore, Overlay } from './state';
import type { VisitRecorder } from './visitRecorder';

export interface BrowserOptions extends Pick<AppServices, 'repository' | 'getCurrentTime'> {
  workspaceId: string;
  showToast: ToastState['showToast'];
}

/** One action of the user's, followed through its redirects and its changes of view. */
export interface Navigation {
  /** Set until the requested document is on screen, has failed or has been stopped. */
  request:
    { kind: 'lookup' | 'load'; url: string } | { kind: 'traversal'; step: HistoryStep } | null;
  capture: Capture | null;
  /** `awaitingScript` lasts from the requested page's commit until its document opens. */
  revealPhase: 'awaitingCommit' | 'awaitingScript' | 'done';
  pdfAttemptCount: number;
  isVisitRecorded: boolean;
}

/** The mutable state behind one Browser screen. `publishState` derives the store's from it. */
export interface BrowserSession extends BrowserOptions {
  readonly store: BrowserStore;
  readonly documentStore: DocumentStore;
  readonly pageView: PageView;
  readonly visits: VisitRecorder;
  /** URLs, without a fragment, that have opened in the PDF viewer. */
  readonly loadedPdfUrls: Set<string>;
  /** False when pages have caused too many toasts in the last second. */
  takeToastToken(): boolean;
  history: BrowserHistory;
  navigation: Navigation;
  overlay: Overlay | null;
  pdfMountCount: number;
  /** Null unless a PDF is loading. */
  pdfProgress: number | null;
}

export function createNavigation(
  request: Navigation['request'] = null,
  capture: Capture | null = null,
): Navigation {
  return {
    request,
    capture,
    revealPhase: 'awaitingCommit',
    pdfAttemptCount: 0,
    isVisitRecorded: false,
  };
}

/** Covers the web view with `overlay`, or uncovers it, and closes the outgoing document. */
export function setOverlay(session: BrowserSession, overlay: Overlay | null): void {
  if (overlay === session.overlay) return;
  session.overlay = overlay;
  session.pdfProgress = overlay?.kind === 'pdf' ? 0 : null;
  session.pageView.syncDocument(false);
  session.documentStore.getState().closeDocument();
  session.documentStore.setState({ captureToReveal: null });
}

/** True when the overlay is an error or a loading PDF that has no history entry of its own. */
export function isOverlayProvisional({ overlay, history }: BrowserSession): boolean {
  return !!overlay && !isSameDocumentUrl(overlay.url, getCurrentEntry(history)?.url ?? BLANK_URL);
}

/** Hands the navigation's capture to the document store, at most once. */
export function revealCapture({ navigation, documentStore }: BrowserSession): void {
  if (navigation.revealPhase === 'done') return;
  navigation.revealPhase = 'done';
  if (navigation.capture) documentStore.setState({ captureToReveal: navigation.capture });
}

export function publishState(session: BrowserSession): void {
  const { pageView, overlay, history, navigation, pdfProgress } = session;
  const { request, capture } = navigation;
  const page = pageView.getState();

  pageView.syncDocument(!overlay);
  if (!overlay && page.documentId !== null && navigation.revealPhase === 'awaitingScript') {
    // A site's error page is not the capture's source, so it is not searched for the passage.
    if (page.httpErrorStatus === null) revealCapture(session);
    else navigation.revealPhase = 'done';
  }

  const isPageLoading = page.isLoading && (!overlay || request !== null);
  const isLoading = isPageLoading || request?.kind === 'lookup' || pdfProgress !== null;
  // The target of a navigation that a page started is not shown until it commits.
  const requestedUrl = isLoading && request?.kind !== 'traversal' ? request?.url : undefined;
  session.store.setState({
    url: requestedUrl ?? overlay?.url ?? page.url ?? pageView.getMount()?.initialUrl ?? BLANK_URL,
    canGoBack:
      isOverlayProvisional(session) || findTraversalTarget(history, -1, page.canGoBack) !== null,
    canGoForward: findTraversalTarget(history, 1, page.canGoForward) !== null,
    isLoading,
    progress: isPageLoading ? page.progress : (pdfProgress ?? 0),
    webView: pageView.getMount(),
    overlay,
    httpErrorStatus: overlay ? null : page.httpErrorStatus,
    capture,
  });
}
