import type { PageText, PrintedLine } from './pageLayout';
import { MAX_SMALL_TYPE_RATIO } from './pageRegions';

/** Left-hand and right-hand pages often have different headers. */
export const RUNNING_TEXT_PAGE_RADIUS = 2;

const BASELINE_TOLERANCE_POINTS = 4;
/** The fraction of the page's height, at the top and the bottom, that body text stays out of. */
const OUTER_MARGIN = 0.08;

const MIN_HEADING_SIZE_RATIO = 1.4;

const PAGE_NUMBER_PATTERN =
  /^[-–—[(\s]*(?:page\s)?(?:\d{1,6}|[ivxl]{1,7})(?:\s?(?:of|\/)\s?\d+)?[-–—\])\s]*$/i;

/** Returns the numbers that start and end `text`. */
function getOuterNumbers(text: string): number[] {
  return (text.match(/^\d{1,6}(?!\S)|\s\d{1,6}$/g) ?? []).map(Number);
}

/** Lists the numbers that stand where a page number would. */
export function listEdgeNumbers({ lines, bodyFontSize }: PageText): number[] {
  return lines
    .filter(
      ({ isAtEdge, fontSize }) => isAtEdge && fontSize < MIN_HEADING_SIZE_RATIO * bodyFontSize,
    )
    .flatMap(({ text }) => getOuterNumbers(text));
}

function isRepeatedOn(otherPage: PageText, page: PageText, line: PrintedLine): boolean {
  const removeNumbers = (text: string): string => text.replace(/[\d\s]/g, '');
  const pageDistance = otherPage.pageNumber - page.pageNumber;
  return otherPage.lines.some(
    (other) =>
      other.isAtEdge &&
      Math.abs(other.baseline - line.baseline) < BASELINE_TOLERANCE_POINTS &&
      (removeNumbers(other.text) === removeNumbers(line.text) ||
        getOuterNumbers(other.text).some((otherNumber) =>
          getOuterNumbers(line.text).some((number) => otherNumber - number === pageDistance),
        )),
  );
}

/** True for a running header, a running footer or a page number. */
export function isRunningText(
  line: PrintedLine,
  page: PageText,
  pagesByNumber: ReadonlyMap<number, PageText>,
): boolean {
  if (!line.isAtEdge) return false;
  if (PAGE_NUMBER_PATTERN.test(line.text)) return true;
  const edgeDistance = Math.min(line.baseline, page.height - line.baseline);
  if (
    edgeDistance < OUTER_MARGIN * page.height &&
    line.fontSize < MAX_SMALL_TYPE_RATIO * page.bodyFontSize
  ) {
    return true;
  }
  for (let offset = -RUNNING_TEXT_PAGE_RADIUS; offset <= RUNNING_TEXT_PAGE_RADIUS; offset++) {
    const otherPage = pagesByNumber.get(page.pageNumber + offset);
    if (offset !== 0 && otherPage && isRepeatedOn(otherPage, page, line)) return true;
  }
  return false;
}
