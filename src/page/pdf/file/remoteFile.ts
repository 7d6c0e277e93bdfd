// The first request asks for the whole file, so that a one-time link needs no other. It is cancelled
// only once the server has answered a range request for the same file.
import { parse as parseContentDisposition } from 'content-disposition';

import { decodePathSegment } from '../../../lib/urls';
import { hasPdfHeader, PDF_HEADER_SEARCH_BYTES } from '../../../protocol/pdfConstants';
import { BLOCK_BYTES, BlockCache } from './blockCache';
import {
  concatenateBytes,
  PdfOpenError,
  type Bytes,
  type NamedPdfFile,
  type PdfFile,
  type TransferObserver,
} from './pdfFile';
import { createRangeFile, type RangeFetcher } from './rangeFile';

/** A smaller file arrives sooner than the round trips of several range requests. */
const MIN_RANGED_FILE_BYTES = 512 * 1024;
/** The end of a file holds its cross-reference table, which is read first. */
const TAIL_BLOCKS = 16;

const REQUEST_OPTIONS: RequestInit = {
  mode: 'same-origin',
  credentials: 'same-origin',
  // Chromium makes a request wait while another one writes the same URL to its cache.
  cache: 'no-store',
};

type BodyReader = ReadableStreamDefaultReader<Bytes>;

async function readFirstBytes(reader: BodyReader): Promise<Bytes> {
  let bytes = new Uint8Array();
  while (bytes.length < PDF_HEADER_SEARCH_BYTES) {
    const { done, value } = await reader.read();
    if (done) break;
    bytes = concatenateBytes([bytes, value]);
  }
  return bytes;
}

/** Returns 0 when the length is unknown. That of a compressed body is not the file's. */
function getByteCount({ headers }: Response): number {
  const isEncoded = (headers.get('content-encoding') ?? 'identity') !== 'identity';
  return isEncoded ? 0 : Number(headers.get('content-length')) || 0;
}

function getFileName({ headers, url }: Response): string {
  const { parameters } = parseContentDisposition(headers.get('content-disposition') ?? 'inline');
  const { host, pathname } = new URL(url);
  const name = parameters.filename || pathname.split('/').filter(Boolean).at(-1) || host;
  // Servers also send names as raw or percent-encoded UTF-8, and headers are decoded as Latin-1.
  const escapedName = name.replace(/[-ÿ]/g, (byte) => `%${byte.charCodeAt(0).toString(16)}`);
  const decodedName = decodePathSegment(escapedName);
  return decodedName === escapedName ? name : decodedName;
}

function createRangeFetcher({ url, headers }: Response, byteCount: number): RangeFetcher {
  return async (start, end) => {
    const range = `${start}-${end - 1}`;
    const response = await fetch(url, { ...REQUEST_OPTIONS, headers: { range: `bytes=${range}` } });
    const isSameFile =
      response.headers.get('content-range') === `bytes ${range}/${byteCount}` &&
      response.headers.get('etag') === headers.get('etag');
    if (response.status === 206 && isSameFile) return new Uint8Array(await response.arrayBuffer());
    await response.body?.cancel();
    throw new Error(`Status ${response.status} does not carry bytes ${range} of the open file`);
  };
}

async function downloadUnsizedFile(
  reader: BodyReader,
  firstBytes: Bytes,
  maxByteCount: number,
): Promise<PdfFile> {
  const parts: Blob[] = [];
  let byteCount = 0;
  for (let chunk: Bytes | undefined = firstBytes; chunk; chunk = (await reader.read()).value) {
    byteCount += chunk.length;
    if (byteCount > maxByteCount) throw new PdfOpenError('tooLarge');
    parts.push(new Blob([chunk]));
  }
  const blob = new Blob(parts);
  return {
    byteCount,
    read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
    finishDownload: () => Promise.resolve(),
  };
}

/** Resolves when the body ends or `reader` is cancelled. */
async function streamIntoCache(
  reader: BodyReader,
  firstBytes: Bytes,
  cache: BlockCache,
  observer: TransferObserver,
): Promise<void> {
  let offset = 0;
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

function openSizedFile(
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
  streamIntoCache(reader, firstBytes, cache, observer).catch(() => observer.onInterruption(true));
  const offersRanges = response.headers.get('accept-ranges') === 'bytes';
  if (!offersRanges || byteCount < MIN_RANGED_FILE_BYTES) return streamedFile;

  async function switchToRanges(): Promise<PdfFile> {
    const fetchRange = createRangeFetcher(response, byteCount);
    const tailStart = (cache.blockCount - TAIL_BLOCKS) * BLOCK_BYTES;
    cache.storeBytes(tailStart, await fetchRange(tailStart, byteCount));
    await reader.cancel();
    return createRangeFile(cache, fetchRange, observer);
  }

  const chosenFile = switchToRanges().catch(() => streamedFile);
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

/** Rejects with `PdfOpenError`. */
export async function openRemoteFile(
  url: string,
  maxByteCount: number,
  observer: TransferObserver,
): Promise<NamedPdfFile> {
  // A redirect to another origin and a network failure reject alike. A page load tells them apart.
  const response = await fetch(url, REQUEST_OPTIONS).catch(() => null);
  const reader = response?.body?.getReader();
  if (!response || !reader) throw new PdfOpenError('notPdf');
  try {
    if (!response.ok) throw new PdfOpenError('notPdf');
    const firstBytes = await readFirstBytes(reader);
    if (!hasPdfHeader(firstBytes)) {
      const isDeclaredPdf = /^application\/pdf/i.test(response.headers.get('content-type') ?? '');
      throw new PdfOpenError(isDeclaredPdf ? 'damaged' : 'notPdf');
    }
    if (getByteCount(response) > maxByteCount) throw new PdfOpenError('tooLarge');
    const file = getByteCount(response)
      ? openSizedFile(response, reader, firstBytes, observer)
      : await downloadUnsizedFile(reader, firstBytes, maxByteCount);
    return { ...file, url: response.url, name: getFileName(response) };
  } catch (error) {
    reader.cancel().catch(() => {});
    throw error instanceof PdfOpenError ? error : new PdfOpenError('interrupted');
  }
}
