import { fromByteArray } from 'base64-js';

import { MAX_PDF_BYTES, type SavedCopy } from '../../lib/models/savedCopy';
import { removeFragment, requireWebUrl } from '../../lib/urls';
import type { PdfResource, PdfViewerConfig } from '../../protocol/pdfViewer';
import type { FileReader, FileStore } from '../../services/files';
import { loadViewerAsset, loadViewerHtml } from './viewerBundles';

/** Gives an archive file's viewer an origin that no website has. Nothing is requested from it. */
const ARCHIVE_BASE_URL = 'https://pdf.ibid.invalid/';

export type PdfSource =
  { kind: 'url'; url: string } | { kind: 'savedCopy'; copy: SavedCopy; pageNumber?: number };

export interface ViewerContent {
  html: string;
  /** Resolves to base64, or to null when the viewer has no such resource. */
  readResource(resource: PdfResource): Promise<string | null>;
}

export function getSourceUrl(source: PdfSource): string {
  return removeFragment(source.kind === 'url' ? source.url : source.copy.url);
}

/** A remote file's viewer takes the file's origin, so that its request carries the site's cookies. */
export function getViewerBaseUrl(source: PdfSource): string {
  if (source.kind === 'savedCopy') return ARCHIVE_BASE_URL;
  const { origin, pathname, search } = requireWebUrl(source.url);
  return origin + pathname + search;
}

/** Returns N for a `url` with the open parameter `#page=N`. */
export function parsePageFragment(url: string): number | undefined {
  const digits = /#(?:.*&)?page=0*([1-9]\d{0,8})(?!\d)/i.exec(url)?.[1];
  return digits ? Number(digits) : undefined;
}

export function getRequestedPageNumber(source: PdfSource): number | undefined {
  return source.kind === 'url' ? parsePageFragment(source.url) : source.pageNumber;
}

export function removeRequestedPage(source: PdfSource): PdfSource {
  return source.kind === 'url'
    ? { kind: 'url', url: getSourceUrl(source) }
    : { kind: 'savedCopy', copy: source.copy };
}

async function readResource(
  archiveFile: FileReader | null,
  resource: PdfResource,
): Promise<string | null> {
  if (resource.kind !== 'file') return loadViewerAsset(resource);
  return archiveFile && fromByteArray(await archiveFile.read(resource.offset, resource.length));
}

/** Rejects when the file of a saved copy is missing from `archive`. */
export async function loadViewerContent(
  archive: FileStore,
  source: PdfSource,
  position: number,
): Promise<ViewerContent> {
  let archiveFile: FileReader | null = null;
  let file: PdfViewerConfig['file'] = { kind: 'remote', url: getViewerBaseUrl(source) };
  if (source.kind === 'savedCopy') {
    archiveFile = await archive.openFile(source.copy.fileId);
    file = { kind: 'archive', name: source.copy.title, byteCount: archiveFile.byteCount };
  }
  return {
    html: await loadViewerHtml({ file, maxByteCount: MAX_PDF_BYTES, position }),
    readResource: (resource) => readResource(archiveFile, resource),
  };
}
