import {
  AFTER,
  BEFORE,
  CONCLUSION,
  joinSentences,
  locateAndMark,
  QUOTE,
  UNRELATED,
} from './support';

async function expectImportedMatch(anchor, markedText, status) {
  expect(await locateAndMark({ prefix: '', suffix: '', ...anchor }, markedText)).toEqual({
    status,
    markedText,
  });
}

describe('a selector with 32 characters of context', () => {
  const ANCHOR = { exact: QUOTE, prefix: `${BEFORE}\n  `.slice(-32), suffix: AFTER.slice(0, 32) };

  test('is found although the page has other white space between blocks', () =>
    expectImportedMatch(ANCHOR, `${BEFORE}⟦${QUOTE}⟧\n${AFTER}`, 'unchanged'));

  test('is found after its context is gone', () =>
    expectImportedMatch(ANCHOR, joinSentences(UNRELATED[0], `⟦${QUOTE}⟧`), 'unchanged'));

  test('is changed by an edit', () =>
    expectImportedMatch(ANCHOR, `${BEFORE} ⟦${QUOTE.replace('12', '9')}⟧ ${AFTER}`, 'changed'));

  test('chooses between repetitions', () =>
    expectImportedMatch({ exact: 'fee', prefix: 'a fee is a ' }, 'a fee is a ⟦fee⟧', 'unchanged'));

  test('is missing when several sentences resemble it equally', () =>
    expectImportedMatch(
      ANCHOR,
      joinSentences(QUOTE.replace('12', '30'), CONCLUSION, QUOTE.replace('12', '45')),
      'missing',
    ));
});

describe('a selector without context', () => {
  test('is found by its text', () =>
    expectImportedMatch({ exact: ` ${QUOTE}\n` }, `${BEFORE} ⟦${QUOTE}⟧ ${AFTER}`, 'unchanged'));

  test('prefers a whole word with the same case', () =>
    expectImportedMatch({ exact: 'fee' }, 'Fee rules: coffee carries no ⟦fee⟧.', 'unchanged'));

  test('is changed by a small edit', () =>
    expectImportedMatch({ exact: QUOTE }, `${BEFORE} ⟦${QUOTE.replace('12', '9')}⟧`, 'changed'));

  test('is missing when it is short and only similar text exists', () =>
    expectImportedMatch({ exact: 'emissions by 15 percent' }, QUOTE, 'missing'));

  test('is missing when it is blank', () =>
    expectImportedMatch({ exact: ' \n' }, QUOTE, 'missing'));
});
