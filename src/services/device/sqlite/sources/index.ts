import type { Source } from '../../../../lib/models/source';
import { getPageKey } from '../../../../lib/urls';
import { InvalidRecordError } from '../../../repository/errors';
import type { SourceRepository } from '../../../repository/sources';
import type { Database, Transaction } from '../database';
import { createResultPage, parseCursor } from '../pagination';
import type { SqlClient } from '../sqlClient';
import { advanceTimestamp } from '../statements';
import { applyCorrections, applyPageMetadata } from './metadata';
import {
  parseSourceRow,
  selectSources,
  SOURCE_COLUMNS,
  SOURCE_HAS_CAPTURES,
  type SourceRow,
} from './rows';

type SummaryRow = SourceRow & { sequence: number; captureCount: number };

async function selectSource(client: SqlClient, id: string): Promise<Source | null> {
  const [source] = await selectSources(client, 'id = $id', { id });
  return source ?? null;
}

async function updateSource(
  transaction: Transaction,
  id: string,
  applyChanges: (source: Source) => Source,
): Promise<void> {
  const source = await selectSource(transaction, id);
  if (!source) throw new InvalidRecordError(`Source ${id} does not exist`);
  const { metadata, hasPageMetadata, editedFields } = applyChanges(source);
  await transaction.execute(
    `UPDATE sources SET metadata = $metadata, hasPageMetadata = $hasPageMetadata,
       editedFields = $editedFields, updatedAt = ${advanceTimestamp('updatedAt')}
     WHERE id = $id`,
    { id, metadata, hasPageMetadata, editedFields, now: transaction.now },
  );
  transaction.markChanged('sources');
}

async function setCitationKeys(
  transaction: Transaction,
  keysBySourceId: Record<string, string>,
): Promise<void> {
  // `listSources` hides a source without captures, so the caller cannot know that it holds a key.
  await transaction.execute(
    `UPDATE sources SET citationKey = NULL
     WHERE NOT ${SOURCE_HAS_CAPTURES} AND (workspaceId, citationKey) IN (
       SELECT workspaceId, value FROM json_each($keysBySourceId)
       CROSS JOIN sources ON sources.id = key
     )`,
    { keysBySourceId },
  );
  const changeCount = await transaction.execute(
    `UPDATE sources SET citationKey = value FROM json_each($keysBySourceId)
     WHERE sources.id = key AND citationKey IS NULL`,
    { keysBySourceId },
  );
  if (changeCount > 0) transaction.markChanged('sources');
}

export function createSourceRepository({ runQuery, runWrite }: Database): SourceRepository {
  return {
    getSource: (id) => runQuery((client) => selectSource(client, id)),

    findSource: (workspaceId, url) =>
      runQuery(async (client) => {
        const [source] = await selectSources(
          client,
          'workspaceId = $workspaceId AND pageKey = $pageKey',
          { workspaceId, pageKey: getPageKey(url) },
        );
        return source ?? null;
      }),

    listSources: (workspaceId, { cursor, limit }) =>
      runQuery(async (client) => {
        const rows = await client.selectRows<SummaryRow>(
          `SELECT sequence, ${SOURCE_COLUMNS.join()},
             (SELECT count(*) FROM captures WHERE sourceId = sources.id) AS captureCount
           FROM sources
           WHERE workspaceId = $workspaceId AND (createdAt, sequence) > ($createdAt, $sequence)
             AND ${SOURCE_HAS_CAPTURES}
           ORDER BY createdAt, sequence LIMIT $limit + 1`,
          { workspaceId, limit, ...(parseCursor(cursor) ?? { createdAt: '', sequence: 0 }) },
        );
        return createResultPage(
          rows,
          limit,
          (row) => ({ ...parseSourceRow(row), captureCount: row.captureCount }),
          ({ createdAt, sequence }) => ({ createdAt, sequence }),
        );
      }),

    setPageMetadata: (id, metadata) =>
      runWrite((transaction) =>
        updateSource(transaction, id, (source) => applyPageMetadata(source, metadata)),
      ),

    correctSource: (id, corrections) =>
      runWrite((transaction) =>
        updateSource(transaction, id, (source) => applyCorrections(source, corrections)),
      ),

    setCitationKeys: (keysBySourceId) =>
      runWrite((transaction) => setCitationKeys(transaction, keysBySourceId)),
  };
}
