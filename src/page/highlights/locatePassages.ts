import type { Passage } from '../../protocol/anchor';
import { locateAnchors, type AnchorMatch } from '../anchoring/locateAnchors';
import type { TextIndex } from '../anchoring/textIndex';
import type { TextDocument, TextSnapshot } from './textDocument';

export interface PassageLocation {
  snapshot: TextSnapshot;
  match: AnchorMatch | null;
}

const cachedMatches = new WeakMap<Passage, { index: TextIndex; match: AnchorMatch | null }>();

/** Locates each of `passages`. A passage is searched for again only if the text has changed. */
export async function locatePassages(
  textDocument: TextDocument,
  passages: Passage[],
): Promise<PassageLocation[]> {
  // Requested together, so that a page that keeps changing is indexed once and not once for each.
  const snapshots = await Promise.all(passages.map((passage) => textDocument.getSnapshot(passage)));
  const locations: PassageLocation[] = [];
  for (const [passageIndex, passage] of passages.entries()) {
    const snapshot = snapshots[passageIndex];
    const { index } = snapshot;
    let cached = cachedMatches.get(passage);
    if (cached?.index !== index) {
      const [match] = await locateAnchors(index, [passage.anchor]);
      cached = { index, match };
      cachedMatches.set(passage, cached);
    }
    locations.push({ snapshot, match: cached.match });
  }
  return locations;
}
