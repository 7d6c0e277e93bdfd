import type { DataTopic, Repository } from '../../repository';
import type { SqlClient } from './sqlClient';

export interface DatabaseOptions {
  getCurrentTime(): Date;
  createId(): string;
}

export interface Transaction extends SqlClient {
  /** The ISO time at which the transaction began. */
  now: string;
  createId(): string;
  /** Adds to the topics that subscribers receive after the commit. */
  markChanged(...topics: DataTopic[]): void;
}

/** Runs one operation at a time, so that no query can land inside another's transaction. */
export interface Database extends Pick<Repository, 'subscribe'> {
  runQuery<Result>(operation: (client: SqlClient) => Promise<Result>): Promise<Result>;
  runWrite<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

export async function runTransaction<Result>(
  client: SqlClient,
  operation: () => Promise<Result>,
): Promise<Result> {
  await client.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await client.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error, SQLite may have rolled back already, and ROLLBACK fails.
    await client.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createDatabase(client: SqlClient, options: DatabaseOptions): Database {
  const listeners = new Set<(topics: DataTopic[]) => void>();
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  }

  function notifyListeners(topics: DataTopic[]): void {
    for (const listener of [...listeners]) {
      try {
        listener(topics);
      } catch (error) {
        // The write is committed, so it must not be reported as failed.
        console.error('Repository listener threw', error);
      }
    }
  }

  return {
    runQuery: (operation) => enqueue(() => operation(client)),
    runWrite: (operation) =>
      enqueue(async () => {
        const changedTopics = new Set<DataTopic>();
        const transaction: Transaction = {
          ...client,
          now: options.getCurrentTime().toISOString(),
          createId: options.createId,
          markChanged: (...topics) => topics.forEach((topic) => changedTopics.add(topic)),
        };
        const result = await runTransaction(client, () => operation(transaction));
        if (changedTopics.size > 0) notifyListeners([...changedTopics]);
        return result;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
