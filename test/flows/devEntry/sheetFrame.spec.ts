import { expect, test } from '../support';

test.beforeEach(async ({ app, page }) => {
  await app.getButton('Create').click();
  await expect(page.getByRole('dialog').getByLabel('Name')).toBeFocused();
});

test('Escape dismisses a sheet', async ({ page }) => {
  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a click on the scrim dismisses a sheet', async ({ page }) => {
  await page.mouse.click(195, 100);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('dragging its top edge down dismisses a sheet', async ({ app, page }) => {
  const { y } = (await app.getButton('Save').boundingBox())!;

  await page.mouse.move(195, y);
  await page.mouse.down();
  await page.mouse.move(195, y + 150, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet holds the keyboard focus', async ({ page }) => {
  for (let pressCount = 0; pressCount < 6; pressCount++) {
    await page.keyboard.press('Tab');

    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
});
