import { MAX_AUTHOR_COUNT, MAX_FIELD_LENGTH } from '../../protocol/citationLimits';
import type { Author, CitationMetadata } from '../../protocol/citationMetadata';
import { truncateText } from '../../protocol/truncateText';
import { filterCurrentGroups, hasRouteChanged } from './currentPage';
import { readJsonLdGroup } from './jsonLd';
import {
  readDublinCoreGroup,
  readHighwireGroup,
  readMetaTags,
  readOpenGraphGroup,
} from './metaTags';
import type { TagGroup } from './tagGroup';

/** Returns the groups that describe this page, the most reliable vocabulary first. */
function listTagGroups(): TagGroup[] {
  const tags = readMetaTags();
  const groups = [
    readHighwireGroup(tags),
    readDublinCoreGroup(tags),
    readJsonLdGroup(),
    readOpenGraphGroup(tags),
  ].filter((group) => group !== undefined);
  return hasRouteChanged() ? filterCurrentGroups(groups) : groups;
}

function isWithinLimit(author: Author): boolean {
  return Object.values(author).every((part) => part.length <= MAX_FIELD_LENGTH);
}

/** Reads the page's citation from its tags alone. A field that no tag states stays empty. */
export function extractMetadata(): CitationMetadata {
  const candidates = listTagGroups().map(({ fields }) => fields);
  function getField(name: Exclude<keyof CitationMetadata, 'authors'>): string {
    return truncateText(candidates.find((fields) => fields[name])?.[name] ?? '', MAX_FIELD_LENGTH);
  }
  const authors = candidates.find((fields) => fields.authors?.length)?.authors ?? [];

  return {
    title: getField('title'),
    authors: authors.filter(isWithinLimit).slice(0, MAX_AUTHOR_COUNT),
    date: getField('date'),
    journal: getField('journal'),
    publisher: getField('publisher'),
    volume: getField('volume'),
    issue: getField('issue'),
    pages: getField('pages'),
    doi: getField('doi'),
  };
}
