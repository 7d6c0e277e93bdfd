import { MAX_QUOTE_LENGTH } from '../../../src/protocol/constants';
import {
  createArticlePdf,
  createNumberedPdf,
  createPdf,
  createTextPdf,
  LEFT_MARGIN,
  printLines,
} from '../../fixtures/pdfFiles';
import { expect, test } from './viewer';

const EMISSIONS_ANCHOR = { exact: 'Emissions fell by a third', prefix: '', suffix: ' within five' };

function createPageBreakPdf() {
  const bodies = [
    [
      'The committee met in March and in May, and it',
      'agreed after a long debate that the new regu-',
    ],
    ['lation would apply to all of the older plants', 'from the start of the following year.'],
  ];
  return createPdf((pdf) => {
    bodies.forEach((lines, index) => {
      printLines(pdf.addPage(), ['Journal of Energy Policy'], LEFT_MARGIN, 40);
      printLines(pdf, lines);
      printLines(pdf, [String(index + 1)], 300, 740);
    });
  });
}

test('quotes a selection as prose, with its page', async ({ viewer, webView }) => {
  await viewer.openPdf(await createArticlePdf());
  await viewer.selectText({ page: 1, text: 'a new' }, { page: 1, text: 'every plant' });
  expect(await webView.sendRequest('getSelection', null)).toMatchObject({
    text: 'a new regulation that covered every plant',
    pdfPage: { number: 1, label: '212' },
  });
});

test('places selectable words where they are printed', async ({ viewer, webView }) => {
  const linePrefix = 'Will illicit little filings limit ';
  let printedLeft = 0;
  const file = await createPdf((pdf) => {
    printLines(pdf.addPage().font('Times-Roman'), [`${linePrefix}WOMEN AND MEN`]);
    printedLeft = LEFT_MARGIN + pdf.widthOfString(linePrefix);
  });
  await viewer.openPdf(file);
  const { left } = await viewer.locatePhrase({ page: 1, text: 'WOMEN' });
  const pixelsPerPoint = (await webView.getRectangle('.page')).width / 612;
  expect(Math.abs(left / pixelsPerPoint - printedLeft)).toBeLessThan(2);
});

test('ends a drag that overshoots into the gutter at the end of that line', async ({
  viewer,
  webView,
}) => {
  const file = await createPdf((pdf) => {
    printLines(pdf.addPage(), [
      'The left column starts here and',
      'goes on for a second line and',
      'then it comes to its last line.',
    ]);
    printLines(
      pdf,
      [
        'The right column is about some',
        'other matter, which should not',
        'become part of the selection.',
      ],
      330,
    );
  });
  await viewer.openPdf(file);
  const start = await viewer.locatePhrase({ page: 1, text: 'starts' });
  const end = await viewer.locatePhrase({ page: 1, text: 'second line and' });
  await webView.dragMouse(
    { x: start.left + 1, y: start.top + start.height / 2 },
    { x: end.right + 30, y: end.top + end.height / 2 },
  );
  await webView.waitForMessage('selection', {
    text: 'starts here and goes on for a second line and',
  });
});

test('keeps a quote whole across a page break', async ({ viewer, webView }) => {
  await viewer.openPdf(await createPageBreakPdf(), { position: 1.8 });
  await viewer.selectText({ page: 1, text: 'the new' }, { page: 2, text: 'would apply' });
  expect(await webView.sendRequest('getSelection', null)).toMatchObject({
    text: 'the new regulation would apply',
    pdfPage: { number: 1 },
  });
});

test('highlights a quote across a page break without the running text', async ({
  viewer,
  webView,
}) => {
  await viewer.openPdf(await createPageBreakPdf(), { position: 1.8 });
  await viewer.selectText({ page: 1, text: 'the new' }, { page: 2, text: 'would apply' });
  const anchor = (await webView.sendRequest('getSelection', null))!.anchor!;
  await webView.sendRequest('setHighlights', {
    highlights: [{ key: 1, type: 'insight', anchor, pageNumber: 1 }],
  });
  expect(await viewer.listMarkedText('insight')).toEqual(['the new regu-', 'lation would apply']);
});

test('keeps a selection whose first page has scrolled far away', async ({ viewer, webView }) => {
  await viewer.openPdf(
    await createTextPdf(['One', 'Two', 'Three', 'Four', 'Five'].map((word) => [`${word}.`])),
  );
  await viewer.selectText({ page: 1, text: 'One' });
  await viewer.sendCommand({ kind: 'goToPosition', position: 5 });
  await viewer.extendSelection({ page: 5, text: 'Five.' });
  expect((await webView.sendRequest('getSelection', null))?.text).toBe(
    'One.\n\nTwo.\n\nThree.\n\nFour.\n\nFive.',
  );
});

