import { isElement, isText } from '../selection/flatTree';
import { findBlock, isNodeVisible } from './nodeVisibility';
import { runInSlices, type Task } from './slices';
import { findLowerBound, indexText, type TextIndex, type TextSpan } from './textIndex';

/** Elements whose text is code, a form value, a ruby reading or fallback content. */
const SKIPPED_TAGS = new Set(
  'script style noscript template title textarea select rt rp canvas audio video'.split(' '),
);
/** Elements that separate words by default. Reading computed styles would double the indexing time. */
const SEPARATING_TAGS = new Set(
  (
    'address article aside blockquote br button caption dd details div dl dt figcaption figure ' +
    'footer form h1 h2 h3 h4 h5 h6 header hr iframe img legend li main nav ol p pre section ' +
    'summary svg table td th tr ul'
  ).split(' '),
);
const NODES_PER_STEP = 256;

/**
 * The text of a tree in rendered order, with a line feed between blocks. Hidden text is included,
 * because a passage may be in a section that is collapsed when its page is opened again.
 */
export interface DomIndex extends TextIndex {
  nodes: Text[];
  /** The offsets in `text` of each of `nodes`, as of indexing. */
  nodeStarts: number[];
  nodeEnds: number[];
  /** The open shadow roots and same-origin frame documents that were entered. */
  innerRoots: Node[];
}

interface Traversal extends Pick<DomIndex, 'nodes' | 'nodeStarts' | 'nodeEnds' | 'innerRoots'> {
  /** Nodes to visit, last first. Null stands for the end of a separating element. */
  stack: (Node | null)[];
  parts: string[];
  length: number;
  needsSeparator: boolean;
}

/** Children are stacked all at once, so that removing one between slices cannot end the traversal. */
function pushChildren({ stack }: Traversal, parent: Node): void {
  for (let child = parent.lastChild; child; child = child.previousSibling) stack.push(child);
}

function visitElement(traversal: Traversal, element: Element): void {
  const { localName, shadowRoot } = element;
  if (SKIPPED_TAGS.has(localName)) return;
  if (SEPARATING_TAGS.has(localName)) {
    traversal.needsSeparator = true;
    traversal.stack.push(null);
  }
  if (shadowRoot) {
    traversal.innerRoots.push(shadowRoot);
    pushChildren(traversal, shadowRoot);
  } else if (localName === 'iframe' || localName === 'frame') {
    const { contentDocument } = element as HTMLIFrameElement;
    if (contentDocument) traversal.innerRoots.push(contentDocument);
    if (contentDocument?.body) traversal.stack.push(contentDocument.body);
  } else if (localName === 'slot' && (element as HTMLSlotElement).assignedNodes?.().length) {
    traversal.stack.push(...(element as HTMLSlotElement).assignedNodes().reverse());
  } else {
    pushChildren(traversal, element);
  }
}

function visitText(traversal: Traversal, node: Text): void {
  const { data } = node;
  if (!data) return;
  if (traversal.needsSeparator) {
    traversal.needsSeparator = false;
    traversal.parts.push('\n');
    traversal.length++;
  }
  traversal.parts.push(data);
  traversal.nodes.push(node);
  traversal.nodeStarts.push(traversal.length);
  traversal.length += data.length;
  traversal.nodeEnds.push(traversal.length);
}

function visitNodes(traversal: Traversal): void {
  for (let count = 0; count < NODES_PER_STEP && traversal.stack.length > 0; count++) {
    const node = traversal.stack.pop();
    if (!node) traversal.needsSeparator = true;
    else if (isText(node)) visitText(traversal, node);
    else if (isElement(node)) visitElement(traversal, node);
    else pushChildren(traversal, node);
  }
}

/** The part of one text node that lies in a span. `start` and `end` are offsets in the node. */
export interface NodeSlice extends TextSpan {
  node: Text;
}

export function listNodeSlices(index: DomIndex, span: TextSpan): NodeSlice[] {
  const { nodes, nodeStarts, nodeEnds } = index;
  const slices: NodeSlice[] = [];
  let nodeIndex = findLowerBound(nodeEnds, span.start + 1);
  for (; nodeIndex < nodes.length && nodeStarts[nodeIndex] < span.end; nodeIndex++) {
    const node = nodes[nodeIndex];
    const start = Math.max(0, span.start - nodeStarts[nodeIndex]);
    // The page may have shortened the node since it was indexed.
    const end = Math.min(node.length, span.end - nodeStarts[nodeIndex]);
    if (start < end) slices.push({ node, start, end });
  }
  return slices;
}

export function readNodeSlice({ node, start, end }: NodeSlice): string {
  return node.data.slice(start, end);
}

function isHidden({ text, nodes, nodeStarts, nodeEnds }: DomIndex, span: TextSpan): boolean {
  let nodeIndex = findLowerBound(nodeEnds, span.start + 1);
  for (; nodeIndex < nodes.length && nodeStarts[nodeIndex] < span.end; nodeIndex++) {
    const start = Math.max(span.start, nodeStarts[nodeIndex]);
    const end = Math.min(span.end, nodeEnds[nodeIndex]);
    if (/\S/.test(text.slice(start, end)) && isNodeVisible(nodes[nodeIndex])) return false;
  }
  return true;
}

/** A float counts as inline, because it may be the drop cap of a word. */
function isInline({ display, float }: CSSStyleDeclaration): boolean {
  return /^(inline|contents|ruby)|math/.test(display) || float !== 'none';
}

function hasLayoutGap({ nodes, nodeStarts }: DomIndex, offset: number): boolean {
  const nodeIndex = findLowerBound(nodeStarts, offset);
  return (
    nodeStarts[nodeIndex] === offset &&
    findBlock(nodes[nodeIndex - 1], isInline) !== findBlock(nodes[nodeIndex], isInline)
  );
}

function* indexTree(root: Node): Task<DomIndex> {
  const lists = { nodes: [], nodeStarts: [], nodeEnds: [], innerRoots: [] };
  const traversal = { ...lists, stack: [root], parts: [], length: 0, needsSeparator: false };
  while (traversal.stack.length > 0) {
    visitNodes(traversal);
    yield;
  }
  const index: DomIndex = { ...(yield* indexText(traversal.parts.join(''))), ...lists };
  // A tree that is not displayed has no layout.
  if (document.contains(root)) {
    index.isHidden = (span): boolean => isHidden(index, span);
    index.hasLayoutGap = (offset): boolean => hasLayoutGap(index, offset);
  }
  return index;
}

export function buildDomIndex(root: Node): Promise<DomIndex> {
  return runInSlices(indexTree(root));
}
