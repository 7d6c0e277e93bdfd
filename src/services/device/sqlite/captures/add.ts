import dayjs from 'dayjs';

import {
  MAX_ANNOTATION_LENGTH,
  type Capture,
  type CaptureDraft,
} from '../../../../lib/models/capture';
import { getDomain } from '../../../../lib/urls';
import { MAX_QUOTE_LENGTH, MAX_TITLE_LENGTH } from '../../../../protocol/constants';
import { truncateText } from '../../../../protocol/truncateText';
import { InvalidRecordError } from '../../../repository/errors';
import type { Transaction } from '../database';
import { deleteDraft } from '../drafts';
import { indexCaptures } from '../search';
import { touchWorkspaces } from '../workspaces/rows';
import { selectRequiredCapture } from './rows';
import { storeCaptures } from './store';

const DOUBLE_TAP_SECONDS = 5;

export function validateAnnotation(annotation: string): void {
  if (annotation.length > MAX_ANNOTATION_LENGTH) {
    throw new InvalidRecordError(
      `annotation length ${annotation.length} exceeds ${MAX_ANNOTATION_LENGTH}`,
    );
  }
}

function createCapture(draft: CaptureDraft, now: string): Capture {
  if (draft.quote.trim() === '') throw new InvalidRecordError('quote is blank');
  validateAnnotation(draft.annotation);
  return {
    ...draft,
    quote: truncateText(draft.quote, MAX_QUOTE_LENGTH),
    pageTitle: truncateText(draft.pageTitle.trim() || getDomain(draft.pageUrl), MAX_TITLE_LENGTH),
    isDone: false,
    capturedAt: now,
    updatedAt: now,
  };
}

/** Returns the id of the stored capture that `capture` repeats, or null when it is new. */
async function findRepeatedId(transaction: Transaction, capture: Capture): Promise<string | null> {
  const { id, workspaceId, quote, pageUrl, capturedAt } = capture;
  const windowStart = dayjs(capturedAt).subtract(DOUBLE_TAP_SECONDS, 'second').toISOString();
  const row = await transaction.selectRow<{ id: string }>(
    `SELECT id FROM captures WHERE id = $id
     UNION ALL
     SELECT id FROM captures
     WHERE workspaceId = $workspaceId AND capturedAt BETWEEN $windowStart AND $capturedAt
       AND pageUrl = $pageUrl AND quote = $quote
     LIMIT 1`,
    { id, workspaceId, quote, pageUrl, capturedAt, windowStart },
  );
  return row?.id ?? null;
}

export async function addCapture(transaction: Transaction, draft: CaptureDraft): Promise<Capture> {
  const capture = createCapture(draft, transaction.now);
  const repeatedId = await findRepeatedId(transaction, capture);
  if (repeatedId === null) {
    await storeCaptures(transaction, [capture]);
    await indexCaptures(transaction, [capture]);
    await touchWorkspaces(transaction, [capture]);
  }
  await deleteDraft(transaction, draft.id);
  return selectRequiredCapture(transaction, repeatedId ?? capture.id);
}
