import { gzipSync } from 'node:zlib';

import {
  createArticlePdf,
  createNumberedPdf,
  createPdf,
  paintNoise,
  printLines,
} from '../../fixtures/pdfFiles';
import { createPdfListener, createPdfResponse } from '../../fixtures/pdfResponses';
import { expect, test } from './viewer';

/** About 1.8 MB, which is large enough for range requests. */
function createLargePdf() {
  return createPdf((pdf) => {
    for (let pageNumber = 1; pageNumber <= 20; pageNumber++) {
      paintNoise(pdf.addPage(), 300, 100);
      printLines(pdf, [`Figure ${pageNumber} shows the yield.`]);
    }
  });
}

test('takes the title from the document', async ({ viewer }) => {
  await viewer.openPdf(await createArticlePdf());
  await viewer.waitForMessage('pdfOpened', { title: 'Carbon levies compared', pageCount: 3 });
});

for (const [header, title] of [
  ['inline', 'étude 7'],
  ['attachment; filename="Annual report.pdf"', 'Annual report.pdf'],
  ["attachment; filename*=UTF-8''%E6%B0%B4.pdf", '水.pdf'],
  ['attachment; filename="%C3%89conomie.pdf"', 'Économie.pdf'],
]) {
  test(`titles a file sent with "${header}" by its name`, async ({ viewer, site }) => {
    const listener = createPdfListener(await createNumberedPdf(1), {
      'content-disposition': header,
    });
    await viewer.loadUrl(site.addRoute('/%C3%A9tude%207', listener));
    await viewer.waitForMessage('pdfOpened', { title });
  });
}

test("sends the site's cookies", async ({ viewer, webView, site }) => {
  await webView.openHtml('Signed in', { headers: { 'set-cookie': 'reader=1; HttpOnly' } });
  const sendPdf = createPdfListener(await createNumberedPdf(1));
  const url = site.addRoute('/doc/7', (request, response) => {
    if (request.headers.cookie?.includes('reader=1')) sendPdf(request, response);
    else response.writeHead(403).end();
  });
  await viewer.loadUrl(url);
  await viewer.waitForMessage('pdfOpened', { pageCount: 1 });
});

test('reports where a redirect within the origin ends', async ({ viewer, site }) => {
  const url = site.addRoute('/final.pdf', createPdfListener(await createNumberedPdf(1)));
  await viewer.loadUrl(
    site.addRoute('/latest', (_, response) => response.writeHead(302, { location: url }).end()),
  );
  await viewer.waitForMessage('pdfOpened', { url, title: 'final.pdf' });
});

test('leaves a redirect to another origin to a page load, without following it', async ({
  viewer,
  site,
}) => {
  const location = `${site.otherOrigin}/elsewhere.pdf`;
  await viewer.loadUrl(
    site.addRoute('/moved.pdf', (_, response) => response.writeHead(302, { location }).end()),
  );
  await viewer.waitForMessage('pdfFailure', { reason: 'notPdf' });
  expect(site.requestedPaths).not.toContain('/elsewhere.pdf');
});

test('opens a one-time link whose server advertises ranges', async ({ viewer, site }) => {
  const sendPdf = createPdfListener(await createLargePdf());
  let requestCount = 0;
  const url = site.addRoute('/once', (request, response) => {
    if (++requestCount === 1) sendPdf(request, response);
    else response.writeHead(410).end();
  });
  await viewer.loadUrl(url, { position: 20 });
  await viewer.waitForMessage('pdfPosition', {
    currentPage: { number: 20 },
    isUnselectable: false,
  });
});

test('shows a page through ranges while the whole file has not arrived', async ({
  viewer,
  site,
}) => {
  const file = await createLargePdf();
  const url = site.addRoute('/slow.pdf', (request, response) => {
    const { status, headers, body } = createPdfResponse(request, file);
    if (status === 206) response.writeHead(status, headers).end(body);
    else response.writeHead(status, headers).write(body.subarray(0, 20_000));
  });
  await viewer.loadUrl(url, { position: 12 });
  await viewer.waitForMessage('pdfPosition', {
    currentPage: { number: 12 },
    isUnselectable: false,
  });
});

