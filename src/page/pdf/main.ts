// Entry point of the PDF viewer, which is the whole document of its web view.
import type { PdfViewerConfig } from '../../protocol/pdfViewer';
import { installCommandHandler, postPdfMessage } from './appBridge';
import { openArchiveFile } from './file/archiveFile';
import { PdfOpenError, type NamedPdfFile } from './file/pdfFile';
import { openRemoteFile } from './file/remoteFile';
import { createTransferReporter } from './reporting';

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

async function openViewer(config: PdfViewerConfig): Promise<void> {
  const pendingFile = openFile(config);
  const workerScript = new Blob([takeDataBlock('worker')], { type: 'text/javascript' });
  const worker = new Worker(URL.createObjectURL(workerScript));
  const file = await pendingFile;
  // Evaluating pdf.js only now lets the request and the worker's start-up run alongside it.
  const { showDocument } = await import('./showDocument');
  await showDocument(file, worker, config.position);
}

installCommandHandler();
openViewer(JSON.parse(takeDataBlock('config'))).catch((error: unknown) => {
  const reason = error instanceof PdfOpenError ? error.reason : 'damaged';
  postPdfMessage({ kind: 'pdfFailure', reason });
});
