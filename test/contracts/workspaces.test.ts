import { DuplicateNameError, InvalidRecordError } from '../../src/services/repository/errors';
import { createLibrary } from './support/library';
import { createCopyFields, createDraft, PAGE_URL, START_TIME } from './support/records';
import { exportBatches } from './support/transfer';

describe('names', () => {
  test('a name is trimmed', async () => {
    const { repository } = await createLibrary();
    const { id } = await repository.createWorkspace('  Water  ');
    expect(await repository.getWorkspace(id)).toEqual({
      id,
      name: 'Water',
      createdAt: START_TIME,
      updatedAt: START_TIME,
      lastUrl: null,
    });
  });

  test.each(['  ', 'x'.repeat(61)])('the name %j is refused', async (name) => {
    const { repository } = await createLibrary();
    await expect(repository.createWorkspace(name)).rejects.toThrow(InvalidRecordError);
  });

  test.each(['ÉCONOMIE', 'E\u0301conomie'])('%j collides with Économie', async (name) => {
    const { repository } = await createLibrary();
    await repository.createWorkspace('Économie');
    await expect(repository.createWorkspace(name)).rejects.toThrow(DuplicateNameError);
  });

  test('a rename cannot take the name of another workspace', async () => {
    const { repository, workspaceId } = await createLibrary();
    await repository.createWorkspace('Water');
    const rename = repository.renameWorkspace(workspaceId, 'water');
    await expect(rename).rejects.toThrow(DuplicateNameError);
  });

  test('a workspace can change the case of its own name', async () => {
    const { repository, workspaceId } = await createLibrary();
    await repository.renameWorkspace(workspaceId, 'CLIMATE POLICY');
    expect((await repository.getWorkspace(workspaceId)).name).toBe('CLIMATE POLICY');
  });
});

describe('listWorkspaces', () => {
  test('a capture moves its workspace to the top', async () => {
    const { repository, addCapture, advanceClock } = await createLibrary();
    await repository.createWorkspace('Water');
    advanceClock();
    await addCapture();
    const workspaces = await repository.listWorkspaces();
    expect(workspaces.map((workspace) => workspace.name)).toEqual(['Climate policy', 'Water']);
  });

  test('setLastUrl does not count as an update', async () => {
    const { repository, workspaceId, advanceClock } = await createLibrary();
    advanceClock();
    await repository.setLastUrl(workspaceId, PAGE_URL);
    expect(await repository.listWorkspaces()).toMatchObject([
      { lastUrl: PAGE_URL, updatedAt: START_TIME },
    ]);
  });
});

describe('duplicateWorkspace', () => {
  test('numbers the second copy', async () => {
    const { repository, workspaceId } = await createLibrary();
    const first = await repository.duplicateWorkspace(workspaceId);
    const second = await repository.duplicateWorkspace(workspaceId);
    expect([first.name, second.name]).toEqual(['Climate policy copy', 'Climate policy copy 2']);
  });

  test('sets createdAt to now', async () => {
    const { repository, workspaceId, advanceClock } = await createLibrary();
    const now = advanceClock();
    expect((await repository.duplicateWorkspace(workspaceId)).createdAt).toBe(now);
  });

  test('copies captures in order, with new ids and the original timestamps', async () => {
    const library = await createLibrary();
    for (const type of ['question', 'action', 'insight']) await library.addCapture({ type });
    const originals = await library.listCaptures();
    library.advanceClock();
    const { id: workspaceId } = await library.repository.duplicateWorkspace(library.workspaceId);
    expect(await library.listCaptures({ workspaceId })).toEqual(
      originals.map((capture) => ({
        ...capture,
        workspaceId,
        id: expect.not.stringContaining(capture.id),
      })),
    );
  });

  test('copies the trail with new ids and the original timestamps', async () => {
    const { repository, workspaceId, advanceClock } = await createLibrary();
    await repository.upsertTrail(workspaceId, { url: PAGE_URL, title: 'Levy' });
    const [entry] = await repository.listTrail(workspaceId, '');
    advanceClock();
    const copy = await repository.duplicateWorkspace(workspaceId);
    expect(await repository.listTrail(copy.id, '')).toEqual([
      { ...entry, workspaceId: copy.id, id: expect.not.stringContaining(entry.id) },
    ]);
  });

  test('copies the corrections of a source', async () => {
    const { repository, workspaceId, addCapture } = await createLibrary();
    await addCapture();
    const source = await repository.findSource(workspaceId, PAGE_URL);
    await repository.correctSource(source.id, { volume: '12' });
    const copy = await repository.duplicateWorkspace(workspaceId);
    expect((await repository.findSource(copy.id, PAGE_URL)).metadata.volume).toBe('12');
  });

  test('a saved copy outlives the original workspace', async () => {
    const { repository, workspaceId, addCapture, listCaptures } = await createLibrary();
    const { id } = await addCapture();
    const { fileId } = await repository.addSavedCopy(createCopyFields(workspaceId), [id]);
    const copy = await repository.duplicateWorkspace(workspaceId);
    await repository.deleteWorkspace(workspaceId);
    const [{ savedCopyId }] = await listCaptures({ workspaceId: copy.id });
    expect(await repository.getSavedCopy(savedCopyId)).toMatchObject({ fileId });
  });
});

describe('deleteWorkspace', () => {
  test('cascades to every record of the workspace', async () => {
    const { repository, workspaceId, addCapture } = await createLibrary();
    const capture = await addCapture();
    await repository.addSavedCopy(createCopyFields(workspaceId), [capture.id]);
    await repository.upsertTrail(workspaceId, { url: PAGE_URL, title: 'Levy' });
    await repository.saveDraft(createDraft(workspaceId));
    await repository.setReadingPosition(workspaceId, PAGE_URL, 2.5);
    await repository.deleteWorkspace(workspaceId);
    expect(await exportBatches(repository)).toMatchObject([{ kind: 'settings' }]);
    expect(await repository.findSource(workspaceId, PAGE_URL)).toBeNull();
    expect(await repository.listReferencedFileIds()).toEqual([]);
    expect(await repository.listDrafts(workspaceId)).toEqual([]);
    expect(await repository.getReadingPosition(workspaceId, PAGE_URL)).toBeNull();
  });

  test('clears lastWorkspaceId when it matches', async () => {
    const { repository, workspaceId } = await createLibrary();
    await repository.setSettings({ lastWorkspaceId: workspaceId });
    await repository.deleteWorkspace(workspaceId);
    expect((await repository.getSettings()).lastWorkspaceId).toBeNull();
  });

  test('keeps lastWorkspaceId when it names another workspace', async () => {
    const { repository, workspaceId } = await createLibrary();
    const other = await repository.createWorkspace('Water');
    await repository.setSettings({ lastWorkspaceId: other.id });
    await repository.deleteWorkspace(workspaceId);
    expect((await repository.getSettings()).lastWorkspaceId).toBe(other.id);
  });
});
