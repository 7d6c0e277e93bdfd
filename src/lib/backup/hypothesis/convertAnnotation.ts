import { v5 as createNameBasedId } from 'uuid';
import * as v from 'valibot';

import type { PdfPage, TextAnchor } from '../../../protocol/anchor';
import {
  MAX_ANCHOR_CONTEXT_LENGTH,
  MAX_ANCHOR_TEXT_LENGTH,
  MAX_PAGE_LABEL_LENGTH,
  MAX_QUOTE_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../protocol/constants';
import { truncateText } from '../../../protocol/truncateText';
import {
  CAPTURE_TYPES,
  MAX_ANNOTATION_LENGTH,
  type Capture,
  type CaptureType,
} from '../../models/capture';
import { getDomain } from '../../urls';
import { webUrlSchema } from '../documentUrl';
import {
  annotationSchema,
  type Annotation,
  type PageSelector,
  type QuoteSelector,
} from './annotation';

/** The workspace of every Hypothesis import, and the namespace of its captures' ids. */
export const HYPOTHESIS_WORKSPACE_ID = '6f1c2b0e-8a47-4d3b-9c55-1e7a90d4b2c8';

const MAX_EXCERPT_LENGTH = 300;
/** How the client stores an `@name` mention in a note. */
const MENTION_PATTERN = /<a data-hyp-mention[^<>]*>([^<>]*)<\/a>/g;

export type SkipReason =
  'malformed' | 'reply' | 'noQuote' | 'noWebUrl' | 'invalidDate' | 'quoteTooLong' | 'noteTooLong';
export type ChangeReason = 'tagsOmitted' | 'titleShortened';

export interface ConvertedAnnotation {
  /** Null when the annotation is skipped. */
  capture: Capture | null;
  /** Why it is skipped, or how `capture` differs from it. Empty when nothing is lost. */
  reasons: (SkipReason | ChangeReason)[];
  /** The start of the quote, or of the note when there is no quote. */
  excerpt: string;
  sourceName: string;
}

/** Hypothesis stores source text, so collapse its white space and drop soft hyphens as CSS does. */
function getRenderedText(sourceText: string): string {
  return sourceText
    .replace(/\u00ad/g, '')
    .replace(/[ \t\r\n\f]+/g, ' ')
    .trim();
}

function parsePageUrl(url: string | undefined): string | null {
  const result = v.safeParse(webUrlSchema, url);
  return result.success ? result.output : null;
}

/** The first tag that names a capture type decides it. */
function getCaptureType(tags: string[]): CaptureType {
  const tagKeys = tags.map((tag) => tag.trim().toLowerCase().replace(/[ -]/, '_'));
  return tagKeys.find((key) => v.is(v.picklist(CAPTURE_TYPES), key)) ?? 'insight';
}

function appendTags(note: string, tags: string[]): string {
  if (tags.length === 0) return note;
  return `${note && `${note}\n\n`}Tags: ${tags.join(', ')}`;
}

function createAnchor({ exact, prefix, suffix }: QuoteSelector, quote: string): TextAnchor {
  const isContextTooLong = Math.max(prefix.length, suffix.length) > MAX_ANCHOR_CONTEXT_LENGTH;
  return {
    exact: exact.length <= MAX_ANCHOR_TEXT_LENGTH ? exact : quote,
    prefix: isContextTooLong ? '' : prefix,
    suffix: isContextTooLong ? '' : suffix,
  };
}

function createPdfPage({ index, label }: PageSelector): PdfPage {
  const number = index + 1;
  const isLabelUsable = label !== '' && label.length <= MAX_PAGE_LABEL_LENGTH;
  return { number, label: isLabelUsable ? label : String(number) };
}

function getCaptureId({ id, uri, created }: Annotation, quote: string): string {
  return createNameBasedId(JSON.stringify(id || [uri, created, quote]), HYPOTHESIS_WORKSPACE_ID);
}

export function convertAnnotation(json: unknown): ConvertedAnnotation {
  const result = v.safeParse(annotationSchema, json, { abortEarly: true });
  if (!result.success)
    return { capture: null, reasons: ['malformed'], excerpt: '', sourceName: '' };
  const { created, updated, uri, text, tags, references, document, target } = result.output;

  // The server supports one target for each annotation.
  const selectors = target[0]?.selector ?? [];
  const quoteSelector = selectors.find((selector) => selector?.type === 'TextQuoteSelector');
  const pageSelector = selectors.find((selector) => selector?.type === 'PageSelector');
  const quote = getRenderedText(quoteSelector?.exact ?? '');
  const note = text.replace(MENTION_PATTERN, '$1').trim();
  const title = getRenderedText([document.title].flat()[0] ?? '');
  const pageUrl = parsePageUrl(uri) ?? parsePageUrl(target[0]?.source);

  const description = {
    excerpt: truncateText(quote || note, MAX_EXCERPT_LENGTH),
    sourceName: truncateText(title || uri, MAX_TITLE_LENGTH),
  };
  function skipAnnotation(reason: SkipReason): ConvertedAnnotation {
    return { capture: null, reasons: [reason], ...description };
  }
  if (references.length > 0) return skipAnnotation('reply');
  if (!quoteSelector || !quote) return skipAnnotation('noQuote');
  if (!pageUrl) return skipAnnotation('noWebUrl');
  if (!created) return skipAnnotation('invalidDate');
  if (quote.length > MAX_QUOTE_LENGTH) return skipAnnotation('quoteTooLong');
  if (note.length > MAX_ANNOTATION_LENGTH) return skipAnnotation('noteTooLong');

  const taggedNote = appendTags(note, tags);
  const canKeepTags = taggedNote.length <= MAX_ANNOTATION_LENGTH;
  const reasons: ChangeReason[] = [];
  if (!canKeepTags) reasons.push('tagsOmitted');
  if (title.length > MAX_TITLE_LENGTH) reasons.push('titleShortened');

  const capture: Capture = {
    id: getCaptureId(result.output, quote),
    workspaceId: HYPOTHESIS_WORKSPACE_ID,
    quote,
    annotation: canKeepTags ? taggedNote : note,
    type: getCaptureType(tags),
    pageTitle: truncateText(title || getDomain(pageUrl), MAX_TITLE_LENGTH),
    pageUrl,
    anchor: createAnchor(quoteSelector, quote),
    textFragment: null,
    pdfPage: pageSelector ? createPdfPage(pageSelector) : null,
    isTyped: false,
    savedCopyId: null,
    isDone: false,
    capturedAt: created,
    updatedAt: updated ?? created,
  };
  return { capture, reasons, ...description };
}
