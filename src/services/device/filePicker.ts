import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { FilePicker } from '../files';
import { deleteIfPresent } from './deleteIfPresent';
import { createFileReader } from './fileReader';

export const deviceFilePicker: FilePicker = {
  async pickFile(mimeType) {
    // A cloud provider's stream may not support seeking; the copy does.
    const { assets } = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      ...createFileReader(file),
      name: asset.name,
      release: async () => deleteIfPresent(file),
    };
  },
};

/** Deletes the copies that were never released, as when the app was killed during an import. */
export function deletePickedFiles(): void {
  deleteIfPresent(new Directory(Paths.cache, 'DocumentPicker'));
}
