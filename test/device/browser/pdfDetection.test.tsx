import { act, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { BackSwipeArea } from '../../../src/components/browser/BackSwipeArea';
import { getNativeWebView, listNativeWebViews } from '../support/nativeWebView';
import { createPlatformReplay, IS_IOS } from '../support/platformReplay';
import {
  advanceTime,
  getAddressField,
  pressButton,
  renderBrowser,
  renderLoadingPage,
  renderPage,
  submitAddress,
} from '../support/renderBrowser';

const PAGE_URL = 'https://example.org/abstract';
const PDF_URL = 'https://example.org/report.pdf';
const OPAQUE_PDF_URL = 'https://example.org/doc/7';

/** Waits for the PDF viewer's web view and replays the load of its own HTML. */
async function loadViewer() {
  await advanceTime();
  await advanceTime(0);
  const viewer = createPlatformReplay();
  expect(viewer.getProps().newSource).toHaveProperty('html');
  viewer.startSourceLoad();
  viewer.commitLoad({ runsScript: false });
  return viewer;
}

async function openPdfInViewer() {
  const viewer = await loadViewer();
  const { baseUrl: url } = viewer.getProps().newSource;
  viewer.postMessage({ kind: 'pdfOpened', title: 'Report', pageCount: 3, url });
  viewer.postMessage({
    kind: 'ready',
    documentId: 'pdf',
    contentType: 'text/html',
    url,
    title: '',
  });
  await advanceTime();
}

async function rejectPdfInViewer() {
  (await loadViewer()).postMessage({ kind: 'pdfFailure', reason: 'notPdf' });
  await advanceTime(0);
}

describe('a URL that looks like a PDF', () => {
  test.each([PDF_URL, 'https://example.org/pdf/2401.01234'])(
    'typed as %s opens in the viewer without a page load',
    async (url) => {
      const { listVisits } = await renderBrowser();

      await submitAddress(url);
      await openPdfInViewer();

      expect(listNativeWebViews()).toHaveLength(1);
      expect(getAddressField()).toHaveDisplayValue(url);
      expect(await listVisits()).toEqual([[url, 'Report', 1]]);
    },
  );

  test('in a link is kept from the web view', async () => {
    const { webView } = await renderPage(PAGE_URL, 'Abstract');

    expect(webView.followLink(PDF_URL)).toBe(false);
    await openPdfInViewer();

    expect(getAddressField()).toHaveDisplayValue(PDF_URL);
  });

  test('at the end of a redirect is kept from the web view', async () => {
    const { webView, listVisits } = await renderLoadingPage('https://doi.example/10.5555/x1');

    expect(webView.redirectTo(PDF_URL)).toBe(false);
    await openPdfInViewer();

    expect(await listVisits()).toEqual([[PDF_URL, 'Report', 1]]);
  });

  test('behind a login shows the login page, and then the PDF', async () => {
    const { webView, listVisits } = await renderPage(PAGE_URL, 'Abstract');
    webView.followLink(PDF_URL);
    await rejectPdfInViewer();
    webView.startSourceLoad();
    webView.redirectTo('https://example.org/login');
    webView.completeLoad('Sign in');
    await advanceTime();

    webView.submitForm('https://example.org/session');
    expect(webView.redirectTo(PDF_URL)).toBe(false);
    await openPdfInViewer();

    expect((await listVisits()).map(([, title]) => title)).toEqual([
      'Report',
      'Sign in',
      'Abstract',
    ]);
  });
});

describe.each(['receiveAttachment', 'receiveInlinePdf'] as const)(
  'a URL that gives no hint, after %s',
  (responseMethod) => {
    async function renderOpaquePdf() {
      const app = await renderPage(PAGE_URL, 'Abstract');
      app.webView.followLink(OPAQUE_PDF_URL);
      app.webView[responseMethod]();
      await openPdfInViewer();
      return app;
    }

    test('opens in the viewer as one visit', async () => {
      const { listVisits } = await renderOpaquePdf();

      expect(getAddressField()).toHaveDisplayValue(OPAQUE_PDF_URL);
      expect(await listVisits()).toEqual([
        [OPAQUE_PDF_URL, 'Report', 1],
        [PAGE_URL, 'Abstract', 1],
      ]);
    });

    test('is left by Back for the page that linked to it', async () => {
      const { webView } = await renderOpaquePdf();

      await pressButton('Back');
      if (IS_IOS && responseMethod === 'receiveInlinePdf') {
        webView.startTraversal(-1);
        webView.completeLoad('Abstract');
      }
      await advanceTime();

      expect(getAddressField()).toHaveDisplayValue(PAGE_URL);
      expect(getNativeWebView().instance).toBe(webView.instance);
    });
  },
);

test('an attachment that is not a PDF leaves the page, with a message', async () => {
  const { webView } = await renderPage(PAGE_URL, 'Abstract');

  webView.followLink('https://example.org/data/7');
  webView.receiveAttachment();
  await rejectPdfInViewer();

  expect(await screen.findByText("This link isn't a web page or a PDF.")).toBeOnTheScreen();
  expect(getAddressField()).toHaveDisplayValue(PAGE_URL);
});

test('a document that runs no script and is not a PDF shows the selection hint', async () => {
  const { webView } = await renderLoadingPage('https://example.org/slides');

  webView.commitLoad({ runsScript: false });
  webView.finishLoad();
  await rejectPdfInViewer();

  expect(screen.getByText('Selection unavailable on this page.')).toBeVisible();
});

test('an ordinary page is not checked for being a PDF', async () => {
  await renderPage(PAGE_URL, 'Abstract');

  await advanceTime();

  expect(listNativeWebViews()).toHaveLength(1);
  expect(screen.queryByText('Selection unavailable on this page.')).toBeNull();
});

if (IS_IOS) {
  test('the edge swipe leaves a PDF', async () => {
    const { webView } = await renderPage(PAGE_URL, 'Abstract');
    webView.followLink(PDF_URL);
    await openPdfInViewer();

    const { gesture } = screen.UNSAFE_getByType(BackSwipeArea).findByType(GestureDetector).props;
    act(() => fireGestureHandler(gesture, [{ translationX: 0 }, { translationX: 120 }]));
    await advanceTime();

    expect(getAddressField()).toHaveDisplayValue(PAGE_URL);
  });

  test('an attachment in a subframe does not replace the page', async () => {
    const { webView } = await renderPage(PAGE_URL, 'Abstract');

    webView.emitEvent('onFileDownload', { downloadUrl: 'https://ads.example/offer' });
    await advanceTime();

    expect(getAddressField()).toHaveDisplayValue(PAGE_URL);
  });
}
