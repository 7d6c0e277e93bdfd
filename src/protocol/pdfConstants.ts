// Values shared by the app and the PDF viewer. This module has no imports, so that the viewer can
// use it without including the schema library.

/** Name of the global function through which the app sends a `PdfCommand`. */
export const PDF_COMMAND_HANDLER_NAME = '__ibidPdf';

/** The app replaces this text in the viewer's HTML with a `PdfViewerConfig` as JSON. */
export const PDF_CONFIG_PLACEHOLDER = '%PDF_VIEWER_CONFIG%';

export const MAX_PDF_PAGE_COUNT = 20_000;
export const MAX_PDF_READ_BYTES = 1024 * 1024;
export const MAX_OUTLINE_ENTRY_COUNT = 10_000;
export const MAX_OUTLINE_TITLE_LENGTH = 200;

/** Readers accept a header anywhere within this many bytes from the start of a file. */
export const PDF_HEADER_SEARCH_BYTES = 1024;

export function hasPdfHeader(firstBytes: Uint8Array): boolean {
  return String.fromCharCode(...firstBytes.subarray(0, PDF_HEADER_SEARCH_BYTES)).includes('%PDF-');
}
