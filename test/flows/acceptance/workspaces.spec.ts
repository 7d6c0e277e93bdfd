import { ARTICLE_QUOTES, expect, SAMPLE_PAGES, test } from '../support';

const { article, policy } = SAMPLE_PAGES;

test('creating the first workspace opens its Browser and lists it', async ({ app, page }) => {
  await expect(app.getText('No workspaces yet')).toBeVisible();

  await app.createWorkspace('Climate policy');

  await expect(app.addressField).toBeVisible();
  await expect(app.getText('Climate policy')).toBeVisible();
  await app.getButton('Workspaces').click();
  await expect(page.getByRole('article')).toHaveText([/Climate policy0 captures/]);
});

test('a duplicate keeps its captures when the original is deleted', async ({ app, page }) => {
  await app.createWorkspace('Climate policy');
  await app.openAddress(article.url);
  for (const quote of ARTICLE_QUOTES) await app.captureQuote(quote);
  await app.getButton('Workspaces').click();

  await app.getButton('Options for Climate policy').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Duplicate' }).click();
  await expect(page.getByRole('article')).toHaveCount(2);
  await app.getButton('Options for Climate policy').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  const confirmation = page.getByRole('dialog', { name: 'Delete “Climate policy”?' });
  await expect(confirmation).toContainText('3 captures will be removed');
  await confirmation.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('article')).toHaveText([/Climate policy copy3 captures/]);
  await page.getByLabel('Search all captures').fill('Cargo volumes');
  await expect(page.getByRole('article')).toHaveText([/Cargo volumes.*Climate policy copy/]);
});

test('launch opens the last workspace at its last address', async ({ app }) => {
  await app.createWorkspace('Shipping');
  await app.openAddress(policy.url);
  await app.getButton('Workspaces').click();
  await app.createWorkspace('Climate policy');
  await app.openAddress(article.url);
  await app.captureQuote(ARTICLE_QUOTES[0]);

  await app.restart();

  await expect(app.addressField).toHaveValue(article.url);
  await app.view.waitForText(article.title);
  await app.getButton(/^Captures/).click();
  await expect(app.getText(ARTICLE_QUOTES[0])).toBeVisible();
});
