// The part of expo-sqlite that the app calls, over an in-memory SQLite.
import type { BoundValues } from '../../../src/services/device/sqlite/connection';
import { openNodeConnection } from '../../stand-ins/repositoryConnection';
import { DocumentDirectoryPath } from './nativeFileSystem';

export const defaultDatabaseDirectory = `${DocumentDirectoryPath}/SQLite`;

export const openDatabaseAsync = jest.fn(async () => {
  const connection = openNodeConnection();

  async function executeStatement(sql: string, values: BoundValues) {
    const rows = await connection.selectRows(sql, values);
    const [counts] = await connection.selectRows<object>('SELECT changes() AS changes', {});
    return { ...counts, getAllAsync: async () => rows };
  }

  return {
    execAsync: connection.executeScript,
    closeAsync: connection.close,
    prepareAsync: async (sql: string) => ({
      executeAsync: (values: BoundValues) => executeStatement(sql, values),
      finalizeAsync: async () => undefined,
    }),
  };
});
