import type { PDFDocumentProxy } from 'pdfjs-dist';

import { MAX_PAGE_LABEL_LENGTH } from '../../protocol/constants';
import { truncateText } from '../../protocol/truncateText';

/** Returns a label for every page. A page without one is labelled with its position. */
export async function loadPageLabels(pdf: PDFDocumentProxy): Promise<string[]> {
  const labels = await pdf.getPageLabels().catch(() => null);
  return Array.from({ length: pdf.numPages }, (_, index) => {
    const label = labels?.[index].replace(/\p{Cc}/gu, '').trim() ?? '';
    return truncateText(label, MAX_PAGE_LABEL_LENGTH) || String(index + 1);
  });
}
