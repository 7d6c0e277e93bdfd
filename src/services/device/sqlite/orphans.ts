import type { Transaction } from './database';
import { SAVED_COPY_HAS_CAPTURES } from './savedCopies/rows';
import { SOURCE_HAS_CAPTURES } from './sources/rows';

/** Runs after each launch. The `sequence` subqueries read only indexes, not the tables. */
export async function deleteOrphans(transaction: Transaction): Promise<void> {
  const sourceCount = await transaction.execute(
    `DELETE FROM sources
     WHERE sequence IN (SELECT sequence FROM sources WHERE NOT ${SOURCE_HAS_CAPTURES})
       AND (workspaceId, pageKey) NOT IN (SELECT workspaceId, pageKey FROM drafts)`,
  );
  if (sourceCount > 0) transaction.markChanged('sources');

  const copyCount = await transaction.execute(
    `DELETE FROM savedCopies
     WHERE sequence IN (SELECT sequence FROM savedCopies WHERE NOT ${SAVED_COPY_HAS_CAPTURES})
       AND NOT isLocalFile
       AND NOT EXISTS (SELECT 1 FROM drafts WHERE savedCopyId = savedCopies.id)`,
  );
  if (copyCount > 0) transaction.markChanged('savedCopies');

  // A reading position would otherwise keep a URL that the user removed from the trail.
  await transaction.execute(
    `DELETE FROM readingPositions AS reading
     WHERE NOT EXISTS
         (SELECT 1 FROM trailEntries WHERE workspaceId = reading.workspaceId AND url = reading.url)
       AND NOT EXISTS
         (SELECT 1 FROM savedCopies WHERE workspaceId = reading.workspaceId AND pageKey = reading.url)`,
  );
}
