import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PdfPage } from '../../protocol/anchor';
import { createCommandScript } from '../../protocol/pdfScripts';
import {
  pdfMessageSchema,
  type OutlineEntry,
  type PdfCommand,
  type PdfFailureReason,
  type PdfMessage,
  type PdfResource,
} from '../../protocol/pdfViewer';
import type { AppServices } from '../../services';
import type { WebViewHandle, WebViewSource } from '../../services/webView';
import { PDF_ERROR_MESSAGES } from '../../workflows/pdf/messages';
import {
  getRequestedPageNumber,
  getSourceUrl,
  getViewerBaseUrl,
  loadViewerContent,
  type PdfSource,
  type ViewerContent,
} from '../../workflows/pdf/pdfSource';
import { createPositionStorage } from '../../workflows/pdf/positionStorage';
import type { CitedDocument } from '../models/openDocument';
import { createPageChannel } from '../pageChannel/channel';
import type { PageConnection } from '../pageChannel/connection';
import { restrictToOrigin } from '../pageChannel/scripts';
import { parseWebUrl } from '../urls';
import type { DocumentStore } from './document';

export type { PdfSource };

/** Opening an archive file can take one small read for each of its pages. */
const MAX_MESSAGES_PER_SECOND = 10_000;

export type PdfViewEvent =
  | { kind: 'progress'; progress: number }
  /** The first page is on screen. `url` is where redirects ended, without a fragment. */
  | { kind: 'loaded'; title: string; url: string }
  /** `reason` is shown to the user. */
  | { kind: 'error'; reason: string }
  /** The URL answered with something else, left its origin or failed. Load it as a page. */
  | { kind: 'notPdf' }
  /** `url` can have any scheme. */
  | { kind: 'openLink'; url: string };

export interface PdfViewerOptions {
  services: Pick<AppServices, 'repository' | 'archive'>;
  workspaceId: string;
  source: PdfSource;
  documentStore: DocumentStore;
}

export interface PdfViewerState {
  /** Null until the viewer's HTML has been loaded. */
  webViewSource: WebViewSource | null;
  /** A new object for each request. Null when no password is needed. */
  passwordRequest: { wasIncorrect: boolean } | null;
  /** One for each page. */
  labels: string[];
  currentPage: PdfPage | null;
  outline: OutlineEntry[];
  /** True while part of a document that is on screen cannot be read. */
  isInterrupted: boolean;
  /** Starts loading. Returns the function that closes the viewer. */
  openViewer(onEvent: (event: PdfViewEvent) => void): () => void;
  attachWebView(webView: WebViewHandle | null): void;
  receiveMessage(data: string, senderUrl: string): void;
  sendCommand(command: PdfCommand): void;
}

export type PdfViewerStore = StoreApi<PdfViewerState>;

