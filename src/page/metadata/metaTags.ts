import { parseAuthorList, parseAuthorName } from '../../protocol/citations/parseAuthors';
import { parseDate } from '../../protocol/citations/parseDate';
import { parseDoi } from '../../protocol/citations/parseDoi';
import { cleanValue, formatPageRange, parseFirst, type TagGroup } from './tagGroup';

/** The non-empty values of a document's `<meta>` elements. */
export interface MetaTags {
  /** The values of the first of `names` that has any. */
  listValues(...names: string[]): string[];
  getValue(...names: string[]): string;
  /** The values of all `names`, in the order of `names`. */
  listAllValues(...names: string[]): string[];
}

/** Folds the spellings of one tag: `DCTERMS.creator`, `dc:creator` and `DC.Creator`. */
function normalizeTagName(name: string): string {
  return name
    .toLowerCase()
    .replace(/^dc(?:terms)?[.:]/, 'dc.')
    .replace(/^bepress_/, '');
}

export function readMetaTags(): MetaTags {
  const valuesByName = new Map<string, string[]>();
  for (const element of document.querySelectorAll('meta')) {
    const names = [element.name, element.getAttribute('property') ?? ''].map(normalizeTagName);
    for (const name of new Set(names)) {
      const values = valuesByName.get(name) ?? [];
      values.push(element.content);
      valuesByName.set(name, values);
    }
  }

  function listValues(...names: string[]): string[] {
    const valueLists = names.map((name) => valuesByName.get(name)?.map(cleanValue).filter(Boolean));
    return valueLists.find((values) => values?.length) ?? [];
  }
  return {
    listValues,
    getValue: (...names) => listValues(...names)[0] ?? '',
    listAllValues: (...names) => names.flatMap((name) => listValues(name)),
  };
}

/** The Highwire Press `citation_*` tags, which scholarly indexes require. */
export function readHighwireGroup({ listValues, getValue, listAllValues }: MetaTags): TagGroup {
  const authorNames = listValues('citation_author');
  const dates = listAllValues(
    'citation_publication_date',
    'citation_date',
    'citation_cover_date',
    'citation_year',
    'citation_online_date',
  );
  return {
    url: getValue('citation_public_url'),
    fields: {
      title: getValue('citation_title'),
      authors:
        authorNames.length > 0
          ? authorNames
              .flatMap((value) => value.split(/ ?; ?/).filter(Boolean))
              .map(parseAuthorName)
          : parseAuthorList(getValue('citation_authors')),
      date: parseFirst(dates, parseDate),
      journal: getValue(
        'citation_journal_title',
        'citation_conference_title',
        'citation_inbook_title',
      ),
      publisher: getValue(
        'citation_publisher',
        'citation_technical_report_institution',
        'citation_dissertation_institution',
      ),
      volume: getValue('citation_volume'),
      issue: getValue('citation_issue'),
      pages: formatPageRange(getValue('citation_firstpage'), getValue('citation_lastpage')),
      doi: parseFirst(listValues('citation_doi'), parseDoi),
    },
  };
}

/** Dublin Core, and the PRISM tags that extend it for periodicals. */
export function readDublinCoreGroup({ listValues, getValue, listAllValues }: MetaTags): TagGroup {
  const dates = listAllValues(
    'dc.date.issued',
    'dc.issued',
    'prism.publicationdate',
    'dc.date',
    'dc.date.created',
    'dc.created',
  );
  const creators = listValues('dc.creator', 'dc.creator.personalname', 'dc.contributor');
  return {
    url: getValue('prism.url'),
    fields: {
      title: getValue('dc.title'),
      authors: parseAuthorList(creators.join(';')),
      date: parseFirst(dates, parseDate),
      journal: getValue('prism.publicationname'),
      publisher: getValue('dc.publisher'),
      volume: getValue('prism.volume'),
      issue: getValue('prism.number'),
      pages: formatPageRange(getValue('prism.startingpage'), getValue('prism.endingpage')),
      doi: parseFirst(listAllValues('prism.doi', 'dc.identifier.doi', 'dc.identifier'), parseDoi),
    },
  };
}

/** Open Graph, and HTML's own `author` tag. */
export function readOpenGraphGroup({ listValues, getValue }: MetaTags): TagGroup {
  // `article:author` is defined as a profile URL, but many sites put a name there.
  const authorNames = listValues('author', 'article:author').filter((name) => !/\/|^@/.test(name));
  return {
    url: getValue('og:url'),
    fields: {
      title: getValue('og:title'),
      authors: parseAuthorList(authorNames.join(';')),
      date: parseFirst(listValues('article:published_time'), parseDate),
      publisher: getValue('og:site_name'),
    },
  };
}
