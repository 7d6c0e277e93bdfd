import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CaptureDraft } from '../models/capture';
import type { OpenDocument } from '../models/openDocument';

/** The values that the capture sheet opens with. Later page messages do not change them. */
export interface CaptureSheetContent {
  draft: CaptureDraft;
  isTruncated: boolean;
  /** The document that the quote came from, if it is open. */
  document: OpenDocument | null;
}

export interface CaptureSheetState {
  content: CaptureSheetContent | null;
}

export function createCaptureSheetStore(): StoreApi<CaptureSheetState> {
  return createStore<CaptureSheetState>(() => ({ content: null }));
}
