import { toASCII } from 'punycode/';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

const LOCAL_FILE_PATTERN = /^ibid-file:\/\/([0-9a-f-]{36})\/([^/?#]+)(?:#.*)?$/;

const TRACKING_PARAMETER_PATTERN =
  /^(utm_\w+|fbclid|gclid|gclsrc|dclid|gbraid|wbraid|msclkid|yclid|twclid|ttclid|igshid|mc_cid|mc_eid|mkt_tok|_hsenc|_hsmi|_ga|_gl|srsltid)(=|$)/i;

export interface LocalFile {
  fileId: string;
  fileName: string;
}

/** Returns null unless `url` is a well-formed http or https URL. */
export function parseWebUrl(url: string): URL | null {
  if (!/^https?:\/\//i.test(url)) return null;
  try {
    const parsedUrl = new URL(url);
    // Expo's `URL` leaves an international host in Unicode, whereas web views report Punycode.
    if (NON_ASCII_PATTERN.test(parsedUrl.hostname)) {
      parsedUrl.hostname = toASCII(parsedUrl.hostname.normalize('NFKC').toLowerCase());
    }
    return parsedUrl;
  } catch {
    return null;
  }
}

/** Like `parseWebUrl`, but throws where that returns null. */
export function requireWebUrl(url: string): URL {
  const parsedUrl = parseWebUrl(url);
  if (!parsedUrl) throw new Error(`url must be an http(s) URL, received "${url}"`);
  return parsedUrl;
}

/** Returns the URL that identifies a PDF opened from the device. No web view ever loads it. */
export function createLocalFileUrl({ fileId, fileName }: LocalFile): string {
  return `ibid-file://${fileId}/${encodeURIComponent(fileName)}`;
}

export function parseLocalFileUrl(url: string): LocalFile | null {
  const [, fileId, encodedName] = LOCAL_FILE_PATTERN.exec(url) ?? [];
  return fileId && encodedName ? { fileId, fileName: decodePathSegment(encodedName) } : null;
}

/** Percent-decodes `segment`, or returns it unchanged when it is not valid UTF-8. */
export function decodePathSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    return segment;
  }
}

export function removeFragment(url: string): string {
  const fragmentIndex = url.indexOf('#');
  return fragmentIndex < 0 ? url : url.slice(0, fragmentIndex);
}

/** Removes `user:password@`, which must not reach a digest. */
export function removeCredentials(url: string): string {
  return url.replace(/^(https?:\/\/)[^/\\?#]*@/i, '$1');
}

/** Returns the trail's key for `url`: no credentials, no fragment, no trailing slash on the path. */
export function normalizeUrl(url: string): string {
  const parsedUrl = parseWebUrl(url);
  if (!parsedUrl) return removeFragment(url);
  return parsedUrl.origin + parsedUrl.pathname.replace(/(?<!\/)\/+$/, '') + parsedUrl.search;
}

/** Returns the key for highlights and sources: `normalizeUrl` without tracking parameters. */
export function getPageKey(url: string): string {
  const normalizedUrl = normalizeUrl(url);
  const queryIndex = normalizedUrl.indexOf('?');
  if (queryIndex < 0) return normalizedUrl;
  const query = normalizedUrl
    .slice(queryIndex + 1)
    .split('&')
    .filter((parameter) => !TRACKING_PARAMETER_PATTERN.test(parameter))
    .join('&');
  return normalizedUrl.slice(0, queryIndex) + (query && `?${query}`);
}

/** Returns the host of `url` without `www.`, or the name of a local file. */
export function getDomain(url: string): string {
  return parseWebUrl(url)?.host.replace(/^www\./, '') ?? formatUrl(url);
}

/** Returns `url` as it is shown to the user, which for a local file is the file's name. */
export function formatUrl(url: string): string {
  return parseLocalFileUrl(url)?.fileName ?? url;
}
