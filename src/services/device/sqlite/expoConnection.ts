import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { BoundValues, Connection } from './connection';

/** Statements stay prepared, which saves two native calls for each query. */
export async function openExpoConnection(fileName: string): Promise<Connection> {
  const database = await openDatabaseAsync(fileName);
  const statements = new Map<string, SQLiteStatement>();

  async function runStatement<Result>(
    sql: string,
    getResult: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.set(sql, statement);
    try {
      return await getResult(statement);
    } catch (error) {
      // SQLite reports a statement's error a second time when it is reset or finalized.
      statements.delete(sql);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    executeScript: (sql) => database.execAsync(sql),
    execute: (sql, values) =>
      runStatement(sql, async (statement) => (await statement.executeAsync(values)).changes),
    selectRows: <Row>(sql: string, values: BoundValues) =>
      runStatement(sql, async (statement) =>
        (await statement.executeAsync<Row>(values)).getAllAsync(),
      ),
    async close() {
      for (const statement of statements.values()) await statement.finalizeAsync();
      await database.closeAsync();
    },
  };
}
