import type { Capture } from '../../lib/models/capture';
import type { SavedCopy } from '../../lib/models/savedCopy';
import type { PageConnection } from '../../lib/pageChannel/connection';
import type { TextAnchor } from '../../protocol/anchor';
import { containsPassage, extractCopyText } from '../../protocol/copyText';
import { readCopyHtml, storeCopy, type CopyServices } from './copyFiles';

/** Bounds the work per capture on a page that changes constantly and so has many copies. */
const MAX_SEARCHED_COPY_COUNT = 5;

async function findCopy(
  { repository, archive }: CopyServices,
  { workspaceId, pageUrl }: Capture,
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

async function extractHtml(connection: PageConnection, anchor: TextAnchor): Promise<string> {
  const { READER_SCRIPT } = await import('../../generated/readerScript');
  connection.evaluateScript(READER_SCRIPT);
  const passages = [{ anchor, pageNumber: null }];
  return (await connection.sendRequest('extractCopy', { passages })).html;
}

/** Links `capture` to a copy that contains its quote, and makes a new copy when none does. */
export async function saveHtmlCopy(
  services: CopyServices,
  connection: PageConnection,
  capture: Capture,
): Promise<void> {
  const anchor = capture.anchor ?? { exact: capture.quote, prefix: '', suffix: '' };
  const copyWithPassage = await findCopy(services, capture, (html) =>
    containsPassage(extractCopyText(html), anchor),
  );
  if (copyWithPassage) return services.repository.linkSavedCopy(copyWithPassage.id, [capture.id]);

  const newHtml = await extractHtml(connection, anchor);
  const identicalCopy = await findCopy(services, capture, (html) => html === newHtml);
  if (identicalCopy) return services.repository.linkSavedCopy(identicalCopy.id, [capture.id]);

  const bytes = new TextEncoder().encode(newHtml);
  await storeCopy(services, capture, {
    format: 'html',
    byteCount: bytes.length,
    writeBytes: (writer) => writer.append(bytes),
  });
}
