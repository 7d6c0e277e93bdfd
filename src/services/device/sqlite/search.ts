import type { Capture } from '../../../lib/models/capture';
import { foldText } from '../../../lib/search/foldText';
import { parseSearchTerms } from '../../../lib/search/searchTerms';
import { createSignature, SIGNATURE_WORD_COUNT } from '../../../lib/search/signature';
import { sanitizeText } from './sanitizeText';
import type { SqlClient, SqlParameters } from './sqlClient';
import { WITH_BOUND_ROWS } from './statements';

/** Copied from `captures`, so that a search filters and sorts within `captureSignatures`. */
export const SIGNATURE_KEY_COLUMNS = ['workspaceId', 'capturedAt', 'sequence', 'type'];

/** One column for each word, because SQLite tests an integer much faster than part of a BLOB. */
export const SIGNATURE_WORD_COLUMNS = Array.from(
  { length: SIGNATURE_WORD_COUNT },
  (_item, index) => `word${index}`,
);

/** True when the `foldedText` column contains every string of the array bound to `$terms`. */
export const CONTAINS_ALL_TERMS =
  'NOT EXISTS (SELECT 1 FROM json_each($terms) WHERE instr(foldedText, value) = 0)';

/** Writes the folded text and the signature of `captures`, whose rows must exist. */
export async function indexCaptures(client: SqlClient, captures: Capture[]): Promise<void> {
  if (captures.length === 0) return;
  const texts = captures.map(({ id, quote, annotation, pageTitle }): [string, string] => [
    id,
    sanitizeText([quote, annotation, pageTitle].map(foldText).join('\n')),
  ]);
  await client.execute(
    `REPLACE INTO captureTexts (captureSequence, foldedText)
     SELECT sequence, value ->> 1
     FROM json_each($texts) CROSS JOIN captures ON captures.id = value ->> 0`,
    { texts },
  );
  const words = SIGNATURE_WORD_COLUMNS.map((_column, index) => `value ->> ${index + 1}`);
  await client.execute(
    `${WITH_BOUND_ROWS}
     REPLACE INTO captureSignatures (${SIGNATURE_KEY_COLUMNS.join()}, ${SIGNATURE_WORD_COLUMNS.join()})
     SELECT ${SIGNATURE_KEY_COLUMNS.join()}, ${words.join()}
     FROM boundRows CROSS JOIN captures ON id = value ->> 0`,
    { rows: texts.map(([id, foldedText]) => [id, ...createSignature(foldedText)]) },
  );
}

/**
 * Returns the conditions on `captureSignatures` for `searchText`, or null when it has no terms.
 * SQLite evaluates a subquery last, so it reads a text only when the signature allows a match.
 */
export function createSearchConditions(
  searchText: string,
): { conditions: string[]; parameters: SqlParameters } | null {
  const terms = parseSearchTerms(sanitizeText(searchText));
  if (terms.length === 0) return null;

  const conditions: string[] = [];
  const parameters: SqlParameters = { terms };
  for (const [index, mask] of createSignature(terms.join(' ')).entries()) {
    if (mask === 0) continue;
    conditions.push(`${SIGNATURE_WORD_COLUMNS[index]} & $mask${index} = $mask${index}`);
    parameters[`mask${index}`] = mask;
  }
  conditions.push(
    `(SELECT ${CONTAINS_ALL_TERMS} FROM captureTexts WHERE captureSequence = sequence)`,
  );
  return { conditions, parameters };
}
