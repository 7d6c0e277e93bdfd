/** Matches a code point that belongs to the grapheme cluster before it. */
const EXTENDING_PATTERN = /^[\p{M}\u200d\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}\u1160-\u11ff]/u;
const REGIONAL_INDICATOR_PATTERN = /^[\u{1f1e6}-\u{1f1ff}]/u;
const ZERO_WIDTH_JOINER = '\u200d';

/** Longer than any real grapheme cluster, in UTF-16 code units. */
const MAX_CLUSTER_LENGTH = 32;

function isInsideSurrogatePair(text: string, index: number): boolean {
  return (text.codePointAt(index - 1) ?? 0) > 0xffff;
}

function isInsideFlag(text: string, index: number): boolean {
  let start = index;
  while (start >= 0 && REGIONAL_INDICATOR_PATTERN.test(text.slice(start, start + 2))) start -= 2;
  const indicatorCount = (index - start) / 2;
  return indicatorCount > 0 && indicatorCount % 2 === 0;
}

function isInsideCluster(text: string, index: number): boolean {
  return (
    isInsideSurrogatePair(text, index) ||
    text[index - 1] === ZERO_WIDTH_JOINER ||
    EXTENDING_PATTERN.test(text.slice(index, index + 2)) ||
    isInsideFlag(text, index)
  );
}

/**
 * Cuts `text` to at most `maxLength` UTF-16 code units without splitting a grapheme cluster.
 * `Intl.Segmenter` is not used because Hermes does not implement it.
 */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  for (let end = maxLength; end >= Math.max(0, maxLength - MAX_CLUSTER_LENGTH); end--) {
    if (!isInsideCluster(text, end)) return text.slice(0, end);
  }
  return text.slice(0, isInsideSurrogatePair(text, maxLength) ? maxLength - 1 : maxLength);
}
