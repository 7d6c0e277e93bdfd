import { classifyLineBreak, type LineBreak } from './lineBreaks';
import { chooseLineJoin } from './lineJoins';
import type { PageText, PrintedLine } from './pageLayout';
import { isRunningText } from './runningText';
import type { Vocabulary } from './vocabulary';

export interface TextPosition {
  pageNumber: number;
  /** Offset in `PageText.text`. */
  offset: number;
}

export interface TextRange {
  start: TextPosition;
  end: TextPosition;
}

/** The part of one line that lies within a range. `start` and `end` are offsets in `line.text`. */
export interface LineSegment {
  pageNumber: number;
  lineIndex: number;
  line: PrintedLine;
  start: number;
  end: number;
}

/** Find ignores this character. */
const SOFT_HYPHEN = '\u00ad';

function listPageSegments({ pageNumber, lines }: PageText, range: TextRange): LineSegment[] {
  const startOffset = pageNumber === range.start.pageNumber ? range.start.offset : 0;
  const endOffset = pageNumber === range.end.pageNumber ? range.end.offset : Infinity;
  return lines.flatMap((line, lineIndex) => {
    const start = Math.max(0, startOffset - line.start);
    const end = Math.min(line.text.length, endOffset - line.start);
    return start < end ? { pageNumber, lineIndex, line, start, end } : [];
  });
}

/**
 * Lists the text of `range` without what merely interrupts it: running headers and footers, page and
 * line numbers, and footnotes. Such text is kept where the range starts or ends in it.
 */
export function listSegments(
  pagesByNumber: ReadonlyMap<number, PageText>,
  range: TextRange,
): LineSegment[] {
  const segments: LineSegment[] = [];
  for (let pageNumber = range.start.pageNumber; pageNumber <= range.end.pageNumber; pageNumber++) {
    const page = pagesByNumber.get(pageNumber);
    if (page) segments.push(...listPageSegments(page, range));
  }

  const endpoints = [segments[0], segments[segments.length - 1]];
  return segments.filter((segment) => {
    const { line, pageNumber } = segment;
    const page = pagesByNumber.get(pageNumber);
    if (endpoints.includes(segment)) return true;
    if (page && isRunningText(line, page, pagesByNumber)) return false;
    return (
      line.role === 'body' ||
      endpoints.some((end) => end.pageNumber === pageNumber && end.line.role === line.role)
    );
  });
}

function getLineBreak(previous: LineSegment, next: LineSegment): LineBreak {
  const isSamePage = previous.pageNumber === next.pageNumber;
  if (isSamePage && next.lineIndex === previous.lineIndex + 1) return next.line.breakBefore;
  if (previous.line.role !== next.line.role) return '\n\n';
  return classifyLineBreak(previous.line, next.line, true);
}

/** Returns the text of `segments` with its wrapped lines and broken words rejoined. */
export function joinSegments(segments: LineSegment[], vocabulary: Vocabulary): string {
  const pieces = segments.map((segment, index) => {
    const text = segment.line.text.slice(segment.start, segment.end);
    const next = segments.at(index + 1);
    if (!next) return text;
    const lineBreak = getLineBreak(segment, next);
    if (lineBreak !== ' ') return text + lineBreak;
    const join = chooseLineJoin(segment.line.text, next.line.text, vocabulary);
    if (join === 'space') return `${text} `;
    return join === 'direct' ? text : text.slice(0, -1);
  });
  return pieces.join('').trim();
}

/** Returns `page.text` as Find should match it. Each character keeps its offset. */
export function createSearchableText({ lines }: PageText, vocabulary: Vocabulary): string {
  const pieces = lines.map(({ text }, index) => {
    const next = lines.at(index + 1);
    if (next?.breakBefore !== ' ') return text + (next?.breakBefore ?? '');
    const join = chooseLineJoin(text, next.text, vocabulary);
    if (join === 'space') return `${text} `;
    return (join === 'direct' ? text : text.slice(0, -1)).padEnd(text.length + 1, SOFT_HYPHEN);
  });
  return pieces.join('');
}
