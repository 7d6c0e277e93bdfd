import type { PdfPage } from '../../protocol/anchor';
import type { PageConnection } from '../pageChannel/connection';
import type { DocumentFormat } from './savedCopy';

/** What a capture cites. */
export interface CitedDocument {
  /** Comes from navigation state or from a saved copy's record, never from a page's message. */
  url: string;
  title: string;
  /** Set when the document on screen is a saved copy or a PDF opened from the device. */
  savedCopyId: string | null;
}

/** A web page, PDF or saved copy whose script is running. */
export interface OpenDocument extends CitedDocument {
  format: DocumentFormat;
  connection: PageConnection;
}

/** A page on screen that has no selectable text. A typed quote cites it. */
export interface UnselectablePage extends CitedDocument {
  pdfPage: PdfPage | null;
}
