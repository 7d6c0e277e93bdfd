import type { SavedCopy } from '../../../../lib/models/savedCopy';
import { getPageKey } from '../../../../lib/urls';
import type { SavedCopyRepository, SavedCopyUsage } from '../../../repository/sources';
import type { Database, Transaction } from '../database';
import { deleteOrphans } from '../orphans';
import { selectValues } from '../statements';
import { linkSavedCopies } from './resolve';
import { insertSavedCopies, SELECT_SAVED_COPIES } from './rows';

function linkCaptures(
  transaction: Transaction,
  savedCopyId: string,
  captureIds: string[],
): Promise<void> {
  const links = new Map(captureIds.map((captureId) => [captureId, savedCopyId]));
  return linkSavedCopies(transaction, links);
}

export function createSavedCopyRepository({ runQuery, runWrite }: Database): SavedCopyRepository {
  return {
    addSavedCopy: (fields, captureIds) =>
      runWrite(async (transaction) => {
        const copy = { ...fields, id: transaction.createId(), savedAt: transaction.now };
        await insertSavedCopies(transaction, [copy]);
        await linkCaptures(transaction, copy.id, captureIds);
        return copy;
      }),

    linkSavedCopy: (savedCopyId, captureIds) =>
      runWrite((transaction) => linkCaptures(transaction, savedCopyId, captureIds)),

    getSavedCopy: (id) =>
      runQuery((client) =>
        client.selectRow<SavedCopy>(`${SELECT_SAVED_COPIES} WHERE id = $id`, { id }),
      ),

    listSavedCopies: (workspaceId, url) =>
      runQuery((client) =>
        client.selectRows<SavedCopy>(
          `${SELECT_SAVED_COPIES} WHERE workspaceId = $workspaceId AND pageKey = $pageKey
           ORDER BY savedAt DESC, sequence DESC`,
          { workspaceId, pageKey: getPageKey(url) },
        ),
      ),

    listLocalFiles: (workspaceId) =>
      runQuery((client) =>
        client.selectRows<SavedCopy>(
          `${SELECT_SAVED_COPIES} WHERE workspaceId = $workspaceId AND isLocalFile
           ORDER BY savedAt DESC, sequence DESC`,
          { workspaceId },
        ),
      ),

    getSavedCopyUsage: () =>
      runQuery(async (client) => {
        const usage = await client.selectRow<SavedCopyUsage>(
          `SELECT count(*) AS fileCount, total(byteCount) AS byteCount FROM (
             SELECT max(byteCount) AS byteCount FROM savedCopies
             GROUP BY fileId HAVING NOT max(isLocalFile)
           )`,
        );
        return usage ?? { fileCount: 0, byteCount: 0 };
      }),

    deleteSavedCopies: () =>
      runWrite(async (transaction) => {
        await transaction.execute('DELETE FROM savedCopies WHERE NOT isLocalFile');
        transaction.markChanged('savedCopies', 'captures', 'drafts');
      }),

    deleteOrphans: () => runWrite(deleteOrphans),

    listReferencedFileIds: () =>
      runQuery((client) =>
        selectValues<string>(client, 'SELECT DISTINCT fileId AS value FROM savedCopies'),
      ),
  };
}
