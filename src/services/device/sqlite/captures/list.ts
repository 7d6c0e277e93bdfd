import type { Capture } from '../../../../lib/models/capture';
import { getPageKey } from '../../../../lib/urls';
import type { CaptureFilter } from '../../../repository/captures';
import type { Pagination, ResultPage } from '../../../repository/pagination';
import { createResultPage, parseCursor } from '../pagination';
import { createSearchJoins } from '../search';
import type { SqlClient } from '../sqlClient';
import { CAPTURE_ROW_COLUMNS, parseCaptureRow, type CaptureRow } from './rows';

export async function listCaptures(
  client: SqlClient,
  { workspaceId, type, searchText }: CaptureFilter,
  { cursor, limit }: Pagination,
): Promise<ResultPage<Capture>> {
  const searchJoins = createSearchJoins(searchText);
  const conditions = ['true'];
  if (workspaceId !== null) conditions.push('workspaceId = $workspaceId');
  if (type !== null) conditions.push('type = $type');
  if (cursor !== null) conditions.push('(capturedAt, sequence) < ($capturedAt, $sequence)');

  const rows = await client.selectRows<CaptureRow>(
    `SELECT ${CAPTURE_ROW_COLUMNS} FROM captures ${searchJoins.sql}
     WHERE ${conditions.join(' AND ')}
     ORDER BY capturedAt DESC, sequence DESC LIMIT $limit + 1`,
    { workspaceId, type, limit, ...searchJoins.parameters, ...parseCursor(cursor) },
  );
  return createResultPage(rows, limit, parseCaptureRow, ({ capturedAt, sequence }) => ({
    capturedAt,
    sequence,
  }));
}

export async function listPageCaptures(
  client: SqlClient,
  workspaceId: string,
  url: string,
): Promise<Capture[]> {
  const rows = await client.selectRows<CaptureRow>(
    `SELECT ${CAPTURE_ROW_COLUMNS} FROM captures
     WHERE sourceId =
       (SELECT id FROM sources WHERE workspaceId = $workspaceId AND pageKey = $pageKey)
     ORDER BY capturedAt, sequence`,
    { workspaceId, pageKey: getPageKey(url) },
  );
  return rows.map(parseCaptureRow);
}
