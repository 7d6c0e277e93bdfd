export const MAX_PDF_BYTES = 200 * 1024 * 1024;

export type DocumentFormat = 'html' | 'pdf';

/** An immutable, dated copy of a page or PDF. */
export interface SavedCopy {
  id: string;
  workspaceId: string;
  url: string;
  title: string;
  format: DocumentFormat;
  /** UUID of the file in the archive. Copies in several workspaces can share one file. */
  fileId: string;
  byteCount: number;
  savedAt: string;
}
