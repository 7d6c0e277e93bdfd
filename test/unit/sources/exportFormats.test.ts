import { assignCitationKeys } from '../../../src/lib/citations/citationKeys';
import { EXPORT_FORMATS } from '../../../src/lib/citations/exportFormats';
import type { Source } from '../../../src/lib/models/source';
import {
  ARTICLE_METADATA,
  createLiteral,
  createPerson,
  createSource,
} from '../../fixtures/sources';

// Node's own loader is used because citation-js requires an ES module, which Jest's cannot load.
const requireInNode = process.getBuiltinModule('module').createRequire(__filename);
const { Cite } = requireInNode('@citation-js/core');
requireInNode('@citation-js/plugin-bibtex');
requireInNode('@citation-js/plugin-ris');

describe.each(EXPORT_FORMATS)('$label read back by citation-js', ({ formatSources }) => {
  function readBack(...sources: Source[]) {
    return new Cite(formatSources(assignCitationKeys(sources))).data;
  }

  test('has every field of an article', () => {
    expect(readBack(createSource(ARTICLE_METADATA))).toMatchObject([
      {
        id: 'lariviere2019levy',
        type: 'article-journal',
        title: 'The levy and the river',
        author: [
          { family: 'Larivière', given: 'Anne' },
          { family: 'Okafor', given: 'Chidi J' },
        ],
        issued: { 'date-parts': [[2019, 4, 22]] },
        'container-title': 'Water Policy Letters',
        volume: '14',
        issue: '4',
        page: '101-118',
        DOI: '10.5555/wpl.2019.14',
        URL: 'https://example.org/levy',
      },
    ]);
  });

  test.each([
    'R&D at 50% of $5 #1 a_b',
    'Sets {a, b} and one open { brace',
    'A closing } brace, year = {1066',
    'C:\\levy ~ x^2 < y | z > 0',
    'Économie, Straße, Łódź, İzmir',
    '水政策の研究 한국어',
    "The --force flag, it's `quoted''",
  ])('keeps the text %j', (text) => {
    expect(readBack(createSource({ title: text, publisher: text }))).toMatchObject([
      { title: text, publisher: text },
    ]);
  });

  test.each(['Water Board', 'Food and Drug Office', 'R&D Board', '王小明'])(
    'keeps the name %j whole',
    (name) => {
      const [item] = readBack(createSource({ title: 'Levy', authors: [createLiteral(name)] }));
      expect(item.author.map(({ literal, family, given }) => [literal ?? family, given])).toEqual([
        [name, undefined],
      ]);
    },
  );

  test('an organisation with a comma does not become a person', () => {
    const [item] = readBack(createSource({ authors: [createLiteral('Office of Health, Safety')] }));
    expect(item.author).toHaveLength(1);
    expect(item.author[0].given).toBeUndefined();
  });

  test('keeps an address and a DOI verbatim', () => {
    const url = 'https://example.org/~a_b?q=50%25&r=1';
    expect(readBack(createSource({ title: 'Levy', doi: '10.5555/a_b' }, { url }))).toMatchObject([
      { URL: url, DOI: '10.5555/a_b' },
    ]);
  });

  test('a line break in a field starts no record', () => {
    expect(readBack(createSource({ title: 'A\nER  - \nTY  - JOUR\n}\n@misc{b,' }))).toHaveLength(1);
  });

  test('invents no author or date', () => {
    const [item] = readBack(createSource({ title: 'Levy' }));
    expect([item.author, item.issued]).toEqual([undefined, undefined]);
  });
});

describe('assignCitationKeys', () => {
  function listKeys(...sources: Source[]) {
    return assignCitationKeys(sources).map(({ citationKey }) => citationKey);
  }

  test('numbers sources that would share a key', () => {
    const source = createSource(ARTICLE_METADATA);
    expect(listKeys(source, source, source)).toEqual([
      'lariviere2019levy',
      'lariviere2019levy-2',
      'lariviere2019levy-3',
    ]);
  });

  test('leaves a stored key with its source, whatever the order and case', () => {
    const keyedSource = createSource(ARTICLE_METADATA, { citationKey: 'Lariviere2019Levy' });
    expect(listKeys(createSource(ARTICLE_METADATA), keyedSource)).toEqual([
      'lariviere2019levy-2',
      'Lariviere2019Levy',
    ]);
  });

  test('uses the domain when no name has a Latin letter', () => {
    const source = createSource({
      title: '水政策',
      date: '2020',
      authors: [createPerson('王', '小明')],
    });
    expect(listKeys(source)).toEqual(['example2020']);
  });
});
