import { requiresContext } from '../../lib/savedCopies/passageText';
import type { TextAnchor } from '../../protocol/anchor';
import { locateAnchors } from '../anchoring/locateAnchors';
import { createTextIndex, findLowerBound, type TextSpan } from '../anchoring/textIndex';
import {
  hasVisibleText,
  keepNode,
  keepSubtree,
  type SnapshotLeaf,
  type SnapshotNode,
} from './snapshot';

/** Anchors include neither image descriptions nor ruby readings. */
function isAnchoredText({ kind, parent }: SnapshotLeaf): boolean {
  return kind !== 'image' && parent?.tagName !== 'rt';
}

/** Returns the largest part of the page around `leaf` of which nothing is kept, such as a sidebar. */
function findOmittedRegion(leaf: SnapshotLeaf): SnapshotNode {
  let region: SnapshotNode = leaf;
  while (region.parent && !region.parent.isKept) region = region.parent;
  return region;
}

/** Marks each passage and its surroundings as kept. Returns the anchors that are not on screen. */
export async function keepPassages(
  allLeaves: SnapshotLeaf[],
  anchors: TextAnchor[],
): Promise<TextAnchor[]> {
  const leaves = allLeaves.filter(isAnchoredText);
  let text = '';
  const leafEnds = leaves.map((leaf) => (text += leaf.text).length);

  function listVisibleLeaves({ start, end }: TextSpan): SnapshotLeaf[] {
    const firstIndex = findLowerBound(leafEnds, start + 1);
    return leaves.slice(firstIndex, findLowerBound(leafEnds, end) + 1).filter(hasVisibleText);
  }

  function keepPassage(anchor: TextAnchor, span: TextSpan): void {
    listVisibleLeaves(span).forEach((leaf) => keepSubtree(findOmittedRegion(leaf)));
    if (!requiresContext(anchor)) return;
    const context = {
      start: span.start - anchor.prefix.length,
      end: span.end + anchor.suffix.length,
    };
    listVisibleLeaves(context).forEach(keepNode);
  }

  const isHidden = (span: TextSpan): boolean => listVisibleLeaves(span).length === 0;
  const matches = await locateAnchors({ ...(await createTextIndex(text)), isHidden }, anchors);
  return anchors.filter((anchor, index) => {
    const match = matches[index];
    if (match) keepPassage(anchor, match);
    return !match || match.isChanged || isHidden(match);
  });
}
