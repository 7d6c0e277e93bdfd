import type { Author, CitationMetadata } from '../../protocol/citationMetadata';
import { getYear } from '../../protocol/citations/parseDate';
import { createDoiUrl } from '../../protocol/citations/parseDoi';
import type { Capture } from '../models/capture';
import type { Source } from '../models/source';
import { getDomain, parseWebUrl, removeCredentials } from '../urls';

const MAX_LISTED_AUTHOR_COUNT = 20;

export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** A person's family name, or the whole of any other name. */
export function getShortName(author: Author): string {
  return author.kind === 'person' ? author.family : author.name;
}

export function getSourceTitle({ metadata, url }: Source): string {
  return metadata.title || getDomain(url);
}

/** Returns the empty string for a local file, whose URL opens nowhere else. */
export function getPublicUrl({ url }: Source): string {
  return parseWebUrl(url) ? removeCredentials(url) : '';
}

/** `Jean-Paul R` becomes `J.-P. R.`. Names in scripts without capitals are kept whole. */
function abbreviateGivenName(given: string): string {
  return given
    .replace(/(\p{Lu})(?:\p{Lu}{3,}|\p{Ll}[\p{L}\p{M}'’]*)?\.? ?/gu, '$1. ')
    .replace(/ -/g, '-')
    .trim();
}

function formatAuthors(authors: Author[]): string {
  const names = authors
    .slice(0, MAX_LISTED_AUTHOR_COUNT)
    .map((author) =>
      author.kind === 'person' && author.given
        ? `${author.family}, ${abbreviateGivenName(author.given)}`
        : getShortName(author),
    );
  if (authors.length > names.length) return `${names.join(', ')}, et al.`;
  return names.length > 1 ? `${names.slice(0, -1).join(', ')}, & ${names.at(-1)}` : names.join('');
}

function formatPublication({ journal, publisher, volume, issue, pages }: CitationMetadata): string {
  return [journal || publisher, volume + (issue && `(${issue})`), pages].filter(Boolean).join(', ');
}

function endSentence(text: string): string {
  return !text || /[.?!。？！]$/.test(text) ? text : `${text}.`;
}

/** Returns an author-date reference as one line of plain text. */
export function formatReference(source: Source): string {
  const { authors, date, doi } = source.metadata;
  const title = getSourceTitle(source);
  const year = `(${getYear(date) || 'n.d.'})`;
  const opening = authors.length > 0 ? [formatAuthors(authors), year, title] : [title, year];
  const sentences = [...opening, formatPublication(source.metadata)].map(endSentence);
  const link = doi ? createDoiUrl(doi) : getPublicUrl(source);
  return collapseWhitespace([...sentences, link].join(' '));
}

/** Returns the quote, with its page number if it is from a PDF, above the source's reference. */
export function formatQuoteWithCitation({ quote, pdfPage }: Capture, source: Source): string {
  const locator = pdfPage ? ` (p. ${pdfPage.label})` : '';
  return `“${quote}”${locator}\n\n${formatReference(source)}`;
}

/** `Li · 2019`, `Li & Wang · 2019` or `Li et al. · 2019`. Unknown parts are omitted. */
export function formatAuthorsAndYear({ authors, date }: CitationMetadata): string {
  const names = authors.slice(0, 2).map(getShortName);
  const authorText = authors.length > 2 ? `${names[0]} et al.` : names.join(' & ');
  return [authorText, getYear(date)].filter(Boolean).join(' · ');
}
