import type { TrailEntry } from '../../lib/models/trailEntry';

export interface Visit {
  url: string;
  title: string;
}

export interface TrailRepository {
  /** Counts one visit by normalized URL and drops the oldest entries above the cap. */
  upsertTrail(workspaceId: string, visit: Visit): Promise<void>;
  /** Changes the title of an existing entry without counting a visit. */
  setTrailTitle(workspaceId: string, visit: Visit): Promise<void>;
  /** Newest first. `searchText` is matched against title and URL; blank text matches everything. */
  listTrail(workspaceId: string, searchText: string, limit?: number): Promise<TrailEntry[]>;
  /** Returns the deleted entries for `restoreTrailEntries`. */
  deleteTrailEntry(id: string): Promise<TrailEntry[]>;
  /** Returns the deleted entries for `restoreTrailEntries`. */
  clearTrail(workspaceId: string): Promise<TrailEntry[]>;
  /** Merges with any entry for the same URL that was recorded since the deletion. */
  restoreTrailEntries(entries: TrailEntry[]): Promise<void>;
  /** The position in a PDF as a one-based page number plus the scrolled fraction of that page. */
  getReadingPosition(workspaceId: string, url: string): Promise<number | null>;
  setReadingPosition(workspaceId: string, url: string, position: number): Promise<void>;
}
