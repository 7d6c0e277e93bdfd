import { MAX_TRAIL_ENTRY_COUNT, type TrailEntry } from '../../../../lib/models/trailEntry';
import type { Transaction } from '../database';
import { createIdAllocator } from '../idAllocator';
import { BOUND_SCOPED_KEYS, createScopedKey, selectValues } from '../statements';
import { enforceTrailCap, SELECT_TRAIL_ENTRIES, storeTrailEntries } from './rows';

type VisitCounter = (local: TrailEntry, incoming: TrailEntry) => number;

function getEntryKey({ workspaceId, url }: TrailEntry): string {
  return createScopedKey(workspaceId, url);
}

function combineEntries(local: TrailEntry, incoming: TrailEntry, visitCount: number): TrailEntry {
  const latest = incoming.lastVisitedAt > local.lastVisitedAt ? incoming : local;
  const { firstVisitedAt } = incoming.firstVisitedAt < local.firstVisitedAt ? incoming : local;
  return { ...latest, id: local.id, firstVisitedAt, visitCount };
}

function hasSameVisits(first: TrailEntry, second: TrailEntry): boolean {
  return (
    first.firstVisitedAt === second.firstVisitedAt &&
    first.lastVisitedAt === second.lastVisitedAt &&
    first.visitCount === second.visitCount
  );
}

/** Matches `records` by workspace and URL. A local entry keeps its id. */
async function mergeEntries(
  transaction: Transaction,
  records: TrailEntry[],
  countVisits: VisitCounter,
): Promise<void> {
  const keyedRecords = records.map((record) => ({ record, key: getEntryKey(record) }));
  const localEntries = await transaction.selectRows<TrailEntry>(
    `${SELECT_TRAIL_ENTRIES} WHERE (workspaceId, url) IN ${BOUND_SCOPED_KEYS}`,
    { keys: keyedRecords.map(({ key }) => key) },
  );
  const localByKey = new Map(localEntries.map((entry) => [getEntryKey(entry), entry]));
  const allocateId = await createIdAllocator(transaction, 'trailEntries', records);

  const changedByKey = new Map<string, TrailEntry>();
  for (const { record, key } of keyedRecords) {
    const local = changedByKey.get(key) ?? localByKey.get(key);
    const merged = local
      ? combineEntries(local, record, countVisits(local, record))
      : { ...record, id: allocateId(record) };
    if (!local || !hasSameVisits(local, merged)) changedByKey.set(key, merged);
  }
  if (changedByKey.size === 0) return;

  await storeTrailEntries(transaction, [...changedByKey.values()]);
  const overfullIds = await selectValues<string>(
    transaction,
    `SELECT id AS value FROM workspaces WHERE trailCount > ${MAX_TRAIL_ENTRY_COUNT}`,
  );
  // Stored entries win a tie, so that merging the same records again changes nothing.
  for (const id of overfullIds) await enforceTrailCap(transaction, id, 'firstInserted');
  transaction.markChanged('workspaces');
}

/** Both sides may have counted the same visits, so the larger count is kept. */
export function importTrailEntries(transaction: Transaction, records: TrailEntry[]): Promise<void> {
  return mergeEntries(transaction, records, (local, incoming) =>
    Math.max(local.visitCount, incoming.visitCount),
  );
}

/** An entry that was recorded after the deletion has a new id, and its visits are added. */
export function restoreTrailEntries(
  transaction: Transaction,
  entries: TrailEntry[],
): Promise<void> {
  return mergeEntries(transaction, entries, (local, deleted) =>
    local.id === deleted.id ? local.visitCount : local.visitCount + deleted.visitCount,
  );
}
