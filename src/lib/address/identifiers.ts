import { cleanAddressInput } from './resolveAddress';

// Both patterns leave out the punctuation that ends a copied reference.
const DOI_PATTERN = /^(?:doi:?\s*)?(10\.\d{4,9}(?:\.\d+)*\/\S+?)[.,;]?$/i;
/** `2401.01234v2`, or the form used until 2007, `hep-th/9901001`. Both start with YYMM. */
const ARXIV_PATTERN =
  /^(?:arxiv:?\s*)?(\d\d(?:0[1-9]|1[0-2])\.\d{4,5}(?:v\d+)?|[a-z-]+(?:\.[a-z]{2})?\/\d\d(?:0[1-9]|1[0-2])\d{3}(?:v\d+)?)(?:\s*\[[\w.-]+\])?[.,;]?$/i;

export interface IdentifiedWork {
  registry: 'DOI' | 'arXiv';
  identifier: string;
  url: string;
}

/** Returns the work that `input` names by DOI or arXiv number, or null. */
export function parseWorkIdentifier(input: string): IdentifiedWork | null {
  const text = cleanAddressInput(input);
  const doi = DOI_PATTERN.exec(text)?.[1];
  if (doi) {
    const path = doi.split('/').map(encodeURIComponent).join('/');
    return { registry: 'DOI', identifier: doi, url: `https://doi.org/${path}` };
  }
  const arxivId = ARXIV_PATTERN.exec(text)?.[1];
  if (!arxivId) return null;
  return { registry: 'arXiv', identifier: arxivId, url: `https://arxiv.org/abs/${arxivId}` };
}
