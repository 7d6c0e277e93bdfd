import { fromByteArray } from 'base64-js';

import type { CitationMetadata } from '../../protocol/citationMetadata';
import { createPassageHandlers } from '../highlights/passageHandlers';
import { postHighlightTap, startPageRuntime } from '../runtime';
import type { PdfFile } from './file/pdfFile';
import { PdfTextDocument } from './pdfTextDocument';
import { createSelectionReader } from './selectionReader';
import type { TextStore } from './text/textStore';
import type { PageList } from './view/pageList';

interface PdfRuntimeOptions {
  file: PdfFile;
  textStore: TextStore;
  pageList: PageList;
  labels: string[];
  metadata: CitationMetadata;
}

/** Answers the page protocol for an open PDF, and posts `ready`. */
export function startPdfRuntime({
  file,
  textStore,
  pageList,
  labels,
  metadata,
}: PdfRuntimeOptions): void {
  const textDocument = new PdfTextDocument(textStore, pageList);
  const { readSelectedText, getSelection } = createSelectionReader(
    textStore,
    pageList,
    textDocument,
    labels,
  );

  document.addEventListener('copy', (event) => {
    event.clipboardData?.setData('text/plain', readSelectedText());
    event.preventDefault();
  });

  startPageRuntime({
    readSelectedText,
    createHandlers: () => ({
      ...createPassageHandlers(textDocument, postHighlightTap),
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
