import { foldText } from './foldText';

/**
 * Returns the distinct, folded words of `searchText`. A text matches when its folded form contains
 * every term. There are no operators or wildcards.
 */
export function parseSearchTerms(searchText: string): string[] {
  return [...new Set(foldText(searchText).match(/\S+/g))];
}
