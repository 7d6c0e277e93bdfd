export type RefusalReason =
  | 'empty'
  | 'foreign'
  | 'truncated'
  | 'damaged'
  | 'invalidRecord'
  | 'newerFormat'
  | 'fileTooLarge'
  | 'unpackedTooLarge'
  | 'entryTooLarge'
  | 'tooManyEntries'
  | 'unreadable'
  | 'hypothesisTooLarge'
  | 'hypothesisMalformed';

/** A file cannot be imported. Nothing has been changed. */
export class ImportRefusedError extends Error {
  override name = 'ImportRefusedError';
  readonly reason: RefusalReason;
  /** The part of the file that caused the refusal, such as `captures: pageUrl`. */
  readonly location: string | undefined;

  constructor(reason: RefusalReason, location?: string) {
    super(`Import refused: ${reason}${location ? ` (${location})` : ''}`);
    this.reason = reason;
    this.location = location;
  }
}

/** The backup would exceed a limit that import enforces. */
export class BackupTooLargeError extends Error {
  override name = 'BackupTooLargeError';
}
