import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Capture } from '../models/capture';

/** Another screen's request that a workspace's Browser open `url`. */
export interface OpenRequest {
  workspaceId: string;
  url: string;
  /** The capture whose passage is to be revealed once the page is open. */
  capture: Capture | null;
}

export interface OpenRequestState {
  /** The Browser resets this to null when it takes the request. */
  pendingRequest: OpenRequest | null;
}

export function createOpenRequestStore(): StoreApi<OpenRequestState> {
  return createStore<OpenRequestState>(() => ({ pendingRequest: null }));
}
