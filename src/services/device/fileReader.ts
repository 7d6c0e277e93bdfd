import { FileMode, type File } from 'expo-file-system';

import type { FileReader } from '../files';

/** Throws when `file` does not exist. No descriptor stays open between reads. */
export function createFileReader(file: File): FileReader {
  if (!file.exists) throw new Error(`File ${file.name} does not exist`);

  return {
    byteCount: file.size,

    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}
