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
  return document.connection.sendRequest('revealPassage', passage);
}
