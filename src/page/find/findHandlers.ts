import type { FindResult, PageHandlers } from '../../protocol/requests';
import { findQuery } from '../anchoring/findQuery';
import type { TextSpan } from '../anchoring/textIndex';
import { paintMark } from '../highlights/marks';
import type { TextDocument, TextSnapshot } from '../highlights/textDocument';

/** Matches painted on each side of the active one. Every live range slows the page's DOM changes. */
const PAINTED_MATCH_RADIUS = 250;

interface Search {
  snapshot: TextSnapshot;
  spans: TextSpan[];
  activeIndex: number;
}

function paintMatches(search: Search | null): void {
  const getRanges = (radius: number): Range[] =>
    search?.spans
      .slice(Math.max(0, search.activeIndex - radius), search.activeIndex + radius + 1)
      .flatMap((span) => search.snapshot.getRanges(span)) ?? [];
  paintMark('match', getRanges(PAINTED_MATCH_RADIUS));
  paintMark('activeMatch', getRanges(0));
}

export function createFindHandlers(
  textDocument: TextDocument,
): Pick<PageHandlers, 'findText' | 'moveToMatch'> {
  let currentQuery = '';
  let search: Search | null = null;
  let unsubscribe: (() => void) | undefined;

  /** Brings `search` up to date with the text. Returns null if the query has changed meanwhile. */
  async function updateSearch(): Promise<Search | null> {
    const query = currentQuery;
    if (!query) return null;
    const snapshot = await textDocument.getSnapshot();
    if (query !== currentQuery) return null;
    if (search?.snapshot.index === snapshot.index) return search;
    const spans = await findQuery(snapshot.index, query);
    if (query !== currentQuery) return null;
    const readingOffset = snapshot.getReadingOffset?.() ?? 0;
    const activeIndex =
      search?.activeIndex ?? spans.findIndex(({ start }) => start >= readingOffset);
    search = { snapshot, spans, activeIndex: spans[activeIndex] ? activeIndex : 0 };
    return search;
  }

  async function refreshMatches(): Promise<void> {
    if (await updateSearch()) paintMatches(search);
  }

  async function moveActiveMatch(step: number): Promise<FindResult> {
    const updatedSearch = await updateSearch();
    const matchCount = updatedSearch?.spans.length ?? 0;
    let activeIndex = 0;
    if (updatedSearch && matchCount > 0) {
      activeIndex = (updatedSearch.activeIndex + step + matchCount) % matchCount;
      updatedSearch.activeIndex = activeIndex;
      await updatedSearch.snapshot.scrollToSpan(updatedSearch.spans[activeIndex]);
    }
    paintMatches(search);
    return { matchCount, activeIndex };
  }

  return {
    findText({ query }) {
      currentQuery = query.trim();
      search = null;
      if (currentQuery) {
        unsubscribe ??= textDocument.subscribe(refreshMatches);
      } else {
        unsubscribe?.();
        unsubscribe = undefined;
      }
      return moveActiveMatch(0);
    },
    moveToMatch: ({ direction }) => moveActiveMatch(direction === 'next' ? 1 : -1),
  };
}
