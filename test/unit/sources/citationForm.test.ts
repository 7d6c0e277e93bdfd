import * as v from 'valibot';

import {
  citationFormSchema,
  createFormValues,
  getCorrections,
} from '../../../src/lib/citations/citationForm';
import { ARTICLE_METADATA, createLiteral, createPerson } from '../../fixtures/sources';

const INITIAL_VALUES = createFormValues(ARTICLE_METADATA);

test('an untouched form has no corrections', () => {
  expect(getCorrections(INITIAL_VALUES, INITIAL_VALUES)).toEqual({});
});

test.each([
  ['title', ' Two\nlines ', 'Two lines'],
  ['date', '4 may 2020', '2020-05-04'],
  ['date', '', ''],
  ['doi', 'https://doi.org/10.5555/x1 ', '10.5555/x1'],
  ['volume', 'Vol. 12', '12'],
  ['issue', 'no.3', '3'],
  ['pages', 'pp. 12 – 19', '12-19'],
  [
    'authors',
    'Jane Smith\nWater Board\n',
    [createPerson('Smith', 'Jane'), createLiteral('Water Board')],
  ],
  ['authors', '“Carbon Brief”', [createLiteral('Carbon Brief')]],
  [
    'authors',
    'Smith, J., & Doe, A. B.',
    [createPerson('Smith', 'J.'), createPerson('Doe', 'A. B.')],
  ],
])('%s typed as %j is the only correction', (field, text, expected) => {
  expect(getCorrections(INITIAL_VALUES, { ...INITIAL_VALUES, [field]: text })).toEqual({
    [field]: expected,
  });
});

test.each([
  ['title', ' ', 'Title required'],
  ['date', '04/05/2020', 'Either number could be the month'],
  ['date', '31 June 2020', 'Enter a date'],
  ['doi', 'x1', 'Enter a DOI'],
])('%s typed as %j is refused with its cause', (field, text, message) => {
  expect(() => v.parse(citationFormSchema, { ...INITIAL_VALUES, [field]: text })).toThrow(message);
});

test('editing one author changes none of the others', () => {
  const authors = [
    createLiteral('Carbon Brief'),
    createLiteral('Smith, Jones & Partners'),
    createLiteral('Rivers; Lakes "North"'),
    createPerson('Bank', 'Anna'),
    createPerson('García López', 'Ana María'),
    createPerson('Sukarno', ''),
  ];
  const values = createFormValues({ ...ARTICLE_METADATA, authors });
  expect(getCorrections(values, { ...values, authors: `${values.authors}\nJane Smith` })).toEqual({
    authors: [...authors, createPerson('Smith', 'Jane')],
  });
});
