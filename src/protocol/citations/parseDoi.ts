const RESOLVER_URL_PATTERN = /^(?:https?:\/\/)?(?:dx\.|www\.)?doi\.org\/([^?#]+)/i;
const ASCII_ESCAPE_PATTERN = /%[2-7][\da-f]/gi;
const LABEL_PATTERN = /^(?:info:doi\/|urn:doi:|doi(?!\.)\s*:?\s*)/i;
const DOI_PATTERN = /^10\.\d{4,9}(?:\.\d+)*\/\S+$/;

/**
 * Returns the DOI that the whole of `text` spells, bare, labelled or as a doi.org URL, or the empty
 * string. A DOI that is only mentioned within longer text may be another work's, so it is ignored.
 */
export function parseDoi(text: string): string {
  const identifier = text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(LABEL_PATTERN, '');
  const resolverPath = RESOLVER_URL_PATTERN.exec(identifier)?.[1];
  const doi = (
    resolverPath?.replace(ASCII_ESCAPE_PATTERN, decodeURIComponent) ?? identifier
  ).replace(/[.,;]$/, '');
  return DOI_PATTERN.test(doi) ? doi : '';
}

export function createDoiUrl(doi: string): string {
  return `https://doi.org/${doi.replace(/[%"#?<>]/g, encodeURIComponent)}`;
}
