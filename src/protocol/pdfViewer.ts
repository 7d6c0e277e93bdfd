// What the PDF viewer and the app exchange in addition to the page protocol.
import * as v from 'valibot';

import { pdfPageSchema } from './anchor';
import { MAX_TITLE_LENGTH, MAX_URL_LENGTH } from './constants';
import { countSchema } from './countSchema';
import {
  MAX_OUTLINE_ENTRY_COUNT,
  MAX_OUTLINE_TITLE_LENGTH,
  MAX_PDF_PAGE_COUNT,
  MAX_PDF_READ_BYTES,
} from './pdfConstants';

const urlSchema = v.pipe(v.string(), v.maxLength(MAX_URL_LENGTH));
const labelSchema = pdfPageSchema.entries.label;

export interface PdfViewerConfig {
  /** A remote file is fetched by the viewer. An archive file is read with `pdfRead`. */
  file: { kind: 'remote'; url: string } | { kind: 'archive'; name: string; byteCount: number };
  maxByteCount: number;

  /** A one-based page number plus the scrolled fraction of that page. */
  position: number;
}

const assetSchema = v.object({
  kind: v.picklist(['cMap', 'font', 'decoder']),
  name: v.pipe(v.string(), v.maxLength(100)),
});
export type PdfAsset = v.InferOutput<typeof assetSchema>;

const resourceSchema = v.variant('kind', [
  assetSchema,
  v.object({
    kind: v.literal('file'),
    offset: countSchema,
    length: v.pipe(countSchema, v.maxValue(MAX_PDF_READ_BYTES)),
  }),
]);
export type PdfResource = v.InferOutput<typeof resourceSchema>;

const outlineEntrySchema = v.object({
  title: v.pipe(v.string(), v.maxLength(MAX_OUTLINE_TITLE_LENGTH)),
  depth: countSchema,
  /** Null until the destination has been resolved, and for an entry that has none. */
  pageLabel: v.nullable(labelSchema),
});
export type OutlineEntry = v.InferOutput<typeof outlineEntrySchema>;

const failureReasonSchema = v.picklist(['notPdf', 'damaged', 'tooLarge', 'interrupted']);
export type PdfFailureReason = v.InferOutput<typeof failureReasonSchema>;

/** Viewer → app. `ready` follows `pdfOpened` once the first page is on screen. */
export const pdfMessageSchema = v.variant('kind', [
  /** The fraction of the file that has arrived. */
  v.object({
    kind: v.literal('pdfProgress'),
    progress: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  }),
  /** Reading the file started to fail, or works again. */
  v.object({ kind: v.literal('pdfInterruption'), isInterrupted: v.boolean() }),
  v.object({ kind: v.literal('pdfFailure'), reason: failureReasonSchema }),
  /** Answered by a `password` command. */
  v.object({ kind: v.literal('pdfPassword'), wasIncorrect: v.boolean() }),
  /** Answered by a `data` command with the same `readId`. */
  v.object({ kind: v.literal('pdfRead'), readId: v.number(), resource: resourceSchema }),
  v.object({
    kind: v.literal('pdfOpened'),
    title: v.pipe(v.string(), v.maxLength(MAX_TITLE_LENGTH)),
    pageCount: v.pipe(countSchema, v.maxValue(MAX_PDF_PAGE_COUNT)),
    /** Where redirects ended. Null for an archive file. */
    url: v.nullable(urlSchema),
  }),
  /** The label of every page. A message of its own, since a huge list is dropped for its size. */
  v.object({ kind: v.literal('pdfLabels'), labels: v.array(labelSchema) }),
  /** Replaces the outline's entries from `startIndex` on. */
  v.object({
    kind: v.literal('pdfOutline'),
    startIndex: v.pipe(countSchema, v.maxValue(MAX_OUTLINE_ENTRY_COUNT)),
    entries: v.array(outlineEntrySchema),
  }),
  v.object({
    kind: v.literal('pdfPosition'),
    position: v.pipe(v.number(), v.finite(), v.minValue(1)),
    currentPage: pdfPageSchema,
    /** True when the current page has been drawn and has no text to select. */
    isUnselectable: v.boolean(),
  }),
  /** The user tapped a link that leaves the document. `url` can have any scheme. */
  v.object({ kind: v.literal('pdfLink'), url: urlSchema }),
]);
export type PdfMessage = v.InferOutput<typeof pdfMessageSchema>;

/** App → viewer. */
export type PdfCommand =
  /** `base64` is null when the resource cannot be read. */
  | { kind: 'data'; readId: number; base64: string | null }
  | { kind: 'password'; password: string }
  | { kind: 'goToPosition'; position: number }
  | { kind: 'goToOutlineEntry'; index: number };
