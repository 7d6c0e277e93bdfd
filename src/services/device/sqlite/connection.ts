export type SqlValue = string | number | null;

/** Keys include the `$` prefix. A key that the statement does not use is ignored. */
export type BoundValues = Record<string, SqlValue>;

/** One SQLite connection. Calls never overlap. */
export interface Connection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Returns the number of rows that the statement changed. */
  execute(sql: string, values: BoundValues): Promise<number>;
  selectRows<Row>(sql: string, values: BoundValues): Promise<Row[]>;
  close(): Promise<void>;
}
