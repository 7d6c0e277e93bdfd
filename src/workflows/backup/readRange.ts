import { ImportRefusedError } from '../../lib/backup/errors';
import type { FileReader } from '../../services/files';

/** Reads exactly `byteCount` bytes of a file that is being imported, or refuses the import. */
export async function readRange(
  file: FileReader,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  if (offset + byteCount > file.byteCount) throw new ImportRefusedError('damaged');
  const bytes = await file.read(offset, byteCount).catch(() => null);
  if (bytes?.length !== byteCount) throw new ImportRefusedError('unreadable');
  return bytes;
}
