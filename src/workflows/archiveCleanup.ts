import type { AppServices } from '../services';
import type { FileStore } from '../services/files';

export async function deleteAllFiles(store: FileStore): Promise<void> {
  for (const name of await store.listFileNames()) await store.deleteFile(name);
}

/**
 * Runs `deleteRows`, then deletes the archive files that only those rows referred to. A file that
 * is being written and has no row yet is not affected.
 */
export async function deleteRowsAndFiles(
  { repository, archive }: Pick<AppServices, 'repository' | 'archive'>,
  deleteRows: () => Promise<void>,
): Promise<void> {
  const previousFileIds = await repository.listReferencedFileIds();
  await deleteRows();
  await deleteUnreferencedFiles({ repository, archive }, previousFileIds);
}

/** Deletes those of `fileIds` that no saved copy refers to. */
export async function deleteUnreferencedFiles(
  { repository, archive }: Pick<AppServices, 'repository' | 'archive'>,
  fileIds: string[],
): Promise<void> {
  const referencedFileIds = new Set(await repository.listReferencedFileIds());
  for (const fileId of fileIds) {
    if (!referencedFileIds.has(fileId)) await archive.deleteFile(fileId);
  }
}

/**
 * Deletes earlier exports, the sources and saved copies of deleted captures, and files that a
 * killed process left without a row. Call it only at launch, when no Undo is pending and no file
 * is being written.
 */
export async function deleteOrphanedData(
  services: Pick<AppServices, 'repository' | 'archive' | 'exports'>,
): Promise<void> {
  const fileIds = await services.archive.listFileNames();
  await deleteAllFiles(services.exports);
  await services.repository.deleteOrphans();
  await deleteUnreferencedFiles(services, fileIds);
}
