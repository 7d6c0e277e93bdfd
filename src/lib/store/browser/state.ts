import { createStore, type StoreApi } from 'zustand/vanilla';

import { BLANK_URL } from '../../address/resolveAddress';
import type { Capture } from '../../models/capture';
import type { PdfSource } from '../pdfViewer';

export interface PdfOverlay {
  kind: 'pdf';
  /** Changes whenever the viewer must be mounted again. */
  key: number;
  url: string;
  source: PdfSource;
  /**
   * Why the URL is taken for a PDF: by its form or an earlier visit, because the web view refused
   * to display the response, or because the web view displays it without running a script.
   */
  evidence: 'url' | 'download' | 'inline';
}

/** What covers the web view, which stays mounted beneath it. */
export type Overlay =
  { kind: 'start'; url: string } | { kind: 'error'; url: string; reason: string } | PdfOverlay;

export const START_OVERLAY = { kind: 'start', url: BLANK_URL } as const;

export interface WebViewMount {
  /** Changes only when the renderer has died. */
  key: number;
  initialUrl: string;
}

export interface BrowserState {
  /** The URL for the address field. */
  url: string;
  canGoBack: boolean;
  canGoForward: boolean;
  isLoading: boolean;
  progress: number;
  /** Null until the first page is opened. */
  webView: WebViewMount | null;
  overlay: Overlay | null;
  httpErrorStatus: number | null;
  /** The capture whose source the current navigation was meant to open. */
  capture: Capture | null;
  /** The text of the address field while it is being edited. */
  addressDraft: string | null;
  /** The submitted text that had an unsupported scheme. */
  refusedAddress: string | null;
  isReadingMode: boolean;
}

export type BrowserStore = StoreApi<BrowserState>;

export function createBrowserStore(): BrowserStore {
  return createStore<BrowserState>(() => ({
    url: BLANK_URL,
    canGoBack: false,
    canGoForward: false,
    isLoading: false,
    progress: 0,
    webView: null,
    overlay: START_OVERLAY,
    httpErrorStatus: null,
    capture: null,
    addressDraft: null,
    refusedAddress: null,
    isReadingMode: false,
  }));
}
