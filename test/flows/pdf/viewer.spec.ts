import { createArticlePdf, createNumberedPdf } from '../../fixtures/pdfFiles';
import { createPdfListener } from '../../fixtures/pdfResponses';
import { expect, TABLET_VIEWPORT, test, type AppDriver } from '../support';

const FIRST_PAGE_COUNTER = 'p. 212 · 1 / 3';
const SECOND_PAGE_COUNTER = 'p. 213 · 2 / 3';

async function goToPage(app: AppDriver, input: string) {
  await app.getButton(/go to page$/).click();
  await app.page.getByRole('textbox', { name: 'Go to page' }).fill(input);
  await app.getButton('Go').click();
}

async function expectDigestToContain(app: AppDriver, expected: string) {
  await app.getButton('Digest').click();
  await app.getButton('Copy').click();
  await expect.poll(app.readClipboard).toContain(expected);
}

test.beforeEach(({ app }) => app.createWorkspace('Levies'));

test.describe('an article on the web', () => {
  test.beforeEach(async ({ app, site }) => {
    await app.submitAddress(
      site.addRoute('/article.pdf', createPdfListener(await createArticlePdf())),
    );
    await expect(app.getText(FIRST_PAGE_COUNTER)).toBeVisible();
  });

  test('a quote is cited by its printed page and linked by its sheet', async ({ app, site }) => {
    await app.captureQuote('a new regu- lation that covered');

    const link = `[Carbon levies compared, p. 212](${site.origin}/article.pdf#page=1)`;
    await expectDigestToContain(
      app,
      `> a new regulation that covered\n\nSource: ${link} — captured`,
    );
  });

  test("a capture's source opens at its page", async ({ app }) => {
    await goToPage(app, '213');
    await app.captureQuote('fell by a third');
    await goToPage(app, '212');
    await app.openAddress('example.org');
    await app.getButton(/^Captures/).click();
    await app.page.getByRole('link', { name: 'Carbon levies compared' }).click();

    await expect(app.getText(SECOND_PAGE_COUNTER)).toBeVisible();
  });

  test('saving a quote clears the selection', async ({ app }) => {
    await app.captureQuote('every plant');

    await expect(app.getButton('Capture Quote')).toBeDisabled();
  });

  test('a zoomed page is drawn at the resolution of the screen', async ({ app }) => {
    const viewer = await app.view.getPage();
    const session = await viewer.context().newCDPSession(viewer);
    await session.send('Emulation.setPageScaleFactor', { pageScaleFactor: 4 });

    const canvas = viewer.locator('[data-page-number="1"] canvas').last();
    const getResolution = () =>
      canvas.evaluate((element: HTMLCanvasElement) => element.width / element.clientWidth);
    await expect.poll(getResolution).toBeCloseTo(4, 1);
  });

  test('a wider window keeps the page', async ({ app }) => {
    await goToPage(app, '213');
    await expect(app.getText(SECOND_PAGE_COUNTER)).toBeVisible();
    await app.page.setViewportSize(TABLET_VIEWPORT);
    await expect(app.page.getByRole('region', { name: 'Side pane' })).toBeVisible();

    await expect((await app.view.getPage()).getByText('Emissions fell')).toBeInViewport();
  });

  test('a page that does not exist gets an error', async ({ app }) => {
    await goToPage(app, '300');

    await expect(app.getText('Enter a page from 212 to 214')).toBeVisible();
  });

  test('the outline leads to a section', async ({ app }) => {
    await app.getButton('Outline').click();
    await app.getButton('Results, page 213').click();

    await expect(app.getText(SECOND_PAGE_COUNTER)).toBeVisible();
  });

  test('Back returns to the reading position', async ({ app }) => {
    await goToPage(app, '213');
    await expect(app.getText(SECOND_PAGE_COUNTER)).toBeVisible();
    await app.openAddress('example.org');
    await app.getButton('Back').click();

    await expect(app.getText(SECOND_PAGE_COUNTER)).toBeVisible();
  });

  test('a link obeys the scheme rule', async ({ app }) => {
    await expect((await app.view.getPage()).getByRole('link')).toHaveCount(2);
    await app.view.clickText('Write to the authors');

    await expect(app.getText("This link type isn't supported.")).toBeVisible();
  });

  test('a quote typed from a scanned page cites that page', async ({ app, site }) => {
    await goToPage(app, '214');
    await expect(app.getText('Selection unavailable on this page.')).toBeVisible();
    await expect(app.getButton('Capture Quote')).toBeDisabled();
    await app.getButton('Type a quote').click();
    await app.page.getByRole('textbox', { name: 'Quote' }).fill('Rates by year');
    await app.getButton('Save').click();

    await expectDigestToContain(app, `p. 214](${site.origin}/article.pdf#page=3)`);
  });
});

test('an attachment at an address without .pdf opens in the viewer', async ({ app, site }) => {
  const headers = { 'content-disposition': 'attachment; filename="Filing.pdf"' };
  await app.submitAddress(
    site.addRoute('/doc/7', createPdfListener(await createNumberedPdf(4), headers)),
  );

  await expect(app.getText('1 / 4')).toBeVisible();
});

test('a locked PDF opens with its password', async ({ app, site }) => {
  const file = await createNumberedPdf(2, { userPassword: 'sesame' });
  await app.submitAddress(site.addRoute('/locked.pdf', createPdfListener(file)));
  await app.page.getByLabel('Password').fill('barley');
  await app.getButton('Unlock').click();
  await expect(app.getText('Incorrect password')).toBeVisible();
  await app.page.getByLabel('Password').fill('sesame');
  await app.getButton('Unlock').click();

  await expect(app.getText('1 / 2')).toBeVisible();
});

test('a damaged PDF gets the error page', async ({ app, site }) => {
  await app.submitAddress(site.addRoute('/broken.pdf', createPdfListener(Buffer.from('%PDF-1.7'))));

  await expect(app.getText("This PDF is damaged and can't be opened.")).toBeVisible();
});

test.describe('a PDF from the device', () => {
  test.beforeEach(async ({ app }) => {
    const openPicker = () => app.getButton('Open a PDF from Files').click();
    await app.pickFile(openPicker, 'Levy study.pdf', await createArticlePdf());
    await expect(app.getText(FIRST_PAGE_COUNTER)).toBeVisible();
  });

  test('its Source line names the file and has no link', async ({ app }) => {
    await app.captureQuote('every plant');

    await expectDigestToContain(app, 'Levy study.pdf');
    expect(await app.readClipboard()).not.toContain('](');
  });

  test('it is open again after a restart', async ({ app }) => {
    await app.captureQuote('every plant');
    await app.restart();

    await expect(app.getText(FIRST_PAGE_COUNTER)).toBeVisible();
  });
});
