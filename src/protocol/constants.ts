// Values shared by the app and the page bundles. This module has no imports, so that a page bundle
// can use it without including the schema library.

/** Name of the global through which the app calls into a page. */
export const PAGE_API_NAME = '__ibid';

export const SELECTION_DEBOUNCE_MS = 250;

export const CAPTURE_TYPES = ['insight', 'source_fact', 'question', 'action'] as const;
export type CaptureType = (typeof CAPTURE_TYPES)[number];

// Lengths are in UTF-16 code units.
export const MAX_QUOTE_LENGTH = 5000;
export const MAX_TITLE_LENGTH = 300;
export const MAX_URL_LENGTH = 32_768;
export const MAX_ANCHOR_TEXT_LENGTH = 20_000;
export const MAX_ANCHOR_CONTEXT_LENGTH = 1000;
export const MAX_TEXT_FRAGMENT_LENGTH = 8000;
export const MAX_PAGE_LABEL_LENGTH = 40;
export const MAX_FIND_QUERY_LENGTH = 200;
export const MAX_FAILURE_REASON_LENGTH = 500;
/** Limit for any message, except the response to a pending `extractCopy` or `readPdfChunk`. */
export const MAX_MESSAGE_LENGTH = 262_144;
export const MAX_COPY_HTML_LENGTH = 8_000_000;
