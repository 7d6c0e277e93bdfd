import { formatDate } from '../dates';
import type { SavedCopy } from '../models/savedCopy';

export function formatSavedCopyLabel({ savedAt }: SavedCopy): string {
  return `Saved copy from ${formatDate(savedAt)}`;
}
