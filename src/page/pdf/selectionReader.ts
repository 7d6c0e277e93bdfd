import { MAX_QUOTE_LENGTH } from '../../protocol/constants';
import type { SelectionSnapshot } from '../../protocol/requests';
import { limitQuote } from '../selection/readQuote';
import type { PdfTextDocument } from './pdfTextDocument';
import type { LineSegment, TextRange } from './text/prose';
import type { TextStore } from './text/textStore';
import type { PageList } from './view/pageList';

/** The pages on each side of a quote that are read for the spelling of its broken words. */
const VOCABULARY_PAGE_RADII = [5, 20, 60];
/** A capture waits this long, at most, for those pages. Reading starts when the text is selected. */
const VOCABULARY_TIMEOUT_MS = 400;

export interface SelectionReader {
  /** Uses only the pages that have been read so far, and starts to read the others. */
  readSelectedText(): string;
  getSelection(): Promise<SelectionSnapshot | null>;
}

/** Returns the range of the first `maxLength` characters of `segments`. */
function getLeadingRange(segments: LineSegment[], maxLength: number): TextRange {
  const [first] = segments;
  const start = { pageNumber: first.pageNumber, offset: first.line.start + first.start };
  let end = start;
  let remainingLength = maxLength;
  for (const segment of segments) {
    if (remainingLength <= 0) break;
    const length = Math.min(segment.end - segment.start, remainingLength);
    end = { pageNumber: segment.pageNumber, offset: segment.line.start + segment.start + length };
    remainingLength -= length + 1;
  }
  return { start, end };
}

export function createSelectionReader(
  textStore: TextStore,
  pageList: PageList,
  textDocument: PdfTextDocument,
  labels: string[],
): SelectionReader {
  function getSelectedRange(): TextRange | null {
    const selection = window.getSelection();
    if (!selection || selection.isCollapsed) return null;
    const pageRanges = pageList.listTextLayers().flatMap((layer): TextRange[] => {
      const offsets = layer.getSelectedOffsets(selection.getRangeAt(0));
      if (!offsets) return [];
      textStore.addPage(layer.pageText);
      const { pageNumber } = layer.pageText;
      return [
        { start: { pageNumber, offset: offsets.start }, end: { pageNumber, offset: offsets.end } },
      ];
    });
    if (pageRanges.length === 0) return null;
    return { start: pageRanges[0].start, end: pageRanges[pageRanges.length - 1].end };
  }

  /** Stops after enough text for a quote, since a selection can span the whole document. */
  async function loadQuotedPages({ start, end }: TextRange): Promise<void> {
    const isInsideBody = !textStore.listSegments({ start, end }).some(({ line }) => line.isAtEdge);
    if (isInsideBody && start.pageNumber === end.pageNumber) return;
    for (let pageNumber = start.pageNumber; pageNumber <= end.pageNumber; pageNumber++) {
      await textStore.loadPagesWithNeighbours(pageNumber, pageNumber);
      const text = textStore.readProse({ start, end: { pageNumber, offset: Infinity } });
      if (text.length > MAX_QUOTE_LENGTH) return;
    }
  }

  async function loadVocabulary(range: TextRange): Promise<void> {
    const wrappedSegments = textStore.listSegments(range).slice(0, -1);
    if (!wrappedSegments.some(({ line }) => /[-‐]$/.test(line.text))) return;
    const { pageNumber } = range.start;
    for (const radius of VOCABULARY_PAGE_RADII) {
      await textStore.loadPages(pageNumber - radius, pageNumber + radius);
    }
  }

  /** Reads what Capture Quote or Copy will need. An anchor's context can reach the next page. */
  async function prefetchPages(range: TextRange): Promise<void> {
    await loadQuotedPages(range);
    await textStore.loadPages(range.start.pageNumber, range.end.pageNumber + 1);
    await loadVocabulary(range);
  }

  return {
    readSelectedText() {
      const range = getSelectedRange();
      if (!range) return '';
      void prefetchPages(range);
      return textStore.readProse(range);
    },

    async getSelection() {
      const range = getSelectedRange();
      if (!range) return null;
      await loadQuotedPages(range);
      const timeout = new Promise((resolve) => setTimeout(resolve, VOCABULARY_TIMEOUT_MS));
      await Promise.race([loadVocabulary(range), timeout]);

      const { text, isTruncated } = limitQuote(textStore.readProse(range));
      const quotedLength = isTruncated ? text.length : Infinity;
      const quotedRange = getLeadingRange(textStore.listSegments(range), quotedLength);
      return {
        text,
        isTruncated,
        anchor: await textDocument.describeRange(quotedRange),
        textFragment: null,
        pdfPage: { number: range.start.pageNumber, label: labels[range.start.pageNumber - 1] },
      };
    },
  };
}
