import { NewerDatabaseError } from '../../../repository/errors';
import { runTransaction } from '../database';
import type { SqlClient } from '../sqlClient';
import { createInitialSchema } from './001-initialSchema';

/** The migration at index `n` turns version `n` into `n + 1`. Never edit a released one. */
const MIGRATIONS: ((client: SqlClient) => Promise<void>)[] = [createInitialSchema];

export const LATEST_VERSION = MIGRATIONS.length;

/** Returns the schema version, which is 0 for a new file, or rejects with `NewerDatabaseError`. */
export async function readSupportedVersion(client: SqlClient): Promise<number> {
  const row = await client.selectRow<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > LATEST_VERSION) {
    throw new NewerDatabaseError(`Database version ${version} is above ${LATEST_VERSION}`);
  }
  return version;
}

/** Applies each migration above `version`, with its version number, in a transaction of its own. */
export async function migrateDatabase(client: SqlClient, version: number): Promise<void> {
  for (const [index, applyMigration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await runTransaction(client, async () => {
      await applyMigration(client);
      await client.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/** Replaces every table with an empty one, which is much faster than deleting row by row. */
export async function recreateSchema(client: SqlClient): Promise<void> {
  // A table is created after those it references, so in this order no drop has to cascade.
  const tables = await client.selectRows<{ name: string }>(
    `SELECT name FROM sqlite_schema
     WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY rowid DESC`,
  );
  await client.executeScript(tables.map(({ name }) => `DROP TABLE ${name};`).join(''));
  for (const applyMigration of MIGRATIONS) await applyMigration(client);
}
