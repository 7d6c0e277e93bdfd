import { compactAnchor, compactText, requiresContext } from '../../lib/savedCopies/passageText';
import type { TextAnchor } from '../../protocol/anchor';
import {
  hasVisibleText,
  keepNode,
  keepSubtree,
  type SnapshotLeaf,
  type SnapshotNode,
} from './snapshot';

interface LeafSpan {
  leaf: SnapshotLeaf;
  start: number;
  end: number;
}

/** Returns the offset of the quote in `text`, preferring the occurrence with its context, or -1. */
function findQuoteOffset(text: string, { exact, prefix, suffix }: TextAnchor): number {
  for (const [before, after] of [
    [prefix, suffix],
    [prefix, ''],
    ['', suffix],
    ['', ''],
  ]) {
    const offset = text.indexOf(before + exact + after);
    if (offset >= 0) return offset + before.length;
  }
  return -1;
}

/** Returns the largest part of the page around `leaf` of which nothing is kept: a whole sidebar. */
function findOmittedRegion(leaf: SnapshotLeaf): SnapshotNode {
  let region: SnapshotNode = leaf;
  while (region.parent && !region.parent.isKept) region = region.parent;
  return region;
}

/** Marks each passage and its surroundings as kept. Returns the anchors that are not on screen. */
export function keepPassages(leaves: SnapshotLeaf[], anchors: TextAnchor[]): TextAnchor[] {
  let text = '';
  const spans = leaves.map((leaf): LeafSpan => {
    const start = text.length;
    if (leaf.kind !== 'image') text += compactText(leaf.text);
    return { leaf, start, end: text.length };
  });

  function listLeaves(start: number, end: number): SnapshotLeaf[] {
    return spans
      .filter((span) => span.end > start && span.start < end && hasVisibleText(span.leaf))
      .map(({ leaf }) => leaf);
  }

  function keepPassage(anchor: TextAnchor): boolean {
    const start = findQuoteOffset(text, anchor);
    if (start < 0) return false;
    const end = start + anchor.exact.length;
    const quotedLeaves = listLeaves(start, end);
    quotedLeaves.forEach((leaf) => keepSubtree(findOmittedRegion(leaf)));
    if (requiresContext(anchor)) {
      listLeaves(start - anchor.prefix.length, end + anchor.suffix.length).forEach(keepNode);
    }
    return quotedLeaves.length > 0;
  }

  return anchors.filter((anchor) => !keepPassage(compactAnchor(anchor)));
}
