import { readResource } from '../appBridge';
import { BlockCache } from './blockCache';
import type { PdfFile, TransferObserver } from './pdfFile';
import { createRangeFile } from './rangeFile';

/** Opens a saved copy or a file from the device. Only the parts that are read cross the bridge. */
export function openArchiveFile(byteCount: number, observer: TransferObserver): PdfFile {
  const file = createRangeFile(
    new BlockCache(byteCount),
    (start, end) => readResource({ kind: 'file', offset: start, length: end - start }),
    observer,
  );
  return { ...file, finishDownload: () => Promise.resolve() };
}
