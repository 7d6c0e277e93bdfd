import { createLibrary } from './support/library';
import { createWorkspaceRecord, PAGE_URL } from './support/records';
import { exportBatches, importBatches } from './support/transfer';

function importWorkspaces(repository, records) {
  return importBatches(repository, [{ kind: 'workspaces', records }]);
}

async function getName(repository, id) {
  return (await repository.getWorkspace(id)).name;
}

test('a name clash renames the imported workspace, and a second import keeps that name', async () => {
  const { repository } = await createLibrary();
  const record = createWorkspaceRecord('CLIMATE POLICY');
  await importWorkspaces(repository, [record]);
  await importWorkspaces(repository, [record]);
  const names = (await repository.listWorkspaces()).map((workspace) => workspace.name);
  expect(names).toEqual(['CLIMATE POLICY 2', 'Climate policy']);
});

test('a suffix does not take the name of another imported workspace', async () => {
  const { repository } = await createLibrary();
  const records = ['Climate policy', 'Climate policy 2'].map((name) => createWorkspaceRecord(name));
  await importWorkspaces(repository, records);
  const names = await Promise.all(records.map(({ id }) => getName(repository, id)));
  expect(names).toEqual(['Climate policy 3', 'Climate policy 2']);
});

test('an older file does not undo a rename', async () => {
  const { repository, workspaceId } = await createLibrary();
  await repository.renameWorkspace(workspaceId, 'First name');
  const batches = await exportBatches(repository);
  await repository.renameWorkspace(workspaceId, 'Second name');
  await importBatches(repository, batches);
  expect(await getName(repository, workspaceId)).toBe('Second name');
});

test('a file with later activity but an older name does not undo a rename', async () => {
  const { repository, workspaceId: id, advanceClock } = await createLibrary();
  await repository.renameWorkspace(id, 'Renamed');
  const record = createWorkspaceRecord('Climate policy', { id, updatedAt: advanceClock() });
  await importWorkspaces(repository, [record]);
  expect(await getName(repository, id)).toBe('Renamed');
});

test('later renames in a file can swap two names', async () => {
  const { repository, workspaceId, advanceClock } = await createLibrary();
  const other = await repository.createWorkspace('Water');
  const renamedAt = advanceClock();
  await importWorkspaces(repository, [
    createWorkspaceRecord('Water', { id: workspaceId, renamedAt }),
    createWorkspaceRecord('Climate policy', { id: other.id, renamedAt }),
  ]);
  expect(await getName(repository, workspaceId)).toBe('Water');
  expect(await getName(repository, other.id)).toBe('Climate policy');
});

test('a file does not change the page that an existing workspace opens', async () => {
  const { repository, workspaceId: id, advanceClock } = await createLibrary();
  const fields = { id, updatedAt: advanceClock(), lastUrl: PAGE_URL };
  await importWorkspaces(repository, [createWorkspaceRecord('Climate policy', fields)]);
  expect((await repository.getWorkspace(id)).lastUrl).toBeNull();
});

test('a workspace that a file lists twice is added once', async () => {
  const { repository } = await createLibrary();
  const record = createWorkspaceRecord('Water');
  expect((await importWorkspaces(repository, [record, record])).addedWorkspaceCount).toBe(1);
});
