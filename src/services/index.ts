import type { ComponentType, ReactNode } from 'react';

import type { FilePicker, FileStore, Sharing } from './files';
import type { Repository } from './repository';
import type { WebViewComponent } from './webView';

export interface Clipboard {
  /** Rejects when the platform refuses `text`. */
  copyText(text: string): Promise<void>;
}

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribe(listener: (isOffline: boolean) => void): () => void;
}

/** These calls never throw. */
export interface Haptics {
  signalSelection(): void;
  signalSuccess(): void;
}

export interface SiteData {
  /** Deletes the cookies, caches and storage that websites left in the web view. */
  clear(): Promise<void>;
}

export interface SheetFrameProps {
  accessibilityLabel: string;
  children: ReactNode;
}

/** How sheet routes are presented. A device presents them natively, and its frame adds nothing. */
export interface Sheets {
  presentation: 'formSheet' | 'transparentModal';
  Frame: ComponentType<SheetFrameProps>;
}

/** Everything that an entry point hands to the app. */
export interface Services {
  /** Opens and migrates the database. It can be called again after a rejection. */
  openRepository(): Promise<Repository>;
  WebView: WebViewComponent;
  sheets: Sheets;
  /** Saved copies and local PDFs, named by `SavedCopy.fileId`. */
  archive: FileStore;
  /** Files for the share sheet, in the cache directory. */
  exports: FileStore;
  sharing: Sharing;
  filePicker: FilePicker;
  clipboard: Clipboard;
  network: Network;
  haptics: Haptics;
  siteData: SiteData;
  getCurrentTime(): Date;
  /** Returns a random UUID. */
  createId(): string;
}

/** The services once the database is open. */
export interface AppServices extends Omit<Services, 'openRepository'> {
  repository: Repository;
}
