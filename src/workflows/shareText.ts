import type { AppServices } from '../services';
import type { ShareOptions } from '../services/files';
import { writeFile } from './writeFile';

export interface TextExport extends ShareOptions {
  fileName: string;
  text: string;
}

/** Writes `text` to a file and opens the share sheet. Returns false when that is not possible. */
export async function shareText(
  { exports, sharing }: Pick<AppServices, 'exports' | 'sharing'>,
  { fileName, text, ...options }: TextExport,
): Promise<boolean> {
  try {
    if (!(await sharing.isAvailable())) return false;
    await writeFile(exports, fileName, (writer) => writer.append(new TextEncoder().encode(text)));
    await sharing.shareFile(fileName, options);
    return true;
  } catch {
    return false;
  }
}
