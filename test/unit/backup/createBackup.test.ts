import { randomBytes } from 'node:crypto';

import { unzipSync } from 'fflate';

import { BackupTooLargeError } from '../../../src/lib/backup/errors';
import { MAX_ENTRY_COUNT } from '../../../src/lib/backup/format';
import { serializeRecords } from '../../../src/lib/backup/serializeRecords';
import { MAX_PDF_BYTES } from '../../../src/lib/models/savedCopy';
import { createBackup } from '../../../src/workflows/backup/createBackup';
import { CHUNK_BYTES } from '../../../src/workflows/backup/zip/constants';
import { createZipWriter } from '../../../src/workflows/backup/zip/zipWriter';
import { createMemoryReader } from '../../stand-ins/files';
import { createBackupBytes, createDevice, importBytes, readData } from './support/device';
import { addCapture, addSavedCopy, createUsedDevice } from './support/library';

test('writes a zip file that another reader can unpack', async () => {
  const { device, savedCopy } = await createUsedDevice();
  expect(Object.keys(unzipSync(await createBackupBytes(device)))).toEqual([
    'ibid-backup/records/workspaces-1.json',
    'ibid-backup/records/savedCopies-1.json',
    'ibid-backup/records/sources-1.json',
    'ibid-backup/records/captures-1.json',
    'ibid-backup/records/trail-1.json',
    'ibid-backup/records/settings-1.json',
    `ibid-backup/files/${savedCopy.fileId}`,
    'ibid-backup/manifest.json',
  ]);
});

test('puts no other workspace, its files or the settings in a shared workspace', async () => {
  const { device } = await createUsedDevice();
  const workspace = await device.repository.createWorkspace('Water rights');
  await addCapture(device, workspace.id);
  const { fileName, manifest } = await createBackup(device, workspace);
  expect(fileName).toMatch(/^water-rights-workspace-2027-01-0\d\.zip$/);
  expect(manifest).toMatchObject({
    recordCounts: { workspaces: 1, savedCopies: 0, sources: 1, captures: 1, trail: 0, settings: 0 },
    fileCount: 0,
  });
});

test('stores a file that two workspaces share once', async () => {
  const { device, workspace } = await createUsedDevice();
  await device.repository.duplicateWorkspace(workspace.id);
  const { manifest } = await createBackup(device, null);
  expect(manifest).toMatchObject({ recordCounts: { savedCopies: 2 }, fileCount: 1 });
});

test('restores a file of several chunks that contains zip signatures', async () => {
  const innerZip = await createBackupBytes(await createDevice());
  const copyBytes = Buffer.concat([innerZip, randomBytes(2 * CHUNK_BYTES), innerZip]);
  const { device } = await createUsedDevice(copyBytes);
  const target = await createDevice();
  await importBytes(target, await createBackupBytes(device));
  expect(await readData(target)).toEqual(await readData(device));
});

test('reports a missing saved file and still writes an importable backup', async () => {
  const { device } = await createUsedDevice();
  device.archive.files.clear();
  const { fileName, missingFileCount } = await createBackup(device, null);
  const summary = await importBytes(await createDevice(), device.exports.files.get(fileName));
  expect([missingFileCount, summary.addedCaptureCount]).toEqual([1, 1]);
});

test('refuses a library past the size limit before it opens any saved file', async () => {
  const { device, workspace } = await createUsedDevice();
  for (let index = 0; index < 21; index++) {
    const capture = await addCapture(device, workspace.id, { quote: `quote ${index}` });
    await addSavedCopy(device, capture, [], { byteCount: MAX_PDF_BYTES });
  }
  device.archive.failingOperations.add('openFile');
  await expect(createBackup(device, null)).rejects.toThrow(BackupTooLargeError);
});

test('refuses to write more entries than import accepts', async () => {
  const zip = createZipWriter({ append: async () => {} });
  const addFile = () => zip.addFile('file', createMemoryReader(new Uint8Array(0)), async () => {});
  for (let count = 0; count < MAX_ENTRY_COUNT; count++) await addFile();
  await expect(addFile()).rejects.toThrow(BackupTooLargeError);
});

test('splits long records over several parts, in order', () => {
  const records = ['a', 'b', 'c'].map((letter) => letter.repeat(600_000));
  expect(serializeRecords(records)).toEqual(records.map((record) => `["${record}"]`));
});

test.each([
  ['the disk is full', (device) => (device.exports.freeByteCount = 500)],
  ['a saved file cannot be read', (device) => device.archive.failingOperations.add('read')],
  ['it is cancelled', (_device, controller) => controller.abort()],
])('leaves no file when %s', async (_name, causeFailure) => {
  const { device } = await createUsedDevice();
  const controller = new AbortController();
  causeFailure(device, controller);
  await expect(createBackup(device, null, { signal: controller.signal })).rejects.toThrow();
  expect([device.exports.files.size, device.exports.getOpenWriterCount()]).toEqual([0, 0]);
});
