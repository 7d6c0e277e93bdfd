import { expect, test } from '../support';
import { openLibraryView } from './support';

test('an empty digest cannot be copied or exported', async ({ app }) => {
  await app.createWorkspace('Empty');
  await app.getButton('Digest').click();

  await expect(app.getText('Nothing to export yet.')).toBeVisible();
  await expect(app.getButton('Copy')).toBeDisabled();
  await expect(app.getButton('Export')).toBeDisabled();
});

test('the preview shows markup as text and loads nothing', async ({ app, page }) => {
  const text = 'send to <agency name> ![x](https://example.org/x.png) "now" -- *please*';
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await openLibraryView(app, 'Digest', [{ quote: text, annotation: text, pageTitle: text }]);

  await expect(app.getText(text)).toHaveCount(2);
  await expect(app.getText(`Note: ${text}`)).toBeVisible();
  expect(requestedUrls).not.toContain('https://example.org/x.png');
});

test('the references option reaches the preview and the copied digest', async ({ app, page }) => {
  await openLibraryView(app, 'Digest', [{}]);
  await app.getButton('Digest options').click();
  await page.getByRole('switch', { name: 'Add references' }).click();
  await app.getButton('Done').click();
  await expect(page.getByRole('heading', { name: 'References' })).toBeVisible();
  await app.getButton('Copy').click();

  await expect.poll(app.readClipboard).toMatch(/\n## References\n\n.*Levy study/);
});
