import { screen } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';

import { getNativeWebView, listNativeWebViews } from '../support/nativeWebView';
import { createPlatformReplay, IS_IOS } from '../support/platformReplay';
import {
  advanceTime,
  getAddressField,
  getButton,
  pressButton,
  renderBrowser,
  renderLoadingPage,
  renderPage,
  submitAddress,
} from '../support/renderBrowser';

const URL_A = 'https://example.org/a';
const URL_B = 'https://example.com/b';
const OFFLINE_ERROR = IS_IOS
  ? { description: 'The connection is offline.', reason: 'The connection is offline.' }
  : { description: 'net::ERR_INTERNET_DISCONNECTED', reason: 'There is no internet connection.' };

describe('a load', () => {
  test('shows progress and Stop until it finishes', async () => {
    const { webView } = await renderLoadingPage(URL_A);
    webView.reportProgress(0.6);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 60 });
    expect(getButton('Stop')).toBeEnabled();

    webView.completeLoad();
    await advanceTime();

    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(getButton('Reload')).toBeEnabled();
  });

  test('is one visit and becomes the last URL', async () => {
    const { listVisits, repository, workspaceId } = await renderPage(URL_A, 'A');

    expect(await listVisits()).toEqual([[URL_A, 'A', 1]]);
    expect(await repository.getWorkspace(workspaceId)).toMatchObject({ lastUrl: URL_A });
  });

  test('that is redirected records where it ends', async () => {
    const { webView, listVisits } = await renderLoadingPage(URL_A);

    webView.redirectTo(URL_B);
    webView.completeLoad('B');

    expect(await listVisits()).toEqual([[URL_B, 'B', 1]]);
    expect(getAddressField()).toHaveDisplayValue(URL_B);
  });

  test("with an HTTP error shows the site's page above a notice", async () => {
    const { webView } = await renderLoadingPage(URL_A);

    webView.reportHttpError(404);
    webView.completeLoad('Not found');
    await advanceTime();

    expect(screen.getByText("This page wasn't found (404).")).toBeVisible();
    expect(screen.getByLabelText('Web page')).toBeVisible();
  });

  test('of about:blank never reaches the web view', async () => {
    await renderBrowser();

    await submitAddress('about:blank');

    expect(listNativeWebViews()).toHaveLength(0);
  });
});

describe('a failed load', () => {
  async function renderFailedLink() {
    const app = await renderPage(URL_A, 'A');
    app.webView.followLink(URL_B);
    app.webView.failLoad(OFFLINE_ERROR.description);
    await advanceTime();
    return app;
  }

  test("shows the app's error page instead of the library's", async () => {
    await renderFailedLink();

    expect(screen.getByText("Couldn't load page")).toBeVisible();
    expect(screen.getByText(OFFLINE_ERROR.reason)).toBeVisible();
    expect(screen.queryByText('Error loading page', { includeHiddenElements: true })).toBeNull();
  });

  test('is no visit', async () => {
    const { listVisits } = await renderFailedLink();

    expect(await listVisits()).toEqual([[URL_A, 'A', 1]]);
  });

  test('is retried at the attempted URL', async () => {
    const { webView, listVisits } = await renderFailedLink();

    await pressButton('Retry');
    // Android has committed an error page at that URL, and iOS still has the previous page.
    expect([webView.getProps().newSource.uri, webView.listCommands()]).toEqual(
      IS_IOS ? [URL_B, []] : [URL_A, ['reload']],
    );
    if (IS_IOS) webView.startSourceLoad();
    else webView.startReload();
    webView.completeLoad('B');

    expect(await listVisits()).toContainEqual([URL_B, 'B', 1]);
    expect(screen.queryByText("Couldn't load page")).toBeNull();
  });

  test('is left by Back for the previous page', async () => {
    const { webView } = await renderFailedLink();

    await pressButton('Back');
    if (!IS_IOS) {
      webView.startTraversal(-1);
      webView.completeLoad('A');
    }
    await advanceTime();

    expect(webView.listCommands()).toEqual(IS_IOS ? [] : ['goBack']);
    expect(getAddressField()).toHaveDisplayValue(URL_A);
    expect(screen.getByLabelText('Web page')).toBeVisible();
  });

  test('of the current page adds no second visit', async () => {
    const { webView, listVisits } = await renderPage(URL_A, 'A');

    await pressButton('Reload');
    webView.startReload();
    webView.failLoad(OFFLINE_ERROR.description);

    expect(await listVisits()).toEqual([[URL_A, 'A', 1]]);
    expect(screen.getByText("Couldn't load page")).toBeVisible();
  });
});

describe('Stop', () => {
  test('ends the load although the platform reports nothing', async () => {
    const { webView } = await renderPage(URL_A, 'A');
    await submitAddress(URL_B);
    webView.startSourceLoad();

    await pressButton('Stop');

    expect(webView.listCommands()).toEqual(['stopLoading']);
    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(getAddressField()).toHaveDisplayValue(URL_A);
  });

  test('after the commit is no visit', async () => {
    const { webView, listVisits } = await renderLoadingPage(URL_A);
    webView.commitLoad();

    await pressButton('Stop');
    webView.abortLoad();

    expect(await listVisits()).toEqual([]);
  });

  test("during a reload leaves none of the library's loading overlay", async () => {
    const { webView } = await renderPage(URL_A, 'A');
    await pressButton('Reload');
    webView.startReload();

    await pressButton('Stop');

    expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();
  });
});

describe('opening a URL', () => {
  test('that is on screen reloads it', async () => {
    const { webView } = await renderPage(URL_A, 'A');

    await submitAddress(URL_A);

    expect(webView.listCommands()).toEqual(['reload']);
  });

  test('during a load stops that load first', async () => {
    const { webView } = await renderLoadingPage(URL_A);
    webView.commitLoad();

    await submitAddress(URL_B);
    webView.abortLoad();
    webView.startSourceLoad();
    await advanceTime();

    expect(webView.listCommands()).toEqual(['stopLoading']);
    expect(listNativeWebViews()).toHaveLength(1);
    expect(getButton('Stop')).toBeEnabled();
  });

  test('that is still the source after a followed link changes the source', async () => {
    const { webView } = await renderPage(URL_A, 'A');
    const previousSource = webView.getProps().newSource;
    webView.followLink(URL_B);
    webView.completeLoad('B');

    await submitAddress(URL_A);

    expect(webView.getProps().newSource.uri).toBe(URL_A);
    expect(webView.getProps().newSource).not.toEqual(previousSource);
  });
});

describe('renderer death', () => {
  test('mounts a new web view at the current URL', async () => {
    const { webView } = await renderPage(URL_A, 'A');
    webView.followLink(URL_B);
    webView.completeLoad('B');

    webView.terminateRenderer();
    await advanceTime();

    expect(getNativeWebView().instance).not.toBe(webView.instance);
    expect(getNativeWebView().getProps().newSource).toEqual({ uri: URL_B });
  });

  test('shows the error page the third time, and Retry starts afresh', async () => {
    await renderPage(URL_A, 'A');

    for (let count = 0; count < 3; count++) createPlatformReplay().terminateRenderer();
    await advanceTime();
    expect(screen.getByText("Couldn't load page")).toBeVisible();
    expect(listNativeWebViews()).toHaveLength(0);

    await pressButton('Retry');
    expect(getNativeWebView().getProps().newSource).toEqual({ uri: URL_A });
  });
});
