import { openRepositoryFile } from './databaseFile';
import { createCaptureRecord, createTrailRecord, createWorkspaceRecord } from './records';
import { importBatches } from './transfer';

const WORKSPACE_ID = 'original';
const RECORD_COUNT = 20;

function createCapture(workspaceId, index) {
  return createCaptureRecord(workspaceId, {
    id: `${workspaceId}-${index}`,
    quote: `Sentence ${index}. `.repeat(5 + index * 10),
    pageUrl: `https://example.org/${index % 7}`,
  });
}

export function createWorkspaceBatches(workspaceId = WORKSPACE_ID) {
  const indexes = Array.from({ length: RECORD_COUNT }, (_item, index) => index);
  const captures = indexes.map((index) => createCapture(workspaceId, index));
  const trail = captures.map(({ id }) =>
    createTrailRecord(workspaceId, `https://example.org/${id}`, { id }),
  );
  return [
    { kind: 'workspaces', records: [createWorkspaceRecord(workspaceId, { id: workspaceId })] },
    { kind: 'captures', records: captures },
    { kind: 'trail', records: trail },
  ];
}

/** The writes of each scenario. `migration` starts without a file, and opening is its first step. */
export const CRASH_SCENARIOS = {
  capture: [0, 1, 2].map(
    (index) => (repository) =>
      repository.addCapture(createCapture(WORKSPACE_ID, RECORD_COUNT + index)),
  ),
  duplicate: [0, 1].map(() => (repository) => repository.duplicateWorkspace(WORKSPACE_ID)),
  import: ['first', 'second'].map(
    (id) => (repository) => importBatches(repository, createWorkspaceBatches(id)),
  ),
  migration: [(repository) => repository.createWorkspace('First')],
};

/** Calls `onStep` once the database is open, and again after each write has resolved. */
export async function runScenario(name, filePath, onStep) {
  const { repository, connection } = await openRepositoryFile(filePath);
  // A small cache makes uncommitted pages reach the file, as they do in a large transaction.
  await connection.executeScript('PRAGMA cache_size = 10');
  await onStep(repository);
  for (const write of CRASH_SCENARIOS[name]) {
    await write(repository);
    await onStep(repository);
  }
  await connection.close();
}
