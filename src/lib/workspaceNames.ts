import * as v from 'valibot';

import { truncateText } from '../protocol/truncateText';
import { MAX_WORKSPACE_NAME_LENGTH } from './models/workspace';

/** Soft hyphen, zero-width characters and direction marks, which arrive with pasted text. */
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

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

function findAvailableName(baseName: string, suffix: string, usedKeys: Set<string>): string {
  for (let number = 1; ; number++) {
    const fullSuffix = number === 1 ? suffix : `${suffix} ${number}`;
    const maxBaseLength = MAX_WORKSPACE_NAME_LENGTH - fullSuffix.length;
    const name = truncateText(baseName, maxBaseLength).trimEnd() + fullSuffix;
    if (!usedKeys.has(getNameKey(name))) return name;
  }
}

/** Returns the first of `<name> copy`, `<name> copy 2`, … whose key is not in `usedKeys`. */
export function createCopyName(name: string, usedKeys: Set<string>): string {
  return findAvailableName(name, ' copy', usedKeys);
}

/** Returns the first of `<name>`, `<name> 2`, … whose key is not in `usedKeys`. */
export function createImportName(name: string, usedKeys: Set<string>): string {
  return findAvailableName(name, '', usedKeys);
}
