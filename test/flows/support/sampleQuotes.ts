/** Sentences on the first page of the sample article, as a web page and as a PDF. */
export const ARTICLE_QUOTES = [
  'Emissions at berth fell by 23 percent in the six years after the levy began.',
  'Cargo volumes did not move to neighbouring ports.',
  'Most of the reduction came from ferries that switched to shore power.',
] as const;
