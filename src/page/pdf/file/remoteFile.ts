import { parse as parseContentDisposition } from 'content-disposition';

import { hasPdfHeader, PDF_HEADER_SEARCH_BYTES } from '../../../protocol/pdfConstants';
import { getByteCount, requestFile } from './httpRequests';
import {
  concatenateBytes,
  PdfOpenError,
  type BodyReader,
  type Bytes,
  type NamedPdfFile,
  type PdfFile,
  type TransferObserver,
} from './pdfFile';
import { openSizedFile } from './sizedFile';

async function readFirstBytes(reader: BodyReader): Promise<Bytes> {
  let bytes = new Uint8Array();
  while (bytes.length < PDF_HEADER_SEARCH_BYTES) {
    const { done, value } = await reader.read();
    if (done) break;
    bytes = concatenateBytes([bytes, value]);
  }
  return bytes;
}

function getFileName({ headers, url }: Response): string {
  const { parameters } = parseContentDisposition(headers.get('content-disposition') ?? 'inline');
  const { host, pathname } = new URL(url);
  const name = parameters.filename || pathname.split('/').filter(Boolean).at(-1) || host;
  // Servers also send names as raw or percent-encoded UTF-8, and headers are decoded as Latin-1.
  const escapedName = name.replace(/[-ÿ]/g, (byte) => `%${byte.charCodeAt(0).toString(16)}`);
  try {
    return decodeURIComponent(escapedName);
  } catch {
    return name;
  }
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

/** Rejects with `PdfOpenError`. */
export async function openRemoteFile(
  url: string,
  maxByteCount: number,
  observer: TransferObserver,
): Promise<NamedPdfFile> {
  // A redirect to another origin and a network failure reject alike. A page load tells them apart.
  const response = await requestFile(url).catch(() => null);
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
