import { ASCENT, DESCENT, type Line } from './lines';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Lines of one size that follow each other at the page's normal spacing. */
export interface Block extends Box {
  lines: Line[];
  /** The block's position in the page's content. */
  contentIndex: number;
}

/**
 * Finding the reading order and the footnotes is quadratic in the blocks. A page with more, such as
 * a map, is read in content order and has no footnotes.
 */
export const MAX_ANALYZED_BLOCK_COUNT = 1000;

// Distances between baselines are multiples of the font size.
const MIN_LINE_PITCH = 0.7;
const SINGLE_SPACED_PITCH = 1.2;
const MAX_LINE_PITCH = 2.6;
const PITCH_TOLERANCE = 1.22;

/** Columns that were printed row by row put this many lines, at most, between two of one block. */
const LOOKBEHIND_LINE_COUNT = 6;

export function getLineBox({ left, right, baseline, fontSize }: Line): Box {
  return { left, right, top: baseline - ASCENT * fontSize, bottom: baseline + DESCENT * fontSize };
}

export function overlapsHorizontally(first: Line | Box, second: Line | Box): boolean {
  return first.left < second.right && second.left < first.right;
}

export function hasSimilarFontSize(
  first: { fontSize: number },
  second: { fontSize: number },
): boolean {
  return (
    Math.abs(first.fontSize - second.fontSize) <= 0.13 * Math.max(first.fontSize, second.fontSize)
  );
}

/** Returns null unless `line` could be the line after `previous` in a paragraph. */
function getPitch(previous: Line, line: Line): number | null {
  const pitch = (line.baseline - previous.baseline) / line.fontSize;
  const isBelow = pitch > MIN_LINE_PITCH && overlapsHorizontally(previous, line);
  return isBelow && hasSimilarFontSize(previous, line) ? pitch : null;
}

function findLineAbove(lines: Line[], index: number): { line: Line; pitch: number } | null {
  for (const line of lines.slice(Math.max(0, index - LOOKBEHIND_LINE_COUNT), index).reverse()) {
    const pitch = getPitch(line, lines[index]);
    if (pitch !== null) return { line, pitch };
  }
  return null;
}

function getNormalPitch(pitches: number[]): number {
  const sortedPitches = pitches.filter((pitch) => pitch <= MAX_LINE_PITCH).sort((a, b) => a - b);
  const lowerMedian = sortedPitches[Math.floor((sortedPitches.length - 1) / 2)] ?? 0;
  return Math.max(SINGLE_SPACED_PITCH, lowerMedian);
}

function appendLine(block: Block, line: Line): void {
  block.lines.push(line);
  block.left = Math.min(block.left, line.left);
  block.right = Math.max(block.right, line.right);
  block.bottom = getLineBox(line).bottom;
}

/** `lines` are in content order and share one angle. */
export function groupBlocks(lines: Line[]): Block[] {
  const linesAbove = lines.map((_, index) => findLineAbove(lines, index));
  const maxPitch =
    PITCH_TOLERANCE * getNormalPitch(linesAbove.flatMap((above) => above?.pitch ?? []));
  const blocks: Block[] = [];
  const blocksByLastLine = new Map<Line, Block>();

  lines.forEach((line, contentIndex) => {
    const above = linesAbove[contentIndex];
    let block = above && above.pitch <= maxPitch ? blocksByLastLine.get(above.line) : undefined;
    if (above && block) {
      blocksByLastLine.delete(above.line);
      appendLine(block, line);
    } else {
      block = { ...getLineBox(line), lines: [line], contentIndex };
      blocks.push(block);
    }
    blocksByLastLine.set(line, block);
  });
  return blocks;
}
