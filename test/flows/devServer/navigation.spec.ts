import { expect, SAMPLE_PAGES } from '../support';
import { test } from './streamClient';

const { article, pdf, policy, redirect } = SAMPLE_PAGES;

test('reports a redirected load in order', async ({ client }) => {
  const view = await client.openLoadedView(redirect.url);

  expect(view.listEvents().filter((event) => event.kind !== 'progress')).toMatchObject([
    { kind: 'loadStart', url: redirect.url },
    { kind: 'loadStart', url: article.url },
    { kind: 'historyChange', url: article.url },
    { kind: 'loadFinish', url: article.url, title: article.title, canGoBack: false },
  ]);
});

test('reports an in-page route change', async ({ client }) => {
  const view = await client.openLoadedView(policy.url);

  await view.page.getByRole('link', { name: 'Rates' }).click();

  await view.waitForEvent({ kind: 'historyChange', url: `${policy.url}rates`, canGoBack: true });
});

test('reports an error status and still loads the page', async ({ client, site }) => {
  const url = site.addRoute('/gone', (_request, response) => response.writeHead(410).end('Gone'));

  const view = await client.openLoadedView(url);

  expect(view.listEvents()).toContainEqual({ kind: 'httpError', url, statusCode: 410 });
});

test('stops a load that has no response yet, without an error', async ({ client, site }) => {
  let isAborted = false;
  const url = site.addRoute('/slow', (_request, response) => {
    response.on('close', () => (isAborted = true));
  });
  const view = await client.openView({ kind: 'url', url });
  await expect.poll(() => site.requestedPaths).toContain('/slow');

  view.sendCommand({ kind: 'stopLoading' });

  await expect.poll(() => isAborted).toBe(true);
  await expect.poll(view.listEvents).toEqual([
    { kind: 'loadStart', url },
    { kind: 'progress', progress: 1 },
  ]);
});

for (const [name, headers] of Object.entries({
  'a PDF': { 'content-type': 'application/pdf' },
  'an attachment': { 'content-disposition': 'attachment' },
  'a type that cannot be displayed': { 'content-type': 'application/zip' },
})) {
  test(`reports ${name} as a download and keeps the page`, async ({ client, site }) => {
    const url = site.serveFile('/file', 'content', headers);
    const view = await client.openLoadedView(article.url);

    view.sendCommand({ kind: 'loadUrl', url });

    await view.waitForEvent({ kind: 'download', url });
    await expect(view.page).toHaveTitle(article.title);
  });
}

test('reports a PDF that is the first source as a download', async ({ client }) => {
  const view = await client.openView({ kind: 'url', url: pdf.url });

  await view.waitForEvent({ kind: 'download', url: pdf.url });
});

test('loads a _blank link in the same view, with one request', async ({ client, site, device }) => {
  const url = site.serveFile('/target', 'Target');
  const view = await client.openLoadedView(
    site.serveFile('/', '<a href="/target" target="_blank">Open</a>'),
  );

  await view.page.getByRole('link').click();

  await view.waitForEvent({ kind: 'loadFinish', url });
  expect(site.requestedPaths.filter((path) => path === '/target')).toHaveLength(1);
  await expect.poll(() => device.profile.pages().length).toBe(1);
});

test('sends no request for a navigation that the app refuses', async ({ client, site }) => {
  const view = await client.openLoadedView(site.serveFile('/', '<a href="/refused">Open</a>'));

  await Promise.all([view.page.waitForEvent('requestfailed'), view.page.getByRole('link').click()]);

  expect(site.requestedPaths).not.toContain('/refused');
});

test('tells the app about a link with another scheme', async ({ client, site }) => {
  const view = await client.openLoadedView(site.serveFile('/', '<a href="tel:123">Call</a>'));

  await view.page.getByRole('link').click();

  await expect
    .poll(() => view.listUpdates('navigationRequest'))
    .toMatchObject([{ request: { url: 'tel:123', isTopFrame: true } }]);
});
