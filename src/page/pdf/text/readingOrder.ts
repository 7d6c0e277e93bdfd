// A recursive XY cut. Content order alone is not enough: browsers print headings last, and
// typesetters print footnotes first. It still decides where the geometry is ambiguous.
import { MAX_ANALYZED_BLOCK_COUNT, overlapsHorizontally, type Block } from './blocks';

export interface PageFlow {
  isRightToLeft: boolean;
  /** True when the content alternates between the columns, line by line. */
  isPrintedByRow: boolean;
}

function splitAtGaps(blocks: Block[], start: 'left' | 'top', end: 'right' | 'bottom'): Block[][] {
  const groups: Block[][] = [];
  let groupEnd = -Infinity;
  for (const block of [...blocks].sort((first, second) => first[start] - second[start])) {
    if (block[start] >= groupEnd) groups.push([]);
    groups[groups.length - 1].push(block);
    groupEnd = Math.max(groupEnd, block[end]);
  }
  return groups;
}

/** Splits `blocks`, from the top down, wherever white space crosses their whole width. */
export function splitIntoBands(blocks: Block[]): Block[][] {
  return splitAtGaps(blocks, 'top', 'bottom');
}

function splitIntoColumns(blocks: Block[]): Block[][] {
  return splitAtGaps(blocks, 'left', 'right');
}

function isPrintedDirectlyAbove(block: Block, next: Block): boolean {
  return (
    next.contentIndex === block.contentIndex + block.lines.length &&
    overlapsHorizontally(block, next)
  );
}

/**
 * Paragraph gaps in neighbouring columns can line up by chance. The content then runs down the first
 * column, through `band`, before it returns to `section`; in a table it finishes each row first.
 */
function continuesColumns(section: Block[], band: Block[], flow: PageFlow): boolean {
  const bandIndex = Math.min(...band.map(({ contentIndex }) => contentIndex));
  const isInterleaved = section.some(({ contentIndex }) => contentIndex > bandIndex);
  // A masthead above one column is not the top of that column.
  const leadsIntoBand =
    splitIntoColumns(section).length > 1 ||
    section.some((block) => band.some((next) => isPrintedDirectlyAbove(block, next)));
  const followsColumns = flow.isPrintedByRow || (isInterleaved && leadsIntoBand);
  return followsColumns && splitIntoColumns([...section, ...band]).length > 1;
}

function splitIntoSections(blocks: Block[], flow: PageFlow): Block[][] {
  const sections: Block[][] = [];
  for (const band of splitIntoBands(blocks)) {
    let section = band;
    while (sections.length > 0 && continuesColumns(sections[sections.length - 1], section, flow)) {
      section = [...sections.splice(-1)[0], ...section];
    }
    sections.push(section);
  }
  return sections;
}

/** Returns `blocks` in reading order, or as they are above `MAX_ANALYZED_BLOCK_COUNT`. */
export function sortBlocks(blocks: Block[], flow: PageFlow): Block[] {
  if (blocks.length > MAX_ANALYZED_BLOCK_COUNT) return blocks;
  let groups = splitIntoSections(blocks, flow);
  if (groups.length === 1) {
    groups = splitIntoColumns(blocks);
    if (flow.isRightToLeft) groups.reverse();
  }
  if (groups.length > 1) return groups.flatMap((group) => sortBlocks(group, flow));
  return [...blocks].sort((first, second) => first.contentIndex - second.contentIndex);
}
