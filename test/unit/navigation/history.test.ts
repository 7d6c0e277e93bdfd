import fc from 'fast-check';

import { createBrowserDriver, type BrowserDriver } from './browserDriver';

const PAGE_A = 'https://example.org/a';
const PAGE_B = 'https://example.org/b';
const PAGE_C = 'https://example.com/c';
const PDF_X = 'https://example.org/x.pdf';
const PDF_Y = 'https://example.com/y.pdf';

async function openInOrder(urls: string[]) {
  const driver = await createBrowserDriver();
  for (const url of urls) await driver.openUrl(url);
  return driver;
}

/** Presses Back or Forward until it is disabled, and returns each URL shown. */
async function traverseToEnd(driver: BrowserDriver, command: 'goBack' | 'goForward') {
  const urls = [];
  const flag = command === 'goBack' ? 'canGoBack' : 'canGoForward';
  while (driver.getState()[flag] && urls.length < 20) {
    driver.browser[command]();
    await driver.completeLoads();
    urls.push(driver.getState().url);
  }
  return urls;
}

test('Back and Forward pass through pages, PDFs and the start screen in order', async () => {
  const driver = await openInOrder([PAGE_A, PDF_X, PDF_Y, PAGE_B, 'about:blank', PAGE_C]);

  expect(await traverseToEnd(driver, 'goBack')).toEqual([
    'about:blank',
    PAGE_B,
    PDF_Y,
    PDF_X,
    PAGE_A,
  ]);
  expect(await traverseToEnd(driver, 'goForward')).toEqual([
    PDF_X,
    PDF_Y,
    PAGE_B,
    'about:blank',
    PAGE_C,
  ]);
});

test('Back from a PDF uncovers the page without reloading it', async () => {
  const driver = await openInOrder([PAGE_A, PDF_X]);

  driver.browser.goBack();

  expect(driver.getState()).toMatchObject({ url: PAGE_A, overlay: null, isLoading: false });
  expect(driver.getDocumentState().document?.url).toBe(PAGE_A);
});

test('Back reaches a PDF although the following page replaced its URL', async () => {
  const driver = await openInOrder([PAGE_A, PDF_X, PAGE_B]);
  driver.replaceState(`${PAGE_B}?tab=1`);

  expect(await traverseToEnd(driver, 'goBack')).toEqual([PDF_X, PAGE_A]);
});

test('an edge swipe stops at the PDF between two pages', async () => {
  const driver = await openInOrder([PAGE_A, PDF_X, PAGE_B]);

  driver.webView.goBack();
  await driver.completeLoads();

  expect(driver.getState().url).toBe(PDF_X);
});

test('Back leaves an error page that the web view commits only after Back was pressed', async () => {
  const driver = await openInOrder([PAGE_A]);
  driver.navigateFromPage(PAGE_B);
  driver.emitEvent({ kind: 'loadError', description: 'net::ERR_TIMED_OUT' });

  driver.browser.goBack();
  driver.commitLoad();
  await driver.completeLoads();

  expect(driver.getState()).toMatchObject({ url: PAGE_A, overlay: null });
});

test('any sequence of opening, Back and Forward behaves like one list', async () => {
  const command = fc.oneof(
    fc.constantFrom(PAGE_A, PAGE_B, PAGE_C, PDF_X, PDF_Y),
    fc.constantFrom('goBack', 'goBack', 'goForward'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(command, { maxLength: 25, size: 'max' }), async (commands) => {
      const driver = await createBrowserDriver();
      let urls: string[] = [];
      let index = -1;
      for (const name of commands) {
        if (name === 'goBack' || name === 'goForward') {
          const nextIndex = index + (name === 'goBack' ? -1 : 1);
          if (!urls[nextIndex]) continue;
          index = nextIndex;
          driver.browser[name]();
        } else {
          if (urls[index] !== name) urls = [...urls.slice(0, ++index), name];
          driver.browser.openUrl(name);
        }
        await driver.completeLoads();

        expect(driver.getState()).toMatchObject({
          url: urls[index],
          canGoBack: index > 0,
          canGoForward: index < urls.length - 1,
        });
      }
      await driver.repository.close();
    }),
    { seed: 20_270_107, numRuns: 200 },
  );
});
