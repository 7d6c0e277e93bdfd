import { MAX_QUOTE_LENGTH } from '../../protocol/constants';
import { truncateText } from '../../protocol/truncateText';
import { tokenizeRange } from './tokenizeRange';
import { joinTokens, type JoinedTokens } from './tokens';

export interface QuoteText {
  /** Trimmed, and at most `MAX_QUOTE_LENGTH` long. */
  text: string;
  isTruncated: boolean;
}

export interface Quote extends QuoteText {
  /** The part of the range that `text` covers. Collapsed when its ends are in different trees. */
  range: Range;
}

/** Text that is read beyond the limit, so that the cut falls between two graphemes. */
const LOOKAHEAD_LENGTH = 100;

/** Cuts `trimmedText` to the quote limit. */
export function limitQuote(trimmedText: string): QuoteText {
  const text = truncateText(trimmedText, MAX_QUOTE_LENGTH).trimEnd();
  return { text, isTruncated: text.length < trimmedText.length };
}

/** Moves the end of `range` to the source of the character before `textLength`. */
function shortenRange(range: Range, { positions }: JoinedTokens, textLength: number): void {
  const last = positions.filter(({ token, index }) => token.source && index < textLength).at(-1);
  if (!last?.token.source) return;
  const { node, startOffset, endOffset } = last.token.source;
  range.setEnd(node, Math.min(endOffset, startOffset + textLength - last.index));
}

/** Returns what the author wrote and the reader sees in `selectedRange`, as plain text. */
export function readQuote(selectedRange: AbstractRange): Quote {
  const joined = joinTokens(tokenizeRange(selectedRange, MAX_QUOTE_LENGTH + LOOKAHEAD_LENGTH));
  const quote = limitQuote(joined.text);
  const range = document.createRange();
  range.setStart(selectedRange.startContainer, selectedRange.startOffset);
  range.setEnd(selectedRange.endContainer, selectedRange.endOffset);
  if (quote.isTruncated) shortenRange(range, joined, quote.text.length);
  return { ...quote, range };
}
