import type { PDFDocumentProxy } from 'pdfjs-dist';

import { MAX_PAGE_LABEL_LENGTH } from '../../protocol/constants';
import { truncateText } from '../../protocol/truncateText';
import { listEdgeNumbers } from './text/runningText';
import type { TextStore } from './text/textStore';

/**
 * An extract from a journal or gazette often prints its page numbers without declaring them. Returns
 * how far they run ahead of the pages' positions when its start, middle and end agree, otherwise 0.
 */
async function findPrintedOffset(textStore: TextStore): Promise<number> {
  const { pageCount } = textStore;
  if (pageCount < 2) return 0;
  // The first page often has no number.
  const firstSample = Math.min(2, pageCount - 1);
  let offsets: number[] | null = null;
  for (const pageNumber of [firstSample, Math.ceil(pageCount / 2), pageCount]) {
    const numbers = listEdgeNumbers(await textStore.loadPage(pageNumber));
    const pageOffsets = numbers.map((number) => number - pageNumber).filter((offset) => offset > 0);
    offsets = pageOffsets.filter((offset) => offsets?.includes(offset) ?? true);
    if (offsets.length === 0) return 0;
  }
  return offsets?.[0] ?? 0;
}

/** Returns a label for every page: as declared, else as printed, else its position. */
export async function loadPageLabels(
  pdf: PDFDocumentProxy,
  textStore: TextStore,
): Promise<string[]> {
  const declaredLabels = await pdf.getPageLabels().catch(() => null);
  const labels = Array.from({ length: pdf.numPages }, (_, index) => {
    const label = declaredLabels?.[index].replace(/\p{Cc}/gu, '').trim() ?? '';
    return truncateText(label, MAX_PAGE_LABEL_LENGTH) || String(index + 1);
  });
  if (labels.some((label, index) => label !== String(index + 1))) return labels;
  const offset = await findPrintedOffset(textStore);
  return labels.map((_, index) => String(index + 1 + offset));
}
