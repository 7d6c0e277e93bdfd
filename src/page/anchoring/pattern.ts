import type { TextAnchor } from '../../protocol/anchor';
import { foldSlice } from './foldText';

/** An anchor in folded form. */
export interface Pattern {
  /** `prefix + quote + suffix`. */
  whole: string;
  prefix: string;
  quote: string;
  suffix: string;
}

export function createPattern(anchor: TextAnchor): Pattern {
  const text = anchor.prefix + anchor.exact + anchor.suffix;
  const quoteStart = anchor.prefix.length;
  const quoteEnd = quoteStart + anchor.exact.length;
  const prefix = foldSlice(text, 0, quoteStart);
  const quote = foldSlice(text, quoteStart, quoteEnd);
  const suffix = foldSlice(text, quoteEnd, text.length);
  return { whole: [prefix, quote, suffix].join(''), prefix, quote, suffix };
}
