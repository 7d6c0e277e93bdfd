import './nativeModules';

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStore } from '../../../src/services/files';
import { launchServices, listStoredFiles } from './launchServices';

async function startFile(store: FileStore, name: string, ...chunks: number[][]) {
  const writer = await store.createFile(name);
  for (const chunk of chunks) await writer.append(Uint8Array.from(chunk));
  return writer;
}

async function commitFile(store: FileStore, name: string, ...chunks: number[][]) {
  const writer = await startFile(store, name, ...chunks);
  await writer.commit();
}

async function readBytes(store: FileStore, name: string, offset = 0, length = 100) {
  const reader = await store.openFile(name);
  return [...(await reader.read(offset, length))];
}

function offerPickedFile(name: string, bytes: number[]) {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.pdf');
  file.create({ intermediates: true });
  file.write(Uint8Array.from(bytes));
  const assets = [{ uri: file.uri, name, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
}

describe('a file store', () => {
  test('reads a range that spans appended chunks', async () => {
    const { archive } = await launchServices();

    await commitFile(archive, 'copy', [1, 2], [3, 4, 5]);

    expect(await readBytes(archive, 'copy', 1, 3)).toEqual([2, 3, 4]);
  });

  test('lists only committed files, by their original names', async () => {
    const { archive } = await launchServices();

    await commitFile(archive, '水政策 50%.md', [1]);
    await startFile(archive, 'unfinished', [2]);

    expect(await archive.listFileNames()).toEqual(['水政策 50%.md']);
  });

  test('replaces a file only on commit', async () => {
    const { archive } = await launchServices();
    await commitFile(archive, 'copy', [1, 2]);

    const writer = await startFile(archive, 'copy', [3]);
    expect(await readBytes(archive, 'copy')).toEqual([1, 2]);
    await writer.commit();

    expect(await readBytes(archive, 'copy')).toEqual([3]);
  });

  test('leaves nothing after an abort', async () => {
    const { archive } = await launchServices();
    const writer = await startFile(archive, 'copy', [1]);

    await writer.abort();

    expect(listStoredFiles()).toEqual([]);
  });

  test('deletes half-written files at the next launch', async () => {
    const { archive, exports: exportStore } = await launchServices();
    await commitFile(archive, 'complete', [1]);
    await startFile(archive, 'copy', [1]);
    await startFile(exportStore, 'backup.zip', [1]);

    await launchServices();

    expect(listStoredFiles()).toEqual([new File(Paths.document, 'archive', 'complete').uri]);
  });

  test('rejects opening a missing file', async () => {
    const { archive } = await launchServices();

    await expect(archive.openFile('copy')).rejects.toThrow('does not exist');
  });

  test('ignores deleting a missing file', async () => {
    const { archive } = await launchServices();

    await expect(archive.deleteFile('copy')).resolves.toBeUndefined();
  });

  test.each(['', '..', '../SQLite/ibid.db', 'a/b'])('rejects the name %j', async (name) => {
    const { archive } = await launchServices();

    await expect(archive.deleteFile(name)).rejects.toThrow('Invalid file name');
  });
});

test('sharing offers the cached file with its type and anchor', async () => {
  const { sharing } = await launchServices();
  const options = { mimeType: 'text/markdown', anchor: { x: 1, y: 2, width: 3, height: 4 } };

  await sharing.shareFile('digest.md', options);

  expect(shareAsync).toHaveBeenCalledWith(
    new File(Paths.cache, 'exports', 'digest.md').uri,
    options,
  );
});

describe('the file picker', () => {
  test('returns null when cancelled', async () => {
    const { filePicker } = await launchServices();
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await filePicker.pickFile('application/pdf')).toBeNull();
  });

  test('returns the original name and the size', async () => {
    const { filePicker } = await launchServices();
    offerPickedFile('Levy.pdf', [1, 2, 3]);

    const file = await filePicker.pickFile('application/pdf');

    expect(file).toMatchObject({ name: 'Levy.pdf', byteCount: 3 });
  });

  test('deletes its copy on release', async () => {
    const { filePicker } = await launchServices();
    offerPickedFile('Levy.pdf', [1]);
    const file = await filePicker.pickFile('application/pdf');

    await file!.release();

    expect(listStoredFiles()).toEqual([]);
  });

  test('deletes an unreleased copy at the next launch', async () => {
    const { filePicker } = await launchServices();
    offerPickedFile('Levy.pdf', [1]);
    await filePicker.pickFile('application/pdf');

    await launchServices();

    expect(listStoredFiles()).toEqual([]);
  });
});
