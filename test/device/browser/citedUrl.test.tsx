import { screen } from '@testing-library/react-native';

import { IS_IOS, type PlatformReplay } from '../support/platformReplay';
import {
  advanceTime,
  getAddressField,
  getButton,
  pressButton,
  renderLoadingPage,
  renderPage,
} from '../support/renderBrowser';

const PAGE_URL = 'https://blog.example/post';
const OTHER_SITE_URL = 'https://journal.example/article';
const SELECTION = { kind: 'selection', text: 'A claim', title: 'Journal', url: OTHER_SITE_URL };

/** Selects text, taps Capture Quote and answers the app's request for the selection. */
async function openCaptureSheet(webView: PlatformReplay) {
  webView.postMessage(SELECTION);
  await pressButton('Capture Quote');
  webView.answerRequest('getSelection', {
    text: SELECTION.text,
    isTruncated: false,
    anchor: null,
    textFragment: null,
    pdfPage: null,
  });
  await screen.findByRole('button', { name: 'Save' });
}

test('a capture ignores the URL that the page reports', async () => {
  const { webView } = await renderPage(PAGE_URL, 'Post');

  webView.postMessage({ kind: 'location', url: OTHER_SITE_URL, title: 'Journal' });
  await openCaptureSheet(webView);

  expect(screen.getByText(PAGE_URL)).toBeOnTheScreen();
});

test('a navigation that never commits is not cited', async () => {
  const { webView } = await renderPage(PAGE_URL, 'Post');
  const forgedLocation = { url: OTHER_SITE_URL, title: 'Journal' };

  webView.followLink(OTHER_SITE_URL);
  // `replaceState` on iOS, and `window.stop()` on Android, report the provisional URL as finished.
  webView.emitEvent('onLoadingFinish', { ...forgedLocation, loading: IS_IOS });
  webView.postMessage({
    kind: 'ready',
    documentId: 'x',
    contentType: 'text/html',
    ...forgedLocation,
  });
  webView.setTitle('Post');
  await advanceTime();
  expect(getAddressField()).toHaveDisplayValue(PAGE_URL);
  await openCaptureSheet(webView);

  expect(screen.getByText(PAGE_URL)).toBeOnTheScreen();
});

test('a capture after a route change cites the new route', async () => {
  const { webView } = await renderPage(PAGE_URL, 'Post');

  webView.pushState(`${PAGE_URL}/2`);
  await openCaptureSheet(webView);

  expect(screen.getByText(`${PAGE_URL}/2`)).toBeOnTheScreen();
});

test('text can be captured before the page has finished loading', async () => {
  const { webView } = await renderLoadingPage(PAGE_URL);

  webView.commitLoad();
  await openCaptureSheet(webView);

  expect(screen.getByText(PAGE_URL)).toBeOnTheScreen();
});

test('a selection from a frame of another origin is ignored', async () => {
  const { webView } = await renderPage(PAGE_URL, 'Post');

  webView.postMessage(SELECTION, 'https://ads.example/frame');

  expect(getButton('Capture Quote')).toBeDisabled();
});

test('navigation clears the selection', async () => {
  const { webView } = await renderPage(PAGE_URL, 'Post');
  webView.postMessage(SELECTION);

  webView.followLink(OTHER_SITE_URL);
  webView.commitLoad();
  await advanceTime(0);

  expect(getButton('Capture Quote')).toBeDisabled();
});
