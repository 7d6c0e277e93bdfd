import fc from 'fast-check';

import { BlockCache } from '../../../src/page/pdf/file/blockCache';
import { createRangeFile } from '../../../src/page/pdf/file/rangeFile';

function createContent(byteCount: number) {
  return Buffer.alloc(
    byteCount,
    Uint8Array.from({ length: 251 }, (_, index) => index),
  );
}

function openFile(content: Buffer<ArrayBuffer>) {
  const fetchRange = jest.fn(async (start: number, end: number) => content.subarray(start, end));
  const onInterruption = jest.fn();
  const file = createRangeFile(new BlockCache(content.length), fetchRange, {
    onProgress() {},
    onInterruption,
  });
  const countFetchedBytes = () =>
    fetchRange.mock.calls.reduce((sum, [start, end]) => sum + end - start, 0);
  return { file, fetchRange, onInterruption, countFetchedBytes };
}

afterEach(() => jest.useRealTimers());

it('answers overlapping reads with the right bytes', async () => {
  const content = createContent(1_500_001);
  const offset = fc.nat(content.length);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(offset, offset), { minLength: 1 }), async (pairs) => {
      const { file } = openFile(content);
      const ranges = pairs.map((pair) => [Math.min(...pair), Math.max(...pair)]);
      const results = await Promise.all(ranges.map(([start, end]) => file.read(start, end)));
      expect(
        results.every((bytes, index) => content.subarray(...ranges[index]).equals(bytes)),
      ).toBe(true);
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('fetches each byte once', async () => {
  const { file, countFetchedBytes } = openFile(createContent(3_000_001));
  await Promise.all([
    file.read(500_000, 500_100),
    file.read(490_000, 600_000),
    file.finishDownload(),
  ]);
  expect(countFetchedBytes()).toBe(3_000_001);
});

it('reads back the part of a large file that left the heap', async () => {
  const content = createContent(20_000_000);
  const { file } = openFile(content);
  await file.finishDownload();
  expect(content.subarray(15_000_000).equals(await file.read(15_000_000, 20_000_000))).toBe(true);
});

it('reports repeated failures, and the recovery', async () => {
  jest.useFakeTimers();
  const { file, fetchRange, onInterruption } = openFile(createContent(100));
  fetchRange
    .mockRejectedValueOnce(new Error('Offline'))
    .mockRejectedValueOnce(new Error('Offline'));
  await Promise.all([file.read(0, 10), jest.runAllTimersAsync()]);
  expect(onInterruption.mock.calls).toEqual([[true], [false]]);
});
