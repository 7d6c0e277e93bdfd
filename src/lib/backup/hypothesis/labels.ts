import { MAX_QUOTE_LENGTH, MAX_TITLE_LENGTH } from '../../../protocol/constants';
import { MAX_ANNOTATION_LENGTH } from '../../models/capture';
import { formatNumber } from '../../numbers';
import type { ChangeReason, SkipReason } from './convertAnnotation';

export const NOTICE_LABELS: Record<SkipReason | ChangeReason, string> = {
  malformed: "Couldn't be read",
  reply: 'A reply, with no quote of its own',
  noQuote: 'No quote',
  noWebUrl: 'No web address',
  invalidDate: 'No readable date',
  quoteTooLong: `Quote over ${formatNumber(MAX_QUOTE_LENGTH)} characters`,
  noteTooLong: `Note over ${formatNumber(MAX_ANNOTATION_LENGTH)} characters`,
  tagsOmitted: "Tags left out: they don't fit after the note",
  titleShortened: `Title shortened to ${MAX_TITLE_LENGTH} characters`,
};
