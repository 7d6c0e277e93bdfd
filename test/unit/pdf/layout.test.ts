import fc from 'fast-check';

import { createColumn, createItem, quotePages } from '../../fixtures/pdfText';

const FIRST_LINES = [
  'the levy was paid by every',
  'plant in the north, and it',
  'raised far more money than',
];
const SECOND_LINES = [
  'the ministry had forecast,',
  'so that the rate was cut a',
  'year after it was enacted.',
];
const SENTENCE = [...FIRST_LINES, ...SECOND_LINES].join(' ');

describe('columns', () => {
  const leftColumn = createColumn(FIRST_LINES);
  const rightColumn = createColumn(SECOND_LINES, { left: 220 });

  it.each([
    ['one after the other', [...leftColumn, ...rightColumn]],
    ['right column first', [...rightColumn, ...leftColumn]],
    ['row by row', leftColumn.flatMap((item, index) => [item, rightColumn[index]])],
  ])('reads down each of two columns printed %s', (_, items) => {
    expect(quotePages([items])).toBe(SENTENCE);
  });

  it('keeps a masthead above the second column out of the sentence', () => {
    const masthead = createItem('Thursday 6 August', { left: 220, baseline: 260 });
    expect(quotePages([[...leftColumn, ...rightColumn, masthead]], 'the levy', 'enacted.')).toBe(
      SENTENCE,
    );
  });

  it('reads a heading that was printed last where it stands', () => {
    const heading = createItem('Results', { baseline: 270, fontSize: 16 });
    expect(quotePages([[...leftColumn, heading]], 'Results', 'paid')).toBe(
      'Results\nthe levy was paid',
    );
  });

  it('reads a table by rows, with its cells apart', () => {
    const countries = createColumn(['Austria', 'Belgium', 'Denmark']);
    const figures = createColumn(['8.9', '11.5', '5.8'], { left: 200 });
    const items = countries.flatMap((item, index) => [item, figures[index]]);
    expect(quotePages([items])).toBe('Austria\t8.9\nBelgium\t11.5\nDenmark\t5.8');
  });
});

describe('paragraphs', () => {
  it('ends a paragraph at a wider line spacing', () => {
    const items = [...createColumn(SECOND_LINES), createItem('Prices fell.', { baseline: 346 })];
    expect(quotePages([items], 'enacted')).toBe('enacted.\n\nPrices fell.');
  });

  it('ends a paragraph before an indented line', () => {
    const items = [
      ...createColumn(SECOND_LINES),
      createItem('Prices fell.', { left: 84, baseline: 336 }),
    ];
    expect(quotePages([items], 'enacted')).toBe('enacted.\n\nPrices fell.');
  });

  it('rejoins double-spaced lines', () => {
    const lines = [
      'It was heard in the District',
      'Court for the State of New',
      'York on the first of May.',
    ];
    expect(quotePages([createColumn(lines, {}, 24)])).toBe(lines.join(' '));
  });

  it('keeps list items on their own lines', () => {
    expect(quotePages([createColumn(['Terms:', '1. Pay', '2. Leave'])])).toBe(
      'Terms:\n1. Pay\n2. Leave',
    );
  });

  it('leaves out the line numbers of a bill', () => {
    const numbers = createColumn(['1', '2', '3', '4', '5', '6'], { left: 55 });
    const items = createColumn([...FIRST_LINES, ...SECOND_LINES]).flatMap((item, index) => [
      numbers[index],
      item,
    ]);
    expect(quotePages([items], 'the levy', 'enacted.')).toBe(SENTENCE);
  });

  it('keeps the numbers of a ranking', () => {
    const numbers = createColumn(['1', '2', '3', '4', '5'], { left: 55 });
    const names = createColumn(['Norway', 'Sweden', 'Canada', 'France', 'Poland']);
    const items = names.flatMap((item, index) => [numbers[index], item]);
    expect(quotePages([items], 'Norway', 'Canada')).toMatch(/^Norway\s2 Sweden\s3 Canada$/);
  });
});

describe('a quote across a page break', () => {
  function quoteAround(firstExtra: ReturnType<typeof createColumn>, secondExtra = firstExtra) {
    const pages = [
      [...firstExtra, ...createColumn(FIRST_LINES)],
      [...secondExtra, ...createColumn(SECOND_LINES)],
    ];
    return quotePages(pages, 'the levy', 'enacted.');
  }

  it.each(['7', '- 7 -', 'Page 7 of 12', 'vii'])('leaves out the page number "%s"', (text) => {
    expect(quoteAround([createItem(text, { baseline: 700 })], [])).toBe(SENTENCE);
  });

  it('leaves out a repeated header', () => {
    expect(quoteAround([createItem('Energy Policy', { baseline: 80 })])).toBe(SENTENCE);
  });

  it('leaves out alternating headers that carry the page number', () => {
    const leftHeader = createItem('212 Okafor and Lind', { baseline: 80 });
    const rightHeader = createItem('Carbon levies 213', { baseline: 80 });
    expect(quoteAround([leftHeader], [rightHeader])).toBe(SENTENCE);
  });

  it('keeps a heading at the top of the next page', () => {
    expect(quoteAround([], [createItem('Findings', { baseline: 80 })])).toContain('Findings');
  });

  const footnote = [
    createItem('1', { baseline: 597, fontSize: 5 }),
    createItem('See the annex.', { left: 77, baseline: 600, fontSize: 8 }),
  ];

  it('leaves out a footnote that interrupts the sentence', () => {
    expect(quoteAround(footnote, [])).toBe(SENTENCE);
  });

  it('keeps a footnote in which the selection ends', () => {
    expect(quotePages([[...footnote, ...createColumn(SECOND_LINES)]], 'enacted')).toBe(
      'enacted.\n\n¹ See the annex.',
    );
  });
});

it('loses and invents no letter, wherever the runs lie in the body of the page', () => {
  const placement = fc.record({
    left: fc.integer({ min: 0, max: 600 }),
    baseline: fc.integer({ min: 150, max: 600 }),
  });
  const sortLetters = (text: string) => [...text.replace(/\s/g, '')].sort().join('');
  const runs = fc.uniqueArray(fc.tuple(fc.stringMatching(/^[A-Za-z][a-z ]{0,40}$/), placement), {
    selector: ([text]) => text.trim(),
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(runs, (entries) => {
      const quote = quotePages([entries.map(([text, position]) => createItem(text, position))]);
      expect(sortLetters(quote)).toBe(sortLetters(entries.map(([text]) => text).join('')));
    }),
    { seed: 1 },
  );
});
