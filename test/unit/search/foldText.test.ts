import fc from 'fast-check';

import { foldText } from '../../../src/lib/search/foldText';
import { parseSearchTerms } from '../../../src/lib/search/searchTerms';

test.each([
  ['resume', 'RÉSUMÉ'],
  ['strasse', 'Straße'],
  ['straße', 'STRAẞE'],
  ['istanbul', 'İSTANBUL'],
  ['isik', 'ışık'],
  ['νομοσ', 'ΝΌΜΟΣ'],
  ['soren', 'Søren'],
  ['lodz', 'Łódź'],
  ['oeuvre', 'Œuvre'],
  ['dong viet', 'Đồng Việt'],
  ['office', 'oﬃce'],
  ['abc123', 'ＡＢＣ１２３'],
  ['CO2', 'CO₂'],
  ['5 μm', '5\u00a0µm'],
  [`"it's"`, '“it’s”'],
  ['2019-2024', '2019–2024'],
  ['long-term', 'long\u2011term'],
  ['policy', 'pol\u00adicy'],
  ['отчет', 'Отчёт'],
  ['שלום', 'שָׁלוֹם'],
  ['احمد', 'أَحْمَد'],
  ['ガス', 'ｶﾞｽ'],
])('%j matches %j', (typed, text) => {
  expect(foldText(typed)).toBe(foldText(text));
});

test.each([
  ['か', 'が'],
  ['は', 'は\u309a'],
  ['ปา', 'ป่า'],
  ['कल', 'कुल'],
  ['하', '한'],
  ['мои', 'мой'],
  ['=', '≠'],
])('%j does not match %j', (typed, text) => {
  expect(foldText(text)).not.toContain(foldText(typed));
});

test('composed and decomposed input fold alike', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
  });
  fc.assert(property, { seed: 20270107, numRuns: 500 });
});

test.each([
  [' Carbon\tTAX carbon ', ['carbon', 'tax']],
  ['政策\u3000能源', ['政策', '能源']],
  [' \u200b ', []],
])('the search text %j has the terms %j', (searchText, expected) => {
  expect(parseSearchTerms(searchText)).toEqual(expected);
});
