import * as v from 'valibot';

import { pdfPageSchema, textAnchorSchema, textFragmentSchema } from '../../protocol/anchor';
import { citationMetadataSchema } from '../../protocol/citationMetadata';
import { MAX_QUOTE_LENGTH, MAX_TITLE_LENGTH } from '../../protocol/constants';
import { CAPTURE_TYPES, MAX_ANNOTATION_LENGTH } from '../models/capture';
import type { RecordBatch } from '../models/recordBatch';
import { MAX_PDF_BYTES } from '../models/savedCopy';
import { DIGEST_GROUPINGS, SEARCH_ENGINES } from '../models/settings';
import { workspaceNameSchema } from '../workspaceNames';
import { documentUrlSchema } from './documentUrl';

/** Lowercase only: a file id is a file name, and a file system can ignore case. */
const ID_PATTERN = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const CITATION_KEY_PATTERN = /^[\w:-]{1,200}$/;

/** Timestamps are compared as strings, so only the output of `toISOString` is accepted. */
function isTimestamp(text: string): boolean {
  return text.length === 24 && new Date(text).toJSON() === text;
}

const idSchema = v.pipe(v.string(), v.regex(ID_PATTERN));
const timestampSchema = v.pipe(v.string(), v.check(isTimestamp));
const titleSchema = v.pipe(v.string(), v.maxLength(MAX_TITLE_LENGTH));

const workspaceSchema = v.object({
  id: idSchema,
  name: workspaceNameSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  renamedAt: v.nullable(timestampSchema),
  lastUrl: v.nullable(documentUrlSchema),
});

const savedCopySchema = v.object({
  id: idSchema,
  workspaceId: idSchema,
  url: documentUrlSchema,
  title: titleSchema,
  format: v.picklist(['html', 'pdf']),
  fileId: idSchema,
  byteCount: v.pipe(v.number(), v.safeInteger(), v.minValue(0), v.maxValue(MAX_PDF_BYTES)),
  savedAt: timestampSchema,
});

const sourceSchema = v.object({
  id: idSchema,
  workspaceId: idSchema,
  url: documentUrlSchema,
  metadata: citationMetadataSchema,
  hasPageMetadata: v.boolean(),
  editedFields: v.pipe(
    v.array(v.keyof(citationMetadataSchema)),
    v.maxLength(Object.keys(citationMetadataSchema.entries).length),
  ),
  citationKey: v.nullable(v.pipe(v.string(), v.regex(CITATION_KEY_PATTERN))),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const captureSchema = v.object({
  id: idSchema,
  workspaceId: idSchema,
  quote: v.pipe(v.string(), v.regex(/\S/), v.maxLength(MAX_QUOTE_LENGTH)),
  annotation: v.pipe(v.string(), v.maxLength(MAX_ANNOTATION_LENGTH)),
  type: v.picklist(CAPTURE_TYPES),
  pageTitle: titleSchema,
  pageUrl: documentUrlSchema,
  anchor: v.nullable(textAnchorSchema),
  textFragment: textFragmentSchema,
  pdfPage: v.nullable(pdfPageSchema),
  isTyped: v.boolean(),
  savedCopyId: v.nullable(idSchema),
  isDone: v.boolean(),
  capturedAt: timestampSchema,
  updatedAt: timestampSchema,
});

const trailEntrySchema = v.object({
  id: idSchema,
  workspaceId: idSchema,
  url: documentUrlSchema,
  visitedUrl: documentUrlSchema,
  title: titleSchema,
  firstVisitedAt: timestampSchema,
  lastVisitedAt: timestampSchema,
  visitCount: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
});

const settingsSchema = v.object({
  searchEngine: v.picklist(SEARCH_ENGINES),
  digestGroupBy: v.picklist(DIGEST_GROUPINGS),
  digestIncludeAnnotations: v.boolean(),
  digestLinkToPassages: v.boolean(),
  digestIncludeReferences: v.boolean(),
  readerFontSize: v.pipe(v.number(), v.minValue(11), v.maxValue(48)),
  lastWorkspaceId: v.nullable(idSchema),
  updatedAt: v.nullable(timestampSchema),
});

/** Every record that the app can store must pass, or its backup could not be imported. */
export const recordBatchSchema = v.variant('kind', [
  v.object({ kind: v.literal('workspaces'), records: v.array(workspaceSchema) }),
  v.object({ kind: v.literal('savedCopies'), records: v.array(savedCopySchema) }),
  v.object({ kind: v.literal('sources'), records: v.array(sourceSchema) }),
  v.object({ kind: v.literal('captures'), records: v.array(captureSchema) }),
  v.object({ kind: v.literal('trail'), records: v.array(trailEntrySchema) }),
  v.object({ kind: v.literal('settings'), records: v.array(settingsSchema) }),
]) satisfies v.GenericSchema<unknown, RecordBatch>;
