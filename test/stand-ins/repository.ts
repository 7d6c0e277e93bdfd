import { randomUUID } from 'node:crypto';

import type { Connection } from '../../src/services/device/sqlite/connection';
import { createRepository } from '../../src/services/device/sqlite/createRepository';
import type { DatabaseOptions } from '../../src/services/device/sqlite/database';
import type { Repository } from '../../src/services/repository';
import { openNodeConnection } from './repositoryConnection';

export interface MemoryRepository extends Repository {
  /** While true, each write fails at its commit, rolls back and rejects with `StorageError`. */
  setWritesFailing(isFailing: boolean): void;
  /** Frees the database's memory, which is not garbage-collected. */
  close(): Promise<void>;
}

/** The app's own repository over an in-memory SQLite database. */
export async function createMemoryRepository({
  getCurrentTime = () => new Date(),
  createId = randomUUID,
}: Partial<DatabaseOptions> = {}): Promise<MemoryRepository> {
  const connection = openNodeConnection();
  let areWritesFailing = false;
  const failingConnection: Connection = {
    ...connection,
    async executeScript(sql) {
      if (areWritesFailing && sql === 'COMMIT') throw new Error('database or disk is full');
      await connection.executeScript(sql);
    },
  };
  return {
    ...(await createRepository(failingConnection, { getCurrentTime, createId })),
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
    close: connection.close,
  };
}
