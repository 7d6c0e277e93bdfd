import { createLibrary } from './support/library';
import { createCopyFields, createDraft } from './support/records';

test('saving a draft again replaces it and moves it to the front', async () => {
  const { repository, workspaceId } = await createLibrary();
  const [first, second] = [createDraft(workspaceId), createDraft(workspaceId)];
  const edited = { ...first, annotation: 'Half a thou' };
  for (const draft of [first, second, edited]) await repository.saveDraft(draft);
  expect(await repository.listDrafts(workspaceId)).toEqual([edited, second]);
});

test('deleteDraft deletes only the given draft', async () => {
  const { repository, workspaceId } = await createLibrary();
  const [first, second] = [createDraft(workspaceId), createDraft(workspaceId)];
  for (const draft of [first, second]) await repository.saveDraft(draft);
  await repository.deleteDraft(first.id);
  expect(await repository.listDrafts(workspaceId)).toEqual([second]);
});

test('addCapture deletes the stored draft', async () => {
  const { repository, workspaceId } = await createLibrary();
  const draft = createDraft(workspaceId);
  await repository.saveDraft(draft);
  await repository.addCapture(draft);
  expect(await repository.listDrafts(workspaceId)).toEqual([]);
});

test('an autosave that arrives after addCapture does not bring the draft back', async () => {
  const { repository, workspaceId } = await createLibrary();
  const draft = createDraft(workspaceId);
  await Promise.all([repository.addCapture(draft), repository.saveDraft(draft)]);
  expect(await repository.listDrafts(workspaceId)).toEqual([]);
});

test('a failed addCapture keeps the draft', async () => {
  const { repository, workspaceId } = await createLibrary();
  const draft = createDraft(workspaceId);
  await repository.saveDraft(draft);
  repository.setWritesFailing(true);
  await expect(repository.addCapture(draft)).rejects.toThrow();
  expect(await repository.listDrafts(workspaceId)).toEqual([draft]);
});

test('a draft can be saved as a capture after its saved copy was removed', async () => {
  const { repository, workspaceId } = await createLibrary();
  const copy = await repository.addSavedCopy(createCopyFields(workspaceId), []);
  const draft = createDraft(workspaceId, { savedCopyId: copy.id });
  await repository.deleteSavedCopies();
  await repository.saveDraft(draft);
  expect((await repository.addCapture(draft)).savedCopyId).toBeNull();
});
