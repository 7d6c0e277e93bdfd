import type { Passage, TextAnchor } from '../../protocol/anchor';
import { describeSpan } from '../anchoring/describeSpan';
import { locateAnchors } from '../anchoring/locateAnchors';
import { createTextIndex, findLowerBound, type TextSpan } from '../anchoring/textIndex';
import type { TextDocument, TextSnapshot } from '../highlights/textDocument';
import type { PageText } from './text/pageLayout';
import { createSearchableText, type TextPosition, type TextRange } from './text/prose';
import type { TextStore } from './text/textStore';
import type { PageList } from './view/pageList';

const PAGE_SEPARATOR = '\n';

interface PdfSnapshot extends TextSnapshot {
  getOffset(position: TextPosition): number;
}

async function hasIntactPassage({ index }: TextSnapshot, anchor: TextAnchor): Promise<boolean> {
  const [match] = await locateAnchors(index, [anchor]);
  return match !== null && !match.isChanged;
}

/**
 * Presents the PDF to highlights and Find. Anchors use the text as printed, which never varies; Find
 * uses it with broken words rejoined, which depends on the pages that have been read.
 */
export class PdfTextDocument implements TextDocument {
  private readonly printedSnapshots = new Map<string, Promise<PdfSnapshot>>();
  private readonly passageSnapshots = new WeakMap<Passage, Promise<TextSnapshot>>();
  private searchableSnapshot: Promise<PdfSnapshot> | undefined;

  constructor(
    private readonly textStore: TextStore,
    private readonly pageList: PageList,
  ) {}

  getSnapshot(passage?: Passage): Promise<TextSnapshot> {
    if (!passage) {
      this.searchableSnapshot ??= this.createSnapshot(1, this.textStore.pageCount, (page) =>
        createSearchableText(page, this.textStore.getVocabulary()),
      );
      return this.searchableSnapshot;
    }
    const snapshot = this.passageSnapshots.get(passage) ?? this.chooseSnapshot(passage);
    this.passageSnapshots.set(passage, snapshot);
    return snapshot;
  }

  subscribe(listener: () => void): () => void {
    this.pageList.addEventListener('textchange', listener);
    return () => this.pageList.removeEventListener('textchange', listener);
  }

  async describeRange({ start, end }: TextRange): Promise<TextAnchor | null> {
    const lastPageNumber = Math.max(start.pageNumber + 1, end.pageNumber);
    const { index, getOffset } = await this.getPrintedSnapshot(start.pageNumber, lastPageNumber);
    return describeSpan(index, { start: getOffset(start), end: getOffset(end) });
  }

  /** Searches the whole file only for a passage that is not intact on its page and the next. */
  private async chooseSnapshot({ anchor, pageNumber }: Passage): Promise<TextSnapshot> {
    const { pageCount } = this.textStore;
    if (pageNumber !== null && pageNumber <= pageCount) {
      await this.textStore.loadPagesWithNeighbours(pageNumber, pageNumber + 1);
      const snapshot = await this.getPrintedSnapshot(pageNumber, pageNumber + 1);
      if (await hasIntactPassage(snapshot, anchor)) return snapshot;
    }
    const printedSnapshot = await this.getPrintedSnapshot(1, pageCount);
    if (await hasIntactPassage(printedSnapshot, anchor)) return printedSnapshot;
    // Another program may have rejoined the broken words of an imported quote.
    const searchableSnapshot = await this.getSnapshot();
    return (await hasIntactPassage(searchableSnapshot, anchor))
      ? searchableSnapshot
      : printedSnapshot;
  }

  private getPrintedSnapshot(first: number, last: number): Promise<PdfSnapshot> {
    const key = `${first}-${last}`;
    const snapshot =
      this.printedSnapshots.get(key) ?? this.createSnapshot(first, last, ({ text }) => text);
    this.printedSnapshots.set(key, snapshot);
    return snapshot;
  }

  private async createSnapshot(
    first: number,
    last: number,
    getText: (page: PageText) => string,
  ): Promise<PdfSnapshot> {
    const pages = await this.textStore.loadPages(first, last);
    const pageStarts = [0];
    for (const { text } of pages.slice(0, -1)) {
      pageStarts.push(pageStarts[pageStarts.length - 1] + text.length + PAGE_SEPARATOR.length);
    }

    function getPosition(offset: number): TextPosition {
      const pageIndex = findLowerBound(pageStarts, offset + 1) - 1;
      return { pageNumber: first + pageIndex, offset: offset - pageStarts[pageIndex] };
    }
    function getRange({ start, end }: TextSpan): TextRange {
      return { start: getPosition(start), end: getPosition(end) };
    }

    return {
      index: await createTextIndex(pages.map(getText).join(PAGE_SEPARATOR)),
      getOffset: ({ pageNumber, offset }) => pageStarts[pageNumber - first] + offset,
      getReadingOffset: () => pageStarts[Math.floor(this.pageList.scroller.position) - first] ?? 0,
      getRanges: (span) => this.createDomRanges(getRange(span)),
      scrollToSpan: (span) => this.scrollToTextRange(getRange(span)),
      readText: (span) => this.textStore.readProse(getRange(span)),
    };
  }

  private createDomRanges(range: TextRange): Range[] {
    const isMounted = this.pageList
      .listTextLayers()
      .some(
        ({ pageText: { pageNumber } }) =>
          pageNumber >= range.start.pageNumber && pageNumber <= range.end.pageNumber,
      );
    if (!isMounted) return [];
    return this.textStore.listSegments(range).flatMap(({ pageNumber, line, start, end }) => {
      const layer = this.pageList.getTextLayer(pageNumber);
      return layer?.createRange(line.start + start, line.start + end) ?? [];
    });
  }

  private async scrollToTextRange(range: TextRange): Promise<void> {
    const { pageNumber } = range.start;
    if (!this.pageList.getTextLayer(pageNumber)) await this.pageList.goToPosition(pageNumber);
    const [firstLineRange] = this.createDomRanges(range);
    if (firstLineRange) this.pageList.scroller.scrollToRange(firstLineRange);
  }
}
