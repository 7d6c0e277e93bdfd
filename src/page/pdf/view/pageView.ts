import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

import { loadPageLayout } from '../text/textStore';
import { LAYER_SCALE } from './lineElement';
import { createLinkElements, type LinkTarget } from './links';
import { drawPageRegion, WHOLE_PAGE, type PageCanvas, type PageRegion } from './pageCanvas';
import { TextLayer } from './textLayer';

/** A canvas that is enlarged by less than this still looks sharp. */
const MAX_ENLARGEMENT = 1.1;
/** Images that cover this fraction of a page make it a scan. */
const MIN_SCAN_COVERAGE = 0.6;
/** pdf.js records an image as three corners, in fractions of the canvas. */
const COORDINATES_PER_IMAGE = 6;

export interface PageViewOptions {
  pdf: PDFDocumentProxy;
  pageNumber: number;
  onMeasure(aspectRatio: number): void;
  onLinkActivate(target: LinkTarget): void;
}

function getImageCoverage({ imageCoordinates }: PDFPageProxy): number {
  let coverage = 0;
  for (let index = 0; index < imageCoordinates?.length; index += COORDINATES_PER_IMAGE) {
    const [x1, y1, x2, y2, x3, y3] = imageCoordinates.subarray(index);
    coverage += Math.abs((x2 - x1) * (y3 - y1) - (x3 - x1) * (y2 - y1));
  }
  return coverage;
}

/** One mounted page: its drawing, a sharper drawing of the zoomed part, its text and its links. */
export class PageView {
  readonly element = document.createElement('section');
  textLayer: TextLayer | null = null;
  /** True once the page has been drawn and has no text, or only a stamp on a scan. */
  isUnselectable = false;
  private pageProxy: PDFPageProxy | null = null;
  private baseCanvas: PageCanvas | null = null;
  private detailCanvas: PageCanvas | null = null;
  private pendingCanvas: PageCanvas | null = null;
  /** The CSS width for which the page was last drawn, or 0. */
  private drawnWidth = 0;
  private drawing = new AbortController();

  constructor(private readonly options: PageViewOptions) {
    this.element.className = 'page';
    this.element.ariaLabel = `Page ${options.pageNumber}`;
    this.element.dataset.pageNumber = String(options.pageNumber);
  }

  needsDrawing(width: number): boolean {
    return this.drawnWidth !== width;
  }

  setBounds(top: number, width: number, height: number): void {
    Object.assign(this.element.style, { top: `${top}px`, height: `${height}px` });
    this.scaleTextLayer(width);
  }

  /** Resolves early when the canvases are released, even if the page's bytes have not arrived. */
  async draw(width: number): Promise<void> {
    this.drawnWidth = width;
    this.drawing = new AbortController();
    const { signal } = this.drawing;
    const release = new Promise((resolve) => signal.addEventListener('abort', resolve));
    await Promise.race([this.drawContent(width, signal).catch(() => this.showFailure()), release]);
  }

  /** Draws `region` for a page that is `pixelWidth` device pixels wide, if that is sharper. */
  async drawDetail(region: PageRegion | null, pixelWidth: number): Promise<void> {
    if (!this.pageProxy || !this.baseCanvas) return;
    const isNeeded = region && pixelWidth > MAX_ENLARGEMENT * this.baseCanvas.pagePixelWidth;
    const canvas = isNeeded ? await this.drawCanvas(this.pageProxy, region, pixelWidth) : null;
    this.detailCanvas?.release();
    this.detailCanvas = canvas;
    if (canvas) this.baseCanvas.element.after(canvas.element);
  }

  /** Frees the drawings. The text stays, since it may hold one end of the selection. */
  releaseCanvases(): void {
    this.drawing.abort();
    for (const canvas of [this.pendingCanvas, this.baseCanvas, this.detailCanvas])
      canvas?.release();
    this.pendingCanvas = this.baseCanvas = this.detailCanvas = null;
    this.drawnWidth = 0;
    this.pageProxy?.cleanup();
  }

  /** Resolves to null when the canvases were released meanwhile. */
  private async drawCanvas(
    page: PDFPageProxy,
    region: PageRegion,
    pixelWidth: number,
  ): Promise<PageCanvas | null> {
    const canvas = drawPageRegion(page, region, pixelWidth);
    this.pendingCanvas = canvas;
    await canvas.completion;
    if (this.pendingCanvas !== canvas) return null;
    this.pendingCanvas = null;
    return canvas;
  }

  private async drawContent(width: number, signal: AbortSignal): Promise<void> {
    const page = await this.options.pdf.getPage(this.options.pageNumber);
    const pageSize = page.getViewport({ scale: 1 });
    this.pageProxy = page;
    this.options.onMeasure(pageSize.height / pageSize.width);
    if (signal.aborted) return;

    const [, layout] = await Promise.all([
      this.drawBaseCanvas(page, width),
      this.textLayer ? null : loadPageLayout(page),
    ]);
    if (!layout || signal.aborted) return;

    this.textLayer = new TextLayer(layout, pageSize);
    this.scaleTextLayer(this.element.clientWidth);
    this.element.append(this.textLayer.element);
    const { lines } = layout.pageText;
    const hasOnlyStamps = lines.every(({ isAtEdge, role }) => isAtEdge || role === 'margin');
    this.isUnselectable =
      lines.length === 0 || (hasOnlyStamps && getImageCoverage(page) > MIN_SCAN_COVERAGE);
    // A page whose annotations are damaged can still be read.
    createLinkElements(page, this.options.onLinkActivate).then(
      (links) => this.element.append(...links),
      () => {},
    );
  }

  private async drawBaseCanvas(page: PDFPageProxy, width: number): Promise<void> {
    const canvas = await this.drawCanvas(page, WHOLE_PAGE, width * devicePixelRatio);
    if (!canvas) return;
    this.baseCanvas?.release();
    this.baseCanvas = canvas;
    this.element.prepend(canvas.element);
  }

  private showFailure(): void {
    this.isUnselectable = true;
    if (this.pageProxy) return;
    const notice = document.createElement('p');
    notice.textContent = "This page is damaged and can't be shown.";
    this.element.replaceChildren(notice);
  }

  private scaleTextLayer(width: number): void {
    if (!this.textLayer || !this.pageProxy) return;
    const layerWidth = this.pageProxy.getViewport({ scale: LAYER_SCALE }).width;
    this.textLayer.element.style.transform = `scale(${width / layerWidth})`;
  }
}
