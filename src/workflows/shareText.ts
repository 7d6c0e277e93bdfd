import type { AppServices } from '../services';
import type { FileStore, ShareOptions } from '../services/files';

export interface TextExport extends ShareOptions {
  fileName: string;
  text: string;
}

export async function writeTextFile(store: FileStore, name: string, text: string): Promise<void> {
  const writer = await store.createFile(name);
  try {
    await writer.append(new TextEncoder().encode(text));
    await writer.commit();
  } catch (error) {
    await writer.abort();
    throw error;
  }
}

/** Writes `text` to a file and opens the share sheet. Returns false when that is not possible. */
export async function shareText(
  { exports, sharing }: Pick<AppServices, 'exports' | 'sharing'>,
  { fileName, text, ...options }: TextExport,
): Promise<boolean> {
  try {
    if (!(await sharing.isAvailable())) return false;
    await writeTextFile(exports, fileName, text);
    await sharing.shareFile(fileName, options);
    return true;
  } catch {
    return false;
  }
}
