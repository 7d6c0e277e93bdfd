import { formatScript } from '../../selection/scriptNotation';
import type { TextRun } from './runs';

/** `margin` is text outside the flow, such as line numbers and rotated stamps. */
export type LineRole = 'body' | 'footnote' | 'margin';

/** A run with its script notation applied. `separator` is the white space before it. */
export interface LinePart extends TextRun {
  separator: '' | ' ' | '\t';
  script: 'super' | 'sub' | null;
}

/** One printed line, in the frame of its runs. */
export interface Line {
  /** In reading order. */
  parts: LinePart[];
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  angle: number;
  isRightToLeft: boolean;
  role: LineRole;
}

// Distances are multiples of the font size.
export const ASCENT = 0.85;
export const DESCENT = 0.25;
const MAX_BASELINE_SHIFT = 0.6;
const MAX_BACKWARD_STEP = 2;
const MIN_SPACE_WIDTH = 0.15;
const MIN_ITALIC_CORRECTION = 0.05;
const MIN_CELL_GAP = 2.5;
const MAX_SCRIPT_SIZE = 0.86;
const MIN_SUPERSCRIPT_RISE = 0.18;
const MIN_SUBSCRIPT_DROP = 0.07;

const MAX_SCRIPT_LENGTH = 30;

function continuesRow(row: TextRun[], run: TextRun): boolean {
  const previous = row[row.length - 1];
  if (run.angle !== previous.angle) return false;
  // A subscript that follows a superscript is near only to the base before them.
  const isLevel = row.slice(-3).some((other) => {
    const maxShift = MAX_BASELINE_SHIFT * Math.max(other.fontSize, run.fontSize);
    return Math.abs(run.baseline - other.baseline) < maxShift;
  });
  if (!isLevel) return false;
  const isForward = run.left > previous.left - MAX_BACKWARD_STEP * run.fontSize;
  return isForward || run.isRightToLeft || row.some(({ isRightToLeft }) => isRightToLeft);
}

/** Groups consecutive runs that share a baseline. A row can still span several columns. */
export function groupRows(runs: TextRun[]): TextRun[][] {
  const rows: TextRun[][] = [];
  for (const run of runs) {
    const row = rows.at(-1);
    if (row && continuesRow(row, run)) row.push(run);
    else rows.push([run]);
  }
  return rows;
}

function getScript(run: TextRun, base: TextRun | undefined): LinePart['script'] {
  if (!base || run.fontSize > MAX_SCRIPT_SIZE * base.fontSize) return null;
  if (run.text.length > MAX_SCRIPT_LENGTH) return null;
  const rise = (base.baseline - run.baseline) / base.fontSize;
  if (rise > MIN_SUPERSCRIPT_RISE) return 'super';
  return rise < -MIN_SUBSCRIPT_DROP ? 'sub' : null;
}

function getSeparator(previous: TextRun | undefined, run: TextRun): LinePart['separator'] {
  if (!previous) return '';
  const distance = Math.max(run.left - previous.right, previous.left - run.right);
  const gap = distance / Math.max(previous.fontSize, run.fontSize);
  if (gap > MIN_CELL_GAP) return '\t';
  if (gap > MIN_SPACE_WIDTH) return ' ';
  // pdf.js reports the small gap after an italic letter as a space.
  const isAttached =
    run.fontSize < MAX_SCRIPT_SIZE * previous.fontSize || /^[.,;:)]/.test(run.text);
  return run.hasSpaceBefore && !(isAttached && gap > MIN_ITALIC_CORRECTION) ? ' ' : '';
}

function createParts(runs: TextRun[]): LinePart[] {
  const parts: LinePart[] = [];
  let base: TextRun | undefined;
  runs.forEach((run, index) => {
    const previous = parts.at(-1);
    const separator = getSeparator(previous, run);
    if (separator === '\t') base = undefined;
    // A footnote's marker precedes its base.
    const next = runs.at(index + 1);
    const nextInCell = next && getSeparator(run, next) !== '\t' ? next : undefined;
    const script = getScript(run, base ?? nextInCell);
    if (!script) base = run;
    if (script && previous?.script === script && separator !== '\t') {
      previous.text += separator + run.text;
      previous.right = Math.max(previous.right, run.right);
    } else {
      parts.push({ ...run, separator, script });
    }
  });
  for (const part of parts) {
    if (part.script) part.text = formatScript(part.text, part.script);
  }
  return parts;
}

/** Returns the part with the line's size and baseline: its largest words, else its widest part. */
function findMainPart(parts: LinePart[]): LinePart {
  const getWordSize = ({ script, text, fontSize }: LinePart): number =>
    !script && /\p{L}{2}/u.test(text) ? fontSize : 0;
  const getWidth = ({ script, left, right }: LinePart): number => (script ? 0 : right - left);
  return parts.reduce((main, part) => {
    const lead = getWordSize(part) - getWordSize(main) || getWidth(part) - getWidth(main);
    return lead > 0 ? part : main;
  });
}

function countCharacters(items: { text: string }[]): number {
  return items.reduce((count, { text }) => count + text.length, 0);
}

export function isMostlyRightToLeft(items: { text: string; isRightToLeft: boolean }[]): boolean {
  const rightToLeftItems = items.filter(({ isRightToLeft }) => isRightToLeft);
  return 2 * countCharacters(rightToLeftItems) > countCharacters(items);
}

export function createLine(runs: TextRun[], role: LineRole): Line {
  const isRightToLeft = isMostlyRightToLeft(runs);
  const orderedRuns = isRightToLeft
    ? runs
        .map((run) => ({ ...run, hasSpaceBefore: false }))
        .sort((first, second) => second.right - first.right)
    : runs;
  const parts = createParts(orderedRuns);
  const { baseline, fontSize, angle } = findMainPart(parts);
  return {
    parts,
    text: parts.map(({ separator, text }) => separator + text).join(''),
    left: Math.min(...parts.map(({ left }) => left)),
    right: Math.max(...parts.map(({ right }) => right)),
    baseline,
    fontSize,
    angle,
    isRightToLeft,
    role,
  };
}
