import type { WorkspaceRecord } from '../../../../lib/models/recordBatch';
import type { SavedCopy } from '../../../../lib/models/savedCopy';
import type { TrailEntry } from '../../../../lib/models/trailEntry';
import type { BatchConsumer } from '../../../repository/transfer';
import { CAPTURE_COLUMNS, parseCaptureRow, type CaptureRow } from '../captures/rows';
import { SAVED_COPY_COLUMNS, SAVED_COPY_HAS_CAPTURES } from '../savedCopies/rows';
import { selectSettings } from '../settings';
import {
  parseSourceRow,
  SOURCE_COLUMNS,
  SOURCE_HAS_CAPTURES,
  type SourceRow,
} from '../sources/rows';
import type { SqlClient } from '../sqlClient';
import { BOUND_IDS, selectSequenceBatches } from '../statements';
import { TRAIL_COLUMNS } from '../trail/rows';
import { WORKSPACE_RECORD_COLUMNS } from '../workspaces/rows';

interface TableQuery {
  table: string;
  columns: readonly string[];
  workspaceColumn?: string;
  condition?: string;
}

/**
 * Rows are exported in insertion order, which an import reproduces. Sources and saved copies of
 * deleted captures are left out, so that a shared file does not reveal them.
 */
export async function exportRecords(
  client: SqlClient,
  workspaceId: string | null,
  consumeBatch: BatchConsumer,
): Promise<void> {
  async function exportTable<Row>(
    { table, columns, workspaceColumn = 'workspaceId', condition = 'true' }: TableQuery,
    consumeRows: (rows: Row[]) => Promise<void>,
  ): Promise<void> {
    const scope = workspaceId === null ? 'true' : `${workspaceColumn} = $workspaceId`;
    const batches = await selectSequenceBatches(client, table, `${scope} AND (${condition})`, {
      workspaceId,
    });
    const sql = `SELECT ${columns.join()} FROM ${table}
      WHERE sequence IN ${BOUND_IDS} ORDER BY sequence`;
    for (const ids of batches) await consumeRows(await client.selectRows<Row>(sql, { ids }));
  }

  await exportTable<WorkspaceRecord>(
    { table: 'workspaces', columns: WORKSPACE_RECORD_COLUMNS, workspaceColumn: 'id' },
    (records) => consumeBatch({ kind: 'workspaces', records }),
  );
  await exportTable<SavedCopy>(
    {
      table: 'savedCopies',
      columns: SAVED_COPY_COLUMNS,
      condition: `isLocalFile OR ${SAVED_COPY_HAS_CAPTURES}`,
    },
    (records) => consumeBatch({ kind: 'savedCopies', records }),
  );
  await exportTable<SourceRow>(
    { table: 'sources', columns: SOURCE_COLUMNS, condition: SOURCE_HAS_CAPTURES },
    (rows) => consumeBatch({ kind: 'sources', records: rows.map(parseSourceRow) }),
  );
  await exportTable<Omit<CaptureRow, 'sequence'>>(
    { table: 'captures', columns: CAPTURE_COLUMNS },
    (rows) => consumeBatch({ kind: 'captures', records: rows.map(parseCaptureRow) }),
  );
  await exportTable<TrailEntry>({ table: 'trailEntries', columns: TRAIL_COLUMNS }, (records) =>
    consumeBatch({ kind: 'trail', records }),
  );
  if (workspaceId === null) {
    const { settings, updatedAt } = await selectSettings(client);
    await consumeBatch({ kind: 'settings', records: [{ ...settings, updatedAt }] });
  }
}
