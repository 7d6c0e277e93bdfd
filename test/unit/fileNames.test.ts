import fc from 'fast-check';

import { createExportFileName } from '../../src/lib/fileNames';

const createDigestName = (name) =>
  createExportFileName({
    name,
    kind: 'digest',
    date: new Date(2027, 0, 7, 23, 59),
    extension: 'md',
  });

test.each([
  ['Climate policy', 'climate-policy'],
  ['EU/US: plan?', 'eu-us-plan'],
  ['水政策', '水政策'],
  ['???', 'workspace'],
  ['../..', 'workspace'],
  ['E\u0301conomie', 'économie'],
  ['जल नीति', 'जल-नीति'],
])('the slug of %j is %j', (name, expectedSlug) => {
  expect(createDigestName(name)).toBe(`${expectedSlug}-digest-2027-01-07.md`);
});

const nameArbitrary = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 60, size: 'max' });

test('a file name stays under 255 bytes', () => {
  fc.assert(
    fc.property(nameArbitrary, (name) => {
      expect(Buffer.byteLength(createDigestName(name))).toBeLessThan(255);
    }),
    { seed: 2027, examples: [['𠮷'.repeat(60)], ['水'.repeat(60)]] },
  );
});

test('a file name has no character that a file system reserves', () => {
  fc.assert(
    fc.property(nameArbitrary, (name) => {
      expect(createDigestName(name)).not.toMatch(/[\\/:*?"<>|\s\p{Cc}]/u);
    }),
    { seed: 2027 },
  );
});
