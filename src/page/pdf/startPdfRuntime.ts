import { fromByteArray } from 'base64-js';
import type { PDFDocumentProxy } from 'pdfjs-dist';

import type { CitationMetadata } from '../../protocol/citationMetadata';
import { createPassageHandlers } from '../highlights/passageHandlers';
import { postMessage, startPageRuntime } from '../runtime';
import type { PdfFile } from './file/pdfFile';
import { PdfTextDocument } from './pdfTextDocument';
import { createSelectionReader } from './selectionReader';
import { TextStore } from './text/textStore';
import type { PageList } from './view/pageList';

interface PdfRuntimeOptions {
  file: PdfFile;
  pdf: PDFDocumentProxy;
  pageList: PageList;
  metadata: CitationMetadata;
}

/** Answers the page protocol for an open PDF, and posts `ready`. */
export function startPdfRuntime({ file, pdf, pageList, metadata }: PdfRuntimeOptions): void {
  const textStore = new TextStore(pdf);
  const textDocument = new PdfTextDocument(textStore, pageList);
  const { readSelectedText, getSelection } = createSelectionReader(
    textStore,
    pageList,
    textDocument,
  );

  document.addEventListener('copy', (event) => {
    event.clipboardData?.setData('text/plain', readSelectedText());
    event.preventDefault();
  });

  startPageRuntime({
    readSelectedText,
    createHandlers: () => ({
      ...createPassageHandlers(textDocument, (key) => postMessage({ kind: 'highlightTap', key })),
      getSelection,
      clearSelection() {
        window.getSelection()?.removeAllRanges();
        return null;
      },
      extractMetadata: () => metadata,
      async readPdfChunk({ offset, length }) {
        const bytes = await file.read(offset, Math.min(offset + length, file.byteCount));
        return { base64: fromByteArray(bytes), totalBytes: file.byteCount };
      },
    }),
  });
}
