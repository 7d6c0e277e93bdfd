import type { SavedCopy } from '../../lib/models/savedCopy';
import type { Source, SourceSummary } from '../../lib/models/source';
import type { CitationMetadata } from '../../protocol/citationMetadata';
import type { Pagination, ResultPage } from './pagination';

/** Every `url` parameter is matched by `getPageKey`. */
export interface SourceRepository {
  getSource(id: string): Promise<Source | null>;
  findSource(workspaceId: string, url: string): Promise<Source | null>;
  /** Sources that have at least one capture, oldest first. */
  listSources(workspaceId: string, pagination: Pagination): Promise<ResultPage<SourceSummary>>;
  /** Sets `hasPageMetadata` and every non-empty field that is not in `editedFields`. */
  setPageMetadata(id: string, metadata: CitationMetadata): Promise<void>;
  /** Stores `corrections` and adds their keys to `editedFields`. */
  correctSource(id: string, corrections: Partial<CitationMetadata>): Promise<void>;
  setCitationKeys(keysBySourceId: Record<string, string>): Promise<void>;
}

export interface SavedCopyUsage {
  /** A file shared by several workspaces is counted once. */
  fileCount: number;
  byteCount: number;
}

/**
 * A PDF opened from the device is a saved copy with a local file URL. It is the only instance of
 * its document, so it is removed only with its workspace and is excluded from `SavedCopyUsage`.
 */
export interface SavedCopyRepository {
  /** Also links the captures in `captureIds`, as `linkSavedCopy` does, in the same transaction. */
  addSavedCopy(copy: Omit<SavedCopy, 'id' | 'savedAt'>, captureIds: string[]): Promise<SavedCopy>;
  /** Sets `savedCopyId` on those captures in `captureIds` that have none. */
  linkSavedCopy(savedCopyId: string, captureIds: string[]): Promise<void>;
  getSavedCopy(id: string): Promise<SavedCopy | null>;
  /** Copies whose URL has the same `getPageKey` as `url`, newest first. */
  listSavedCopies(workspaceId: string, url: string): Promise<SavedCopy[]>;
  /** PDFs opened from the device, newest first. */
  listLocalFiles(workspaceId: string): Promise<SavedCopy[]>;
  getSavedCopyUsage(): Promise<SavedCopyUsage>;
  /** Deletes every copy of a web page or downloaded PDF. Captures are kept. */
  deleteSavedCopies(): Promise<void>;
  /** Deletes sources and saved copies that no capture or draft refers to. */
  deleteOrphans(): Promise<void>;
  /** Archive files outside this list can be deleted. */
  listReferencedFileIds(): Promise<string[]>;
}
