import type { TextAnchor } from '../../protocol/anchor';
import { MAX_COPY_HTML_LENGTH } from '../../protocol/constants';
import type { PageRequestParams, PageResult } from '../../protocol/requests';
import { keepArticle } from './keepArticle';
import { keepPassages, removeRedundantMarkers } from './keepPassages';
import { getMarkerIds } from './passageMarkers';
import { renderMarker } from './renderLeaf';
import { renderSnapshot } from './renderSnapshot';
import { sanitizeElement } from './sanitizeCopy';
import { takeSnapshot } from './takeSnapshot';

/** About ten times the size of the longest encyclopaedia articles. */
const MAX_ELEMENT_COUNT = 250_000;

/** Holds a quote from a form field, or one that the page removed before the copy was made. */
function renderAbsentPassage(anchor: TextAnchor, output: Document): Element {
  const section = output.createElement('section');
  const note = output.createElement('small');
  const quotation = output.createElement('blockquote');
  note.textContent = 'Selected on the page, but not part of its text when this copy was saved:';
  const [startMarker, endMarker] = getMarkerIds(anchor).map((id) => renderMarker(id, output));
  quotation.append(startMarker, anchor.visibleText ?? anchor.exact, endMarker);
  section.append(output.createElement('hr'), note, quotation);
  return section;
}

/** Returns the page's main content and `passages`, in page order, as sanitised HTML. */
export async function extractCopy({
  passages,
}: PageRequestParams['extractCopy']): Promise<PageResult<'extractCopy'>> {
  const elementCount = document.getElementsByTagName('*').length;
  if (elementCount > MAX_ELEMENT_COUNT) {
    throw new Error(`The page has ${elementCount} elements; the limit is ${MAX_ELEMENT_COUNT}`);
  }

  const snapshot = takeSnapshot();
  keepArticle(snapshot);
  const anchors = passages.map(({ anchor }) => anchor);
  const absentAnchors = await keepPassages(snapshot.leaves, anchors);

  // This document has no browsing context, so its elements load nothing and run nothing.
  const output = document.implementation.createHTMLDocument();
  const content = renderSnapshot(snapshot.root, output);
  content.append(...absentAnchors.map((anchor) => renderAbsentPassage(anchor, output)));
  sanitizeElement(content);
  await removeRedundantMarkers(content, anchors);

  const html = content.outerHTML;
  if (html.length > MAX_COPY_HTML_LENGTH) {
    throw new Error(`The copy has ${html.length} characters; the limit is ${MAX_COPY_HTML_LENGTH}`);
  }
  return { html };
}
