import type { Capture } from '../../../../lib/models/capture';
import type { Transaction } from '../database';
import { linkSavedCopies } from '../savedCopies/resolve';
import { indexCaptures } from '../search';
import { BOUND_IDS } from '../statements';
import { storeCaptures } from './store';

type CaptureVersion = Pick<Capture, 'id' | 'updatedAt' | 'savedCopyId'>;

/**
 * The later `updatedAt` wins, and the local capture wins a tie. Linking a saved copy is not an
 * edit, so a link on either side is kept.
 */
export async function mergeCaptures(
  transaction: Transaction,
  records: Capture[],
): Promise<{ addedCount: number; updatedCount: number }> {
  const localRows = await transaction.selectRows<CaptureVersion>(
    `SELECT id, updatedAt, savedCopyId FROM captures WHERE id IN ${BOUND_IDS}`,
    { ids: records.map((record) => record.id) },
  );
  const localById = new Map(localRows.map((row) => [row.id, row]));

  const newerById = new Map<string, Capture>();
  const missingLinks = new Map<string, string>();
  for (const record of records) {
    const current = newerById.get(record.id) ?? localById.get(record.id);
    if (!current || record.updatedAt > current.updatedAt) {
      const savedCopyId = record.savedCopyId ?? current?.savedCopyId ?? null;
      newerById.set(record.id, { ...record, savedCopyId });
    } else if (current.savedCopyId === null && record.savedCopyId !== null) {
      missingLinks.set(record.id, record.savedCopyId);
    }
  }

  const captures = [...newerById.values()];
  await storeCaptures(transaction, captures);
  await indexCaptures(transaction, captures);
  await linkSavedCopies(transaction, missingLinks);
  const updatedCount = captures.filter((capture) => localById.has(capture.id)).length;
  return { addedCount: captures.length - updatedCount, updatedCount };
}
