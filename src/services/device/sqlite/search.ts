import type { Capture } from '../../../lib/models/capture';
import { foldText } from '../../../lib/search/foldText';
import { parseSearchTerms } from '../../../lib/search/searchTerms';
import { createSignature, SIGNATURE_WORD_COUNT } from '../../../lib/search/signature';
import { sanitizeText } from './sanitizeText';
import type { SqlClient, SqlParameters } from './sqlClient';
import { WITH_BOUND_ROWS } from './statements';

/** One column for each word, because SQLite tests an integer much faster than part of a BLOB. */
export const SIGNATURE_COLUMNS = Array.from(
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
  const words = SIGNATURE_COLUMNS.map((_column, index) => `value ->> ${index + 1}`);
  await client.execute(
    `${WITH_BOUND_ROWS}
     REPLACE INTO captureSignatures (captureSequence, ${SIGNATURE_COLUMNS.join()})
     SELECT sequence, ${words.join()} FROM boundRows CROSS JOIN captures ON id = value ->> 0`,
    { rows: texts.map(([id, foldedText]) => [id, ...createSignature(foldedText)]) },
  );
}

/**
 * Returns the joins that restrict `captures` to the rows matching `searchText`. CROSS JOIN fixes
 * the join order, so a text is read only when its signature has every bit of the terms' signature.
 */
export function createSearchJoins(searchText: string): { sql: string; parameters: SqlParameters } {
  const terms = parseSearchTerms(sanitizeText(searchText));
  if (terms.length === 0) return { sql: '', parameters: {} };

  const parameters: SqlParameters = { terms };
  const conditions = ['captureSignatures.captureSequence = captures.sequence'];
  for (const [index, mask] of createSignature(terms.join(' ')).entries()) {
    if (mask === 0) continue;
    parameters[`mask${index}`] = mask;
    conditions.push(`${SIGNATURE_COLUMNS[index]} & $mask${index} = $mask${index}`);
  }
  const sql = `
    CROSS JOIN captureSignatures ON ${conditions.join(' AND ')}
    CROSS JOIN captureTexts
      ON captureTexts.captureSequence = captures.sequence AND ${CONTAINS_ALL_TERMS}`;
  return { sql, parameters };
}
