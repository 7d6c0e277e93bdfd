import type { SavedCopy } from '../../../../lib/models/savedCopy';
import { getPageKey, parseLocalFileUrl } from '../../../../lib/urls';
import type { Transaction } from '../database';
import { findExistingIds, upsertRows } from '../statements';

export const SAVED_COPY_COLUMNS = [
  'id',
  'workspaceId',
  'url',
  'title',
  'format',
  'fileId',
  'byteCount',
  'savedAt',
] as const;

export const STORED_SAVED_COPY_COLUMNS = [...SAVED_COPY_COLUMNS, 'pageKey', 'isLocalFile'] as const;

export const SELECT_SAVED_COPIES = `SELECT ${SAVED_COPY_COLUMNS.join()} FROM savedCopies`;

export const SAVED_COPY_HAS_CAPTURES =
  'EXISTS (SELECT 1 FROM captures WHERE savedCopyId = savedCopies.id)';

/** A saved copy is immutable, so one whose id exists is skipped. */
export async function insertSavedCopies(
  transaction: Transaction,
  copies: SavedCopy[],
): Promise<void> {
  if (copies.length === 0) return;
  const ids = copies.map((copy) => copy.id);
  const existingIds = await findExistingIds(transaction, 'savedCopies', ids);
  const rows = copies
    .filter((copy) => !existingIds.has(copy.id))
    .map((copy) => ({
      ...copy,
      pageKey: getPageKey(copy.url),
      isLocalFile: parseLocalFileUrl(copy.url) !== null,
    }));
  await upsertRows(transaction, 'savedCopies', STORED_SAVED_COPY_COLUMNS, rows);
  if (rows.length > 0) transaction.markChanged('savedCopies');
}
