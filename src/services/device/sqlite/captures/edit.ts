import type { Capture, CaptureType } from '../../../../lib/models/capture';
import type { CaptureChanges } from '../../../repository/captures';
import type { Transaction } from '../database';
import { indexCaptures } from '../search';
import { mergeSources } from '../sources/merge';
import { selectSources } from '../sources/rows';
import { advanceTimestamp, BOUND_IDS, findExistingIds } from '../statements';
import { filterByExistingWorkspace, touchWorkspaces } from '../workspaces/rows';
import { validateAnnotation } from './add';
import { selectCaptures, selectRequiredCapture } from './rows';
import { storeCaptures } from './store';

function getIds(captures: Capture[]): string[] {
  return captures.map((capture) => capture.id);
}

/** Sets `updatedAt` on `captures` and on their workspaces. */
async function touchCaptures(transaction: Transaction, captures: Capture[]): Promise<void> {
  await transaction.execute(
    `UPDATE captures SET updatedAt = ${advanceTimestamp('updatedAt')} WHERE id IN ${BOUND_IDS}`,
    { ids: getIds(captures), now: transaction.now },
  );
  await touchWorkspaces(transaction, captures);
  transaction.markChanged('captures');
}

export async function updateCapture(
  transaction: Transaction,
  id: string,
  changes: CaptureChanges,
): Promise<void> {
  const capture = await selectRequiredCapture(transaction, id);
  const { type = capture.type, annotation = capture.annotation, isDone = capture.isDone } = changes;
  const hasNewText = annotation !== capture.annotation;
  if (!hasNewText && type === capture.type && isDone === capture.isDone) return;

  validateAnnotation(annotation);
  await transaction.execute(
    'UPDATE captures SET type = $type, annotation = $annotation, isDone = $isDone WHERE id = $id',
    { id, type, annotation, isDone },
  );
  if (hasNewText) await indexCaptures(transaction, [{ ...capture, annotation }]);
  await touchCaptures(transaction, [capture]);
}

export async function retypeCaptures(
  transaction: Transaction,
  ids: string[],
  type: CaptureType,
): Promise<void> {
  const selected = await selectCaptures(transaction, ids);
  const captures = selected.filter((capture) => capture.type !== type);
  if (captures.length === 0) return;
  await transaction.execute(`UPDATE captures SET type = $type WHERE id IN ${BOUND_IDS}`, {
    ids: getIds(captures),
    type,
  });
  await touchCaptures(transaction, captures);
}

export async function moveCaptures(
  transaction: Transaction,
  ids: string[],
  workspaceId: string,
): Promise<void> {
  const selected = await selectCaptures(transaction, ids);
  const captures = selected.filter((capture) => capture.workspaceId !== workspaceId);
  if (captures.length === 0) return;

  const sources = await selectSources(
    transaction,
    `id IN (SELECT sourceId FROM captures WHERE id IN ${BOUND_IDS})`,
    { ids: getIds(captures) },
  );
  await mergeSources(
    transaction,
    sources.map((source) => ({ ...source, workspaceId })),
  );
  const movedCaptures = captures.map((capture) => ({ ...capture, workspaceId }));
  await storeCaptures(transaction, movedCaptures);
  await touchCaptures(transaction, movedCaptures);
  await touchWorkspaces(transaction, captures);
}

export async function deleteCaptures(transaction: Transaction, ids: string[]): Promise<Capture[]> {
  const captures = await selectCaptures(transaction, ids);
  if (captures.length === 0) return [];
  await transaction.execute(`DELETE FROM captures WHERE id IN ${BOUND_IDS}`, { ids });
  await touchWorkspaces(transaction, captures);
  transaction.markChanged('captures', 'sources');
  return captures;
}

/** Skips a capture that exists again, or whose workspace has been deleted. */
export async function restoreCaptures(
  transaction: Transaction,
  deletedCaptures: Capture[],
): Promise<void> {
  const existingIds = await findExistingIds(transaction, 'captures', getIds(deletedCaptures));
  const captures = await filterByExistingWorkspace(
    transaction,
    deletedCaptures.filter((capture) => !existingIds.has(capture.id)),
  );
  await storeCaptures(transaction, captures);
  await indexCaptures(transaction, captures);
  await touchWorkspaces(transaction, captures);
}
