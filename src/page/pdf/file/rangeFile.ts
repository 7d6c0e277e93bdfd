import { BLOCK_BYTES, type BlockCache } from './blockCache';
import type { Bytes, PdfFile, TransferObserver } from './pdfFile';

/** Browsers open this many connections to an HTTP/1.1 host. */
const MAX_REQUEST_COUNT = 6;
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

  function findEndBlock(firstBlock: number, minBlockCount: number): number {
    let endBlock = firstBlock + 1;
    for (let block = endBlock; block < firstBlock + MAX_REQUEST_BLOCKS; block++) {
      if (!isMissing(block) || block > endBlock + MAX_MERGED_GAP_BLOCKS) break;
      if (queuedBlocks.has(block) || block < firstBlock + minBlockCount) endBlock = block + 1;
    }
    return endBlock;
  }

  async function requestBlocks(firstBlock: number, minBlockCount: number): Promise<void> {
    const endBlock = findEndBlock(firstBlock, minBlockCount);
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
    while (cache.hasBlock(downloadBlock)) downloadBlock++;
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
