import { BackupTooLargeError } from '../../lib/backup/errors';
import {
  BACKUP_FORMAT_VERSION,
  getFilePath,
  getPartPath,
  MANIFEST_PATH,
  MAX_BACKUP_BYTES,
  MAX_ENTRY_COUNT,
  type Manifest,
  type RecordCounts,
} from '../../lib/backup/format';
import { serializeRecords } from '../../lib/backup/serializeRecords';
import { createExportFileName } from '../../lib/fileNames';
import { sumCaptureCounts } from '../../lib/models/capture';
import type { Workspace } from '../../lib/models/workspace';
import type { AppServices } from '../../services';
import type { Repository } from '../../services/repository';
import { writeFile } from '../writeFile';
import { createProgressTracker, type ProgressTracker, type TaskOptions } from './progress';
import { createZipWriter, type ZipWriter } from './zip/zipWriter';

/** For the progress bar: a record takes about as long as this many bytes of a file. */
const RECORD_WEIGHTS = { ...createZeroCounts(), captures: 5000, trail: 2000 };

export type BackupServices = Pick<
  AppServices,
  'repository' | 'archive' | 'exports' | 'getCurrentTime'
>;
export type BackupWorkspace = Pick<Workspace, 'id' | 'name'>;

export interface BackupResult {
  /** The name of the file in `Services.exports`. */
  fileName: string;
  byteCount: number;
  manifest: Manifest;
  /** Files that saved copies refer to but the archive lacks. Their records are in the backup. */
  missingFileCount: number;
}

function createZeroCounts(): RecordCounts {
  return { workspaces: 0, savedCopies: 0, sources: 0, captures: 0, trail: 0, settings: 0 };
}

async function sumRecordWeights(
  repository: Repository,
  workspaceId: string | null,
): Promise<number> {
  return (await repository.listWorkspaces())
    .filter(({ id }) => workspaceId === null || id === workspaceId)
    .reduce(
      (total, { captureCounts, trailCount }) =>
        total +
        sumCaptureCounts(captureCounts) * RECORD_WEIGHTS.captures +
        trailCount * RECORD_WEIGHTS.trail,
      0,
    );
}

/** Refuses files past the format's limits as soon as their records are seen, before any is copied. */
async function writeRecords(
  repository: Repository,
  workspaceId: string | null,
  zip: ZipWriter,
  progress: ProgressTracker,
): Promise<{ recordCounts: RecordCounts; fileIds: string[] }> {
  const recordCounts = createZeroCounts();
  const partCounts = createZeroCounts();
  const fileIds = new Set<string>();
  let fileByteCount = 0;

  function registerFile(fileId: string, byteCount: number): void {
    if (fileIds.has(fileId)) return;
    fileIds.add(fileId);
    fileByteCount += byteCount;
    progress.addTotal(byteCount);
    if (fileByteCount > MAX_BACKUP_BYTES || fileIds.size > MAX_ENTRY_COUNT) {
      throw new BackupTooLargeError(
        `${fileIds.size} files of ${fileByteCount} bytes exceed a limit`,
      );
    }
  }

  progress.addTotal(await sumRecordWeights(repository, workspaceId));
  await repository.exportRecords(workspaceId, async ({ kind, records }) => {
    recordCounts[kind] += records.length;
    for (const json of serializeRecords(records)) {
      partCounts[kind] += 1;
      await zip.addText(getPartPath(kind, partCounts[kind]), json);
    }
    if (kind === 'savedCopies') {
      for (const { fileId, byteCount } of records) registerFile(fileId, byteCount);
    }
    await progress.advance(records.length * RECORD_WEIGHTS[kind]);
  });
  return { recordCounts, fileIds: [...fileIds] };
}

/**
 * Writes a backup of `workspace` to `Services.exports`. A null `workspace` backs up every workspace
 * and the settings. Rejects with `BackupTooLargeError` when import would refuse the file.
 */
export async function createBackup(
  services: BackupServices,
  workspace: BackupWorkspace | null,
  options: TaskOptions = {},
): Promise<BackupResult> {
  const { repository, archive } = services;
  const now = services.getCurrentTime();
  const fileName = createExportFileName({
    name: workspace?.name ?? 'Ibid',
    kind: workspace ? 'workspace' : 'backup',
    date: now,
    extension: 'zip',
  });
  const progress = createProgressTracker(options);

  return writeFile(services.exports, fileName, async (writer) => {
    const zip = createZipWriter(writer);
    const workspaceId = workspace?.id ?? null;
    const { recordCounts, fileIds } = await writeRecords(repository, workspaceId, zip, progress);

    const archivedFileIds = new Set(await archive.listFileNames());
    const presentFileIds = fileIds.filter((fileId) => archivedFileIds.has(fileId));
    for (const fileId of presentFileIds) {
      await zip.addFile(getFilePath(fileId), await archive.openFile(fileId), progress.advance);
    }

    const manifest: Manifest = {
      version: BACKUP_FORMAT_VERSION,
      createdAt: now.toISOString(),
      recordCounts,
      fileCount: presentFileIds.length,
    };
    await zip.addText(MANIFEST_PATH, JSON.stringify(manifest, null, 2));
    const byteCount = await zip.finish();
    return { fileName, byteCount, manifest, missingFileCount: fileIds.length - manifest.fileCount };
  });
}
