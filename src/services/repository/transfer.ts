import type { RecordBatch } from '../../lib/models/recordBatch';

export interface MergeSummary {
  addedWorkspaceCount: number;
  addedCaptureCount: number;
  updatedCaptureCount: number;
}

export type BatchConsumer = (batch: RecordBatch) => Promise<void>;

/** The callbacks run while the connection is held, so they must not call the repository. */
export interface TransferRepository {
  /**
   * Passes a consistent snapshot to `consumeBatch`. A null `workspaceId` exports every workspace
   * and the settings. Sources and saved copies that no capture uses are left out, except local files.
   */
  exportRecords(workspaceId: string | null, consumeBatch: BatchConsumer): Promise<void>;
  /**
   * Merges every batch that `produceBatches` passes to `mergeBatch`, in one transaction that is
   * rolled back if either rejects. Records are matched by id, then by their unique key; the later
   * `updatedAt` wins. A new workspace whose name is taken gets a numeric suffix. Rejects with
   * `InvalidRecordError` when a record's workspace is neither stored nor in an earlier batch.
   */
  importRecords(
    produceBatches: (mergeBatch: BatchConsumer) => Promise<void>,
  ): Promise<MergeSummary>;
}
