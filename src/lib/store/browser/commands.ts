// The user's navigation commands. The caller publishes the session's state afterwards.
import { BLANK_URL } from '../../address/resolveAddress';
import { UNSUPPORTED_LINK_MESSAGE } from '../../messages';
import type { Capture } from '../../models/capture';
import { isSameDocumentUrl } from '../../navigation/compareUrls';
import {
  findEarlierPageUrl,
  findTraversalTarget,
  getCurrentEntry,
  pushEntry,
  type HistoryStep,
} from '../../navigation/history';
import { parseLocalFileUrl, parseWebUrl, removeFragment } from '../../urls';
import type { PdfSource } from '../pdfViewer';
import { resolveDestination } from './destination';
import {
  createNavigation,
  isOverlayProvisional,
  publishState,
  setOverlay,
  type BrowserSession,
} from './session';
import { START_OVERLAY, type PdfOverlay } from './state';

const STOPPED_REASON = 'Loading was stopped.';

export function showPdf(
  session: BrowserSession,
  url: string,
  evidence: PdfOverlay['evidence'],
  source: PdfSource = { kind: 'url', url },
): void {
  session.pageView.cancelNavigation();
  session.navigation.request = null;
  session.navigation.pdfAttemptCount += 1;
  setOverlay(session, { kind: 'pdf', key: ++session.pdfMountCount, url, source, evidence });
}

/** Starts a page load. What is on screen stays there until the page commits. */
export function loadPage(session: BrowserSession, url: string): void {
  session.navigation.request = { kind: 'load', url };
  session.pageView.loadUrl(url, session.navigation.capture !== null);
}

/** Abandons whatever the previous navigation is still waiting for. */
function cancelNavigation(session: BrowserSession): void {
  session.pageView.cancelNavigation();
  session.navigation = createNavigation();
}

async function openDocumentUrl(
  session: BrowserSession,
  url: string,
  capture: Capture | null,
): Promise<void> {
  const { repository, workspaceId } = session;
  const navigation = createNavigation({ kind: 'lookup', url }, capture);
  session.navigation = navigation;
  const destination = await resolveDestination(repository, { workspaceId, url, capture });
  if (session.navigation !== navigation) return;
  navigation.request = null;
  if (destination.kind === 'page') loadPage(session, url);
  else if (destination.kind === 'pdf') showPdf(session, url, 'url', destination.source);
  else setOverlay(session, destination);
  publishState(session);
}

/** Opens an http(s) URL, a local file URL or `BLANK_URL`. */
export function openUrl(session: BrowserSession, url: string, capture: Capture | null): void {
  if (url !== BLANK_URL && !parseWebUrl(url) && !parseLocalFileUrl(url)) {
    return session.showToast(UNSUPPORTED_LINK_MESSAGE, { kind: 'info' });
  }
  cancelNavigation(session);
  if (url === BLANK_URL) {
    if (getCurrentEntry(session.history)) {
      session.history = pushEntry(session.history, START_OVERLAY);
    }
    return showCurrentEntry(session);
  }
  if (session.pdfProgress !== null) setOverlay(session, null);
  void openDocumentUrl(session, url, capture);
}

/** Displays the current history entry, without moving the web view. */
export function showCurrentEntry(session: BrowserSession): void {
  const entry = getCurrentEntry(session.history) ?? START_OVERLAY;
  if (entry.kind === 'start') {
    session.visits.saveLastUrl(null);
    return setOverlay(session, START_OVERLAY);
  }
  if (parseLocalFileUrl(entry.url)) return void openDocumentUrl(session, entry.url, null);
  if (entry.kind === 'pdf') return showPdf(session, entry.url, 'url');

  const { url, failure, isScriptMissing } = session.pageView.getState();
  if (failure && isSameDocumentUrl(failure.url, url ?? entry.url)) {
    return setOverlay(session, { kind: 'error', ...failure });
  }
  const mayBePdf = isScriptMissing || session.loadedPdfUrls.has(removeFragment(entry.url));
  if (mayBePdf) return showPdf(session, entry.url, 'inline');
  setOverlay(session, null);
}

/** Moves to the entry at `index`, where that entry or the current one is not a page. */
function moveToEntry(session: BrowserSession, index: number, step: HistoryStep): void {
  const { pageView } = session;
  const page = pageView.getState();
  const isLeavingPage = getCurrentEntry(session.history)?.kind === 'page';
  session.history = { ...session.history, index };
  const entry = getCurrentEntry(session.history);

  if (entry?.kind === 'page' && step === 1 && page.canGoForward && entry.url !== page.url) {
    session.navigation.request = { kind: 'traversal', step };
    return pageView.traverseHistory(step);
  }
  showCurrentEntry(session);
  if (!session.overlay && page.url && parseWebUrl(page.url)) {
    session.visits.recordVisit({ url: page.url, title: page.title });
  }
  const earlierPageUrl = findEarlierPageUrl(session.history);
  if (isLeavingPage && step === -1 && earlierPageUrl && earlierPageUrl !== page.url) {
    pageView.traverseHistory(step);
  }
}

export function traverseHistory(session: BrowserSession, step: HistoryStep): void {
  cancelNavigation(session);
  if (step === -1 && isOverlayProvisional(session)) return showCurrentEntry(session);
  const { canGoBack, canGoForward } = session.pageView.getState();
  const target = findTraversalTarget(session.history, step, step === 1 ? canGoForward : canGoBack);
  if (target === null) return;
  if (target !== 'webView') return moveToEntry(session, target, step);
  session.navigation.request = { kind: 'traversal', step };
  session.pageView.traverseHistory(step);
}

/** Reloads the document on screen. On the error page it retries the URL that failed. */
export function reloadDocument(session: BrowserSession): void {
  const { overlay, navigation } = session;
  if (overlay?.kind === 'error') return openUrl(session, overlay.url, navigation.capture);
  if (overlay && parseLocalFileUrl(overlay.url)) return openUrl(session, overlay.url, null);
  cancelNavigation(session);
  if (overlay?.kind === 'pdf') return showPdf(session, overlay.url, 'url');
  const { url } = session.pageView.getState();
  if (!overlay && url) loadPage(session, url);
}

export function stopLoading(session: BrowserSession): void {
  const { overlay, pageView } = session;
  session.navigation = createNavigation();
  if (session.pdfProgress === null) {
    pageView.stopLoading();
    if (!overlay && getCurrentEntry(session.history)?.kind !== 'page') showCurrentEntry(session);
  } else if (overlay && !isOverlayProvisional(session)) {
    setOverlay(session, { kind: 'error', url: overlay.url, reason: STOPPED_REASON });
  } else {
    showCurrentEntry(session);
  }
}
