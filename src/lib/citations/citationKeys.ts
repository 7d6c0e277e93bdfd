import { getYear } from '../../protocol/citations/parseDate';
import type { Source } from '../models/source';
import { getDomain } from '../urls';
import { getShortName } from './formatReference';

export interface KeyedSource extends Source {
  citationKey: string;
}

const MAX_KEY_PART_LENGTH = 24;
const STOP_WORDS = new Set(['a', 'an', 'the', 'of', 'on', 'in', 'to', 'for', 'and']);

/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const ASCII_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
};

function listAsciiWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\P{ASCII}/gu, (character) => ASCII_SPELLINGS[character] ?? '');
  return foldedText.match(/[a-z0-9]+/g) ?? [];
}

/** First author, year and first title word, as in `piwowar2018state`. BibTeX needs ASCII keys. */
function createBaseKey({ metadata: { authors, date, title }, url }: Source): string {
  const authorPart = listAsciiWords(authors[0] ? getShortName(authors[0]) : '').join('');
  const domainPart = listAsciiWords(getDomain(url)).slice(0, -1).join('');
  const titlePart = listAsciiWords(title).find((word) => !STOP_WORDS.has(word)) ?? '';
  return [authorPart || domainPart || 'source', getYear(date), titlePart]
    .map((part) => listAsciiWords(part).join('').slice(0, MAX_KEY_PART_LENGTH))
    .join('');
}

/** Keeps every existing key, and gives each other source a key that none of `sources` has. */
export function assignCitationKeys(sources: Source[]): KeyedSource[] {
  // BibTeX compares keys without regard to case.
  const usedKeys = new Set(sources.map(({ citationKey }) => citationKey?.toLowerCase()));
  const lastSuffixes = new Map<string, number>();

  function createUniqueKey(baseKey: string): string {
    let suffix = lastSuffixes.get(baseKey) ?? 1;
    let key = baseKey;
    while (usedKeys.has(key)) key = `${baseKey}-${++suffix}`;
    lastSuffixes.set(baseKey, suffix);
    usedKeys.add(key);
    return key;
  }

  return sources.map((source) => ({
    ...source,
    citationKey: source.citationKey ?? createUniqueKey(createBaseKey(source)),
  }));
}