test('cuts a long selection at the quote limit and anchors what is kept', async ({
  viewer,
  webView,
}) => {
  const createLines = (page: number) =>
    Array.from(
      { length: 30 },
      (_, line) =>
        `this is line ${line} of page ${page}, and the text of the report goes on and on`,
    );
  await viewer.openPdf(await createTextPdf([1, 2, 3, 4, 5].map(createLines)));
  await viewer.selectText({ page: 1, text: 'line 0' });
  await viewer.sendCommand({ kind: 'goToPosition', position: 5 });
  await viewer.extendSelection({ page: 5, text: 'line 9' });
  const selection = (await webView.sendRequest('getSelection', null))!;
  expect(selection.isTruncated).toBe(true);
  expect(selection.text.length).toBeGreaterThan(MAX_QUOTE_LENGTH - 2);
  expect(selection.anchor?.exact).toBe(selection.text);
});

for (const [description, pageNumber] of [
  ['on its page', 30],
  ['whose page is unknown', null],
  ['that has moved to another page', 4],
] as const) {
  test(`returns to a quote ${description}`, async ({ viewer, webView }) => {
    await viewer.openPdf(await createNumberedPdf(40));
    const anchor = { exact: 'This is sheet 30 of the report.', prefix: '', suffix: '' };
    expect(await webView.sendRequest('revealPassage', { anchor, pageNumber })).toEqual({
      status: 'unchanged',
    });
    await viewer.waitForMessage('pdfPosition', { currentPage: { number: 30 } });
  });
}

test('returns to the cited page when every page has the same words', async ({
  viewer,
  webView,
}) => {
  await viewer.openPdf(await createTextPdf(Array(9).fill(['Signed for the applicant.'])), {
    position: 6,
  });
  await viewer.selectText({ page: 6, text: 'for the applicant' });
  const anchor = (await webView.sendRequest('getSelection', null))!.anchor!;
  await viewer.sendCommand({ kind: 'goToPosition', position: 1 });
  await viewer.waitForMessage('pdfPosition', { currentPage: { number: 1 } });
  await webView.sendRequest('revealPassage', { anchor, pageNumber: 6 });
  await viewer.waitForMessage('pdfPosition', { currentPage: { number: 6 } });
});

test('accepts an imported quote whose broken word was rejoined', async ({ viewer, webView }) => {
  await viewer.openPdf(await createArticlePdf());
  const anchor = { exact: 'a new regulation that covered every plant', prefix: '', suffix: '' };
  expect(await webView.sendRequest('revealPassage', { anchor, pageNumber: null })).toEqual({
    status: 'unchanged',
  });
});

test('paints a highlight when its page comes into view, and reports a tap on it', async ({
  viewer,
  webView,
}) => {
  await viewer.openPdf(await createArticlePdf());
  await webView.sendRequest('setHighlights', {
    highlights: [{ key: 7, type: 'question', anchor: EMISSIONS_ANCHOR, pageNumber: 2 }],
  });
  await viewer.sendCommand({ kind: 'goToPosition', position: 2 });
  await expect.poll(() => viewer.listMarkedText('question')).toEqual([EMISSIONS_ANCHOR.exact]);
  await viewer.clickPhrase({ page: 2, text: 'fell' });
  await webView.waitForMessage('highlightTap', { key: 7 });
});

test('finds a word that is broken across lines', async ({ viewer, webView }) => {
  await viewer.openPdf(await createArticlePdf());
  await webView.sendRequest('findText', { query: 'regulation' });
  expect(await viewer.listMarkedText('activeMatch')).toEqual(['regu-', 'lation']);
});

test('finds matches on pages that are not mounted', async ({ viewer, webView }) => {
  await viewer.openPdf(await createNumberedPdf(40));
  expect(await webView.sendRequest('findText', { query: 'report' })).toEqual({
    matchCount: 40,
    activeIndex: 0,
  });
  await webView.sendRequest('moveToMatch', { direction: 'previous' });
  await viewer.waitForMessage('pdfPosition', { currentPage: { number: 40 } });
});

test("reads citation fields from the document's XMP", async ({ viewer, webView }) => {
  const file = await createPdf(
    (pdf) => {
      pdf.addPage()
        .appendXML(`<rdf:Description xmlns:prism="http://prismstandard.org/namespaces/basic/3.0/">
        <prism:publicationName>Energy Policy</prism:publicationName>
        <prism:doi>10.1000/levy.7</prism:doi>
      </rdf:Description>`);
    },
    { pdfVersion: '1.7', info: { Title: 'Levies', Author: 'Okafor, Ada' } },
  );
  await viewer.openPdf(file);
  expect(await webView.sendRequest('extractMetadata', null)).toMatchObject({
    title: 'Levies',
    authors: [{ family: 'Okafor', given: 'Ada' }],
    journal: 'Energy Policy',
    doi: '10.1000/levy.7',
    date: '',
  });
});
