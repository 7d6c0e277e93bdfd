import { ARTICLE_QUOTES, expect, SAMPLE_PAGES, TABLET_VIEWPORT, test } from '../support';

test.beforeEach(async ({ app }) => {
  await app.createWorkspace('Climate policy');
  await app.openAddress(SAMPLE_PAGES.article.url);
});

test.describe('reading mode', () => {
  test.beforeEach(async ({ app }) => {
    await app.getButton('Reading mode').click();
    await expect(app.addressField).toBeHidden();
  });

  test('fills the window until its button restores the bars', async ({ app, page }) => {
    await expect
      .poll(() => app.view.locator.boundingBox())
      .toEqual({ x: 0, y: 0, ...page.viewportSize() });

    await app.getButton('Exit reading mode').click();

    await expect(app.addressField).toBeVisible();
  });

  test('ends with a swipe down from the top edge', async ({ app, page }) => {
    await page.mouse.move(200, 5);
    await page.mouse.down();
    await page.mouse.move(200, 120, { steps: 8 });
    await page.mouse.up();

    await expect(app.addressField).toBeVisible();
  });

  test('offers Capture Quote only for a selection', async ({ app }) => {
    await expect(app.getButton('Capture Quote')).toBeHidden();

    await app.captureQuote(ARTICLE_QUOTES[0]);

    await expect(app.getText('Captured as Insight')).toBeVisible();
  });
});

test('the pane appears at 768 points, where the bottom bar switches it', async ({ app, page }) => {
  const pane = page.getByRole('region', { name: 'Side pane' });
  await page.setViewportSize({ width: 768, height: 1024 });

  await app.getButton('Trail').click();
  await expect(pane.getByRole('link')).toContainText(SAMPLE_PAGES.article.title);

  await page.setViewportSize({ width: 767, height: 1024 });
  await expect(pane).toBeHidden();
});

test('crossing 768 points keeps the page and the typed address', async ({ app, page }) => {
  const readLoadTime = async () =>
    (await app.view.getPage()).evaluate(() => performance.timeOrigin);
  const loadTime = await readLoadTime();
  await app.addressField.fill('shore pow');

  await page.setViewportSize(TABLET_VIEWPORT);
  await expect(page.getByRole('region', { name: 'Side pane' })).toBeVisible();

  await expect(app.addressField).toHaveValue('shore pow');
  await app.getButton('Cancel').click();
  expect(await readLoadTime()).toBe(loadTime);
});
