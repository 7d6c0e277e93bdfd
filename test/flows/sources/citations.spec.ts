import { expect, test, type AppDriver } from '../support';
import { captureArticle, FIRST_QUOTE, LAST_QUOTE, openCapture, TITLE } from './support';

test.beforeEach(({ app, site }) => captureArticle(app, site));

async function openCitationForm(app: AppDriver) {
  await openCapture(app, LAST_QUOTE);
  await app.getText('Larivière · 2019').waitFor();
  await app.getButton('Edit citation').click();
}

function getField(app: AppDriver, name: string) {
  return app.page.getByRole('textbox', { name, exact: true });
}

test('a quote is copied with the citation from its page', async ({ app }) => {
  await openCapture(app, LAST_QUOTE);
  await app.getText('Larivière · 2019').waitFor();
  await app.getButton('Copy with citation').click();
  await expect
    .poll(app.readClipboard)
    .toBe(`“${LAST_QUOTE}”\n\nLarivière, A. (2019). ${TITLE}. https://doi.org/10.5555/x1`);
});

test('a source is listed with its capture count, and exported', async ({ app }) => {
  await app.captureQuote(FIRST_QUOTE);
  await app.getButton(/^Captures/).click();
  await app.getButton('Sources').click();
  await expect(app.getButton(/Larivière · 2019/)).toContainText('2 captures');
  const { bytes } = await app.receiveSharedFile(() => app.getButton('Export BibTeX').click());
  expect(String(bytes)).toContain('@misc{lariviere2019levy,\n  author = {Larivière, Anne},');
});

test('a correction shows in the capture', async ({ app }) => {
  await openCitationForm(app);
  await getField(app, 'Authors').fill('Water Board');
  await getField(app, 'Date').fill('4 may 2020');
  await app.getButton('Save').click();
  await expect(app.getText('Water Board · 2020')).toBeVisible();
});

test('an ambiguous date is refused with its cause', async ({ app }) => {
  await openCitationForm(app);
  await getField(app, 'Date').fill('04/05/2020');
  await app.getButton('Save').click();
  await expect(app.getText(/^Either number could be the month/)).toBeVisible();
});

test.describe('leaving with unsaved corrections', () => {
  test.beforeEach(async ({ app }) => {
    await openCitationForm(app);
    await getField(app, 'Date').fill('2020');
    await app.getButton('Go back').click();
  });

  test('keeps them on Cancel', async ({ app }) => {
    await app.getButton('Cancel').click();
    await expect(getField(app, 'Date')).toHaveValue('2020');
  });

  test('drops them on Discard', async ({ app }) => {
    await app.getButton('Discard').click();
    await expect(app.getText('Larivière · 2019')).toBeVisible();
  });
});
