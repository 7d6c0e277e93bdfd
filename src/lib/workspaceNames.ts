import * as v from 'valibot';

import { truncateText } from '../protocol/truncateText';
import { MAX_WORKSPACE_NAME_LENGTH } from './models/workspace';

/** Soft hyphen, zero-width characters and direction marks, which arrive with pasted text. */
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

const MAX_CONSECUTIVE_NUMBER = 20;

export const workspaceNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check((name) => getNameKey(name) !== '', 'Name required'),
  v.maxLength(MAX_WORKSPACE_NAME_LENGTH, `Use ${MAX_WORKSPACE_NAME_LENGTH} characters or fewer`),
);

/** Returns the uniqueness key of `name`. It folds case, Unicode form and spacing, but no accent. */
export function getNameKey(name: string): string {
  return (
    name
      .replace(INVISIBLE_PATTERN, '')
      .normalize('NFKD')
      // Both conversions are needed to give `ẞ`, `ß` and `SS` one key.
      .toLowerCase()
      .toUpperCase()
      // The Turkish capital of `i` is `İ`.
      .replace(/I\u0307/g, 'I')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** Shortens `baseName` so that `suffix` fits within the length limit. */
function appendSuffix(baseName: string, suffix: string): string {
  return truncateText(baseName, MAX_WORKSPACE_NAME_LENGTH - suffix.length).trimEnd() + suffix;
}

/** Returns the first of `<name> copy`, `<name> copy 2`, … whose key is not in `usedKeys`. */
export function createCopyName(name: string, usedKeys: Set<string>): string {
  let candidate = appendSuffix(name, ' copy');
  for (let number = 2; usedKeys.has(getNameKey(candidate)); number++) {
    candidate = appendSuffix(name, ` copy ${number}`);
  }
  return candidate;
}

/** Returns the first of `<name>`, `<name> 2`, … whose key is not in `usedKeys`. */
export function createImportName(name: string, usedKeys: Set<string>): string {
  let candidate = name;
  for (let number = 2; usedKeys.has(getNameKey(candidate)); number++) {
    // Skipping ahead keeps the time linear for a file that repeats one name thousands of times.
    if (number > MAX_CONSECUTIVE_NUMBER) number = Math.max(number, usedKeys.size);
    candidate = appendSuffix(name, ` ${number}`);
  }
  return candidate;
}
