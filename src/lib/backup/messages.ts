import { SAVE_FAILED_MESSAGE } from '../messages';
import { formatNumber } from '../numbers';
import { BackupTooLargeError, type ImportRefusedError, type RefusalReason } from './errors';
import { MAX_BACKUP_BYTES, MAX_ENTRY_COUNT } from './format';
import { MAX_ANNOTATION_COUNT, MAX_HYPOTHESIS_BYTES } from './hypothesis/parseExport';

const SIZE_LIMIT = `${MAX_BACKUP_BYTES / 1e9} GB`;
const FILE_LIMIT = `${formatNumber(MAX_ENTRY_COUNT)} files`;

const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  empty: 'This file is empty. Download or copy it again.',
  foreign: "This file isn't an Ibid backup or a Hypothesis JSON export.",
  truncated: 'This backup is incomplete: its end is missing. Download or copy it again.',
  damaged: 'This backup is damaged. Try another copy of it.',
  invalidRecord: "This backup holds an item that isn't valid.",
  newerFormat: 'This backup was made by a newer version of Ibid. Update the app to import it.',
  fileTooLarge: `This backup is larger than the ${SIZE_LIMIT} limit.`,
  unpackedTooLarge: `This backup unpacks to more than the ${SIZE_LIMIT} limit.`,
  entryTooLarge: 'This backup holds a file that is too large to unpack.',
  tooManyEntries: `This backup holds more than the limit of ${FILE_LIMIT}.`,
  unreadable:
    "This file couldn't be read. Check that it has downloaded and that there's free space.",
  hypothesisTooLarge: `This Hypothesis export is over the limit of ${MAX_HYPOTHESIS_BYTES / 1e6} MB or ${formatNumber(MAX_ANNOTATION_COUNT)} items.`,
  hypothesisMalformed:
    "This Hypothesis export is incomplete or isn't valid UTF-8 JSON. Export it again.",
};

export function getRefusalMessage({ reason, location }: ImportRefusedError): string {
  return REFUSAL_MESSAGES[reason] + (location ? ` The problem is in “${location}”.` : '');
}

export function getBackupFailureMessage(error: unknown): string {
  return error instanceof BackupTooLargeError
    ? `A backup holds up to ${SIZE_LIMIT} and ${FILE_LIMIT}, and this one would be larger. Share smaller workspaces one at a time, or delete saved copies in Settings.`
    : SAVE_FAILED_MESSAGE;
}
