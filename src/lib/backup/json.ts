import { ImportRefusedError, type RefusalReason } from './errors';

/** Parses UTF-8 JSON with an optional byte-order mark, or refuses the import for `reason`. */
export function parseJsonBytes(bytes: Uint8Array, reason: RefusalReason): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new ImportRefusedError(reason);
  }
}
