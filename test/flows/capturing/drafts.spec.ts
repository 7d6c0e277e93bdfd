import { ARTICLE_QUOTES, expect, SAMPLE_PAGES, TABLET_VIEWPORT, test } from '../support';

const ANNOTATION = 'Half a thought';

const getAnnotationField = (page) => page.getByRole('textbox', { name: 'Annotation' });

test.beforeEach(async ({ app, page }) => {
  await app.createWorkspace('Ports');
  await app.openAddress(SAMPLE_PAGES.article.url);
  await app.view.selectText(ARTICLE_QUOTES[0]);
  await app.getButton('Capture Quote').click();
  await getAnnotationField(page).fill(ANNOTATION);
});

test('an annotation survives a dismissed sheet and a restart', async ({ app, page }) => {
  await page.keyboard.press('Escape');
  await app.getButton('Resume').waitFor();
  await app.restart();
  await app.getButton('Resume').click();

  await expect(page.getByRole('dialog')).toContainText(ARTICLE_QUOTES[0]);
  await expect(getAnnotationField(page)).toHaveValue(ANNOTATION);
});

test('an annotation survives crossing into the split layout', async ({ page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);

  await expect(getAnnotationField(page)).toHaveValue(ANNOTATION);
});

test('Cancel discards a stored draft', async ({ app, page }) => {
  await page.keyboard.press('Escape');
  await app.getButton('Resume').click();
  await app.getButton('Cancel').click();

  await expect(app.getButton('Trail')).toBeVisible();
  await expect(app.getButton('Resume')).toBeHidden();
});

test('an annotation over the limit is refused and kept whole', async ({ app, page }) => {
  await getAnnotationField(page).fill('a'.repeat(2001));
  await app.getButton('Save').click();

  await expect(page.getByRole('alert')).toHaveText('Too long: 2,001 of 2,000 characters');
  await expect(getAnnotationField(page)).toHaveValue('a'.repeat(2001));
});
