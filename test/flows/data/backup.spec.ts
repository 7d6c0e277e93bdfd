import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ARTICLE_QUOTES, expect, SAMPLE_PAGES, test, type AppDriver } from '../support';

const { article } = SAMPLE_PAGES;
const BACKUP_BYTES = readFileSync(path.join(__dirname, '../../fixtures/backup/format-1.zip'));
const HYPOTHESIS_BYTES = readFileSync(
  path.join(__dirname, '../../fixtures/backup/hypothesis-export.json'),
);

/** Starts on Workspaces. */
async function chooseFile(app: AppDriver, bytes: Uint8Array) {
  await app.getButton('Settings').click();
  await app.getButton(/^Import/).click();
  await app.pickFile(() => app.getButton('Choose file').click(), 'attachment.dat', bytes);
}

/** Starts and ends on Workspaces. */
async function importFile(app: AppDriver, bytes: Uint8Array) {
  await chooseFile(app, bytes);
  await app.getButton('Import').click();
  await app.getButton('Show workspaces').click();
}

/** Starts and ends on Workspaces. Leaves out the line with the current time. */
async function readDigest(app: AppDriver, workspaceName: string) {
  await app.getText(workspaceName).click();
  await app.getButton('Digest').click();
  const { bytes } = await app.receiveSharedFile(() => app.getButton('Export').click());
  await app.getButton('Go back').click();
  await app.getButton('Workspaces').click();
  return bytes.toString().replace(/^Generated .*$/m, '');
}

test('a renamed backup restores the same digest after Delete all data', async ({ app }) => {
  await app.createWorkspace('Climate policy');
  await app.openAddress(article.url);
  await app.captureQuote(ARTICLE_QUOTES[0], { type: 'Question', annotation: 'which baseline?' });
  await app.getButton('Workspaces').click();
  const expectedDigest = await readDigest(app, 'Climate policy');

  await app.getButton('Settings').click();
  await app.getButton(/^Back up/).click();
  const backup = await app.receiveSharedFile(() => app.getButton('Share').click());
  await app.getButton('Close').click();
  await app.getButton('Delete all data').click();
  await app.getButton('Delete all').click();
  await expect(app.getText('No workspaces yet')).toBeVisible();
  await importFile(app, backup.bytes);

  expect(await readDigest(app, 'Climate policy')).toBe(expectedDigest);
});

test('a second import of a file adds nothing', async ({ app }) => {
  await importFile(app, BACKUP_BYTES);
  await chooseFile(app, BACKUP_BYTES);
  await app.getButton('Import').click();

  await expect(app.getText('You already have every capture in this file.')).toBeVisible();
});

test('a shared workspace holds that workspace alone', async ({ app }) => {
  await importFile(app, BACKUP_BYTES);
  await app.getButton('Options for 水政策').click();
  await app.getButton('Share').click();
  await app.getText(/^水政策-workspace-.*\.zip$/).waitFor();
  const { bytes } = await app.receiveSharedFile(() => app.getButton('Share').click());
  await app.getButton('Close').click();
  await chooseFile(app, bytes);

  await expect(app.getText('Shared workspace')).toBeVisible();
  await expect(app.getText('水政策')).toBeVisible();
});

test('a truncated backup gets a message that names the cause', async ({ app }) => {
  await chooseFile(app, BACKUP_BYTES.subarray(0, 2000));

  await expect(
    app.getText(/^This backup is incomplete.*Nothing has been changed\.$/),
  ).toBeVisible();
});

test('Hypothesis items that cannot be imported are listed first', async ({ app }) => {
  await chooseFile(app, HYPOTHESIS_BYTES);

  await expect(app.getText("Won't be imported · 2")).toBeVisible();
  await expect(app.getText('Good overview of the whole debate')).toBeVisible();
  await expect(app.getText('A reply, with no quote of its own')).toBeVisible();
});

test('a quote from Hypothesis is highlighted on its page', async ({ app }) => {
  const annotation = {
    id: 'annotation-1',
    created: '2026-03-02T10:20:30.123456+00:00',
    uri: article.url,
    text: 'no leakage',
    target: [{ selector: [{ type: 'TextQuoteSelector', exact: ARTICLE_QUOTES[1] }] }],
  };
  await importFile(app, Buffer.from(JSON.stringify({ annotations: [annotation] })));
  await app.getText('Hypothesis').click();
  await app.openAddress(article.url);
  await app.view.waitForText(ARTICLE_QUOTES[1]);
  const webPage = await app.view.getPage();
  await webPage.waitForFunction(() => [...CSS.highlights.values()].some(({ size }) => size > 0));
  await app.view.clickText(ARTICLE_QUOTES[1]);

  await expect(app.page.getByRole('textbox', { name: 'Annotation' })).toHaveValue('no leakage');
});
