import { createLibrary } from './support/library';
import { createCopyFields, createDraft, createLocalFileFields, PAGE_URL } from './support/records';

async function createLibraryWithCopy() {
  const library = await createLibrary();
  const capture = await library.addCapture();
  const fields = createCopyFields(library.workspaceId);
  return { ...library, capture, copy: await library.repository.addSavedCopy(fields, [capture.id]) };
}

test('a later copy never replaces the copy of an earlier capture', async () => {
  const { repository, workspaceId, capture, copy } = await createLibraryWithCopy();
  await repository.addSavedCopy(createCopyFields(workspaceId), [capture.id]);
  expect((await repository.getCapture(capture.id)).savedCopyId).toBe(copy.id);
});

test('linkSavedCopy links a capture without changing its updatedAt', async () => {
  const { repository, copy, addCapture, advanceClock } = await createLibraryWithCopy();
  const capture = await addCapture();
  advanceClock();
  await repository.linkSavedCopy(copy.id, [capture.id]);
  expect(await repository.getCapture(capture.id)).toEqual({ ...capture, savedCopyId: copy.id });
});

test('a capture that was moved while its copy was being made still gets the copy', async () => {
  const { repository, workspaceId, addCapture } = await createLibrary();
  const { id } = await addCapture();
  const target = await repository.createWorkspace('Water');
  await repository.moveCaptures([id], target.id);
  const { fileId } = await repository.addSavedCopy(createCopyFields(workspaceId), [id]);
  const { savedCopyId } = await repository.getCapture(id);
  const copy = await repository.getSavedCopy(savedCopyId);
  expect(copy).toMatchObject({ fileId, workspaceId: target.id });
});

test('listSavedCopies matches by page key, newest first', async () => {
  const { repository, workspaceId, copy } = await createLibraryWithCopy();
  const later = await repository.addSavedCopy(createCopyFields(workspaceId), []);
  const copies = await repository.listSavedCopies(workspaceId, `${PAGE_URL}?utm_source=mail`);
  expect(copies).toEqual([later, copy]);
});

test('captures moved one at a time share one copy in the target', async () => {
  const { repository, capture, copy, addCapture, listCaptures } = await createLibraryWithCopy();
  const second = await addCapture({ savedCopyId: copy.id });
  const { id: workspaceId } = await repository.createWorkspace('Water');
  for (const { id } of [capture, second]) await repository.moveCaptures([id], workspaceId);
  const copies = await repository.listSavedCopies(workspaceId, PAGE_URL);
  expect(copies).toEqual([{ ...copy, workspaceId, id: expect.any(String) }]);
  const link = { savedCopyId: copies[0].id };
  expect(await listCaptures({ workspaceId })).toMatchObject([link, link]);
});

test('a file that two workspaces share is counted once', async () => {
  const { repository, workspaceId, copy } = await createLibraryWithCopy();
  await repository.duplicateWorkspace(workspaceId);
  expect(await repository.getSavedCopyUsage()).toEqual({ fileCount: 1, byteCount: 1000 });
  expect(await repository.listReferencedFileIds()).toEqual([copy.fileId]);
});

test('deleteSavedCopies keeps the captures', async () => {
  const { repository, capture, listCaptures } = await createLibraryWithCopy();
  await repository.deleteSavedCopies();
  expect(await listCaptures()).toEqual([{ ...capture, savedCopyId: null }]);
});

test('a copy survives the deletion and restoration of its capture', async () => {
  const { repository, capture, copy } = await createLibraryWithCopy();
  await repository.restoreCaptures(await repository.deleteCaptures([capture.id]));
  await repository.deleteOrphans();
  expect((await repository.getCapture(capture.id)).savedCopyId).toBe(copy.id);
});

test('deleteOrphans deletes a copy whose captures were deleted', async () => {
  const { repository, capture } = await createLibraryWithCopy();
  await repository.deleteCaptures([capture.id]);
  await repository.deleteOrphans();
  expect(await repository.listReferencedFileIds()).toEqual([]);
});

test('deleteOrphans keeps a copy that a draft refers to', async () => {
  const { repository, workspaceId, capture, copy } = await createLibraryWithCopy();
  await repository.saveDraft(createDraft(workspaceId, { savedCopyId: copy.id }));
  await repository.deleteCaptures([capture.id]);
  await repository.deleteOrphans();
  expect(await repository.getSavedCopy(copy.id)).toEqual(copy);
});

describe('a PDF opened from the device', () => {
  test.each(['deleteOrphans', 'deleteSavedCopies'])('survives %s', async (method) => {
    const { repository, workspaceId } = await createLibraryWithCopy();
    const file = await repository.addSavedCopy(createLocalFileFields(workspaceId), []);
    await repository[method]();
    expect(await repository.listLocalFiles(workspaceId)).toEqual([file]);
  });

  test('is excluded from the usage', async () => {
    const { repository, workspaceId } = await createLibrary();
    await repository.addSavedCopy(createLocalFileFields(workspaceId), []);
    expect(await repository.getSavedCopyUsage()).toEqual({ fileCount: 0, byteCount: 0 });
  });
});
