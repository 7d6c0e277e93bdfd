import { generateLibrary } from '../../dev/seed/library';
import { createLibrary } from './support/library';
import { createCopyFields, createLocalFileFields } from './support/records';
import { exportBatches, getRecords, importBatches } from './support/transfer';

test('one workspace is exported without other workspaces or the settings', async () => {
  const { repository, workspaceId, addCapture } = await createLibrary();
  const capture = await addCapture();
  await repository.duplicateWorkspace(workspaceId);
  expect(await exportBatches(repository, workspaceId)).toMatchObject([
    { kind: 'workspaces', records: [{ id: workspaceId }] },
    { kind: 'sources', records: [{ workspaceId }] },
    { kind: 'captures', records: [capture] },
  ]);
});

test('the source and the saved copy of a deleted capture are not exported', async () => {
  const { repository, workspaceId, addCapture } = await createLibrary();
  const { id } = await addCapture();
  await repository.addSavedCopy(createCopyFields(workspaceId), [id]);
  await repository.deleteCaptures([id]);
  expect(await exportBatches(repository, workspaceId)).toMatchObject([{ kind: 'workspaces' }]);
});

test('a PDF opened from the device is exported although it has no capture', async () => {
  const { repository, workspaceId } = await createLibrary();
  const file = await repository.addSavedCopy(createLocalFileFields(workspaceId), []);
  expect(getRecords(await exportBatches(repository), 'savedCopies')).toEqual([file]);
});

test('a write that is requested during an export is not part of it', async () => {
  const { repository, addCapture } = await createLibrary();
  const [batches] = await Promise.all([exportBatches(repository), addCapture()]);
  expect(getRecords(batches, 'captures')).toEqual([]);
});

test('a library of several batches is exported as it was imported', async () => {
  const { repository } = await createLibrary();
  const imported = [...generateLibrary({ captureCount: 600 })];
  await importBatches(repository, imported);
  const exported = await exportBatches(repository);
  for (const kind of ['sources', 'captures', 'trail']) {
    expect(getRecords(exported, kind)).toEqual(getRecords(imported, kind));
  }
});

test('a password in a visited URL is not exported', async () => {
  const { repository, workspaceId } = await createLibrary();
  const url = 'https://reader:secret@example.org/levy';
  await repository.upsertTrail(workspaceId, { url, title: 'Levy' });
  await repository.setLastUrl(workspaceId, url);
  expect(JSON.stringify(await exportBatches(repository))).not.toContain('secret');
});
