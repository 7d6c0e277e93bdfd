import { createExcerpt } from '../../src/lib/excerpts';

const formatExcerpt = (text, searchText) =>
  createExcerpt(text, searchText)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');

test('marks matches in their original spelling', () => {
  expect(formatExcerpt('A Résumé of the levy', 'levy resume')).toBe('A [Résumé] of the [levy]');
});

test('starts at a word shortly before a late match', () => {
  expect(formatExcerpt(`${'word '.repeat(200)}levy`, 'levy')).toBe('…word word word [levy]');
});

test('shortens a long text', () => {
  expect(formatExcerpt('a'.repeat(5000), '')).toBe(`${'a'.repeat(400)}…`);
});
