import * as v from 'valibot';

import { parseLocalFileUrl, parseWebUrl } from '../urls';

/** Chromium's limit. Navigation events are not subject to the page protocol's shorter one. */
const MAX_STORED_URL_LENGTH = 2 * 1024 * 1024;

/** The scheme and authority with their closing slash. The rest of a web URL cannot be invalid. */
const URL_ROOT_PATTERN = /^https?:\/\/[^/\\]{1,300}\//;
const MAX_CACHED_ROOT_COUNT = 5000;

const validUrlRoots = new Set<string>();

/** Parses each root once: Expo implements `URL` in JavaScript, where it dominates validation. */
function isWebUrl(url: string): boolean {
  const root = URL_ROOT_PATTERN.exec(url)?.[0];
  if (root && validUrlRoots.has(root)) return true;
  if (!parseWebUrl(url)) return false;
  if (validUrlRoots.size >= MAX_CACHED_ROOT_COUNT) validUrlRoots.clear();
  if (root) validUrlRoots.add(root);
  return true;
}

const urlTextSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_STORED_URL_LENGTH),
  // `URL` accepts tabs and line breaks, which would start a new line in an export.
  v.transform((url) => url.replace(/\p{Cc}/gu, encodeURIComponent)),
);

export const webUrlSchema = v.pipe(urlTextSchema, v.check(isWebUrl));

export const documentUrlSchema = v.pipe(
  urlTextSchema,
  v.check((url) => isWebUrl(url) || parseLocalFileUrl(url) !== null),
);
