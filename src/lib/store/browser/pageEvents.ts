// Reactions to the web view. The caller publishes the session's state afterwards.
import type { Visit } from '../../../services/repository/trail';
import { UNSUPPORTED_LINK_MESSAGE } from '../../messages';
import { isFragmentJump, isSameDocumentUrl } from '../../navigation/compareUrls';
import type { NavigationRequest } from '../../navigation/events';
import {
  followTraversal,
  getCurrentEntry,
  pushEntry,
  replaceEntry,
  type BrowserHistory,
} from '../../navigation/history';
import type { LoadFailure, PageTransition } from '../../navigation/pageState';
import { isLikelyPdfUrl } from '../../navigation/pdfUrls';
import { hasAllowedScheme } from '../../navigation/schemes';
import { parseWebUrl, removeFragment } from '../../urls';
import { showCurrentEntry, showPdf, traverseHistory } from './commands';
import { createNavigation, setOverlay, type BrowserSession } from './session';

/** Allows for a redirect to a sign-in host and another to a file host, and ends a redirect loop. */
const MAX_PDF_ATTEMPT_COUNT = 3;

/** True while the web view is carrying out a request of the user's. */
function isAwaitingWebView({ navigation: { request } }: BrowserSession): boolean {
  return request !== null && request.kind !== 'lookup';
}

/** A page that is covered, or about to be replaced, cannot change what is on screen. */
function isPageInactive(session: BrowserSession): boolean {
  return !isAwaitingWebView(session) && !!(session.overlay ?? session.navigation.request);
}

function reportUnsupportedLink(session: BrowserSession): void {
  if (session.takeToastToken()) session.showToast(UNSUPPORTED_LINK_MESSAGE, { kind: 'info' });
}

/** Starts a navigation for something the page did by itself, so that no capture carries over. */
function adoptPageNavigation(session: BrowserSession): void {
  if (!isAwaitingWebView(session)) session.navigation = createNavigation();
}

/** A request can end with no commit: on status 204, or by going back to an entry with the same URL. */
function discardEndedRequest(session: BrowserSession): void {
  const isPageIdle = !session.overlay && !session.pageView.getState().isLoading;
  if (isPageIdle && isAwaitingWebView(session)) session.navigation = createNavigation();
}

/** Returns whether the web view may carry out `request`. A likely PDF opens in the viewer instead. */
export function decideNavigation(session: BrowserSession, request: NavigationRequest): boolean {
  const { url, isTopFrame, requiresWebView } = request;
  const isAllowed = hasAllowedScheme(request);
  if (!isTopFrame) return isAllowed;
  if (isPageInactive(session)) return isAllowed && requiresWebView === true;
  if (!requiresWebView) discardEndedRequest(session);
  if (!isAllowed) {
    reportUnsupportedLink(session);
    return false;
  }
  const isPdf = isLikelyPdfUrl(url) || session.loadedPdfUrls.has(removeFragment(url));
  if (requiresWebView || !isPdf) return true;
  if (isFragmentJump(session.pageView.getState().url, url)) return true;
  adoptPageNavigation(session);
  if (session.navigation.pdfAttemptCount >= MAX_PDF_ATTEMPT_COUNT) return true;
  showPdf(session, url, 'url');
  return false;
}

/** Returns the history after the web view's URL has changed to `url`. */
function getNextHistory(session: BrowserSession, url: string): BrowserHistory {
  const { history, pageView } = session;
  const { request } = session.navigation;
  const currentEntry = getCurrentEntry(history);
  if (currentEntry?.kind === 'page' && currentEntry.url === url) return history;
  if (request?.kind === 'traversal') {
    const { step } = request;
    return followTraversal(history, url, step) ?? replaceEntry(history, history.index + step, url);
  }
  // A new entry clears the forward list, so this is an edge swipe, `history.go` or `replaceState`.
  if (!request && pageView.getState().canGoForward) {
    return (
      followTraversal(history, url, -1) ??
      followTraversal(history, url, 1) ??
      replaceEntry(history, history.index, url)
    );
  }
  return pushEntry(history, { kind: 'page', url });
}

/** Android's own error page takes a history entry, shortly after the error is reported. */
function handleErrorPageCommit(session: BrowserSession, url: string): void {
  const wasDismissed = session.overlay === null;
  if (!wasDismissed && session.overlay?.kind !== 'error') return;
  session.history = getNextHistory(session, url);
  if (wasDismissed) traverseHistory(session, -1);
}

function handleCommit(session: BrowserSession, url: string, isLoad: boolean): void {
  const { overlay, navigation, pageView } = session;
  const { request } = navigation;
  if (!hasAllowedScheme({ url, isTopFrame: true })) {
    // Android proceeds without an answer after 250 ms, and cannot tell a `blob:` page from a frame.
    reportUnsupportedLink(session);
    return pageView.traverseHistory(-1);
  }
  if (pageView.getState().failure) return handleErrorPageCommit(session, url);
  const isFromOutgoingPage =
    request?.kind === 'load' && !isLoad && !isSameDocumentUrl(url, request.url);
  if (isPageInactive(session) || (isFromOutgoingPage && overlay)) return;
  session.history = getNextHistory(session, url);
  if (isFromOutgoingPage) return;

  if (request) session.navigation = { ...navigation, request: null, revealPhase: 'awaitingScript' };
  else if (isLoad || navigation.revealPhase === 'done') session.navigation = createNavigation();
  if (getCurrentEntry(session.history)?.kind !== 'page') return showCurrentEntry(session);
  setOverlay(session, null);
  if (isLoad && parseWebUrl(url)) session.visits.saveLastUrl(url);
}

function handleFailure(session: BrowserSession, { url, reason }: LoadFailure): void {
  if (isPageInactive(session) || !parseWebUrl(url)) return;
  // Android can commit its error page before it reports the error. The capture then still applies.
  if (session.navigation.revealPhase !== 'awaitingScript') adoptPageNavigation(session);
  session.navigation.request = null;
  setOverlay(session, { kind: 'error', url, reason });
}

function handleSettle(session: BrowserSession, visit: Visit, isNewVisit: boolean): void {
  if (session.overlay) return;
  if (!isNewVisit) return session.visits.updateVisit(visit);
  session.navigation.isVisitRecorded = true;
  session.visits.recordVisit(visit);
}

export function handleTransition(session: BrowserSession, transition: PageTransition): void {
  const { url } = transition;
  if (transition.kind === 'commit') return handleCommit(session, url, transition.isLoad);
  if (transition.kind === 'failure') return handleFailure(session, transition);
  if (!parseWebUrl(url)) return;

  if (transition.kind === 'settle') {
    return handleSettle(session, { url, title: transition.title }, transition.isVisit);
  }
  if (isPageInactive(session)) return;
  if (transition.kind === 'possiblePdf') return showPdf(session, url, 'inline');
  adoptPageNavigation(session);
  showPdf(session, url, 'download');
  // On Android a download is inferred. If a page commits after all, it replaces the viewer.
  session.navigation.request = { kind: 'load', url };
}
