import type { WebViewHandle } from '../../../services/webView';
import {
  isFragmentJump,
  isSameDocumentUrl,
  isSameOrigin,
  isSameUrl,
} from '../../navigation/compareUrls';
import type { WebViewEvent } from '../../navigation/events';
import type { HistoryStep } from '../../navigation/history';
import type { PageState, PageTransition } from '../../navigation/pageState';
import { createPageTracker } from '../../navigation/pageTracker';
import { parseWebUrl } from '../../urls';
import type { DocumentStore } from '../document';
import { createPageDocument } from './pageDocument';
import type { WebViewMount } from './state';

const MAX_REMOUNT_COUNT = 2;
const REMOUNT_WINDOW_MS = 60_000;
const RENDERER_GONE_REASON = 'The page stopped responding. It may need too much memory.';

interface PageViewOptions {
  documentStore: DocumentStore;
  getCurrentTime(): Date;
  onTransition(transition: PageTransition): void;
  onChange(): void;
}

/** The side of a `PageView` that the web view component calls. */
export interface PageViewHandlers {
  attachWebView(handle: WebViewHandle | null): void;
  handleEvent(event: WebViewEvent): void;
  receiveMessage(data: string, senderUrl: string): void;
}

/** Drives the web view that displays web pages. Its commands do not call `onChange`. */
export interface PageView extends PageViewHandlers {
  getState(): PageState;
  getMount(): WebViewMount | null;
  /** With `forcesReload`, the current document is reloaded even if `url` has another fragment. */
  loadUrl(url: string, forcesReload: boolean): void;
  traverseHistory(step: HistoryStep): void;
  stopLoading(): void;
  /** Stops a navigation that has not committed, and reports a visit that is still delayed. */
  cancelNavigation(): void;
  /** Opens the page's document while `isVisible`, and closes it otherwise. */
  syncDocument(isVisible: boolean): void;
  dispose(): void;
}

export function createPageView(options: PageViewOptions): PageView {
  let webView: WebViewHandle | null = null;
  let mount: WebViewMount | null = null;
  let mountCount = 0;
  let rendererGoneTimes: number[] = [];

  const tracker = createPageTracker(options);
  const pageDocument = createPageDocument(options.documentStore, {
    injectJavaScript: (script) => webView?.injectJavaScript(script),
    getMainFrameUrl: tracker.getUrl,
    onNotification: tracker.handleNotification,
  });

  function mountWebView(initialUrl: string): void {
    mount = { key: ++mountCount, initialUrl };
    tracker.expectNavigation(initialUrl);
  }

  function stopLoading(): void {
    tracker.markStopped();
    webView?.stopLoading();
  }

  function recoverRenderer(): void {
    const url = parseWebUrl(tracker.getUrl() ?? '')?.href ?? mount?.initialUrl;
    if (!url) return;
    const now = options.getCurrentTime().getTime();
    rendererGoneTimes = [
      ...rendererGoneTimes.filter((time) => now - time < REMOUNT_WINDOW_MS),
      now,
    ];
    webView = null;
    mount = null;
    tracker.reset();
    if (rendererGoneTimes.length > MAX_REMOUNT_COUNT) {
      return tracker.handleEvent({ kind: 'loadError', url, description: RENDERER_GONE_REASON });
    }
    mountWebView(url);
    options.onChange();
  }

  return {
    getState: tracker.getState,
    getMount: () => mount,
    receiveMessage: pageDocument.receiveMessage,
    stopLoading,

    attachWebView(handle) {
      webView = handle;
    },

    handleEvent(event) {
      if (event.kind === 'rendererGone') return recoverRenderer();
      const isNewOrigin =
        event.kind === 'historyChange' && !isSameOrigin(event.url, tracker.getUrl());
      tracker.handleEvent(event);
      if (isNewOrigin) pageDocument.replayRecentMessages();
    },

    loadUrl(url, forcesReload) {
      if (!webView) return mountWebView(url);
      // The end of the outgoing load would otherwise be taken for the end of the new one.
      if (tracker.getState().isLoading) stopLoading();
      const currentUrl = tracker.getUrl();
      const isReload = (forcesReload ? isSameDocumentUrl : isSameUrl)(currentUrl, url);
      tracker.expectNavigation(!isReload && isFragmentJump(currentUrl, url) ? null : url);
      if (isReload) webView.reload();
      else webView.loadUrl(url);
    },

    traverseHistory(step) {
      tracker.expectNavigation(null);
      if (step === -1) webView?.goBack();
      else webView?.goForward();
    },

    cancelNavigation() {
      tracker.flushSettle();
      if (tracker.isProvisional()) stopLoading();
    },

    syncDocument: (isVisible) => pageDocument.syncWithPage(isVisible ? tracker.getState() : null),

    dispose() {
      tracker.flushSettle();
      tracker.cancelTimers();
      pageDocument.syncWithPage(null);
    },
  };
}
