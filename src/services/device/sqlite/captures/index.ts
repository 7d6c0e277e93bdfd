import type { CaptureCounts } from '../../../../lib/models/capture';
import type { CaptureRepository } from '../../../repository/captures';
import type { Database } from '../database';
import { CAPTURE_COUNT_COLUMNS } from '../workspaces/rows';
import { addCapture } from './add';
import { listCapturesBySource, listCapturesByType } from './digestOrder';
import {
  deleteCaptures,
  moveCaptures,
  restoreCaptures,
  retypeCaptures,
  updateCapture,
} from './edit';
import { listCaptures, listPageCaptures } from './list';
import { selectCaptures } from './rows';

const DIGEST_QUERIES = { type: listCapturesByType, source: listCapturesBySource };

export function createCaptureRepository({ runQuery, runWrite }: Database): CaptureRepository {
  return {
    getCapture: (id) => runQuery(async (client) => (await selectCaptures(client, [id]))[0] ?? null),
    listCaptures: (filter, pagination) =>
      runQuery((client) => listCaptures(client, filter, pagination)),
    listPageCaptures: (workspaceId, url) =>
      runQuery((client) => listPageCaptures(client, workspaceId, url)),
    listDigestCaptures: (workspaceId, grouping, pagination) =>
      runQuery((client) => DIGEST_QUERIES[grouping](client, workspaceId, pagination)),
    countsByType: (workspaceId) =>
      runQuery(async (client) => {
        const counts = await client.selectRow<CaptureCounts>(
          `SELECT ${CAPTURE_COUNT_COLUMNS} FROM workspaces WHERE id = $workspaceId`,
          { workspaceId },
        );
        return counts ?? { insight: 0, source_fact: 0, question: 0, action: 0 };
      }),

    addCapture: (draft) => runWrite((transaction) => addCapture(transaction, draft)),
    updateCapture: (id, changes) =>
      runWrite((transaction) => updateCapture(transaction, id, changes)),
    retypeCaptures: (ids, type) =>
      runWrite((transaction) => retypeCaptures(transaction, ids, type)),
    moveCaptures: (ids, targetWorkspaceId) =>
      runWrite((transaction) => moveCaptures(transaction, ids, targetWorkspaceId)),
    deleteCaptures: (ids) => runWrite((transaction) => deleteCaptures(transaction, ids)),
    restoreCaptures: (captures) =>
      runWrite((transaction) => restoreCaptures(transaction, captures)),
  };
}
