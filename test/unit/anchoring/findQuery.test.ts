import { findQuery } from '../../../src/page/anchoring/findQuery';
import { createTextIndex } from '../../../src/page/anchoring/textIndex';

test.each([
  ['ignores case', 'Levy, LEVY, levy', 'levy', ['Levy', 'LEVY', 'levy']],
  ['ignores accents', 'café cafe\u0301 cafe', 'CAFÉ', ['café', 'cafe\u0301', 'cafe']],
  ['folds ß', 'Straße', 'strasse', ['Straße']],
  ['folds Turkish i', 'İstanbul ılık', 'istanbul ilik', ['İstanbul ılık']],
  ['folds final sigma', 'λόγος', 'ΛΟΓΟΣ', ['λόγος']],
  ['folds strokes', 'Łódź', 'lodz', ['Łódź']],
  ['ignores Arabic vowel points', 'كَتَبَ', 'كتب', ['كَتَبَ']],
  ['ignores the style of apostrophes', 'it’s', "it's", ['it’s']],
  ['ignores soft hyphens', 'inter\u00adnational', 'international', ['inter\u00adnational']],
  ['matches a subscript digit', 'CO₂', 'co2', ['CO₂']],
  ['matches any white space', 'carbon\n\u00a0 tax', 'carbon tax', ['carbon\n\u00a0 tax']],
  ['does not cross a gap that the query lacks', 'now here, nowhere', 'nowhere', ['nowhere']],
  ['requires the gaps of the query', 'now here, nowhere', 'now here', ['now here']],
  ['treats the query as text', 'a.c (x) abc', 'a.c (', ['a.c (']],
  ['does not overlap matches', 'aaaaa', 'aa', ['aa', 'aa']],
  ['matches inside Chinese text', '新的水政策出台', '政策', ['政策']],
  ['keeps voiced kana apart', 'かがか', 'か', ['か', 'か']],
  ['matches whole Hangul syllables', '한 하', '하', ['하']],
  ['matches emoji', 'a 🌍 b 🌎', '🌍', ['🌍']],
  ['finds nothing for a blank query', 'a b', ' ', []],
])('%s', async (_name, text, query, expected) => {
  const spans = await findQuery(await createTextIndex(text), query);

  expect(spans.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
});

test('keeps offsets right in long text that grows when folded', async () => {
  const text = `${'한'.repeat(20_000)}levy`;

  expect(await findQuery(await createTextIndex(text), 'levy')).toEqual([
    { start: 20_000, end: 20_004 },
  ]);
});
