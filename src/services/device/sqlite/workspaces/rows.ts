import * as v from 'valibot';

import type { WorkspaceRecord } from '../../../../lib/models/recordBatch';
import type { Workspace } from '../../../../lib/models/workspace';
import { getNameKey, workspaceNameSchema } from '../../../../lib/workspaceNames';
import { InvalidRecordError } from '../../../repository/errors';
import type { Transaction } from '../database';
import { sanitizeText } from '../sanitizeText';
import type { SqlClient } from '../sqlClient';
import { BOUND_IDS, findExistingIds, selectValues, upsertRows } from '../statements';

export const WORKSPACE_COLUMNS = ['id', 'name', 'createdAt', 'updatedAt', 'lastUrl'] as const;
export const WORKSPACE_RECORD_COLUMNS = [...WORKSPACE_COLUMNS, 'renamedAt'] as const;

/** Selects a workspace's counters as `CaptureCounts`. */
export const CAPTURE_COUNT_COLUMNS = `insightCount AS insight, sourceFactCount AS source_fact,
  questionCount AS question, actionCount AS "action"`;

/** Returns `name` as it is stored, or throws `InvalidRecordError`. */
export function parseWorkspaceName(name: string): string {
  const result = v.safeParse(workspaceNameSchema, sanitizeText(name));
  if (result.success) return result.output;
  throw new InvalidRecordError(`Invalid workspace name: ${result.issues[0].message}`);
}

export function selectWorkspace(client: SqlClient, id: string): Promise<Workspace | null> {
  return client.selectRow(`SELECT ${WORKSPACE_COLUMNS.join()} FROM workspaces WHERE id = $id`, {
    id,
  });
}

/** Returns the name keys of all workspaces except those in `excludedIds`. */
export async function selectNameKeys(
  client: SqlClient,
  excludedIds: string[] = [],
): Promise<Set<string>> {
  const sql = `SELECT nameKey AS value FROM workspaces WHERE id NOT IN ${BOUND_IDS}`;
  return new Set(await selectValues<string>(client, sql, { ids: excludedIds }));
}

export async function storeWorkspaces(
  transaction: Transaction,
  workspaces: WorkspaceRecord[],
): Promise<void> {
  if (workspaces.length === 0) return;
  const rows = workspaces.map((workspace) => ({
    ...workspace,
    nameKey: getNameKey(workspace.name),
  }));
  await upsertRows(transaction, 'workspaces', [...WORKSPACE_RECORD_COLUMNS, 'nameKey'], rows);
  transaction.markChanged('workspaces');
}

export async function insertWorkspace(
  transaction: Transaction,
  name: string,
  lastUrl: string | null,
): Promise<Workspace> {
  const { now } = transaction;
  const workspace = { id: transaction.createId(), name, createdAt: now, updatedAt: now, lastUrl };
  await storeWorkspaces(transaction, [{ ...workspace, renamedAt: null }]);
  return workspace;
}

function getWorkspaceIds(records: { workspaceId: string }[]): string[] {
  return [...new Set(records.map((record) => record.workspaceId))];
}

/** Sets `updatedAt` on the workspaces that `records` belong to. */
export async function touchWorkspaces(
  transaction: Transaction,
  records: { workspaceId: string }[],
): Promise<void> {
  const changeCount = await transaction.execute(
    `UPDATE workspaces SET updatedAt = $now WHERE id IN ${BOUND_IDS}`,
    { ids: getWorkspaceIds(records), now: transaction.now },
  );
  if (changeCount > 0) transaction.markChanged('workspaces');
}

/** Returns those of `records` whose workspace exists. */
export async function filterByExistingWorkspace<Item extends { workspaceId: string }>(
  client: SqlClient,
  records: Item[],
): Promise<Item[]> {
  const existingIds = await findExistingIds(client, 'workspaces', getWorkspaceIds(records));
  return records.filter((record) => existingIds.has(record.workspaceId));
}
