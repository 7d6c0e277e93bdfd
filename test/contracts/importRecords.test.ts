import { InvalidRecordError } from '../../src/services/repository/errors';
import { createLibrary } from './support/library';
import {
  createCaptureRecord,
  createCopyFields,
  createTrailRecord,
  PAGE_URL,
  START_TIME,
  WHOLE_LIST,
} from './support/records';
import { exportBatches, importBatches } from './support/transfer';

function importCaptures(repository, records) {
  return importBatches(repository, [{ kind: 'captures', records }]);
}

function importTrail(repository, records) {
  return importBatches(repository, [{ kind: 'trail', records }]);
}

describe('captures', () => {
  test('the summary counts added and updated captures, but not unchanged ones', async () => {
    const { repository, workspaceId, addCapture, advanceClock } = await createLibrary();
    const unchanged = await addCapture();
    const updated = { ...(await addCapture()), updatedAt: advanceClock() };
    const added = createCaptureRecord(workspaceId);
    expect(await importCaptures(repository, [unchanged, updated, added])).toEqual({
      addedWorkspaceCount: 0,
      addedCaptureCount: 1,
      updatedCaptureCount: 1,
    });
  });

  test('a newer record replaces the capture and its search text', async () => {
    const { repository, addCapture, advanceClock, listCaptures } = await createLibrary();
    const record = { ...(await addCapture()), annotation: 'newer', updatedAt: advanceClock() };
    await importCaptures(repository, [record]);
    expect(await listCaptures({ searchText: 'newer' })).toEqual([record]);
  });

  test('an older file does not overwrite an edit', async () => {
    const { repository, addCapture } = await createLibrary();
    const capture = await addCapture();
    await repository.updateCapture(capture.id, { annotation: 'Edited' });
    await importCaptures(repository, [capture]);
    expect((await repository.getCapture(capture.id)).annotation).toBe('Edited');
  });

  test('an older file does not move a capture back', async () => {
    const { repository, addCapture, listCaptures } = await createLibrary();
    const { id } = await addCapture();
    const batches = await exportBatches(repository);
    const target = await repository.createWorkspace('Water');
    await repository.moveCaptures([id], target.id);
    await importBatches(repository, batches);
    expect(await listCaptures({ workspaceId: null })).toMatchObject([{ workspaceId: target.id }]);
  });

  test('of two records with one id, the newer is kept', async () => {
    const { repository, workspaceId, advanceClock, listCaptures } = await createLibrary();
    const older = createCaptureRecord(workspaceId);
    const newer = { ...older, annotation: 'newer', updatedAt: advanceClock() };
    await importCaptures(repository, [newer, older]);
    expect(await listCaptures()).toEqual([newer]);
  });

  test('captures without a source record get one source for their page', async () => {
    const { repository, workspaceId } = await createLibrary();
    const records = [createCaptureRecord(workspaceId), createCaptureRecord(workspaceId)];
    await importCaptures(repository, records);
    const { items } = await repository.listSources(workspaceId, WHOLE_LIST);
    expect(items).toMatchObject([{ url: PAGE_URL, captureCount: 2 }]);
  });

  test('a reference to a missing saved copy becomes null', async () => {
    const { repository, workspaceId, listCaptures } = await createLibrary();
    await importCaptures(repository, [
      createCaptureRecord(workspaceId, { savedCopyId: 'missing' }),
    ]);
    expect(await listCaptures()).toMatchObject([{ savedCopyId: null }]);
  });

  test('an older file brings back a removed saved copy', async () => {
    const { repository, workspaceId, addCapture } = await createLibrary();
    const { id } = await addCapture();
    const copy = await repository.addSavedCopy(createCopyFields(workspaceId), [id]);
    const batches = await exportBatches(repository);
    await repository.deleteSavedCopies();
    await importBatches(repository, batches);
    expect((await repository.getCapture(id)).savedCopyId).toBe(copy.id);
  });

  test('a newer record without a saved copy keeps the local copy', async () => {
    const { repository, workspaceId, addCapture, advanceClock } = await createLibrary();
    const capture = await addCapture();
    const copy = await repository.addSavedCopy(createCopyFields(workspaceId), [capture.id]);
    await importCaptures(repository, [{ ...capture, updatedAt: advanceClock() }]);
    expect((await repository.getCapture(capture.id)).savedCopyId).toBe(copy.id);
  });
});

