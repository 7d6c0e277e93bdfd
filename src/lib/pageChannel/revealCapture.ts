import type { RevealResult } from '../../protocol/requests';
import { getPassage, type Capture } from '../models/capture';
import type { OpenDocument } from '../models/openDocument';
import { parseWebUrl } from '../urls';

export type RevealOutcome = RevealResult | { status: 'redirected' };

/**
 * Scrolls `document` to the capture's passage. When the source redirected to another origin, that
 * origin is not sent the quote. Resolves to null for a capture that has no anchor.
 */
export async function revealCapture(
  document: OpenDocument,
  capture: Capture,
): Promise<RevealOutcome | null> {
  const passage = getPassage(capture);
  if (!passage) return null;
  if (parseWebUrl(document.url)?.origin !== parseWebUrl(capture.pageUrl)?.origin) {
    return { status: 'redirected' };
  }
  const result = await document.connection.sendRequest('revealPassage', passage);
  // An anchor also covers hidden text, which can differ while the visible wording does not.
  const hasSameWording = result.status === 'changed' && result.currentText === capture.quote;
  return hasSameWording ? { status: 'unchanged' } : result;
}
