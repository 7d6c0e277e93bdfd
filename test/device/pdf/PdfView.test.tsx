import { screen } from '@testing-library/react-native';

import { createPlatformReplay } from '../support/platformReplay';
import { advanceTime, renderBrowser, submitAddress } from '../support/renderBrowser';

const PDF_URL = 'https://example.org/report.pdf';

async function loadViewer() {
  await advanceTime();
  await advanceTime(0);
  const viewer = createPlatformReplay();
  viewer.startSourceLoad();
  viewer.commitLoad({ runsScript: false });

  async function showDocument(url = PDF_URL) {
    viewer.postMessage({ kind: 'pdfOpened', title: 'Report', pageCount: 9, url });
    viewer.postMessage({ kind: 'ready', documentId: '1', contentType: '', url, title: '' });
    await advanceTime();
  }

  function scrollToPage(number: number) {
    const currentPage = { number, label: String(number) };
    viewer.postMessage({
      kind: 'pdfPosition',
      position: number,
      currentPage,
      isUnselectable: false,
    });
  }

  const [, configJson] = /<script id="config"[^>]*>([^<]*)/.exec(viewer.getProps().newSource.html)!;
  return { ...viewer, showDocument, scrollToPage, config: JSON.parse(configJson!) };
}

async function openUrl(url: string) {
  await submitAddress(url);
  return loadViewer();
}

test('#page= takes precedence over the reading position', async () => {
  await renderBrowser();
  const viewer = await openUrl(PDF_URL);
  await viewer.showDocument();
  viewer.scrollToPage(7);
  await submitAddress('about:blank');

  expect((await openUrl(`${PDF_URL}#page=2`)).config.position).toBe(2);
});

test('the PDF reopens where the user was when its process is ended', async () => {
  await renderBrowser();
  const viewer = await openUrl(`${PDF_URL}#page=2`);
  await viewer.showDocument();
  viewer.scrollToPage(7);

  viewer.terminateRenderer();

  expect((await loadViewer()).config.position).toBe(7);
});

test('a PDF that ends its process before its first page gets an error', async () => {
  await renderBrowser();

  (await openUrl(PDF_URL)).terminateRenderer();
  await advanceTime();

  expect(screen.getByText(/The PDF closed unexpectedly/)).toBeOnTheScreen();
});

test('a download that breaks off before the first page gets an error', async () => {
  await renderBrowser();

  (await openUrl(PDF_URL)).postMessage({ kind: 'pdfInterruption', isInterrupted: true });
  await advanceTime();

  expect(screen.getByText(/The download was interrupted/)).toBeOnTheScreen();
});

test('a download that breaks off later leaves the PDF open, with a notice', async () => {
  await renderBrowser();
  const viewer = await openUrl(PDF_URL);
  await viewer.showDocument();

  viewer.postMessage({ kind: 'pdfInterruption', isInterrupted: true });

  expect(screen.getByText("Some pages of this PDF haven't loaded.")).toBeOnTheScreen();
});

test('the viewer cannot attribute its document to another origin', async () => {
  const { listVisits } = await renderBrowser();

  await (await openUrl(PDF_URL)).showDocument('https://other.example/report.pdf');

  expect(await listVisits()).toEqual([[PDF_URL, 'Report', 1]]);
});
