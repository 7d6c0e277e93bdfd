import { randomUUID } from 'node:crypto';

import { zipSync } from 'fflate';

import { ImportRefusedError } from '../../../src/lib/backup/errors';
import { prepareImport } from '../../../src/workflows/backup/prepareImport';
import { createMemoryReader } from '../../stand-ins/files';
import { createBackupBytes, createDevice, importBytes, readData } from './support/device';
import { encodeExport, HYPOTHESIS_JSON } from './support/hypothesis';
import { createUsedDevice } from './support/library';
import { editEntries, editJson, editRecords, setDeclaredSize } from './support/zip';

const CAPTURES_PATH = 'records/captures-1.json';

let source;
let sourceData;
let bytes;
let target;

beforeAll(async () => {
  source = await createUsedDevice();
  sourceData = await readData(source.device);
  bytes = await createBackupBytes(source.device);
});

beforeEach(async () => {
  target = await createDevice();
});

/** Also checks that the refusal changed nothing. */
async function expectRefusal(fileBytes, reason, location) {
  const expected = await readData(target);
  await expect(importBytes(target, fileBytes)).rejects.toMatchObject({ reason, location });
  expect(await readData(target)).toEqual(expected);
}

test('refuses an empty file', () => expectRefusal(new Uint8Array(0), 'empty'));

test.each([
  ['a PDF', Buffer.from('%PDF-1.7\n')],
  ['another zip', zipSync({ 'manifest.json': Uint8Array.of(1) })],
  ['other JSON', Buffer.from('{"bookmarks": []}')],
  ["another tool's annotations", Buffer.from('{"annotations": [{"bbox": [0, 0, 1, 1]}]}')],
  ['a CSV export', Buffer.from('Created at,Author,Page,URL\n')],
])('refuses %s as foreign', (_name, fileBytes) => expectRefusal(fileBytes, 'foreign'));

test('refuses a backup that is truncated anywhere after its first path', async () => {
  for (let length = bytes.length - 1; length > 42; length -= 23) {
    await expectRefusal(bytes.subarray(0, length), 'truncated');
  }
});

test('refuses a backup that is truncated at the end of a zip inside a saved file', async () => {
  const { device } = await createUsedDevice(bytes);
  const outerBytes = Buffer.from(await createBackupBytes(device));
  await expectRefusal(
    outerBytes.subarray(0, outerBytes.indexOf(bytes) + bytes.length),
    'truncated',
  );
});

test('never imports wrong data from a backup with one changed byte', async () => {
  const emptyData = await readData(target);
  for (let offset = 0; offset < bytes.length; offset += 23) {
    const damagedBytes = bytes.with(offset, bytes[offset] ^ 1);
    const outcome = await importBytes(target, damagedBytes).catch((error) => error);
    const isRefused = outcome instanceof ImportRefusedError;
    expect(await readData(target)).toEqual(isRefused ? emptyData : sourceData);
    if (!isRefused) target = await createDevice();
  }
});

test.each([
  ['a part', () => CAPTURES_PATH],
  ['a saved file', () => `files/${source.savedCopy.fileId}`],
  ['the manifest', () => 'manifest.json'],
])('refuses a backup without %s', (_name, getPath) =>
  expectRefusal(
    editEntries(bytes, (entries) => delete entries[`ibid-backup/${getPath()}`]),
    'damaged',
  ),
);

test('refuses a newer format, whatever its manifest holds', () =>
  expectRefusal(
    editJson(bytes, 'manifest.json', () => ({ version: 2 })),
    'newerFormat',
  ));

test.each([
  [4_000_000_001, 'unpackedTooLarge'],
  [16_000_001, 'entryTooLarge'],
])('refuses a part that declares %d unpacked bytes', (byteCount, reason) =>
  expectRefusal(setDeclaredSize(bytes, CAPTURES_PATH, byteCount), reason),
);

test('stops unpacking a saved file at its declared size', async () => {
  const path = `files/${source.savedCopy.fileId}`;
  const largeBytes = editEntries(bytes, (entries) => {
    entries[`ibid-backup/${path}`] = new Uint8Array(2_000_000);
  });
  target.archive.freeByteCount = 100;
  await expectRefusal(setDeclaredSize(largeBytes, path, 100), 'damaged');
});

test('refuses a Hypothesis export with too many items', () =>
  expectRefusal(encodeExport(Array(100_001).fill(0)), 'hypothesisTooLarge'));

test('refuses a backup that declares too many entries', () => {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt16LE(65_001, buffer.length - 12);
  return expectRefusal(buffer, 'tooManyEntries');
});

test.each([
  ['fileTooLarge', 4_000_000_001, () => bytes],
  ['hypothesisTooLarge', 50_000_001, () => Buffer.from(HYPOTHESIS_JSON)],
])('refuses a file as %s from its first bytes and size', async (reason, byteCount, getHead) => {
  const file = { ...createMemoryReader(Buffer.concat([getHead()], 4096)), byteCount };
  await expect(prepareImport(target, file)).rejects.toMatchObject({ reason });
});

test.each([
  ['truncated', Buffer.from(HYPOTHESIS_JSON.slice(0, 900))],
  ['not UTF-8', Buffer.from(HYPOTHESIS_JSON.replace(/[^\0-\xff]/g, '?'), 'latin1')],
])('refuses a Hypothesis export that is %s', (_name, fileBytes) =>
  expectRefusal(fileBytes, 'hypothesisMalformed'),
);

test.each([
  ['workspaces', 'id', '../settings'],
  ['workspaces', 'name', ' \u200b '],
  ['workspaces', 'name', 'n'.repeat(61)],
  ['workspaces', 'lastUrl', 'javascript:alert(1)'],
  ['savedCopies', 'fileId', '../SQLite/ibid.db'],
  ['savedCopies', 'fileId', 'ABCDEF00-0000-4000-8000-000000000000'],
  ['savedCopies', 'byteCount', -1],
  ['sources', 'citationKey', 'a,\n}@preamble{'],
  ['sources', 'editedFields', ['__proto__']],
  ['sources', 'metadata', { title: 'Only a title' }],
  ['captures', 'workspaceId', randomUUID()],
  ['captures', 'savedCopyId', randomUUID()],
  ['captures', 'pageUrl', 'file:///private/notes.txt'],
  ['captures', 'pageUrl', 'https://example.org:port/levy'],
  ['captures', 'quote', ' '],
  ['captures', 'quote', 'q'.repeat(5001)],
  ['captures', 'annotation', 'n'.repeat(2001)],
  ['captures', 'type', 'rumour'],
  ['captures', 'anchor', { exact: 1 }],
  ['captures', 'pdfPage', { number: 0, label: 'i' }],
  ['captures', 'capturedAt', '2027-02-30T00:00:00.000Z'],
  ['captures', 'updatedAt', 'tomorrow'],
  ['trail', 'visitedUrl', 'data:text/html,a'],
  ['trail', 'visitCount', 0],
  ['settings', 'searchEngine', 'https://example.org/?q='],
  ['settings', 'readerFontSize', 10_000],
  ['settings', 'lastWorkspaceId', randomUUID()],
])('refuses %s with an invalid %s (case %#)', (kind, field, value) =>
  expectRefusal(editRecords(bytes, kind, { [field]: value }), 'invalidRecord', `${kind}: ${field}`),
);

test('refuses a repeated id', () =>
  expectRefusal(
    editJson(bytes, CAPTURES_PATH, ([capture]) => [capture, capture]),
    'invalidRecord',
    'captures: id',
  ));
