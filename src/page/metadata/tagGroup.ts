import type { CitationMetadata } from '../../protocol/citationMetadata';
import { formatScript } from '../selection/scriptNotation';

/** What one metadata vocabulary says about the page. */
export interface TagGroup {
  fields: Partial<CitationMetadata>;
  /** The URL that the group claims to describe, or the empty string. */
  url: string;
}

const ENTITY_CHARACTERS: Record<string, string> = {
  amp: '&',
  apos: "'",
  gt: '>',
  lt: '<',
  nbsp: ' ',
  quot: '"',
};
const ENTITY_PATTERN = /&(?:#(\d{1,6}|x[\da-f]{1,5})|(amp|apos|gt|lt|nbsp|quot));/gi;
const EMPHASIS_TAG_PATTERN = /<\/?(?:i|b|em|strong|italic|scp)>/gi;

/** Cleans a tag's value. Publishing systems often leave markup in it, or escape it twice. */
export function cleanValue(value: string): string {
  return value
    .replace(ENTITY_PATTERN, (_, code?: string, name = '') =>
      code ? String.fromCodePoint(Number(`0${code}`)) : ENTITY_CHARACTERS[name.toLowerCase()],
    )
    .replace(EMPHASIS_TAG_PATTERN, '')
    .replace(/<(sub|sup)>([^<]*)<\/\1>/g, (_, tagName: string, text: string) =>
      formatScript(text, tagName === 'sub' ? 'sub' : 'super'),
    )
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Returns the first non-empty result of `parseValue`. */
export function parseFirst(values: string[], parseValue: (value: string) => string): string {
  return values.map(parseValue).find(Boolean) ?? '';
}

export function formatPageRange(firstPage = '', lastPage = ''): string {
  return firstPage && lastPage && lastPage !== firstPage ? `${firstPage}-${lastPage}` : firstPage;
}
