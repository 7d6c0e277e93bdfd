// The web view scrolls and pinch-zooms natively. This module reads and moves its visual viewport.
import { MAX_CANVAS_PIXELS, type PageRegion } from './pageCanvas';
import type { PageGeometry } from './pageGeometry';

/** The sharp drawing of a zoomed page extends this far beyond each side of the view, relative to it. */
const MAX_DETAIL_MARGIN = 0.25;

/** The share of the screen's height that is left above a passage or a match. */
const RANGE_SCREEN_FRACTION = 0.4;

function clampFraction(value: number): number {
  return Math.min(Math.max(value, 0), 1);
}

/** A tablet's screen leaves less room for a margin within the limit on a canvas. */
function getDetailMargin({ width, height }: DOMRect): number {
  const screenPixels = width * height * (devicePixelRatio * visualViewport!.scale) ** 2;
  const availableMargin = (Math.sqrt(MAX_CANVAS_PIXELS / screenPixels) - 1) / 2;
  return Math.min(clampFraction(availableMargin), MAX_DETAIL_MARGIN);
}

/** Tracks the reading position, and keeps it while page heights and the list's width change. */
export class Scroller {
  /** A one-based page number plus the scrolled fraction of that page. */
  position = 1;
  /** The page that the user asked for. It stays current until they scroll. */
  private requestedPageNumber: number | null = null;
  private knownScrollTop = 0;

  constructor(
    private readonly list: HTMLElement,
    private readonly geometry: PageGeometry,
  ) {}

  /** Returns the part of the list that is on screen. */
  getVisibleRectangle(): DOMRect {
    const { pageLeft, pageTop, width, height } = visualViewport!;
    return new DOMRect(pageLeft, pageTop - this.list.offsetTop, width, height);
  }

  /** Returns the part of a page that is on or near the screen, or null if there is none. */
  getDetailRegion(pageNumber: number): PageRegion | null {
    const view = this.getVisibleRectangle();
    const pageTop = this.geometry.getPageTop(pageNumber);
    const pageHeight = this.geometry.getPageHeight(pageNumber);
    const margin = getDetailMargin(view);
    const left = clampFraction((view.left - margin * view.width) / this.geometry.width);
    const right = clampFraction((view.right + margin * view.width) / this.geometry.width);
    const top = clampFraction((view.top - margin * view.height - pageTop) / pageHeight);
    const bottom = clampFraction((view.bottom + margin * view.height - pageTop) / pageHeight);
    return bottom > top ? { left, top, width: right - left, height: bottom - top } : null;
  }

  /** Lists the pages within `margin` pixels of the screen, the most visible first. */
  listPagesInView(margin: number): number[] {
    const view = this.getVisibleRectangle();
    const first = this.geometry.findPageAt(view.top - margin);
    const last = this.geometry.findPageAt(view.bottom + margin);
    const getFraction = (page: number): number => this.geometry.getVisibleFraction(page, view);
    return Array.from({ length: last - first + 1 }, (_, index) => first + index).sort(
      (a, b) => getFraction(b) - getFraction(a),
    );
  }

  getCurrentPageNumber(): number {
    if (this.requestedPageNumber) return this.requestedPageNumber;
    const view = this.getVisibleRectangle();
    const isAtEnd = view.top > 0 && view.bottom >= this.geometry.height;
    return isAtEnd ? this.geometry.pageCount : this.listPagesInView(0)[0];
  }

  /** Updates `position` if the view has moved since it was last set or read. */
  readPosition(): void {
    const { pageTop } = visualViewport!;
    if (Math.abs(pageTop - this.knownScrollTop) < 1) return;
    this.knownScrollTop = pageTop;
    this.requestedPageNumber = null;
    this.position = this.geometry.getPosition(this.getVisibleRectangle().top + this.getInset());
  }

  goToPosition(position: number): void {
    this.position = position;
    this.requestedPageNumber = Math.floor(position);
    this.restorePosition();
  }

  /** Scrolls back to `position` after the geometry has changed. */
  restorePosition(): void {
    const top = this.geometry.getOffset(this.position) - this.getInset();
    this.moveView(this.getVisibleRectangle().left, top);
    this.knownScrollTop = visualViewport!.pageTop;
  }

  /** Scrolls `range` into the upper half of the screen, and sideways only if it is cut off. */
  scrollToRange(range: Range): void {
    const view = this.getVisibleRectangle();
    const origin = this.list.getBoundingClientRect();
    const { x, y, width } = range.getBoundingClientRect();
    const left = x - origin.x;
    const isCutOff = left < view.left || left + width > view.right;
    const centeredLeft = left - Math.max(0, (view.width - width) / 2);
    this.moveView(
      isCutOff ? centeredLeft : view.left,
      y - origin.y - RANGE_SCREEN_FRACTION * view.height,
    );
  }

  /** Unlike `scrollTo`, `scrollIntoView` also moves Chromium's visual viewport on a zoomed page. */
  private moveView(left: number, top: number): void {
    const { width } = this.getVisibleRectangle();
    const center = Math.min(left + width / 2, this.geometry.width - 1);
    const marker = this.list.appendChild(document.createElement('div'));
    marker.style.cssText = `position:absolute;top:${top}px;left:${center}px;width:0;height:1px`;
    marker.scrollIntoView({ block: 'start', inline: 'center' });
    marker.remove();
  }

  /** The position is read below the app's page controls, which do not grow with the zoom. */
  private getInset(): number {
    return this.list.offsetTop / visualViewport!.scale;
  }
}
