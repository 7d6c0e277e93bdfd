import type { TextAnchor } from '../../protocol/anchor';
import { sliceBefore, type TextSpan } from './textIndex';

const MAX_OVERHANG = 24;
/** Marks the edge of a span inside the probe strings that the patterns below search. */
const EDGE = '\0';

// Each pattern captures the part of a number or word that lies beyond the edge. Only scripts with
// case take part, since those separate their words with spaces.
const NUMBER_START_PATTERN = /(\d[\d.,]*)\0\d|(?:^|[\s(=])([-+\u2013\u2212]\.?|\.)\0\d/;
const NUMBER_END_PATTERN = /\d\0((?:[.,]?\d)+)/;
const WORD_START_PATTERN = /(\p{LC}+)\0\p{Ll}/u;
const WORD_END_PATTERN = /\p{LC}\0(\p{Ll}*['\u2019]t\b|\p{Ll}+)/u;

function measureOverhang(pattern: RegExp, text: string, offset: number): number {
  const probe =
    sliceBefore(text, offset, MAX_OVERHANG) + EDGE + text.slice(offset, offset + MAX_OVERHANG);
  const match = pattern.exec(probe);
  return (match?.[1] ?? match?.[2] ?? '').length;
}

/**
 * Widens `span` over a number or word that now continues past it and did not in `anchor`, so that
 * `5 mg` is not reported as unchanged inside `0.5 mg`, nor `safe` inside `unsafe`.
 */
export function expandToTokenEdges(text: string, span: TextSpan, anchor: TextAnchor): TextSpan {
  const { prefix, exact, suffix } = anchor;
  const anchorText = prefix + exact + suffix;
  const measureGrowth = (pattern: RegExp, offset: number, anchorOffset: number): number => {
    const overhang = measureOverhang(pattern, text, offset);
    return overhang > 0 && measureOverhang(pattern, anchorText, anchorOffset) === 0 ? overhang : 0;
  };
  const exactEnd = prefix.length + exact.length;
  // Without context it is unknown whether the quote was selected from the middle of a word.
  const startGrowth =
    measureGrowth(NUMBER_START_PATTERN, span.start, prefix.length) ||
    (prefix ? measureGrowth(WORD_START_PATTERN, span.start, prefix.length) : 0);
  const endGrowth =
    measureGrowth(NUMBER_END_PATTERN, span.end, exactEnd) ||
    (suffix ? measureGrowth(WORD_END_PATTERN, span.end, exactEnd) : 0);
  return { start: span.start - startGrowth, end: span.end + endGrowth };
}
