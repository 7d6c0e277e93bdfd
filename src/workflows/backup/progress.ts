import { createYielder } from '../../lib/yielder';

export interface TaskOptions {
  /** Receives values from 0 to 1, in steps of at least 0.01. */
  onProgress?(progress: number): void;
  /** Aborting makes the task undo its changes and reject. */
  signal?: AbortSignal;
}

export interface ProgressTracker {
  addTotal(amount: number): void;
  /** Counts `amount` as completed. Rejects once the task's signal has been aborted. */
  advance(amount: number): Promise<void>;
}

export function createProgressTracker({ onProgress, signal }: TaskOptions): ProgressTracker {
  let totalAmount = 0;
  let completedAmount = 0;
  let reportedPercent = 0;
  const yieldIfDue = createYielder();

  return {
    addTotal(amount) {
      totalAmount += amount;
    },
    async advance(amount) {
      completedAmount += amount;
      const percent = totalAmount > 0 ? Math.round((100 * completedAmount) / totalAmount) : 0;
      if (percent > reportedPercent) {
        reportedPercent = percent;
        onProgress?.(Math.min(1, percent / 100));
      }
      await yieldIfDue();
      if (signal?.aborted) throw new Error('Task aborted');
    },
  };
}
