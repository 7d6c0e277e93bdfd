import type { CaptureDraft } from '../../../lib/models/capture';
import { getPageKey } from '../../../lib/urls';
import type { DraftRepository } from '../../repository/captures';
import type { Database, Transaction } from './database';

export async function deleteDraft(transaction: Transaction, id: string): Promise<void> {
  const changeCount = await transaction.execute('DELETE FROM drafts WHERE id = $id', { id });
  if (changeCount > 0) transaction.markChanged('drafts');
}

export function createDraftRepository({ runQuery, runWrite }: Database): DraftRepository {
  return {
    saveDraft: (draft) =>
      runWrite(async (transaction) => {
        const { id, workspaceId, savedCopyId } = draft;
        const changeCount = await transaction.execute(
          `REPLACE INTO drafts (id, workspaceId, savedCopyId, pageKey, content)
           SELECT $id, $workspaceId, (SELECT id FROM savedCopies WHERE id = $savedCopyId),
             $pageKey, $draft
           WHERE NOT EXISTS (SELECT 1 FROM captures WHERE id = $id)`,
          { id, workspaceId, savedCopyId, pageKey: getPageKey(draft.pageUrl), draft },
        );
        if (changeCount > 0) transaction.markChanged('drafts');
      }),

    listDrafts: (workspaceId) =>
      runQuery(async (client) => {
        const rows = await client.selectRows<{ content: string; savedCopyId: string | null }>(
          `SELECT content, savedCopyId FROM drafts
           WHERE workspaceId = $workspaceId ORDER BY sequence DESC`,
          { workspaceId },
        );
        // The column, unlike the JSON, is cleared when the saved copy is deleted.
        return rows.map(({ content, savedCopyId }): CaptureDraft => ({
          ...JSON.parse(content),
          savedCopyId,
        }));
      }),

    deleteDraft: (id) => runWrite((transaction) => deleteDraft(transaction, id)),
  };
}
