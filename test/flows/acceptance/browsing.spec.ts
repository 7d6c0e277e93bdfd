import { ARTICLE_QUOTES, expect, SAMPLE_PAGES, TABLET_VIEWPORT, test } from '../support';

const { article, policy } = SAMPLE_PAGES;
const POLICY_TEXT = 'Every vessel pays';

test.beforeEach(({ app }) => app.createWorkspace('Climate policy'));

test('the address field searches for words and loads a domain', async ({ app }) => {
  await app.openAddress('carbon tax study');

  const webPage = await app.view.getPage();
  await expect(webPage).toHaveURL('https://duckduckgo.com/?q=carbon%20tax%20study');
  await expect(webPage.getByRole('heading')).toHaveText('Sample results for “carbon tax study”');

  await app.openAddress('example.org');

  await expect(webPage).toHaveURL('https://example.org/');
  await expect(webPage.getByRole('heading')).toHaveText('Example page');
});

test('the trail counts visits, lists the newest first and reopens a page', async ({
  app,
  page,
}) => {
  for (const { url } of [article, policy, article]) await app.openAddress(url);

  await app.getButton('Trail').click();

  await expect(page.getByRole('link')).toHaveText([
    /Carbon levies in small ports.*2 visits/,
    /The harbour levy.*1 visit/,
  ]);
  await page.getByRole('link', { name: policy.title }).click();
  await app.view.waitForText(POLICY_TEXT);
  await expect(app.addressField).toHaveValue(policy.url);
});

test('Back and Forward move through the history', async ({ app }) => {
  await app.openAddress(article.url);
  await app.openAddress(policy.url);
  await expect(app.getButton('Forward')).toBeDisabled();

  await app.getButton('Back').click();

  await app.view.waitForText(article.title);
  await expect(app.addressField).toHaveValue(article.url);
  await expect(app.getButton('Forward')).toBeEnabled();

  await app.getButton('Forward').click();

  await app.view.waitForText(POLICY_TEXT);
  await expect(app.addressField).toHaveValue(policy.url);
});

test('offline, a page fails to load while Captures and Export work', async ({ app }) => {
  await app.openAddress(article.url);
  await app.captureQuote(ARTICLE_QUOTES[0]);

  await app.setOffline(true);
  await app.submitAddress(policy.url);

  await expect(app.getText("Couldn't load page")).toBeVisible();
  await expect(app.getText("You're offline")).toBeVisible();
  await app.getButton(/^Captures/).click();
  await expect(app.getText(ARTICLE_QUOTES[0])).toBeVisible();
  await app.getButton('Go back').click();
  await app.getButton('Digest').click();
  const file = await app.receiveSharedFile(() => app.getButton('Export').click());
  expect(file.bytes.toString()).toContain(`> ${ARTICLE_QUOTES[0]}`);
});

test.describe('on a tablet in landscape', () => {
  test.use({ viewport: TABLET_VIEWPORT });

  test("a capture's source opens in the browser beside the pane", async ({ app, page }) => {
    await app.openAddress(article.url);
    await app.captureQuote(ARTICLE_QUOTES[0]);
    await app.openAddress(policy.url);
    const card = page.getByRole('article');

    await card.getByRole('link').click();

    await app.view.waitForText(article.title);
    const browserBounds = (await app.view.locator.boundingBox())!;
    const cardBounds = (await card.boundingBox())!;
    expect(browserBounds.width / TABLET_VIEWPORT.width).toBeCloseTo(0.65);
    expect(cardBounds.x).toBeGreaterThan(browserBounds.x + browserBounds.width);
  });
});
