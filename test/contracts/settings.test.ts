import { DEFAULT_SETTINGS } from '../../src/lib/models/settings';
import { createLibrary } from './support/library';
import { exportBatches, importBatches } from './support/transfer';

test('setSettings changes only the given settings', async () => {
  const { repository } = await createLibrary();
  await repository.setSettings({ searchEngine: 'bing' });
  await repository.setSettings({ digestIncludeAnnotations: false });
  expect(await repository.getSettings()).toEqual({
    ...DEFAULT_SETTINGS,
    searchEngine: 'bing',
    digestIncludeAnnotations: false,
  });
});

test('the id of a missing workspace is stored as null', async () => {
  const { repository } = await createLibrary();
  await repository.setSettings({ lastWorkspaceId: 'missing' });
  expect((await repository.getSettings()).lastWorkspaceId).toBeNull();
});

test('deleteAll resets the settings', async () => {
  const { repository, workspaceId } = await createLibrary();
  await repository.setSettings({ searchEngine: 'bing', lastWorkspaceId: workspaceId });
  await repository.deleteAll();
  expect(await repository.getSettings()).toEqual(DEFAULT_SETTINGS);
});

test('an older file does not overwrite a newer preference', async () => {
  const { repository } = await createLibrary();
  await repository.setSettings({ searchEngine: 'bing' });
  const batches = await exportBatches(repository);
  await repository.setSettings({ searchEngine: 'google' });
  await importBatches(repository, batches);
  expect((await repository.getSettings()).searchEngine).toBe('google');
});

test('opening a workspace does not stop an import from restoring preferences', async () => {
  const oldDevice = await createLibrary();
  await oldDevice.repository.setSettings({ searchEngine: 'bing' });
  const { repository, workspaceId, advanceClock } = await createLibrary();
  advanceClock();
  await repository.setSettings({ lastWorkspaceId: workspaceId });
  await importBatches(repository, await exportBatches(oldDevice.repository));
  expect((await repository.getSettings()).searchEngine).toBe('bing');
});
