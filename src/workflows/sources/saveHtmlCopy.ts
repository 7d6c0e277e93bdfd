import type { Capture, CaptureDraft } from '../../lib/models/capture';
import type { SavedCopy } from '../../lib/models/savedCopy';
import type { PageConnection } from '../../lib/pageChannel/connection';
import type { TextAnchor } from '../../protocol/anchor';
import { containsPassage, extractCopyText } from '../../protocol/copyText';
import { readCopyHtml, storeCopy, type CopyServices } from './copyFiles';

/** Bounds the work per capture on a page that changes constantly and so has many copies. */
const MAX_SEARCHED_COPY_COUNT = 5;

async function findCopy(
  { repository, archive }: CopyServices,
  { workspaceId, pageUrl }: CaptureDraft,
  isMatch: (html: string) => boolean,
): Promise<SavedCopy | null> {
  const copies = await repository.listSavedCopies(workspaceId, pageUrl);
  const htmlCopies = copies.filter(({ format }) => format === 'html');
  for (const copy of htmlCopies.slice(0, MAX_SEARCHED_COPY_COUNT)) {
    // An unreadable file is not evidence, so it must not prevent a new copy.
    if (await readCopyHtml(archive, copy.fileId).then(isMatch, () => false)) return copy;
  }
  return null;
}

/** A quote from a form field has no anchor of its own. */
function getAnchor({ anchor, quote }: CaptureDraft): TextAnchor {
  return anchor ?? { exact: quote, prefix: '', suffix: '' };
}

function findCopyWithQuote(services: CopyServices, draft: CaptureDraft): Promise<SavedCopy | null> {
  return findCopy(services, draft, (html) =>
    containsPassage(extractCopyText(html), getAnchor(draft)),
  );
}

async function extractHtml(connection: PageConnection, draft: CaptureDraft): Promise<string> {
  const { READER_SCRIPT } = await import('../../generated/readerScript');
  connection.evaluateScript(READER_SCRIPT);
  const passages = [{ anchor: getAnchor(draft), pageNumber: null }];
  return (await connection.sendRequest('extractCopy', { passages })).html;
}

/** Returns null when a saved copy already contains the quote. */
export async function extractHtmlIfNeeded(
  services: CopyServices,
  connection: PageConnection,
  draft: CaptureDraft,
): Promise<string | null> {
  return (await findCopyWithQuote(services, draft)) ? null : extractHtml(connection, draft);
}

/** Links `capture` to a copy that contains its quote, and makes a new copy when none does. */
export async function saveHtmlCopy(
  services: CopyServices,
  connection: PageConnection,
  capture: Capture,
  prefetchedHtml?: string | null,
): Promise<void> {
  const copyWithQuote = await findCopyWithQuote(services, capture);
  if (copyWithQuote) return services.repository.linkSavedCopy(copyWithQuote.id, [capture.id]);

  const newHtml = prefetchedHtml ?? (await extractHtml(connection, capture));
  const identicalCopy = await findCopy(services, capture, (html) => html === newHtml);
  if (identicalCopy) return services.repository.linkSavedCopy(identicalCopy.id, [capture.id]);

  const bytes = new TextEncoder().encode(newHtml);
  await storeCopy(services, capture, {
    format: 'html',
    byteCount: bytes.length,
    writeBytes: (writer) => writer.append(bytes),
  });
}
