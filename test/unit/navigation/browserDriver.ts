import type { Capture } from '../../../src/lib/models/capture';
import { createBrowser } from '../../../src/lib/store/browser';
import type { PdfViewEvent } from '../../../src/lib/store/pdfViewer';
import { createMemoryRepository } from '../../stand-ins/repository';

export type BrowserDriver = Awaited<ReturnType<typeof createBrowserDriver>>;

export function createCapture(pageUrl: string, pageNumber?: number) {
  const pdfPage = pageNumber ? { number: pageNumber, label: String(pageNumber) } : null;
  return { id: 'capture', pageUrl, pdfPage } as Capture;
}

export function advanceTime(durationMs = 1000) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Runs the Browser's logic over a model of a web view with its own history. */
export async function createBrowserDriver() {
  jest.useFakeTimers();
  const repository = await createMemoryRepository();
  const { id: workspaceId } = await repository.createWorkspace('Climate policy');
  const showToast = jest.fn();
  const browser = createBrowser({
    workspaceId,
    repository,
    showToast,
    getCurrentTime: () => new Date(),
  });
  const { handleEvent, receiveMessage, attachWebView } = browser.pageView;

  let entries: string[] = [];
  let entryIndex = -1;
  let provisional: { url: string; entryIndex?: number } | null = null;
  let documentCount = 0;

  function startTraversal(step: number) {
    const url = entries[entryIndex + step];
    if (url) provisional = { url, entryIndex: entryIndex + step };
  }

  const webView = {
    loadUrl: jest.fn((url: string) => void (provisional = { url })),
    reload: jest.fn(() => startTraversal(0)),
    goBack: () => startTraversal(-1),
    goForward: () => startTraversal(1),
    stopLoading: () => void (provisional = null),
    injectJavaScript: jest.fn(),
  };
  browser.store.subscribe((state, previousState) => {
    if (!state.webView || state.webView === previousState.webView) return;
    attachWebView(webView);
    webView.loadUrl(state.webView.initialUrl);
  });

  function emitSnapshot(kind: 'historyChange' | 'loadFinish') {
    const canGoForward = entryIndex < entries.length - 1;
    handleEvent({
      kind,
      url: entries[entryIndex]!,
      title: '',
      canGoBack: entryIndex > 0,
      canGoForward,
    });
  }

  function postMessage(message: object, senderUrl = entries[entryIndex]!) {
    receiveMessage(JSON.stringify(message), senderUrl);
  }

  function announceScript(url = entries[entryIndex]!, contentType = 'text/html') {
    const documentId = String(++documentCount);
    postMessage({ kind: 'ready', documentId, contentType, url, title: 'Title' }, url);
  }

  function commitLoad() {
    if (provisional!.entryIndex === undefined) {
      entries = [...entries.slice(0, ++entryIndex), provisional!.url];
    } else {
      entryIndex = provisional!.entryIndex;
    }
    provisional = null;
    handleEvent({ kind: 'progress', progress: 0.5 });
    emitSnapshot('historyChange');
  }

  function emitPdfEvent(event: PdfViewEvent) {
    const { overlay } = browser.store.getState();
    if (overlay?.kind !== 'pdf') throw new Error('No PDF viewer is mounted');
    browser.handlePdfEvent(overlay.key, event);
  }

  /** Completes the page load and the PDF load that are under way. */
  async function completeLoads() {
    await advanceTime(0);
    if (provisional) {
      commitLoad();
      announceScript();
      emitSnapshot('loadFinish');
    }
    const { overlay, isLoading } = browser.store.getState();
    if (overlay?.kind === 'pdf' && isLoading) {
      emitPdfEvent({ kind: 'loaded', url: overlay.url, title: 'Report' });
    }
    await advanceTime();
  }

  return {
    browser,
    repository,
    workspaceId,
    webView,
    showToast,
    getState: browser.store.getState,
    getDocumentState: browser.documentStore.getState,
    listTrail: () => repository.listTrail(workspaceId, ''),
    emitEvent: handleEvent,
    emitPdfEvent,
    postMessage,
    announceScript,
    commitLoad,
    completeLoads,

    async requestUrl(url: string, capture?: Capture) {
      browser.openUrl(url, capture);
      await advanceTime(0);
    },

    async openUrl(url: string, capture?: Capture) {
      browser.openUrl(url, capture);
      await completeLoads();
    },

    /** Starts a link's navigation, or redirects the one that is under way. */
    navigateFromPage(url: string) {
      const isAllowed = browser.decideNavigation({ url, isTopFrame: true });
      if (isAllowed) {
        provisional = { url };
        handleEvent({ kind: 'loadStart', url });
      }
      return isAllowed;
    },

    replaceState(url: string) {
      entries[entryIndex] = url;
      emitSnapshot('historyChange');
      postMessage({ kind: 'location', url, title: 'Title' });
    },
  };
}
