import { sanitizeText } from './sanitizeText';
import type { SqlClient, SqlParameters } from './sqlClient';

/** Bounds the memory that one step of a bulk operation takes. */
const BATCH_ROW_COUNT = 500;

/** A subquery over the array bound to `$ids`, for the right side of `IN`. */
export const BOUND_IDS = '(SELECT value FROM json_each($ids))';

/**
 * Defines the table `boundRows` over the array bound to `$rows`. Each element is parsed once, not
 * once for each `->>` that reads its `value`.
 */
export const WITH_BOUND_ROWS =
  'WITH boundRows AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each($rows))';

/**
 * Returns an expression for the new value of the timestamp `column`: `$now`, or one millisecond
 * after the old value if the clock is behind it. An edit is then always newer than what it replaced.
 */
export function advanceTimestamp(column: string): string {
  return `max($now, coalesce(strftime('%Y-%m-%dT%H:%M:%fZ', ${column}, '+0.001 seconds'), ''))`;
}

/**
 * Inserts `rows` in order with one statement, and updates those whose `id` exists. The rows travel
 * as one JSON parameter, because each bound value is converted separately by the native module.
 */
export async function upsertRows<Row extends { id: string }>(
  client: SqlClient,
  table: string,
  columns: readonly (keyof Row & string)[],
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const values = columns.map((_column, index) => `value ->> ${index}`);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  // Without the WHERE clause, SQLite reads ON as the start of a join constraint.
  await client.execute(
    `${WITH_BOUND_ROWS}
     INSERT INTO ${table} (${columns.join()})
     SELECT ${values.join()} FROM boundRows WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    { rows: rows.map((row) => columns.map((column) => row[column])) },
  );
}

/**
 * Returns the `value` column of the query `sql`. The result travels as one JSON array, which is
 * cheaper than one native row for each value.
 */
export async function selectValues<Value>(
  client: SqlClient,
  sql: string,
  parameters?: SqlParameters,
): Promise<Value[]> {
  const row = await client.selectRow<{ json: string }>(
    `SELECT json_group_array(value) AS json FROM (${sql})`,
    parameters,
  );
  return row ? JSON.parse(row.json) : [];
}

/** Returns the `sequence` of each row that meets `condition`, ascending and split into batches. */
export async function selectSequenceBatches(
  client: SqlClient,
  table: string,
  condition: string,
  parameters: SqlParameters,
): Promise<number[][]> {
  const sql = `SELECT sequence AS value FROM ${table} WHERE ${condition}`;
  const sequences = await selectValues<number>(client, sql, parameters);
  sequences.sort((first, second) => first - second);
  const batches: number[][] = [];
  for (let start = 0; start < sequences.length; start += BATCH_ROW_COUNT) {
    batches.push(sequences.slice(start, start + BATCH_ROW_COUNT));
  }
  return batches;
}

/** Returns those of `ids` that exist in `table`. */
export async function findExistingIds(
  client: SqlClient,
  table: string,
  ids: string[],
): Promise<Set<string>> {
  const sql = `SELECT id AS value FROM ${table} WHERE id IN ${BOUND_IDS}`;
  return new Set(await selectValues<string>(client, sql, { ids }));
}

/** Returns a `Map` key for a `value` that is unique within a workspace. */
export function createScopedKey(workspaceId: string, value: string): string {
  return JSON.stringify([workspaceId, sanitizeText(value)]);
}

/** A subquery over the `createScopedKey` results bound to `$keys`, for the right side of `IN`. */
export const BOUND_SCOPED_KEYS = '(SELECT value ->> 0, value ->> 1 FROM json_each($keys))';
