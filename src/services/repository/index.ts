import type { Settings } from '../../lib/models/settings';
import type { CaptureRepository, DraftRepository } from './captures';
import type { SavedCopyRepository, SourceRepository } from './sources';
import type { TrailRepository } from './trail';
import type { TransferRepository } from './transfer';
import type { WorkspaceRepository } from './workspaces';

export const DATA_TOPICS = [
  'workspaces',
  'captures',
  'drafts',
  'trail',
  'sources',
  'savedCopies',
  'settings',
] as const;

/** A group of queries whose results a write can change. `workspaces` includes their counts. */
export type DataTopic = (typeof DATA_TOPICS)[number];

/** All stored records. Each write is atomic, and rejects with `StorageError` when it fails. */
export interface Repository
  extends
    WorkspaceRepository,
    CaptureRepository,
    DraftRepository,
    TrailRepository,
    SourceRepository,
    SavedCopyRepository,
    TransferRepository {
  getSettings(): Promise<Settings>;
  setSettings(changes: Partial<Settings>): Promise<void>;
  /** Deletes every row, resets the settings and leaves no deleted text in the database files. */
  deleteAll(): Promise<void>;
  /**
   * Calls `listener` after each committed write that changed a topic, before the write resolves.
   * Returns the unsubscriber.
   */
  subscribe(listener: (topics: DataTopic[]) => void): () => void;
}
