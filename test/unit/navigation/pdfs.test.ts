import { createLocalFileUrl } from '../../../src/lib/urls';
import {
  advanceTime,
  createBrowserDriver,
  createCapture,
  type BrowserDriver,
} from './browserDriver';

const PAGE_URL = 'https://example.org/a';
const PDF_URL = 'https://example.org/x.pdf';
const OPAQUE_PDF_URL = 'https://example.org/doc/7';
const FILE_ID = '00000000-0000-4000-8000-000000000001';
const LOCAL_URL = createLocalFileUrl({ fileId: FILE_ID, fileName: 'notes.pdf' });

function addLocalFile({ repository, workspaceId }: BrowserDriver) {
  return repository.addSavedCopy(
    { workspaceId, url: LOCAL_URL, title: 'Notes', format: 'pdf', fileId: FILE_ID, byteCount: 1 },
    [],
  );
}

async function followPdfLink() {
  const driver = await createBrowserDriver();
  await driver.openUrl(PAGE_URL);
  driver.navigateFromPage(PDF_URL);
  return driver;
}

test("a PDF capture opens at its page, whatever the URL's form", async () => {
  const driver = await createBrowserDriver();
  const capture = createCapture(OPAQUE_PDF_URL, 12);

  await driver.openUrl(OPAQUE_PDF_URL, capture);

  expect(driver.getState().overlay).toMatchObject({ source: { url: `${OPAQUE_PDF_URL}#page=12` } });
  expect(driver.getDocumentState().captureToReveal).toBe(capture);
});

test('a PDF that was read before opens without a page load', async () => {
  const driver = await createBrowserDriver();
  await driver.repository.setReadingPosition(driver.workspaceId, OPAQUE_PDF_URL, 1);

  await driver.requestUrl(OPAQUE_PDF_URL);

  expect(driver.getState()).toMatchObject({ webView: null, overlay: { kind: 'pdf' } });
});

test('a link to a PDF that was detected earlier is kept from the web view', async () => {
  const driver = await createBrowserDriver();
  await driver.openUrl(PAGE_URL);
  driver.emitEvent({ kind: 'download', url: OPAQUE_PDF_URL });
  await driver.completeLoads();
  driver.browser.goBack();

  expect(driver.navigateFromPage(OPAQUE_PDF_URL)).toBe(false);
});

test('a document that announces the PDF content type opens in the viewer', async () => {
  const driver = await createBrowserDriver();
  await driver.requestUrl(OPAQUE_PDF_URL);

  driver.commitLoad();
  driver.announceScript(OPAQUE_PDF_URL, 'application/pdf');
  await driver.completeLoads();

  expect(await driver.listTrail()).toMatchObject([{ title: 'Report', visitCount: 1 }]);
});

test('Reload mounts a new viewer', async () => {
  const driver = await followPdfLink();
  await driver.completeLoads();

  driver.browser.reloadDocument();

  expect(driver.getState()).toMatchObject({ isLoading: true, overlay: { url: PDF_URL, key: 2 } });
});

test('Stop returns to the linking page and records no visit', async () => {
  const driver = await followPdfLink();

  driver.browser.stopLoading();
  await advanceTime();

  expect(driver.getState()).toMatchObject({ url: PAGE_URL, overlay: null, canGoForward: false });
  expect(await driver.listTrail()).toMatchObject([{ url: PAGE_URL, visitCount: 1 }]);
});

test("the viewer's error is shown on the error page", async () => {
  const driver = await followPdfLink();

  driver.emitPdfEvent({ kind: 'error', reason: 'Damaged.' });

  expect(driver.getState().overlay).toEqual({ kind: 'error', url: PDF_URL, reason: 'Damaged.' });
});

test('a redirect loop between the viewer and the web view ends', async () => {
  const driver = await followPdfLink();

  const answers = [1, 2, 3].map(() => {
    driver.emitPdfEvent({ kind: 'notPdf' });
    return driver.navigateFromPage(PDF_URL);
  });

  expect(answers).toEqual([false, false, true]);
});

test('a page that commits after an inferred download replaces the viewer', async () => {
  const driver = await createBrowserDriver();
  await driver.requestUrl(PAGE_URL);
  driver.emitEvent({ kind: 'download', url: PAGE_URL });

  await driver.completeLoads();

  expect(driver.getState().overlay).toBeNull();
  expect(await driver.listTrail()).toMatchObject([{ url: PAGE_URL, title: 'Title' }]);
});

test('Back gets past a PDF that has since moved behind a login', async () => {
  const driver = await followPdfLink();
  await driver.completeLoads();
  driver.browser.reloadDocument();
  driver.emitPdfEvent({ kind: 'notPdf' });
  await driver.completeLoads();

  driver.browser.goBack();
  await driver.completeLoads();

  expect(driver.getState().url).toBe(PAGE_URL);
});

test('a page beneath a PDF cannot navigate', async () => {
  const driver = await followPdfLink();
  await driver.completeLoads();

  expect(driver.navigateFromPage('https://example.com/other.pdf')).toBe(false);

  expect(driver.getState().url).toBe(PDF_URL);
});

describe('a local file', () => {
  test('opens from its saved copy', async () => {
    const driver = await createBrowserDriver();
    const copy = await addLocalFile(driver);

    await driver.openUrl(LOCAL_URL, createCapture(LOCAL_URL, 3));

    expect(driver.getState().overlay).toMatchObject({ source: { copy, pageNumber: 3 } });
  });

  test('that is missing shows the error page', async () => {
    const driver = await createBrowserDriver();

    await driver.openUrl(LOCAL_URL);

    expect(driver.getState().overlay?.kind).toBe('error');
  });

  test('cannot be opened by a link in a PDF', async () => {
    const driver = await createBrowserDriver();
    await addLocalFile(driver);
    await driver.openUrl(PDF_URL);

    driver.emitPdfEvent({ kind: 'openLink', url: LOCAL_URL });
    await advanceTime();

    expect(driver.getState().url).toBe(PDF_URL);
    expect(driver.showToast).toHaveBeenCalledWith("This link type isn't supported.", {
      kind: 'info',
    });
  });
});
