import {
  formatAuthorsAndYear,
  formatQuoteWithCitation,
  formatReference,
} from '../../../src/lib/citations/formatReference';
import type { Capture } from '../../../src/lib/models/capture';
import { createLocalFileUrl } from '../../../src/lib/urls';
import {
  ARTICLE_METADATA,
  createLiteral,
  createPerson,
  createSource,
} from '../../fixtures/sources';

test('a journal article lists authors, year, title, publication and DOI', () => {
  expect(formatReference(createSource(ARTICLE_METADATA))).toBe(
    'Larivière, A., & Okafor, C. J. (2019). The levy and the river. Water Policy Letters, 14(4), 101-118. https://doi.org/10.5555/wpl.2019.14',
  );
});

test('a page without author or date starts with its title', () => {
  expect(formatReference(createSource({ title: 'Who\npays?' }))).toBe(
    'Who pays? (n.d.). https://example.org/levy',
  );
});

test.each([
  [createLiteral('Water Board'), 'Water Board.'],
  [createPerson('Roy', 'Jean-Paul'), 'Roy, J.-P.'],
  [createPerson('Roy', 'JP'), 'Roy, J. P.'],
  [createPerson('王', '小明'), '王, 小明.'],
])('the author %j is written as %j', (author, expected) => {
  expect(formatReference(createSource({ title: 'Levy', authors: [author] }))).toContain(
    `${expected} (n.d.)`,
  );
});

test('a local file has no link', () => {
  const url = createLocalFileUrl({ fileId: crypto.randomUUID(), fileName: 'levy.pdf' });
  expect(formatReference(createSource({ title: 'Levy' }, { url }))).toBe('Levy. (n.d.).');
});

test('credentials in the address are left out', () => {
  const source = createSource({ title: 'Levy' }, { url: 'https://anne:secret@example.org/a@b' });
  expect(formatReference(source)).toBe('Levy. (n.d.). https://example.org/a@b');
});

test('a quote from a PDF is cited with its printed page number', () => {
  const capture = { quote: 'Rates fell.', pdfPage: { number: 6, label: 'iv' } } as Capture;
  expect(formatQuoteWithCitation(capture, createSource({ title: 'Levy' }))).toBe(
    '“Rates fell.” (p. iv)\n\nLevy. (n.d.). https://example.org/levy',
  );
});

test('three authors are shortened to the first', () => {
  const authors = [...ARTICLE_METADATA.authors, createLiteral('Water Board')];
  expect(formatAuthorsAndYear({ ...ARTICLE_METADATA, authors })).toBe('Larivière et al. · 2019');
});
