import type { PDFPageProxy } from 'pdfjs-dist';

// iOS refuses a canvas above 16,777,216 pixels, and limits the memory of all canvases together.
export const MAX_CANVAS_PIXELS = 8_000_000;
const MAX_CANVAS_SIDE = 8192;

/** A rectangle on a page, in fractions of the page's width and height. */
export interface PageRegion {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const WHOLE_PAGE: PageRegion = { left: 0, top: 0, width: 1, height: 1 };

export function positionElement(element: HTMLElement, region: PageRegion): void {
  for (const [property, fraction] of Object.entries(region)) {
    element.style.setProperty(property, `${100 * fraction}%`);
  }
}

/** One drawing of part of a page. */
export interface PageCanvas {
  element: HTMLCanvasElement;
  /** The width, in canvas pixels, that the whole page would have. */
  pagePixelWidth: number;
  /** Also resolves on release, and on an error in the page, which leaves what was drawn before it. */
  completion: Promise<void>;
  release(): void;
}

/** Draws `region` as if the page were `requestedPixelWidth` wide, or as large as a canvas allows. */
export function drawPageRegion(
  page: PDFPageProxy,
  region: PageRegion,
  requestedPixelWidth: number,
): PageCanvas {
  const pageSize = page.getViewport({ scale: 1 });
  const width = region.width * pageSize.width;
  const height = region.height * pageSize.height;
  const scale = Math.min(
    requestedPixelWidth / pageSize.width,
    Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    MAX_CANVAS_SIDE / Math.max(width, height),
  );

  const element = document.createElement('canvas');
  element.ariaHidden = 'true';
  element.width = Math.max(1, Math.round(width * scale));
  element.height = Math.max(1, Math.round(height * scale));
  positionElement(element, region);
  const viewport = page.getViewport({
    scale,
    offsetX: -region.left * pageSize.width * scale,
    offsetY: -region.top * pageSize.height * scale,
  });
  const task = page.render({ canvas: element, viewport, recordImages: region === WHOLE_PAGE });

  return {
    element,
    pagePixelWidth: scale * pageSize.width,
    completion: task.promise.catch(() => {}),
    release() {
      task.cancel();
      element.remove();
      // WebKit frees the pixels of a detached canvas only at the next garbage collection.
      element.width = 0;
      element.height = 0;
    },
  };
}
