import * as fc from 'fast-check';
import * as v from 'valibot';

import { convertAnnotation } from '../../../src/lib/backup/hypothesis/convertAnnotation';
import { recordBatchSchema } from '../../../src/lib/backup/recordSchemas';
import { createAnnotation } from './support/hypothesis';

function convertFields(fields) {
  return convertAnnotation(createAnnotation(fields));
}

test.each([
  ['a page note', { target: [{ source: 'https://example.org/levy' }] }, 'noQuote'],
  ['an image region', { target: [{ selector: [{ type: 'ShapeSelector' }] }] }, 'noQuote'],
  ['a blank quote', { exact: ' \n ' }, 'noQuote'],
  ['a reply', { references: ['parent'] }, 'reply'],
  ['a local PDF', { uri: 'urn:x-pdf:0123abcd' }, 'noWebUrl'],
  ['a script URL', { uri: 'javascript:alert(1)' }, 'noWebUrl'],
  ['an ambiguous date', { created: '01/02/2026' }, 'invalidDate'],
  ['a time without an offset', { created: '2026-03-02T10:20:30' }, 'invalidDate'],
  ['a quote of 5,001 characters', { exact: 'q'.repeat(5001) }, 'quoteTooLong'],
  ['a note of 2,001 characters', { text: 'n'.repeat(2001) }, 'noteTooLong'],
  ['a negative page index', { selectors: [{ type: 'PageSelector', index: -1 }] }, 'malformed'],
  ['a note that is not text', { text: 12 }, 'malformed'],
])('skips %s', (_name, fields, reason) => {
  expect(convertFields(fields)).toMatchObject({ capture: null, reasons: [reason] });
});

test('keeps a quote and a note of exactly the maximum length', () => {
  const { capture, reasons } = convertFields({ exact: 'q'.repeat(5000), text: 'n'.repeat(2000) });
  expect([capture.quote.length, capture.annotation.length, reasons]).toEqual([5000, 2000, []]);
});

test('reports tags that do not fit and keeps the whole note', () => {
  const text = 'n'.repeat(1995);
  expect(convertFields({ text, tags: ['policy'] })).toMatchObject({
    capture: { annotation: text },
    reasons: ['tagsOmitted'],
  });
});

test('reports a shortened title and splits no character', () => {
  expect(convertFields({ document: { title: [`${'t'.repeat(299)}😀`] } })).toMatchObject({
    capture: { pageTitle: 't'.repeat(299) },
    reasons: ['titleShortened'],
  });
});

test('accepts a title given as one string', () => {
  expect(convertFields({ document: { title: 'Draft' } }).capture.pageTitle).toBe('Draft');
});

test.each([
  [['policy'], 'insight'],
  [['policy', 'Question'], 'question'],
  [['source-fact', 'action'], 'source_fact'],
])('gives tags %j the type %s', (tags, expectedType) => {
  expect(convertFields({ tags }).capture.type).toBe(expectedType);
});

test('writes tags without a leading blank line when there is no note', () => {
  expect(convertFields({ tags: ['a', 'b'] }).capture.annotation).toBe('Tags: a, b');
});

test('replaces mention markup with its text', () => {
  const text = 'Ask <a data-hyp-mention="" data-userid="acct:editor@hypothes.is">@editor</a> <b>';
  expect(convertFields({ text }).capture.annotation).toBe('Ask @editor <b>');
});

test.each([0, '0'])('labels the PDF page at index %j with its one-based number', (index) => {
  const { capture } = convertFields({ selectors: [{ type: 'PageSelector', index }] });
  expect(capture.pdfPage).toEqual({ number: 1, label: '1' });
});

test('derives a stable id from the content of an annotation without an id', () => {
  const [first, repeated, other] = ['one', 'one', 'two'].map(
    (exact) => convertFields({ id: undefined, exact }).capture.id,
  );
  expect(repeated).toBe(first);
  expect(other).not.toBe(first);
});

test('produces only captures that a backup can hold', () => {
  const text = fc.string({ unit: 'binary' });
  const fields = fc.record({
    id: text,
    exact: text.map((suffix) => `q${suffix}`),
    text,
    tags: fc.array(text),
    uri: fc.webUrl({ withFragments: true, withQueryParameters: true }),
    document: fc.record({ title: text }),
  });
  fc.assert(
    fc.property(fields, (annotationFields) => {
      const records = [convertFields(annotationFields).capture];
      expect(v.is(recordBatchSchema, { kind: 'captures', records })).toBe(true);
    }),
    { seed: 7 },
  );
});
