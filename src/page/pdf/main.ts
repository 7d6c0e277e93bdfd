// Entry point of the PDF viewer, which is the whole document of its web view.
import './polyfills';

import type { PDFDocumentProxy } from 'pdfjs-dist';

import { MAX_TITLE_LENGTH } from '../../protocol/constants';
import { MAX_PDF_PAGE_COUNT } from '../../protocol/pdfConstants';
import type { PdfViewerConfig } from '../../protocol/pdfViewer';
import { truncateText } from '../../protocol/truncateText';
import { addCommandListener, installCommandHandler, postPdfMessage } from './appBridge';
import { readCitationMetadata } from './documentMetadata';
import { openArchiveFile } from './file/archiveFile';
import { PdfOpenError, type NamedPdfFile, type PdfFile } from './file/pdfFile';
import { openRemoteFile } from './file/remoteFile';
import { loadDocument, startWorker } from './loadDocument';
import { addPageLabels, followLink, loadOutline, postOutline } from './navigation';
import { loadPageLabels } from './pageLabels';
import { createTransferReporter, reportPositions } from './reporting';
import { startPdfRuntime } from './startPdfRuntime';
import { PageList } from './view/pageList';

/** Returns the text of one of the document's data blocks, and frees the element. */
function takeDataBlock(id: string): string {
  const element = document.getElementById(id)!;
  element.remove();
  return element.textContent;
}

async function openFile({ file, maxByteCount }: PdfViewerConfig): Promise<NamedPdfFile> {
  const reporter = createTransferReporter();
  if (file.kind === 'remote') return openRemoteFile(file.url, maxByteCount, reporter);
  if (file.byteCount > maxByteCount) throw new PdfOpenError('tooLarge');
  return { ...openArchiveFile(file.byteCount, reporter), name: file.name, url: null };
}

/** Falls back to the first page, without which the document counts as damaged. */
async function measureAspectRatio(pdf: PDFDocumentProxy, pageNumber: number): Promise<number> {
  const page = await pdf.getPage(pageNumber).catch(() => pdf.getPage(1));
  const { width, height } = page.getViewport({ scale: 1 });
  return height / width;
}

/** Runs after the first page is on screen, so that none of it competes with that page's bytes. */
async function loadRemainder(
  file: PdfFile,
  pdf: PDFDocumentProxy,
  pageList: PageList,
  labels: string[],
): Promise<void> {
  const outline = await loadOutline(pdf);
  addCommandListener('goToOutlineEntry', ({ index }) =>
    followLink(pdf, pageList, outline[index].target),
  );
  postOutline(outline);
  // A signed URL can expire, and the connection can drop, while the user is reading.
  await file.finishDownload();
  await addPageLabels(pdf, outline, labels);
  postOutline(outline);
}

async function openViewer(config: PdfViewerConfig): Promise<void> {
  const pendingFile = openFile(config);
  startWorker(takeDataBlock('worker'));
  const file = await pendingFile;
  const pdf = await loadDocument(file);
  if (pdf.numPages > MAX_PDF_PAGE_COUNT) throw new PdfOpenError('tooLarge');
  const [labels, embeddedMetadata, assumedAspectRatio] = await Promise.all([
    loadPageLabels(pdf),
    pdf.getMetadata().catch(() => ({ info: {}, metadata: null })),
    measureAspectRatio(pdf, Math.floor(config.position)),
  ]);
  const metadata = readCitationMetadata(embeddedMetadata, file.name);
  document.title = truncateText(metadata.title, MAX_TITLE_LENGTH);
  postPdfMessage({
    kind: 'pdfOpened',
    title: document.title,
    pageCount: pdf.numPages,
    url: file.url,
  });
  postPdfMessage({ kind: 'pdfLabels', labels });

  const pageList: PageList = new PageList({
    pdf,
    labels,
    assumedAspectRatio,
    onLinkActivate: (target) => followLink(pdf, pageList, target),
  });
  addCommandListener('goToPosition', ({ position }) => pageList.goToPosition(position));
  await pageList.goToPosition(config.position);

  startPdfRuntime({ file, pdf, pageList, metadata });
  reportPositions(pageList);
  void loadRemainder(file, pdf, pageList, labels);
}

installCommandHandler();
openViewer(JSON.parse(takeDataBlock('config'))).catch((error: unknown) => {
  const reason = error instanceof PdfOpenError ? error.reason : 'damaged';
  postPdfMessage({ kind: 'pdfFailure', reason });
});
