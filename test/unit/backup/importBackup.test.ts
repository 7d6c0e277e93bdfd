import { readFileSync } from 'node:fs';
import path from 'node:path';

import { prepareImport } from '../../../src/workflows/backup/prepareImport';
import { CHUNK_BYTES } from '../../../src/workflows/backup/zip/constants';
import { createMemoryReader } from '../../stand-ins/files';
import { createBackupBytes, createDevice, importBytes, readData } from './support/device';
import { createUsedDevice } from './support/library';
import { editEntries, editRecords } from './support/zip';

let source;
let bytes;
let target;

beforeEach(async () => {
  source = await createUsedDevice();
  bytes = await createBackupBytes(source.device);
  target = await createDevice();
});

function readFixture(name) {
  return readFileSync(path.join(__dirname, '../../fixtures/backup', name));
}

test('imports the committed backup of format 1', async () => {
  await importBytes(target, readFixture('format-1.zip'));
  expect(await readData(target)).toMatchObject(JSON.parse(readFixture('format-1.expected.json')));
});

test('describes a backup without changing anything', async () => {
  const expected = await readData(target);
  const { preview } = await prepareImport(target, createMemoryReader(bytes));
  expect(preview).toMatchObject({
    workspaceNames: ['Climate policy'],
    manifest: { recordCounts: { captures: 1, trail: 1 }, fileCount: 1 },
  });
  expect(await readData(target)).toEqual(expected);
});

test('adds nothing when imported twice', async () => {
  await importBytes(target, bytes);
  const summary = await importBytes(target, bytes);
  expect(summary).toEqual({ addedWorkspaceCount: 0, addedCaptureCount: 0, updatedCaptureCount: 0 });
  expect(await readData(target)).toEqual(await readData(source.device));
});

test('renames a workspace whose name is taken', async () => {
  await target.repository.createWorkspace('CLIMATE POLICY');
  await importBytes(target, bytes);
  const { workspaces } = await readData(target);
  expect(workspaces.map(({ name }) => name)).toEqual(['CLIMATE POLICY', 'Climate policy 2']);
});

test('keeps an edit that is newer than the backup', async () => {
  const { device, capture } = source;
  device.advanceClock();
  await device.repository.updateCapture(capture.id, { annotation: 'newer' });
  await importBytes(device, bytes);
  expect((await device.repository.getCapture(capture.id)).annotation).toBe('newer');
});

test('never overwrites an archive file', async () => {
  target.archive.files.set(source.savedCopy.fileId, Uint8Array.of(1, 2, 3));
  await importBytes(target, bytes);
  expect([...target.archive.files.values()]).toEqual([Uint8Array.of(1, 2, 3)]);
});

test('restores the missing file of a saved copy that exists', async () => {
  const expected = await readData(source.device);
  source.device.archive.files.clear();
  await importBytes(source.device, bytes);
  expect(await readData(source.device)).toEqual(expected);
});

test('imports a repacked backup and ignores entries that no record names', async () => {
  const repackedBytes = editEntries(bytes, (entries) => {
    entries['ibid-backup/.DS_Store'] = Uint8Array.of(1);
    entries['ibid-backup/files/../../SQLite/ibid.db'] = Uint8Array.of(1);
  });
  await importBytes(target, repackedBytes);
  expect(await readData(target)).toEqual(await readData(source.device));
});

test.each([
  ['pageUrl', 'https://example.org/a\nER  - ', 'https://example.org/a%0AER  - '],
  ['textFragment', 'a)\n# heading', null],
])('neutralises a line break in %s', async (field, value, expectedValue) => {
  await importBytes(target, editRecords(bytes, 'captures', { [field]: value }));
  expect((await readData(target)).captures[0][field]).toBe(expectedValue);
});

test('reads a large saved file one chunk at a time', async () => {
  const { device } = await createUsedDevice(Buffer.alloc(3 * CHUNK_BYTES));
  const file = createMemoryReader(await createBackupBytes(device));
  const readSpy = jest.spyOn(file, 'read');
  await (await prepareImport(target, file)).runImport();
  expect(Math.max(...readSpy.mock.calls.map(([, length]) => length))).toBe(CHUNK_BYTES);
});

test('reports progress that rises to 1', async () => {
  const values = [];
  await importBytes(target, bytes, { onProgress: (progress) => values.push(progress) });
  expect(values).toEqual([...values].sort((first, second) => first - second));
  expect([values.length > 2, values.at(-1)]).toEqual([true, 1]);
});

test.each([
  ['the disk fills during a file', () => (target.archive.freeByteCount = 3)],
  ['a file cannot be committed', () => target.archive.failingOperations.add('commit')],
  ['the transaction cannot commit', () => target.repository.setWritesFailing(true)],
])('changes nothing when %s', async (_name, causeFailure) => {
  const expected = await readData(target);
  causeFailure();
  await expect(importBytes(target, bytes)).rejects.toThrow();
  target.repository.setWritesFailing(false);
  expect(await readData(target)).toEqual(expected);
  expect(target.archive.getOpenWriterCount()).toBe(0);
});

test('changes nothing when cancelled after the last record', async () => {
  const expected = await readData(target);
  const controller = new AbortController();
  const onProgress = (progress) => progress === 1 && controller.abort();
  await expect(
    importBytes(target, bytes, { signal: controller.signal, onProgress }),
  ).rejects.toThrow();
  expect(await readData(target)).toEqual(expected);
});

test('keeps the files that existed before a failed import', async () => {
  source.device.repository.setWritesFailing(true);
  await expect(importBytes(source.device, bytes)).rejects.toThrow();
  expect([...source.device.archive.files.keys()]).toEqual([source.savedCopy.fileId]);
});
