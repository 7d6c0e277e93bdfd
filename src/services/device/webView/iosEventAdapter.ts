// WKWebView, as react-native-webview exposes it, has no commit event, and the URL in its events is
// the provisional one while a navigation is under way. A page can start a navigation to any site
// and trigger `onLoad` meanwhile, because `pushState` is reported as a finished load. A URL
// therefore counts as committed only when the view is idle, when a document at that URL has posted
// a message, or when it has the origin of the committed document.
import {
  isFragmentJump,
  isSameDocumentUrl,
  isSameOrigin,
} from '../../../lib/navigation/compareUrls';
import type { HistorySnapshot } from '../../../lib/navigation/events';
import type { EventAdapter, WebViewListener } from './eventAdapter';

export function createIosEventAdapter(listener: WebViewListener): EventAdapter {
  let committedUrl: string | null = null;
  let provisionalUrl: string | null = null;
  /** iOS asks for permission for the app's own loads too. */
  let requestedUrl: string | null = null;

  function commitUrl({ url, title, canGoBack, canGoForward }: HistorySnapshot): void {
    committedUrl = url;
    listener.onEvent({ kind: 'historyChange', url, title, canGoBack, canGoForward });
  }

  function isUncommitted(url: string): boolean {
    return isSameDocumentUrl(url, provisionalUrl) || isSameDocumentUrl(url, requestedUrl);
  }

  return {
    getCommittedUrl: () => committedUrl,

    expectLoad(url) {
      requestedUrl = url;
    },

    nativeProps: {
      onShouldStartLoadWithRequest({ url, isTopFrame, navigationType }) {
        if (isSameDocumentUrl(url, requestedUrl)) {
          requestedUrl = null;
          return true;
        }
        const requiresWebView = navigationType !== 'click' && navigationType !== 'other';
        return listener.onNavigationRequest({ url, isTopFrame, requiresWebView });
      },

      onLoadStart({ nativeEvent: { url } }) {
        if (isFragmentJump(committedUrl, url)) return;
        provisionalUrl = url;
        listener.onEvent({ kind: 'loadStart', url });
      },

      onMessage({ nativeEvent }) {
        // In this event `url` is that of the sending frame's committed document.
        const { url, data } = nativeEvent;
        if (isSameDocumentUrl(url, provisionalUrl) && !isSameDocumentUrl(url, committedUrl)) {
          provisionalUrl = null;
          commitUrl(nativeEvent);
        }
        listener.onMessage(data, url);
      },

      onLoadProgress({ nativeEvent }) {
        const { url, loading, progress } = nativeEvent;
        // A load that fails or is stopped after its commit sends no other event.
        if (!loading && url && url !== committedUrl) commitUrl(nativeEvent);
        listener.onEvent({ kind: 'progress', progress });
      },

      onLoad({ nativeEvent }) {
        const { url, title, canGoBack, canGoForward, loading } = nativeEvent;
        if (!loading) {
          provisionalUrl = null;
          commitUrl(nativeEvent);
          listener.onEvent({ kind: 'loadFinish', url, title, canGoBack, canGoForward });
        } else if (isSameOrigin(url, committedUrl) && !isUncommitted(url)) {
          commitUrl(nativeEvent);
        }
      },

      onError(event) {
        event.preventDefault();
        provisionalUrl = null;
        // The event's own `url` is that of the previous page.
        listener.onEvent({ kind: 'loadError', description: event.nativeEvent.description });
      },

      onFileDownload({ nativeEvent: { downloadUrl } }) {
        // Responses in subframes are reported too.
        if (!isSameDocumentUrl(downloadUrl, provisionalUrl)) return;
        provisionalUrl = null;
        listener.onEvent({ kind: 'download', url: downloadUrl });
      },

      onContentProcessDidTerminate: () => listener.onEvent({ kind: 'rendererGone' }),
    },
  };
}
