import fc from 'fast-check';

import { createRandom } from '../../../dev/seed/random';
import { createLanguages, createPhrase } from '../../../dev/seed/text';
import { alignEdges, BACKWARD, FORWARD } from '../../../src/page/anchoring/alignment';
import { describeSpan } from '../../../src/page/anchoring/describeSpan';
import { locateAnchors } from '../../../src/page/anchoring/locateAnchors';
import { createTextIndex, toFoldedSpan } from '../../../src/page/anchoring/textIndex';
import { expectMatch } from './support';

fc.configureGlobal({ seed: 4, numRuns: 200 });

const [LANGUAGE] = createLanguages(createRandom(1));

const passageArbitrary = fc.noBias(fc.integer()).map((seed) => {
  const random = createRandom(seed);
  const createWords = (min, max) => createPhrase(random, LANGUAGE, random.nextInteger(min, max));
  return {
    before: createWords(20, 200),
    head: createWords(6, 40),
    tail: createWords(6, 40),
    after: createWords(20, 200),
    otherText: createWords(20, 200),
  };
});

function assertAfterChange(status, changePage) {
  return fc.assert(
    fc.asyncProperty(passageArbitrary, (passage) => {
      const { before, head, tail, after } = passage;
      return expectMatch(`${before} ⟦${head} ${tail}⟧ ${after}`, changePage(passage), status);
    }),
  );
}

/** The least edit distance between `expected` and a prefix of `actual`, by the textbook method. */
function getPrefixEditDistance(expected, actual) {
  let row = Array.from({ length: actual.length + 1 }, (_cell, column) => column);
  for (const character of expected) {
    const nextRow = [row[0] + 1];
    [...actual].forEach((other, column) => {
      const substitution = row[column] + Number(character !== other);
      nextRow.push(Math.min(substitution, row[column + 1] + 1, nextRow[column] + 1));
    });
    row = nextRow;
  }
  return Math.min(...row);
}

test('any span of any text is found again in the same text', () => {
  const unit = fc.oneof(
    fc.constantFrom('a', 'b', '1', '.', ' ', '\n', '-', '—', '\u0301', '\u00ad', 'ﬁ', '한', '🌍'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const textArbitrary = fc.string({ unit, maxLength: 30 });

  return fc.assert(
    fc.asyncProperty(textArbitrary, textArbitrary, textArbitrary, async (before, quote, after) => {
      const index = await createTextIndex(before + quote + after);
      const span = { start: before.length, end: before.length + quote.length };
      const anchor = await describeSpan(index, span);
      fc.pre(anchor !== null);

      const [match] = await locateAnchors(index, [anchor]);

      expect(match.isChanged).toBe(false);
      expect(toFoldedSpan(index, match)).toEqual(toFoldedSpan(index, span));
    }),
    { numRuns: 2000 },
  );
});

test('a quote that moves into other text is unchanged', () =>
  assertAfterChange(
    'unchanged',
    ({ before, head, tail, after, otherText }) =>
      `${before} ${after} ${otherText}. ⟦${head} ${tail}⟧.`,
  ));

test('a quote with an inserted "not" is changed', () =>
  assertAfterChange(
    'changed',
    ({ before, head, tail, after }) => `${before} ⟦${head} not ${tail}⟧ ${after}`,
  ));

test('a quote that other text replaces is missing', () =>
  assertAfterChange(
    'missing',
    ({ before, after, otherText }) => `${before} ${otherText} ${after}`,
  ));

describe('alignEdges', () => {
  const createArbitrary = (maxLength) =>
    fc.string({ unit: fc.constantFrom('a', 'b', 'c'), maxLength });
  const reverseText = (text) => [...text].reverse().join('');

  test('counts the same errors as the textbook method on short strings', () => {
    fc.assert(
      fc.property(createArbitrary(7), createArbitrary(10), (expected, actual) => {
        expect(alignEdges(expected, actual, FORWARD).errorCount).toBe(
          getPrefixEditDistance(expected, actual),
        );
      }),
    );
  });

  test('aligns backward as it aligns the reversed strings forward', () => {
    fc.assert(
      fc.property(createArbitrary(40), createArbitrary(40), (expected, actual) => {
        expect(alignEdges(expected, actual, BACKWARD)).toEqual(
          alignEdges(reverseText(expected), reverseText(actual), FORWARD),
        );
      }),
    );
  });
});
