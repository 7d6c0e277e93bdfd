// App → page. The app evaluates `window[PAGE_API_NAME].handleRequest(request)`, and the page replies
// with a `response` or `failure` message that carries the same `requestId`.
import * as v from 'valibot';

import { pdfPageSchema, textAnchorSchema, textFragmentSchema, type Passage } from './anchor';
import { citationMetadataSchema } from './citationMetadata';
import { MAX_COPY_HTML_LENGTH, MAX_QUOTE_LENGTH, type CaptureType } from './constants';
import { countSchema } from './countSchema';

const quoteSchema = v.pipe(v.string(), v.maxLength(MAX_QUOTE_LENGTH));

const selectionSnapshotSchema = v.object({
  /** The exact quote, trimmed and cut to `MAX_QUOTE_LENGTH`. */
  text: quoteSchema,
  isTruncated: v.boolean(),
  /** Null for text that cannot be anchored, such as the value of a text area. */
  anchor: v.nullable(textAnchorSchema),
  /** Null when no directive identifies the passage. */
  textFragment: textFragmentSchema,
  pdfPage: v.nullable(pdfPageSchema),
});
export type SelectionSnapshot = v.InferOutput<typeof selectionSnapshotSchema>;

const revealResultSchema = v.variant('status', [
  v.object({ status: v.literal('unchanged') }),
  v.object({ status: v.literal('changed'), currentText: quoteSchema }),
  /** `currentText` is what now stands between the passage's old neighbours; empty if unknown. */
  v.object({ status: v.literal('missing'), currentText: quoteSchema }),
]);
export type RevealResult = v.InferOutput<typeof revealResultSchema>;

/** `activeIndex` is zero-based, and 0 when `matchCount` is 0. */
const findResultSchema = v.object({ matchCount: countSchema, activeIndex: countSchema });
export type FindResult = v.InferOutput<typeof findResultSchema>;

export interface PassageHighlight extends Passage {
  /** Opaque to the page; returned in `highlightTap`. Stable for a capture within one document. */
  key: number;
  type: CaptureType;
}

export interface PageRequestParams {
  /** Reads the selection now, bypassing the debounce. */
  getSelection: null;
  clearSelection: null;
  /** Replaces all highlights. Passages that are absent are retried when the document changes. */
  setHighlights: { highlights: PassageHighlight[] };
  /** Scrolls to a passage and marks it briefly. Waits for late text before replying `missing`. */
  revealPassage: Passage;
  /** Marks all matches and scrolls to the active one. An empty `query` clears the marks. */
  findText: { query: string };
  moveToMatch: { direction: 'next' | 'previous' };
  /** On web pages this handler exists only after its script has been injected. */
  extractMetadata: null;
  /** Web pages only, after its script has been injected. The copy contains every passage. */
  extractCopy: { passages: Passage[] };
  /** PDFs only. Reads the open file; the last chunk may be shorter than `length`. */
  readPdfChunk: { offset: number; length: number };
}
export type PageMethod = keyof PageRequestParams;

export const pageResultSchemas = {
  getSelection: v.nullable(selectionSnapshotSchema),
  clearSelection: v.null(),
  setHighlights: v.null(),
  revealPassage: revealResultSchema,
  findText: findResultSchema,
  moveToMatch: findResultSchema,
  extractMetadata: citationMetadataSchema,
  extractCopy: v.object({ html: v.pipe(v.string(), v.maxLength(MAX_COPY_HTML_LENGTH)) }),
  readPdfChunk: v.object({ base64: v.string(), totalBytes: countSchema }),
} satisfies Record<PageMethod, v.GenericSchema>;
export type PageResult<Method extends PageMethod> = v.InferOutput<
  (typeof pageResultSchemas)[Method]
>;

export interface PageRequest<Method extends PageMethod = PageMethod> {
  requestId: number;
  method: Method;
  params: PageRequestParams[Method];
}

export type PageHandlers = {
  [Method in PageMethod]: (
    params: PageRequestParams[Method],
  ) => PageResult<Method> | Promise<PageResult<Method>>;
};

/** The value of `window[PAGE_API_NAME]`. */
export interface PageApi {
  handleRequest(request: PageRequest): void;
  /** Lets a bundle that is injected later add its handlers. */
  registerHandlers(handlers: Partial<PageHandlers>): void;
}
