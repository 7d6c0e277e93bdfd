import { expect, test } from '../support';

test.beforeEach(({ app }) => app.createWorkspace('Climate policy'));

test('Retry loads a page that failed', async ({ app, site }) => {
  const url = site.addRoute('/report', (request) => request.socket.destroy());
  await app.submitAddress(url);
  await expect(app.getText("Couldn't load page")).toBeVisible();

  site.serveFile('/report', '<p>The report is back.');
  await app.getButton('Retry').click();

  await app.view.waitForText('The report is back.');
  await expect(app.getText("Couldn't load page")).toBeHidden();
});

test('Back leaves the error page for the previous page', async ({ app, site }) => {
  site.addRoute('/broken', (request) => request.socket.destroy());
  const url = site.serveFile('/', '<p>An index of reports. <a href="/broken">Open</a>');
  await app.openAddress(url);
  await app.view.clickText('Open');
  await expect(app.getText("Couldn't load page")).toBeVisible();

  await app.getButton('Back').click();

  await app.view.selectText('An index of reports.');
  await expect(app.getButton('Capture Quote')).toBeEnabled();
});

test('a stopped page can be quoted and is not in the trail', async ({ app, site }) => {
  const url = site.addRoute('/slow', (_request, response) => {
    response.writeHead(200, { 'content-type': 'text/html' }).write('<p>The first paragraph.</p>');
  });
  await app.submitAddress(url);
  await app.view.selectText('The first paragraph.');

  await app.getButton('Stop').click();

  await expect(app.getButton('Capture Quote')).toBeEnabled();
  await app.getButton('Trail').click();
  await expect(app.getText('Pages you visit will appear here.')).toBeVisible();
});

test('a link with an unsupported scheme leaves the page as it is', async ({ app, site }) => {
  const url = site.serveFile('/', '<a href="mailto:a@example.org">Write to us</a>');
  await app.openAddress(url);

  await app.view.clickText('Write to us');

  await expect(app.getText("This link type isn't supported.")).toBeVisible();
  await expect(app.addressField).toHaveValue(url);
});

test('an in-page route change is one visit under its own title', async ({ app, page, site }) => {
  const html = `<title>Overview</title>
    <button onclick="history.pushState(null, '', '/rates'); document.title = 'Rates'">Next</button>`;
  await app.openAddress(site.serveFile('/', html));

  await app.view.clickText('Next');
  await expect(app.addressField).toHaveValue(`${site.origin}/rates`);
  await app.getButton('Trail').click();

  await expect(page.getByRole('link')).toHaveText([/Rates.*1 visit/, /Overview.*1 visit/]);
});

test('a page that is gone offers its saved copy', async ({ app, site }) => {
  await app.openAddress(
    site.serveFile('/notice', '<title>Notice</title><p>The levy rises in May.'),
  );
  await app.captureQuote('The levy rises in May.');
  await app.getButton('Captures').click();
  await app.getText('The levy rises in May.').click();
  await expect(app.getButton(/Saved copy from/)).toBeVisible();
  site.addRoute('/notice', (_request, response) => response.writeHead(410).end('Gone'));

  await app.restart();

  await expect(app.getText("This page wasn't found (410).")).toBeVisible();
  await expect(app.getButton(/Saved copy from/)).toBeVisible();
});
