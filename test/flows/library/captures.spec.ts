import { seedLibrary } from '../../../dev/seed/library';
import { expect, test } from '../support';
import { importLibrary } from '../support/backupFile';
import { getCards, openLibraryView, WORKSPACE_NAME } from './support';

const CAPTURES = [
  { quote: 'A résumé of the levy', type: 'insight' },
  { quote: 'Will trade resume?', type: 'question' },
  { quote: 'Request the minutes', type: 'action' },
];

async function selectTwoCaptures(app) {
  await app.getButton('Select').click();
  await app.getText(CAPTURES[0].quote).click();
  await app.getText(CAPTURES[1].quote).click();
}

test.describe('with three captures', () => {
  test.beforeEach(({ app }) => openLibraryView(app, 'Captures', CAPTURES));

  test('search combines with the type filter', async ({ app, page }) => {
    await page.getByRole('textbox', { name: 'Search captures' }).fill('resume');
    await expect(getCards(app)).toHaveCount(2);
    await page.getByRole('radio', { name: 'Insight 1' }).click();

    await expect(page.getByTestId('search-match')).toHaveText(['résumé']);
  });

  test('edits in the detail appear in the list', async ({ app, page }) => {
    await app.getText(CAPTURES[0].quote).click();
    await page.getByRole('radio', { name: 'Source Fact' }).click();
    await page.getByRole('textbox', { name: 'Annotation' }).fill('Check the year');
    await app.getButton('Go back').click();

    await expect(getCards(app).filter({ hasText: 'Check the year' })).toContainText('Source Fact');
  });

  test('Undo restores a capture deleted from its detail', async ({ app }) => {
    await app.getText(CAPTURES[0].quote).click();
    await app.getButton('Delete capture').click();
    await expect(getCards(app)).toHaveCount(2);
    await app.getButton('Undo').click();

    await expect(getCards(app)).toHaveCount(3);
  });

  test('the detail copies the quote', async ({ app }) => {
    await app.getText(CAPTURES[0].quote).click();
    await app.getButton('Copy quote').click();

    await expect.poll(app.readClipboard).toBe(CAPTURES[0].quote);
  });

  test('an Action can be ticked off', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Done' }).click();

    await expect(page.getByRole('checkbox', { name: 'Done' })).toBeChecked();
  });

  test('selected captures move to another workspace', async ({ app }) => {
    await selectTwoCaptures(app);
    await app.getButton('Move').click();
    await app.getButton('Shipping').click();
    await expect(getCards(app)).toHaveCount(1);
    await app.getButton('Go back').click();
    await app.getButton('Workspaces').click();

    await expect(getCards(app).filter({ hasText: 'Shipping' })).toContainText('2 captures');
  });

  test('selected captures change type', async ({ app, page }) => {
    await selectTwoCaptures(app);
    await app.getButton('Type').click();
    await app.getButton('Source Fact').click();

    await expect(page.getByRole('radio', { name: 'Source Fact 2' })).toBeVisible();
  });

  test('selected captures are copied as Markdown', async ({ app }) => {
    await selectTwoCaptures(app);
    await app.getButton('Copy').click();

    await expect.poll(app.readClipboard).toMatch(/^> A résumé.*\n\nSource: .*\n\n> Will trade/);
  });

  test('selected captures are deleted together', async ({ app }) => {
    await selectTwoCaptures(app);
    await app.getButton('Delete').click();

    await expect(getCards(app)).toHaveText([/Request the minutes/]);
  });
});

test('a list of 1,000 captures mounts only a window of them', async ({ app }) => {
  await importLibrary(app, (repository) => seedLibrary(repository, { captureCount: 2000 }));
  await app.getText(WORKSPACE_NAME).click();
  await app.getButton(/^Captures/).click();
  // FlatList never unmounts its first screen.
  const earlyCard = await getCards(app).nth(8).elementHandle();

  await expect(async () => {
    await getCards(app).last().scrollIntoViewIfNeeded();
    expect(await earlyCard.evaluate((card) => card.isConnected)).toBe(false);
  }).toPass();
  expect(await getCards(app).count()).toBeLessThan(60);
});
