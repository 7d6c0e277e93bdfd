import {
  AFTER,
  BEFORE,
  CONCLUSION,
  expectMatch,
  INTRODUCTION,
  joinSentences,
  QUOTE,
  UNRELATED,
} from './support';

test.each(['a ⟦fee⟧ is a fee', 'a fee is a ⟦fee⟧'])('finds its own occurrence in "%s"', (text) =>
  expectMatch(text, text, 'unchanged'),
);

test('finds the second occurrence after the surrounding sentences are rewritten', () => {
  const sentence = 'In the end a fee is a ⟦fee⟧, whatever the statute calls it.';

  return expectMatch(
    joinSentences(BEFORE, sentence, AFTER),
    joinSentences(UNRELATED[0], sentence, UNRELATED[1]),
    'unchanged',
  );
});

describe('a repeated phrase', () => {
  const FIRST =
    '⟦The harbour authority⟧ raised its dues twice without consulting any of the ferry lines or their passengers.';
  const SECOND = 'The harbour authority declined to comment on the report.';
  const ORIGINAL = joinSentences(BEFORE, FIRST, SECOND, AFTER);

  test('is changed when only its own occurrence is edited', () =>
    expectMatch(ORIGINAL, ORIGINAL.replace('⟦The harbour', '⟦The harbor'), 'changed'));

  test('is missing when another occurrence moves into its position', () =>
    expectMatch(ORIGINAL, joinSentences(BEFORE, SECOND, AFTER), 'missing'));
});

test('a phrase is missing when an occurrence from within its suffix moves into its position', () =>
  expectMatch(
    joinSentences(
      BEFORE,
      'The ⟦harbour board⟧ annual report.',
      'The harbour board. January 2008.',
      AFTER,
    ),
    joinSentences(BEFORE, 'The harbour board. January 2008.', AFTER),
    'missing',
  ));

test('a phrase is missing when similar text from within its prefix moves into its position', () =>
  expectMatch(
    joinSentences(BEFORE, 'Published 18 October 2016.', 'Retrieved 20 ⟦October 2018⟧.', AFTER),
    joinSentences(BEFORE, 'Published 18 October 2016.', AFTER),
    'missing',
  ));

test('a short phrase is missing when it recurs only in a new sentence', () =>
  expectMatch(
    joinSentences(BEFORE, 'They opposed the ⟦carbon levy⟧ at first.', AFTER),
    joinSentences(BEFORE, AFTER, 'Read more: is a carbon levy fair?'),
    'missing',
  ));

test('a row is unchanged after a table of similar rows is sorted', () => {
  const rows = Array.from(
    { length: 80 },
    (_row, index) => `Total revenue from harbour dues in district ${index} rose as forecast.`,
  );
  rows[40] = `⟦${rows[40]}⟧`;

  return expectMatch(rows.join('\n'), [...rows].reverse().join('\n'), 'unchanged');
});

test('a line of a table of contents is not taken for a new line with the same leader', () => {
  const leader = '.'.repeat(50);

  return expectMatch(
    `${BEFORE} ⟦Acknowledgments${leader}20⟧ ${AFTER}`,
    `${BEFORE} Response codes${leader}7 ${AFTER}`,
    'missing',
  );
});

describe('boilerplate in a filing', () => {
  const NOTICE =
    'These statements involve risks and uncertainties that management cannot predict. Actual results may differ materially. We undertake no obligation to update them, except as the law requires.';
  const MARKED_NOTICE = NOTICE.replace(/Actual.*?\./, '⟦$&⟧');
  const SECTIONS = [
    `${INTRODUCTION} ${NOTICE}`,
    `${BEFORE} ${NOTICE}`,
    `${QUOTE} ${MARKED_NOTICE}`,
    `${AFTER} ${NOTICE}`,
    `${CONCLUSION} ${NOTICE}`,
  ];
  const ORIGINAL = joinSentences(...SECTIONS);

  test('is found in its own section after a section is added', () =>
    expectMatch(ORIGINAL, joinSentences(UNRELATED[0], NOTICE, ORIGINAL), 'unchanged'));

  test('is changed when every copy is reworded', () =>
    expectMatch(ORIGINAL, ORIGINAL.replaceAll('may differ', 'could differ'), 'changed'));

  test('is missing when its own section is deleted', () =>
    expectMatch(ORIGINAL, ORIGINAL.replace(SECTIONS[2], ''), 'missing'));
});

test('tells apart copies whose whole context is the same by their order', () => {
  const text = `${`${QUOTE} `.repeat(30)}⟦${QUOTE}⟧${` ${QUOTE}`.repeat(30)}`;

  return expectMatch(text, text, 'unchanged');
});
