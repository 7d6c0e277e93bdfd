import type { PDFDocumentProxy } from 'pdfjs-dist';

import { forwardLinkTaps, type LinkTarget } from './links';
import { PageGeometry } from './pageGeometry';
import { PageView } from './pageView';
import { Scroller } from './scroller';
import type { TextLayer } from './textLayer';

/** The zoomed part is drawn again once the view has rested for this long. */
const DETAIL_DEBOUNCE_MS = 120;

export interface PageListOptions {
  pdf: PDFDocumentProxy;
  assumedAspectRatio: number;
  onLinkActivate(target: LinkTarget): void;
}

/**
 * The scrolling column of pages, of which only those near the screen are mounted. It dispatches
 * `viewchange` after a scroll or a drawing, and `textchange` after a text layer came or went.
 */
export class PageList extends EventTarget {
  readonly scroller: Scroller;
  private readonly element = document.body.appendChild(document.createElement('main'));
  private readonly geometry: PageGeometry;
  private readonly views = new Map<number, PageView>();
  /** The pages that should be drawn, most urgent first. */
  private nearbyPageNumbers: number[] = [];
  private drawingView: PageView | null = null;
  private isDetailStale = false;
  private detailTimer: ReturnType<typeof setTimeout> | undefined;
  private isDrawing = false;

  constructor(private readonly options: PageListOptions) {
    super();
    this.geometry = new PageGeometry(options.pdf.numPages, options.assumedAspectRatio);
    this.scroller = new Scroller(this.element, this.geometry);
    forwardLinkTaps(this.element);
    for (const target of [window, visualViewport!]) {
      target.addEventListener('scroll', () => this.update());
      target.addEventListener('resize', () => this.update());
    }
  }

  isUnselectable(pageNumber: number): boolean {
    return this.views.get(pageNumber)?.isUnselectable ?? false;
  }

  getTextLayer(pageNumber: number): TextLayer | null {
    return this.views.get(pageNumber)?.textLayer ?? null;
  }

  /** In page order. */
  listTextLayers(): TextLayer[] {
    return [...this.views].sort(([a], [b]) => a - b).flatMap(([, view]) => view.textLayer ?? []);
  }

  /** Resolves once the page at `position` has been drawn, or the user has scrolled away from it. */
  async goToPosition(position: number): Promise<void> {
    const { pageCount } = this.geometry;
    this.scroller.goToPosition(position < pageCount + 1 ? position : pageCount);
    const pageNumber = Math.floor(this.scroller.position);
    this.update();
    while (this.isAwaitingDrawing(pageNumber)) {
      await new Promise((resolve) => this.addEventListener('viewchange', resolve, { once: true }));
    }
  }

  private isAwaitingDrawing(pageNumber: number): boolean {
    const view = this.views.get(pageNumber);
    if (!view || !this.nearbyPageNumbers.includes(pageNumber)) return false;
    return view === this.drawingView || view.needsDrawing(this.geometry.width);
  }

  private update(): void {
    const width = this.element.clientWidth;
    // A web view has no width before its first layout and while its screen is detached.
    if (width === 0) return;
    if (width !== this.geometry.width) {
      this.geometry.setWidth(width);
      this.applyGeometry();
      this.scroller.restorePosition();
    }
    this.scroller.readPosition();
    this.nearbyPageNumbers = this.scroller.listPagesInView(visualViewport!.height);
    this.unmountDistantPages();
    for (const pageNumber of this.nearbyPageNumbers) {
      if (!this.views.has(pageNumber)) this.mountPage(pageNumber);
    }
    this.scheduleDetail();
    void this.drawPendingPages();
    this.dispatchEvent(new Event('viewchange'));
  }

  private applyGeometry(): void {
    const { geometry } = this;
    this.element.style.height = `${geometry.height}px`;
    for (const [number, view] of this.views) {
      view.setBounds(geometry.getPageTop(number), geometry.width, geometry.getPageHeight(number));
    }
  }

  private mountPage(pageNumber: number): void {
    const view = new PageView({
      ...this.options,
      pageNumber,
      onMeasure: (aspectRatio) => this.resizePage(pageNumber, aspectRatio),
    });
    // A selection runs in DOM order.
    const nextPageNumber = Math.min(
      ...[...this.views.keys()].filter((other) => other > pageNumber),
    );
    this.element.insertBefore(view.element, this.views.get(nextPageNumber)?.element ?? null);
    this.views.set(pageNumber, view);
    this.applyGeometry();
  }

  private unmountDistantPages(): void {
    const selection = getSelection();
    const selectionEnds = selection ? [selection.anchorNode, selection.focusNode] : [];
    for (const [pageNumber, view] of this.views) {
      if (this.nearbyPageNumbers.includes(pageNumber)) continue;
      view.releaseCanvases();
      if (selectionEnds.some((node) => view.element.contains(node))) continue;
      view.element.remove();
      this.views.delete(pageNumber);
      if (view.textLayer) this.dispatchEvent(new Event('textchange'));
    }
  }

  private resizePage(pageNumber: number, aspectRatio: number): void {
    this.scroller.readPosition();
    if (!this.geometry.setAspectRatio(pageNumber, aspectRatio)) return;
    this.applyGeometry();
    if (pageNumber < this.scroller.position) this.scroller.restorePosition();
    this.update();
  }

  private scheduleDetail(): void {
    clearTimeout(this.detailTimer);
    this.isDetailStale = false;
    this.detailTimer = setTimeout(() => {
      this.isDetailStale = true;
      void this.drawPendingPages();
    }, DETAIL_DEBOUNCE_MS);
  }

  /** Pages are drawn one at a time, so that a fast scroll queues no work for pages that it passed. */
  private async drawPendingPages(): Promise<void> {
    if (this.isDrawing) return;
    this.isDrawing = true;
    for (;;) {
      const view = this.nearbyPageNumbers
        .map((pageNumber) => this.views.get(pageNumber))
        .find((candidate) => candidate?.needsDrawing(this.geometry.width));
      if (view) await this.drawPage(view);
      else if (this.isDetailStale) await this.drawDetails();
      else break;
    }
    this.isDrawing = false;
  }

  private async drawPage(view: PageView): Promise<void> {
    this.drawingView = view;
    await view.draw(this.geometry.width);
    this.drawingView = null;
    this.dispatchEvent(new Event('textchange'));
    this.dispatchEvent(new Event('viewchange'));
  }

  private async drawDetails(): Promise<void> {
    this.isDetailStale = false;
    const pixelWidth = this.geometry.width * devicePixelRatio * visualViewport!.scale;
    for (const pageNumber of this.nearbyPageNumbers) {
      const region = this.scroller.getDetailRegion(pageNumber);
      await this.views.get(pageNumber)?.drawDetail(region, pixelWidth);
    }
  }
}
