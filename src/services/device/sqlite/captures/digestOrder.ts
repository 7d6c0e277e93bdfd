import { CAPTURE_TYPES, type Capture } from '../../../../lib/models/capture';
import type { Pagination, ResultPage } from '../../../repository/pagination';
import { createResultPage, parseCursor } from '../pagination';
import type { SqlClient } from '../sqlClient';
import { CAPTURE_ROW_COLUMNS, parseCaptureRow, type CaptureRow } from './rows';

/** Cursor values that sort before every capture and every group. */
const START_CURSOR = { capturedAt: '', sequence: 0, groupCapturedAt: '', groupSequence: 0 };

export async function listCapturesByType(
  client: SqlClient,
  workspaceId: string,
  { cursor, limit }: Pagination,
): Promise<ResultPage<Capture>> {
  const previous = parseCursor(cursor);
  const firstTypeIndex = previous ? CAPTURE_TYPES.findIndex((type) => type === previous.type) : 0;
  let rows: CaptureRow[] = [];
  for (const type of CAPTURE_TYPES.slice(firstTypeIndex)) {
    if (rows.length > limit) break;
    const start = type === previous?.type ? previous : START_CURSOR;
    const typeRows = await client.selectRows<CaptureRow>(
      `SELECT ${CAPTURE_ROW_COLUMNS} FROM captures
       WHERE workspaceId = $workspaceId AND type = $type
         AND (capturedAt, sequence) > ($capturedAt, $sequence)
       ORDER BY capturedAt, sequence LIMIT $limit + 1`,
      { ...start, workspaceId, type, limit: limit - rows.length },
    );
    rows = rows.concat(typeRows);
  }
  return createResultPage(rows, limit, parseCaptureRow, ({ type, capturedAt, sequence }) => ({
    type,
    capturedAt,
    sequence,
  }));
}

interface GroupedRow extends CaptureRow {
  groupCapturedAt: string;
  groupSequence: number;
}

/**
 * The outer loop walks the workspace in time order and keeps each capture that is the oldest of its
 * group; the inner loop lists that group. Both follow an index, so nothing is sorted.
 */
const SELECT_BY_SOURCE = `
  SELECT ${CAPTURE_ROW_COLUMNS},
    oldest.capturedAt AS groupCapturedAt, oldest.sequence AS groupSequence
  FROM captures AS oldest
  CROSS JOIN captures
    ON captures.sourceId = oldest.sourceId AND captures.urlVariant = oldest.urlVariant
  WHERE oldest.workspaceId = $workspaceId
    AND (oldest.capturedAt, oldest.sequence) >= ($groupCapturedAt, $groupSequence)
    AND oldest.sequence = (
      SELECT sequence FROM captures
      WHERE sourceId = oldest.sourceId AND urlVariant = oldest.urlVariant
      ORDER BY capturedAt, sequence LIMIT 1
    )
    AND (captures.capturedAt, captures.sequence)
      > (iif(oldest.sequence = $groupSequence, $capturedAt, ''), $sequence)
  ORDER BY oldest.capturedAt, oldest.sequence, captures.capturedAt, captures.sequence
  LIMIT $limit + 1`;

export async function listCapturesBySource(
  client: SqlClient,
  workspaceId: string,
  { cursor, limit }: Pagination,
): Promise<ResultPage<Capture>> {
  const rows = await client.selectRows<GroupedRow>(SELECT_BY_SOURCE, {
    ...(parseCursor(cursor) ?? START_CURSOR),
    workspaceId,
    limit,
  });
  return createResultPage(rows, limit, parseCaptureRow, (row) => ({
    capturedAt: row.capturedAt,
    sequence: row.sequence,
    groupCapturedAt: row.groupCapturedAt,
    groupSequence: row.groupSequence,
  }));
}
