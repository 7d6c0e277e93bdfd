// OCR programs and some writers print across the whole page, so that a row holds one line of each
// column. Such rows are cut at the gutter; the rows of a table are left whole.
import type { TextRun } from './runs';

// Widths are multiples of the font size.
const MIN_GUTTER_WIDTH = 0.8;
const MIN_COLUMN_WIDTH = 8;

/** Prose fills at least this fraction of its width. The cells of a table fill less. */
const MIN_PROSE_COVERAGE = 0.72;
const MIN_GUTTER_ROW_COUNT = 3;
/** Comparing rows is quadratic in their gaps. A row with more gaps than this is not prose. */
const MAX_ROW_GAP_COUNT = 100;

interface Gap {
  left: number;
  right: number;
  minWidth: number;
}

function isWide({ left, right, minWidth }: Gap): boolean {
  return right - left >= minWidth;
}

function getGapBefore(row: TextRun[], index: number): Gap {
  const { left: right, fontSize } = row[index];
  return { left: row[index - 1].right, right, minWidth: MIN_GUTTER_WIDTH * fontSize };
}

function isProse(first: TextRun, last: TextRun, coveredWidth: number): boolean {
  const width = last.right - first.left;
  return width >= MIN_COLUMN_WIDTH * last.fontSize && coveredWidth >= MIN_PROSE_COVERAGE * width;
}

function listGapsBetweenProse(row: TextRun[]): Gap[] {
  const totalWidth = row.reduce((sum, { left, right }) => sum + right - left, 0);
  const gaps: Gap[] = [];
  let widthBefore = 0;
  for (let index = 1; index < row.length; index++) {
    widthBefore += row[index - 1].right - row[index - 1].left;
    const gap = getGapBefore(row, index);
    const isBetweenProse =
      isProse(row[0], row[index - 1], widthBefore) &&
      isProse(row[index], row[row.length - 1], totalWidth - widthBefore);
    if (isWide(gap) && isBetweenProse) gaps.push(gap);
  }
  return gaps.length <= MAX_ROW_GAP_COUNT ? gaps : [];
}

function intersectGaps(gaps: Gap[], otherGaps: Gap[]): Gap[] {
  return gaps
    .flatMap((gap) =>
      otherGaps.map(({ left, right }) => ({
        ...gap,
        left: Math.max(gap.left, left),
        right: Math.min(gap.right, right),
      })),
    )
    .filter(isWide);
}

function findGutters(rows: TextRun[][]): Gap[] {
  const gapsByRow = rows.map(listGapsBetweenProse);
  return gapsByRow
    .slice(MIN_GUTTER_ROW_COUNT - 1)
    .flatMap((_, index) =>
      gapsByRow.slice(index, index + MIN_GUTTER_ROW_COUNT).reduce(intersectGaps),
    );
}

export function splitRowsAtGutters(rows: TextRun[][]): TextRun[][] {
  const gutters = findGutters(rows);
  if (gutters.length === 0) return rows;
  return rows.flatMap((row) => {
    const pieces = [[row[0]]];
    for (let index = 1; index < row.length; index++) {
      const gap = getGapBefore(row, index);
      const isGutter =
        isWide(gap) && gutters.some(({ left, right }) => left < gap.right && right > gap.left);
      if (isGutter) pieces.push([]);
      pieces[pieces.length - 1].push(row[index]);
    }
    return pieces;
  });
}
