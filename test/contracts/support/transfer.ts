export async function exportBatches(repository, workspaceId = null) {
  const batches = [];
  await repository.exportRecords(workspaceId, async (batch) => void batches.push(batch));
  return batches;
}

export function importBatches(repository, batches) {
  return repository.importRecords(async (mergeBatch) => {
    for (const batch of batches) await mergeBatch(batch);
  });
}

export function getRecords(batches, kind) {
  return batches.filter((batch) => batch.kind === kind).flatMap((batch) => batch.records);
}
