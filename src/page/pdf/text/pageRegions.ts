import { MAX_ANALYZED_BLOCK_COUNT, overlapsHorizontally, type Block } from './blocks';
import type { Line } from './lines';
import { splitIntoBands } from './readingOrder';

// Fractions of the page's height.
const HEADER_ZONE_END = 0.15;
const FOOTER_ZONE_START = 0.8;

const MAX_EDGE_BAND_COUNT = 2;
const MAX_EDGE_LINE_COUNT = 3;
/** Footnotes and running text are smaller than this fraction of the body's font size. */
export const MAX_SMALL_TYPE_RATIO = 0.93;

const FOOTNOTE_MARKER_PATTERN = /^(?:[*∗†‡]|\d{1,3} \p{Lu})/u;

/** Returns the short blocks at the top and bottom of the page, where running text would be. */
export function findEdgeBlocks(blocks: Block[], pageHeight: number): Set<Block> {
  const bands = splitIntoBands(blocks);
  const headerBands = bands
    .slice(0, MAX_EDGE_BAND_COUNT)
    .filter((band) => band.every(({ bottom }) => bottom < HEADER_ZONE_END * pageHeight));
  const footerBands = bands
    .slice(-MAX_EDGE_BAND_COUNT)
    .filter((band) => band.every(({ top }) => top > FOOTER_ZONE_START * pageHeight));
  const shortBands = [...headerBands, ...footerBands].filter((band) =>
    band.every(({ lines }) => lines.length <= MAX_EDGE_LINE_COUNT),
  );
  return new Set(shortBands.flat());
}

export function startsWithSuperscript({ parts }: Line): boolean {
  return parts[0].script === 'super';
}

function startsFootnote(line: Line): boolean {
  return startsWithSuperscript(line) || FOOTNOTE_MARKER_PATTERN.test(line.text);
}

/** Returns the small type that ends a column, where some of it starts with a footnote marker. */
export function findFootnoteBlocks(
  blocks: Block[],
  edgeBlocks: Set<Block>,
  bodyFontSize: number,
): Block[] {
  if (blocks.length > MAX_ANALYZED_BLOCK_COUNT) return [];
  const isSmall = ({ lines }: Block): boolean =>
    lines[0].fontSize < MAX_SMALL_TYPE_RATIO * bodyFontSize;
  const bodyBlocks = blocks.filter((block) => !isSmall(block) && !edgeBlocks.has(block));

  function endsColumn(block: Block): boolean {
    const isBelow = (other: Block): boolean => other.top > block.top;
    const isInColumn = (other: Block): boolean => overlapsHorizontally(block, other);
    return (
      bodyBlocks.some(isInColumn) &&
      !bodyBlocks.some((other) => isBelow(other) && isInColumn(other))
    );
  }

  const smallBlocks = blocks.filter(isSmall);
  const markedBlocks = smallBlocks.filter(
    (block) => block.lines.some(startsFootnote) && endsColumn(block),
  );
  return smallBlocks.filter(
    (block) =>
      markedBlocks.includes(block) ||
      (!edgeBlocks.has(block) &&
        markedBlocks.some((marked) => marked.lines[0].fontSize === block.lines[0].fontSize) &&
        endsColumn(block)),
  );
}
