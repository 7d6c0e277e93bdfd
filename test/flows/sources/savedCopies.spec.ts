import { createTextPdf } from '../../fixtures/pdfFiles';
import { createPdfListener } from '../../fixtures/pdfResponses';
import { expect, test } from '../support';
import {
  captureArticle,
  FIRST_QUOTE,
  LAST_QUOTE,
  openCapture,
  openSavedCopy,
  SAVED_COPY_LABEL,
} from './support';

test.describe('the copy of a web page', () => {
  test.beforeEach(async ({ app, site }) => {
    await captureArticle(app, site);
    await openSavedCopy(app, LAST_QUOTE);
    await expect((await app.view.getPage()).getByText(LAST_QUOTE)).toBeInViewport();
  });

  test('opens at the highlighted passage', async ({ app }) => {
    const copyPage = await app.view.getPage();
    await expect(copyPage.getByText(LAST_QUOTE)).toBeInViewport();
    await expect
      .poll(() => copyPage.evaluate(() => [...(CSS.highlights.get('ibid-insight') ?? [])].join('')))
      .toBe(LAST_QUOTE);
  });

  test('follows the text size and the colour scheme', async ({ app, page }) => {
    await app.getButton('Larger text').click();
    await page.emulateMedia({ colorScheme: 'dark' });
    const root = (await app.view.getPage()).locator('html');
    await expect(root).toHaveCSS('font-size', '21px');
    await expect(root).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  });

  test('keeps a found match on screen through a rotation', async ({ app, page }) => {
    await app.getButton('Find in page').click();
    await page.getByRole('textbox', { name: 'Find in page' }).fill('halfway');
    const match = (await app.view.getPage()).getByText('Halfway');
    await expect(match).toBeInViewport();
    await page.setViewportSize({ width: 740, height: 390 });
    await app.view.getPage();
    await expect(match).toBeInViewport();
  });

  test('gives new captures offline, which cite the original page', async ({ app, site }) => {
    await app.getButton('Go back').click();
    await app.setOffline(true);
    await app.getButton(SAVED_COPY_LABEL).click();
    await expect((await app.view.getPage()).getByText(LAST_QUOTE)).toBeInViewport();
    await app.captureQuote(FIRST_QUOTE);
    await app.getButton('Go back').click();
    await app.getButton('Go back').click();
    await app.getText(FIRST_QUOTE).click();
    await expect(app.getButton('Open source')).toContainText(`${site.origin}/levy`);
    await expect(app.getButton(SAVED_COPY_LABEL)).toBeVisible();
  });

  test('opens a web link in the Browser', async ({ app, site }) => {
    site.serveFile('/accounts', '<p>Balance sheet</p>');
    await app.view.clickText('Annual figures');
    await expect(app.addressField).toBeVisible();
    await app.view.waitForText('Balance sheet');
  });

  test('refuses a link of another scheme', async ({ app }) => {
    await app.view.clickText('write to us');
    await expect(app.getText("This link type isn't supported.")).toBeVisible();
  });

  test('is offered when the page is gone', async ({ app, site }) => {
    site.addRoute('/levy', (request) => request.socket.destroy());
    await app.restart();
    await expect(app.getText("Couldn't load page")).toBeVisible();
    await app.getButton(SAVED_COPY_LABEL).click();
    await app.view.waitForText(LAST_QUOTE);
  });

  test('can be removed in Settings, which keeps the capture', async ({ app }) => {
    await app.restart();
    await app.getButton('Workspaces').click();
    await app.getButton('Settings').click();
    await expect(app.getText('1 copy · 3 KB')).toBeVisible();
    await app.getButton('Remove saved copies').click();
    await app.getButton('Remove').click();
    await app.getButton('Go back').click();
    await app.getText('Water policy').click();
    await openCapture(app, LAST_QUOTE);
    await expect(app.getText('No saved copy')).toBeVisible();
  });
});

test('the copy of a PDF opens offline', async ({ app, site }) => {
  const file = await createTextPdf([[LAST_QUOTE]]);
  await app.createWorkspace('Water policy');
  await app.openAddress(site.addRoute('/levy.pdf', createPdfListener(file)));
  await app.captureQuote(LAST_QUOTE);
  await app.setOffline(true);
  await openSavedCopy(app, LAST_QUOTE);
  await expect((await app.view.getPage()).getByText(LAST_QUOTE)).toBeInViewport();
});
