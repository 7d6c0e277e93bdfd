import type { Capture } from '../../lib/models/capture';
import type { OpenDocument } from '../../lib/models/openDocument';
import type { PageConnection } from '../../lib/pageChannel/connection';
import type { CopyServices } from './copyFiles';
import { saveHtmlCopy } from './saveHtmlCopy';
import { savePdfCopy } from './savePdfCopy';

/** The last task queued for each document. A task sees the copy that the one before it stored. */
const latestTasks = new WeakMap<PageConnection, Promise<unknown>>();

async function saveMetadata(
  { repository }: CopyServices,
  { format, savedCopyId, connection }: OpenDocument,
  { workspaceId, pageUrl }: Capture,
): Promise<void> {
  // An HTML copy has none of its page's tags.
  if (format === 'html' && savedCopyId) return;
  const source = await repository.findSource(workspaceId, pageUrl);
  if (!source || source.hasPageMetadata) return;
  if (format === 'html') {
    const { METADATA_SCRIPT } = await import('../../generated/metadataScript');
    connection.evaluateScript(METADATA_SCRIPT);
  }
  const metadata = await connection.sendRequest('extractMetadata', null);
  await repository.setPageMetadata(source.id, metadata);
}

async function saveCopy(
  services: CopyServices,
  { format, connection }: OpenDocument,
  capture: Capture,
): Promise<void> {
  if (capture.savedCopyId) return;
  if (format === 'pdf') await savePdfCopy(services, connection, capture);
  else if (!capture.isTyped) await saveHtmlCopy(services, connection, capture);
}

/**
 * Reads the citation metadata of a saved capture's source, and gives the capture a saved copy that
 * contains its quote. Never rejects: the page's next capture retries whichever step failed.
 */
export async function collectEvidence(
  services: CopyServices,
  document: OpenDocument,
  capture: Capture,
): Promise<void> {
  const previousTask = latestTasks.get(document.connection) ?? Promise.resolve();
  const task = previousTask.then(() =>
    Promise.allSettled([
      saveMetadata(services, document, capture),
      saveCopy(services, document, capture),
    ]),
  );
  latestTasks.set(document.connection, task);
  await task;
}
