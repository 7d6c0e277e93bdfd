import { MAX_TRAIL_ENTRY_COUNT, type TrailEntry } from '../../../../lib/models/trailEntry';
import { parseSearchTerms } from '../../../../lib/search/searchTerms';
import { getDomain, normalizeUrl, removeCredentials } from '../../../../lib/urls';
import { MAX_TITLE_LENGTH } from '../../../../protocol/constants';
import { truncateText } from '../../../../protocol/truncateText';
import type { TrailRepository, Visit } from '../../../repository/trail';
import type { Database, Transaction } from '../database';
import { CONTAINS_ALL_TERMS } from '../search';
import type { SqlClient } from '../sqlClient';
import { filterByExistingWorkspace, selectWorkspace, touchWorkspaces } from '../workspaces/rows';
import { restoreTrailEntries } from './merge';
import { enforceTrailCap, SELECT_TRAIL_ENTRIES, storeTrailEntries } from './rows';

function getVisitTitle(visit: Visit): string {
  return truncateText(visit.title.trim(), MAX_TITLE_LENGTH);
}

function selectEntry(
  client: SqlClient,
  workspaceId: string,
  url: string,
): Promise<TrailEntry | null> {
  return client.selectRow(
    `${SELECT_TRAIL_ENTRIES} WHERE workspaceId = $workspaceId AND url = $url`,
    { workspaceId, url },
  );
}

async function recordVisit(
  transaction: Transaction,
  workspaceId: string,
  visit: Visit,
): Promise<void> {
  // A page can finish loading after its workspace has been deleted.
  if (!(await selectWorkspace(transaction, workspaceId))) return;
  const url = normalizeUrl(visit.url);
  const previous = await selectEntry(transaction, workspaceId, url);
  const entry: TrailEntry = {
    id: previous?.id ?? transaction.createId(),
    workspaceId,
    url,
    visitedUrl: removeCredentials(visit.url),
    title: getVisitTitle(visit) || previous?.title || getDomain(url),
    firstVisitedAt: previous?.firstVisitedAt ?? transaction.now,
    lastVisitedAt: transaction.now,
    visitCount: (previous?.visitCount ?? 0) + 1,
  };
  // Reinserting gives the entry the highest `sequence`, which orders visits within a millisecond.
  await transaction.execute('DELETE FROM trailEntries WHERE id = $id', { id: entry.id });
  await storeTrailEntries(transaction, [entry]);
  await enforceTrailCap(transaction, workspaceId, 'lastInserted');
  await touchWorkspaces(transaction, [entry]);
}

/** Deletes the entries whose `column` equals `value`, and returns them in insertion order. */
async function deleteEntries(
  transaction: Transaction,
  column: 'id' | 'workspaceId',
  value: string,
): Promise<TrailEntry[]> {
  const entries = await transaction.selectRows<TrailEntry>(
    `${SELECT_TRAIL_ENTRIES} WHERE ${column} = $value ORDER BY sequence`,
    { value },
  );
  if (entries.length === 0) return [];
  await transaction.execute(`DELETE FROM trailEntries WHERE ${column} = $value`, { value });
  await touchWorkspaces(transaction, entries);
  transaction.markChanged('trail');
  return entries;
}

export function createTrailRepository({ runQuery, runWrite }: Database): TrailRepository {
  return {
    upsertTrail: (workspaceId, visit) =>
      runWrite((transaction) => recordVisit(transaction, workspaceId, visit)),

    setTrailTitle: (workspaceId, visit) =>
      runWrite(async (transaction) => {
        const title = getVisitTitle(visit);
        const entry = await selectEntry(transaction, workspaceId, normalizeUrl(visit.url));
        if (!entry || title === '' || title === entry.title) return;
        await storeTrailEntries(transaction, [{ ...entry, title }]);
      }),

    listTrail: (workspaceId, searchText, limit = MAX_TRAIL_ENTRY_COUNT) =>
      runQuery((client) =>
        client.selectRows<TrailEntry>(
          `${SELECT_TRAIL_ENTRIES} WHERE workspaceId = $workspaceId AND ${CONTAINS_ALL_TERMS}
           ORDER BY lastVisitedAt DESC, sequence DESC LIMIT $limit`,
          { workspaceId, terms: parseSearchTerms(searchText), limit },
        ),
      ),

    deleteTrailEntry: (id) => runWrite((transaction) => deleteEntries(transaction, 'id', id)),

    clearTrail: (workspaceId) =>
      runWrite((transaction) => deleteEntries(transaction, 'workspaceId', workspaceId)),

    restoreTrailEntries: (deletedEntries) =>
      runWrite(async (transaction) => {
        const entries = await filterByExistingWorkspace(transaction, deletedEntries);
        await restoreTrailEntries(transaction, entries);
        await touchWorkspaces(transaction, entries);
      }),

    getReadingPosition: (workspaceId, url) =>
      runQuery(async (client) => {
        const row = await client.selectRow<{ position: number }>(
          'SELECT position FROM readingPositions WHERE workspaceId = $workspaceId AND url = $url',
          { workspaceId, url: normalizeUrl(url) },
        );
        return row?.position ?? null;
      }),

    // No topic: the position is written while scrolling and read only when a document opens.
    setReadingPosition: (workspaceId, url, position) =>
      runWrite(async (transaction) => {
        await transaction.execute(
          `REPLACE INTO readingPositions (workspaceId, url, position)
           SELECT id, $url, $position FROM workspaces WHERE id = $workspaceId`,
          { workspaceId, url: normalizeUrl(url), position },
        );
      }),
  };
}
