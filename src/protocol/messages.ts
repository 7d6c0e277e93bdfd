// Page → app. A page posts each message as JSON through `window.ReactNativeWebView.postMessage`.
import * as v from 'valibot';

import {
  MAX_FAILURE_REASON_LENGTH,
  MAX_QUOTE_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
} from './constants';

const locationEntries = {
  /** Reported by the page, and therefore untrusted. */
  url: v.pipe(v.string(), v.maxLength(MAX_URL_LENGTH)),
  title: v.pipe(v.string(), v.maxLength(MAX_TITLE_LENGTH)),
};

export const pageMessageSchema = v.variant('kind', [
  /** The page script is running. Repeated on each injection and back/forward cache restore. */
  v.object({
    kind: v.literal('ready'),
    /** Random and constant for the lifetime of one document; a reload changes it. */
    documentId: v.pipe(v.string(), v.maxLength(64)),
    contentType: v.pipe(v.string(), v.maxLength(200)),
    ...locationEntries,
  }),
  /** The URL or title changed within the same document. */
  v.object({ kind: v.literal('location'), ...locationEntries }),
  /** The selection changed. `text` is empty when nothing is selected. */
  v.object({
    kind: v.literal('selection'),
    text: v.pipe(v.string(), v.maxLength(MAX_QUOTE_LENGTH)),
    ...locationEntries,
  }),
  /** The user tapped the highlight with `key` in the latest `setHighlights` request. */
  v.object({ kind: v.literal('highlightTap'), key: v.number() }),
  v.object({ kind: v.literal('response'), requestId: v.number(), result: v.unknown() }),
  v.object({
    kind: v.literal('failure'),
    requestId: v.number(),
    reason: v.pipe(v.string(), v.maxLength(MAX_FAILURE_REASON_LENGTH)),
  }),
]);
export type PageMessage = v.InferOutput<typeof pageMessageSchema>;

export type PageReply = Extract<PageMessage, { kind: 'response' | 'failure' }>;
export type PageNotification = Exclude<PageMessage, PageReply>;
