import { randomUUID } from 'node:crypto';

import { MAX_PDF_BYTES } from '../../../src/lib/models/savedCopy';
import type { PickedFile } from '../../../src/services/files';
import { importLocalPdf } from '../../../src/workflows/pdf/importLocalPdf';
import { createMemoryFileStore, createPickedFile } from '../../stand-ins/files';
import { createMemoryRepository } from '../../stand-ins/repository';

const CONTENT = Buffer.alloc(2_500_000, '%PDF-1.7 ');

async function setUpWorkspace() {
  const repository = await createMemoryRepository();
  const archive = createMemoryFileStore();
  const { id } = await repository.createWorkspace('Levies');
  const importFile = (file: PickedFile) =>
    importLocalPdf({ repository, archive, createId: randomUUID }, id, file);
  return { repository, archive, importFile, listFiles: () => repository.listLocalFiles(id) };
}

it('keeps the bytes of the file with the workspace', async () => {
  const { archive, importFile, listFiles } = await setUpWorkspace();
  await importFile(createPickedFile('Levy #2.pdf', CONTENT));
  const [{ fileId }] = await listFiles();
  const keptFile = await archive.openFile(fileId);
  expect(CONTENT.equals(await keptFile.read(0, keptFile.byteCount))).toBe(true);
});

it('returns the same URL when the same file is picked again', async () => {
  const { importFile } = await setUpWorkspace();
  const firstResult = await importFile(createPickedFile('Levy.pdf', CONTENT));
  expect(await importFile(createPickedFile('Levy.pdf', CONTENT))).toEqual(firstResult);
});

it('keeps a revised file of the same name and size apart', async () => {
  const { importFile, listFiles } = await setUpWorkspace();
  await importFile(createPickedFile('Levy.pdf', Buffer.from('%PDF-1.7 draft')));
  await importFile(createPickedFile('Levy.pdf', Buffer.from('%PDF-1.7 final')));
  expect(await listFiles()).toHaveLength(2);
});

it('refuses a file that is not a PDF', async () => {
  const { importFile } = await setUpWorkspace();
  expect(await importFile(createPickedFile('Levy.pdf', Buffer.from('<html>')))).toEqual({
    status: 'refused',
    reason: 'notPdf',
  });
});

it('refuses a file past the limit', async () => {
  const { importFile } = await setUpWorkspace();
  const file = { ...createPickedFile('Levy.pdf', CONTENT), byteCount: MAX_PDF_BYTES + 1 };
  expect(await importFile(file)).toEqual({ status: 'refused', reason: 'tooLarge' });
});

it('leaves no file behind when the database write fails', async () => {
  const { repository, archive, importFile } = await setUpWorkspace();
  repository.setWritesFailing(true);
  await expect(importFile(createPickedFile('Levy.pdf', CONTENT))).rejects.toThrow();
  expect(await archive.listFileNames()).toEqual([]);
});
