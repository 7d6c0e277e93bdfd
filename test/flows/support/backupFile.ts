import type { Repository } from '../../../src/services/repository';
import { createBackup } from '../../../src/workflows/backup/createBackup';
import { createMemoryFileStore } from '../../stand-ins/files';
import { createMemoryRepository } from '../../stand-ins/repository';
import type { AppDriver } from './appDriver';

type LibraryWriter = (repository: Repository) => Promise<unknown>;

/** Returns a backup file of the records that `writeLibrary` stores. */
export async function createBackupBytes(writeLibrary: LibraryWriter) {
  const repository = await createMemoryRepository();
  const exportStore = createMemoryFileStore();
  await writeLibrary(repository);
  const { fileName } = await createBackup(
    {
      repository,
      exports: exportStore,
      archive: createMemoryFileStore(),
      getCurrentTime: () => new Date(),
    },
    null,
  );
  await repository.close();
  return exportStore.files.get(fileName)!;
}

/** Fills the app through its Import screen. Starts and ends on Workspaces. */
export async function importLibrary(app: AppDriver, writeLibrary: LibraryWriter) {
  const bytes = await createBackupBytes(writeLibrary);
  await app.getButton('Settings').click();
  await app.getButton(/^Import/).click();
  await app.pickFile(() => app.getButton('Choose file').click(), 'library.zip', bytes);
  await app.getButton('Import').click();
  await app.getText('Import complete').waitFor();
  await app.getButton('Go back').click();
  await app.getButton('Go back').click();
}
