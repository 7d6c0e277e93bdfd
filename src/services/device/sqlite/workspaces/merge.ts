import type { WorkspaceRecord } from '../../../../lib/models/recordBatch';
import { createImportName, getNameKey } from '../../../../lib/workspaceNames';
import type { Transaction } from '../database';
import { BOUND_IDS } from '../statements';
import {
  parseWorkspaceName,
  selectNameKeys,
  storeWorkspaces,
  WORKSPACE_RECORD_COLUMNS,
} from './rows';

function mergeWorkspace(local: WorkspaceRecord, incoming: WorkspaceRecord): WorkspaceRecord {
  const isRenamed = (incoming.renamedAt ?? '') > (local.renamedAt ?? '');
  const { name, renamedAt } = isRenamed ? incoming : local;
  const { updatedAt } = incoming.updatedAt > local.updatedAt ? incoming : local;
  return { ...local, name, renamedAt, updatedAt };
}

/** Adds a suffix to each name that is taken. No suffix takes the name of a later workspace. */
function resolveNameClashes(
  workspaces: WorkspaceRecord[],
  reservedKeys: Set<string>,
): WorkspaceRecord[] {
  const usedKeys = new Set(reservedKeys);
  const clashingIds = new Set<string>();
  for (const { id, name } of workspaces) {
    const key = getNameKey(name);
    if (usedKeys.has(key)) clashingIds.add(id);
    usedKeys.add(key);
  }
  return workspaces.map((workspace) => {
    if (!clashingIds.has(workspace.id)) return workspace;
    const name = createImportName(workspace.name, usedKeys);
    usedKeys.add(getNameKey(name));
    return { ...workspace, name };
  });
}

/** Returns the number of workspaces that were added. */
export async function mergeWorkspaces(
  transaction: Transaction,
  records: WorkspaceRecord[],
): Promise<number> {
  const localRows = await transaction.selectRows<WorkspaceRecord>(
    `SELECT ${WORKSPACE_RECORD_COLUMNS.join()} FROM workspaces WHERE id IN ${BOUND_IDS}`,
    { ids: records.map((record) => record.id) },
  );
  const localNames = new Map(localRows.map((row) => [row.id, row.name]));
  const mergedById = new Map(localRows.map((row) => [row.id, row]));
  for (const record of records) {
    const incoming = { ...record, name: parseWorkspaceName(record.name) };
    const local = mergedById.get(record.id);
    mergedById.set(record.id, local ? mergeWorkspace(local, incoming) : incoming);
  }

  const merged = [...mergedById.values()];
  const withSameName = merged.filter(({ id, name }) => name === localNames.get(id));
  const withNewName = merged.filter(({ id, name }) => name !== localNames.get(id));
  const ids = withNewName.map((workspace) => workspace.id);
  const reservedKeys = await selectNameKeys(transaction, ids);
  // Releases the old keys, so that two workspaces can swap names. No real key starts with a space.
  await transaction.execute(`UPDATE workspaces SET nameKey = ' ' || id WHERE id IN ${BOUND_IDS}`, {
    ids,
  });
  await storeWorkspaces(transaction, [
    ...withSameName,
    ...resolveNameClashes(withNewName, reservedKeys),
  ]);
  return merged.length - localRows.length;
}
