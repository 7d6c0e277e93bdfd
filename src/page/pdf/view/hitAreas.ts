// A selection handle that is dragged over a gap between positioned elements jumps to the start or the
// end of the page. Each line's box is therefore grown until the boxes cover the page.
import { getLineBox, overlapsHorizontally, type Block, type Box } from '../text/blocks';
import type { Line } from '../text/lines';

/** The search is quadratic. A page with more lines, such as a map, keeps its boxes as they are. */
const MAX_LINE_COUNT = 1500;

function overlapsVertically(first: Box, second: Box): boolean {
  return first.top < second.bottom && second.top < first.bottom;
}

/** Extends `box` along one axis, halfway to each of its nearest `neighbours` or else to `bounds`. */
function growBox(
  box: Box,
  neighbours: Box[],
  bounds: Box,
  [start, end]: ['left', 'right'] | ['top', 'bottom'],
): Box {
  const grown = { ...box, [start]: bounds[start], [end]: bounds[end] };
  for (const other of neighbours) {
    if (other === box) continue;
    if (other[start] + other[end] < box[start] + box[end]) {
      grown[start] = Math.max(grown[start], (other[end] + box[start]) / 2);
    } else {
      grown[end] = Math.min(grown[end], (box[end] + other[start]) / 2);
    }
  }
  return {
    ...box,
    [start]: Math.min(box[start], grown[start]),
    [end]: Math.max(box[end], grown[end]),
  };
}

function growVertically(boxes: Box[], bounds: Box): Box[] {
  return boxes.map((box) => {
    const neighbours = boxes.filter((other) => overlapsHorizontally(box, other));
    return growBox(box, neighbours, bounds, ['top', 'bottom']);
  });
}

function growHorizontally(boxes: Box[], bounds: Box): Box[] {
  return boxes.map((box) => {
    const neighbours = boxes.filter((other) => overlapsVertically(box, other));
    return growBox(box, neighbours, bounds, ['left', 'right']);
  });
}

/** Returns, for each upright line of the flow, the area in which a touch selects from that line. */
export function createHitAreas(blocks: Block[], pageBox: Box): Map<Line, Box> {
  // A line takes its block's width, so that the space after a short line belongs to that line.
  const entries = blocks
    .flatMap(({ lines, left, right }) =>
      lines.map((line) => ({ line, box: { ...getLineBox(line), left, right } })),
    )
    .filter(({ line }) => line.angle === 0 && line.role !== 'margin');
  if (entries.length > MAX_LINE_COUNT) return new Map();
  const boxes = entries.map(({ box }) => box);
  const hitAreas = growHorizontally(growVertically(boxes, pageBox), pageBox);
  return new Map(entries.map(({ line }, index) => [line, hitAreas[index]]));
}
