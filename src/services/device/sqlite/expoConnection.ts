import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { BoundValues, Connection } from './connection';

const MAX_STATEMENT_COUNT = 128;

/** Recently used statements stay prepared, which saves two native calls for each query. */
export function createExpoConnection(database: SQLiteDatabase): Connection {
  const statements = new Map<string, SQLiteStatement>();

  async function finalizeStatement(sql: string): Promise<void> {
    const statement = statements.get(sql);
    statements.delete(sql);
    await statement?.finalizeAsync();
  }

  async function getStatement(sql: string): Promise<SQLiteStatement> {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    // A Map iterates in insertion order, so its first key is the least recently used.
    statements.delete(sql);
    statements.set(sql, statement);
    const [oldestSql] = statements.keys();
    if (oldestSql && statements.size > MAX_STATEMENT_COUNT) await finalizeStatement(oldestSql);
    return statement;
  }

  async function runStatement<Result>(
    sql: string,
    getResult: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = await getStatement(sql);
    try {
      return await getResult(statement);
    } catch (error) {
      // SQLite reports a statement's error a second time when it is reset or finalized.
      await finalizeStatement(sql).catch(() => undefined);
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
