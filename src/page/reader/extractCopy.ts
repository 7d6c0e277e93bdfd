import type { TextAnchor } from '../../protocol/anchor';
import { MAX_COPY_HTML_LENGTH } from '../../protocol/constants';
import type { PageRequestParams, PageResult } from '../../protocol/requests';
import { keepArticle } from './keepArticle';
import { keepPassages } from './keepPassages';
import { escapeText, renderMarker } from './markup';
import { getMarkerIds } from './passageMarkers';
import { renderSnapshot } from './renderSnapshot';
import { takeSnapshot } from './takeSnapshot';

const ABSENT_PASSAGE_NOTE =
  'Selected on the page, but not part of its text when this copy was saved:';

/** Holds a quote from a form field, or one that the page removed before the copy was made. */
function renderAbsentPassage(anchor: TextAnchor): string {
  const [startMarker, endMarker] = getMarkerIds(anchor).map(renderMarker);
  const quote = startMarker + escapeText(anchor.visibleText ?? anchor.exact) + endMarker;
  return `<hr><small>${ABSENT_PASSAGE_NOTE}</small><blockquote>${quote}</blockquote>`;
}

/** Returns the page's main content and `passages`, in page order, as sanitised HTML. */
export async function extractCopy({
  passages,
}: PageRequestParams['extractCopy']): Promise<PageResult<'extractCopy'>> {
  const snapshot = takeSnapshot();
  keepArticle(snapshot);
  const anchors = passages.map(({ anchor }) => anchor);
  const absentAnchors = await keepPassages(snapshot.leaves, anchors);

  const html = renderSnapshot(snapshot.root, absentAnchors.map(renderAbsentPassage).join(''));
  if (html.length > MAX_COPY_HTML_LENGTH) {
    throw new Error(`The copy has ${html.length} characters; the limit is ${MAX_COPY_HTML_LENGTH}`);
  }
  return { html };
}
