import { expect, SAMPLE_PAGES, test } from '../support';

const { article, policy } = SAMPLE_PAGES;

test.beforeEach(({ app }) => app.createWorkspace('Climate policy'));

test('an unsupported address is refused and stays in the field', async ({ app }) => {
  await app.submitAddress('mailto:a@example.org');

  await expect(app.getText("This link type isn't supported.")).toBeVisible();
  await expect(app.addressField).toHaveValue('mailto:a@example.org');
});

test('a suggestion from the trail opens its page', async ({ app, page }) => {
  await app.openAddress(article.url);
  await app.openAddress(policy.url);

  await app.addressField.fill('PORTS small');
  const suggestions = page.getByRole('region', { name: 'Suggestions' }).getByRole('link');
  await expect(suggestions).toHaveText([/Search duckduckgo/, new RegExp(article.title)]);
  await suggestions.last().click();

  await expect(app.addressField).toHaveValue(article.url);
});

test('a DOI offers to open its work', async ({ app, page }) => {
  await app.addressField.fill('doi:10.5555/x1');

  await page.getByRole('link', { name: 'Open DOI 10.5555/x1' }).click();

  await expect(app.addressField).toHaveValue('https://doi.org/10.5555/x1');
});

test('a restart returns to the last page of the last workspace', async ({ app }) => {
  await app.openAddress(SAMPLE_PAGES.redirect.url);
  await app.getButton('Workspaces').click();
  await expect(app.getText(/1 page/)).toBeVisible();

  await app.restart();

  await app.view.waitForText(article.title);
  await expect(app.addressField).toHaveValue(article.url);
});
