import { renderFormula } from './renderFormula';
import type { SnapshotLeaf } from './snapshot';

export function renderMarker(id: string, output: Document): Element {
  return Object.assign(output.createElement('span'), { id });
}

function renderText({ text, markers = [] }: SnapshotLeaf, output: Document): (Node | string)[] {
  const parts: (Node | string)[] = [];
  let start = 0;
  for (const { id, offset } of markers.sort((first, second) => first.offset - second.offset)) {
    parts.push(text.slice(start, offset), renderMarker(id, output));
    start = offset;
  }
  return [...parts, text.slice(start)];
}

/** A passage that starts or ends within a formula includes all of it. */
function renderMarkedFormula({ source, markers = [] }: SnapshotLeaf, output: Document): Node[] {
  const parts = [renderFormula(source, output)];
  for (const { id, isEnd } of markers) {
    if (isEnd) parts.push(renderMarker(id, output));
    else parts.unshift(renderMarker(id, output));
  }
  return parts;
}

function appendSpan(target: Element, attributeName: string, value: string): Element {
  const span = target.appendChild(target.ownerDocument.createElement('span'));
  span.setAttribute(attributeName, value);
  return span;
}

export function appendLeaf(target: Element, leaf: SnapshotLeaf): void {
  const output = target.ownerDocument;
  switch (leaf.kind) {
    case 'text':
      return target.append(...renderText(leaf, output));
    case 'lines':
      return appendSpan(target, 'data-lines', '').append(...renderText(leaf, output));
    case 'formula':
      return target.append(...renderMarkedFormula(leaf, output));
    case 'image':
      // An attribute keeps the description out of the copy's text, and so out of quotes.
      appendSpan(target, 'data-alt', leaf.text);
  }
}
