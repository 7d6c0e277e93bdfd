import {
  createArticlePdf,
  createNumberedPdf,
  createPdf,
  paintImage,
  paintNoise,
  printLines,
} from '../../fixtures/pdfFiles';
import { expect, test } from './viewer';

test('opens at a reading position', async ({ viewer, webView }) => {
  await viewer.openPdf(await createNumberedPdf(30), { position: 12.25 });
  const { top, height } = await webView.getRectangle('[data-page-number="12"]');
  const controlsHeight = 60;
  expect((controlsHeight - top) / height).toBeCloseTo(0.25, 1);
});

test('opens at the last page when the requested one is past the end', async ({ viewer }) => {
  await viewer.openPdf(await createNumberedPdf(3), { position: 99 });
  await viewer.waitForMessage('pdfPosition', { currentPage: { number: 3 } });
});

test('reports the page that the user scrolls to', async ({ viewer, webView }) => {
  await viewer.openPdf(await createArticlePdf());
  await webView.evaluate(() => scrollTo(0, 900));
  await viewer.waitForMessage('pdfPosition', { currentPage: { number: 2, label: '213' } });
});

test('mounts only the pages near the screen', async ({ viewer, webView }) => {
  await viewer.openPdf(await createNumberedPdf(200));
  await viewer.sendCommand({ kind: 'goToPosition', position: 150 });
  await viewer.waitForPage(150);
  expect(await webView.evaluate(() => document.querySelectorAll('.page').length)).toBeLessThan(5);
});

test('stays on its page when the page above turns out to have another shape', async ({
  viewer,
  webView,
}) => {
  const file = await createPdf((pdf) => {
    for (const layout of ['portrait', 'landscape', 'portrait', 'portrait'] as const) {
      printLines(pdf.addPage({ layout }), [`A ${layout} page`]);
    }
  });
  await viewer.openPdf(file, { position: 3 });
  await viewer.waitForPage(2);
  expect((await webView.getRectangle('[data-page-number="3"]')).top).toBeCloseTo(60, 0);
});

for (const [description, footers, labels] of [
  ['its printed numbers', ['', '47699', '47700'], ['47698', '47699', '47700']],
  ['positions when the printed numbers do not run on', ['7', '8', '2020'], ['1', '2', '3']],
] as const) {
  test(`labels a document that declares no labels with ${description}`, async ({ viewer }) => {
    const file = await createPdf((pdf) => {
      for (const footer of footers) printLines(pdf.addPage(), [footer], 300, 740);
    });
    await viewer.openPdf(file);
    await viewer.waitForMessage('pdfLabels', { labels });
  });
}

test('lists the outline with its page labels', async ({ viewer }) => {
  await viewer.openPdf(await createArticlePdf());
  await viewer.waitForMessage('pdfOutline', {
    entries: [
      { title: 'Introduction', depth: 0, pageLabel: '212' },
      { title: 'Results', depth: 0, pageLabel: '213' },
      { title: 'Emissions', depth: 1, pageLabel: '213' },
      { title: 'Appendix', depth: 0, pageLabel: '214' },
    ],
  });
});

test('follows a link within the document', async ({ viewer }) => {
  await viewer.openPdf(await createArticlePdf());
  await viewer.waitForLinks();
  await viewer.clickPhrase({ page: 1, text: 'See the results' });
  await viewer.waitForMessage('pdfPosition', { currentPage: { number: 2 } });
});

test('leaves any other link to the app', async ({ viewer }) => {
  await viewer.openPdf(await createArticlePdf());
  await viewer.waitForLinks();
  await viewer.clickPhrase({ page: 1, text: 'Write to the authors' });
  await viewer.waitForMessage('pdfLink', { url: 'mailto:authors@example.org' });
});

test('reports a scanned page as unselectable', async ({ viewer }) => {
  await viewer.openPdf(await createArticlePdf(), { position: 3 });
  await viewer.waitForMessage('pdfPosition', { currentPage: { number: 3 }, isUnselectable: true });
});

test('reports a scan as unselectable although a header was stamped on it', async ({ viewer }) => {
  const file = await createPdf((pdf) => {
    paintNoise(pdf.addPage(), 16);
    printLines(pdf, ['Case 1:24-cv-00017 Document 3 Page 1 of 1'], 150, 12);
  });
  await viewer.openPdf(file);
  await viewer.waitForMessage('pdfPosition', { isUnselectable: true });
});

test('reads Japanese text through a bundled CMap', async ({ viewer, webView }) => {
  const file = await createPdf((pdf) => {
    const BaseFont = 'HeiseiMin-W3';
    const descendant = {
      Type: 'Font',
      Subtype: 'CIDFontType0',
      BaseFont,
      CIDSystemInfo: {
        Registry: Buffer.from('Adobe'),
        Ordering: Buffer.from('Japan1'),
        Supplement: 2,
      },
      FontDescriptor: { Type: 'FontDescriptor', FontName: BaseFont, Flags: 6 },
    };
    pdf.addPage().page.fonts.Mincho = {
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont,
      Encoding: '90ms-RKSJ-H',
      DescendantFonts: [descendant],
    };
    // Two lines in Shift JIS: 日本の and 水政策.
    pdf.addContent(
      'BT /Mincho 20 Tf 1 0 0 -1 72 150 Tm <93FA967B82CC> Tj 0 -24 Td <908590AD8DF4> Tj ET',
    );
  });
  await viewer.openPdf(file);
  await viewer.selectText({ page: 1, text: '日本' }, { page: 1, text: '政策' });
  expect((await webView.sendRequest('getSelection', null))?.text).toBe('日本の水政策');
});

test('draws a fax-encoded scan through a bundled decoder', async ({ viewer, webView }) => {
  // Eight rows that each repeat the blank reference row, inverted to black.
  const DecodeParms = { K: -1, Columns: 8, Rows: 8, BlackIs1: true };
  const entries = {
    Width: 8,
    Height: 8,
    BitsPerComponent: 1,
    Filter: 'CCITTFaxDecode',
    DecodeParms,
  };
  await viewer.openPdf(
    await createPdf((pdf) => paintImage(pdf.addPage(), entries, Buffer.from('ff001001', 'hex'))),
  );
  const pixel = await webView.evaluate(() => [
    ...document.querySelector('canvas')!.getContext('2d')!.getImageData(100, 100, 1, 1).data,
  ]);
  expect(pixel).toEqual([0, 0, 0, 255]);
  await viewer.waitForMessage('pdfRead', { resource: { kind: 'decoder', name: 'jbig2.wasm' } });
});
