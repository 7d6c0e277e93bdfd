// The web view keeps its own history and tells only whether it can go back or forward. PDFs and the
// start screen are not part of it, so this list records where they lie between its pages. While
// such an entry is current, the web view stays at the nearest earlier page.
import { isSameDocumentUrl } from './compareUrls';

const MAX_ENTRY_COUNT = 1000;

export interface HistoryEntry {
  kind: 'page' | 'pdf' | 'start';
  url: string;
}

export interface BrowserHistory {
  /** A `replaceState` looks like a `pushState`, so some pages here are not in the web view's list. */
  entries: HistoryEntry[];
  /** -1 until the first entry is added. */
  index: number;
}

/** Back or forward. */
export type HistoryStep = -1 | 1;

export const EMPTY_HISTORY: BrowserHistory = { entries: [], index: -1 };

export function getCurrentEntry({ entries, index }: BrowserHistory): HistoryEntry | undefined {
  return entries[index];
}

/** Adds `entry` after the current one and drops the forward entries. A reload adds nothing. */
export function pushEntry(history: BrowserHistory, entry: HistoryEntry): BrowserHistory {
  const currentEntry = getCurrentEntry(history);
  const isReload =
    entry.kind === 'page'
      ? currentEntry?.kind === 'page' && currentEntry.url === entry.url
      : isSameDocumentUrl(currentEntry?.url, entry.url);
  if (isReload) return history;
  const entries = [...history.entries.slice(0, history.index + 1), entry].slice(-MAX_ENTRY_COUNT);
  return { entries, index: entries.length - 1 };
}

/** Makes the entry at `index` the current one, as a page at `url`. */
export function replaceEntry(history: BrowserHistory, index: number, url: string): BrowserHistory {
  const page: HistoryEntry = { kind: 'page', url };
  if (history.entries[index]?.kind !== 'page') return pushEntry(history, page);
  const entries = history.entries.map((entry, entryIndex) => (entryIndex === index ? page : entry));
  return { entries, index };
}

/** Removes the current entry if it is the PDF at `url`. */
export function removePdfEntry(history: BrowserHistory, url: string): BrowserHistory {
  const currentEntry = getCurrentEntry(history);
  if (currentEntry?.kind !== 'pdf' || currentEntry.url !== url) return history;
  const entries = history.entries.filter((entry) => entry !== currentEntry);
  return { entries, index: history.index - 1 };
}

function findNearestIndex(
  { entries, index }: BrowserHistory,
  step: HistoryStep,
  isMatch: (entry: HistoryEntry) => boolean,
): number | null {
  const candidates = step === 1 ? entries.slice(index + 1) : entries.slice(0, index).reverse();
  const distance = candidates.findIndex(isMatch) + 1;
  return distance === 0 ? null : index + step * distance;
}

/** Returns the URL of the nearest page before the current entry. */
export function findEarlierPageUrl(history: BrowserHistory): string | null {
  return history.entries.slice(0, history.index).findLast(isPage)?.url ?? null;
}

function isPage(entry: HistoryEntry): boolean {
  return entry.kind === 'page';
}

/**
 * Returns the index that Back or Forward leads to, `webView` when the step lies within the web
 * view's own history, or null when there is nowhere to go.
 */
export function findTraversalTarget(
  history: BrowserHistory,
  step: HistoryStep,
  canWebViewTraverse: boolean,
): number | 'webView' | null {
  const adjacentIndex = history.index + step;
  const hasAdjacentEntry = history.entries[adjacentIndex] !== undefined;
  if (getCurrentEntry(history)?.kind !== 'page') return hasAdjacentEntry ? adjacentIndex : null;
  // Opening a PDF drops the forward entries here, but not in the web view.
  if (step === 1 && !hasAdjacentEntry) return null;
  const nonPageIndex = findNearestIndex(history, step, (entry) => !isPage(entry));
  return canWebViewTraverse && nonPageIndex !== adjacentIndex ? 'webView' : nonPageIndex;
}

/**
 * Follows the web view to the nearest page at `url` in the direction of `step`. Going back, it stops
 * at a PDF or start screen that the web view skipped. Returns null when no such page is listed.
 */
export function followTraversal(
  history: BrowserHistory,
  url: string,
  step: HistoryStep,
): BrowserHistory | null {
  const pageIndex = findNearestIndex(history, step, (entry) => isPage(entry) && entry.url === url);
  if (pageIndex === null) return null;
  const nonPageIndex = findNearestIndex(history, -1, (entry) => !isPage(entry));
  return { ...history, index: Math.max(pageIndex, nonPageIndex ?? 0) };
}
