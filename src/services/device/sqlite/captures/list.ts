import type { Capture } from '../../../../lib/models/capture';
import { getPageKey } from '../../../../lib/urls';
import type { CaptureFilter } from '../../../repository/captures';
import type { Pagination, ResultPage } from '../../../repository/pagination';
import { createResultPage, parseCursor } from '../pagination';
import { createSearchConditions } from '../search';
import type { SqlClient } from '../sqlClient';
import { CAPTURE_ROW_COLUMNS, parseCaptureRow, type CaptureRow } from './rows';

const NEWEST_PAGE = 'ORDER BY capturedAt DESC, sequence DESC LIMIT $limit + 1';

export async function listCaptures(
  client: SqlClient,
  { workspaceId, type, searchText }: CaptureFilter,
  { cursor, limit }: Pagination,
): Promise<ResultPage<Capture>> {
  // With IN, SQLite reads each workspace newest first, and stops once a row is too old for the page.
  const conditions = [
    workspaceId === null
      ? 'workspaceId IN (SELECT id FROM workspaces)'
      : 'workspaceId = $workspaceId',
  ];
  if (type !== null) conditions.push('type = $type');
  if (cursor !== null) conditions.push('(capturedAt, sequence) < ($capturedAt, $sequence)');

  const search = createSearchConditions(searchText);
  const filter = [...conditions, ...(search?.conditions ?? [])].join(' AND ');
  const captureFilter = search
    ? `sequence IN (SELECT sequence FROM captureSignatures WHERE ${filter} ${NEWEST_PAGE})`
    : filter;
  const rows = await client.selectRows<CaptureRow>(
    `SELECT ${CAPTURE_ROW_COLUMNS} FROM captures WHERE ${captureFilter} ${NEWEST_PAGE}`,
    { workspaceId, type, limit, ...search?.parameters, ...parseCursor(cursor) },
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
