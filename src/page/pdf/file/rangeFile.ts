import { BLOCK_BYTES, type BlockCache } from './blockCache';
import type { Bytes, PdfFile, TransferObserver } from './pdfFile';

/** More than an HTTP/1.1 host accepts at once, so that its connections are never idle. */
const MAX_REQUEST_COUNT = 16;
const MAX_REQUEST_BLOCKS = 256;
/** A lone read is extended to this many blocks, because the next one usually follows it. */
const READ_AHEAD_BLOCKS = 16;
/** Fetching this many unneeded blocks between two reads is quicker than another round trip. */
const MAX_MERGED_GAP_BLOCKS = 3;

/** The delay before each retry. The last one repeats. */
const RETRY_DELAYS_MS = [200, 2000, 5000, 10_000];

export type RangeFetcher = (start: number, end: number) => Promise<Bytes>;

/** A file whose missing blocks are fetched on demand, with nearby reads merged into one request. */
export function createRangeFile(
  cache: BlockCache,
  fetchRange: RangeFetcher,
  observer: TransferObserver,
): PdfFile {
  const queuedBlocks = new Set<number>();
  const requestedBlocks = new Set<number>();
  let requestCount = 0;
  /** The block from which the background download continues; the end until it has started. */
  let downloadBlock = cache.blockCount;

  function isMissing(block: number): boolean {
    return block < cache.blockCount && !cache.hasBlock(block) && !requestedBlocks.has(block);
  }

  /** pdf.js cannot be told that a read has failed, so it is repeated until it succeeds. */
  async function fetchWithRetries(start: number, end: number): Promise<Bytes> {
    for (let failureCount = 0; ; failureCount++) {
      const bytes = await fetchRange(start, end).catch(() => null);
      if (bytes?.length === end - start) {
        if (failureCount > 1) observer.onInterruption(false);
        return bytes;
      }
      if (failureCount > 0) observer.onInterruption(true);
      const delayMs = RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length - 1)];
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }

  /** Returns the furthest block, less than `maxDistance` from `origin`, that is worth merging with it. */
  function findMergedEdge(
    origin: number,
    step: 1 | -1,
    minDistance: number,
    maxDistance: number,
  ): number {
    let edgeDistance = 0;
    for (let distance = 1; distance < maxDistance; distance++) {
      const block = origin + step * distance;
      if (!isMissing(block) || distance > edgeDistance + 1 + MAX_MERGED_GAP_BLOCKS) break;
      if (queuedBlocks.has(block) || distance < minDistance) edgeDistance = distance;
    }
    return origin + step * edgeDistance;
  }

  async function requestBlocks(origin: number, minBlockCount: number): Promise<void> {
    const endBlock = findMergedEdge(origin, 1, minBlockCount, MAX_REQUEST_BLOCKS) + 1;
    // pdf.js asks for the pages of a flat page tree from the last to the first.
    const firstBlock = findMergedEdge(origin, -1, 0, MAX_REQUEST_BLOCKS - (endBlock - origin));
    for (let block = firstBlock; block < endBlock; block++) {
      queuedBlocks.delete(block);
      requestedBlocks.add(block);
    }
    const start = firstBlock * BLOCK_BYTES;
    const end = Math.min(endBlock * BLOCK_BYTES, cache.byteCount);
    requestCount++;
    cache.storeBytes(start, await fetchWithRetries(start, end));
    requestCount--;
    observer.onProgress(cache.getStoredFraction());
    startRequests();
  }

  function startRequests(): void {
    for (const block of queuedBlocks) {
      if (requestCount >= MAX_REQUEST_COUNT) return;
      void requestBlocks(block, requestCount === 0 ? READ_AHEAD_BLOCKS : 1);
    }
    if (requestCount > 0) return;
    downloadBlock = cache.findMissingBlock(downloadBlock);
    if (isMissing(downloadBlock)) void requestBlocks(downloadBlock, MAX_REQUEST_BLOCKS);
  }

  return {
    byteCount: cache.byteCount,

    read(start, end) {
      for (let block = Math.floor(start / BLOCK_BYTES); block * BLOCK_BYTES < end; block++) {
        if (isMissing(block)) queuedBlocks.add(block);
      }
      startRequests();
      return cache.readBytes(start, end);
    },

    finishDownload() {
      downloadBlock = 0;
      startRequests();
      return cache.waitForBytes(0, cache.byteCount);
    },
  };
}
