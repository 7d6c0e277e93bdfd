import { createColumn, createItem, quotePages } from '../../fixtures/pdfText';

/** Quotes a line that ends with `lineEnd` and the next, in a document that also has `otherLines`. */
function quoteLineBreak(lineEnd: string, lineStart: string, otherLines: string[] = []) {
  const column = createColumn([
    `a line that fills the whole column ‹ ${lineEnd}`,
    `${lineStart} ›`,
  ]);
  return quotePages([column, createColumn(otherLines)], '‹', '›').slice(2, -2);
}

describe('a wrapped line', () => {
  it.each([
    ['net', 'zero', 'net zero'],
    ['regu-', 'lation', 'regulation'],
    ['REGU-', 'LATION', 'REGULATION'],
    ['Anglo-', 'Saxon', 'Anglo-Saxon'],
    ['FAA-', 'approved', 'FAA-approved'],
    ['COVID-', '19', 'COVID-19'],
    ['10-', 'year', '10-year'],
    ['e-', 'mail', 'e-mail'],
    ['pre-', 'and post-war', 'pre- and post-war'],
    ['1990–', '2020', '1990–2020'],
    ['cost—', 'not price', 'cost—not price'],
    ['cost –', 'not price', 'cost – not price'],
    ['https://example.org/net-', 'zero', 'https://example.org/net-zero'],
    ['https://example.org', 'for details', 'https://example.org for details'],
    ['日本の', '水政策', '日本の水政策'],
    ['한국의', '정책', '한국의 정책'],
  ])('joins "%s" and "%s" as "%s"', (lineEnd, lineStart, expected) => {
    expect(quoteLineBreak(lineEnd, lineStart)).toBe(expected);
  });

  it('keeps a hyphen that the document also prints inside a line', () => {
    expect(quoteLineBreak('low-', 'cost', ['Low-cost loans'])).toBe('low-cost');
  });

  it('follows the commoner spelling', () => {
    expect(quoteLineBreak('co-', 'operate', ['cooperate, co-operate, cooperate'])).toBe(
      'cooperate',
    );
  });

  it('keeps a hyphen after a word in a document that does not hyphenate', () => {
    const otherLines = Array(36).fill('a long run of lines that all wrap at a space');
    expect(quoteLineBreak('long-', 'lived', otherLines)).toBe('long-lived');
  });

  it('drops a hyphen between two words in a document that hyphenates', () => {
    expect(quoteLineBreak('with-', 'out', ['go with them out there'])).toBe('without');
  });

  it('rejoins a known word whose soft hyphen pdf.js omitted', () => {
    expect(quoteLineBreak('regu', 'lation', ['the regulation applies'])).toBe('regulation');
  });
});

describe('the runs of a line', () => {
  it('expands ligatures', () => {
    expect(quotePages([[createItem('the oﬃce ﬂoor')]])).toBe('the office floor');
  });

  it('restores ideographs that a font maps to radicals', () => {
    expect(quotePages([[createItem('\u2ed1\u2f54')]])).toBe('長水');
  });

  it('keeps other compatibility characters', () => {
    expect(quotePages([[createItem('5 m² at ½ µg')]])).toBe('5 m² at ½ µg');
  });

  it('separates words that only their positions keep apart', () => {
    expect(quotePages([[createItem('net'), createItem('zero', { left: 90 })]])).toBe('net zero');
  });

  it('joins the runs of one word', () => {
    expect(quotePages([[createItem('net'), createItem('work', { left: 87 })]])).toBe('network');
  });

  it('keeps superscripts and subscripts apart from the digits around them', () => {
    const items = [
      createItem('10'),
      createItem('6', { left: 82, baseline: 296, fontSize: 7 }),
      createItem('t of CO', { left: 89 }),
      createItem('2', { left: 124, baseline: 302, fontSize: 7 }),
    ];
    expect(quotePages([items])).toBe('10⁶ t of CO₂');
  });

  it('leaves small capitals on the line', () => {
    expect(quotePages([[createItem('S'), createItem('UMMARY', { left: 77, fontSize: 7 })]])).toBe(
      'SUMMARY',
    );
  });

  it('puts a separately printed accent on its letter', () => {
    expect(quotePages([[createItem('G¨'), createItem('odel', { left: 77 })]])).toBe('Gödel');
  });

  it('reads overprinted text once', () => {
    expect(quotePages([[createItem('Warning'), createItem('Warning', { left: 72.3 })]])).toBe(
      'Warning',
    );
  });

  it('joins a drop capital to its word', () => {
    const capital = createItem('T', { baseline: 324, fontSize: 40 });
    expect(quotePages([[capital, createItem('he levy', { left: 94 })]])).toBe('The levy');
  });

  it('reads right-to-left runs from the right', () => {
    expect(quotePages([[createItem('עולם'), createItem('שלום', { left: 96 })]])).toBe('שלום עולם');
  });
});
