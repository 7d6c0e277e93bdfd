// On Android, react-native-webview's `onLoadStart` is the commit (`doUpdateVisitedHistory`), and the
// start of a navigation shows only as a request for permission. A download has no event at all: it
// is a navigation whose progress reaches 1 without a commit or an error.
import {
  isFragmentJump,
  isSameDocumentUrl,
  isSameOrigin,
} from '../../../lib/navigation/compareUrls';
import { createTimer } from '../../../lib/navigation/timer';
import type { EventAdapter, WebViewListener } from './eventAdapter';

/** How long a commit or an error can trail the last progress event. */
const DOWNLOAD_TIMEOUT_MS = 100;

/**
 * Requests do not name their frame. Chromium asks about subframes only for schemes other than
 * http(s) and about, and these two are the schemes that pages build frames from.
 */
const SUBFRAME_URL_PATTERN = /^(blob|data):/i;

export function createAndroidEventAdapter(listener: WebViewListener): EventAdapter {
  let committedUrl: string | null = null;
  let provisionalUrl: string | null = null;
  /** False until the provisional navigation reports progress. An earlier 1 ends the previous load. */
  let hasStarted = false;

  const downloadTimer = createTimer(DOWNLOAD_TIMEOUT_MS, () => {
    const url = provisionalUrl;
    expectLoad(null);
    if (url) listener.onEvent({ kind: 'download', url });
  });

  function expectLoad(url: string | null): void {
    downloadTimer.cancel();
    provisionalUrl = url;
    hasStarted = false;
  }

  function reportError(url: string, description: string): void {
    expectLoad(null);
    listener.onEvent({ kind: 'loadError', url, description });
  }

  return {
    getCommittedUrl: () => committedUrl,
    expectLoad,

    nativeProps: {
      onShouldStartLoadWithRequest({ url }) {
        const isTopFrame = !SUBFRAME_URL_PATTERN.test(url);
        const isAllowed = listener.onNavigationRequest({ url, isTopFrame });
        if (!isTopFrame || isFragmentJump(committedUrl, url)) return isAllowed;
        expectLoad(isAllowed ? url : null);
        // A redirect continues a navigation whose first progress event has already been sent.
        hasStarted = true;
        if (isAllowed) listener.onEvent({ kind: 'loadStart', url });
        return isAllowed;
      },

      onLoadStart({ nativeEvent: { url, title, canGoBack, canGoForward } }) {
        const isFromOutgoingPage =
          isSameOrigin(url, committedUrl) && !isSameDocumentUrl(url, provisionalUrl);
        if (!isFromOutgoingPage) expectLoad(null);
        committedUrl = url;
        listener.onEvent({ kind: 'historyChange', url, title, canGoBack, canGoForward });
      },

      onLoadProgress({ nativeEvent: { progress } }) {
        if (progress < 1) {
          hasStarted = true;
          downloadTimer.cancel();
        } else if (provisionalUrl && hasStarted) {
          downloadTimer.start();
        }
        listener.onEvent({ kind: 'progress', progress });
      },

      onLoad({ nativeEvent: { url, title, canGoBack, canGoForward } }) {
        // `WebView.getTitle()` is nullable, and is the URL for a page without a title.
        const pageTitle = title && !url.endsWith(title) ? title : '';
        listener.onEvent({ kind: 'loadFinish', url, title: pageTitle, canGoBack, canGoForward });
      },

      onError(event) {
        event.preventDefault();
        reportError(event.nativeEvent.url, event.nativeEvent.description);
      },

      onLoadSubResourceError({ nativeEvent: { url, description } }) {
        // The library takes a certificate error in a followed link for that of a subresource.
        if (isSameDocumentUrl(url, provisionalUrl)) reportError(url, description);
      },

      onMessage: ({ nativeEvent }) => listener.onMessage(nativeEvent.data, nativeEvent.url),
      onRenderProcessGone: () => listener.onEvent({ kind: 'rendererGone' }),
    },
  };
}
