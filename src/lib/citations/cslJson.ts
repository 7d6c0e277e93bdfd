import dayjs from 'dayjs';

import type { Author } from '../../protocol/citationMetadata';
import type { KeyedSource } from './citationKeys';
import { getPublicUrl, getSourceTitle } from './formatReference';

function createCslName(author: Author): object {
  return author.kind === 'person'
    ? { family: author.family, given: author.given || undefined }
    : { literal: author.name };
}

function createCslDate(date: string): object {
  return { 'date-parts': [date.split('-').map(Number)] };
}

function createCslItem(source: KeyedSource): object {
  const { authors, date, journal, publisher, volume, issue, pages, doi } = source.metadata;
  const url = getPublicUrl(source);
  const standaloneType = url ? 'webpage' : 'document';
  const fields = {
    id: source.citationKey,
    'citation-key': source.citationKey,
    type: journal ? 'article-journal' : standaloneType,
    title: getSourceTitle(source),
    author: authors.length > 0 && authors.map(createCslName),
    issued: date && createCslDate(date),
    'container-title': journal,
    publisher,
    volume,
    issue,
    page: pages,
    DOI: doi,
    URL: url,
    accessed: createCslDate(dayjs(source.createdAt).format('YYYY-MM-DD')),
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
}

export function formatCslJson(sources: KeyedSource[]): string {
  return `${JSON.stringify(sources.map(createCslItem), null, 2)}\n`;
}
