import { readdirSync } from 'node:fs';

import type { BrowserContext, Request } from '@playwright/test';

import { SOCKET_WORKER_PATH } from '../../../dev/streamProtocol';
import { COPY_VIEWER_URL } from '../../../src/protocol/copyViewer';
import { ARTICLE_QUOTES, expect, SAMPLE_PAGES, test, type AppDriver } from '../support';
import { EXPORT_DIRECTORY } from '../support/appExport';
import { signInToLibrary } from '../support/signIn';

const { article, login, pdf } = SAMPLE_PAGES;
const IMAGE_QUOTE = 'See ![chart](https://policy.test/chart.png) for details.';

function recordRequests(context: BrowserContext) {
  const requests: Request[] = [];
  context.on('request', (request) => {
    if (!request.url().startsWith('blob:')) requests.push(request);
  });
  return requests;
}

/** The files that a phone has on disk, and that a browser loads from the dev server. */
function listBundleUrls(serverUrl: string) {
  const filePaths = readdirSync(EXPORT_DIRECTORY, { recursive: true, encoding: 'utf8' });
  return [...filePaths, SOCKET_WORKER_PATH, '/'].map((path) => new URL(path, serverUrl).href);
}

async function reviewAndExport(app: AppDriver) {
  await app.getButton('Trail').click();
  await app.getText(article.title).waitFor();
  await app.getButton('Go back').click();

  await app.getButton(/^Captures/).click();
  await app.getText(ARTICLE_QUOTES[0]).click();
  await app.getButton(/^Saved copy from/).click();
  await app.view.waitForText(ARTICLE_QUOTES[0]);
  for (let screenCount = 3; screenCount > 0; screenCount--) await app.getButton('Go back').click();

  await app.getButton('Digest').click();
  await app.getText(IMAGE_QUOTE).scrollIntoViewIfNeeded();
  await app.getButton('Copy').click();
  await app.receiveSharedFile(() => app.getButton('Export').click());
  await app.getButton('Go back').click();
}

async function deleteAllData(app: AppDriver) {
  await app.getButton('Workspaces').click();
  await app.getButton('Settings').click();
  await app.getButton('Delete all data').click();
  await app.getButton('Delete all').click();
  await app.getText('No workspaces yet').waitFor();
}

test('a whole visit requests nothing but the pages that were loaded', async ({
  app,
  context,
  device,
  site,
}) => {
  test.slow();
  const appRequests = recordRequests(context);
  const webViewRequests = recordRequests(device.profile);
  const notesUrl = site.serveFile('/notes', `<title>Notes</title><p>${IMAGE_QUOTE}</p>`);
  await context.clock.install();

  await app.restart();
  await app.createWorkspace('Climate policy');
  await app.openAddress('levy');
  await app.openAddress(notesUrl);
  await app.captureQuote(IMAGE_QUOTE);
  await app.openAddress(pdf.url);
  await app.captureQuote(ARTICLE_QUOTES[1]);
  await app.openAddress(article.url);
  await app.captureQuote(ARTICLE_QUOTES[0], { annotation: 'Check the baseline year' });
  await reviewAndExport(app);
  // Fires the timers of any library that polls.
  await context.clock.fastForward('01:00:00');
  await deleteAllData(app);

  const bundleUrls = listBundleUrls(device.url);
  const otherAppRequests = appRequests.filter(
    (request) => request.method() !== 'GET' || !bundleUrls.includes(request.url()),
  );
  expect(appRequests).not.toEqual([]);
  expect(otherAppRequests.map((request) => request.url())).toEqual([]);
  expect(new Set(webViewRequests.map((request) => request.url()))).toEqual(
    new Set([
      'https://duckduckgo.com/?q=levy',
      notesUrl,
      article.url,
      'https://journal.test/site.css',
      pdf.url,
      // The app supplies this document itself.
      COPY_VIEWER_URL,
    ]),
  );
});

test.describe('after signing in to a website', () => {
  test.beforeEach(async ({ app }) => {
    await app.createWorkspace('Climate policy');
    await signInToLibrary(app);
  });

  test('the login survives a restart', async ({ app }) => {
    await app.restart();

    await app.submitAddress(login.url);

    await expect((await app.view.getPage()).getByRole('heading')).toHaveText(login.title);
  });

  test('Delete all data removes its cookie', async ({ app, device }) => {
    expect(await device.profile.cookies()).toHaveLength(1);

    await deleteAllData(app);

    expect(await device.profile.cookies()).toEqual([]);
  });
});
