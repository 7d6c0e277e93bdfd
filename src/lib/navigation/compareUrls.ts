import { decodePathSegment, parseWebUrl, removeFragment } from '../urls';

/** The platform, the page and the app each percent-encode a different set of characters. */
function getDocumentKey(url: string): string {
  const parsedUrl = parseWebUrl(url);
  if (!parsedUrl) return removeFragment(url);
  return parsedUrl.origin + decodePathSegment(parsedUrl.pathname + parsedUrl.search);
}

/** True when the URLs differ at most in their fragment and their encoding. */
export function isSameDocumentUrl(first?: string | null, second?: string | null): boolean {
  if (!first || !second) return false;
  return first === second || getDocumentKey(first) === getDocumentKey(second);
}

/** A URL that is not http(s) shares its origin only with itself. */
export function isSameOrigin(first: string, second: string | null): boolean {
  if (first === second) return true;
  const firstUrl = parseWebUrl(first);
  const secondUrl = parseWebUrl(second ?? '');
  return !!firstUrl && !!secondUrl && firstUrl.origin === secondUrl.origin;
}

/** True when a link to `targetUrl` scrolls the document at `currentUrl` instead of loading. */
export function isFragmentJump(currentUrl: string | null, targetUrl: string): boolean {
  return targetUrl.includes('#') && isSameDocumentUrl(currentUrl, targetUrl);
}

/** Like `isSameDocumentUrl`, but the fragments must be equal too. */
export function isSameUrl(first: string | null, second: string): boolean {
  return (
    isSameDocumentUrl(first, second) && parseWebUrl(first ?? '')?.hash === parseWebUrl(second)?.hash
  );
}
