import { escapeText, renderMarker, renderTag } from './markup';
import { renderFormula } from './renderFormula';
import type { SnapshotLeaf } from './snapshot';

function renderText({ text, markers }: SnapshotLeaf): string {
  let html = '';
  let start = 0;
  markers
    ?.sort((first, second) => first.offset - second.offset)
    .forEach(({ id, offset }) => {
      html += escapeText(text.slice(start, offset)) + renderMarker(id);
      start = offset;
    });
  return html + escapeText(text.slice(start));
}

/** A passage that starts or ends within a formula includes all of it. */
function renderMarkedFormula({ source, markers = [] }: SnapshotLeaf): string {
  return markers.reduce(
    (html, { id, isEnd }) => (isEnd ? html + renderMarker(id) : renderMarker(id) + html),
    renderFormula(source),
  );
}

export function renderLeaf(leaf: SnapshotLeaf): string {
  switch (leaf.kind) {
    case 'text':
      return renderText(leaf);
    case 'lines':
      return renderTag('span', [['data-lines', '']], renderText(leaf));
    case 'formula':
      return renderMarkedFormula(leaf);
    case 'image':
      // An attribute keeps the description out of the copy's text, and so out of quotes.
      return renderTag('span', [['data-alt', leaf.text]]);
    case 'hidden':
      return '';
  }
}
