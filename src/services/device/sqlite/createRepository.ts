import { DATA_TOPICS, type Repository } from '../../repository';
import { createCaptureRepository } from './captures';
import type { Connection } from './connection';
import { createDatabase, type Database, type DatabaseOptions } from './database';
import { createDraftRepository } from './drafts';
import { migrateDatabase, readSupportedVersion, recreateSchema } from './migrations';
import { createSavedCopyRepository } from './savedCopies';
import { selectSettings, updateSettings } from './settings';
import { createSourceRepository } from './sources';
import { createSqlClient } from './sqlClient';
import { createTrailRepository } from './trail';
import { exportRecords } from './transfer/exportRecords';
import { importRecords } from './transfer/importRecords';
import { createWorkspaceRepository } from './workspaces';

/** Applies to a new file. Rows are large, and larger pages save file operations in bulk writes. */
const PAGE_BYTES = 16 * 1024;
const PAGE_CACHE_KIBIBYTES = 32 * 1024;

// None of these writes to the file. The journal mode stays at its default, DELETE: unlike a
// write-ahead log, that journal keeps no deleted text after a commit. In that mode, only
// `synchronous = EXTRA` makes a commit survive a power loss.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA synchronous = EXTRA;
  PRAGMA page_size = ${PAGE_BYTES};
  PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES};`;

async function deleteAll({ runQuery, runWrite }: Database): Promise<void> {
  await runWrite(async (transaction) => {
    await recreateSchema(transaction);
    transaction.markChanged(...DATA_TOPICS);
  });
  // VACUUM cannot run inside a transaction.
  await runQuery((client) => client.executeScript('VACUUM'));
}

/** Configures and migrates the database behind `connection`. Closes `connection` on failure. */
export async function createRepository(
  connection: Connection,
  options: DatabaseOptions,
): Promise<Repository> {
  const client = createSqlClient(connection);
  try {
    // The version comes first, because some pragmas fail on a schema that this SQLite cannot parse.
    const version = await readSupportedVersion(client);
    await client.executeScript(CONNECTION_PRAGMAS);
    await migrateDatabase(client, version);
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
  }

  const database = createDatabase(client, options);
  const { runQuery, runWrite, subscribe } = database;
  return {
    ...createWorkspaceRepository(database),
    ...createCaptureRepository(database),
    ...createDraftRepository(database),
    ...createTrailRepository(database),
    ...createSourceRepository(database),
    ...createSavedCopyRepository(database),
    exportRecords: (workspaceId, consumeBatch) =>
      runQuery((queuedClient) => exportRecords(queuedClient, workspaceId, consumeBatch)),
    importRecords: (produceBatches) =>
      runWrite((transaction) => importRecords(transaction, produceBatches)),
    getSettings: async () => (await runQuery(selectSettings)).settings,
    setSettings: (changes) => runWrite((transaction) => updateSettings(transaction, changes)),
    deleteAll: () => deleteAll(database),
    subscribe,
  };
}
