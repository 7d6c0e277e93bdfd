import { createYielder } from '../../lib/yielder';
import { MAX_PDF_READ_BYTES } from '../../protocol/pdfConstants';
import type { FileReader, FileWriter } from '../../services/files';

export async function haveEqualBytes(first: FileReader, second: FileReader): Promise<boolean> {
  if (first.byteCount !== second.byteCount) return false;
  const yieldIfDue = createYielder();
  for (let offset = 0; offset < first.byteCount; offset += MAX_PDF_READ_BYTES) {
    await yieldIfDue();
    const firstChunk = await first.read(offset, MAX_PDF_READ_BYTES);
    const secondChunk = await second.read(offset, MAX_PDF_READ_BYTES);
    for (let index = 0; index < firstChunk.length; index++) {
      if (firstChunk[index] !== secondChunk[index]) return false;
    }
  }
  return true;
}

export async function copyBytes(file: FileReader, writer: FileWriter): Promise<void> {
  const yieldIfDue = createYielder();
  for (let offset = 0; offset < file.byteCount; offset += MAX_PDF_READ_BYTES) {
    await yieldIfDue();
    await writer.append(await file.read(offset, MAX_PDF_READ_BYTES));
  }
}
