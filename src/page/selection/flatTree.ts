// The flat tree is the DOM as rendered: an open shadow root replaces its host's children, and a
// slot holds the nodes assigned to it. `instanceof` is avoided, since it fails for a frame's nodes.

// Pages commonly declare a global `Node` of their own.
const ELEMENT_NODE = 1;
const TEXT_NODE = 3;
const DOCUMENT_FRAGMENT_NODE = 11;

export function isElement(node: Node): node is Element {
  return node.nodeType === ELEMENT_NODE;
}

export function isText(node: Node): node is Text {
  return node.nodeType === TEXT_NODE;
}

export function listFlatChildren(element: Element): Iterable<Node> {
  const assignedNodes = (element as Partial<HTMLSlotElement>).assignedNodes?.();
  return assignedNodes?.length ? assignedNodes : (element.shadowRoot ?? element).childNodes;
}

function getFlatParent(node: Node): Node | null {
  if (node.nodeType === DOCUMENT_FRAGMENT_NODE) return (node as Partial<ShadowRoot>).host ?? null;
  return (node as Element).assignedSlot ?? node.parentNode;
}

/** Returns `node` and its ancestors, innermost first. */
export function listFlatAncestors(node: Node): Node[] {
  const ancestors: Node[] = [];
  for (let current: Node | null = node; current; current = getFlatParent(current)) {
    ancestors.push(current);
  }
  return ancestors;
}
