// A snapshot is the rendered page as plain objects. Each later step marks the nodes to keep.

const PERIPHERAL_SELECTOR =
  'nav,aside,footer,form,[role=navigation],[role=complementary],[role=dialog]';

interface SnapshotBase {
  parent: SnapshotElement | null;
  isKept: boolean;
}

export interface SnapshotElement extends SnapshotBase {
  kind: 'element';
  /** The tag in the copy, which can differ from that of `source`. */
  tagName: string;
  isBlock: boolean;
  /** Null for an element that stands for a style, such as `sup`. */
  source: Element | null;
  children: SnapshotNode[];
}

export interface SnapshotLeaf extends SnapshotBase {
  /**
   * `lines` is text whose line breaks are rendered. `hidden` text is never written to the copy; it
   * is recorded because an anchor can include it. The `text` of an `image` is its description.
   */
  kind: 'text' | 'lines' | 'hidden' | 'image' | 'formula';
  text: string;
  /** The element that holds the text, or that draws the image or formula. */
  source: Element;
  /** The ends of passages that lie in this leaf. `offset` is an index into `text`. */
  markers?: { id: string; offset: number; isEnd: boolean }[];
}

export type SnapshotNode = SnapshotElement | SnapshotLeaf;

export interface Snapshot {
  root: SnapshotElement;
  /** In reading order. */
  leaves: SnapshotLeaf[];
}

/** Keeps `node` and its ancestors. */
export function keepNode(node: SnapshotNode): void {
  for (
    let current: SnapshotNode | null = node;
    current && !current.isKept;
    current = current.parent
  ) {
    current.isKept = true;
  }
}

export function keepSubtree(node: SnapshotNode): void {
  keepNode(node);
  if (node.kind === 'element') node.children.forEach(keepSubtree);
}

export function hasVisibleText(leaf: SnapshotLeaf): boolean {
  return leaf.kind !== 'hidden' && /\S/.test(leaf.text);
}

export function sumTextLengths(leaves: SnapshotLeaf[]): number {
  return leaves.reduce((total, { text }) => total + text.length, 0);
}

export function isPeripheral({ isBlock, source }: SnapshotElement): boolean {
  return isBlock && source !== null && source.matches(PERIPHERAL_SELECTOR);
}

/** True for an element that misleads when a part is missing: a sentence, an item or a table row. */
export function isIndivisible({ tagName }: SnapshotElement): boolean {
  return /^(?:p|h[1-6]|[oud]l|table|pre|blockquote|figure)$/.test(tagName);
}
