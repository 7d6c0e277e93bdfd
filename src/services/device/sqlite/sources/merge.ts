import type { Source } from '../../../../lib/models/source';
import { getPageKey } from '../../../../lib/urls';
import type { Transaction } from '../database';
import { createIdAllocator } from '../idAllocator';
import type { SqlClient } from '../sqlClient';
import { BOUND_SCOPED_KEYS, createScopedKey } from '../statements';
import { combineSources } from './metadata';
import { selectSources, storeSources, type KeyedSource } from './rows';

function addPageKey(source: Source): KeyedSource {
  return { ...source, pageKey: getPageKey(source.url) };
}

function getSourceKey({ workspaceId, pageKey }: KeyedSource): string {
  return createScopedKey(workspaceId, pageKey);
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
  const keyedRecords = records.map(addPageKey);
  const localSources = await selectSources(
    transaction,
    `(workspaceId, pageKey) IN ${BOUND_SCOPED_KEYS}`,
    { keys: keyedRecords.map(getSourceKey) },
  );
  const localByKey = new Map(
    localSources.map(addPageKey).map((source) => [getSourceKey(source), source]),
  );
  const allocateId = await createIdAllocator(transaction, 'sources', records);
  const allocateCitationKey = await createCitationKeyAllocator(transaction, records);

  const mergedByKey = new Map<string, KeyedSource>();
  for (const record of keyedRecords) {
    const key = getSourceKey(record);
    const local = mergedByKey.get(key) ?? localByKey.get(key);
    const merged = local ? combineSources(local, record) : { ...record, id: allocateId(record) };
    const citationKey = local?.citationKey ?? allocateCitationKey(record);
    mergedByKey.set(key, { ...merged, pageKey: record.pageKey, citationKey });
  }
  await storeSources(transaction, [...mergedByKey.values()]);
}
