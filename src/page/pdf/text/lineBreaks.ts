import { hasSimilarFontSize, type Block } from './blocks';
import type { Line } from './lines';
import { startsWithSuperscript } from './pageRegions';

/** A space is a line that merely wrapped. */
export type LineBreak = ' ' | '\n' | '\n\n';

/** What a line's position in its block says about the breaks around it. */
export interface LineShape {
  fontSize: number;
  isBlockStart: boolean;
  /** The line is indented from those around it, or starts with a footnote marker. */
  isParagraphStart: boolean;
  /** The first word of the next line would have fitted on this one. */
  isShort: boolean;
}

interface ShapedText extends LineShape {
  text: string;
}

// Widths are multiples of the font size.
const MIN_INDENT = 0.6;
const FIT_TOLERANCE = 1.5;
const LONG_WORD_WIDTH = 5;
const MIN_WRAPPED_LINE_WIDTH = 14;

const SENTENCE_END_PATTERN = /[.!?:;。！？؟]["'’”»)\]」]*\s?(?:[⁰¹²³⁴-⁹]+|\^?(?:\[\w+\])+)?$/;
const BULLET_PATTERN = /^[•◦▪■●○‣\uf0a7\uf0b7]/;
const ENUMERATOR_PATTERN = /^(?:\(?(?:\d{1,3}|[a-z]|[ivx]{1,5})[.)]|\[\d{1,3}\]|[-–*])\s/;
const FIRST_WORD_PATTERN = /^(?:[\u3000-\u9fff]|\S+)/;

function estimateFirstWordWidth({ text, left, right }: Line): number {
  return ((FIRST_WORD_PATTERN.exec(text)?.[0].length ?? 0) / text.length) * (right - left);
}

/** Returns the distances from the start and the end of `line` to the edges of `block`. */
function getMargins(block: Block, line: Line): { leading: number; trailing: number } {
  const left = line.left - block.left;
  const right = block.right - line.right;
  return line.isRightToLeft
    ? { leading: right, trailing: left }
    : { leading: left, trailing: right };
}

function isShortLine(block: Block, index: number): boolean {
  const line = block.lines[index];
  if (block.lines.length === 1) {
    return line.right - line.left < MIN_WRAPPED_LINE_WIDTH * line.fontSize;
  }
  // Text beside a figure is narrower than its block, so a line is compared with those near it.
  const nearbyLines = block.lines.slice(Math.max(0, index - 2), index + 3);
  const nearbyMargins = nearbyLines.map((other) => getMargins(block, other).trailing);
  const { trailing } = getMargins(block, line);
  if (nearbyMargins.filter((margin) => Math.abs(margin - trailing) < 0.5).length > 2) return false;
  const next = block.lines.at(index + 1);
  const wordWidth = next ? estimateFirstWordWidth(next) : LONG_WORD_WIDTH * line.fontSize;
  return trailing - Math.min(...nearbyMargins) > wordWidth + FIT_TOLERANCE * line.fontSize;
}

export function getLineShape(block: Block, index: number): LineShape {
  const line = block.lines[index];
  const maxNeighbourMargin = getMargins(block, line).leading - MIN_INDENT * line.fontSize;
  const neighbours = [block.lines[index - 1], block.lines[index + 1]].filter(Boolean);
  const isIndented =
    neighbours.length > 0 &&
    neighbours.every((other) => getMargins(block, other).leading < maxNeighbourMargin);
  return {
    fontSize: line.fontSize,
    isBlockStart: index === 0,
    isParagraphStart: isIndented || startsWithSuperscript(line),
    isShort: isShortLine(block, index),
  };
}

/** `isColumnBreak` is true when `next` is at the top of another column or page. */
export function classifyLineBreak(
  previous: ShapedText,
  next: ShapedText,
  isColumnBreak: boolean,
): LineBreak {
  const endsSentence = SENTENCE_END_PATTERN.test(previous.text);
  const isEnumerated = ENUMERATOR_PATTERN.test(next.text);
  const continuesSentence = !endsSentence && !isEnumerated && /^\p{Ll}/u.test(next.text);
  const hardBreak = next.isBlockStart ? '\n\n' : '\n';

  if (previous.text.includes('\t') && next.text.includes('\t')) return hardBreak;
  if (continuesSentence)
    return previous.isShort && next.isBlockStart && !isColumnBreak ? '\n' : ' ';
  if (!hasSimilarFontSize(previous, next) || (next.isBlockStart && !isColumnBreak)) return '\n\n';
  if (BULLET_PATTERN.test(next.text)) return hardBreak;
  const followsListItem =
    ENUMERATOR_PATTERN.test(previous.text) || BULLET_PATTERN.test(previous.text);
  if (isEnumerated && (endsSentence || previous.isShort || followsListItem)) return hardBreak;
  if (previous.isShort) return endsSentence ? '\n\n' : hardBreak;
  // The second line of a list item is indented too.
  return endsSentence && next.isParagraphStart && !followsListItem ? '\n\n' : ' ';
}
