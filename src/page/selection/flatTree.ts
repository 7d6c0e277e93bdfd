// The flat tree is the DOM as rendered: an open shadow root replaces its host's children, and a
// slot holds the nodes assigned to it. `instanceof` is avoided, since it fails for a frame's nodes.

export function isElement(node: Node): node is Element {
  return node.nodeType === Node.ELEMENT_NODE;
}

export function isText(node: Node): node is Text {
  return node.nodeType === Node.TEXT_NODE;
}

export function listFlatChildren(element: Element): Iterable<Node> {
  const assignedNodes = (element as Partial<HTMLSlotElement>).assignedNodes?.();
  return assignedNodes?.length ? assignedNodes : (element.shadowRoot ?? element).childNodes;
}

/** Returns `node` and its ancestors, innermost first. */
export function listFlatAncestors(node: Node): Node[] {
  const ancestors: Node[] = [];
  let current: Node | undefined = node;
  while (current) {
    ancestors.push(current);
    current =
      (current as Element).assignedSlot ?? current.parentNode ?? (current as ShadowRoot).host;
  }
  return ancestors;
}
