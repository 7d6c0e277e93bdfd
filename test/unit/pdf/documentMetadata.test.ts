import * as v from 'valibot';

import { readCitationMetadata } from '../../../src/page/pdf/documentMetadata';
import { citationMetadataSchema } from '../../../src/protocol/citationMetadata';

function readMetadata(info: object, xmp: Record<string, unknown> = {}) {
  return readCitationMetadata({ info, metadata: new Map(Object.entries(xmp)) }, 'levy.pdf');
}

it.each([
  '',
  ' ',
  'untitled',
  'Untitled-1',
  'Microsoft Word - x.doc',
  'paper_v3.dvi',
  'PowerPoint Presentation',
])('replaces the title "%s" with the file name', (Title) => {
  expect(readMetadata({ Title }).title).toBe('levy.pdf');
});

it.each(['Untitled works and their owners', 'Title 42', '1984'])(
  'keeps the title "%s"',
  (Title) => {
    expect(readMetadata({ Title }).title).toBe(Title);
  },
);

it('uses the Info title when the XMP title is junk', () => {
  expect(readMetadata({ Title: 'Levies' }, { 'dc:title': 'untitled' }).title).toBe('Levies');
});

it('lists each XMP creator', () => {
  expect(readMetadata({}, { 'dc:creator': ['Okafor, Ada', 'Lind, Per'] }).authors).toMatchObject([
    { family: 'Okafor', given: 'Ada' },
    { family: 'Lind', given: 'Per' },
  ]);
});

it('does not cite an account name as the author', () => {
  expect(readMetadata({ Author: 'Microsoft Office User' }).authors).toEqual([]);
});

it('dates the work by its publication, not by its file', () => {
  expect(
    readMetadata({ CreationDate: 'D:20240101' }, { 'prism:coverdate': '1953-04-25' }).date,
  ).toBe('1953-04-25');
});

it('stays within the limits of the protocol', () => {
  const longText = 'Levy '.repeat(1000);
  const metadata = readMetadata(
    { Title: longText, Author: longText },
    { 'dc:publisher': longText },
  );
  expect(v.is(citationMetadataSchema, metadata)).toBe(true);
});
