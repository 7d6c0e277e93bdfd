import { HYPOTHESIS_WORKSPACE_ID } from '../../../src/lib/backup/hypothesis/convertAnnotation';
import {
  isHypothesisExport,
  parseHypothesisExport,
} from '../../../src/lib/backup/hypothesis/parseExport';
import { createAnnotation, encodeExport, HYPOTHESIS_JSON } from './support/hypothesis';

function parseFixture() {
  return parseHypothesisExport(Buffer.from(HYPOTHESIS_JSON));
}

test('converts an annotation on a web page', async () => {
  expect((await parseFixture()).captures[1]).toEqual({
    // Changing how ids are derived would duplicate the captures of earlier imports.
    id: '7dd329b6-300a-54c9-80e9-525ac5e7e103',
    workspaceId: HYPOTHESIS_WORKSPACE_ID,
    quote: 'emissions fell by 12% within two years',
    annotation: 'Check the **baseline** year.\nSee the résumé.\n\nTags: carbon tax, Source Fact',
    type: 'source_fact',
    pageTitle: 'Levy study',
    pageUrl: 'https://example.org/levy',
    anchor: {
      exact: 'emissions fell by 12%\n        within two years',
      prefix: 'After the levy, ',
      suffix: ' in every region.',
    },
    textFragment: null,
    pdfPage: null,
    isTyped: false,
    savedCopyId: null,
    isDone: false,
    capturedAt: '2026-03-02T10:20:30.123Z',
    updatedAt: '2026-03-04T08:00:00.654Z',
  });
});

test('converts a highlight in an untitled PDF', async () => {
  expect((await parseFixture()).captures[0]).toMatchObject({
    quote: '新的碳税方案',
    annotation: '',
    pageTitle: 'example.org',
    pdfPage: { number: 4, label: 'iv' },
    capturedAt: '2026-03-01T21:30:00.000Z',
  });
});

test('lists each skipped item with its position and text', async () => {
  expect((await parseFixture()).notices).toMatchObject([
    { position: 3, reasons: ['noQuote'], excerpt: 'Good overview of the whole debate' },
    { position: 4, reasons: ['reply'], excerpt: 'The baseline is 2019', sourceName: 'Levy study' },
  ]);
});

const { annotations, ...header } = JSON.parse(HYPOTHESIS_JSON);

test.each([
  ['a byte-order mark', `\ufeff${HYPOTHESIS_JSON}`],
  ['CRLF', HYPOTHESIS_JSON.replaceAll('\n', '\r\n')],
  ['leading blank lines', `\n\n${HYPOTHESIS_JSON}`],
  ['tabs', JSON.stringify({ ...header, annotations }, null, '\t')],
  ['no indentation and other key order', JSON.stringify({ annotations, ...header })],
])('reads the same with %s', async (_name, json) => {
  expect(isHypothesisExport(Buffer.from(json))).toBe(true);
  expect(await parseHypothesisExport(Buffer.from(json))).toEqual(await parseFixture());
});

test('keeps the latest edit of an annotation that occurs twice', async () => {
  const bytes = encodeExport([
    createAnnotation({ text: 'new', updated: '2026-05-01T00:00:00+00:00' }),
    createAnnotation({ text: 'old' }),
  ]);
  expect((await parseHypothesisExport(bytes)).captures).toMatchObject([{ annotation: 'new' }]);
});
