import { bundlePageScript } from '../../scripts/bundles/bundling';
import { selectMarkedText } from './selection/selectText';
import { BRIDGE_RECORDER_SCRIPT, expect, PAGE_SCRIPT_ENTRY, test } from './support';

const MAX_SCRIPT_BYTES = 30 * 1024;

test('the injected script is under 30 KB', async () => {
  const script = await bundlePageScript(PAGE_SCRIPT_ENTRY);

  expect(Buffer.byteLength(script)).toBeLessThan(MAX_SCRIPT_BYTES);
});

test.describe('ready', () => {
  test('describes the document', async ({ webView }) => {
    const url = await webView.openHtml('<title>Levy study</title>');

    expect(await webView.listMessages('ready')).toMatchObject([
      { url, title: 'Levy study', contentType: 'text/html' },
    ]);
  });

  test('repeats with the same documentId on a second injection', async ({ webView }) => {
    await webView.openHtml('');

    await webView.injectBundle();

    const [first, second] = await webView.listMessages('ready');
    expect(second).toEqual(first);
  });

  test('follows once a missing bridge appears', async ({ webView, site }) => {
    site.serveFile('/page.js', await bundlePageScript(PAGE_SCRIPT_ENTRY), {
      'content-type': 'text/javascript',
    });

    await webView.openHtml(
      `<script src="/page.js"></script><title>Late</title><script>${BRIDGE_RECORDER_SCRIPT}</script>`,
      { entryPoint: null },
    );

    expect(await webView.listMessages('ready')).toMatchObject([{ title: 'Late' }]);
  });

  test('survives elements whose names shadow the title and the API', async ({ webView }) => {
    await webView.openHtml('<title>Levy</title><img name="title"><p id="__ibid">');

    expect(await webView.listMessages('ready')).toMatchObject([{ title: 'Levy' }]);
  });

  test('cuts an overlong title to the limit', async ({ webView }) => {
    await webView.openHtml(`<title>${'a'.repeat(1000)}</title>`);

    expect(await webView.listMessages('ready')).toMatchObject([{ title: 'a'.repeat(300) }]);
  });
});

test.describe('location', () => {
  test('follows pushState', async ({ webView, site }) => {
    await webView.openHtml('<title>A</title>');

    await webView.evaluate(() => history.pushState(null, '', '/b'));

    await webView.waitForMessage('location', { url: `${site.origin}/b`, title: 'A' });
  });

  test('follows a router that wrapped pushState before the injection', async ({
    webView,
    site,
  }) => {
    await webView.openHtml('<script>history.pushState = history.pushState.bind(history)</script>');

    await webView.evaluate(() => history.pushState(null, '', '/b'));

    await webView.waitForMessage('location', { url: `${site.origin}/b` });
  });

  test('follows a title that is set late', async ({ webView }) => {
    const url = await webView.openHtml('');

    await webView.evaluate(() => (document.title = 'B'));

    await webView.waitForMessage('location', { url, title: 'B' });
  });

  test('is posted once for a burst of changes', async ({ webView, site }) => {
    await webView.openHtml('');

    await webView.evaluate(() => {
      for (let index = 1; index <= 60; index++) history.replaceState(null, '', `/${index}`);
    });

    await webView.waitForMessage('location');
    expect(await webView.listMessages('location')).toMatchObject([{ url: `${site.origin}/60` }]);
  });

  for (const [path, expected] of [
    ['/b', true],
    ['#/b', true],
    ['#section', false],
  ] as const) {
    test(`hasRouteChanged is ${expected} after a round trip to ${path}`, async ({ webView }) => {
      await webView.openHtml('');

      const hasRouteChanged = await webView.evaluate((nextPath) => {
        const initialUrl = location.href;
        history.pushState(null, '', nextPath);
        history.pushState(null, '', initialUrl);
        return window.__ibid.hasRouteChanged();
      }, path);

      expect(hasRouteChanged).toBe(expected);
    });
  }
});

test.describe('selection', () => {
  test('is posted once for a burst of changes, even after two injections', async ({ webView }) => {
    const url = await webView.openHtml('<title>Study</title><p>The levy rose</p>');
    await webView.injectBundle();

    await webView.evaluate(() => {
      const node = document.querySelector('p')!.firstChild!;
      for (const offset of [3, 5, 8]) {
        getSelection()!.setBaseAndExtent(node, 0, node, offset);
        document.dispatchEvent(new Event('selectionchange'));
      }
    });

    await webView.waitForMessage('selection');
    expect(await webView.listMessages('selection')).toEqual([
      { kind: 'selection', text: 'The levy', title: 'Study', url },
    ]);
  });

  test('is posted when it predates the injection', async ({ webView }) => {
    await webView.openHtml('The ⟦levy⟧ rose', { entryPoint: null });
    await selectMarkedText(webView);

    await webView.injectBundle();

    await webView.waitForMessage('selection', { text: 'levy' });
  });

  test('is posted again after a repeated ready', async ({ webView }) => {
    await webView.openHtml('The ⟦levy⟧ rose');
    await selectMarkedText(webView);
    await webView.waitForMessage('selection');

    await webView.injectBundle();

    const messages = await webView.listRawMessages();
    expect(messages.slice(-2)).toMatchObject([{ kind: 'ready' }, { text: 'levy' }]);
  });

  test('is empty after clearSelection', async ({ webView }) => {
    await webView.openHtml('The ⟦levy⟧ rose');
    await selectMarkedText(webView);
    await webView.waitForMessage('selection', { text: 'levy' });

    await webView.sendRequest('clearSelection', null);

    await webView.waitForMessage('selection', { text: '' });
  });
});

test.describe('requests', () => {
  test('fail when no handler is registered', async ({ webView }) => {
    await webView.openHtml('');

    await expect(webView.sendRequest('extractMetadata', null)).rejects.toThrow(
      'No handler is registered for extractMetadata',
    );
  });

  test('fail with the error of a handler that was registered later', async ({ webView }) => {
    await webView.openHtml('');

    await webView.evaluate(() =>
      window.__ibid.registerHandlers({
        extractMetadata: () => Promise.reject(new Error('No head')),
      }),
    );

    await expect(webView.sendRequest('extractMetadata', null)).rejects.toThrow('No head');
  });
});
