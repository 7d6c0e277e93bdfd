import * as v from 'valibot';

import { MAX_AUTHOR_COUNT, MAX_FIELD_LENGTH } from './citationLimits';

const fieldSchema = v.pipe(v.string(), v.maxLength(MAX_FIELD_LENGTH));

const authorSchema = v.variant('kind', [
  v.object({ kind: v.literal('person'), family: fieldSchema, given: fieldSchema }),
  /** An organisation, or a name that cannot be split without guessing. */
  v.object({ kind: v.literal('literal'), name: fieldSchema }),
]);
export type Author = v.InferOutput<typeof authorSchema>;

/** Bibliographic fields of a source. An unknown field is the empty string. */
export const citationMetadataSchema = v.object({
  title: fieldSchema,
  authors: v.pipe(v.array(authorSchema), v.maxLength(MAX_AUTHOR_COUNT)),
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
  date: fieldSchema,
  journal: fieldSchema,
  publisher: fieldSchema,
  volume: fieldSchema,
  issue: fieldSchema,
  pages: fieldSchema,
  doi: fieldSchema,
});
export type CitationMetadata = v.InferOutput<typeof citationMetadataSchema>;
