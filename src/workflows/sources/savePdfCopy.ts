import { toByteArray } from 'base64-js';

import type { Capture } from '../../lib/models/capture';
import { MAX_PDF_BYTES, type SavedCopy } from '../../lib/models/savedCopy';
import type { PageConnection } from '../../lib/pageChannel/connection';
import type { FileReader, FileStore } from '../../services/files';
import { copyBytes, haveEqualBytes } from '../pdf/fileBytes';
import { storeCopy, type CopyServices } from './copyFiles';

/** An open PDF cannot change, so its bytes are compared or copied once per connection. */
const copyIdsByConnection = new WeakMap<PageConnection, string>();

async function openViewerFile(connection: PageConnection): Promise<FileReader> {
  const { totalBytes } = await connection.sendRequest('readPdfChunk', { offset: 0, length: 1 });
  if (totalBytes > MAX_PDF_BYTES) {
    throw new Error(`The PDF has ${totalBytes} bytes; the limit is ${MAX_PDF_BYTES}`);
  }
  return {
    byteCount: totalBytes,
    async read(offset, length) {
      const { base64 } = await connection.sendRequest('readPdfChunk', { offset, length });
      const bytes = toByteArray(base64);
      if (bytes.length !== Math.min(length, totalBytes - offset)) {
        throw new Error(`readPdfChunk returned ${bytes.length} bytes at offset ${offset}`);
      }
      return bytes;
    },
  };
}

async function findIdenticalCopy(
  archive: FileStore,
  copies: SavedCopy[],
  viewerFile: FileReader,
): Promise<SavedCopy | null> {
  for (const copy of copies) {
    // An unreadable file is not evidence, so it must not prevent a new copy.
    const savedFile = await archive.openFile(copy.fileId).catch(() => null);
    if (savedFile && (await haveEqualBytes(savedFile, viewerFile))) return copy;
  }
  return null;
}

function storePdf(services: CopyServices, capture: Capture, file: FileReader): Promise<SavedCopy> {
  return storeCopy(services, capture, {
    format: 'pdf',
    byteCount: file.byteCount,
    writeBytes: (writer) => copyBytes(file, writer),
  });
}

/** Links `capture` to a copy with the bytes of the open PDF, and makes one when there is none. */
export async function savePdfCopy(
  services: CopyServices,
  connection: PageConnection,
  capture: Capture,
): Promise<void> {
  const { repository, archive } = services;
  const copies = await repository.listSavedCopies(capture.workspaceId, capture.pageUrl);
  const knownCopy = copies.find(({ id }) => id === copyIdsByConnection.get(connection));
  if (knownCopy) return repository.linkSavedCopy(knownCopy.id, [capture.id]);

  const viewerFile = await openViewerFile(connection);
  const identicalCopy = await findIdenticalCopy(archive, copies, viewerFile);
  if (identicalCopy) await repository.linkSavedCopy(identicalCopy.id, [capture.id]);
  const copy = identicalCopy ?? (await storePdf(services, capture, viewerFile));
  copyIdsByConnection.set(connection, copy.id);
}
