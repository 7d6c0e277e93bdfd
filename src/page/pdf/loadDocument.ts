import {
  getDocument,
  GlobalWorkerOptions,
  PasswordResponses,
  PDFDataRangeTransport,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { addCommandListener, postPdfMessage, readResource } from './appBridge';
import { BLOCK_BYTES } from './file/blockCache';
import type { NamedPdfFile, PdfFile } from './file/pdfFile';

const ASSET_KINDS = { cMapUrl: 'cMap', standardFontDataUrl: 'font', wasmUrl: 'decoder' } as const;

class BundledAssetFactory {
  fetch({
    kind,
    filename,
  }: {
    kind: keyof typeof ASSET_KINDS;
    filename: string;
  }): Promise<Uint8Array> {
    return readResource({ kind: ASSET_KINDS[kind], name: filename });
  }
}

class FileTransport extends PDFDataRangeTransport {
  constructor(private readonly file: PdfFile) {
    super(file.byteCount, null);
  }

  override async requestDataRange(start: number, end: number): Promise<void> {
    this.onDataRange(start, await this.file.read(start, end));
  }
}

/** Stays pending while a locked file waits for its password. Rejects when the file is damaged. */
export function loadDocument(file: NamedPdfFile, worker: Worker): Promise<PDFDocumentProxy> {
  GlobalWorkerOptions.workerPort = worker;
  const task = getDocument({
    range: new FileTransport(file),
    rangeChunkSize: BLOCK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    docBaseUrl: file.url ?? undefined,
    BinaryDataFactory: BundledAssetFactory,
    useWorkerFetch: false,
    // Android has none of the standard fonts.
    useSystemFonts: false,
    verbosity: VerbosityLevel.ERRORS,
  });

  let submitPassword: ((password: string) => void) | undefined;
  addCommandListener('password', ({ password }) => submitPassword?.(password));
  task.onPassword = (callback: (password: string) => void, response: number): void => {
    submitPassword = callback;
    const wasIncorrect = response === PasswordResponses.INCORRECT_PASSWORD;
    postPdfMessage({ kind: 'pdfPassword', wasIncorrect });
  };
  return task.promise;
}
