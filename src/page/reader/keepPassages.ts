import type { TextAnchor } from '../../protocol/anchor';
import { buildDomIndex } from '../anchoring/domIndex';
import { getRangeSpan } from '../anchoring/domRanges';
import { locateAnchors } from '../anchoring/locateAnchors';
import { createTextIndex, findLowerBound, type TextSpan } from '../anchoring/textIndex';
import { findMarkedRange, findMarkers, getMarkerIds } from './passageMarkers';
import { hasVisibleText, keepSubtree, type SnapshotLeaf, type SnapshotNode } from './snapshot';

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

/** Keeps and marks each passage. Returns the anchors whose text is not on screen. */
export async function keepPassages(
  allLeaves: SnapshotLeaf[],
  anchors: TextAnchor[],
): Promise<TextAnchor[]> {
  const leaves = allLeaves.filter(isAnchoredText);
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

/** Without needless markers, copies of an unchanged page are identical and are stored once. */
export async function removeRedundantMarkers(
  content: Element,
  anchors: TextAnchor[],
): Promise<void> {
  const textIndex = await buildDomIndex(content);
  const matches = await locateAnchors(textIndex, anchors);
  for (const [index, anchor] of anchors.entries()) {
    const match = matches[index];
    const range = findMarkedRange(content, anchor);
    if (
      match &&
      !match.isChanged &&
      range &&
      getRangeSpan(textIndex, range)?.start === match.start
    ) {
      findMarkers(content, anchor).forEach((marker) => marker.remove());
    }
  }
}
