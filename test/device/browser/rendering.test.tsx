import { act, screen } from '@testing-library/react-native';
import { Dimensions, StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ReactTestInstance } from 'react-test-renderer';

import { LoadProgress } from '../../../src/components/browser/LoadProgress';
import { CaptureQuoteButton } from '../../../src/components/document/CaptureQuoteButton';
import { PAGE_SCRIPT } from '../../../src/generated/pageScript';
import { getNativeWebView } from '../support/nativeWebView';
import { advanceTime, pressButton, renderLoadingPage, renderPage } from '../support/renderBrowser';

const PAGE_URL = 'https://example.org/a';

/** Returns the elements that received new props, which means that their parent rendered. */
async function listUpdatedElements(causeUpdate: () => void) {
  const previousProps = new Set(screen.UNSAFE_root.findAll(Boolean).map(({ props }) => props));
  causeUpdate();
  await advanceTime(0);
  return screen.UNSAFE_root.findAll(({ props }) => !previousProps.has(props));
}

function isInside(element: ReactTestInstance | null, component: unknown): boolean {
  return element !== null && (element.type === component || isInside(element.parent, component));
}

async function resizeWindow(width: number, height: number) {
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
  await advanceTime(0);
}

test('progress renders only the progress bar', async () => {
  const { webView } = await renderLoadingPage(PAGE_URL);
  await advanceTime();

  const elements = await listUpdatedElements(() => webView.reportProgress(0.5));

  expect(new Set(elements.map((element) => isInside(element, LoadProgress)))).toEqual(
    new Set([true]),
  );
});

test('a selection renders only Capture Quote', async () => {
  const { webView } = await renderPage(PAGE_URL, 'A');
  await advanceTime();

  const elements = await listUpdatedElements(() =>
    webView.postMessage({ kind: 'selection', text: 'A claim', title: 'A', url: PAGE_URL }),
  );

  expect(new Set(elements.map((element) => isInside(element, CaptureQuoteButton)))).toEqual(
    new Set([true]),
  );
});

test('rotation, the split layout, reading mode and a pane keep the web view', async () => {
  const { webView } = await renderPage(PAGE_URL, 'A');

  await resizeWindow(1180, 820);
  await pressButton('Reading mode');
  await resizeWindow(390, 844);
  await pressButton('Exit reading mode');
  await pressButton('Trail');

  expect(getNativeWebView().instance).toBe(webView.instance);
  expect(webView.getProps().newSource).toEqual({ uri: PAGE_URL });
  expect(webView.listCommands()).toEqual([]);
});

test('reading mode hides the status bar until it is left', async () => {
  const isStatusBarHidden = () =>
    screen.UNSAFE_getAllByType(StatusBar).some(({ props }) => props.hidden);
  await renderPage(PAGE_URL, 'A');

  await pressButton('Reading mode');
  expect(isStatusBarHidden()).toBe(true);

  await pressButton('Exit reading mode');
  expect(isStatusBarHidden()).toBe(false);
});

test('the page and the bottom bar stay inside the landscape safe area', async () => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, right: 59, bottom: 21, left: 59 });

  await renderPage(PAGE_URL, 'A');

  const browserScreen = screen.UNSAFE_getAllByProps({ role: 'main' }).at(-1)!;
  expect(browserScreen.props.style).toMatchObject({ paddingLeft: 59, paddingRight: 59 });
  expect(screen.getByLabelText('Page tools')).toHaveStyle({ paddingBottom: 21 });
});

test('the native view receives the privacy settings', async () => {
  const { webView } = await renderLoadingPage(PAGE_URL);

  expect(webView.getProps()).toMatchObject({
    fraudulentWebsiteWarningEnabled: false,
    thirdPartyCookiesEnabled: false,
    mediaCapturePermissionGrantType: 'deny',
  });
});

test('the page script is injected before and after the content', async () => {
  const { webView } = await renderLoadingPage(PAGE_URL);

  expect(webView.getProps()).toMatchObject({
    messagingEnabled: true,
    injectedJavaScriptBeforeContentLoaded: PAGE_SCRIPT,
    injectedJavaScript: PAGE_SCRIPT,
  });
});
