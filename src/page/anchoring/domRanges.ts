import { listNodeSlices, type DomIndex } from './domIndex';
import type { TextSpan } from './textIndex';

/** Returns ranges that cover `span`: one for each tree, since a range cannot leave its root. */
export function getSpanRanges(index: DomIndex, span: TextSpan): Range[] {
  const ranges: Range[] = [];
  const slices = listNodeSlices(index, span);
  const roots = slices.map(({ node }) => node.getRootNode());
  let first = slices[0];
  slices.forEach((last, sliceIndex) => {
    if (roots[sliceIndex] === roots[sliceIndex + 1]) return;
    const range = first.node.ownerDocument.createRange();
    range.setStart(first.node, first.start);
    range.setEnd(last.node, last.end);
    ranges.push(range);
    first = slices[sliceIndex + 1];
  });
  return ranges;
}

/** Returns the text nodes that `range` touches, in the tree that contains it. */
function collectTextNodes(range: Range): Set<Node> {
  const { startContainer, startOffset, commonAncestorContainer } = range;
  const walker = document.createTreeWalker(commonAncestorContainer, NodeFilter.SHOW_TEXT);
  walker.currentNode = startContainer.childNodes[startOffset] ?? startContainer;
  const nodes = new Set<Node>();
  for (let node: Node | null = walker.currentNode; node; node = walker.nextNode()) {
    if (range.intersectsNode(node)) nodes.add(node);
    else if (range.comparePoint(node, 0) > 0) break;
  }
  return nodes;
}

/** Returns the span of `index.text` that `range` covers, or null if it has no indexed text. */
export function getRangeSpan(index: DomIndex, range: Range): TextSpan | null {
  const rangeNodes = collectTextNodes(range);
  let span: TextSpan | null = null;
  for (let nodeIndex = 0; nodeIndex < index.nodes.length; nodeIndex++) {
    const node = index.nodes[nodeIndex];
    if (!rangeNodes.has(node)) continue;
    const nodeStart = index.nodeStarts[nodeIndex];
    const nodeEnd = index.nodeEnds[nodeIndex];
    const start = nodeStart + (node === range.startContainer ? range.startOffset : 0);
    span ??= { start: Math.min(start, nodeEnd), end: nodeEnd };
    span.end =
      node === range.endContainer ? Math.min(nodeStart + range.endOffset, nodeEnd) : nodeEnd;
  }
  return span;
}
