import type { Source } from '../../../../lib/models/source';
import type { Transaction } from '../database';
import type { SqlClient, SqlParameters } from '../sqlClient';
import { upsertRows } from '../statements';

export const SOURCE_COLUMNS = [
  'id',
  'workspaceId',
  'url',
  'hasPageMetadata',
  'citationKey',
  'createdAt',
  'updatedAt',
  'editedFields',
  'metadata',
] as const;

export const STORED_SOURCE_COLUMNS = [...SOURCE_COLUMNS, 'pageKey'] as const;

export const SOURCE_HAS_CAPTURES = 'EXISTS (SELECT 1 FROM captures WHERE sourceId = sources.id)';

export interface SourceRow extends Omit<Source, 'hasPageMetadata' | 'editedFields' | 'metadata'> {
  hasPageMetadata: number;
  editedFields: string;
  metadata: string;
}

export function parseSourceRow(row: SourceRow): Source {
  return {
    id: row.id,
    workspaceId: row.workspaceId,
    url: row.url,
    metadata: JSON.parse(row.metadata),
    hasPageMetadata: row.hasPageMetadata === 1,
    editedFields: JSON.parse(row.editedFields),
    citationKey: row.citationKey,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

export async function selectSources(
  client: SqlClient,
  condition: string,
  parameters: SqlParameters,
): Promise<Source[]> {
  const rows = await client.selectRows<SourceRow>(
    `SELECT ${SOURCE_COLUMNS.join()} FROM sources WHERE ${condition}`,
    parameters,
  );
  return rows.map(parseSourceRow);
}

/** Parsing a URL is slow on Hermes, so the caller passes on the `pageKey` that it already has. */
export type KeyedSource = Source & { pageKey: string };

export async function storeSources(
  transaction: Transaction,
  sources: KeyedSource[],
): Promise<void> {
  if (sources.length === 0) return;
  await upsertRows(transaction, 'sources', STORED_SOURCE_COLUMNS, sources);
  transaction.markChanged('sources');
}
