import { createTextPdf } from '../../fixtures/pdfFiles';
import { expect, test, type AppDriver } from '../support';

const PDF_TEXT = 'The levy applies to every vessel.';
const PDF_HEADERS = { 'content-type': 'application/pdf' };

async function expectOpenPdf(app: AppDriver, address: string) {
  await app.view.waitForText(PDF_TEXT);
  await expect(app.getButton('Reload')).toBeEnabled();
  await expect(app.addressField).toHaveValue(address);
}

test.beforeEach(({ app }) => app.createWorkspace('Climate policy'));

test('Back and Forward pass through a PDF between two pages', async ({ app, site }) => {
  const pdfUrl = site.serveFile('/doc/7', await createTextPdf([[PDF_TEXT]]), PDF_HEADERS);
  await app.openAddress(site.serveFile('/', '<a href="/doc/7">Full text</a>'));
  await app.view.clickText('Full text');
  await expectOpenPdf(app, pdfUrl);
  await app.openAddress(site.serveFile('/next', '<p>The next page.'));

  await app.getButton('Back').click();
  await expectOpenPdf(app, pdfUrl);
  await app.getButton('Back').click();
  await app.view.waitForText('Full text');
  await app.getButton('Forward').click();
  await expectOpenPdf(app, pdfUrl);
  await app.getButton('Forward').click();
  await app.view.waitForText('The next page.');
});

test('a one-time link to a PDF is requested once', async ({ app, site }) => {
  const pdfUrl = site.serveFile('/once.pdf', await createTextPdf([[PDF_TEXT]]), PDF_HEADERS);
  await app.openAddress(site.serveFile('/', '<a href="/once.pdf">Full text</a>'));

  await app.view.clickText('Full text');

  await expectOpenPdf(app, pdfUrl);
  expect(site.requestedPaths.filter((path) => path === '/once.pdf')).toHaveLength(1);
});

test('a PDF that redirects to an attachment on another origin opens there', async ({
  app,
  site,
}) => {
  const headers = { ...PDF_HEADERS, 'content-disposition': 'attachment' };
  const fileUrl = `${site.otherOrigin}/objects/7`;
  site.serveFile('/objects/7', await createTextPdf([[PDF_TEXT]]), headers);
  const url = site.addRoute('/report.pdf', (_request, response) =>
    response.writeHead(302, { location: fileUrl }).end(),
  );

  await app.submitAddress(url);

  await expectOpenPdf(app, fileUrl);
});

test('a PDF with no hint in its address is loaded as a page only the first time', async ({
  app,
  site,
}) => {
  const file = await createTextPdf([[PDF_TEXT]]);
  let pageLoadCount = 0;
  const url = site.addRoute('/doc/7', (request, response) => {
    if (request.headers['sec-fetch-mode'] === 'navigate') pageLoadCount++;
    response.writeHead(200, PDF_HEADERS).end(file);
  });
  await app.submitAddress(url);
  await expectOpenPdf(app, url);
  await app.getButton('Workspaces').click();

  await app.getText('Climate policy').click();

  await expectOpenPdf(app, url);
  expect(pageLoadCount).toBe(1);
});

test('a web page at an address that looks like a PDF opens as a page', async ({ app, site }) => {
  await app.submitAddress(site.serveFile('/report.pdf', '<p>Sign in to read this report.'));

  await app.view.selectText('Sign in to read this report.');

  await expect(app.getButton('Capture Quote')).toBeEnabled();
});

test('a PDF from Files is listed on the start screen', async ({ app, page }) => {
  const file = await createTextPdf([[PDF_TEXT]]);
  await app.pickFile(() => app.getButton('Open a PDF from Files').click(), 'notes.pdf', file);
  await expectOpenPdf(app, 'notes.pdf');

  await app.submitAddress('about:blank');
  await page.getByRole('link', { name: 'notes.pdf' }).click();

  await expectOpenPdf(app, 'notes.pdf');
});
