import { expect, test } from '../support';
import { openLibraryView, swipeLeft } from './support';

test.beforeEach(({ app }) =>
  openLibraryView(app, 'Trail', [
    { pageTitle: 'Économie verte', pageUrl: 'https://example.org/a' },
    { pageTitle: 'Levy study', pageUrl: 'https://example.org/b' },
  ]),
);

test('search narrows the trail', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Search trail' }).fill('economie');

  await expect(page.getByRole('link')).toHaveText([/Économie verte/]);
});

test('a swipe removes one entry, and Undo restores it', async ({ app, page }) => {
  await swipeLeft(page.getByRole('link', { name: 'Levy study' }));
  await app.getButton('Remove').click();
  await expect(page.getByRole('link')).toHaveText([/Économie verte/]);
  await app.getButton('Undo').click();

  await expect(page.getByRole('link')).toHaveCount(2);
});

test('Clear trail removes every entry after confirmation', async ({ app, page }) => {
  await app.getButton('Clear trail').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Clear trail' }).click();

  await expect(app.getText('Pages you visit will appear here.')).toBeVisible();
});
