import fc from 'fast-check';

import {
  createLocalFileUrl,
  getDomain,
  getPageKey,
  normalizeUrl,
  parseLocalFileUrl,
  removeCredentials,
} from '../../src/lib/urls';

test.each([
  ['https://example.org/', 'https://example.org'],
  ['https://Example.ORG/Path/#part', 'https://example.org/Path'],
  ['https://example.org:443/a/?q=1', 'https://example.org/a?q=1'],
  ['https://example.org/a?next=/b/', 'https://example.org/a?next=/b/'],
  ['https://user:secret@example.org/a', 'https://example.org/a'],
])('normalizeUrl(%s) is %s', (url, expectedUrl) => {
  expect(normalizeUrl(url)).toBe(expectedUrl);
});

test('normalizeUrl is idempotent', () => {
  fc.assert(
    fc.property(fc.webUrl({ withFragments: true, withQueryParameters: true }), (url) => {
      expect(normalizeUrl(normalizeUrl(url))).toBe(normalizeUrl(url));
    }),
    { seed: 2027 },
  );
});

test.each([
  ['https://example.org/a?utm_source=mail&fbclid=1', 'https://example.org/a'],
  ['https://example.org/a?id=7&utm_medium=x', 'https://example.org/a?id=7'],
  ['https://example.org/a?gclid_note=1', 'https://example.org/a?gclid_note=1'],
])('getPageKey(%s) is %s', (url, expectedKey) => {
  expect(getPageKey(url)).toBe(expectedKey);
});

test.each([
  ['https://user:p@ss@example.org/a', 'https://example.org/a'],
  ['https://example.org/@author', 'https://example.org/@author'],
])('removeCredentials(%s) is %s', (url, expectedUrl) => {
  expect(removeCredentials(url)).toBe(expectedUrl);
});

test('getDomain omits www', () => {
  expect(getDomain('https://www.example.org/a')).toBe('example.org');
});

test('a local file URL keeps any file name', () => {
  const file = { fileId: '00000000-0000-4000-8000-000000000000', fileName: '50% #1/2?.pdf' };

  expect(parseLocalFileUrl(createLocalFileUrl(file))).toEqual(file);
});
