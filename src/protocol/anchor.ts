import * as v from 'valibot';

import { MAX_COMPETING_CONTEXT_COUNT, COMPETING_CONTEXT_LENGTH } from './anchorLimits';
import {
  MAX_ANCHOR_CONTEXT_LENGTH,
  MAX_ANCHOR_TEXT_LENGTH,
  MAX_PAGE_LABEL_LENGTH,
  MAX_TEXT_FRAGMENT_LENGTH,
} from './constants';

const textSchema = v.pipe(v.string(), v.maxLength(MAX_ANCHOR_TEXT_LENGTH));
const integerSchema = v.pipe(v.number(), v.safeInteger());
const contextSchema = v.pipe(v.string(), v.maxLength(MAX_ANCHOR_CONTEXT_LENGTH));

/** Locates a passage by its text and context. A W3C TextQuoteSelector is a valid anchor. */
export const textAnchorSchema = v.object({
  exact: textSchema,
  prefix: contextSchema,
  suffix: contextSchema,
  /** `exact` without the text that was hidden. Present only when they differ. */
  visibleText: v.optional(textSchema),
  /**
   * How well the most similar other passage of the page matched this anchor when it was made. A
   * later match that scores no better may be that other passage, and is rejected.
   */
  competingScore: v.optional(integerSchema),
  /** As `competingScore`, among the visible repetitions of `exact`. Absent when there were none. */
  duplicateScore: v.optional(integerSchema),
  /** Folded text that stood beside similar passages near this one, and identifies them. */
  competingContexts: v.optional(
    v.pipe(
      v.array(v.pipe(v.string(), v.maxLength(COMPETING_CONTEXT_LENGTH))),
      v.maxLength(MAX_COMPETING_CONTEXT_COUNT),
    ),
  ),
  /** Zero-based position among the visible repetitions that also share the whole context. */
  occurrenceIndex: v.optional(v.pipe(integerSchema, v.minValue(0))),
});
export type TextAnchor = v.InferOutput<typeof textAnchorSchema>;

/** The percent-encoded value of a `#:~:text=` directive. An invalid one is dropped, not refused. */
export const textFragmentSchema = v.fallback(
  v.nullable(
    v.pipe(v.string(), v.maxLength(MAX_TEXT_FRAGMENT_LENGTH), v.regex(/^[\w%,.!~*'()-]+$/)),
  ),
  null,
);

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
