import { PAGE_API_NAME } from '../../protocol/constants';
import type { TagGroup } from './tagGroup';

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
export function isCurrentUrl(url: string): boolean {
  const [claimedRoute, currentRoute] = [resolveUrl(url), location].map((address) => {
    if (!address) return null;
    const routeFragment = /^#[/!]/.test(address.hash) ? address.hash : '';
    return address.pathname.replace(/\/$/, '') + address.search + routeFragment;
  });
  return url !== '' && claimedRoute === currentRoute;
}

export function isInDocumentTitle(title: string): boolean {
  return foldTitle(title) !== '' && foldTitle(String(document.title)).includes(foldTitle(title));
}

function listHeadings(tagName: 'h1' | 'h2'): string[] {
  return [...document.querySelectorAll(tagName)]
    .filter((heading) => heading.getClientRects().length > 0)
    .map((heading) => foldTitle(heading.textContent))
    .filter(Boolean);
}

/** The document title alone is weak evidence, because a route change can leave it behind too. */
function isDisplayedTitle(title: string): boolean {
  const mainHeadings = listHeadings('h1');
  if (mainHeadings.includes(foldTitle(title))) return true;
  const headings = [...mainHeadings, ...listHeadings('h2')];
  return isInDocumentTitle(title) && (headings.length === 0 || headings.includes(foldTitle(title)));
}

export function hasRouteChanged(): boolean {
  if (window[PAGE_API_NAME]?.hasRouteChanged()) return true;
  // The runtime can start after a change. This entry keeps the URL that the document loaded at.
  const [navigationEntry] = performance.getEntriesByType('navigation');
  return !isCurrentUrl(navigationEntry?.name ?? location.href);
}

/** True when the page on screen confirms that `group` is about it. */
export function describesCurrentPage({ url, fields }: TagGroup): boolean {
  if (isCurrentUrl(url)) return true;
  const hasCurrentPath =
    !url || isCurrentUrl(url.replace(/[?#].*|$/, location.search + location.hash));
  return hasCurrentPath && isDisplayedTitle(fields.title ?? '');
}
