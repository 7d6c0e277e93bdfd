import * as v from 'valibot';

import { MAX_AUTHOR_COUNT, MAX_FIELD_LENGTH } from '../../protocol/citationLimits';
import type { Author, CitationMetadata } from '../../protocol/citationMetadata';
import { parseAuthorName, splitAuthorNames } from '../../protocol/citations/parseAuthors';
import { isAmbiguousDate, parseDate } from '../../protocol/citations/parseDate';
import { parseDoi } from '../../protocol/citations/parseDoi';
import type { CitationField } from '../models/source';
import { formatNumber } from '../numbers';
import { collapseWhitespace } from './formatReference';

export type CitationFormValues = Record<CitationField, string>;

/** Phone keyboards replace straight quotation marks with those of the user's language. */
const QUOTED_NAME_PATTERN = /^["“”„«{](.+)["“”»}](?:, ?([^"“”;]*))?$/;
/** A line break, or a semicolon next to a quoted name. */
const AUTHOR_SEPARATOR_PATTERN = /\n|(?<=["“”»}]);|; ?(?=["“„«{])/;
const LENGTH_MESSAGE = `Use ${formatNumber(MAX_FIELD_LENGTH)} characters or fewer`;

/** `"Carbon Brief"` is kept whole, and `"Bank", Anna` is a person whatever the words suggest. */
function parseAuthorLine(line: string): Author[] {
  const [, quotedName, given] = QUOTED_NAME_PATTERN.exec(collapseWhitespace(line)) ?? [];
  if (!quotedName) return splitAuthorNames(line).map(parseAuthorName);
  const name = quotedName.trim();
  return [
    given === undefined ? { kind: 'literal', name } : { kind: 'person', family: name, given },
  ];
}

/** Returns a line that `parseAuthorLine` reads back as `author`, quoted only if necessary. */
function formatAuthorLine(author: Author): string {
  const [name, ending] =
    author.kind === 'person' ? [author.family, `, ${author.given}`] : [author.name, ''];
  const isUnambiguous = JSON.stringify(parseAuthorLine(name + ending)) === JSON.stringify([author]);
  return isUnambiguous ? name + ending : `"${name}"${ending}`;
}

const textSchema = v.pipe(
  v.string(),
  v.transform(collapseWhitespace),
  v.maxLength(MAX_FIELD_LENGTH, LENGTH_MESSAGE),
);

function createLabelledSchema(labelPattern: RegExp): v.GenericSchema<string> {
  return v.pipe(
    textSchema,
    v.transform((text) => text.replace(labelPattern, '').replace(/ ?[-‐–—]+ ?/g, '-')),
  );
}

export const citationFormSchema = v.object({
  title: v.pipe(textSchema, v.nonEmpty('Title required')),
  authors: v.pipe(
    v.string(),
    v.transform((text) => text.split(AUTHOR_SEPARATOR_PATTERN).flatMap(parseAuthorLine)),
    v.maxLength(MAX_AUTHOR_COUNT, `List ${formatNumber(MAX_AUTHOR_COUNT)} authors or fewer`),
    v.check(
      (authors) => authors.flatMap(Object.values).every((part) => part.length <= MAX_FIELD_LENGTH),
      `${LENGTH_MESSAGE} for each name`,
    ),
  ),
  date: v.pipe(
    textSchema,
    v.check(
      (text) => !isAmbiguousDate(text),
      'Either number could be the month. Spell it out, as in 4 May 2019',
    ),
    v.check(
      (text) => !text || parseDate(text) !== '',
      'Enter a date such as 2019, May 2019 or 4 May 2019',
    ),
    v.transform(parseDate),
  ),
  journal: textSchema,
  publisher: textSchema,
  volume: createLabelledSchema(/^vol(?:ume|\.)? ?(?=\d)/i),
  issue: createLabelledSchema(/^(?:issue|no\.?|#) ?(?=\d)/i),
  pages: createLabelledSchema(/^(?:pages? |pp?\. ?|pp )/i),
  doi: v.pipe(
    textSchema,
    v.check((text) => !text || parseDoi(text) !== '', 'Enter a DOI such as 10.1000/xyz123'),
    v.transform(parseDoi),
  ),
}) satisfies v.GenericSchema<CitationFormValues, CitationMetadata>;

export function createFormValues(metadata: CitationMetadata): CitationFormValues {
  return { ...metadata, authors: metadata.authors.map(formatAuthorLine).join('\n') };
}

/** Returns the parsed value of each field that differs from `initialValues` and is valid. */
export function getCorrections(
  initialValues: CitationFormValues,
  values: CitationFormValues,
): Partial<CitationMetadata> {
  const fields = Object.keys(initialValues) as CitationField[];
  const entries = fields
    .filter((field) => values[field] !== initialValues[field])
    .flatMap((field) => {
      const result = v.safeParse(citationFormSchema.entries[field], values[field]);
      return result.success ? [[field, result.output]] : [];
    });
  return Object.fromEntries(entries);
}
