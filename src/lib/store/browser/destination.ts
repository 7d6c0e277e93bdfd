import type { Repository } from '../../../services/repository';
import type { Capture } from '../../models/capture';
import { isLikelyPdfUrl } from '../../navigation/pdfUrls';
import { parseLocalFileUrl, removeFragment } from '../../urls';
import type { PdfSource } from '../pdfViewer';

const MISSING_FILE_REASON = "This file isn't in this workspace. Open it from Files again.";

export type Destination =
  | { kind: 'page'; url: string }
  | { kind: 'pdf'; url: string; source: PdfSource }
  | { kind: 'error'; url: string; reason: string };

/** Decides, from the device's own records, which view opens an http(s) or local file `url`. */
export async function resolveDestination(
  repository: Repository,
  { workspaceId, url, capture }: { workspaceId: string; url: string; capture: Capture | null },
): Promise<Destination> {
  const pageNumber = capture?.pdfPage?.number;
  if (parseLocalFileUrl(url)) {
    const [copy] = await repository.listSavedCopies(workspaceId, url).catch(() => []);
    if (!copy) return { kind: 'error', url, reason: MISSING_FILE_REASON };
    return { kind: 'pdf', url, source: { kind: 'savedCopy', copy, pageNumber } };
  }
  if (pageNumber) {
    const pageUrl = `${removeFragment(url)}#page=${pageNumber}`;
    return { kind: 'pdf', url, source: { kind: 'url', url: pageUrl } };
  }
  // Only PDFs have a reading position. A failed read must not keep a page from loading.
  const isPdf =
    isLikelyPdfUrl(url) ||
    (await repository.getReadingPosition(workspaceId, url).catch(() => null)) !== null;
  return isPdf ? { kind: 'pdf', url, source: { kind: 'url', url } } : { kind: 'page', url };
}
