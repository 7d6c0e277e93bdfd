import { Directory, File, FileMode } from 'expo-file-system';

import type { FileStore, FileWriter } from '../files';
import { deleteIfPresent } from './deleteIfPresent';
import { createFileReader } from './fileReader';

export interface DeviceFileStore extends FileStore {
  getFileUri(name: string): string;
  /** Deletes the files that were neither committed nor aborted, as when the app was killed. */
  deletePartialFiles(): void;
}

/** Inside the store, since the system may empty the cache directory in the middle of a write. */
const PARTIAL_DIRECTORY_NAME = '.partial';

function createFileWriter(partialUri: string, destination: File): FileWriter {
  // `move` retargets the `File` that it is called on, so each operation has its own.
  new File(partialUri).create({ overwrite: true });

  return {
    async append(bytes) {
      const handle = new File(partialUri).open(FileMode.Append);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },

    commit: () => new File(partialUri).move(destination, { overwrite: true }),

    abort: async () => deleteIfPresent(new File(partialUri)),
  };
}

export function createDeviceFileStore(directory: Directory): DeviceFileStore {
  const partialDirectory = new Directory(directory, PARTIAL_DIRECTORY_NAME);
  let partialFileCount = 0;

  function resolveFile(name: string): File {
    if (!/^[^./][^/]*$/.test(name)) throw new Error(`Invalid file name: ${JSON.stringify(name)}`);
    return new File(directory, name);
  }

  return {
    async createFile(name) {
      const destination = resolveFile(name);
      partialDirectory.create({ intermediates: true, idempotent: true });
      const partialFile = new File(partialDirectory, String(++partialFileCount));
      return createFileWriter(partialFile.uri, destination);
    },

    openFile: async (name) => createFileReader(resolveFile(name)),

    deleteFile: async (name) => deleteIfPresent(resolveFile(name)),

    async listFileNames() {
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => file.name);
    },

    getFileUri: (name) => resolveFile(name).uri,

    deletePartialFiles: () => deleteIfPresent(partialDirectory),
  };
}
