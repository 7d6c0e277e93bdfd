import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CaptureType } from '../models/capture';

export type PaneTab = 'captures' | 'trail' | 'digest';

/** View state that the split layout's pane shares with the full screens, so it survives resizing. */
export interface PaneState {
  tab: PaneTab;
  /** The capture whose detail covers the pane. */
  openCaptureId: string | null;
  captureType: CaptureType | null;
  captureSearchText: string;
  trailSearchText: string;
}

export function createPaneStore(): StoreApi<PaneState> {
  return createStore<PaneState>(() => ({
    tab: 'captures',
    openCaptureId: null,
    captureType: null,
    captureSearchText: '',
    trailSearchText: '',
  }));
}
