import type { SearchEngine } from '../models/settings';
import { parseWebUrl } from '../urls';

export const BLANK_URL = 'about:blank';

const SEARCH_URL_PREFIXES: Record<SearchEngine, string> = {
  duckduckgo: 'https://duckduckgo.com/?q=',
  google: 'https://www.google.com/search?q=',
  bing: 'https://www.bing.com/search?q=',
};

/** Zero-width spaces, soft hyphens and direction marks, which copied text often carries. */
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;

const HIERARCHICAL_SCHEME_PATTERN = /^(?!https?:)[a-z][a-z\d+.-]*:\/\//i;
/** Schemes without `//` are listed by name, because `site:` and `PMID:` start search queries. */
const OPAQUE_SCHEME_PATTERN =
  /^(blob|callto|data|facetime|file|geo|intent|javascript|magnet|mailto|sms|tel|vbscript|view-source):\S/i;

const AUTHORITY_PATTERN = /^([^\s/?#:]+)(?::\d+)?(?:[/?#]\S*)?$/;
const IPV4_PATTERN = /^\d{1,3}(\.\d{1,3}){3}$/;
const LABEL_PATTERN = /^(?!-)[\p{L}\p{M}\p{N}_-]{0,62}[\p{L}\p{M}\p{N}]$/u;
const TOP_LEVEL_LABEL_PATTERN = /^([\p{L}\p{M}]{2,}|xn--.+)$/u;

export type ResolvedAddress =
  { kind: 'url' | 'search'; url: string } | { kind: 'unsupported' } | { kind: 'empty' };

/** Trims `input` and removes characters that the user cannot see. */
export function cleanAddressInput(input: string): string {
  return input.replace(LONE_SURROGATE_PATTERN, '').replace(INVISIBLE_PATTERN, '').trim();
}

function isHost(host: string): boolean {
  if (host === 'localhost' || IPV4_PATTERN.test(host)) return true;
  const labels = host.replace(/\.$/, '').split('.');
  return (
    labels.length > 1 &&
    labels.every((label) => LABEL_PATTERN.test(label)) &&
    TOP_LEVEL_LABEL_PATTERN.test(labels.at(-1) ?? '')
  );
}

function isUrlWithoutScheme(text: string): boolean {
  const host = AUTHORITY_PATTERN.exec(text)?.[1];
  return host !== undefined && isHost(host.toLowerCase()) && !!parseWebUrl(`https://${text}`);
}

/** Classifies the text submitted in the address field. */
export function resolveAddress(input: string, searchEngine: SearchEngine): ResolvedAddress {
  const text = cleanAddressInput(input);
  if (text === '') return { kind: 'empty' };
  if (parseWebUrl(text)) return { kind: 'url', url: text };
  if (/^about:\S+$/i.test(text)) return { kind: 'url', url: BLANK_URL };
  if (isUrlWithoutScheme(text)) return { kind: 'url', url: `https://${text}` };
  if (HIERARCHICAL_SCHEME_PATTERN.test(text) || OPAQUE_SCHEME_PATTERN.test(text)) {
    return { kind: 'unsupported' };
  }
  return { kind: 'search', url: SEARCH_URL_PREFIXES[searchEngine] + encodeURIComponent(text) };
}
