import type { CaptureDraft } from './models/capture';
import { parseLocalFileUrl, removeFragment } from './urls';

const DIRECTIVE_DELIMITER = ':~:';

/** Returns the link to a capture's page, or null for a local file, which has none. */
export function createSourceLink({ pageUrl, pdfPage }: CaptureDraft): string | null {
  if (parseLocalFileUrl(pageUrl)) return null;
  return pdfPage ? `${removeFragment(pageUrl)}#page=${pdfPage.number}` : pageUrl;
}

/** Returns a text-fragment link to the quote, or `createSourceLink` when there is none. */
export function createPassageLink(capture: CaptureDraft): string | null {
  const sourceLink = createSourceLink(capture);
  if (sourceLink === null || capture.pdfPage || !capture.textFragment) return sourceLink;
  const baseUrl = removeFragment(sourceLink);
  // The page's own fragment is kept, because some sites route by it.
  const [pageFragment] = sourceLink.slice(baseUrl.length + 1).split(DIRECTIVE_DELIMITER);
  return `${baseUrl}#${pageFragment}${DIRECTIVE_DELIMITER}text=${capture.textFragment}`;
}
