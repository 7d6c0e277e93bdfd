import { StorageError } from '../../repository/errors';
import type { BoundValues, Connection, SqlValue } from './connection';
import { sanitizeText, stringifySanitized } from './sanitizeText';

/** The key `id` binds `$id`. A boolean is bound as 0 or 1, and an array or object as JSON. */
export type SqlParameters = Record<string, SqlValue | boolean | object>;

/** A connection that encodes parameters and rejects only with `StorageError`. */
export interface SqlClient {
  executeScript(sql: string): Promise<void>;
  /** Returns the number of rows that the statement changed. */
  execute(sql: string, parameters?: SqlParameters): Promise<number>;
  selectRows<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]>;
  selectRow<Row>(sql: string, parameters?: SqlParameters): Promise<Row | null>;
}

export function throwStorageError(cause: unknown): never {
  throw new StorageError(cause instanceof Error ? cause.message : String(cause), { cause });
}

function encodeValue(value: SqlParameters[string]): SqlValue {
  if (typeof value === 'string') return sanitizeText(value);
  if (typeof value === 'boolean') return Number(value);
  if (typeof value === 'number' || value === null) return value;
  return stringifySanitized(value);
}

function encodeParameters(parameters: SqlParameters = {}): BoundValues {
  return Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [`$${name}`, encodeValue(value)]),
  );
}

export function createSqlClient(connection: Connection): SqlClient {
  function selectRows<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]> {
    return connection.selectRows<Row>(sql, encodeParameters(parameters)).catch(throwStorageError);
  }

  return {
    executeScript: (sql) => connection.executeScript(sql).catch(throwStorageError),
    execute: (sql, parameters) =>
      connection.execute(sql, encodeParameters(parameters)).catch(throwStorageError),
    selectRows,
    selectRow: async <Row>(sql: string, parameters?: SqlParameters) =>
      (await selectRows<Row>(sql, parameters))[0] ?? null,
  };
}
