import { foldText } from './foldText';
import { parseSearchTerms } from './searchTerms';

/** UTF-16 offsets; `end` is exclusive. */
export interface MatchRange {
  start: number;
  end: number;
}

/**
 * A code point with all that normalization can compose onto it: marks, Hangul vowels and finals,
 * and half-width kana voicing.
 */
const CLUSTER_PATTERN = /[^][\p{M}\u1160-\u11ff\u314f-\u3163\uff9e\uff9f]*/gu;

/** Folds `text`, and returns for each folded code unit the range of `text` that produced it. */
function foldWithRanges(text: string): { foldedText: string; sourceRanges: MatchRange[] } {
  const foldedClusters = new Map<string, string>();
  const sourceRanges: MatchRange[] = [];
  let foldedText = '';
  let start = 0;
  for (const cluster of text.match(CLUSTER_PATTERN) ?? []) {
    const foldedCluster = foldedClusters.get(cluster) ?? foldText(cluster);
    foldedClusters.set(cluster, foldedCluster);
    foldedText += foldedCluster;
    const end = start + cluster.length;
    while (sourceRanges.length < foldedText.length) sourceRanges.push({ start, end });
    start = end;
  }
  return { foldedText, sourceRanges };
}

function mergeRanges(ranges: MatchRange[]): MatchRange[] {
  const mergedRanges: MatchRange[] = [];
  for (const range of ranges.sort((first, second) => first.start - second.start)) {
    const previous = mergedRanges.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}

/** Returns the sorted, disjoint ranges of `text` that match a term of `searchText`. */
export function findMatchRanges(text: string, searchText: string): MatchRange[] {
  const terms = parseSearchTerms(searchText);
  if (terms.length === 0) return [];

  const { foldedText, sourceRanges } = foldWithRanges(text);
  const ranges: MatchRange[] = [];
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index >= 0) {
      const first = sourceRanges[index];
      const last = sourceRanges[index + term.length - 1];
      if (first && last) ranges.push({ start: first.start, end: last.end });
      index = foldedText.indexOf(term, index + term.length);
    }
  }
  return mergeRanges(ranges);
}
