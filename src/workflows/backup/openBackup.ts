import { ImportRefusedError } from '../../lib/backup/errors';
import {
  getMaxEntryBytes,
  getPartPath,
  MANIFEST_PATH,
  MAX_BACKUP_BYTES,
  parseManifest,
  RECORD_KINDS,
  type Manifest,
  type RecordKind,
} from '../../lib/backup/format';
import { createBatchParser } from '../../lib/backup/batchParser';
import { parseJsonBytes } from '../../lib/backup/json';
import type { RecordBatch } from '../../lib/models/recordBatch';
import type { FileReader } from '../../services/files';
import { readZipEntries, type ZipEntry } from './zip/zipDirectory';
import { readZipEntry } from './zip/zipEntryData';

export interface Backup {
  file: FileReader;
  manifest: Manifest;
  entriesByPath: Map<string, ZipEntry>;
}

export function sumUnpackedBytes(entries: ZipEntry[]): number {
  return entries.reduce((total, entry) => total + entry.unpackedByteCount, 0);
}

function checkEntrySize({ path, unpackedByteCount }: ZipEntry): void {
  if (unpackedByteCount > getMaxEntryBytes(path)) throw new ImportRefusedError('entryTooLarge');
}

async function readJsonEntry(file: FileReader, entry: ZipEntry): Promise<unknown> {
  return parseJsonBytes(await readZipEntry(file, entry), 'damaged');
}

/** Reads the directory and the manifest of a backup, and checks its version and declared sizes. */
export async function openBackup(file: FileReader): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new ImportRefusedError('fileTooLarge');
  const entries = await readZipEntries(file);
  // Entries that overlap would make a small file take a long time to read.
  const packedByteCount = entries.reduce((total, entry) => total + entry.packedByteCount, 0);
  if (packedByteCount > file.byteCount) throw new ImportRefusedError('damaged');
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));

  const manifestEntry = entriesByPath.get(MANIFEST_PATH);
  if (!manifestEntry) throw new ImportRefusedError('damaged');
  checkEntrySize(manifestEntry);
  const manifest = parseManifest(await readJsonEntry(file, manifestEntry));

  if (sumUnpackedBytes(entries) > MAX_BACKUP_BYTES) {
    throw new ImportRefusedError('unpackedTooLarge');
  }
  entries.forEach(checkEntrySize);
  return { file, manifest, entriesByPath };
}

export function listPartEntries({ entriesByPath }: Backup, kind: RecordKind): ZipEntry[] {
  const entries: ZipEntry[] = [];
  for (;;) {
    const entry = entriesByPath.get(getPartPath(kind, entries.length + 1));
    if (!entry) return entries;
    entries.push(entry);
  }
}

/** Passes the validated batches of every kind up to and including `lastKind` to `consumeBatch`. */
export async function readBatches(
  backup: Backup,
  lastKind: RecordKind,
  consumeBatch: (batch: RecordBatch, entry: ZipEntry) => Promise<void> | void,
): Promise<void> {
  const parseBatch = createBatchParser();
  for (const kind of RECORD_KINDS) {
    let recordCount = 0;
    for (const entry of listPartEntries(backup, kind)) {
      const batch = parseBatch(kind, await readJsonEntry(backup.file, entry));
      recordCount += batch.records.length;
      await consumeBatch(batch, entry);
    }
    if (recordCount !== backup.manifest.recordCounts[kind]) throw new ImportRefusedError('damaged');
    if (kind === lastKind) return;
  }
}
