import { DATA_TOPICS } from '../../src/services/repository';
import { StorageError } from '../../src/services/repository/errors';
import { createLibrary } from './support/library';
import { createCopyFields, createDraft, PAGE_URL } from './support/records';

async function createObservedLibrary() {
  const library = await createLibrary();
  const { repository, workspaceId } = library;
  const { id: captureId } = await library.addCapture();
  const { id: sourceId } = await repository.findSource(workspaceId, PAGE_URL);
  const { id: targetId } = await repository.createWorkspace('Water');
  await repository.upsertTrail(workspaceId, { url: PAGE_URL, title: 'Levy' });
  const listener = jest.fn();
  const unsubscribe = repository.subscribe(listener);
  return { ...library, captureId, sourceId, targetId, listener, unsubscribe };
}

const VISIT = { url: PAGE_URL, title: 'New title' };

test.each([
  ['createWorkspace', ['workspaces'], () => ['Rail']],
  ['renameWorkspace', ['workspaces'], (ids) => [ids.workspaceId, 'Rail']],
  ['setLastUrl', ['workspaces'], (ids) => [ids.workspaceId, PAGE_URL]],
  ['deleteWorkspace', DATA_TOPICS, (ids) => [ids.workspaceId]],
  ['addCapture', ['captures', 'sources', 'workspaces'], (ids) => [createDraft(ids.workspaceId)]],
  ['updateCapture', ['captures', 'workspaces'], (ids) => [ids.captureId, { isDone: true }]],
  ['retypeCaptures', ['captures', 'workspaces'], (ids) => [[ids.captureId], 'action']],
  ['moveCaptures', ['captures', 'sources', 'workspaces'], (ids) => [[ids.captureId], ids.targetId]],
  ['deleteCaptures', ['captures', 'sources', 'workspaces'], (ids) => [[ids.captureId]]],
  ['saveDraft', ['drafts'], (ids) => [createDraft(ids.workspaceId)]],
  ['upsertTrail', ['trail', 'workspaces'], (ids) => [ids.workspaceId, VISIT]],
  ['setTrailTitle', ['trail'], (ids) => [ids.workspaceId, VISIT]],
  ['clearTrail', ['trail', 'workspaces'], (ids) => [ids.workspaceId]],
  ['correctSource', ['sources'], (ids) => [ids.sourceId, { volume: '12' }]],
  ['setCitationKeys', ['sources'], (ids) => [{ [ids.sourceId]: 'levy2020' }]],
  [
    'addSavedCopy',
    ['captures', 'savedCopies'],
    (ids) => [createCopyFields(ids.workspaceId), [ids.captureId]],
  ],
  ['setSettings', ['settings'], () => [{ searchEngine: 'bing' }]],
  ['deleteAll', DATA_TOPICS, () => []],
])('%s reports %j', async (method, expectedTopics, getArguments) => {
  const { repository, listener, ...ids } = await createObservedLibrary();
  await repository[method](...getArguments(ids));
  const reportedTopics = listener.mock.calls.map(([topics]) => new Set(topics));
  expect(reportedTopics).toEqual([new Set(expectedTopics)]);
});

test.each([
  ['setLastUrl', (ids) => [ids.workspaceId, null]],
  ['updateCapture', (ids) => [ids.captureId, { type: 'insight' }]],
  ['setSettings', () => [{ lastWorkspaceId: null }]],
  ['deleteOrphans', () => []],
])('%s reports nothing when it changes nothing', async (method, getArguments) => {
  const { repository, listener, ...ids } = await createObservedLibrary();
  await repository[method](...getArguments(ids));
  expect(listener).not.toHaveBeenCalled();
});

test('a failed write reports nothing', async () => {
  const { repository, listener, addCapture } = await createObservedLibrary();
  repository.setWritesFailing(true);
  await expect(addCapture()).rejects.toThrow(StorageError);
  expect(listener).not.toHaveBeenCalled();
});

test('an unsubscribed listener is not called', async () => {
  const { listener, unsubscribe, addCapture } = await createObservedLibrary();
  unsubscribe();
  await addCapture();
  expect(listener).not.toHaveBeenCalled();
});

test('a listener that throws does not fail a committed write', async () => {
  const { listener, addCapture } = await createObservedLibrary();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  listener.mockImplementation(() => {
    throw new Error('Listener failed');
  });
  await expect(addCapture({ quote: 'Saved' })).resolves.toMatchObject({ quote: 'Saved' });
  consoleError.mockRestore();
});
