import { advanceTime, createBrowserDriver, createCapture } from './browserDriver';

const PAGE_A = 'https://example.org/a';
const PAGE_B = 'https://example.org/b';
const OTHER_SITE = 'https://example.com/c';

async function openPageA() {
  const driver = await createBrowserDriver();
  await driver.openUrl(PAGE_A);
  return driver;
}

describe.each([PAGE_B, OTHER_SITE])('a navigation to %s', (url) => {
  test('opens the document when ready follows the commit', async () => {
    const driver = await openPageA();
    driver.navigateFromPage(url);

    driver.commitLoad();
    expect(driver.getDocumentState().document).toBeNull();
    driver.announceScript();

    expect(driver.getDocumentState().document?.url).toBe(url);
  });

  test('opens the document when ready precedes the commit', async () => {
    const driver = await openPageA();
    driver.navigateFromPage(url);

    driver.announceScript(url);
    driver.commitLoad();

    expect(driver.getDocumentState().document).toMatchObject({ url, title: 'Title' });
  });
});

test('ready cannot commit a navigation to another origin', async () => {
  const driver = await openPageA();
  const ready = { kind: 'ready', documentId: 'x', contentType: 'text/html', title: '' };
  driver.navigateFromPage(OTHER_SITE);

  driver.postMessage({ ...ready, url: OTHER_SITE }, PAGE_A);
  driver.emitEvent({ kind: 'progress', progress: 1 });
  await advanceTime();

  expect(driver.getDocumentState().document?.url).toBe(PAGE_A);
});

test('removing tracking parameters keeps the connection and adds no visit', async () => {
  const driver = await createBrowserDriver();
  await driver.openUrl(`${PAGE_A}?utm_source=mail`);
  const { connection } = driver.getDocumentState().document!;

  driver.replaceState(PAGE_A);
  await advanceTime();

  expect(driver.getDocumentState().document).toMatchObject({ url: PAGE_A, connection });
  expect(await driver.listTrail()).toHaveLength(1);
});

test('a page that animates its title causes a bounded number of writes', async () => {
  const driver = await openPageA();
  const setTrailTitle = jest.spyOn(driver.repository, 'setTrailTitle');

  for (let count = 0; count < 100; count++) {
    driver.postMessage({ kind: 'location', url: PAGE_A, title: `${count} new` });
    await advanceTime();
  }

  expect(setTrailTitle).toHaveBeenCalledTimes(5);
});

test('a page that keeps announcing new documents reopens only a few', async () => {
  const driver = await openPageA();
  const connections = new Set();

  for (let count = 0; count < 40; count++) {
    driver.announceScript();
    connections.add(driver.getDocumentState().document?.connection);
  }

  expect(connections.size).toBe(3);
});

test('a page that never finishes loading becomes the last URL', async () => {
  const driver = await openPageA();

  driver.navigateFromPage(PAGE_B);
  driver.commitLoad();

  expect(await driver.repository.getWorkspace(driver.workspaceId)).toMatchObject({
    lastUrl: PAGE_B,
  });
});

describe("opening a capture's source", () => {
  test.each([PAGE_A, `${PAGE_A}#methods`, PAGE_B])(
    'at %s reveals the passage in the new document only',
    async (url) => {
      const driver = await openPageA();
      const capture = createCapture(url);

      await driver.requestUrl(url, capture);
      expect(driver.getDocumentState().captureToReveal).toBeNull();
      await driver.completeLoads();

      expect(driver.getDocumentState().captureToReveal).toBe(capture);
    },
  );

  test('reloads the page when it is already on screen', async () => {
    const driver = await openPageA();

    await driver.requestUrl(PAGE_A, createCapture(PAGE_A));

    expect(driver.webView.reload).toHaveBeenCalledTimes(1);
  });

  test('follows a redirect', async () => {
    const driver = await openPageA();
    await driver.requestUrl(PAGE_B, createCapture(PAGE_B));

    driver.navigateFromPage(OTHER_SITE);
    await driver.completeLoads();

    expect(driver.getDocumentState().captureToReveal).not.toBeNull();
  });

  test('ignores a route change of the outgoing page', async () => {
    const driver = await openPageA();
    await driver.requestUrl(PAGE_B, createCapture(PAGE_B));

    driver.replaceState(`${PAGE_A}?scroll=2`);

    expect(driver.getDocumentState().captureToReveal).toBeNull();
  });

  test('reveals nothing in a page opened after Stop', async () => {
    const driver = await openPageA();
    await driver.requestUrl(PAGE_B, createCapture(PAGE_B));

    driver.browser.stopLoading();
    driver.navigateFromPage(OTHER_SITE);
    await driver.completeLoads();

    expect(driver.getDocumentState().captureToReveal).toBeNull();
  });

  test('reveals nothing in a page opened from the error page of the source', async () => {
    const driver = await openPageA();
    await driver.requestUrl(PAGE_B, createCapture(PAGE_B));
    driver.emitEvent({ kind: 'httpError', url: PAGE_B, statusCode: 404 });
    await driver.completeLoads();

    driver.replaceState(PAGE_A);

    expect(driver.getDocumentState().captureToReveal).toBeNull();
  });

  test('reveals nothing in a page opened after the source answered with no content', async () => {
    const driver = await openPageA();
    await driver.requestUrl(PAGE_B, createCapture(PAGE_B));
    driver.emitEvent({ kind: 'progress', progress: 1 });
    await advanceTime();

    driver.navigateFromPage(OTHER_SITE);
    await driver.completeLoads();

    expect(driver.getDocumentState().captureToReveal).toBeNull();
  });

  test('reveals the passage after Retry', async () => {
    const driver = await openPageA();
    await driver.requestUrl(PAGE_B, createCapture(PAGE_B));
    driver.emitEvent({ kind: 'loadError', description: 'net::ERR_TIMED_OUT' });

    driver.browser.reloadDocument();
    await driver.completeLoads();

    expect(driver.getDocumentState().captureToReveal).not.toBeNull();
  });
});
