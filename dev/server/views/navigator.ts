import type { NavigationRequest } from '../../../src/lib/navigation/events';
import { parseWebUrl } from '../../../src/lib/urls';
import type { WebViewSource } from '../../../src/services/webView';
import { blockDesktopActions } from './desktopActions';
import { interceptDocumentRequests } from './documentRequests';
import { readHistory } from './history';
import { runInBackground } from './runInBackground';
import type { ViewContext } from './viewContext';

export interface ViewNavigator {
  loadUrl(url: string): Promise<void>;
  traverseHistory(offset: -1 | 1): Promise<void>;
  reload(): Promise<void>;
  /** Receives the app's answer to a `navigationRequest` update. */
  decideNavigation(requestId: number, isAllowed: boolean): void;
}

function isHttpUrl(url: string): boolean {
  return parseWebUrl(url) !== null;
}

/** Starts the app's navigations, and asks the app about the ones that a page starts. */
export async function createNavigator(
  context: ViewContext,
  source: WebViewSource,
): Promise<ViewNavigator> {
  const { session, queueEvent, queueUpdate } = context;
  const pendingDecisions = new Map<number, (isAllowed: boolean) => void>();
  let requestCount = 0;
  /** The URL that the app itself is navigating to, which needs no decision. */
  let approvedUrl: string | undefined;

  function requestDecision(request: NavigationRequest): Promise<boolean> {
    const requestId = ++requestCount;
    queueUpdate({ kind: 'navigationRequest', requestId, request });
    return new Promise((resolve) => pendingDecisions.set(requestId, resolve));
  }

  async function isRequestAllowed(request: NavigationRequest): Promise<boolean> {
    if (!request.isTopFrame || request.url !== approvedUrl) return requestDecision(request);
    approvedUrl = undefined;
    return true;
  }

  async function loadUrl(url: string): Promise<void> {
    if (!isHttpUrl(url)) {
      return queueEvent({ kind: 'loadError', description: 'net::ERR_DISALLOWED_URL_SCHEME' });
    }
    approvedUrl = new URL(url).href;
    await session.send('Page.navigate', { url });
  }

  async function loadPopupUrl(url: string): Promise<void> {
    const isAllowed = await requestDecision({ url, isTopFrame: true });
    if (isAllowed && isHttpUrl(url)) await loadUrl(url);
  }

  session.on('Page.windowOpen', ({ url }) => {
    if (url !== 'about:blank') runInBackground(loadPopupUrl(url));
  });
  await Promise.all([
    interceptDocumentRequests(context, source, isRequestAllowed),
    // An external link is always blocked. The app is asked so that it can show its message.
    blockDesktopActions(context, requestDecision),
  ]);

  return {
    loadUrl,

    async traverseHistory(offset) {
      const { previous, next } = await readHistory(session);
      const entry = offset < 0 ? previous : next;
      if (!entry) return;
      approvedUrl = entry.url;
      await session.send('Page.navigateToHistoryEntry', { entryId: entry.id });
    },

    async reload() {
      approvedUrl = (await readHistory(session)).current?.url;
      await session.send('Page.reload');
    },

    decideNavigation(requestId, isAllowed) {
      pendingDecisions.get(requestId)?.(isAllowed);
      pendingDecisions.delete(requestId);
    },
  };
}
