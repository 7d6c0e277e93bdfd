// The fields of `APIAnnotationData` (src/types/api.ts in hypothesis/client) that a capture uses.
import * as v from 'valibot';

const optionalTextSchema = v.nullish(v.string(), '');

/** The server writes microseconds and an offset. The standard `Date` format has milliseconds. */
const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform((text) => new Date(text.replace(/(\.\d{3})\d+/, '$1')).toJSON()),
  // `toJSON` returns null for an invalid date, and a longer string outside the years 0 to 9999.
  v.string(),
  v.length(24),
);

const quoteSelectorSchema = v.object({
  type: v.literal('TextQuoteSelector'),
  exact: v.string(),
  prefix: optionalTextSchema,
  suffix: optionalTextSchema,
});
export type QuoteSelector = v.InferOutput<typeof quoteSelectorSchema>;

const pageSelectorSchema = v.object({
  type: v.literal('PageSelector'),
  /** Zero-based. */
  index: v.pipe(
    v.union([v.number(), v.pipe(v.string(), v.digits(), v.toNumber())]),
    v.integer(),
    v.minValue(0),
    v.ltValue(Number.MAX_SAFE_INTEGER),
  ),
  label: optionalTextSchema,
});
export type PageSelector = v.InferOutput<typeof pageSelectorSchema>;

const unusedSelectorSchema = v.pipe(
  v.object({ type: v.pipe(v.string(), v.notValues(['TextQuoteSelector', 'PageSelector'])) }),
  v.transform(() => null),
);

const selectorSchema = v.union([quoteSelectorSchema, pageSelectorSchema, unusedSelectorSchema]);

export const annotationSchema = v.object({
  /** Absent when the annotation was exported before the server had stored it. */
  id: optionalTextSchema,
  // Null marks an unreadable date, so that the annotation can still be listed by its text.
  created: v.fallback(v.nullable(timestampSchema), null),
  updated: v.fallback(v.nullable(timestampSchema), null),
  uri: v.string(),
  text: optionalTextSchema,
  tags: v.nullish(v.array(v.string()), []),
  /** The ancestors of a reply. */
  references: v.nullish(v.array(v.string()), []),
  document: v.nullish(
    // The server sends a list of titles; the client's own annotations have one string.
    v.object({ title: v.nullish(v.union([v.array(v.string()), v.string()]), '') }),
    {},
  ),
  target: v.nullish(
    v.array(
      v.object({ source: optionalTextSchema, selector: v.nullish(v.array(selectorSchema), []) }),
    ),
    [],
  ),
});
export type Annotation = v.InferOutput<typeof annotationSchema>;
