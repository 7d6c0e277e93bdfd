import type { Workspace } from '../../../../lib/models/workspace';
import { createCopyName } from '../../../../lib/workspaceNames';
import { InvalidRecordError } from '../../../repository/errors';
import { STORED_CAPTURE_COLUMNS } from '../captures/rows';
import type { Transaction } from '../database';
import { STORED_SAVED_COPY_COLUMNS } from '../savedCopies/rows';
import { STORED_SOURCE_COLUMNS } from '../sources/rows';
import { selectValues } from '../statements';
import { STORED_TRAIL_COLUMNS } from '../trail/rows';
import { insertWorkspace, selectNameKeys, selectWorkspace } from './rows';

/** A table comes after the tables that it references. */
const COLUMNS_BY_TABLE: Record<string, readonly string[]> = {
  sources: STORED_SOURCE_COLUMNS,
  savedCopies: STORED_SAVED_COPY_COLUMNS,
  trailEntries: STORED_TRAIL_COLUMNS,
  captures: STORED_CAPTURE_COLUMNS,
};

const SEARCH_COLUMN_BY_TABLE = { captureTexts: 'foldedText', captureSignatures: 'signature' };

const REMAPPED_COLUMNS = ['id', 'sourceId', 'savedCopyId'];

type WorkspaceIds = Record<'originalId' | 'copyId', string>;

function getCopyExpression(column: string): string {
  if (column === 'workspaceId') return '$copyId';
  if (REMAPPED_COLUMNS.includes(column)) return `(SELECT newId FROM idMap WHERE oldId = ${column})`;
  return column;
}

/** Only ids leave SQLite, so the number of statements does not depend on the number of rows. */
async function copyRecords(transaction: Transaction, workspaceIds: WorkspaceIds): Promise<void> {
  for (const [table, columns] of Object.entries(COLUMNS_BY_TABLE)) {
    const oldIds = await selectValues<string>(
      transaction,
      `SELECT id AS value FROM ${table} WHERE workspaceId = $originalId`,
      workspaceIds,
    );
    await transaction.execute(
      'INSERT INTO idMap SELECT value ->> 0, value ->> 1 FROM json_each($idPairs)',
      { idPairs: oldIds.map((oldId) => [oldId, transaction.createId()]) },
    );
    // The subquery yields the rows in `sequence` order, so that whole rows are never sorted.
    await transaction.execute(
      `INSERT INTO ${table} (${columns.join()})
       SELECT ${columns.map(getCopyExpression).join()} FROM ${table}
       WHERE sequence IN (SELECT sequence FROM ${table} WHERE workspaceId = $originalId)
       ORDER BY sequence`,
      workspaceIds,
    );
  }
}

async function copySearchIndex(
  transaction: Transaction,
  workspaceIds: WorkspaceIds,
): Promise<void> {
  for (const [table, column] of Object.entries(SEARCH_COLUMN_BY_TABLE)) {
    await transaction.execute(
      `INSERT INTO ${table} (captureSequence, ${column})
       SELECT copy.sequence, ${column} FROM captures AS original
       JOIN idMap ON oldId = original.id
       JOIN captures AS copy ON copy.id = newId
       JOIN ${table} ON captureSequence = original.sequence
       WHERE original.workspaceId = $originalId`,
      workspaceIds,
    );
  }
}

export async function duplicateWorkspace(transaction: Transaction, id: string): Promise<Workspace> {
  const original = await selectWorkspace(transaction, id);
  if (!original) throw new InvalidRecordError(`Workspace ${id} does not exist`);
  const name = createCopyName(original.name, await selectNameKeys(transaction));
  const copy = await insertWorkspace(transaction, name, original.lastUrl);
  const workspaceIds = { originalId: id, copyId: copy.id };

  await transaction.executeScript(
    'CREATE TEMP TABLE idMap (oldId TEXT PRIMARY KEY ON CONFLICT IGNORE, newId TEXT) WITHOUT ROWID',
  );
  await copyRecords(transaction, workspaceIds);
  await copySearchIndex(transaction, workspaceIds);
  await transaction.executeScript('DROP TABLE idMap');
  await transaction.execute(
    `INSERT INTO readingPositions (workspaceId, url, position)
     SELECT $copyId, url, position FROM readingPositions WHERE workspaceId = $originalId`,
    workspaceIds,
  );
  transaction.markChanged('captures', 'trail', 'sources', 'savedCopies');
  return copy;
}
