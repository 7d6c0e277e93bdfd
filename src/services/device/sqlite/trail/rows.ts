import { MAX_TRAIL_ENTRY_COUNT, type TrailEntry } from '../../../../lib/models/trailEntry';
import { foldText } from '../../../../lib/search/foldText';
import { decodePathSegment } from '../../../../lib/urls';
import type { Transaction } from '../database';
import type { SqlClient } from '../sqlClient';
import { upsertRows } from '../statements';

export const TRAIL_COLUMNS = [
  'id',
  'workspaceId',
  'url',
  'visitedUrl',
  'title',
  'firstVisitedAt',
  'lastVisitedAt',
  'visitCount',
] as const;

export const STORED_TRAIL_COLUMNS = [...TRAIL_COLUMNS, 'foldedText'] as const;

export const SELECT_TRAIL_ENTRIES = `SELECT ${TRAIL_COLUMNS.join()} FROM trailEntries`;

/** The URL is searchable as it is pasted and as it is read, which is percent-decoded. */
function getFoldedText({ title, visitedUrl }: TrailEntry): string {
  return [...new Set([title, visitedUrl, decodePathSegment(visitedUrl)])].map(foldText).join('\n');
}

export async function storeTrailEntries(
  transaction: Transaction,
  entries: TrailEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map((entry) => ({ ...entry, foldedText: getFoldedText(entry) }));
  await upsertRows(transaction, 'trailEntries', STORED_TRAIL_COLUMNS, rows);
  transaction.markChanged('trail');
}

/** Deletes the oldest entries above the cap. `tieWinner` decides between equal visit times. */
export async function enforceTrailCap(
  client: SqlClient,
  workspaceId: string,
  tieWinner: 'firstInserted' | 'lastInserted',
): Promise<void> {
  await client.execute(
    `DELETE FROM trailEntries WHERE sequence IN (
       SELECT sequence FROM trailEntries WHERE workspaceId = $workspaceId
       ORDER BY lastVisitedAt DESC, sequence ${tieWinner === 'lastInserted' ? 'DESC' : 'ASC'}
       LIMIT -1 OFFSET ${MAX_TRAIL_ENTRY_COUNT}
     )`,
    { workspaceId },
  );
}
