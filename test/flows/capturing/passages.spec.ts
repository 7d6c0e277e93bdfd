import { expect, test } from '../support';

const QUOTE = 'The low-cost, R&D levy raised 14 million crowns in its first year.';
const CHANGED_QUOTE = QUOTE.replace('14', '19');

function createReport(sentence) {
  return `<!doctype html><title>Levy report</title><meta name="viewport" content="width=device-width">
    <h1>Levy report</h1><div style="height: 3000px"></div>
    <p>The committee met in the spring to review the accounts. <span id="passage">${sentence}</span>
    Ferry operators paid most of that sum without an appeal.</p><div style="height: 1000px"></div>`;
}

async function listHighlightedTexts(app) {
  const page = await app.view.getPage();
  return page.evaluate(() =>
    [...CSS.highlights.values()].flatMap((ranges) => [...ranges].map(String)),
  );
}

async function openSource(app) {
  await app.getButton(/^Captures/).click();
  await app.page.getByRole('link', { name: 'Levy report' }).click();
}

test.beforeEach(async ({ app, site }) => {
  await app.createWorkspace('Ports');
  await app.openAddress(site.serveFile('/report', createReport(QUOTE)));
  await app.captureQuote(QUOTE);
});

test('a saved quote is highlighted at once, and a tap opens its capture', async ({ app }) => {
  await expect.poll(() => listHighlightedTexts(app)).toEqual([QUOTE]);
  await app.view.clickText('million');

  await expect(app.getButton('Copy quote')).toBeVisible();
});

test('the highlight returns on a URL with tracking parameters', async ({ app, site }) => {
  await app.openAddress(`${site.origin}/report?utm_source=newsletter`);

  await expect.poll(() => listHighlightedTexts(app)).toEqual([QUOTE]);
});

test("a capture's source opens at its passage", async ({ app }) => {
  await app.openAddress('example.org');
  await openSource(app);

  await expect((await app.view.getPage()).locator('#passage')).toBeInViewport();
});

test('changed wording is shown beside the saved quote', async ({ app, site }) => {
  site.serveFile('/report', createReport(CHANGED_QUOTE));
  await openSource(app);

  await expect(app.getText('The wording has changed since you captured this.')).toBeVisible();
  await expect(app.getText(QUOTE)).toBeVisible();
  await expect(app.getText(CHANGED_QUOTE)).toBeVisible();
});

test('a deleted passage is reported, and no other text is marked', async ({ app, site }) => {
  site.serveFile('/report', createReport(''));
  await openSource(app);

  await expect(app.getText('This passage is no longer on the page.')).toBeVisible();
  expect(await listHighlightedTexts(app)).toEqual([]);
});

test('the copied link lands on the passage in plain Chromium', async ({ app, context }) => {
  await app.getButton(/^Captures/).click();
  await app.getText(QUOTE).click();
  await app.getButton('Copy link to passage').click();
  await expect.poll(app.readClipboard).toContain('#:~:text=');
  const link = await app.readClipboard();

  const plainPage = await context.newPage();
  await plainPage.goto(link);

  await expect(plainPage.locator('#passage')).toBeInViewport();
});

test('find counts the matches and steps through them', async ({ app, page }) => {
  await app.addressField.click();
  await app.getButton('Find in page').click();
  await page.getByRole('textbox', { name: 'Find in page' }).fill('LEVY');
  const status = app.getText(/^\d of 2$/);
  const firstStatus = await status.textContent();
  await app.getButton('Next match').click();

  await expect(status).not.toHaveText(firstStatus);
});
