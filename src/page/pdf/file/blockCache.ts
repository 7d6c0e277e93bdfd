import { concatenateBytes, type Bytes } from './pdfFile';

/**
 * Before it shows anything, pdf.js reads the dictionary of every page of a flat page tree. Small
 * blocks keep that from downloading most of the file.
 */
export const BLOCK_BYTES = 4096;

/** Further bytes are kept in blobs, which do not count against the web view's memory limit. */
const MAX_HEAP_BYTES = 16 * 1024 * 1024;

interface Segment {
  start: number;
  end: number;
  data: Bytes | Blob;
}

interface Waiter {
  nextBlock: number;
  endBlock: number;
  resolve(): void;
}

async function readSegment({ start, data }: Segment, from: number, to: number): Promise<Bytes> {
  if (data instanceof Blob) {
    return new Uint8Array(await data.slice(from - start, to - start).arrayBuffer());
  }
  return data.subarray(from - start, to - start);
}

/** The parts of a file that have arrived. */
export class BlockCache {
  readonly blockCount: number;
  private readonly segmentsByBlock: (Segment | undefined)[];
  private readonly waiters = new Set<Waiter>();
  private storedByteCount = 0;

  constructor(readonly byteCount: number) {
    this.blockCount = Math.ceil(byteCount / BLOCK_BYTES);
    this.segmentsByBlock = new Array(this.blockCount);
  }

  getStoredFraction(): number {
    return this.storedByteCount / this.byteCount;
  }

  hasBlock(block: number): boolean {
    return this.segmentsByBlock[block] !== undefined;
  }

  /** Returns the first block from `startBlock` on that has not arrived, or `blockCount`. */
  findMissingBlock(startBlock: number): number {
    let block = startBlock;
    while (this.hasBlock(block)) block++;
    return block;
  }

  /** `bytes` must start at a block boundary, and end at one or at the end of the file. */
  storeBytes(start: number, bytes: Bytes): void {
    const end = start + bytes.length;
    this.storedByteCount += bytes.length;
    const data = this.storedByteCount > MAX_HEAP_BYTES ? new Blob([bytes]) : bytes;
    this.segmentsByBlock.fill(
      { start, end, data },
      start / BLOCK_BYTES,
      Math.ceil(end / BLOCK_BYTES),
    );
    for (const waiter of this.waiters) this.advanceWaiter(waiter);
  }

  waitForBytes(start: number, end: number): Promise<void> {
    return new Promise((resolve) => {
      const nextBlock = Math.floor(start / BLOCK_BYTES);
      const waiter = { nextBlock, endBlock: Math.ceil(end / BLOCK_BYTES), resolve };
      this.waiters.add(waiter);
      this.advanceWaiter(waiter);
    });
  }

  async readBytes(start: number, end: number): Promise<Bytes> {
    await this.waitForBytes(start, end);
    const chunks: Promise<Bytes>[] = [];
    for (let offset = start; offset < end;) {
      const segment = this.segmentsByBlock[Math.floor(offset / BLOCK_BYTES)]!;
      chunks.push(readSegment(segment, offset, Math.min(end, segment.end)));
      offset = segment.end;
    }
    return concatenateBytes(await Promise.all(chunks));
  }

  private advanceWaiter(waiter: Waiter): void {
    while (waiter.nextBlock < waiter.endBlock && this.hasBlock(waiter.nextBlock))
      waiter.nextBlock++;
    if (waiter.nextBlock < waiter.endBlock) return;
    this.waiters.delete(waiter);
    waiter.resolve();
  }
}
