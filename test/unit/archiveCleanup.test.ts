import { randomUUID } from 'node:crypto';

import { deleteOrphanedData, deleteRowsAndFiles } from '../../src/workflows/archiveCleanup';
import { deleteAllData } from '../../src/workflows/deleteAllData';
import { createMemoryFileStore } from '../stand-ins/files';
import { createMemoryRepository } from '../stand-ins/repository';
import { createCapture } from './digest/support';

const FILE_ID = randomUUID();

/** Returns services that hold one capture, its saved copy and an exported digest. */
async function createLibrary() {
  const repository = await createMemoryRepository();
  const services = {
    repository,
    archive: createMemoryFileStore(),
    exports: createMemoryFileStore(),
    siteData: { clear: jest.fn() },
  };
  const { id: workspaceId } = await repository.createWorkspace('Ports');
  const capture = await repository.addCapture(createCapture({ id: randomUUID(), workspaceId }));
  const copy = {
    workspaceId,
    url: capture.pageUrl,
    title: 'Levy',
    format: 'html',
    fileId: FILE_ID,
    byteCount: 1,
  };
  await repository.addSavedCopy(copy, [capture.id]);
  services.archive.files.set(FILE_ID, new Uint8Array(1));
  services.exports.files.set('digest.md', new Uint8Array(1));
  return { services, repository, capture };
}

test("deleting a workspace deletes its copies' files", async () => {
  const { services, repository, capture } = await createLibrary();

  await deleteRowsAndFiles(services, () => repository.deleteWorkspace(capture.workspaceId));

  expect(await services.archive.listFileNames()).toEqual([]);
});

test('a file that a duplicate shares outlives the original workspace', async () => {
  const { services, repository, capture } = await createLibrary();
  await repository.duplicateWorkspace(capture.workspaceId);

  await deleteRowsAndFiles(services, () => repository.deleteWorkspace(capture.workspaceId));

  expect(await services.archive.listFileNames()).toEqual([FILE_ID]);
});

test('the cleanup at launch deletes only files without a row', async () => {
  const { services } = await createLibrary();
  services.archive.files.set(randomUUID(), new Uint8Array(1));

  await deleteOrphanedData(services);

  expect(await services.archive.listFileNames()).toEqual([FILE_ID]);
});

test('deleteAllData leaves no workspace, copy, export or site data', async () => {
  const { services, repository } = await createLibrary();

  await deleteAllData(services);

  expect(await repository.listWorkspaces()).toEqual([]);
  expect([...services.archive.files, ...services.exports.files]).toEqual([]);
  expect(services.siteData.clear).toHaveBeenCalled();
});
