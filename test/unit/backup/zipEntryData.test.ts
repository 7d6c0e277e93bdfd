import { randomBytes } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';

import { zipSync } from 'fflate';

import { DEFLATED } from '../../../src/workflows/backup/zip/constants';
import { readZipEntries } from '../../../src/workflows/backup/zip/zipDirectory';
import { readZipEntry } from '../../../src/workflows/backup/zip/zipEntryData';
import { createMemoryReader } from '../../stand-ins/files';

async function openSingleEntry(bytes, level) {
  const file = createMemoryReader(zipSync({ data: new Uint8Array(bytes) }, { level }));
  const [entry] = await readZipEntries(file);
  return { file, entry };
}

test('inflates incompressible data that spans many chunks', async () => {
  const bytes = randomBytes(600_000);
  const { file, entry } = await openSingleEntry(bytes, 6);
  expect(bytes.equals(await readZipEntry(file, entry))).toBe(true);
});

test('stops reading soon after the final block of a padded deflate stream', async () => {
  const paddedStream = Buffer.concat([deflateRawSync('text')], 2_000_000);
  const { file, entry } = await openSingleEntry(paddedStream, 0);
  const readSpy = jest.spyOn(file, 'read');
  await expect(readZipEntry(file, { ...entry, compression: DEFLATED })).rejects.toMatchObject({
    reason: 'damaged',
  });
  expect(readSpy.mock.calls.length).toBeLessThan(10);
});
