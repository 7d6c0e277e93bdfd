import { buf as computeCrc } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import { BackupTooLargeError } from '../../../lib/backup/errors';
import { getMaxEntryBytes, MAX_BACKUP_BYTES, MAX_ENTRY_COUNT } from '../../../lib/backup/format';
import type { FileReader, FileWriter } from '../../../services/files';
import { CHUNK_BYTES, STORED } from './constants';

/** Each method rejects with `BackupTooLargeError` rather than exceed a limit of the format. */
export interface ZipWriter {
  addText(path: string, text: string): Promise<void>;
  /** Awaits `onChunk` after each chunk. */
  addFile(
    path: string,
    file: FileReader,
    onChunk: (byteCount: number) => Promise<void>,
  ): Promise<void>;
  /** Writes the central directory and returns the size of the zip file in bytes. */
  finish(): Promise<number>;
}

/** Entries are stored uncompressed: without a JIT, deflating takes most of a backup's time. */
export function createZipWriter(output: FileWriter): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let zipError: Error | null = null;
  let entryCount = 0;
  let unpackedByteCount = 0;
  let writtenByteCount = 0;

  const zip = new Zip((error, chunk) => {
    if (error) zipError = error;
    else pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    if (zipError) throw zipError;
    for (const chunk of pendingChunks.splice(0)) {
      writtenByteCount += chunk.length;
      if (writtenByteCount > MAX_BACKUP_BYTES) {
        throw new BackupTooLargeError(`Zip file exceeds ${MAX_BACKUP_BYTES} bytes`);
      }
      if (chunk.length > 0) await output.append(chunk);
    }
  }

  function startEntry(path: string, byteCount: number): ZipInputFile {
    entryCount += 1;
    unpackedByteCount += byteCount;
    if (
      entryCount > MAX_ENTRY_COUNT ||
      unpackedByteCount > MAX_BACKUP_BYTES ||
      byteCount > getMaxEntryBytes(path)
    ) {
      throw new BackupTooLargeError(`Entry ${entryCount} (${byteCount} bytes) exceeds a limit`);
    }
    const entry: ZipInputFile = { filename: path, size: byteCount, crc: 0, compression: STORED };
    zip.add(entry);
    return entry;
  }

  async function writeData(entry: ZipInputFile, data: Uint8Array, isFinal: boolean): Promise<void> {
    entry.ondata?.(null, data as Uint8Array<ArrayBuffer>, isFinal);
    await flushChunks();
  }

  return {
    async addText(path, text) {
      const bytes = new TextEncoder().encode(text);
      const entry = startEntry(path, bytes.length);
      entry.crc = computeCrc(bytes);
      await writeData(entry, bytes, true);
    },

    async addFile(path, file, onChunk) {
      const entry = startEntry(path, file.byteCount);
      for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTES) {
        const chunk = await file.read(offset, CHUNK_BYTES);
        entry.crc = computeCrc(chunk, entry.crc);
        await writeData(entry, chunk, false);
        await onChunk(chunk.length);
      }
      await writeData(entry, new Uint8Array(0), true);
    },

    async finish() {
      zip.end();
      await flushChunks();
      return writtenByteCount;
    },
  };
}
