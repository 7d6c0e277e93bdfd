import dayjs from 'dayjs';

import { truncateText } from '../protocol/truncateText';

/** At three UTF-8 bytes per code unit, this keeps a whole file name under 255 bytes. */
const MAX_SLUG_LENGTH = 60;

function createSlug(name: string): string {
  const words = name
    .toLowerCase()
    .normalize('NFC')
    .match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu);
  return words ? truncateText(words.join('-'), MAX_SLUG_LENGTH).replace(/-$/, '') : 'workspace';
}

interface ExportFileName {
  /** A workspace name, or any other text. */
  name: string;
  /** What the file holds, such as `digest`. */
  kind: string;
  date: Date;
  extension: string;
}

/** Returns `<slug>-<kind>-YYYY-MM-DD.<extension>`, with the local date. */
export function createExportFileName({ name, kind, date, extension }: ExportFileName): string {
  return `${createSlug(name)}-${kind}-${dayjs(date).format('YYYY-MM-DD')}.${extension}`;
}
