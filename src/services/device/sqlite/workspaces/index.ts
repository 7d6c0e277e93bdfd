import type { CaptureCounts } from '../../../../lib/models/capture';
import type { Workspace } from '../../../../lib/models/workspace';
import { removeCredentials } from '../../../../lib/urls';
import { getNameKey } from '../../../../lib/workspaceNames';
import { DATA_TOPICS } from '../../../repository';
import { DuplicateNameError, InvalidRecordError } from '../../../repository/errors';
import type { WorkspaceRepository } from '../../../repository/workspaces';
import type { Database } from '../database';
import type { SqlClient } from '../sqlClient';
import { advanceTimestamp } from '../statements';
import { duplicateWorkspace } from './duplicate';
import {
  CAPTURE_COUNT_COLUMNS,
  insertWorkspace,
  parseWorkspaceName,
  selectWorkspace,
  WORKSPACE_COLUMNS,
} from './rows';

type SummaryRow = Workspace & CaptureCounts & { trailCount: number };

/** Returns `name` as it is stored. Rejects when a workspace other than `ownId` has that name. */
async function parseUnusedName(
  client: SqlClient,
  name: string,
  ownId: string | null,
): Promise<string> {
  const parsedName = parseWorkspaceName(name);
  const owner = await client.selectRow<{ id: string }>(
    'SELECT id FROM workspaces WHERE nameKey = $nameKey AND id IS NOT $ownId',
    { nameKey: getNameKey(parsedName), ownId },
  );
  if (owner) throw new DuplicateNameError(`Workspace ${owner.id} has the same name key`);
  return parsedName;
}

export function createWorkspaceRepository({ runQuery, runWrite }: Database): WorkspaceRepository {
  return {
    listWorkspaces: () =>
      runQuery(async (client) => {
        const rows = await client.selectRows<SummaryRow>(
          `SELECT ${WORKSPACE_COLUMNS.join()}, ${CAPTURE_COUNT_COLUMNS}, trailCount
           FROM workspaces ORDER BY updatedAt DESC, sequence DESC`,
        );
        return rows.map(({ insight, source_fact, question, action, ...workspace }) => ({
          ...workspace,
          captureCounts: { insight, source_fact, question, action },
        }));
      }),

    getWorkspace: (id) => runQuery((client) => selectWorkspace(client, id)),

    createWorkspace: (name) =>
      runWrite(async (transaction) =>
        insertWorkspace(transaction, await parseUnusedName(transaction, name, null), null),
      ),

    renameWorkspace: (id, name) =>
      runWrite(async (transaction) => {
        const workspace = await selectWorkspace(transaction, id);
        if (!workspace) throw new InvalidRecordError(`Workspace ${id} does not exist`);
        const newName = await parseUnusedName(transaction, name, id);
        if (newName === workspace.name) return;
        await transaction.execute(
          `UPDATE workspaces SET name = $newName, nameKey = $nameKey, updatedAt = $now,
             renamedAt = ${advanceTimestamp('renamedAt')}
           WHERE id = $id`,
          { id, newName, nameKey: getNameKey(newName), now: transaction.now },
        );
        transaction.markChanged('workspaces');
      }),

    duplicateWorkspace: (id) => runWrite((transaction) => duplicateWorkspace(transaction, id)),

    deleteWorkspace: (id) =>
      runWrite(async (transaction) => {
        // Captures go first. The cascade would otherwise rewrite each one to clear `savedCopyId`.
        await transaction.execute('DELETE FROM captures WHERE workspaceId = $id', { id });
        await transaction.execute('DELETE FROM workspaces WHERE id = $id', { id });
        transaction.markChanged(...DATA_TOPICS);
      }),

    setLastUrl: (id, url) =>
      runWrite(async (transaction) => {
        const changeCount = await transaction.execute(
          'UPDATE workspaces SET lastUrl = $url WHERE id = $id AND lastUrl IS NOT $url',
          { id, url: url && removeCredentials(url) },
        );
        if (changeCount > 0) transaction.markChanged('workspaces');
      }),
  };
}
