import { PAGE_API_NAME } from '../../protocol/constants';
import { readDocumentTitle } from '../runtime/location';
import type { TagGroup } from './tagGroup';

/** The folded text of the visible `h1` elements, and of the visible `h1` and `h2` elements. */
interface Headings {
  mainTitles: Set<string>;
  allTitles: Set<string>;
}

/** Reduces a title to its letters and digits, for comparison. */
function foldTitle(title: string): string {
  return title
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function resolveUrl(url: string): URL | null {
  try {
    return new URL(url, location.href);
  } catch {
    return null;
  }
}

/** True when `url` has the location's path, query and, for a hash router, fragment. */
function isCurrentUrl(url: string): boolean {
  const [claimedRoute, currentRoute] = [resolveUrl(url), location].map((address) => {
    if (!address) return null;
    const routeFragment = /^#[/!]/.test(address.hash) ? address.hash : '';
    return address.pathname.replace(/\/$/, '') + address.search + routeFragment;
  });
  return url !== '' && claimedRoute === currentRoute;
}

export function isInDocumentTitle(title: string): boolean {
  return foldTitle(title) !== '' && foldTitle(readDocumentTitle()).includes(foldTitle(title));
}

function listHeadings(tagName: 'h1' | 'h2'): string[] {
  return [...document.querySelectorAll(tagName)]
    .filter((heading) => heading.getClientRects().length > 0)
    .map((heading) => foldTitle(heading.textContent))
    .filter(Boolean);
}

function readHeadings(): Headings {
  const mainTitles = listHeadings('h1');
  return {
    mainTitles: new Set(mainTitles),
    allTitles: new Set([...mainTitles, ...listHeadings('h2')]),
  };
}

/** The document title alone is weak evidence, because a route change can leave it behind too. */
function isDisplayedTitle(title: string, { mainTitles, allTitles }: Headings): boolean {
  if (mainTitles.has(foldTitle(title))) return true;
  return isInDocumentTitle(title) && (allTitles.size === 0 || allTitles.has(foldTitle(title)));
}

export function hasRouteChanged(): boolean {
  if (window[PAGE_API_NAME]?.hasRouteChanged()) return true;
  // The runtime can start after a change. This entry keeps the URL that the document loaded at.
  const [navigationEntry] = performance.getEntriesByType('navigation');
  return !isCurrentUrl(navigationEntry?.name ?? location.href);
}

function describesCurrentPage({ url, fields }: TagGroup, headings: Headings): boolean {
  if (isCurrentUrl(url)) return true;
  const hasCurrentPath =
    !url || isCurrentUrl(url.replace(/[?#].*|$/, location.search + location.hash));
  return hasCurrentPath && isDisplayedTitle(fields.title ?? '', headings);
}

/** Returns the `groups` that the page on screen confirms to be about it. */
export function filterCurrentGroups(groups: TagGroup[]): TagGroup[] {
  const headings = readHeadings();
  return groups.filter((group) => describesCurrentPage(group, headings));
}
