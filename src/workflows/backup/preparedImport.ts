import type { ImportPreview } from '../../lib/backup/importPreview';
import type { AppServices } from '../../services';
import type { MergeSummary } from '../../services/repository/transfer';
import type { TaskOptions } from './progress';

export type ImportServices = Pick<AppServices, 'repository' | 'archive' | 'getCurrentTime'>;

export interface PreparedImport {
  preview: ImportPreview;
  /**
   * Merges the whole file or nothing, and can be called again after a rejection. Rejects with
   * `ImportRefusedError` when the fault is in the file.
   */
  runImport(options?: TaskOptions): Promise<MergeSummary>;
}
