import { resolveAddress } from '../../address/resolveAddress';
import { SAVE_FAILED_MESSAGE } from '../../messages';
import type { Capture } from '../../models/capture';
import type { SearchEngine } from '../../models/settings';
import type { NavigationRequest } from '../../navigation/events';
import { EMPTY_HISTORY } from '../../navigation/history';
import { createRateLimiter } from '../../pageChannel/rateLimiter';
import { createDocumentStore, type DocumentStore } from '../document';
import type { PdfViewEvent } from '../pdfViewer';
import { openUrl, reloadDocument, stopLoading, traverseHistory } from './commands';
import { decideNavigation, handleTransition } from './pageEvents';
import { createPageView, type PageViewHandlers } from './pageView';
import { handlePdfEvent } from './pdfEvents';
import {
  createNavigation,
  publishState,
  type BrowserOptions,
  type BrowserSession,
} from './session';
import { createBrowserStore, START_OVERLAY, type BrowserStore } from './state';
import { createVisitRecorder } from './visitRecorder';

const MAX_PAGE_TOASTS_PER_SECOND = 2;

/** The navigation logic of one Browser screen, for web pages and PDFs alike. */
export interface Browser {
  workspaceId: string;
  store: BrowserStore;
  documentStore: DocumentStore;
  pageView: PageViewHandlers;
  /** Opens an http(s) URL, a local file URL or the start screen, and reveals `capture` there. */
  openUrl(url: string, capture?: Capture | null): void;
  /** Applies the address rules to `text`. The draft is kept when nothing can be opened. */
  submitAddress(text: string, searchEngine: SearchEngine): void;
  goBack(): void;
  goForward(): void;
  reloadDocument(): void;
  stopLoading(): void;
  decideNavigation(request: NavigationRequest): boolean;
  handlePdfEvent(key: number, event: PdfViewEvent): void;
  /** Records a delayed visit and cancels all timers. */
  dispose(): void;
}

function createSession(options: BrowserOptions): BrowserSession {
  const { repository, workspaceId, showToast, getCurrentTime } = options;
  const documentStore = createDocumentStore();
  const session: BrowserSession = {
    ...options,
    store: createBrowserStore(),
    documentStore,
    pageView: createPageView({
      documentStore,
      getCurrentTime,
      onTransition: (transition) => handleTransition(session, transition),
      onChange: () => publishState(session),
    }),
    visits: createVisitRecorder(repository, workspaceId, () =>
      showToast(SAVE_FAILED_MESSAGE, { kind: 'error' }),
    ),
    loadedPdfUrls: new Set(),
    takeToastToken: createRateLimiter(MAX_PAGE_TOASTS_PER_SECOND),
    history: EMPTY_HISTORY,
    navigation: createNavigation(),
    overlay: START_OVERLAY,
    pdfMountCount: 0,
    pdfProgress: null,
  };
  return session;
}

export function createBrowser(options: BrowserOptions): Browser {
  const session = createSession(options);
  const { workspaceId, store, documentStore, pageView } = session;

  function runAndPublish<Result>(command: () => Result): Result {
    const result = command();
    publishState(session);
    return result;
  }

  function openAndCloseDraft(url: string, capture: Capture | null = null): void {
    runAndPublish(() => openUrl(session, url, capture));
    store.setState({ addressDraft: null });
  }

  return {
    workspaceId,
    store,
    documentStore,
    pageView,
    openUrl: openAndCloseDraft,
    goBack: () => runAndPublish(() => traverseHistory(session, -1)),
    goForward: () => runAndPublish(() => traverseHistory(session, 1)),
    reloadDocument: () => runAndPublish(() => reloadDocument(session)),
    stopLoading: () => runAndPublish(() => stopLoading(session)),
    decideNavigation: (request) => runAndPublish(() => decideNavigation(session, request)),
    handlePdfEvent: (key, event) => runAndPublish(() => handlePdfEvent(session, key, event)),
    dispose: pageView.dispose,

    submitAddress(text, searchEngine) {
      const address = resolveAddress(text, searchEngine);
      if (address.kind === 'unsupported') store.setState({ refusedAddress: text });
      else if (address.kind !== 'empty') openAndCloseDraft(address.url);
    },
  };
}
