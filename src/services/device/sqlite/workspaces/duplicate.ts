import type { Workspace } from '../../../../lib/models/workspace';
import { createCopyName } from '../../../../lib/workspaceNames';
import { InvalidRecordError } from '../../../repository/errors';
import { STORED_CAPTURE_COLUMNS } from '../captures/rows';
import type { Transaction } from '../database';
import { STORED_SAVED_COPY_COLUMNS } from '../savedCopies/rows';
import { SIGNATURE_KEY_COLUMNS, SIGNATURE_WORD_COLUMNS } from '../search';
import { STORED_SOURCE_COLUMNS } from '../sources/rows';
import { BOUND_IDS, selectSequenceBatches } from '../statements';
import { STORED_TRAIL_COLUMNS } from '../trail/rows';
import { insertWorkspace, selectNameKeys, selectWorkspace } from './rows';

interface CopiedTable {
  table: string;
  columns: readonly string[];
}

/** A table comes after the tables that it references. */
const COPIED_TABLES: CopiedTable[] = [
  { table: 'sources', columns: STORED_SOURCE_COLUMNS },
  { table: 'savedCopies', columns: STORED_SAVED_COPY_COLUMNS },
  { table: 'trailEntries', columns: STORED_TRAIL_COLUMNS },
  { table: 'captures', columns: STORED_CAPTURE_COLUMNS },
];

const CREATE_ID_MAP = `CREATE TEMP TABLE idMap (
  tableName TEXT, oldId TEXT, newId TEXT, PRIMARY KEY (oldId, tableName)
) WITHOUT ROWID`;

function getCopyExpression(table: string, column: string): string {
  if (column === 'workspaceId') return '$copyId';
  const idTable = { id: table, sourceId: 'sources', savedCopyId: 'savedCopies' }[column];
  if (idTable === undefined) return column;
  return `(SELECT newId FROM idMap WHERE oldId = ${column} AND tableName = '${idTable}')`;
}

async function copySearchIndex(transaction: Transaction, sequences: number[]): Promise<void> {
  const capturePairs = `captures AS original
    CROSS JOIN idMap ON oldId = original.id AND tableName = 'captures'
    CROSS JOIN captures AS copy ON copy.id = newId`;
  await transaction.execute(
    `INSERT INTO captureTexts (captureSequence, foldedText)
     SELECT copy.sequence, foldedText FROM ${capturePairs}
     CROSS JOIN captureTexts ON captureSequence = original.sequence
     WHERE original.sequence IN ${BOUND_IDS}`,
    { ids: sequences },
  );

  const qualifyKey = (table: string): string =>
    SIGNATURE_KEY_COLUMNS.map((column) => `${table}.${column}`).join();
  await transaction.execute(
    `INSERT INTO captureSignatures (${SIGNATURE_KEY_COLUMNS.join()}, ${SIGNATURE_WORD_COLUMNS.join()})
     SELECT ${qualifyKey('copy')}, ${SIGNATURE_WORD_COLUMNS.join()} FROM ${capturePairs}
     CROSS JOIN captureSignatures ON (${qualifyKey('captureSignatures')}) = (${qualifyKey('original')})
     WHERE original.sequence IN ${BOUND_IDS}`,
    { ids: sequences },
  );
}

/** The rows are copied inside SQLite. Only their sequence numbers and new ids cross the bridge. */
async function copyRows(
  transaction: Transaction,
  { table, columns }: CopiedTable,
  sequences: number[],
  copyId: string,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO idMap (tableName, oldId, newId)
     SELECT '${table}', ${table}.id, value ->> 1
     FROM json_each($newIds) CROSS JOIN ${table} ON sequence = value ->> 0`,
    { newIds: sequences.map((sequence) => [sequence, transaction.createId()]) },
  );
  await transaction.execute(
    `INSERT INTO ${table} (${columns.join()})
     SELECT ${columns.map((column) => getCopyExpression(table, column)).join()} FROM ${table}
     WHERE sequence IN ${BOUND_IDS} ORDER BY sequence`,
    { ids: sequences, copyId },
  );
  if (table === 'captures') await copySearchIndex(transaction, sequences);
}

export async function duplicateWorkspace(transaction: Transaction, id: string): Promise<Workspace> {
  const original = await selectWorkspace(transaction, id);
  if (!original) throw new InvalidRecordError(`Workspace ${id} does not exist`);
  const name = createCopyName(original.name, await selectNameKeys(transaction));
  const copy = await insertWorkspace(transaction, name, original.lastUrl);

  await transaction.executeScript(CREATE_ID_MAP);
  for (const copiedTable of COPIED_TABLES) {
    const { table } = copiedTable;
    const batches = await selectSequenceBatches(transaction, table, 'workspaceId = $id', { id });
    for (const sequences of batches) await copyRows(transaction, copiedTable, sequences, copy.id);
  }
  await transaction.executeScript('DROP TABLE idMap');
  await transaction.execute(
    `INSERT INTO readingPositions (workspaceId, url, position)
     SELECT $copyId, url, position FROM readingPositions WHERE workspaceId = $id`,
    { id, copyId: copy.id },
  );
  transaction.markChanged('captures', 'trail', 'sources', 'savedCopies');
  return copy;
}
