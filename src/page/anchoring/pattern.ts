import type { TextAnchor } from '../../protocol/anchor';
import type { Task } from './slices';
import { indexText, toFoldedSpan } from './textIndex';

/** An anchor in folded form. */
export interface Pattern {
  /** `prefix + quote + suffix`. */
  whole: string;
  prefix: string;
  quote: string;
  suffix: string;
}

export function* createPattern({ prefix, exact, suffix }: TextAnchor): Task<Pattern> {
  const index = yield* indexText(prefix + exact + suffix);
  const whole = index.folded;
  const { start, end } = toFoldedSpan(index, {
    start: prefix.length,
    end: prefix.length + exact.length,
  });
  return {
    whole,
    prefix: whole.slice(0, start),
    quote: whole.slice(start, end),
    suffix: whole.slice(end),
  };
}
