import type { Capture } from '../../../lib/models/capture';
import { foldText } from '../../../lib/search/foldText';
import { parseSearchTerms } from '../../../lib/search/searchTerms';
import { createProbes, createSignature } from '../../../lib/search/signature';
import { sanitizeText } from './sanitizeText';
import type { SqlClient, SqlParameters } from './sqlClient';

const MAX_PROBE_COUNT = 16;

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
  // `substr` and `length` take constant time on a BLOB, and linear time on TEXT.
  await client.execute(
    `REPLACE INTO captureSignatures (captureSequence, signature)
     SELECT sequence, CAST(value ->> 1 AS BLOB)
     FROM json_each($signatures) CROSS JOIN captures ON captures.id = value ->> 0`,
    { signatures: texts.map(([id, foldedText]) => [id, createSignature(foldedText)]) },
  );
}

/**
 * Returns the joins that restrict `captures` to the rows matching `searchText`. CROSS JOIN fixes
 * the join order, so a text is read only when its signature has passed every probe.
 */
export function createSearchJoins(searchText: string): { sql: string; parameters: SqlParameters } {
  const terms = parseSearchTerms(sanitizeText(searchText));
  if (terms.length === 0) return { sql: '', parameters: {} };

  const parameters: SqlParameters = { terms };
  const conditions = ['captureSignatures.captureSequence = captures.sequence'];
  for (const [index, { offset, mask }] of createProbes(terms, MAX_PROBE_COUNT).entries()) {
    parameters[`offset${index}`] = offset;
    parameters[`mask${index}`] = mask;
    conditions.push(
      `unicode(substr(signature, $offset${index} % length(signature) + 1, 1)) & $mask${index}`,
    );
  }
  const sql = `
    CROSS JOIN captureSignatures ON ${conditions.join(' AND ')}
    CROSS JOIN captureTexts
      ON captureTexts.captureSequence = captures.sequence AND ${CONTAINS_ALL_TERMS}`;
  return { sql, parameters };
}
