import fc from 'fast-check';

import { formatTestDigest, parseBlocks } from './support';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 5000 };

const TOKENS = [
  ...'*_`~[]()<>!#&;\\-+=:.|"/@ ab1é水',
  '  ',
  '**',
  '```',
  '&amp;',
  '<b>',
  '](',
  '1. ',
  '<!--',
  'http://x',
];
const createText = (tokens) => fc.string({ unit: fc.constantFrom(...tokens), maxLength: 12 });
const lineArbitrary = createText(TOKENS)
  .map((line) => line.replace(/ +/g, ' ').trim())
  .filter((line) => line !== '');
const linesArbitrary = fc
  .array(lineArbitrary, { minLength: 1, maxLength: 3 })
  .map((lines) => lines.join('\n'));

test('any workspace name is the text of the first heading', () => {
  fc.assert(
    fc.property(lineArbitrary, (workspaceName) => {
      const [heading] = parseBlocks(formatTestDigest([{}], { workspaceName }));

      expect(heading).toEqual({ type: 'heading', text: workspaceName, links: [] });
    }),
    PROPERTY_OPTIONS,
  );
});

test('any note parses back to its own paragraphs', () => {
  fc.assert(
    fc.property(fc.array(linesArbitrary, { minLength: 1, maxLength: 2 }), (paragraphs) => {
      const annotation = paragraphs.join('\n\n');
      const blocks = parseBlocks(formatTestDigest([{ annotation }])).slice(5, -1);

      expect(blocks).toEqual(
        `Note: ${annotation}`.split('\n\n').map((text) => ({ type: 'paragraph', text, links: [] })),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('any title and URL parse back to one link, whatever the quote', () => {
  fc.assert(
    fc.property(lineArbitrary, lineArbitrary, linesArbitrary, (pageTitle, path, quote) => {
      const pageUrl = `https://example.org/${path}`;
      const source = parseBlocks(formatTestDigest([{ pageTitle, pageUrl, quote }])).at(-1);

      expect(source.links).toEqual([{ text: pageTitle, url: encodeURI(pageUrl) }]);
    }),
    PROPERTY_OPTIONS,
  );
});
