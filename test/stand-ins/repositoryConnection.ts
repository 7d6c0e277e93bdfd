import { Database } from 'node-sqlite3-wasm';

import type { BoundValues, Connection } from '../../src/services/device/sqlite/connection';

/** Drops unused keys, which expo-sqlite ignores and node-sqlite3-wasm rejects. */
function pickUsedValues(sql: string, values: BoundValues): BoundValues {
  const usedValues: BoundValues = {};
  for (const name of sql.match(/\$\w+/g) ?? []) {
    const value = values[name];
    if (value === undefined) throw new Error(`Parameter ${name} has no value`);
    usedValues[name] = value;
  }
  return usedValues;
}

/** Opens real SQLite in Node, in memory unless `filePath` is given. */
export function openNodeConnection(filePath?: string): Connection {
  const database = new Database(filePath);
  // This build enables foreign keys by default, and expo-sqlite does not.
  database.exec('PRAGMA foreign_keys = OFF');
  return {
    executeScript: async (sql) => database.exec(sql),
    execute: async (sql, values) => database.run(sql, pickUsedValues(sql, values)).changes,
    selectRows: async <Row>(sql: string, values: BoundValues) =>
      database.all(sql, pickUsedValues(sql, values)) as Row[],
    close: async () => database.close(),
  };
}
