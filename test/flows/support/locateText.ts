export interface TextQuery {
  text: string;
  /** 0 for the first match. */
  matchIndex: number;
  edge: 'start' | 'end';
}

/**
 * Runs inside a page. Scrolls one edge of the visible `text` into view and returns a point just
 * inside that edge, or null when the text is absent. White space is ignored.
 */
export function locateTextEdge({ text, matchIndex, edge }: TextQuery) {
  const nodeStarts: { node: Text; startIndex: number }[] = [];
  let documentText = '';
  const walker = document.createTreeWalker(document.documentElement, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    if (!node.parentElement!.checkVisibility({ visibilityProperty: true })) continue;
    nodeStarts.push({ node, startIndex: documentText.length });
    documentText += node.data.replace(/\s/g, '');
  }

  const query = text.replace(/\s/g, '');
  let matchStart = -1;
  for (let index = 0; index <= matchIndex; index++) {
    matchStart = documentText.indexOf(query, matchStart + 1);
    if (matchStart < 0) return null;
  }
  const characterIndex = edge === 'start' ? matchStart : matchStart + query.length - 1;
  const { node, startIndex } = nodeStarts.findLast((item) => item.startIndex <= characterIndex)!;
  const offset = [...node.data.matchAll(/\S/g)][characterIndex - startIndex]!.index;
  const range = new Range();
  range.setStart(node, offset);
  range.setEnd(node, offset + 1);

  // The top and bottom of a view can be covered by a sticky header or a toast.
  const element = node.parentElement!;
  for (let scroller: Element | null = element; scroller; scroller = scroller.parentElement) {
    const { top, left, right } = range.getBoundingClientRect();
    const isInsideY = top > innerHeight * 0.2 && top < innerHeight * 0.7;
    const isInsideX = left >= 0 && right <= innerWidth;
    scroller.scrollBy({
      top: isInsideY ? 0 : top - innerHeight * 0.35,
      left: isInsideX ? 0 : left - innerWidth / 2,
      behavior: 'instant',
    });
  }

  const { left, top, width, height } = range.getBoundingClientRect();
  const isLeftEdge = (edge === 'start') === (getComputedStyle(element).direction === 'ltr');
  return {
    x: left + width * (isLeftEdge ? 0.2 : 0.8),
    y: top + height / 2,
    isInsideLink: element.closest('a[href]') !== null,
  };
}
