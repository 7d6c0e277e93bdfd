import { buf as computeCrc } from 'crc-32';
import { Inflate } from 'fflate';

import { ImportRefusedError } from '../../../lib/backup/errors';
import type { FileReader } from '../../../services/files';
import { readRange } from '../readRange';
import { CHUNK_BYTES, DEFLATED, STORED } from './constants';
import { readDataOffset, type ZipEntry } from './zipDirectory';

/** Deflate expands at most 1,032 times, so one chunk unpacks to at most 34 MB. */
const DEFLATED_CHUNK_BYTES = 32 * 1024;
/** `Inflate` buffers any input after the final block. A valid block needs at most 64 KiB. */
const MAX_BUFFERED_BYTES = 128 * 1024;

type ChunkDecoder = (chunk: Uint8Array, isFinal: boolean) => Uint8Array[];

function createInflater(): ChunkDecoder {
  const outputChunks: Uint8Array[] = [];
  let bufferedByteCount = 0;
  const inflate = new Inflate((chunk) => {
    outputChunks.push(chunk);
    if (chunk.length > 0) bufferedByteCount = 0;
  });

  return (chunk, isFinal) => {
    bufferedByteCount += chunk.length;
    if (bufferedByteCount > MAX_BUFFERED_BYTES) throw new ImportRefusedError('damaged');
    try {
      inflate.push(chunk, isFinal);
    } catch {
      throw new ImportRefusedError('damaged');
    }
    return outputChunks.splice(0);
  };
}

/**
 * Passes the unpacked data of `entry` to `consumeChunk`, never more than its declared size. The
 * chunks are valid only if the call resolves, because the CRC is checked after the last one.
 */
export async function streamZipEntry(
  file: FileReader,
  entry: ZipEntry,
  consumeChunk: (chunk: Uint8Array) => Promise<void> | void,
): Promise<void> {
  const isDeflated = entry.compression === DEFLATED;
  if (!isDeflated && entry.compression !== STORED) throw new ImportRefusedError('damaged');
  const decodeChunk: ChunkDecoder = isDeflated ? createInflater() : (chunk) => [chunk];
  const maxChunkBytes = isDeflated ? DEFLATED_CHUNK_BYTES : CHUNK_BYTES;
  const startOffset = await readDataOffset(file, entry);
  const endOffset = startOffset + entry.packedByteCount;

  let crc = 0;
  let unpackedByteCount = 0;
  for (let offset = startOffset; offset < endOffset; offset += maxChunkBytes) {
    const packedChunk = await readRange(file, offset, Math.min(maxChunkBytes, endOffset - offset));
    for (const chunk of decodeChunk(packedChunk, offset + maxChunkBytes >= endOffset)) {
      unpackedByteCount += chunk.length;
      if (unpackedByteCount > entry.unpackedByteCount) throw new ImportRefusedError('damaged');
      crc = computeCrc(chunk, crc);
      await consumeChunk(chunk);
    }
  }
  if (unpackedByteCount !== entry.unpackedByteCount || crc !== entry.crc) {
    throw new ImportRefusedError('damaged');
  }
}

/** Allocates the declared size of `entry`, which the caller must have checked. */
export async function readZipEntry(file: FileReader, entry: ZipEntry): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.unpackedByteCount);
  let offset = 0;
  await streamZipEntry(file, entry, (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  return bytes;
}
