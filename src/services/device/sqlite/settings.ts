import type { SettingsRecord } from '../../../lib/models/recordBatch';
import { DEFAULT_SETTINGS, type Settings } from '../../../lib/models/settings';
import { StorageError } from '../../repository/errors';
import type { Transaction } from './database';
import type { SqlClient } from './sqlClient';
import { advanceTimestamp } from './statements';

interface SettingsRow extends Pick<SettingsRecord, 'lastWorkspaceId' | 'updatedAt'> {
  /** JSON of the other settings. A missing key has its default value. */
  preferences: string;
}

export async function selectSettings(
  client: SqlClient,
): Promise<{ settings: Settings; updatedAt: string | null }> {
  const row = await client.selectRow<SettingsRow>(
    'SELECT preferences, lastWorkspaceId, updatedAt FROM settings',
  );
  if (!row) throw new StorageError('The settings table has no row');
  const { preferences, lastWorkspaceId, updatedAt } = row;
  const settings = { ...DEFAULT_SETTINGS, ...JSON.parse(preferences), lastWorkspaceId };
  return { settings, updatedAt };
}

/** Stores null when the workspace `id` does not exist. */
async function setLastWorkspaceId(transaction: Transaction, id: string | null): Promise<void> {
  const changeCount = await transaction.execute(
    `UPDATE settings SET lastWorkspaceId = (SELECT id FROM workspaces WHERE id = $id)
     WHERE lastWorkspaceId IS NOT $id`,
    { id },
  );
  if (changeCount > 0) transaction.markChanged('settings');
}

export async function updateSettings(
  transaction: Transaction,
  { lastWorkspaceId, ...preferences }: Partial<Settings>,
): Promise<void> {
  if (lastWorkspaceId !== undefined) await setLastWorkspaceId(transaction, lastWorkspaceId);
  if (Object.keys(preferences).length === 0) return;
  await transaction.execute(
    `UPDATE settings SET preferences = json_patch(preferences, $preferences),
       updatedAt = ${advanceTimestamp('updatedAt')}`,
    { preferences, now: transaction.now },
  );
  transaction.markChanged('settings');
}

/** The later preferences win. `lastWorkspaceId` is taken only when there is none. */
export async function mergeSettings(
  transaction: Transaction,
  { lastWorkspaceId, updatedAt, ...preferences }: SettingsRecord,
): Promise<void> {
  const local = await selectSettings(transaction);
  if (local.settings.lastWorkspaceId === null) {
    await setLastWorkspaceId(transaction, lastWorkspaceId);
  }
  if ((updatedAt ?? '') <= (local.updatedAt ?? '')) return;
  await transaction.execute(
    'UPDATE settings SET preferences = $preferences, updatedAt = $updatedAt',
    { preferences, updatedAt },
  );
  transaction.markChanged('settings');
}
