import type { Transaction } from './database';
import { findExistingIds } from './statements';

/** Returns a function that gives one of `records` its own id, or a new one if `table` has that id. */
export async function createIdAllocator(
  transaction: Transaction,
  table: string,
  records: { id: string }[],
): Promise<(record: { id: string }) => string> {
  const ids = records.map((record) => record.id);
  const usedIds = await findExistingIds(transaction, table, ids);
  return ({ id }) => {
    if (usedIds.has(id)) return transaction.createId();
    usedIds.add(id);
    return id;
  };
}
