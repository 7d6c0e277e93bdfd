// The side of the protocol that web pages, the PDF viewer and saved copies share.
import { PAGE_API_NAME } from '../../protocol/constants';
import type { PageHandlers } from '../../protocol/requests';
import { postMessage, type PageRuntime } from './bridge';
import { observeLocation, readLocation } from './location';
import { createPageApi } from './requests';
import { createSelectionReporter } from './selectionReporter';

export { postHighlightTap, postMessage } from './bridge';

export interface PageRuntimeOptions {
  /** Called once per document, however often the script is injected. */
  createHandlers(): Partial<PageHandlers>;
  /** Returns the selected text, or the empty string. The runtime cuts it to the quote limit. */
  readSelectedText(): string;
  /** Subscribes to selection changes that the document's `selectionchange` does not report. */
  observeSelection?(listener: () => void): void;
}

function createRuntime(options: PageRuntimeOptions): PageRuntime {
  // `crypto.randomUUID` is unavailable on http pages.
  const documentId = crypto.getRandomValues(new Uint32Array(4)).join('-');
  const selectionReporter = createSelectionReporter(options.readSelectedText);
  const api = createPageApi();
  api.registerHandlers(options.createHandlers());

  function announceDocument(): void {
    if (!window.ReactNativeWebView) {
      document.addEventListener('readystatechange', announceDocument, { once: true });
      return;
    }
    const { contentType } = document;
    postMessage({ kind: 'ready', documentId, contentType, ...readLocation() });
    selectionReporter.repeatReport();
  }

  // Capturing on the window precedes any listener of the page that stops propagation.
  addEventListener('selectionchange', selectionReporter.scheduleReport, true);
  options.observeSelection?.(selectionReporter.scheduleReport);
  const { hasRouteChanged } = observeLocation((pageLocation) => {
    postMessage({ kind: 'location', ...pageLocation });
    selectionReporter.repeatReport();
  });
  addEventListener('pageshow', (event) => {
    if (event.persisted) announceDocument();
  });

  return { ...api, announceDocument, hasRouteChanged };
}

/** Starts the runtime unless this document already has one, then posts `ready`. */
export function startPageRuntime(options: PageRuntimeOptions): void {
  // An element with the same id appears on `window` too, but not as an own property.
  if (!Object.hasOwn(window, PAGE_API_NAME)) {
    Object.defineProperty(window, PAGE_API_NAME, { value: createRuntime(options) });
  }
  window[PAGE_API_NAME]?.announceDocument();
}
