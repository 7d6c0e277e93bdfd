interface ComposedSelection {
  /** Absent before Safari 17 and Chromium 137. */
  getComposedRanges?(...parameters: unknown[]): StaticRange[];
}

function getComposedRange(
  selection: ComposedSelection,
  shadowRoots: ShadowRoot[],
): StaticRange | undefined {
  try {
    return selection.getComposedRanges?.({ shadowRoots })[0];
  } catch {
    // Safari 17 takes the shadow roots as separate arguments.
    return selection.getComposedRanges?.(...shadowRoots)[0];
  }
}

/** Returns the selection of `ownerDocument`, with its ends inside open shadow roots. */
export function getSelectedRange(ownerDocument: Document): AbstractRange | null {
  const selection = ownerDocument.getSelection();
  // WebKit's `rangeCount` is 0 for a selection that crosses a shadow boundary.
  if (!selection || selection.type === 'None') return null;

  // An end inside an unlisted shadow root is reported next to that root's host, so the roots are
  // discovered one level at a time, without a search of the document.
  const shadowRoots = new Set<ShadowRoot>();
  for (;;) {
    const range = getComposedRange(selection, [...shadowRoots]);
    if (!range) return selection.rangeCount > 0 ? selection.getRangeAt(0) : null;
    const knownCount = shadowRoots.size;
    const firstNode = range.startContainer.childNodes[range.startOffset];
    const lastNode = range.endContainer.childNodes[range.endOffset - 1];
    for (const node of [firstNode, lastNode] as (Element | undefined)[]) {
      if (node?.shadowRoot) shadowRoots.add(node.shadowRoot);
    }
    if (shadowRoots.size === knownCount) return range;
  }
}
