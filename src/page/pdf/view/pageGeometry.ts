import { findLowerBound } from '../../anchoring/textIndex';

const PAGE_GAP = 8;

/**
 * Where each page lies in the list, in CSS pixels. Pages fill the list's width, and one that has not
 * been measured is assumed to have the shape of the page that was opened first.
 */
export class PageGeometry {
  private readonly aspectRatios: Float64Array;
  /** The top of each page, followed by the end of the list. */
  private readonly tops: Float64Array;
  private listWidth = 0;

  constructor(
    readonly pageCount: number,
    assumedAspectRatio: number,
  ) {
    this.aspectRatios = new Float64Array(pageCount).fill(assumedAspectRatio);
    this.tops = new Float64Array(pageCount + 1);
    this.updateTops();
  }

  get width(): number {
    return this.listWidth;
  }

  get height(): number {
    return this.tops[this.pageCount] - PAGE_GAP;
  }

  setWidth(width: number): void {
    this.listWidth = width;
    this.updateTops();
  }

  /** Returns true when the page's height changed. `aspectRatio` is height over width. */
  setAspectRatio(pageNumber: number, aspectRatio: number): boolean {
    if (this.aspectRatios[pageNumber - 1] === aspectRatio) return false;
    this.aspectRatios[pageNumber - 1] = aspectRatio;
    this.updateTops();
    return true;
  }

  getPageTop(pageNumber: number): number {
    return this.tops[pageNumber - 1];
  }

  getPageHeight(pageNumber: number): number {
    return Math.max(1, Math.round(this.aspectRatios[pageNumber - 1] * this.listWidth));
  }

  /** Returns the page at `offset`, or the nearest one. A gap belongs to the page above it. */
  findPageAt(offset: number): number {
    return Math.min(Math.max(1, findLowerBound(this.tops, offset + 0.5)), this.pageCount);
  }

  /** Converts a page number plus a fraction of that page to an offset in the list. */
  getOffset(position: number): number {
    const pageNumber = Math.floor(position);
    const top = this.getPageTop(pageNumber);
    return top + (position - pageNumber) * (this.tops[pageNumber] - top);
  }

  getPosition(offset: number): number {
    const pageNumber = this.findPageAt(offset);
    const top = this.getPageTop(pageNumber);
    const distance = Math.min(Math.max(0, offset - top), this.getPageHeight(pageNumber));
    return pageNumber + distance / (this.tops[pageNumber] - top);
  }

  /** Returns the fraction of the page that lies between `top` and `bottom`; negative outside. */
  getVisibleFraction(pageNumber: number, { top, bottom }: { top: number; bottom: number }): number {
    const pageTop = this.getPageTop(pageNumber);
    const height = this.getPageHeight(pageNumber);
    return (Math.min(bottom, pageTop + height) - Math.max(top, pageTop)) / height;
  }

  private updateTops(): void {
    for (let pageNumber = 1; pageNumber <= this.pageCount; pageNumber++) {
      this.tops[pageNumber] = this.tops[pageNumber - 1] + this.getPageHeight(pageNumber) + PAGE_GAP;
    }
  }
}
