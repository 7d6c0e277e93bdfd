import type { Capture, CaptureDraft } from '../../lib/models/capture';
import type { OpenDocument } from '../../lib/models/openDocument';
import type { PageConnection } from '../../lib/pageChannel/connection';
import type { CitationMetadata } from '../../protocol/citationMetadata';
import type { CopyServices } from './copyFiles';
import { extractHtmlIfNeeded, saveHtmlCopy } from './saveHtmlCopy';
import { savePdfCopy } from './savePdfCopy';

/** Each promise resolves to null when its value was not needed or could not be read. */
interface PrefetchedEvidence {
  draftId: string;
  metadata: Promise<CitationMetadata | null>;
  html: Promise<string | null>;
}

const latestPrefetches = new WeakMap<PageConnection, PrefetchedEvidence>();

/** The last task queued for each document. A task sees the copy that the one before it stored. */
const latestTasks = new WeakMap<PageConnection, Promise<unknown>>();

function needsHtmlCopy({ format }: OpenDocument, { savedCopyId, isTyped }: CaptureDraft): boolean {
  return format === 'html' && !savedCopyId && !isTyped;
}

async function extractMetadataIfNeeded(
  { repository }: CopyServices,
  { format, savedCopyId, connection }: OpenDocument,
  { workspaceId, pageUrl }: CaptureDraft,
): Promise<CitationMetadata | null> {
  // An HTML copy has none of its page's tags.
  if (format === 'html' && savedCopyId) return null;
  if ((await repository.findSource(workspaceId, pageUrl))?.hasPageMetadata) return null;
  if (format === 'html') {
    const { METADATA_SCRIPT } = await import('../../generated/metadataScript');
    connection.evaluateScript(METADATA_SCRIPT);
  }
  return connection.sendRequest('extractMetadata', null);
}

async function saveMetadata(
  services: CopyServices,
  document: OpenDocument,
  capture: Capture,
  prefetch?: PrefetchedEvidence,
): Promise<void> {
  const { repository } = services;
  const source = await repository.findSource(capture.workspaceId, capture.pageUrl);
  if (!source || source.hasPageMetadata) return;
  const metadata =
    (await prefetch?.metadata) ?? (await extractMetadataIfNeeded(services, document, capture));
  if (metadata) await repository.setPageMetadata(source.id, metadata);
}

async function saveCopy(
  services: CopyServices,
  document: OpenDocument,
  capture: Capture,
  prefetch?: PrefetchedEvidence,
): Promise<void> {
  if (needsHtmlCopy(document, capture)) {
    await saveHtmlCopy(services, document.connection, capture, await prefetch?.html);
  } else if (document.format === 'pdf' && !capture.savedCopyId) {
    await savePdfCopy(services, document.connection, capture);
  }
}

/**
 * Starts reading the document when the capture sheet opens, so that a navigation before or just
 * after Save does not cost the citation or a web page's copy. Nothing is stored.
 */
export function prefetchEvidence(
  services: CopyServices,
  document: OpenDocument,
  draft: CaptureDraft,
): void {
  latestPrefetches.set(document.connection, {
    draftId: draft.id,
    metadata: extractMetadataIfNeeded(services, document, draft).catch(() => null),
    html: needsHtmlCopy(document, draft)
      ? extractHtmlIfNeeded(services, document.connection, draft).catch(() => null)
      : Promise.resolve(null),
  });
}

/**
 * Stores the citation metadata of a saved capture's source, and gives the capture a saved copy that
 * contains its quote. Never rejects: the page's next capture retries whichever step failed.
 */
export async function collectEvidence(
  services: CopyServices,
  document: OpenDocument,
  capture: Capture,
): Promise<void> {
  const latestPrefetch = latestPrefetches.get(document.connection);
  const prefetch = latestPrefetch?.draftId === capture.id ? latestPrefetch : undefined;
  const previousTask = latestTasks.get(document.connection) ?? Promise.resolve();
  const task = previousTask.then(() =>
    Promise.allSettled([
      saveMetadata(services, document, capture, prefetch),
      saveCopy(services, document, capture, prefetch),
    ]),
  );
  latestTasks.set(document.connection, task);
  await task;
}
