import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

import { createPageLayout, type PageLayout, type PageText } from './pageLayout';
import { joinSegments, listSegments, type LineSegment, type TextRange } from './prose';
import { RUNNING_TEXT_PAGE_RADIUS } from './runningText';
import { Vocabulary } from './vocabulary';

/** Keeps the worker busy without delaying the pages that are being drawn. */
const CONCURRENT_PAGE_COUNT = 4;

export async function loadPageLayout(page: PDFPageProxy): Promise<PageLayout> {
  const content = await page.getTextContent({ disableNormalization: true });
  return createPageLayout(page.pageNumber, content, page.getViewport({ scale: 1 }));
}

/** The text of the pages that a quote, a highlight or Find has needed. Scrolling adds nothing. */
export class TextStore {
  readonly pageCount: number;
  private readonly pagesByNumber = new Map<number, PageText>();
  private readonly pendingPages = new Map<number, Promise<PageText>>();
  private readonly vocabulary = new Vocabulary();

  constructor(private readonly pdf: PDFDocumentProxy) {
    this.pageCount = pdf.numPages;
  }

  getVocabulary(): Vocabulary {
    return this.vocabulary;
  }

  addPage(page: PageText): void {
    if (this.pagesByNumber.has(page.pageNumber)) return;
    this.pagesByNumber.set(page.pageNumber, page);
    this.vocabulary.addPage(page);
  }

  /** A page that cannot be parsed has no text. */
  async loadPage(pageNumber: number): Promise<PageText> {
    const knownPage = this.pagesByNumber.get(pageNumber) ?? this.pendingPages.get(pageNumber);
    if (knownPage) return knownPage;
    const pendingPage = this.extractPage(pageNumber);
    this.pendingPages.set(pageNumber, pendingPage);
    return pendingPage;
  }

  /** Loads the pages from `first` to `last`, inclusive, that the document has. */
  async loadPages(first: number, last: number): Promise<PageText[]> {
    const pages: Promise<PageText>[] = [];
    for (let number = Math.max(1, first); number <= Math.min(last, this.pageCount); number++) {
      await pages.at(-CONCURRENT_PAGE_COUNT);
      pages.push(this.loadPage(number));
    }
    return Promise.all(pages);
  }

  /** Also loads the pages that show which lines are running text. */
  async loadPagesWithNeighbours(first: number, last: number): Promise<void> {
    await this.loadPages(first - RUNNING_TEXT_PAGE_RADIUS, last + RUNNING_TEXT_PAGE_RADIUS);
  }

  /** Covers only the pages that have been loaded. */
  listSegments(range: TextRange): LineSegment[] {
    return listSegments(this.pagesByNumber, range);
  }

  /** Covers only the pages that have been loaded. */
  readProse(range: TextRange): string {
    return joinSegments(this.listSegments(range), this.vocabulary);
  }

  private async extractPage(pageNumber: number): Promise<PageText> {
    const layout = await this.pdf
      .getPage(pageNumber)
      .then(loadPageLayout)
      .catch(() => null);
    const page = layout?.pageText ?? {
      pageNumber,
      text: '',
      lines: [],
      height: 0,
      bodyFontSize: 0,
    };
    this.addPage(page);
    return page;
  }
}
