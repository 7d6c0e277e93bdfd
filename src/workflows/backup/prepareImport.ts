import { ImportRefusedError } from '../../lib/backup/errors';
import { ROOT_DIRECTORY } from '../../lib/backup/format';
import { isHypothesisExport } from '../../lib/backup/hypothesis/parseExport';
import type { FileReader } from '../../services/files';
import { prepareBackupImport } from './importBackup';
import { prepareHypothesisImport } from './importHypothesis';
import type { ImportServices, PreparedImport } from './preparedImport';
import type { TaskOptions } from './progress';
import { readRange } from './readRange';
import { parseFirstEntryPath } from './zip/zipDirectory';

const HEAD_BYTES = 4096;

/**
 * Recognises `file` by its content and describes it, without changing anything. Rejects with
 * `ImportRefusedError` when it cannot be imported.
 */
export async function prepareImport(
  services: ImportServices,
  file: FileReader,
  options: TaskOptions = {},
): Promise<PreparedImport> {
  if (file.byteCount === 0) throw new ImportRefusedError('empty');
  const head = await readRange(file, 0, Math.min(HEAD_BYTES, file.byteCount));
  if (parseFirstEntryPath(head)?.startsWith(ROOT_DIRECTORY)) {
    return prepareBackupImport(services, file, options);
  }
  if (isHypothesisExport(head)) return prepareHypothesisImport(services, file, options);
  throw new ImportRefusedError('foreign');
}
