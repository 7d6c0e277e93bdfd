import type { Capture } from './capture';
import type { SavedCopy } from './savedCopy';
import type { Settings } from './settings';
import type { Source } from './source';
import type { TrailEntry } from './trailEntry';
import type { Workspace } from './workspace';

export interface WorkspaceRecord extends Workspace {
  /** The time of the last rename, or null if there was none. An import keeps the later name. */
  renamedAt: string | null;
}

export interface SettingsRecord extends Settings {
  /** The time of the last change to a preference, or null if there was none. */
  updatedAt: string | null;
}

/** The unit of backup and import. Batches are ordered by `kind`, as the kinds are listed here. */
export type RecordBatch =
  | { kind: 'workspaces'; records: WorkspaceRecord[] }
  | { kind: 'savedCopies'; records: SavedCopy[] }
  | { kind: 'sources'; records: Source[] }
  | { kind: 'captures'; records: Capture[] }
  | { kind: 'trail'; records: TrailEntry[] }
  | { kind: 'settings'; records: SettingsRecord[] };
