// Bills, pleadings, manuscripts and patents number their lines in the margin.
import type { TextRun } from './runs';

const MIN_SEQUENCE_LENGTH = 5;
const NUMBERING_STEPS = [1, 5];
/** A multiple of the font size. A word space is narrower. */
const MIN_NUMBER_GAP = 0.6;

function startsWithDetachedNumber([first, second]: TextRun[]): boolean {
  const isDetached = !second || second.left - first.right > MIN_NUMBER_GAP * second.fontSize;
  return isDetached && /^\d{1,4}$/.test(first.text);
}

function continuesSequence([previous]: TextRun[], [run]: TextRun[]): boolean {
  return (
    NUMBERING_STEPS.includes(Number(run.text) - Number(previous.text)) &&
    Math.abs(run.right - previous.right) < run.fontSize &&
    run.baseline > previous.baseline
  );
}

/** Numbered lines mostly start in mid-sentence, unlike the items of a list or the rows of a table. */
function isLineNumbering(rows: TextRun[][]): boolean {
  const proseRows = rows.filter(([, ...runs]) => {
    const text = runs.map((run) => run.text).join(' ');
    return text === '' || /^\p{Ll}\S*( \S+){3}/u.test(text);
  });
  return rows.length >= MIN_SEQUENCE_LENGTH && 3 * proseRows.length > rows.length;
}

/** Returns the runs that are line numbers. Each is the first run of its row. */
export function findLineNumbers(rows: TextRun[][]): Set<TextRun> {
  const sequences: TextRun[][][] = [];
  for (const row of rows.filter(startsWithDetachedNumber)) {
    const sequence = sequences.at(-1);
    if (sequence && continuesSequence(sequence[sequence.length - 1], row)) sequence.push(row);
    else sequences.push([row]);
  }
  return new Set(
    sequences.filter(isLineNumbering).flatMap((sequence) => sequence.map(([run]) => run)),
  );
}
