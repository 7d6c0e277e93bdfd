import dayjs from 'dayjs';

import type { Author } from '../../protocol/citationMetadata';
import { getYear } from '../../protocol/citations/parseDate';
import type { KeyedSource } from './citationKeys';
import { collapseWhitespace, getPublicUrl, getShortName, getSourceTitle } from './formatReference';

/** Braces are spelled out because BibTeX counts `\{` and `\}` when it balances a field. */
const LATEX_COMMANDS: Record<string, string> = {
  '\\': '\\textbackslash{}',
  '{': '\\textbraceleft{}',
  '}': '\\textbraceright{}',
  '~': '\\textasciitilde{}',
  '^': '\\textasciicircum{}',
  '<': '\\textless{}',
  '>': '\\textgreater{}',
  '|': '\\textbar{}',
  '`': '\\textasciigrave{}',
};

function escapeText(text: string): string {
  return (
    collapseWhitespace(text)
      .replace(/[\\{}~^<>|`&%$#_]/g, (character) => LATEX_COMMANDS[character] ?? `\\${character}`)
      // TeX would join `--` into a dash and `''` into a quotation mark.
      .replace(/([-'])(?=\1)/g, '$1{}')
  );
}

/** `url` and `doi` are read verbatim, so only characters that would end the field are encoded. */
function escapeVerbatim(text: string): string {
  return text.replace(/[\\{}\s]/g, encodeURIComponent);
}

function formatAuthor(author: Author): string {
  if (author.kind === 'literal' || !author.given) return `{${escapeText(getShortName(author))}}`;
  return [author.family, author.given]
    .map(escapeText)
    .map((part) => (/,|\band\b/i.test(part) ? `{${part}}` : part))
    .join(', ');
}

function formatEntry(source: KeyedSource): string {
  const { authors, date, journal, publisher, volume, issue, pages, doi } = source.metadata;
  const fields = {
    author: authors.map(formatAuthor).join(' and '),
    // The inner braces stop a bibliography style from changing the title's case.
    title: `{${escapeText(getSourceTitle(source))}}`,
    journal: escapeText(journal),
    // biblatex splits this field into a list at each bare `and`.
    publisher: escapeText(publisher).replace(/ (and) /gi, ' {$1} '),
    // BibTeX reads `year`; biblatex reads `date`.
    year: escapeText(getYear(date)),
    date: escapeText(date),
    volume: escapeText(volume),
    number: escapeText(issue),
    pages: pages.split(/[-–]+/).map(escapeText).join('--'),
    doi: escapeVerbatim(doi),
    url: escapeVerbatim(getPublicUrl(source)),
    urldate: dayjs(source.createdAt).format('YYYY-MM-DD'),
  };
  const lines = Object.entries(fields)
    .filter(([, value]) => value)
    .map(([name, value]) => `  ${name} = {${value}},\n`);
  return `@${journal ? 'article' : 'misc'}{${source.citationKey},\n${lines.join('')}}\n`;
}

export function formatBibtex(sources: KeyedSource[]): string {
  return sources.map(formatEntry).join('\n');
}
