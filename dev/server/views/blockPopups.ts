import type { Browser } from 'playwright-core';

import { runInBackground } from './runInBackground';

/**
 * Closes each new window before it sends a request. A web view has one window: the view that
 * opened it loads the URL instead, so a one-time link is requested only once.
 */
export async function blockPopups(browser: Browser): Promise<void> {
  const session = await browser.newBrowserCDPSession();

  async function filterRequest(requestId: string, frameId: string): Promise<void> {
    const { targetInfos } = await session.send('Target.getTargets');
    // The main frame of a window has the ID of its target.
    const isPopup = targetInfos.some(({ targetId, openerId }) => targetId === frameId && openerId);
    if (isPopup) {
      await session.send('Fetch.failRequest', { requestId, errorReason: 'Aborted' });
      await session.send('Target.closeTarget', { targetId: frameId });
    } else {
      await session.send('Fetch.continueRequest', { requestId });
    }
  }

  session.on('Fetch.requestPaused', ({ requestId, frameId }) =>
    runInBackground(filterRequest(requestId, frameId)),
  );
  await session.send('Fetch.enable', { patterns: [{ resourceType: 'Document' }] });
}
