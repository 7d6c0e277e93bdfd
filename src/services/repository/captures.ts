import type { Capture, CaptureCounts, CaptureDraft, CaptureType } from '../../lib/models/capture';
import type { DigestGrouping } from '../../lib/models/settings';
import type { Pagination, ResultPage } from './pagination';

export interface CaptureFilter {
  /** Null searches every workspace. */
  workspaceId: string | null;
  type: CaptureType | null;
  /** Text as typed, matched against quote, annotation and title. Blank text matches everything. */
  searchText: string;
}

export type CaptureChanges = Partial<Pick<Capture, 'type' | 'annotation' | 'isDone'>>;

export interface CaptureRepository {
  /**
   * Saves `draft`, creates its source if needed and deletes the stored draft with the same id.
   * The same quote from the same URL within 5 seconds returns the earlier capture instead.
   */
  addCapture(draft: CaptureDraft): Promise<Capture>;
  getCapture(id: string): Promise<Capture | null>;
  /** Ordered by `capturedAt`, newest first. */
  listCaptures(filter: CaptureFilter, pagination: Pagination): Promise<ResultPage<Capture>>;
  /** Captures whose `pageUrl` has the same `getPageKey` as `url`, oldest first. */
  listPageCaptures(workspaceId: string, url: string): Promise<Capture[]>;
  /**
   * Captures in digest order: groups are types in their fixed order, or `normalizeUrl(pageUrl)`
   * values by their first capture. Within a group the oldest capture comes first.
   */
  listDigestCaptures(
    workspaceId: string,
    grouping: DigestGrouping,
    pagination: Pagination,
  ): Promise<ResultPage<Capture>>;
  countsByType(workspaceId: string): Promise<CaptureCounts>;
  updateCapture(id: string, changes: CaptureChanges): Promise<void>;
  retypeCaptures(ids: string[], type: CaptureType): Promise<void>;
  /** The captures' sources and saved copies become available in the target workspace. */
  moveCaptures(ids: string[], targetWorkspaceId: string): Promise<void>;
  /**
   * Returns the deleted captures for `restoreCaptures`. Their sources and saved copies remain
   * until `deleteOrphans`.
   */
  deleteCaptures(ids: string[]): Promise<Capture[]>;
  restoreCaptures(captures: Capture[]): Promise<void>;
}

export interface DraftRepository {
  /** Inserts or replaces `draft`. Does nothing when a capture with the draft's id exists. */
  saveDraft(draft: CaptureDraft): Promise<void>;
  /** Most recently saved first. */
  listDrafts(workspaceId: string): Promise<CaptureDraft[]>;
  deleteDraft(id: string): Promise<void>;
}
