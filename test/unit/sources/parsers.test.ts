import { parseAuthorList, parseAuthorName } from '../../../src/protocol/citations/parseAuthors';
import { isAmbiguousDate, parseDate } from '../../../src/protocol/citations/parseDate';
import { createDoiUrl, parseDoi } from '../../../src/protocol/citations/parseDoi';
import { createLiteral, createPerson } from '../../fixtures/sources';

describe('parseAuthorName', () => {
  test.each([
    ['Anne Larivière', 'Larivière', 'Anne'],
    ['  Larivière ,  Anne ', 'Larivière', 'Anne'],
    ['Juan Pablo Alonso', 'Alonso', 'Juan Pablo'],
    ['B Okafor', 'Okafor', 'B'],
    ['Okafor CJ', 'Okafor', 'CJ'],
    ['C.J.Okafor', 'Okafor', 'C.J.'],
    ['Jan van der Berg', 'van der Berg', 'Jan'],
    ['Berg, Jan van der', 'Berg', 'Jan van der'],
    ['Dr. Jane Smith, PhD', 'Smith', 'Jane'],
    ['Martin King, Jr.', 'King Jr.', 'Martin'],
    ['Press, William H.', 'Press', 'William H.'],
  ])('splits %j', (text, family, given) => {
    expect(parseAuthorName(text)).toEqual(createPerson(family, given));
  });

  test.each([
    'Water Board',
    'World Health Organization',
    'U.S. Army',
    'U.S. Congress',
    'Friends of the Earth',
    'Acme, Inc.',
    'The Guardian',
    'GBD 2019 Collaborators',
    'UNESCO',
    '王小明',
  ])('keeps %j whole', (name) => {
    expect(parseAuthorName(name)).toEqual(createLiteral(name));
  });
});

describe('parseAuthorList', () => {
  test.each([
    'Jane Smith; John Doe',
    'Jane Smith, John Doe',
    'By Jane Smith and John Doe',
    'Jane Smith & John Doe et al.',
    'Smith, Jane and Doe, John',
    'Smith, Jane, Doe, John',
    'Smith, Jane\r\n\r\nDoe, John\n',
  ])('finds two people in %j', (text) => {
    expect(parseAuthorList(text)).toEqual([
      createPerson('Smith', 'Jane'),
      createPerson('Doe', 'John'),
    ]);
  });

  test.each([
    'Carbon Brief',
    'Department for Environment, Food and Rural Affairs',
    'Ernst & Young',
  ])('does not guess that %j names a person', (name) => {
    expect(parseAuthorList(name)).toEqual([createLiteral(name)]);
  });

  test('finds no author in blank text', () => {
    expect(parseAuthorList(' ; \n')).toEqual([]);
  });
});

describe('parseDate', () => {
  test.each([
    '2019-04-22',
    '2019/4/22',
    '20190422',
    '2019-04-22T23:30:00-08:00',
    '2019-04-22T00:00:00.000Z',
    "D:20190422103000+02'00'",
    'Apr 22, 2019',
    ' 22nd of April 2019 ',
    '2019 Apr 22',
    'Mon, 22 Apr 2019 10:00:00 GMT',
    'April 22, 2019 at 3:05 p.m.',
    '22/04/2019',
    '4/22/2019',
    '22.04.2019',
    '２０１９年４月２２日',
  ])('reads the day in %j', (text) => {
    expect(parseDate(text)).toBe('2019-04-22');
  });

  test.each([
    ['2019', '2019'],
    ['Spring 2019', '2019'],
    ['Sept. 2019', '2019-09'],
    ['09/2019', '2019-09'],
  ])('adds no precision to %j', (text, expected) => {
    expect(parseDate(text)).toBe(expected);
  });

  test.each(['', 'soon', '2019-02-30', '2019-13', '4/5/19', '0001-01-01', 'Room 2019'])(
    'rejects %j',
    (text) => {
      expect(parseDate(text)).toBe('');
    },
  );

  test('keeps only the year when either number can be the month', () => {
    expect(parseDate('04/05/2019')).toBe('2019');
  });

  test('equal day and month are not ambiguous', () => {
    expect(isAmbiguousDate('05/05/2019')).toBe(false);
  });
});

describe('parseDoi', () => {
  test.each([
    '10.5555/x1',
    ' DOI: 10.5555/x1. ',
    'info:doi/10.5555/x1',
    'doi.org/10.5555/x1',
    'doi: https://doi.org/10.5555/x1',
    'http://dx.doi.org/10.5555%2Fx1?via=mail',
    '10.\u200b5555/\u200bx1',
  ])('reads %j', (text) => {
    expect(parseDoi(text)).toBe('10.5555/x1');
  });

  test.each(['10.5555', 'urn:isbn:123', 'See 10.5555/x1', 'https://example.org/10.5555/x1'])(
    'rejects %j',
    (text) => {
      expect(parseDoi(text)).toBe('');
    },
  );

  test('reads back the URL of a DOI with reserved characters', () => {
    const doi = '10.5555/(SICI)1<5::AID>3.0.CO;2-#';
    expect(parseDoi(createDoiUrl(doi))).toBe(doi);
  });
});
