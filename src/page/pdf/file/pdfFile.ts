import type { PdfFailureReason } from '../../../protocol/pdfViewer';

export type Bytes = Uint8Array<ArrayBuffer>;

export type BodyReader = ReadableStreamDefaultReader<Bytes>;

/** Random access to the open file, wherever it comes from. */
export interface PdfFile {
  byteCount: number;
  /** Waits for as long as the bytes take to arrive. Returns a copy that the caller may transfer. */
  read(start: number, end: number): Promise<Bytes>;
  /** Fetches what has not been read yet. Resolves once reading no longer needs the network. */
  finishDownload(): Promise<void>;
}

export interface NamedPdfFile extends PdfFile {
  /** The title of a document that states none. */
  name: string;
  /** Where redirects ended. Null for an archive file. */
  url: string | null;
}

export interface TransferObserver {
  /** `progress` is the fraction of the file that has arrived. */
  onProgress(progress: number): void;
  onInterruption(isInterrupted: boolean): void;
}

export class PdfOpenError extends Error {
  constructor(readonly reason: PdfFailureReason) {
    super(`The file cannot be opened: ${reason}`);
  }
}

export function concatenateBytes(chunks: Uint8Array[]): Bytes {
  const bytes = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
