import { createImportFlowStore } from '../../../src/lib/store/importFlow';
import { createPickedFile } from '../../stand-ins/files';
import { createBackupBytes, createDevice } from './support/device';
import { createUsedDevice } from './support/library';

let device;
let file;
let store;
let flow;
let showToast;

beforeEach(async () => {
  const source = await createUsedDevice();
  file = createPickedFile('attachment.bin', await createBackupBytes(source.device));
  device = await createDevice();
  device.filePicker.result = file;
  showToast = jest.fn();
  store = createImportFlowStore(device, showToast);
  flow = store.getState();
});

function getStep() {
  return store.getState().step;
}

test('releases the file after an import', async () => {
  await flow.chooseFile();
  await flow.startImport();
  expect([getStep().phase, file.isReleased]).toEqual(['finished', true]);
});

test('releases the file when the review is cancelled', async () => {
  await flow.chooseFile();
  await flow.discardFile();
  expect([getStep().phase, file.isReleased]).toEqual(['idle', true]);
});

test('releases a file that arrives after the screen has closed', async () => {
  await Promise.all([flow.chooseFile(), flow.discardFile()]);
  expect([getStep().phase, file.isReleased]).toEqual(['idle', true]);
});

test('releases a refused file', async () => {
  device.filePicker.result = createPickedFile('notes.zip', Buffer.from('notes'));
  await flow.chooseFile();
  expect([getStep().phase, device.filePicker.result.isReleased]).toEqual(['refused', true]);
});

test('returns to idle when the picker is cancelled', async () => {
  device.filePicker.result = null;
  await flow.chooseFile();
  expect(getStep()).toEqual({ phase: 'idle' });
});

test('reports a failure of the picker', async () => {
  device.filePicker.result = new Error('copy failed');
  await flow.chooseFile();
  expect(getStep().message).toMatch(/^This file couldn't be read/);
});

test('shows the save error on a full disk and keeps the file for a retry', async () => {
  await flow.chooseFile();
  device.repository.setWritesFailing(true);
  await flow.startImport();
  expect(getStep()).toMatchObject({ phase: 'reviewing', errorMessage: "Couldn't save, try again" });

  device.repository.setWritesFailing(false);
  await flow.startImport();
  expect(getStep()).toMatchObject({ phase: 'finished', summary: { addedCaptureCount: 1 } });
});

test('runs one import for a double tap', async () => {
  await flow.chooseFile();
  const importSpy = jest.spyOn(device.repository, 'importRecords');
  await Promise.all([flow.startImport(), flow.startImport()]);
  expect(importSpy).toHaveBeenCalledTimes(1);
});

test('returns to the review without an error when the import is cancelled', async () => {
  await flow.chooseFile();
  await Promise.all([flow.startImport(), flow.cancelImport()]);
  expect(getStep()).toMatchObject({ phase: 'reviewing', errorMessage: undefined });
});

test('rolls back and shows a toast when the screen closes during an import', async () => {
  await flow.chooseFile();
  await Promise.all([flow.startImport(), flow.discardFile()]);
  expect(await device.repository.listWorkspaces()).toEqual([]);
  expect(showToast).toHaveBeenCalledWith('Import cancelled', { kind: 'info' });
});
