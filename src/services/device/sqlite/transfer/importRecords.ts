import type { RecordBatch } from '../../../../lib/models/recordBatch';
import { InvalidRecordError } from '../../../repository/errors';
import type { BatchConsumer, MergeSummary } from '../../../repository/transfer';
import { mergeCaptures } from '../captures/merge';
import type { Transaction } from '../database';
import { insertSavedCopies } from '../savedCopies/rows';
import { mergeSettings } from '../settings';
import { mergeSources } from '../sources/merge';
import { importTrailEntries } from '../trail/merge';
import { mergeWorkspaces } from '../workspaces/merge';
import { filterByExistingWorkspace } from '../workspaces/rows';

async function validateWorkspaceIds(transaction: Transaction, batch: RecordBatch): Promise<void> {
  if (batch.kind === 'workspaces' || batch.kind === 'settings') return;
  const records: { workspaceId: string }[] = batch.records;
  const validRecords = await filterByExistingWorkspace(transaction, records);
  if (validRecords.length < records.length) {
    throw new InvalidRecordError(`A record of kind "${batch.kind}" has an unknown workspaceId`);
  }
}

/** Merges `batch` and adds its counts to `summary`. */
async function mergeBatch(
  transaction: Transaction,
  batch: RecordBatch,
  summary: MergeSummary,
): Promise<void> {
  await validateWorkspaceIds(transaction, batch);
  switch (batch.kind) {
    case 'workspaces':
      summary.addedWorkspaceCount += await mergeWorkspaces(transaction, batch.records);
      return;
    case 'savedCopies':
      return insertSavedCopies(transaction, batch.records);
    case 'sources':
      return mergeSources(transaction, batch.records);
    case 'captures': {
      const { addedCount, updatedCount } = await mergeCaptures(transaction, batch.records);
      summary.addedCaptureCount += addedCount;
      summary.updatedCaptureCount += updatedCount;
      return;
    }
    case 'trail':
      return importTrailEntries(transaction, batch.records);
    case 'settings':
      for (const record of batch.records) await mergeSettings(transaction, record);
  }
}

export async function importRecords(
  transaction: Transaction,
  produceBatches: (mergeBatch: BatchConsumer) => Promise<void>,
): Promise<MergeSummary> {
  const summary = { addedWorkspaceCount: 0, addedCaptureCount: 0, updatedCaptureCount: 0 };
  // Merges are chained, so that one failure stops all later ones and fails the import even if the
  // producer catches it, and so that no merge is still running when the transaction ends.
  let lastMerge = Promise.resolve();
  try {
    await produceBatches((batch) => {
      lastMerge = lastMerge.then(() => mergeBatch(transaction, batch, summary));
      return lastMerge;
    });
  } catch (error) {
    await lastMerge.catch(() => undefined);
    throw error;
  }
  await lastMerge;
  return summary;
}
