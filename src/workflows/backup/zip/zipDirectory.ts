// fflate's streaming `Unzip` finds the end of an entry by scanning for signatures, which a stored
// PDF can contain, and it checks neither CRCs nor the central directory. Its `unzip` needs the whole
// file in memory. Entries are therefore located here. Offsets follow section 4.3 of PKWARE's APPNOTE.
import { ImportRefusedError } from '../../../lib/backup/errors';
import { MAX_ENTRY_COUNT } from '../../../lib/backup/format';
import type { FileReader } from '../../../services/files';
import { readRange } from '../readRange';

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = MAX_ENTRY_COUNT * 256;

export interface ZipEntry {
  path: string;
  compression: number;
  /** Signed, as `crc-32` returns it. */
  crc: number;
  packedByteCount: number;
  unpackedByteCount: number;
  headerOffset: number;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Returns the path of the first entry, or null when `head` is not the start of a zip file. */
export function parseFirstEntryPath(head: Uint8Array): string | null {
  if (head.length < LOCAL_HEADER.byteCount) return null;
  const header = createView(head);
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature) return null;
  const pathEnd = LOCAL_HEADER.byteCount + header.getUint16(26, true);
  return new TextDecoder().decode(head.subarray(LOCAL_HEADER.byteCount, pathEnd));
}

async function readEndRecord(file: FileReader): Promise<DataView> {
  const tailByteCount = Math.min(file.byteCount, END_RECORD.byteCount + MAX_COMMENT_BYTES);
  const tail = await readRange(file, file.byteCount - tailByteCount, tailByteCount);
  const view = createView(tail);
  for (let offset = tail.length - END_RECORD.byteCount; offset >= 0; offset--) {
    if (view.getUint32(offset, true) === END_RECORD.signature) {
      const record = createView(tail.subarray(offset));
      const directoryEnd = record.getUint32(16, true) + record.getUint32(12, true);
      // The end record of a zip inside a stored file has offsets relative to that zip.
      if (directoryEnd === file.byteCount - tailByteCount + offset) return record;
    }
  }
  throw new ImportRefusedError('truncated');
}

function parseCentralHeaders(directory: Uint8Array, entryCount: number): ZipEntry[] {
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let remainingBytes = directory;
  while (entries.length < entryCount) {
    const header = createView(remainingBytes);
    if (
      header.byteLength < CENTRAL_HEADER.byteCount ||
      header.getUint32(0, true) !== CENTRAL_HEADER.signature
    ) {
      throw new ImportRefusedError('damaged');
    }
    const pathEnd = CENTRAL_HEADER.byteCount + header.getUint16(28, true);
    entries.push({
      path: decoder.decode(remainingBytes.subarray(CENTRAL_HEADER.byteCount, pathEnd)),
      compression: header.getUint16(10, true),
      crc: header.getInt32(16, true),
      packedByteCount: header.getUint32(20, true),
      unpackedByteCount: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    });
    const extraAndCommentByteCount = header.getUint16(30, true) + header.getUint16(32, true);
    remainingBytes = remainingBytes.subarray(pathEnd + extraAndCommentByteCount);
  }
  return entries;
}

export async function readZipEntries(file: FileReader): Promise<ZipEntry[]> {
  const endRecord = await readEndRecord(file);
  const entryCount = endRecord.getUint16(10, true);
  const directoryByteCount = endRecord.getUint32(12, true);
  if (entryCount > MAX_ENTRY_COUNT || directoryByteCount > MAX_DIRECTORY_BYTES) {
    throw new ImportRefusedError('tooManyEntries');
  }
  const directory = await readRange(file, endRecord.getUint32(16, true), directoryByteCount);
  return parseCentralHeaders(directory, entryCount);
}

export async function readDataOffset(file: FileReader, entry: ZipEntry): Promise<number> {
  const header = createView(await readRange(file, entry.headerOffset, LOCAL_HEADER.byteCount));
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature) throw new ImportRefusedError('damaged');
  const pathAndExtraByteCount = header.getUint16(26, true) + header.getUint16(28, true);
  return entry.headerOffset + LOCAL_HEADER.byteCount + pathAndExtraByteCount;
}