test('opens a compressed response', async ({ viewer, site }) => {
  const body = gzipSync(await createNumberedPdf(3));
  await viewer.loadUrl(
    site.addRoute('/packed', createPdfListener(body, { 'content-encoding': 'gzip' })),
  );
  await viewer.waitForMessage('pdfOpened', { pageCount: 3 });
});

test('reads an archive file over the bridge', async ({ viewer }) => {
  await viewer.openArchiveFile(await createLargePdf(), '</script>$& notes.pdf');
  await viewer.waitForMessage('pdfOpened', {
    title: '</script>$& notes.pdf',
    pageCount: 20,
    url: null,
  });
});

test('hands the exact bytes of the file to the app', async ({ viewer, webView }) => {
  const file = await createLargePdf();
  await viewer.openPdf(file);
  const chunks: Buffer[] = [];
  for (let offset = 0; offset < file.length; offset += 1_000_000) {
    const { base64 } = await webView.sendRequest('readPdfChunk', { offset, length: 1_000_000 });
    chunks.push(Buffer.from(base64, 'base64'));
  }
  expect(Buffer.concat(chunks).equals(file)).toBe(true);
});

test('reports a web page at a .pdf address as not a PDF', async ({ viewer, site }) => {
  await viewer.loadUrl(site.serveFile('/paper.pdf', '<h1>Please sign in</h1>'));
  await viewer.waitForMessage('pdfFailure', { reason: 'notPdf' });
});

test('reports an error status as not a PDF', async ({ viewer, site }) => {
  await viewer.loadUrl(`${site.origin}/missing.pdf`);
  await viewer.waitForMessage('pdfFailure', { reason: 'notPdf' });
});

test('reports a damaged file', async ({ viewer, site }) => {
  await viewer.loadUrl(
    site.addRoute('/broken.pdf', createPdfListener(Buffer.from('%PDF-1.7\nbroken'))),
  );
  await viewer.waitForMessage('pdfFailure', { reason: 'damaged' });
});

test('refuses a file past the limit from its declared length', async ({ viewer, site }) => {
  const url = site.addRoute('/huge.pdf', (_, response) => {
    response.writeHead(200, { 'content-type': 'application/pdf', 'content-length': 300_000_000 });
    response.write('%PDF-1.7'.padEnd(20_000));
  });
  await viewer.loadUrl(url);
  await viewer.waitForMessage('pdfFailure', { reason: 'tooLarge' });
});

test('refuses a file of undeclared length once it passes the limit', async ({ viewer, site }) => {
  const url = site.addRoute('/endless.pdf', (_, response) => {
    response
      .writeHead(200, { 'content-type': 'application/pdf' })
      .write('%PDF-1.7'.padEnd(200_000));
  });
  await viewer.loadUrl(url, { maxByteCount: 50_000 });
  await viewer.waitForMessage('pdfFailure', { reason: 'tooLarge' });
});

test('asks for a password until it is correct', async ({ viewer, site }) => {
  const file = await createNumberedPdf(2, { userPassword: 'sesame', pdfVersion: '1.7' });
  await viewer.loadUrl(site.addRoute('/locked.pdf', createPdfListener(file)));
  await viewer.waitForMessage('pdfPassword', { wasIncorrect: false });
  await viewer.sendCommand({ kind: 'password', password: 'barley' });
  await viewer.waitForMessage('pdfPassword', { wasIncorrect: true });
  await viewer.sendCommand({ kind: 'password', password: 'sesame' });
  await viewer.waitForMessage('pdfOpened', { pageCount: 2 });
});

test("does not run the document's scripts", async ({ viewer, webView }) => {
  const file = await createPdf((pdf) => {
    printLines(pdf.addPage(), ['A form']);
    pdf.addNamedJavaScript(
      'onOpen',
      'globalThis.hasScriptRun = true; this.info.title = "Changed";',
    );
  });
  await viewer.openPdf(file);
  expect(await webView.evaluate(() => ['hasScriptRun' in window, document.title])).toEqual([
    false,
    'report.pdf',
  ]);
});
