import type { CitationMetadata } from '../../protocol/citationMetadata';

export type CitationField = keyof CitationMetadata;

/** The bibliographic record of a page that has captures. */
export interface Source {
  id: string;
  workspaceId: string;
  /** The first capture's URL without its fragment. `getPageKey(url)` is unique in the workspace. */
  url: string;
  metadata: CitationMetadata;
  /** False until the page's own metadata has been read; `metadata` then holds only a title. */
  hasPageMetadata: boolean;
  /** Fields that the user corrected. Page metadata never overwrites them. */
  editedFields: CitationField[];
  /** Assigned by the first export and constant afterwards. Unique within the workspace. */
  citationKey: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface SourceSummary extends Source {
  captureCount: number;
}
