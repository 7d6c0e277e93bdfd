import dayjs from 'dayjs';

import type { Author } from '../../protocol/citationMetadata';
import { getYear } from '../../protocol/citations/parseDate';
import type { KeyedSource } from './citationKeys';
import { collapseWhitespace, getPublicUrl, getSourceTitle } from './formatReference';

type RisField = [tag: string, value: string];

/** RIS has no escape for a comma, which would split an organisation into family and given name. */
function formatAuthor(author: Author): string {
  return author.kind === 'person'
    ? `${author.family}, ${author.given}`
    : author.name.replaceAll(',', ' ');
}

function formatRecord(source: KeyedSource): string {
  const { authors, date, journal, publisher, volume, issue, pages, doi } = source.metadata;
  const url = getPublicUrl(source);
  const [, startPage = pages, endPage = ''] = /^(\w+)[-–](\w+)$/.exec(pages) ?? [];
  const standaloneType = url ? 'ELEC' : 'GEN';
  const fields: RisField[] = [
    ['TY', journal ? 'JOUR' : standaloneType],
    ['ID', source.citationKey],
    ...authors.map((author): RisField => ['AU', formatAuthor(author)]),
    ['TI', getSourceTitle(source)],
    ['T2', journal],
    ['PB', publisher],
    ['PY', getYear(date)],
    ['DA', date.replaceAll('-', '/')],
    ['VL', volume],
    ['IS', issue],
    ['SP', startPage],
    ['EP', endPage],
    ['DO', doi],
    ['UR', url],
    ['Y2', dayjs(source.createdAt).format('YYYY/MM/DD')],
  ];
  const lines = fields
    .filter(([, value]) => value)
    .map(([tag, value]) => `${tag}  - ${collapseWhitespace(value)}\r\n`);
  return `${lines.join('')}ER  - \r\n`;
}

export function formatRis(sources: KeyedSource[]): string {
  return sources.map(formatRecord).join('\r\n');
}
