// The first request asks for the whole file, so that a one-time link needs no other. It is cancelled
// only once the server has answered a range request for the same file.
import { BLOCK_BYTES, BlockCache } from './blockCache';
import { getByteCount, requestRange } from './httpRequests';
import {
  concatenateBytes,
  type BodyReader,
  type Bytes,
  type PdfFile,
  type TransferObserver,
} from './pdfFile';
import { createRangeFile } from './rangeFile';

/** A smaller file arrives sooner than the round trips of several range requests. */
const MIN_RANGED_FILE_BYTES = 1024 * 1024;
/** The end of a file holds its cross-reference table, which is read first. */
const TAIL_BLOCKS = 16;

/** Stores a body that starts at `startOffset`. Resolves when it ends or `reader` is cancelled. */
async function streamIntoCache(
  {
    reader,
    startOffset,
    firstBytes,
  }: { reader: BodyReader; startOffset: number; firstBytes: Bytes },
  cache: BlockCache,
  observer: TransferObserver,
): Promise<void> {
  let offset = startOffset;
  let pendingBytes = firstBytes;
  for (;;) {
    const isLastChunk = offset + pendingBytes.length >= cache.byteCount;
    const length = pendingBytes.length - (isLastChunk ? 0 : pendingBytes.length % BLOCK_BYTES);
    cache.storeBytes(offset, pendingBytes.subarray(0, length));
    offset += length;
    observer.onProgress(offset / cache.byteCount);
    const { done, value } = await reader.read();
    if (done || isLastChunk) return;
    pendingBytes = concatenateBytes([pendingBytes.subarray(length), value]);
  }
}

/** Rejects when the server does not answer a range request. */
async function openRangedFile(
  response: Response,
  cache: BlockCache,
  observer: TransferObserver,
): Promise<PdfFile> {
  async function fetchRange(start: number, end: number): Promise<Bytes> {
    return new Uint8Array(await (await requestRange(response, start, end)).arrayBuffer());
  }

  /** One request for all that remains outlives a signed URL, which many small ones would not. */
  async function streamRemainder(): Promise<void> {
    const startOffset = cache.findMissingBlock(0) * BLOCK_BYTES;
    if (startOffset >= cache.byteCount) return;
    const { body } = await requestRange(response, startOffset, cache.byteCount);
    await streamIntoCache(
      { reader: body!.getReader(), startOffset, firstBytes: new Uint8Array() },
      cache,
      observer,
    );
  }

  const tailStart = (cache.blockCount - TAIL_BLOCKS) * BLOCK_BYTES;
  cache.storeBytes(tailStart, await fetchRange(tailStart, cache.byteCount));
  const file = createRangeFile(cache, fetchRange, observer);
  return { ...file, finishDownload: () => streamRemainder().catch(file.finishDownload) };
}

/** Opens a response that declares its length. `firstBytes` have been taken from `reader`. */
export function openSizedFile(
  response: Response,
  reader: BodyReader,
  firstBytes: Bytes,
  observer: TransferObserver,
): PdfFile {
  const byteCount = getByteCount(response);
  const cache = new BlockCache(byteCount);
  const streamedFile: PdfFile = {
    byteCount,
    read: (start, end) => cache.readBytes(start, end),
    finishDownload: () => cache.waitForBytes(0, byteCount),
  };
  streamIntoCache({ reader, startOffset: 0, firstBytes }, cache, observer).catch(() =>
    observer.onInterruption(true),
  );
  const offersRanges = response.headers.get('accept-ranges') === 'bytes';
  if (!offersRanges || byteCount < MIN_RANGED_FILE_BYTES) return streamedFile;

  const chosenFile = openRangedFile(response, cache, observer)
    .then(async (rangedFile) => {
      await reader.cancel();
      return rangedFile;
    })
    .catch(() => streamedFile);
  return {
    byteCount,
    async read(start, end) {
      // A server that allows one connection answers the range request only after the first one.
      const arrival = cache.waitForBytes(start, end).then(() => streamedFile);
      return (await Promise.race([chosenFile, arrival])).read(start, end);
    },
    finishDownload: async () => (await chosenFile).finishDownload(),
  };
}
