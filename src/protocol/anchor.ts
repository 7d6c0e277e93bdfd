import * as v from 'valibot';

import {
  MAX_ANCHOR_CONTEXT_LENGTH,
  MAX_ANCHOR_TEXT_LENGTH,
  MAX_PAGE_LABEL_LENGTH,
} from './constants';

const contextSchema = v.pipe(v.string(), v.maxLength(MAX_ANCHOR_CONTEXT_LENGTH));

/** Locates a passage by its text and context. A W3C TextQuoteSelector is a valid anchor. */
export const textAnchorSchema = v.object({
  exact: v.pipe(v.string(), v.maxLength(MAX_ANCHOR_TEXT_LENGTH)),
  prefix: contextSchema,
  suffix: contextSchema,
});
export type TextAnchor = v.InferOutput<typeof textAnchorSchema>;

export const pdfPageSchema = v.object({
  /** One-based position in the file, as used by `#page=`. */
  number: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  /** The printed page number, such as `212` or `iv`. */
  label: v.pipe(v.string(), v.minLength(1), v.maxLength(MAX_PAGE_LABEL_LENGTH)),
});
export type PdfPage = v.InferOutput<typeof pdfPageSchema>;

/** All that a document is told about a capture's location. */
export interface Passage {
  anchor: TextAnchor;
  /** `PdfPage.number` of the page where the passage starts, or null when unknown or not a PDF. */
  pageNumber: number | null;
}
