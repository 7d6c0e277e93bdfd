import type { TextAnchor } from '../../protocol/anchor';
import { containsPassage } from '../../protocol/copyText';
import { locateAnchors } from '../anchoring/locateAnchors';
import { createTextIndex, findLowerBound, type TextSpan } from '../anchoring/textIndex';
import { getMarkerIds } from './passageMarkers';
import { hasVisibleText, keepSubtree, type SnapshotLeaf, type SnapshotNode } from './snapshot';

const OBJECT_REPLACEMENT_CHARACTER = '\ufffc';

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

async function markPassages(leaves: SnapshotLeaf[], anchors: TextAnchor[]): Promise<TextAnchor[]> {
  let text = '';
  const leafEnds = leaves.map((leaf) => (text += leaf.text).length);

  function listVisibleLeaves({ start, end }: TextSpan): { leaf: SnapshotLeaf; start: number }[] {
    const firstIndex = findLowerBound(leafEnds, start + 1);
    return leaves
      .slice(firstIndex, findLowerBound(leafEnds, end) + 1)
      .map((leaf, index) => ({ leaf, start: leafEnds[firstIndex + index] - leaf.text.length }))
      .filter(({ leaf }) => hasVisibleText(leaf));
  }

  const isHidden = (span: TextSpan): boolean => listVisibleLeaves(span).length === 0;
  const matches = await locateAnchors({ ...(await createTextIndex(text)), isHidden }, anchors);

  const absentAnchors: TextAnchor[] = [];
  for (const [index, anchor] of anchors.entries()) {
    const match = matches[index];
    const quotedLeaves = match && !match.isChanged ? listVisibleLeaves(match) : [];
    const [first, last] = [quotedLeaves.at(0), quotedLeaves.at(-1)];
    if (!match || !first || !last) {
      absentAnchors.push(anchor);
      continue;
    }
    quotedLeaves.forEach(({ leaf }) => keepSubtree(findOmittedRegion(leaf)));
    const [startId, endId] = getMarkerIds(anchor);
    (first.leaf.markers ??= []).push({
      id: startId,
      offset: Math.max(0, match.start - first.start),
      isEnd: false,
    });
    (last.leaf.markers ??= []).push({ id: endId, offset: match.end - last.start, isEnd: true });
  }
  return absentAnchors;
}

/**
 * Keeps and marks each passage that the kept text does not already contain. Returns the anchors
 * whose text is not on screen.
 */
export async function keepPassages(
  allLeaves: SnapshotLeaf[],
  anchors: TextAnchor[],
): Promise<TextAnchor[]> {
  const leaves = allLeaves.filter(isAnchoredText);
  // The text of a formula differs between the page and the copy, so it must match no anchor.
  const keptText = leaves
    .filter(({ isKept, kind }) => isKept && kind !== 'hidden')
    .map(({ kind, text }) => (kind === 'formula' ? OBJECT_REPLACEMENT_CHARACTER : text))
    .join('');
  const unmatchedAnchors = anchors.filter((anchor) => !containsPassage(keptText, anchor));
  return unmatchedAnchors.length > 0 ? markPassages(leaves, unmatchedAnchors) : [];
}
