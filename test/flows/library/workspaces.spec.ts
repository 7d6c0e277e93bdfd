import { expect, test } from '../support';
import { getCards, importCaptures, swipeLeft, WORKSPACE_NAME } from './support';

test.beforeEach(({ app }) =>
  importCaptures(app, [{ quote: 'Un résumé court' }, { quote: '新的碳税方案' }]),
);

async function submitName(app, name) {
  await app.page.getByRole('textbox', { name: 'Name' }).fill(name);
  await app.getButton('Save').click();
}

test('a blank or taken name is refused beside the field', async ({ app, page }) => {
  await app.getButton('Create').click();

  await submitName(app, '   ');
  await expect(page.getByRole('alert')).toHaveText('Name required');
  await submitName(app, 'CLIMATE POLICY');
  await expect(page.getByRole('alert')).toHaveText('Name already used');
});

test('a swipe offers Rename', async ({ app }) => {
  await swipeLeft(getCards(app).filter({ hasText: WORKSPACE_NAME }));
  await app.getButton('Rename').click();
  await submitName(app, 'Carbon pricing');

  await expect(getCards(app).filter({ hasText: 'Carbon pricing' })).toContainText('2 captures');
});

test('a long press offers Delete, which counts the captures', async ({ app, page }) => {
  await app.getText(WORKSPACE_NAME).hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
  await app.getButton('Delete').click();

  await expect(page.getByRole('dialog')).toContainText('2 captures will be removed');
});

test('search from the start screen marks the match and names its workspace', async ({
  app,
  page,
}) => {
  await page.getByRole('textbox', { name: 'Search all captures' }).fill('碳税');

  await expect(page.getByTestId('search-match')).toHaveText(['碳税']);
  await expect(getCards(app)).toContainText([WORKSPACE_NAME]);
});
