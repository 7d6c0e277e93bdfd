import { ImportRefusedError } from '../../lib/backup/errors';
import { getFilePath, RECORD_KINDS } from '../../lib/backup/format';
import type { FileReader } from '../../services/files';
import type { MergeSummary } from '../../services/repository/transfer';
import { writeFile } from '../writeFile';
import {
  listPartEntries,
  openBackup,
  readBatches,
  sumUnpackedBytes,
  type Backup,
} from './openBackup';
import type { ImportServices, PreparedImport } from './preparedImport';
import { createProgressTracker, type TaskOptions } from './progress';
import type { ZipEntry } from './zip/zipDirectory';
import { streamZipEntry } from './zip/zipEntryData';

/** For the progress bar: a byte of records takes about as long as this many bytes of a file. */
const RECORD_BYTE_WEIGHT = 30;

/** Files are written before the transaction, so that a committed row always has its file. */
async function mergeBackup(
  { repository, archive }: ImportServices,
  backup: Backup,
  entriesByFileId: Map<string, ZipEntry>,
  options: TaskOptions,
): Promise<MergeSummary> {
  const newEntriesByFileId = new Map(entriesByFileId);
  for (const fileId of await archive.listFileNames()) newEntriesByFileId.delete(fileId);

  const progress = createProgressTracker(options);
  const partEntries = RECORD_KINDS.flatMap((kind) => listPartEntries(backup, kind));
  progress.addTotal(sumUnpackedBytes([...newEntriesByFileId.values()]));
  progress.addTotal(sumUnpackedBytes(partEntries) * RECORD_BYTE_WEIGHT);

  const writtenFileIds: string[] = [];
  try {
    for (const [fileId, entry] of newEntriesByFileId) {
      await writeFile(archive, fileId, (writer) =>
        streamZipEntry(backup.file, entry, async (chunk) => {
          await writer.append(chunk);
          await progress.advance(chunk.length);
        }),
      );
      writtenFileIds.push(fileId);
    }
    return await repository.importRecords((mergeBatch) =>
      readBatches(backup, 'settings', async (batch, entry) => {
        await mergeBatch(batch);
        await progress.advance(entry.unpackedByteCount * RECORD_BYTE_WEIGHT);
      }),
    );
  } catch (error) {
    for (const fileId of writtenFileIds) await archive.deleteFile(fileId);
    throw error;
  }
}

export async function prepareBackupImport(
  services: ImportServices,
  file: FileReader,
  readOptions: TaskOptions,
): Promise<PreparedImport> {
  const backup = await openBackup(file);
  const workspaceNames: string[] = [];
  // Only a validated `fileId` ever names a file. Paths in the zip are looked up, never written to.
  const entriesByFileId = new Map<string, ZipEntry>();

  const { recordCounts } = backup.manifest;
  const progress = createProgressTracker(readOptions);
  progress.addTotal(recordCounts.workspaces + recordCounts.savedCopies);
  await readBatches(backup, 'savedCopies', async (batch) => {
    await progress.advance(batch.records.length);
    if (batch.kind === 'workspaces') {
      for (const { name } of batch.records) workspaceNames.push(name);
    } else if (batch.kind === 'savedCopies') {
      for (const { fileId } of batch.records) {
        const entry = backup.entriesByPath.get(getFilePath(fileId));
        if (entry) entriesByFileId.set(fileId, entry);
      }
    }
  });
  if (entriesByFileId.size !== backup.manifest.fileCount) throw new ImportRefusedError('damaged');

  return {
    preview: { kind: 'backup', manifest: backup.manifest, workspaceNames },
    runImport: (options = {}) => mergeBackup(services, backup, entriesByFileId, options),
  };
}
