import fc from 'fast-check';

import { cleanAddressInput, resolveAddress } from '../../../src/lib/address/resolveAddress';

const PROPERTY_OPTIONS = { seed: 20_270_107, numRuns: 500 };

describe('resolveAddress', () => {
  test.each([
    'example.org',
    'Example.ORG/Path',
    'example.org:8443/a',
    'example.org.',
    'example.org?q=a@b',
    'münchen.de',
    'xn--mnchen-3ya.xn--p1ai',
    'example.org/wiki/Topic:Tax',
    'web.archive.org/web/2020/https://example.org/',
    'localhost',
    'localhost:3000',
    '127.0.0.1:8080',
  ])('prefixes https:// to %s', (input) => {
    expect(resolveAddress(input, 'duckduckgo')).toEqual({ kind: 'url', url: `https://${input}` });
  });

  test.each(['HTTP://example.org', 'Https://example.org', 'https://example.org/a b.pdf'])(
    'loads %s as given',
    (input) => {
      expect(resolveAddress(input, 'duckduckgo')).toEqual({ kind: 'url', url: input });
    },
  );

  test.each([
    '3.14',
    '2401.01234',
    '10.5555/x1',
    'doi:10.5555/x1',
    'e.g.',
    'a..b',
    '-a.org',
    'name@example.org',
    'R&D tax 50%',
    'site:example.org levy',
    'PMID:123',
    'data: a survey',
    'about: carbon',
    'example.org carbon',
    'example.org:99999',
    '999.1.1.1',
    'https://',
  ])('searches for %s', (input) => {
    expect(resolveAddress(input, 'duckduckgo')).toEqual({
      kind: 'search',
      url: `https://duckduckgo.com/?q=${encodeURIComponent(input)}`,
    });
  });

  test.each([
    'mailto:a@example.org',
    'tel:123',
    'javascript:alert(1)',
    'JavaScript:alert(1)',
    'file:///a',
    'ftp://example.org',
    'data:text/html,a',
    `ibid-file://${'0'.repeat(36)}/a.pdf`,
  ])('refuses %s', (input) => {
    expect(resolveAddress(input, 'duckduckgo')).toEqual({ kind: 'unsupported' });
  });

  test.each([
    ['google', 'https://www.google.com/search?q=R%26D%20tax'],
    ['bing', 'https://www.bing.com/search?q=R%26D%20tax'],
  ] as const)('uses the template of %s', (searchEngine, url) => {
    expect(resolveAddress('R&D tax', searchEngine)).toEqual({ kind: 'search', url });
  });

  test.each(['about:blank', 'About:Blank'])('opens the start screen for %s', (input) => {
    expect(resolveAddress(input, 'duckduckgo')).toEqual({ kind: 'url', url: 'about:blank' });
  });

  test.each(['', '   ', '\n\u200b'])('does nothing for %j', (input) => {
    expect(resolveAddress(input, 'duckduckgo')).toEqual({ kind: 'empty' });
  });

  test('ignores white space and invisible characters around any input', () => {
    const padding = fc.string({ unit: fc.constantFrom(' ', '\n', '\u00a0', '\u200b', '\u200e') });
    const input = fc.oneof(fc.string(), fc.domain(), fc.webUrl());
    fc.assert(
      fc.property(padding, input, padding, (prefix, text, suffix) => {
        expect(resolveAddress(prefix + text + suffix, 'bing')).toEqual(
          resolveAddress(text, 'bing'),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('gives the search engine every character of a query', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const query = `a ${text} b\ud800`;
        const { url } = resolveAddress(query, 'google') as { url: string };
        expect(new URL(url).searchParams.get('q')).toBe(cleanAddressInput(query));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns only well-formed http(s) URLs and about:blank', () => {
    const tokens = [
      'http',
      's',
      'file',
      'about',
      'a',
      'org',
      '1',
      ':',
      '/',
      '//',
      '.',
      '@',
      ' ',
      '[',
    ];
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...tokens) }), (text) => {
        const address = resolveAddress(text, 'duckduckgo');
        fc.pre('url' in address);
        expect(new URL(address.url).href).toMatch(/^https?:\/\/|^about:blank$/);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 5000 },
    );
  });
});
