import { parseAuthorList } from '../../protocol/citations/parseAuthors';
import { parseDate } from '../../protocol/citations/parseDate';
import { parseDoi } from '../../protocol/citations/parseDoi';
import { MAX_AUTHOR_COUNT, MAX_FIELD_LENGTH } from '../../protocol/citationLimits';
import type { CitationMetadata } from '../../protocol/citationMetadata';
import { truncateText } from '../../protocol/truncateText';
import { cleanValue, formatPageRange, parseFirst } from '../metadata/tagGroup';

/** What authoring tools write when the author has set no title. */
const PLACEHOLDER_TITLE_PATTERNS = [
  /^microsoft (?:office )?(?:word|powerpoint|excel) - /i,
  /\.(?:docx?|pptx?|xlsx?|odt|rtf|wpd|txt|tex|dvi|e?ps|pdf|indd|qx[dp]|fm|tiff?|jpe?g)$/i,
  /^\(?(?:untitled|unknown|no title|unbenannt|sans titre|document|presentation|slide|layout|scan|print)(?: document)?[-\s]*\d*\)?$/i,
  /^(?:title|powerpoint presentation|no job name|about:blank)$/i,
  /^[^\p{L}\p{N}]*$/u,
];
const PLACEHOLDER_AUTHOR_PATTERN =
  /^(?:unknown|admin(?:istrator)?|owner|(?:microsoft office |windows )?user)$/i;

export interface EmbeddedMetadata {
  /** The Info dictionary. `Custom` holds its non-standard entries. */
  info: { Title?: unknown; Author?: unknown; Custom?: Map<string, unknown> };
  /** XMP properties by lower-case name. */
  metadata: { get(name: string): unknown } | null;
}

function listStrings(...values: unknown[]): string[] {
  return values
    .flat()
    .map((value) =>
      typeof value === 'string' ? truncateText(cleanValue(value), MAX_FIELD_LENGTH) : '',
    )
    .filter(Boolean);
}

/**
 * Reads the fields that a PDF states about itself. `CreationDate` is not used: it dates the file,
 * which for a scan or a download can be decades younger than the work.
 */
export function readCitationMetadata(
  { info, metadata }: EmbeddedMetadata,
  fallbackTitle: string,
): CitationMetadata {
  const listXmp = (...names: string[]): string[] =>
    listStrings(...names.map((name) => metadata?.get(name)));
  const getXmp = (name: string): string => listXmp(name).at(0) ?? '';

  const title = listStrings(getXmp('dc:title'), info.Title).find(
    (candidate) => !PLACEHOLDER_TITLE_PATTERNS.some((pattern) => pattern.test(candidate)),
  );
  const authorText = listStrings(info.Author).at(0) ?? '';
  const creators = listXmp('dc:creator');
  const authorNames = (creators.length > 0 ? creators : [authorText]).filter(
    (name) => !PLACEHOLDER_AUTHOR_PATTERN.test(name),
  );
  const identifiers = listXmp('prism:doi', 'pdfx:doi', 'crossmark:doi', 'dc:identifier');
  const pageRange = formatPageRange(getXmp('prism:startingpage'), getXmp('prism:endingpage'));

  return {
    title: listStrings(title, fallbackTitle).at(0) ?? '',
    authors: parseAuthorList(authorNames.join('; ')).slice(0, MAX_AUTHOR_COUNT),
    date: parseFirst(listXmp('prism:publicationdate', 'prism:coverdate', 'dc:date'), parseDate),
    journal: getXmp('prism:publicationname'),
    publisher: getXmp('dc:publisher'),
    volume: getXmp('prism:volume'),
    issue: getXmp('prism:number'),
    pages: listStrings(pageRange, getXmp('prism:pagerange')).at(0) ?? '',
    doi: parseFirst([...identifiers, ...listStrings(info.Custom?.get('doi'))], parseDoi),
  };
}