/** The app's side of one PDF viewer. */
export function createPdfViewerStore(options: PdfViewerOptions): PdfViewerStore {
  const { services, workspaceId, source, documentStore } = options;
  const baseUrl = getViewerBaseUrl(source);
  const { origin } = new URL(baseUrl);
  const positions = createPositionStorage(services.repository, workspaceId);
  const savedCopyId = source.kind === 'savedCopy' ? source.copy.id : null;
  const citedDocument: CitedDocument = { url: getSourceUrl(source), title: '', savedCopyId };
  let emitEvent: ((event: PdfViewEvent) => void) | null = null;
  let webView: WebViewHandle | null = null;
  let content: ViewerContent | null = null;
  let connection: PageConnection | null = null;

  const channel = createPageChannel({
    injectJavaScript: (script) => webView?.injectJavaScript(script),
    getMainFrameUrl: () => (emitEvent ? baseUrl : null),
    onNotification({ kind }) {
      if (kind === 'ready' && !connection) connectDocument();
    },
    onOtherMessage(value) {
      const parsed = v.safeParse(pdfMessageSchema, value);
      if (parsed.success) handleMessage(parsed.output);
    },
    maxMessagesPerSecond: MAX_MESSAGES_PER_SECOND,
  });

  const store = createStore<PdfViewerState>(() => ({
    webViewSource: null,
    passwordRequest: null,
    labels: [],
    currentPage: null,
    outline: [],
    isInterrupted: false,
    openViewer(onEvent) {
      emitEvent = onEvent;
      loadContent().catch(() => reportFailure('interrupted'));
      return closeViewer;
    },
    attachWebView(handle) {
      webView = handle;
    },
    receiveMessage: channel.receiveMessage,
    sendCommand,
  }));

  function sendCommand(command: PdfCommand): void {
    webView?.injectJavaScript(restrictToOrigin(createCommandScript(command), origin));
  }

  function isOpenDocument(): boolean {
    return documentStore.getState().document?.connection === connection;
  }

  async function loadContent(): Promise<void> {
    const position =
      getRequestedPageNumber(source) ?? (await positions.loadPosition(citedDocument.url)) ?? 1;
    content = await loadViewerContent(services.archive, source, position);
    store.setState({ webViewSource: { kind: 'html', html: content.html, baseUrl } });
  }

  function connectDocument(): void {
    connection = channel.connect(baseUrl);
    documentStore.getState().openDocument({ ...citedDocument, format: 'pdf', connection });
    emitEvent?.({ kind: 'loaded', title: citedDocument.title, url: citedDocument.url });
  }

  function closeViewer(): void {
    emitEvent = null;
    positions.flushPosition();
    if (isOpenDocument()) documentStore.getState().closeDocument();
    channel.disconnect();
  }

  function reportFailure(reason: PdfFailureReason): void {
    const isUnreadable = source.kind === 'savedCopy' && reason === 'interrupted';
    const message = PDF_ERROR_MESSAGES[isUnreadable ? 'unreadable' : reason];
    emitEvent?.(reason === 'notPdf' ? { kind: 'notPdf' } : { kind: 'error', reason: message });
  }

  async function answerRead(readId: number, resource: PdfResource): Promise<void> {
    const base64 = await content?.readResource(resource).catch(() => null);
    sendCommand({ kind: 'data', readId, base64: base64 ?? null });
  }

  async function applyRedirect(url: string): Promise<void> {
    if (source.kind !== 'url' || parseWebUrl(url)?.origin !== origin) return;
    citedDocument.url = url;
    if (getRequestedPageNumber(source)) return;
    const position = await positions.loadPosition(url);
    if (position) sendCommand({ kind: 'goToPosition', position });
  }

  function updateCurrentPage(currentPage: PdfPage, isUnselectable: boolean): void {
    if (store.getState().currentPage?.number !== currentPage.number)
      store.setState({ currentPage });
    const pdfPage = isUnselectable ? currentPage : null;
    const previousPage = documentStore.getState().unselectablePage?.pdfPage;
    if (isOpenDocument() && previousPage?.number !== pdfPage?.number) {
      documentStore.setState({ unselectablePage: pdfPage && { ...citedDocument, pdfPage } });
    }
  }

  function handleMessage(message: PdfMessage): void {
    switch (message.kind) {
      case 'pdfProgress':
        // A host reads a progress of 1 as a finished load, and the first page is yet to be drawn.
        if (!connection) emitEvent?.({ kind: 'progress', progress: 0.1 + 0.85 * message.progress });
        break;
      case 'pdfInterruption':
        if (connection) store.setState({ isInterrupted: message.isInterrupted });
        else if (message.isInterrupted) reportFailure('interrupted');
        break;
      case 'pdfFailure':
        reportFailure(message.reason);
        break;
      case 'pdfPassword':
        store.setState({ passwordRequest: { wasIncorrect: message.wasIncorrect } });
        break;
      case 'pdfRead':
        void answerRead(message.readId, message.resource);
        break;
      case 'pdfOpened':
        citedDocument.title = message.title;
        if (message.url && message.url !== baseUrl) void applyRedirect(message.url);
        store.setState({
          labels: Array.from({ length: message.pageCount }, (_, index) => String(index + 1)),
          passwordRequest: null,
        });
        break;
      case 'pdfLabels':
        store.setState({ labels: message.labels });
        break;
      case 'pdfOutline': {
        const outline = [...store.getState().outline];
        outline.splice(message.startIndex, message.entries.length, ...message.entries);
        store.setState({ outline });
        break;
      }
      case 'pdfPosition':
        positions.savePosition(citedDocument.url, message.position);
        updateCurrentPage(message.currentPage, message.isUnselectable);
        break;
      case 'pdfLink':
        emitEvent?.({ kind: 'openLink', url: message.url });
    }
  }

  return store;
}