describe('sources', () => {
  test.each([
    ['an older correction', { editedFields: ['volume'], updatedAt: START_TIME }],
    ['newer page metadata', { hasPageMetadata: true, updatedAt: '2030-01-01T00:00:00.000Z' }],
  ])('%s does not overwrite a correction', async (_description, fields) => {
    const { repository, workspaceId, addCapture } = await createLibrary();
    await addCapture();
    const source = await repository.findSource(workspaceId, PAGE_URL);
    await repository.correctSource(source.id, { volume: '12' });
    const metadata = { ...source.metadata, volume: '99' };
    const record = { ...source, id: 'from-another-device', metadata, ...fields };
    await importBatches(repository, [{ kind: 'sources', records: [record] }]);
    expect((await repository.findSource(workspaceId, PAGE_URL)).metadata.volume).toBe('12');
  });

  test('a record that reuses the id of another page does not change that source', async () => {
    const { repository, workspaceId, addCapture, advanceClock } = await createLibrary();
    await addCapture();
    const source = await repository.findSource(workspaceId, PAGE_URL);
    const record = { ...source, url: 'https://example.com/', updatedAt: advanceClock() };
    await importBatches(repository, [{ kind: 'sources', records: [record] }]);
    expect(await repository.getSource(source.id)).toEqual(source);
  });
});

describe('trail', () => {
  test('an entry for a known URL is merged, and visits are not counted twice', async () => {
    const { repository, workspaceId, advanceClock } = await createLibrary();
    const lastVisitedAt = advanceClock();
    await repository.upsertTrail(workspaceId, { url: PAGE_URL, title: 'Local' });
    await importTrail(repository, [createTrailRecord(workspaceId, PAGE_URL, { visitCount: 3 })]);
    expect(await repository.listTrail(workspaceId, '')).toMatchObject([
      { title: 'Local', visitCount: 3, firstVisitedAt: START_TIME, lastVisitedAt },
    ]);
  });

  test('the cap holds, and keeps the same entries on a second import', async () => {
    const { repository, workspaceId } = await createLibrary();
    const records = Array.from({ length: 520 }, (_item, index) =>
      createTrailRecord(workspaceId, `${PAGE_URL}/${index}`),
    );
    await importTrail(repository, records);
    const entries = await repository.listTrail(workspaceId, '', 1000);
    await importTrail(repository, records);
    expect(entries).toHaveLength(500);
    expect(await repository.listTrail(workspaceId, '', 1000)).toEqual(entries);
  });
});

describe('atomicity', () => {
  test("the producer's error rolls back earlier batches and is passed on", async () => {
    const { repository, workspaceId, listCaptures } = await createLibrary();
    const error = new Error('File is truncated');
    const result = repository.importRecords(async (mergeBatch) => {
      await mergeBatch({ kind: 'captures', records: [createCaptureRecord(workspaceId)] });
      throw error;
    });
    await expect(result).rejects.toBe(error);
    expect(await listCaptures()).toEqual([]);
  });

  test('a record of an unknown workspace fails the import, even if the producer goes on', async () => {
    const { repository, workspaceId, listCaptures } = await createLibrary();
    const result = repository.importRecords(async (mergeBatch) => {
      for (const id of [workspaceId, 'missing', workspaceId]) {
        await mergeBatch({ kind: 'captures', records: [createCaptureRecord(id)] }).catch(() => {});
      }
    });
    await expect(result).rejects.toThrow(InvalidRecordError);
    expect(await listCaptures()).toEqual([]);
  });
});
