import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';

import { IS_IOS } from '../support/platformReplay';
import {
  advanceTime,
  getAddressField,
  getButton,
  pressButton,
  renderLoadingPage,
  renderPage,
} from '../support/renderBrowser';

const URL_A = 'https://example.org/a';
const URL_B = 'https://example.org/b';
const UNSUPPORTED_MESSAGE = "This link type isn't supported.";

describe('within one document', () => {
  test('a route change is one visit, with the title that the page sets later', async () => {
    const { webView, listVisits } = await renderPage(URL_A, 'A');

    webView.pushState(URL_B);
    await advanceTime();
    webView.setTitle('B');

    expect(await listVisits()).toEqual([
      [URL_B, 'B', 1],
      [URL_A, 'A', 1],
    ]);
  });

  test('a route change during the load does not end the load', async () => {
    const { webView } = await renderLoadingPage(URL_A);
    webView.commitLoad();

    webView.pushState(URL_B);
    await advanceTime();

    expect(getAddressField()).toHaveDisplayValue(URL_B);
    expect(getButton('Stop')).toBeEnabled();
  });

  test('an entry with an unchanged URL enables Back', async () => {
    const { webView } = await renderPage(URL_A, 'A');

    webView.pushState(URL_A);

    expect(getButton('Back')).toBeEnabled();
  });

  test('a jump to a fragment is no visit and no load', async () => {
    const { webView, listVisits } = await renderPage(URL_A, 'A');

    webView.jumpToFragment(`${URL_A}#methods`);

    expect(await listVisits()).toEqual([[URL_A, 'A', 1]]);
    expect(getButton('Reload')).toBeEnabled();
  });
});

describe('links', () => {
  test.each(['mailto:a@example.org', 'file:///a', `ibid-file://${'0'.repeat(36)}/a.pdf`])(
    '%s is refused with a message and reaches no other app',
    async (url) => {
      const { webView } = await renderPage(URL_A, 'A');

      expect(webView.followLink(url)).toBe(false);

      expect(await screen.findByText(UNSUPPORTED_MESSAGE)).toBeOnTheScreen();
      expect(Linking.canOpenURL).not.toHaveBeenCalled();
    },
  );

  test('target=_blank loads in the same view', async () => {
    const { webView, listVisits } = await renderPage(URL_A, 'A');

    // iOS asks once for the new window, and again when the library loads its request in place.
    if (IS_IOS) webView.followLink(URL_B);
    webView.followLink(URL_B);
    webView.completeLoad('B');

    expect(webView.getProps()).toMatchObject({
      setSupportMultipleWindows: false,
      hasOnOpenWindowEvent: false,
    });
    expect(await listVisits()).toContainEqual([URL_B, 'B', 1]);
  });

  test.each([
    'https://ads.example/frame',
    'https://example.org/embedded.pdf',
    'about:srcdoc',
    'blob:https://example.org/1',
    'data:text/html,a',
  ])('a subframe at %s loads without changing the address', async (url) => {
    const { webView } = await renderPage(URL_A, 'A');

    expect(webView.requestSubframe(url)).toBe(true);

    expect(getAddressField()).toHaveDisplayValue(URL_A);
    expect(getButton('Reload')).toBeEnabled();
  });
});

describe('history', () => {
  async function renderTwoPages() {
    const app = await renderPage(URL_A, 'A');
    app.webView.followLink(URL_B);
    app.webView.completeLoad('B');
    await advanceTime();
    return app;
  }

  test('Back returns to the previous page and enables Forward', async () => {
    const { webView, listVisits } = await renderTwoPages();

    await pressButton('Back');
    webView.startTraversal(-1);
    webView.completeLoad('A');

    expect(webView.listCommands()).toEqual(['goBack']);
    expect((await listVisits())[0]).toEqual([URL_A, 'A', 2]);
    expect(getButton('Back')).toBeDisabled();
    expect(getButton('Forward')).toBeEnabled();
  });

  if (IS_IOS) {
    test('the edge swipe goes back in the page', async () => {
      const { webView } = await renderTwoPages();

      webView.startTraversal(-1);
      webView.completeLoad('A');
      await advanceTime();

      expect(webView.getProps().allowsBackForwardNavigationGestures).toBe(true);
      expect(getAddressField()).toHaveDisplayValue(URL_A);
    });
  } else {
    test('the Back button goes back in the page', async () => {
      const { webView } = await renderTwoPages();

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(webView.listCommands()).toEqual(['goBack']);
    });

    test('the Back button leaves for Workspaces from the first page', async () => {
      await renderPage(URL_A, 'A');

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(await screen.findByRole('heading', { name: 'Workspaces' })).toBeVisible();
    });
  }
});

if (IS_IOS) {
  test('a subframe with an unsupported scheme is refused silently', async () => {
    const { webView } = await renderPage(URL_A, 'A');

    expect(webView.requestSubframe('itms-apps://example.org/app')).toBe(false);

    await advanceTime();
    expect(screen.queryByText(UNSUPPORTED_MESSAGE)).toBeNull();
  });
} else {
  test('a certificate error in a followed link shows the error page', async () => {
    const { webView } = await renderPage(URL_A, 'A');
    const failure = {
      url: 'https://expired.example/',
      description: 'SSL error: Hostname mismatch',
    };

    webView.followLink(failure.url);
    webView.emitEvent('onLoadingSubResourceError', failure);
    webView.abortLoad();
    await advanceTime();

    expect(screen.getByText(failure.description)).toBeVisible();
  });
}
