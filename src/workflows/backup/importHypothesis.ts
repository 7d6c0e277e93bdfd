import { ImportRefusedError } from '../../lib/backup/errors';
import { HYPOTHESIS_WORKSPACE_ID } from '../../lib/backup/hypothesis/convertAnnotation';
import {
  MAX_HYPOTHESIS_BYTES,
  parseHypothesisExport,
} from '../../lib/backup/hypothesis/parseExport';
import type { Capture } from '../../lib/models/capture';
import type { Workspace } from '../../lib/models/workspace';
import { getPageKey } from '../../lib/urls';
import { createImportName, getNameKey } from '../../lib/workspaceNames';
import type { FileReader } from '../../services/files';
import type { Repository } from '../../services/repository';
import type { MergeSummary } from '../../services/repository/transfer';
import type { ImportServices, PreparedImport } from './preparedImport';
import { createProgressTracker, type TaskOptions } from './progress';
import { readRange } from './readRange';

const BATCH_SIZE = 500;

async function getTargetWorkspace({
  repository,
  getCurrentTime,
}: ImportServices): Promise<Workspace> {
  const workspaces = await repository.listWorkspaces();
  const storedWorkspace = workspaces.find(({ id }) => id === HYPOTHESIS_WORKSPACE_ID);
  if (storedWorkspace) return storedWorkspace;

  const usedKeys = new Set(workspaces.map((workspace) => getNameKey(workspace.name)));
  const name = createImportName('Hypothesis', usedKeys);
  const now = getCurrentTime().toISOString();
  return { id: HYPOTHESIS_WORKSPACE_ID, name, createdAt: now, updatedAt: now, lastUrl: null };
}

/** An edit in Hypothesis changes only the note, so the rest of a stored capture is kept. */
async function applyToStoredCapture(repository: Repository, capture: Capture): Promise<Capture> {
  const { id, annotation, capturedAt, updatedAt } = capture;
  const storedCapture = updatedAt > capturedAt ? await repository.getCapture(id) : null;
  return storedCapture ? { ...storedCapture, annotation, updatedAt } : capture;
}

async function mergeCaptures(
  services: ImportServices,
  captures: Capture[],
  options: TaskOptions,
): Promise<MergeSummary> {
  const { repository } = services;
  const progress = createProgressTracker(options);
  progress.addTotal(captures.length);

  const workspace = await getTargetWorkspace(services);
  const records: Capture[] = [];
  for (const capture of captures) {
    records.push(await applyToStoredCapture(repository, capture));
    await progress.advance(0);
  }

  return repository.importRecords(async (mergeBatch) => {
    await mergeBatch({ kind: 'workspaces', records: [{ ...workspace, renamedAt: null }] });
    for (let index = 0; index < records.length; index += BATCH_SIZE) {
      const batchRecords = records.slice(index, index + BATCH_SIZE);
      await mergeBatch({ kind: 'captures', records: batchRecords });
      await progress.advance(batchRecords.length);
    }
  });
}

export async function prepareHypothesisImport(
  services: ImportServices,
  file: FileReader,
  readOptions: TaskOptions,
): Promise<PreparedImport> {
  if (file.byteCount > MAX_HYPOTHESIS_BYTES) throw new ImportRefusedError('hypothesisTooLarge');
  const progress = createProgressTracker(readOptions);
  progress.addTotal(1);
  const bytes = await readRange(file, 0, file.byteCount);
  const { captures, notices } = await parseHypothesisExport(bytes, progress.advance);
  const pageUrls = new Set(captures.map(({ pageUrl }) => pageUrl));

  return {
    preview: {
      kind: 'hypothesis',
      workspaceName: (await getTargetWorkspace(services)).name,
      captureCount: captures.length,
      sourceCount: new Set([...pageUrls].map(getPageKey)).size,
      notices,
    },
    runImport: (options = {}) => mergeCaptures(services, captures, options),
  };
}
