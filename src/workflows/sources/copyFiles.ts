import type { Capture } from '../../lib/models/capture';
import type { DocumentFormat, SavedCopy } from '../../lib/models/savedCopy';
import { removeFragment } from '../../lib/urls';
import { MAX_COPY_HTML_LENGTH } from '../../protocol/constants';
import type { AppServices } from '../../services';
import type { FileStore, FileWriter } from '../../services/files';
import { writeFile } from '../writeFile';

/** UTF-8 needs at most three bytes for one UTF-16 code unit. */
const MAX_COPY_HTML_BYTES = 3 * MAX_COPY_HTML_LENGTH;

export type CopyServices = Pick<AppServices, 'repository' | 'archive' | 'createId'>;

interface CopyContent {
  format: DocumentFormat;
  byteCount: number;
  writeBytes(writer: FileWriter): Promise<void>;
}

/** Writes a new copy and links `capture` to it. A failure leaves no file behind. */
export async function storeCopy(
  { repository, archive, createId }: CopyServices,
  capture: Capture,
  { format, byteCount, writeBytes }: CopyContent,
): Promise<SavedCopy> {
  const fileId = createId();
  await writeFile(archive, fileId, writeBytes);

  const { workspaceId, pageUrl, pageTitle: title } = capture;
  const copy = { workspaceId, url: removeFragment(pageUrl), title, format, fileId, byteCount };
  try {
    return await repository.addSavedCopy(copy, [capture.id]);
  } catch (error) {
    await archive.deleteFile(fileId);
    throw error;
  }
}

/** Returns untrusted HTML: a page or an imported backup supplied it. */
export async function readCopyHtml(archive: FileStore, fileId: string): Promise<string> {
  const file = await archive.openFile(fileId);
  if (file.byteCount > MAX_COPY_HTML_BYTES) {
    throw new Error(
      `File ${fileId} has ${file.byteCount} bytes; the limit is ${MAX_COPY_HTML_BYTES}`,
    );
  }
  return new TextDecoder().decode(await file.read(0, file.byteCount));
}
