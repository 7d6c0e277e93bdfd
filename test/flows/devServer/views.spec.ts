import { expect, SAMPLE_PAGES } from '../support';
import { test } from './streamClient';

const { article, pdf, policy } = SAMPLE_PAGES;

test('runs the injected script under a strict Content Security Policy', async ({
  client,
  site,
}) => {
  const url = site.serveFile('/', 'Text', { 'content-security-policy': "default-src 'none'" });

  const view = await client.openLoadedView(url, 'ReactNativeWebView.postMessage("ready")');

  expect(view.listUpdates('pageMessage')[0]).toMatchObject({
    data: 'ready',
    senderUrl: site.origin,
  });
});

test("labels a frame's message with the frame's own origin", async ({ client, site }) => {
  site.serveFile('/frame', '<script>ReactNativeWebView.postMessage("from frame")</script>');

  const view = await client.openLoadedView(
    site.serveFile('/', `<iframe src="${site.otherOrigin}/frame"></iframe>`),
  );

  expect(view.listUpdates('pageMessage')).toMatchObject([{ senderUrl: site.otherOrigin }]);
});

test('a large HTML source streams its base URL with cookies and Range', async ({
  client,
  site,
}) => {
  await client.openLoadedView(site.serveFile('/', 'Signed in', { 'set-cookie': 'session=1' }));
  const baseUrl = site.addRoute('/file', ({ headers }, response) => {
    response.writeHead(206, { 'content-type': 'application/pdf' });
    response.write(`${headers.cookie} ${headers.range}`);
  });
  const html = `<!-- ${'x'.repeat(6_000_000)} -->`;
  const view = await client.openLoadedView({ kind: 'html', html, baseUrl });

  const firstChunk = await view.page.evaluate(async () => {
    const response = await fetch(location.href, { headers: { range: 'bytes=0-99' } });
    return new TextDecoder().decode((await response.body!.getReader().read()).value);
  });

  expect(firstChunk).toBe('session=1 bytes=0-99');
});

for (const baseUrl of [pdf.url, `${pdf.url}#page=2`, pdf.url.replace('https', 'http')]) {
  test(`an HTML source can fetch the sample at ${baseUrl}`, async ({ client }) => {
    const view = await client.openLoadedView({ kind: 'html', html: 'Viewer', baseUrl });

    const body = await view.page.evaluate(async () => (await fetch(location.href)).text());

    expect(body).toMatch(/^%PDF-/);
  });
}

test('a page fails to load offline', async ({ client }) => {
  client.sendMessage({ kind: 'setOffline', isOffline: true });

  const view = await client.openView({ kind: 'url', url: article.url });

  await view.waitForEvent({ kind: 'loadError', description: 'net::ERR_INTERNET_DISCONNECTED' });
});

test('an HTML source loads offline', async ({ client }) => {
  client.sendMessage({ kind: 'setOffline', isOffline: true });

  const view = await client.openLoadedView({ kind: 'html', html: 'Copy', baseUrl: article.url });

  await expect(view.page.locator('body')).toHaveText('Copy');
});

test('two views stream frames of their own sizes', async ({ client }) => {
  const firstView = await client.openLoadedView(article.url);
  const secondView = await client.openLoadedView(policy.url);

  firstView.sendCommand({ kind: 'resize', size: { width: 760, height: 700 } });
  secondView.sendCommand({ kind: 'resize', size: { width: 320, height: 400 } });

  await expect
    .poll(() => [firstView, secondView].map((view) => view.listUpdates('frame').at(-1)?.frame.size))
    .toEqual([
      { width: 760, height: 700 },
      { width: 320, height: 400 },
    ]);
});

test('closes the views of an app that disconnects', async ({ client }) => {
  const view = await client.openLoadedView(article.url);

  client.socket.close();

  await expect.poll(() => view.page.isClosed()).toBe(true);
});
