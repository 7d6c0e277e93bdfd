import { randomUUID } from 'node:crypto';

import type { CaptureDraft } from '../../../src/lib/models/capture';
import { createMemoryFileStore } from '../../stand-ins/files';
import { createMemoryRepository } from '../../stand-ins/repository';

export const PAGE_URL = 'https://example.org/levy';

export type WorkflowContext = Awaited<ReturnType<typeof createWorkflowContext>>;

/** The services that the source workflows use, with one workspace. */
export async function createWorkflowContext() {
  const repository = await createMemoryRepository();
  const { id: workspaceId } = await repository.createWorkspace('Water policy');

  function addCapture(quote: string, fields: Partial<CaptureDraft> = {}) {
    return repository.addCapture({
      id: randomUUID(),
      workspaceId,
      quote,
      annotation: '',
      type: 'insight',
      pageTitle: 'Levy',
      pageUrl: PAGE_URL,
      anchor: { exact: quote, prefix: '', suffix: '' },
      textFragment: null,
      pdfPage: null,
      isTyped: false,
      savedCopyId: null,
      ...fields,
    });
  }

  return {
    repository,
    archive: createMemoryFileStore(),
    createId: randomUUID,
    getCurrentTime: () => new Date(2027, 0, 7),
    workspaceId,
    addCapture,
  };
}
