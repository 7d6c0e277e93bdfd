import * as v from 'valibot';

import type { RecordBatch } from '../models/recordBatch';
import { MAX_PDF_BYTES } from '../models/savedCopy';
import { ImportRefusedError } from './errors';

export const BACKUP_FORMAT_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/zip';

/** Applies to the zip file and to the sum of its unpacked entries. It is below the Zip64 range. */
export const MAX_BACKUP_BYTES = 4_000_000_000;
export const MAX_ENTRY_COUNT = 65_000;
export const MAX_JSON_ENTRY_BYTES = 16_000_000;

export const ROOT_DIRECTORY = 'ibid-backup/';
export const MANIFEST_PATH = `${ROOT_DIRECTORY}manifest.json`;
const FILES_DIRECTORY = `${ROOT_DIRECTORY}files/`;

export type RecordKind = RecordBatch['kind'];

/** In merge order: a record refers only to records of an earlier kind. */
export const RECORD_KINDS = [
  'workspaces',
  'savedCopies',
  'sources',
  'captures',
  'trail',
  'settings',
] as const satisfies RecordKind[];

export type RecordCounts = Record<RecordKind, number>;

/** `partNumber` starts at 1 for each kind. */
export function getPartPath(kind: RecordKind, partNumber: number): string {
  return `${ROOT_DIRECTORY}records/${kind}-${partNumber}.json`;
}

export function getFilePath(fileId: string): string {
  return FILES_DIRECTORY + fileId;
}

/** Returns the limit for the unpacked size of the entry at `path`. */
export function getMaxEntryBytes(path: string): number {
  return path.startsWith(FILES_DIRECTORY) ? MAX_PDF_BYTES : MAX_JSON_ENTRY_BYTES;
}

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const manifestSchema = v.object({
  version: v.literal(BACKUP_FORMAT_VERSION),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  recordCounts: v.object(v.entriesFromList(RECORD_KINDS, countSchema)),
  fileCount: countSchema,
});
export type Manifest = v.InferOutput<typeof manifestSchema>;

const newerManifestSchema = v.object({
  version: v.pipe(v.number(), v.gtValue(BACKUP_FORMAT_VERSION)),
});

export function parseManifest(json: unknown): Manifest {
  if (v.is(newerManifestSchema, json)) throw new ImportRefusedError('newerFormat');
  const result = v.safeParse(manifestSchema, json);
  if (!result.success) throw new ImportRefusedError('damaged');
  return result.output;
}
