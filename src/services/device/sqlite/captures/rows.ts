import type { Capture } from '../../../../lib/models/capture';
import type { TextAnchor } from '../../../../protocol/anchor';
import { InvalidRecordError } from '../../../repository/errors';
import type { SqlClient } from '../sqlClient';
import { BOUND_IDS } from '../statements';

export const CAPTURE_COLUMNS = [
  'id',
  'workspaceId',
  'savedCopyId',
  'type',
  'isTyped',
  'isDone',
  'capturedAt',
  'updatedAt',
  'pageTitle',
  'pageUrl',
  'pdfPage',
  'quote',
  'annotation',
  'anchor',
  'textFragment',
] as const;

export const STORED_CAPTURE_COLUMNS = [...CAPTURE_COLUMNS, 'sourceId', 'urlVariant'] as const;

/** The select list for a `CaptureRow`. */
export const CAPTURE_ROW_COLUMNS = ['sequence', ...CAPTURE_COLUMNS]
  .map((column) => `captures.${column} AS ${column}`)
  .join();

export interface CaptureRow extends Omit<Capture, 'isTyped' | 'isDone' | 'pdfPage' | 'anchor'> {
  sequence: number;
  isTyped: number;
  isDone: number;
  pdfPage: string | null;
  anchor: string | null;
}

/** Omits `exact` when it equals the quote, as it usually does. `parseCaptureRow` restores it. */
export function compactAnchor({ anchor, quote }: Capture): Partial<TextAnchor> | null {
  return anchor?.exact === quote ? { ...anchor, exact: undefined } : anchor;
}

export function parseCaptureRow(row: Omit<CaptureRow, 'sequence'>): Capture {
  return {
    id: row.id,
    workspaceId: row.workspaceId,
    quote: row.quote,
    annotation: row.annotation,
    type: row.type,
    pageTitle: row.pageTitle,
    pageUrl: row.pageUrl,
    anchor: row.anchor === null ? null : { exact: row.quote, ...JSON.parse(row.anchor) },
    textFragment: row.textFragment,
    pdfPage: row.pdfPage === null ? null : JSON.parse(row.pdfPage),
    isTyped: row.isTyped === 1,
    savedCopyId: row.savedCopyId,
    isDone: row.isDone === 1,
    capturedAt: row.capturedAt,
    updatedAt: row.updatedAt,
  };
}

/** Returns the captures in insertion order. An id that does not exist is skipped. */
export async function selectCaptures(client: SqlClient, ids: string[]): Promise<Capture[]> {
  const rows = await client.selectRows<CaptureRow>(
    `SELECT ${CAPTURE_ROW_COLUMNS} FROM captures WHERE id IN ${BOUND_IDS} ORDER BY sequence`,
    { ids },
  );
  return rows.map(parseCaptureRow);
}

export async function selectRequiredCapture(client: SqlClient, id: string): Promise<Capture> {
  const [capture] = await selectCaptures(client, [id]);
  if (!capture) throw new InvalidRecordError(`Capture ${id} does not exist`);
  return capture;
}
