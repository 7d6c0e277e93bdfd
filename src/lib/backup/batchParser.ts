import * as v from 'valibot';

import type { RecordBatch } from '../models/recordBatch';
import { ImportRefusedError } from './errors';
import type { RecordKind } from './format';
import { recordBatchSchema } from './recordSchemas';

export type BatchParser = (kind: RecordKind, json: unknown) => RecordBatch;

/**
 * Returns a parser for the batches of one backup, to be called in the order of `RECORD_KINDS`.
 * Besides each record's shape, it checks that ids are unique and that every reference resolves
 * within the backup.
 */
export function createBatchParser(): BatchParser {
  const workspaceIds = new Set<string>();
  const workspaceIdsByCopyId = new Map<string, string>();
  const idsByKind = new Map<RecordKind, Set<string>>([['workspaces', workspaceIds]]);

  /** Registers the ids of `batch`. Returns the name of the first invalid field, or null. */
  function findInvalidReference(batch: RecordBatch): string | null {
    if (batch.kind === 'settings') {
      const isValid = batch.records.every(
        ({ lastWorkspaceId }) => lastWorkspaceId === null || workspaceIds.has(lastWorkspaceId),
      );
      return isValid ? null : 'lastWorkspaceId';
    }

    const ids = idsByKind.get(batch.kind) ?? new Set();
    idsByKind.set(batch.kind, ids);
    for (const record of batch.records) {
      if (ids.has(record.id)) return 'id';
      ids.add(record.id);
      if ('workspaceId' in record && !workspaceIds.has(record.workspaceId)) return 'workspaceId';
      if ('fileId' in record) workspaceIdsByCopyId.set(record.id, record.workspaceId);
      if (
        'savedCopyId' in record &&
        record.savedCopyId !== null &&
        workspaceIdsByCopyId.get(record.savedCopyId) !== record.workspaceId
      ) {
        return 'savedCopyId';
      }
    }
    return null;
  }

  return (kind, json) => {
    const result = v.safeParse(recordBatchSchema, { kind, records: json }, { abortEarly: true });
    if (!result.success) {
      // The path is `records`, the record's index, then the field.
      const field = result.issues[0].path?.[2]?.key;
      throw new ImportRefusedError('invalidRecord', field ? `${kind}: ${String(field)}` : kind);
    }
    const invalidField = findInvalidReference(result.output);
    if (invalidField) throw new ImportRefusedError('invalidRecord', `${kind}: ${invalidField}`);
    return result.output;
  };
}
