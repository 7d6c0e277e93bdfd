import './polyfills';

import type { PDFDocumentProxy } from 'pdfjs-dist';

import { MAX_TITLE_LENGTH } from '../../protocol/constants';
import { MAX_PDF_PAGE_COUNT } from '../../protocol/pdfConstants';
import { truncateText } from '../../protocol/truncateText';
import { addCommandListener, postPdfMessage } from './appBridge';
import { readCitationMetadata } from './documentMetadata';
import { PdfOpenError, type NamedPdfFile, type PdfFile } from './file/pdfFile';
import { loadDocument } from './loadDocument';
import { addPageLabels, followLink, loadOutline, postOutline } from './navigation';
import { loadPageLabels } from './pageLabels';
import { reportPositions } from './reporting';
import { startPdfRuntime } from './startPdfRuntime';
import { TextStore } from './text/textStore';
import { PageList } from './view/pageList';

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

/** Resolves once the page at `position` is on screen and the app has been told. */
export async function showDocument(
  file: NamedPdfFile,
  worker: Worker,
  position: number,
): Promise<void> {
  const pdf = await loadDocument(file, worker);
  if (pdf.numPages > MAX_PDF_PAGE_COUNT) throw new PdfOpenError('tooLarge');
  const pageList: PageList = new PageList({
    pdf,
    assumedAspectRatio: await measureAspectRatio(pdf, Math.floor(position)),
    onLinkActivate: (target) => followLink(pdf, pageList, target),
  });
  addCommandListener('goToPosition', (command) => pageList.goToPosition(command.position));
  await pageList.goToPosition(position);

  const textStore = new TextStore(pdf);
  const [labels, embeddedMetadata] = await Promise.all([
    loadPageLabels(pdf, textStore),
    pdf.getMetadata().catch(() => ({ info: {}, metadata: null })),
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
  startPdfRuntime({ file, textStore, pageList, labels, metadata });
  reportPositions(pageList, labels);
  void loadRemainder(file, pdf, pageList, labels);
}
