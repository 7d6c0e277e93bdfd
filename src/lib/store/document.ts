import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Capture } from '../models/capture';
import type { OpenDocument, UnselectablePage } from '../models/openDocument';

/** The document that one screen displays. Capture, highlights and find work on this alone. */
export interface DocumentState {
  document: OpenDocument | null;
  /** The trimmed text of the latest debounced selection message. */
  selectedText: string;
  /** Non-null shows "Selection unavailable on this page." */
  unselectablePage: UnselectablePage | null;
  /** Revealed, and reset to null, as soon as `document` is not null. */
  captureToReveal: Capture | null;
  isFindOpen: boolean;
  /** Call for each new document and in-page route change, with a new connection. */
  openDocument(document: OpenDocument): void;
  /** Call when the title or the URL's fragment changes. */
  updateDocument(changes: Partial<Pick<OpenDocument, 'url' | 'title'>>): void;
  /** Call when the document is navigated away from or unmounted. */
  closeDocument(): void;
}

export type DocumentStore = StoreApi<DocumentState>;

export function createDocumentStore(): DocumentStore {
  let unsubscribe: (() => void) | undefined;

  return createStore<DocumentState>((set) => ({
    document: null,
    selectedText: '',
    unselectablePage: null,
    captureToReveal: null,
    isFindOpen: false,

    openDocument(document) {
      unsubscribe?.();
      unsubscribe = document.connection.subscribe((notification) => {
        if (notification.kind === 'selection') set({ selectedText: notification.text.trim() });
      });
      set({ document, selectedText: '', unselectablePage: null });
    },

    updateDocument(changes) {
      set(({ document }) => ({ document: document && { ...document, ...changes } }));
    },

    closeDocument() {
      unsubscribe?.();
      set({ document: null, selectedText: '', unselectablePage: null, isFindOpen: false });
    },
  }));
}
