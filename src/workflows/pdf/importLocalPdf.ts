import { MAX_PDF_BYTES } from '../../lib/models/savedCopy';
import { createLocalFileUrl } from '../../lib/urls';
import { hasPdfHeader, PDF_HEADER_SEARCH_BYTES } from '../../protocol/pdfConstants';
import type { AppServices } from '../../services';
import type { PickedFile } from '../../services/files';
import { writeFile } from '../writeFile';
import { copyBytes, haveEqualBytes } from './fileBytes';

export type LocalPdfResult =
  { status: 'imported'; url: string } | { status: 'refused'; reason: 'notPdf' | 'tooLarge' };

/**
 * Keeps `file` with a workspace. Picking the same file again returns its existing URL, so that its
 * highlights and reading position apply. A rejection leaves nothing in the archive.
 */
export async function importLocalPdf(
  { repository, archive, createId }: Pick<AppServices, 'repository' | 'archive' | 'createId'>,
  workspaceId: string,
  file: PickedFile,
): Promise<LocalPdfResult> {
  const { name: title, byteCount } = file;
  const firstBytes = await file.read(0, PDF_HEADER_SEARCH_BYTES);
  if (!hasPdfHeader(firstBytes)) return { status: 'refused', reason: 'notPdf' };
  if (byteCount > MAX_PDF_BYTES) return { status: 'refused', reason: 'tooLarge' };

  for (const copy of await repository.listLocalFiles(workspaceId)) {
    if (copy.url !== createLocalFileUrl({ fileId: copy.fileId, fileName: title })) continue;
    const keptFile = await archive.openFile(copy.fileId).catch(() => null);
    if (keptFile && (await haveEqualBytes(keptFile, file))) {
      return { status: 'imported', url: copy.url };
    }
  }

  const fileId = createId();
  const url = createLocalFileUrl({ fileId, fileName: title });
  await writeFile(archive, fileId, (writer) => copyBytes(file, writer));
  try {
    await repository.addSavedCopy(
      { workspaceId, url, title, format: 'pdf', fileId, byteCount },
      [],
    );
  } catch (error) {
    await archive.deleteFile(fileId);
    throw error;
  }
  return { status: 'imported', url };
}
