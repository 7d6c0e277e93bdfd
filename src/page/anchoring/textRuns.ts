import { findLowerBound, type TextSpan } from './textIndex';
import type { DomIndex } from './domIndex';
import { findBlock, isNodeVisible, listEnclosingElements } from './nodeVisibility';

/** How far a run is followed on each side of an offset. */
const MAX_REACH = 1000;

function isInline({ display }: CSSStyleDeclaration): boolean {
  return /^(inline|contents|ruby)$/.test(display);
}

/** Returns the span around `offset` that has no block boundary, `br` element or hidden text. */
function findRunSpan(index: DomIndex, offset: number): TextSpan {
  const { nodes, nodeStarts, nodeEnds } = index;
  const nodeIndex = findLowerBound(nodeEnds, offset + 1);
  const block = findBlock(nodes[nodeIndex], isInline);
  const isInRun = (node: Text): boolean =>
    isNodeVisible(node) && findBlock(node, isInline) === block;
  const minStart = offset - MAX_REACH;
  const maxEnd = offset + MAX_REACH;

  let start = nodeStarts[nodeIndex];
  for (let other = nodeIndex - 1; start > minStart && nodeEnds[other] === start; other--) {
    if (isInRun(nodes[other])) start = nodeStarts[other];
  }
  let end = nodeEnds[nodeIndex];
  for (let other = nodeIndex + 1; end < maxEnd && nodeStarts[other] === end; other++) {
    if (isInRun(nodes[other])) end = nodeEnds[other];
  }
  return { start: Math.max(start, minStart), end: Math.min(end, maxEnd) };
}

/** Returns `span`, which lies within one run, with its white space as rendered. */
export function readRenderedText({ text, nodes, nodeEnds }: DomIndex, span: TextSpan): string {
  const [element] = listEnclosingElements(nodes[findLowerBound(nodeEnds, span.start + 1)]);
  const whiteSpace = element ? getComputedStyle(element).whiteSpace : 'normal';
  const sourceText = text.slice(span.start, span.end);
  if (whiteSpace === 'pre-line') return sourceText.replace(/[ \t]+/g, ' ').replace(/ ?\n ?/g, '\n');
  return /^(pre|break)/.test(whiteSpace) ? sourceText : sourceText.replace(/[ \t\r\n]+/g, ' ');
}

/**
 * Returns the words and punctuation marks of the uninterrupted rendered text around `offset`, which
 * must be a visible character. Each term of a text directive has to lie within one such run.
 */
export function listRunWords(index: DomIndex, offset: number): TextSpan[] {
  const { start, end } = findRunSpan(index, offset);
  const segments = new Intl.Segmenter(undefined, { granularity: 'word' }).segment(
    index.text.slice(start, end),
  );
  return [...segments]
    .filter(({ segment }) => /[^\s\p{DI}]/u.test(segment))
    .map((word) => ({ start: start + word.index, end: start + word.index + word.segment.length }));
}

/** Returns the offset of the nearest visible character from `offset` on in the direction of `step`. */
export function findVisibleOffset(index: DomIndex, offset: number, step: 1 | -1): number | null {
  const { nodes, nodeStarts, nodeEnds, textOffsets, folded } = index;
  for (let next = offset; ;) {
    const foldedOffset =
      step > 0 ? findLowerBound(textOffsets, next) : findLowerBound(textOffsets, next + 1) - 1;
    if (foldedOffset < 0 || foldedOffset >= folded.length) return null;
    const nodeIndex = findLowerBound(nodeEnds, textOffsets[foldedOffset] + 1);
    if (isNodeVisible(nodes[nodeIndex])) return textOffsets[foldedOffset];
    next = step > 0 ? nodeEnds[nodeIndex] : nodeStarts[nodeIndex] - 1;
  }
}
