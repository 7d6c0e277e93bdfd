import { MAX_TITLE_LENGTH } from '../../protocol/constants';
import type { PageNotification } from '../../protocol/messages';
import { truncateText } from '../../protocol/truncateText';
import { createRateLimiter } from '../pageChannel/rateLimiter';
import { getPageKey } from '../urls';
import { isFragmentJump, isSameDocumentUrl, isSameOrigin } from './compareUrls';
import type { HistorySnapshot, WebViewEvent } from './events';
import { describeLoadError } from './loadErrors';
import { INITIAL_PAGE_STATE, type PageTracker, type PageTrackerListener } from './pageState';
import { createTimer } from './timer';

/** Android reports a failed load as finished first, and a redirecting page finishes too. */
const SETTLE_DELAY_MS = 150;
/** How long after the end of a load the page script can still announce itself. */
const ANNOUNCEMENT_TIMEOUT_MS = 750;
/** Limits the new documents that a page can claim without a commit, since each costs queries. */
const MAX_REPLACEMENTS_PER_SECOND = 3;

type Announcement = Extract<PageNotification, { kind: 'ready' }>;

export function createPageTracker({ onTransition, onChange }: PageTrackerListener): PageTracker {
  let page = { ...INITIAL_PAGE_STATE };
  /** The target of the navigation that has started and not yet committed. */
  let provisionalUrl: string | null = null;
  let visitPhase: 'none' | 'awaitingFinish' | 'due' = 'none';
  let httpError: { url: string; statusCode: number } | null = null;
  let announcement: Announcement | null = null;
  /** False when `announcement` came from a document that has since been replaced. */
  let isAnnouncementCurrent = false;
  /** True after Stop or a failure, when late events must not restart the progress bar. */
  let isStopped = false;

  const takeReplacementToken = createRateLimiter(MAX_REPLACEMENTS_PER_SECOND);
  const settleTimer = createTimer(SETTLE_DELAY_MS, () => {
    settlePage();
    onChange();
  });
  const announcementTimer = createTimer(ANNOUNCEMENT_TIMEOUT_MS, () => {
    if (isAnnouncementCurrent || !page.url) return;
    page.isScriptMissing = true;
    if (!httpError) onTransition({ kind: 'possiblePdf', url: page.url });
    onChange();
  });

  function cancelTimers(): void {
    settleTimer.cancel();
    announcementTimer.cancel();
  }

  function settlePage(): void {
    const isVisit = visitPhase === 'due';
    if (isVisit) visitPhase = 'none';
    page.isLoading = false;
    if (page.url) onTransition({ kind: 'settle', url: page.url, title: page.title, isVisit });
  }

  function startLoad(url: string): void {
    cancelTimers();
    provisionalUrl = url;
    httpError = null;
    isStopped = false;
    page = { ...page, isLoading: true, progress: 0 };
  }

  function handleProgress(progress: number): void {
    if (isStopped) return;
    page.progress = progress;
    if (progress === 1) return settleTimer.start();
    page.isLoading = true;
    settleTimer.cancel();
  }

  function commitUrl(url: string): void {
    const previousUrl = page.url;
    const isCrossOrigin = !isSameOrigin(url, previousUrl);
    // Any other change during a load is a `pushState` or `replaceState` of the outgoing document.
    const isLoad = !!provisionalUrl && (isCrossOrigin || isSameDocumentUrl(url, provisionalUrl));
    if (!isLoad && url === previousUrl) return;
    const isErrorPage = !isLoad && isSameDocumentUrl(url, page.failure?.url);
    const isAnnounced =
      isAnnouncementCurrent && url !== previousUrl && isSameDocumentUrl(url, announcement?.url);

    page.url = url;
    if (!isErrorPage) page.failure = null;
    isStopped &&= isErrorPage || isSameDocumentUrl(url, provisionalUrl);
    if (isLoad || isCrossOrigin || isErrorPage) {
      announcementTimer.cancel();
      provisionalUrl = null;
      isAnnouncementCurrent = isAnnounced;
      visitPhase = isStopped ? 'none' : 'awaitingFinish';
      page = { ...page, title: '', isScriptMissing: false };
    } else if (visitPhase === 'none' || !page.isLoading) {
      if (getPageKey(url) !== getPageKey(previousUrl ?? '')) visitPhase = 'due';
      if (!page.isLoading) settleTimer.start();
    }
    if (isAnnounced && announcement) page.title = announcement.title;
    onTransition({ kind: 'commit', url, isLoad });
  }

  function handleFinish({ url, title }: HistorySnapshot): void {
    // Android also reports an aborted navigation as finished, with the URL that never committed.
    if (isStopped || !isSameDocumentUrl(url, page.url)) return;
    if (visitPhase === 'awaitingFinish') visitPhase = 'due';
    if (provisionalUrl && page.isLoading) return;
    if (!isAnnouncementCurrent && !page.isScriptMissing) {
      page.title = truncateText(title, MAX_TITLE_LENGTH);
      announcementTimer.start();
    }
    handleProgress(1);
  }

  function handleFailure(url: string | null, description: string): void {
    if (!url) return;
    cancelTimers();
    provisionalUrl = null;
    visitPhase = 'none';
    isStopped = true;
    const failure = { url, reason: describeLoadError(description) };
    page = { ...page, isLoading: false, failure };
    onTransition({ kind: 'failure', ...failure });
  }

  function handleReady(ready: Announcement): void {
    const isNewDocument = ready.documentId !== announcement?.documentId;
    // The message overtook the commit event. The origin check keeps it from vouching for a site
    // other than its sender's.
    const isEarly = isNewDocument && isSameDocumentUrl(ready.url, provisionalUrl);
    if (isEarly && provisionalUrl && isSameOrigin(provisionalUrl, page.url)) {
      page.canGoForward &&= isSameDocumentUrl(provisionalUrl, page.url);
      commitUrl(provisionalUrl);
    }
    if (isAnnouncementCurrent && isNewDocument && !takeReplacementToken()) return;
    const wasAnnounced = isAnnouncementCurrent && !isNewDocument;
    announcement = ready;
    isAnnouncementCurrent = true;
    page.isScriptMissing = false;
    if (!wasAnnounced && page.url && ready.contentType === 'application/pdf') {
      onTransition({ kind: 'possiblePdf', url: page.url });
    }
  }

  function handleLocation(url: string, title: string): void {
    if (!announcement) return;
    announcement = { ...announcement, url, title };
    if (!isSameDocumentUrl(url, page.url)) return;
    isAnnouncementCurrent = true;
    page.title = title;
    if (!page.isLoading) settleTimer.start();
  }

  function applyEvent(event: WebViewEvent): void {
    if (event.kind === 'historyChange' || event.kind === 'loadFinish') {
      page = { ...page, canGoBack: event.canGoBack, canGoForward: event.canGoForward };
    }
    switch (event.kind) {
      case 'loadStart':
        if (!isFragmentJump(page.url, event.url)) startLoad(event.url);
        return;
      case 'progress':
        return handleProgress(event.progress);
      case 'historyChange':
        return commitUrl(event.url);
      case 'loadFinish':
        return handleFinish(event);
      case 'loadError':
        return handleFailure(event.url ?? provisionalUrl ?? page.url, event.description);
      case 'httpError':
        httpError = event;
        return;
      case 'download':
        settlePage();
        return onTransition(event);
    }
  }

  return {
    getState() {
      // During a load, a script at another URL belongs to a document whose commit is still to come.
      const isScriptRunning =
        isAnnouncementCurrent &&
        (!page.isLoading || isSameDocumentUrl(announcement?.url, page.url));
      return {
        ...page,
        documentId: isScriptRunning && announcement ? announcement.documentId : null,
        httpErrorStatus:
          httpError && isSameDocumentUrl(httpError.url, page.url) ? httpError.statusCode : null,
      };
    },

    cancelTimers,
    getUrl: () => page.url,
    isProvisional: () => provisionalUrl !== null && page.isLoading,

    handleEvent(event) {
      applyEvent(event);
      onChange();
    },

    handleNotification(notification) {
      if (notification.kind !== 'ready' && notification.kind !== 'location') return;
      if (notification.kind === 'ready') handleReady(notification);
      handleLocation(notification.url, notification.title);
      onChange();
    },

    flushSettle() {
      if (settleTimer.cancel()) settlePage();
    },

    expectNavigation(url) {
      provisionalUrl = null;
      isStopped = false;
      if (url) startLoad(url);
    },

    markStopped() {
      const hasFinished = settleTimer.cancel();
      if (!hasFinished) visitPhase = 'none';
      isStopped = !hasFinished;
      settlePage();
    },

    reset() {
      cancelTimers();
      page = { ...INITIAL_PAGE_STATE };
      provisionalUrl = null;
      visitPhase = 'none';
      isAnnouncementCurrent = false;
    },
  };
}
