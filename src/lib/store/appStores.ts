import type { StoreApi } from 'zustand/vanilla';

import type { Repository } from '../../services/repository';
import { createCaptureSheetStore, type CaptureSheetState } from './captureSheet';
import { createOpenRequestStore, type OpenRequestState } from './openRequests';
import { createPaneStore, type PaneState } from './pane';
import { createSettingsStore, type SettingsStore } from './settings';
import { createToastStore, type ToastState } from './toasts';

/** The stores that outlive a screen. */
export interface AppStores {
  settings: SettingsStore;
  toasts: StoreApi<ToastState>;
  openRequests: StoreApi<OpenRequestState>;
  captureSheet: StoreApi<CaptureSheetState>;
  pane: StoreApi<PaneState>;
}

export async function createAppStores(repository: Repository): Promise<AppStores> {
  return {
    settings: await createSettingsStore(repository),
    toasts: createToastStore(),
    openRequests: createOpenRequestStore(),
    captureSheet: createCaptureSheetStore(),
    pane: createPaneStore(),
  };
}
