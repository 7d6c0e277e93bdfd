const PAGE_PREFIX_PATTERN = /^(?:page\s*|pp?\.\s*|p\s*(?=\d))/i;

function findLabelIndex(labels: string[], text: string): number {
  const exactIndex = labels.indexOf(text);
  if (exactIndex >= 0) return exactIndex;
  return labels.findIndex((label) => label.toLowerCase() === text.toLowerCase());
}

/**
 * Returns the one-based page that `input` names, or null. A printed label takes precedence over a
 * position in the file, because citations give labels.
 */
export function findPageNumber(input: string, labels: string[]): number | null {
  const text = input.normalize('NFKC').trim();
  const bareText = text.replace(PAGE_PREFIX_PATTERN, '').replace(/^0+|[, ](?=\d{3}$)/g, '');
  for (const candidate of [text, bareText]) {
    const labelIndex = findLabelIndex(labels, candidate);
    if (labelIndex >= 0) return labelIndex + 1;
  }
  return /^\d+$/.test(bareText) && Number(bareText) <= labels.length ? Number(bareText) : null;
}
