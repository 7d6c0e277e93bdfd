import { HYPOTHESIS_WORKSPACE_ID } from '../../../src/lib/backup/hypothesis/convertAnnotation';
import { prepareImport } from '../../../src/workflows/backup/prepareImport';
import { createMemoryReader } from '../../stand-ins/files';
import { createBackupBytes, createDevice, importBytes, readData } from './support/device';
import { createAnnotation, encodeExport, HYPOTHESIS_JSON } from './support/hypothesis';

const EXPORT_BYTES = Buffer.from(HYPOTHESIS_JSON);

let device;

beforeEach(async () => {
  device = await createDevice();
});

async function importAnnotation(fields) {
  await importBytes(device, encodeExport([createAnnotation(fields)]));
  return (await readData(device)).captures[0];
}

test('makes an imported quote a highlight of its page', async () => {
  await importBytes(device, EXPORT_BYTES);
  expect(
    await device.repository.listPageCaptures(HYPOTHESIS_WORKSPACE_ID, 'https://example.org/levy/'),
  ).toMatchObject([{ anchor: { prefix: 'After the levy, ' } }]);
});

test('adds nothing when imported twice', async () => {
  await importBytes(device, EXPORT_BYTES);
  const expected = await readData(device);
  device.advanceClock();
  await importBytes(device, EXPORT_BYTES);
  expect(await readData(device)).toEqual(expected);
});

test('adds a second export to the same workspace after a rename', async () => {
  await importBytes(device, EXPORT_BYTES);
  await device.repository.renameWorkspace(HYPOTHESIS_WORKSPACE_ID, 'Old notes');
  await importAnnotation({});
  expect(await device.repository.listWorkspaces()).toMatchObject([
    { name: 'Old notes', captureCounts: { insight: 2, source_fact: 1 } },
  ]);
});

test('previews the name that the workspace gets when "Hypothesis" is taken', async () => {
  await device.repository.createWorkspace('hypothesis');
  const { preview, runImport } = await prepareImport(device, createMemoryReader(EXPORT_BYTES));
  await runImport();
  const { name } = await device.repository.getWorkspace(HYPOTHESIS_WORKSPACE_ID);
  expect([preview.workspaceName, name]).toEqual(['Hypothesis 2', 'Hypothesis 2']);
});

test('keeps a note that was edited after the export', async () => {
  const { id } = await importAnnotation({ text: 'exported' });
  await device.repository.updateCapture(id, { annotation: 'edited here' });
  expect((await importAnnotation({ text: 'exported' })).annotation).toBe('edited here');
});

test('takes only the note from a later edit in Hypothesis', async () => {
  const { id } = await importAnnotation({});
  await device.repository.updateCapture(id, { type: 'action', isDone: true });
  const capture = await importAnnotation({ text: 'later', updated: '2027-06-01T00:00:00+00:00' });
  expect(capture).toMatchObject({ annotation: 'later', type: 'action', isDone: true });
});

test('stores records that survive a backup', async () => {
  await importBytes(device, EXPORT_BYTES);
  const target = await createDevice();
  await importBytes(target, await createBackupBytes(device));
  expect(await readData(target)).toEqual(await readData(device));
});
