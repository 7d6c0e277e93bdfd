import type { Capture } from './capture';
import type { SavedCopy } from './savedCopy';
import type { Settings } from './settings';
import type { Source } from './source';
import type { TrailEntry } from './trailEntry';
import type { Workspace } from './workspace';

/** The unit of backup and import. Batches are ordered by `kind`, as the kinds are listed here. */
export type RecordBatch =
  | { kind: 'workspaces'; records: Workspace[] }
  | { kind: 'savedCopies'; records: SavedCopy[] }
  | { kind: 'sources'; records: Source[] }
  | { kind: 'captures'; records: Capture[] }
  | { kind: 'trail'; records: TrailEntry[] }
  /** `updatedAt` is the time of the last change to a preference, or null if there was none. */
  | { kind: 'settings'; records: (Settings & { updatedAt: string | null })[] };
