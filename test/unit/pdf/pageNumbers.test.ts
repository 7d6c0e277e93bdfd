import { findPageNumber } from '../../../src/workflows/pdf/findPageNumber';
import { parsePageFragment } from '../../../src/workflows/pdf/pdfSource';

describe('findPageNumber', () => {
  const labels = ['i', 'ii', '1', '2', '212', 'A-1'];

  it.each([
    ['212', 5],
    [' p. 212 ', 5],
    ['Page 212', 5],
    ['２１２', 5],
    ['II', 2],
    ['a-1', 6],
  ])('finds the label typed as "%s"', (input, expected) => {
    expect(findPageNumber(input, labels)).toBe(expected);
  });

  it('prefers a label to a position', () => {
    expect(findPageNumber('2', labels)).toBe(4);
  });

  it('takes a number that is no label as a position', () => {
    expect(findPageNumber('6', labels)).toBe(6);
  });

  it('accepts a thousands separator', () => {
    expect(findPageNumber('1,200', Array(1500).fill('x'))).toBe(1200);
  });

  it.each(['', '0', '7', '-1', '1.5', 'xii'])('finds no page for "%s"', (input) => {
    expect(findPageNumber(input, labels)).toBeNull();
  });
});

it.each([
  ['https://example.org/a.pdf#page=12', 12],
  ['https://example.org/a.pdf#zoom=50&page=3&view=Fit', 3],
  ['https://example.org/a.pdf#page=0', undefined],
  ['https://example.org/a.pdf?x=1&page=4', undefined],
])('parsePageFragment reads %s as %s', (url, expected) => {
  expect(parsePageFragment(url)).toBe(expected);
});
