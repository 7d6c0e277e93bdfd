// Builds text directives as defined by https://wicg.github.io/scroll-to-text-fragment/.
import { MAX_TEXT_FRAGMENT_LENGTH } from '../../protocol/constants';
import { isSpanHidden } from './chooseCandidate';
import type { DomIndex } from './domIndex';
import { indexRange } from './pageIndex';
import { runInSlices, type Task } from './slices';
import { toFoldedSpan, type TextSpan } from './textIndex';
import { findVisibleOffset, listRunWords, readRenderedText } from './textRuns';
import { removeLoneSurrogates } from './typography';

/** Words per term of the quote and of its context, in the order tried: short links are preferred. */
const TERM_WORD_COUNTS = [
  [5, 0],
  [12, 0],
  [5, 3],
  [12, 10],
  [40, 30],
  [150, 150],
];

/** The terms `prefix-,start,end,-suffix` of a directive, as spans of the index's text. */
interface Terms {
  prefix?: TextSpan;
  start: TextSpan;
  end?: TextSpan;
  suffix?: TextSpan;
}

function joinWords(words: TextSpan[]): TextSpan | undefined {
  return words.length > 0 ? { start: words[0].start, end: words[words.length - 1].end } : undefined;
}

/** Returns the words of the nearest run that end after `offset`. */
function listWordsFrom(index: DomIndex, offset: number): TextSpan[] {
  const visibleOffset = findVisibleOffset(index, offset, 1);
  if (visibleOffset === null) return [];
  return listRunWords(index, visibleOffset).filter((word) => word.end > offset);
}

/** Returns the words of the nearest run that start before `offset`. */
function listWordsUntil(index: DomIndex, offset: number): TextSpan[] {
  const visibleOffset = findVisibleOffset(index, offset - 1, -1);
  if (visibleOffset === null) return [];
  return listRunWords(index, visibleOffset).filter((word) => word.start < offset);
}

/**
 * Whether a browser, which takes the first match of a directive, arrives at `terms`. Folded text
 * ignores word boundaries, so this may see an earlier match that a browser would skip.
 */
function* isFirstMatch(index: DomIndex, terms: Terms): Task<boolean> {
  const { folded, textOffsets } = index;
  const readFolded = (span: TextSpan): string => {
    const { start, end } = toFoldedSpan(index, span);
    return folded.slice(start, end);
  };

  /** Whether the visible text next to `match`, in the direction of `step`, is `context`. */
  function hasContext(match: TextSpan, context: TextSpan | undefined, step: 1 | -1): boolean {
    if (!context) return true;
    const edge = step > 0 ? textOffsets[match.end] : textOffsets[match.start] - 1;
    const offset = findVisibleOffset(index, edge, step);
    if (offset === null) return false;
    const { start, end } = toFoldedSpan(index, { start: offset, end: offset + 1 });
    const expected = readFolded(context);
    return step > 0 ? folded.startsWith(expected, start) : folded.endsWith(expected, end);
  }

  function* isFirst(
    term: TextSpan,
    from: number,
    prefix?: TextSpan,
    suffix?: TextSpan,
  ): Task<boolean> {
    const query = readFolded(term);
    const ownStart = toFoldedSpan(index, term).start;
    let start = folded.indexOf(query, from);
    for (; start >= 0 && start < ownStart; start = folded.indexOf(query, start + 1)) {
      const match = { start, end: start + query.length };
      const isInContext = hasContext(match, prefix, -1) && hasContext(match, suffix, 1);
      if (isInContext && !isSpanHidden(index, match)) return false;
      yield;
    }
    return true;
  }

  const { prefix, start, end, suffix } = terms;
  if (!end) return yield* isFirst(start, 0, prefix, suffix);
  return (
    (yield* isFirst(start, 0, prefix)) &&
    (yield* isFirst(end, toFoldedSpan(index, start).end, undefined, suffix))
  );
}

function formatDirective(index: DomIndex, { prefix, start, end, suffix }: Terms): string {
  // A hyphen is directive syntax, and brackets or final punctuation confuse link detectors.
  const encodeTerm = (span: TextSpan): string =>
    encodeURIComponent(removeLoneSurrogates(readRenderedText(index, span))).replace(
      /[-.!'()*]/g,
      (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
    );
  return [
    prefix && `${encodeTerm(prefix)}-`,
    encodeTerm(start),
    end && encodeTerm(end),
    suffix && `-${encodeTerm(suffix)}`,
  ]
    .filter(Boolean)
    .join();
}

function* findTerms(index: DomIndex, span: TextSpan): Task<Terms | null> {
  // A directive matches whole words only, so a partly selected word is included.
  const firstWords = listWordsFrom(index, span.start).filter((word) => word.start < span.end);
  yield;
  const lastWords = listWordsUntil(index, span.end).filter((word) => word.end > span.start);
  if (firstWords.length === 0 || lastWords.length === 0) return null;
  const quoteEnd = lastWords[lastWords.length - 1].end;
  yield;
  const wordsBefore = listWordsUntil(index, firstWords[0].start);
  yield;
  const wordsAfter = listWordsFrom(index, quoteEnd);

  for (const [wordCount, contextWordCount] of TERM_WORD_COUNTS) {
    yield;
    const shortQuote = joinWords(firstWords.slice(0, 2 * wordCount))!;
    const start =
      shortQuote.end === quoteEnd ? shortQuote : joinWords(firstWords.slice(0, wordCount))!;
    const terms = {
      prefix: contextWordCount > 0 ? joinWords(wordsBefore.slice(-contextWordCount)) : undefined,
      start,
      end: joinWords(lastWords.filter((word) => word.start >= start.end).slice(-wordCount)),
      suffix: joinWords(wordsAfter.slice(0, contextWordCount)),
    };
    if (yield* isFirstMatch(index, terms)) return terms;
  }
  return null;
}

/** Returns the encoded value of a `#:~:text=` directive that selects `range`, or null if none does. */
export async function createTextFragment(range: Range): Promise<string | null> {
  // A directive does not search frames.
  if (range.startContainer.ownerDocument !== document) return null;
  const indexedRange = await indexRange(range);
  if (!indexedRange) return null;
  const { index, span } = indexedRange;
  const terms = await runInSlices(findTerms(index, span));
  const directive = terms && formatDirective(index, terms);
  return directive && directive.length <= MAX_TEXT_FRAGMENT_LENGTH ? directive : null;
}
