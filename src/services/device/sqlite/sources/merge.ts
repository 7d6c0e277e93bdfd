import type { Source } from '../../../../lib/models/source';
import { getPageKey } from '../../../../lib/urls';
import type { Transaction } from '../database';
import { createIdAllocator } from '../idAllocator';
import type { SqlClient } from '../sqlClient';
import { BOUND_SCOPED_KEYS, createScopedKey } from '../statements';
import { combineSources } from './metadata';
import { selectSources, storeSources } from './rows';

function getSourceKey({ workspaceId, url }: Source): string {
  return createScopedKey(workspaceId, getPageKey(url));
}

function getScopedCitationKeys(sources: Source[]): string[] {
  return sources.flatMap(({ workspaceId, citationKey }) =>
    citationKey === null ? [] : [createScopedKey(workspaceId, citationKey)],
  );
}

/** Returns a function that gives one of `records` its citation key, or null if that is taken. */
async function createCitationKeyAllocator(
  client: SqlClient,
  records: Source[],
): Promise<(record: Source) => string | null> {
  const owners = await selectSources(client, `(workspaceId, citationKey) IN ${BOUND_SCOPED_KEYS}`, {
    keys: getScopedCitationKeys(records),
  });
  const usedKeys = new Set(getScopedCitationKeys(owners));
  return (record) => {
    const [key] = getScopedCitationKeys([record]);
    if (key === undefined || usedKeys.has(key)) return null;
    usedKeys.add(key);
    return record.citationKey;
  };
}

/** Matches `records` by workspace and page. A local source keeps its id and its citation key. */
export async function mergeSources(transaction: Transaction, records: Source[]): Promise<void> {
  const keyedRecords = records.map((record) => ({ record, key: getSourceKey(record) }));
  const localSources = await selectSources(
    transaction,
    `(workspaceId, pageKey) IN ${BOUND_SCOPED_KEYS}`,
    { keys: keyedRecords.map(({ key }) => key) },
  );
  const localByKey = new Map(localSources.map((source) => [getSourceKey(source), source]));
  const allocateId = await createIdAllocator(transaction, 'sources', records);
  const allocateCitationKey = await createCitationKeyAllocator(transaction, records);

  const mergedByKey = new Map<string, Source>();
  for (const { record, key } of keyedRecords) {
    const local = mergedByKey.get(key) ?? localByKey.get(key);
    const merged = local ? combineSources(local, record) : { ...record, id: allocateId(record) };
    const citationKey = local?.citationKey ?? allocateCitationKey(record);
    mergedByKey.set(key, { ...merged, citationKey });
  }
  await storeSources(transaction, [...mergedByKey.values()]);
}
