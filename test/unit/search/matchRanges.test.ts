import fc from 'fast-check';

import { findMatchRanges } from '../../../src/lib/search/matchRanges';
import { parseSearchTerms } from '../../../src/lib/search/searchTerms';

function listMarkedTexts(text, searchText) {
  return findMatchRanges(text, searchText).map(({ start, end }) => text.slice(start, end));
}

test.each([
  ['Tax the taxes', 'tax', ['Tax', 'tax']],
  ['Her re\u0301sume\u0301 came', 'resume', ['re\u0301sume\u0301']],
  ['Straße und Maß', 'und', ['und']],
  ['Straße', 'stras', ['Straß']],
  ['oﬃce', 'fice', ['ﬃce']],
  ['İİ İzmir', 'izmir', ['İzmir']],
  ['😀 10⁶ t of CO₂.', 'co2', ['CO₂']],
  ['pol\u00adicy', 'policy', ['pol\u00adicy']],
  ['ｶﾞｽとカス', 'ガス', ['ｶﾞｽ']],
  ['한국'.normalize('NFD'), '국', ['국'.normalize('NFD')]],
  ['新的能源政策', '政策 能源', ['能源政策']],
  ['decarbonise', 'bonis carbon', ['carbonis']],
  ['a.*b (c)', '.* (', ['.*', '(']],
  ['carbon', 'water', []],
  ['carbon', '  ', []],
])('in %j, %j marks %j', (text, searchText, expected) => {
  expect(listMarkedTexts(text, searchText)).toEqual(expected);
});

test('searching for a whole text marks all of its terms', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    const markedText = listMarkedTexts(text, text).join(' ');
    expect(parseSearchTerms(markedText)).toEqual(parseSearchTerms(text));
  });
  fc.assert(property, { seed: 20270107, numRuns: 1000 });
});
