import type { Capture } from '../../../../lib/models/capture';
import type { SavedCopy } from '../../../../lib/models/savedCopy';
import type { Transaction } from '../database';
import { BOUND_IDS, createScopedKey } from '../statements';
import { insertSavedCopies, SELECT_SAVED_COPIES } from './rows';

type CopyReference = Pick<Capture, 'id' | 'workspaceId' | 'savedCopyId'>;

function getCopyKey({ workspaceId, fileId, url }: SavedCopy): string {
  return createScopedKey(workspaceId, `${fileId} ${url}`);
}

/**
 * Returns `captures` with each `savedCopyId` valid in the capture's own workspace. The id of a
 * missing copy becomes null. A copy from another workspace gets a row here that shares its file.
 */
export async function resolveSavedCopies<Item extends CopyReference>(
  transaction: Transaction,
  captures: Item[],
): Promise<Item[]> {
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

  function resolveId({ savedCopyId, workspaceId }: Item): string | null {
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

/** Sets `savedCopyId` on those captures that exist and have none. */
export async function linkSavedCopies(
  transaction: Transaction,
  copyIdsByCaptureId: Map<string, string>,
): Promise<void> {
  if (copyIdsByCaptureId.size === 0) return;
  const unlinkedCaptures = await transaction.selectRows<CopyReference>(
    `SELECT captures.id AS id, workspaceId, value ->> 1 AS savedCopyId
     FROM json_each($links) CROSS JOIN captures ON captures.id = value ->> 0
     WHERE captures.savedCopyId IS NULL`,
    { links: [...copyIdsByCaptureId] },
  );
  if (unlinkedCaptures.length === 0) return;
  await transaction.execute(
    `UPDATE captures SET savedCopyId = value ->> 'savedCopyId' FROM json_each($links)
     WHERE captures.id = value ->> 'id'`,
    { links: await resolveSavedCopies(transaction, unlinkedCaptures) },
  );
  transaction.markChanged('captures');
}
