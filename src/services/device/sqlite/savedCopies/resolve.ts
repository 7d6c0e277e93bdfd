import type { Capture } from '../../../../lib/models/capture';
import type { SavedCopy } from '../../../../lib/models/savedCopy';
import type { Transaction } from '../database';
import { BOUND_IDS, createScopedKey } from '../statements';
import { insertSavedCopies, SELECT_SAVED_COPIES } from './rows';

function getCopyKey({ workspaceId, fileId, url }: SavedCopy): string {
  return createScopedKey(workspaceId, `${fileId} ${url}`);
}

/**
 * Returns `captures` with each `savedCopyId` valid in the capture's own workspace. The id of a
 * missing copy becomes null. A copy from another workspace gets a row here that shares its file.
 */
export async function resolveSavedCopies(
  transaction: Transaction,
  captures: Capture[],
): Promise<Capture[]> {
  const ids = [...new Set(captures.flatMap((capture) => capture.savedCopyId ?? []))];
  if (ids.length === 0) return captures;
  const copies = await transaction.selectRows<SavedCopy>(
    `${SELECT_SAVED_COPIES}
     WHERE fileId IN (SELECT fileId FROM savedCopies WHERE id IN ${BOUND_IDS})`,
    { ids },
  );
  const copiesById = new Map(copies.map((copy) => [copy.id, copy]));
  const idsByKey = new Map(copies.map((copy) => [getCopyKey(copy), copy.id]));
  const newCopies: SavedCopy[] = [];

  function resolveId({ savedCopyId, workspaceId }: Capture): string | null {
    const copy = savedCopyId === null ? undefined : copiesById.get(savedCopyId);
    if (!copy) return null;
    if (copy.workspaceId === workspaceId) return copy.id;
    const key = getCopyKey({ ...copy, workspaceId });
    let id = idsByKey.get(key);
    if (id === undefined) {
      id = transaction.createId();
      idsByKey.set(key, id);
      newCopies.push({ ...copy, id, workspaceId });
    }
    return id;
  }

  const resolved = captures.map((capture) => ({ ...capture, savedCopyId: resolveId(capture) }));
  await insertSavedCopies(transaction, newCopies);
  return resolved;
}
