import type { TextContent } from 'pdfjs-dist/types/src/display/api';

import { getLineBox, groupBlocks, type Block } from './blocks';
import { splitRowsAtGutters } from './gutters';
import { classifyLineBreak, getLineShape, type LineBreak, type LineShape } from './lineBreaks';
import { findLineNumbers } from './lineNumbers';
import { createLine, groupRows, isMostlyRightToLeft, type LineRole } from './lines';
import { findEdgeBlocks, findFootnoteBlocks } from './pageRegions';
import { sortBlocks } from './readingOrder';
import { createRuns, type TextRun } from './runs';

export interface PrintedLine extends LineShape {
  text: string;
  /** Offset of `text` in `PageText.text`. */
  start: number;
  breakBefore: LineBreak;
  role: LineRole;
  baseline: number;
  /** True where a running header or footer would be. Other pages show whether it is one. */
  isAtEdge: boolean;
}

/** A page's text in reading order. It depends on no other page, so anchors into it are stable. */
export interface PageText {
  pageNumber: number;
  /** Line-end hyphens are as printed, and followed by a space. */
  text: string;
  lines: PrintedLine[];
  height: number;
  bodyFontSize: number;
}

export interface PageLayout {
  pageText: PageText;
  /** Their lines, in order, are the geometry of `pageText.lines`. */
  blocks: Block[];
}

/** Footnotes can outweigh the body, which is the largest size with this share of the characters. */
const MIN_BODY_SHARE = 0.2;

/** Returns the values of `getValue` with their share of the characters, most frequent first. */
function rankValues(runs: TextRun[], getValue: (run: TextRun) => number): [number, number][] {
  const totalLength = runs.reduce((sum, { text }) => sum + text.length, 0);
  const shares = new Map<number, number>();
  for (const run of runs) {
    const value = getValue(run);
    shares.set(value, (shares.get(value) ?? 0) + run.text.length / totalLength);
  }
  return [...shares].sort(([, first], [, second]) => second - first);
}

function getBodyFontSize(runs: TextRun[]): number {
  const commonSizes = rankValues(runs, ({ fontSize }) => Math.round(2 * fontSize) / 2)
    .filter(([, share], rank) => rank === 0 || share >= MIN_BODY_SHARE)
    .map(([fontSize]) => fontSize);
  return Math.max(0, ...commonSizes);
}

function createMarginBlock(runs: TextRun[]): Block {
  const line = createLine(runs, 'margin');
  return { ...getLineBox(line), lines: [line], contentIndex: 0 };
}

/** Returns the body in reading order, then the footnotes, then the text in the margins. */
function arrangeBlocks(
  runs: TextRun[],
  pageHeight: number,
  bodyFontSize: number,
): { blocks: Block[]; edgeBlocks: Set<Block> } {
  const mainAngle = rankValues(runs, ({ angle }) => angle).at(0)?.[0];
  const mainRuns = runs.filter(({ angle }) => angle === mainAngle);
  const lineNumbers = findLineNumbers(groupRows(mainRuns));
  const rows = groupRows(mainRuns.filter((run) => !lineNumbers.has(run)));
  const lines = splitRowsAtGutters(rows).map((row) => createLine(row, 'body'));
  const flowBlocks = sortBlocks(groupBlocks(lines), {
    isRightToLeft: isMostlyRightToLeft(lines),
    isPrintedByRow: lines.length > rows.length,
  });

  const edgeBlocks = mainAngle === 0 ? findEdgeBlocks(flowBlocks, pageHeight) : new Set<Block>();
  const footnoteBlocks = findFootnoteBlocks(flowBlocks, edgeBlocks, bodyFontSize);
  for (const line of footnoteBlocks.flatMap((block) => block.lines)) line.role = 'footnote';
  const bodyBlocks = flowBlocks.filter((block) => block.lines[0].role === 'body');
  const marginRuns = runs.filter((run) => run.angle !== mainAngle || lineNumbers.has(run));
  const marginBlocks = groupRows(marginRuns).map(createMarginBlock);
  return { blocks: [...bodyBlocks, ...footnoteBlocks, ...marginBlocks], edgeBlocks };
}

function isNextColumn(previous: Block, block: Block): boolean {
  const isAhead = block.lines[0].isRightToLeft
    ? block.left < previous.left
    : block.left > previous.left;
  return isAhead && block.lines[0].baseline < previous.bottom;
}

export function createPageLayout(
  pageNumber: number,
  content: TextContent,
  { transform, height }: { transform: number[]; height: number },
): PageLayout {
  const runs = createRuns(content, transform);
  const bodyFontSize = getBodyFontSize(runs);
  const { blocks, edgeBlocks } = arrangeBlocks(runs, height, bodyFontSize);
  const printedLines: PrintedLine[] = [];
  let pageString = '';

  for (const [blockIndex, block] of blocks.entries()) {
    const startsColumn = blockIndex > 0 && isNextColumn(blocks[blockIndex - 1], block);
    block.lines.forEach(({ text, role, baseline }, index) => {
      const line = { ...getLineShape(block, index), text, role, baseline };
      const previous = printedLines.at(-1);
      const breakBefore =
        previous?.role === role && role !== 'margin'
          ? classifyLineBreak(previous, line, startsColumn && index === 0)
          : '\n\n';
      if (previous) pageString += breakBefore;
      const start = pageString.length;
      printedLines.push({ ...line, start, breakBefore, isAtEdge: edgeBlocks.has(block) });
      pageString += text;
    });
  }

  return {
    pageText: { pageNumber, text: pageString, lines: printedLines, height, bodyFontSize },
    blocks,
  };
}
