import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker, FileReader, FileStore, Sharing } from '../../src/services/files';

/** Holds files that are not committed yet. */
const STAGING_DIRECTORY_NAME = 'staging';

/** Browsers can move a file within the origin private file system, but the DOM types omit it. */
interface MovableFileHandle extends FileSystemFileHandle {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

async function openDirectory(directoryName: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(directoryName, { create: true });
}

async function getFile(directoryName: string, name: string): Promise<File> {
  const directory = await openDirectory(directoryName);
  return (await directory.getFileHandle(name)).getFile();
}

function createReader(file: File): FileReader {
  return {
    byteCount: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

/** A directory of the browser's origin private file system. */
export function createFileStore(directoryName: string): FileStore {
  return {
    async createFile(name) {
      const staging = await openDirectory(STAGING_DIRECTORY_NAME);
      const stagingName = crypto.randomUUID();
      const handle = await staging.getFileHandle(stagingName, { create: true });
      const stream = await handle.createWritable();
      return {
        append: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
        async commit() {
          await stream.close();
          await (handle as MovableFileHandle).move(await openDirectory(directoryName), name);
        },
        async abort() {
          await stream.abort();
          await staging.removeEntry(stagingName);
        },
      };
    },

    openFile: async (name) => createReader(await getFile(directoryName, name)),

    async deleteFile(name) {
      const directory = await openDirectory(directoryName);
      await directory.removeEntry(name).catch((error: DOMException) => {
        if (error.name !== 'NotFoundError') throw error;
      });
    },

    listFileNames: async () => Array.fromAsync((await openDirectory(directoryName)).keys()),
  };
}

/** Downloads a file of `directoryName` in place of opening a share sheet. */
export function createDownloadSharing(directoryName: string): Sharing {
  return {
    isAvailable: async () => true,
    async shareFile(name) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await getFile(directoryName, name));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}

export const filePicker: FilePicker = {
  async pickFile(mimeType) {
    const { assets } = await getDocumentAsync({ type: mimeType, base64: false });
    const file = assets?.[0]?.file;
    // A browser reads the picked file in place, so there is no copy to release.
    return file ? { ...createReader(file), name: file.name, release: async () => {} } : null;
  },
};
