import type { CDPSession, Page } from 'playwright-core';

import type { WebViewEvent } from '../../../src/lib/navigation/events';
import type { ViewUpdate } from '../../streamProtocol';
import { runInBackground } from './runInBackground';

/** What the parts of one view share. */
export interface ViewContext {
  page: Page;
  session: CDPSession;
  mainFrameId: string;
  /** Updates reach the app in call order, also when an earlier one is still being computed. */
  queueUpdate(update: ViewUpdate | Promise<ViewUpdate>): void;
  queueEvent(event: WebViewEvent | Promise<WebViewEvent>): void;
}

export async function createViewContext(
  page: Page,
  sendUpdate: (update: ViewUpdate) => void,
): Promise<ViewContext> {
  const session = await page.context().newCDPSession(page);
  const [{ frameTree }] = await Promise.all([
    session.send('Page.getFrameTree'),
    session.send('Page.enable'),
    session.send('Runtime.enable'),
  ]);
  let lastDelivery: Promise<void> = Promise.resolve();

  function queueUpdate(update: ViewUpdate | Promise<ViewUpdate>): void {
    lastDelivery = Promise.allSettled([lastDelivery, update]).then(async () =>
      sendUpdate(await update),
    );
    runInBackground(lastDelivery);
  }

  function queueEvent(pendingEvent: WebViewEvent | Promise<WebViewEvent>): void {
    queueUpdate(Promise.resolve(pendingEvent).then((event) => ({ kind: 'event', event })));
  }

  return { page, session, mainFrameId: frameTree.frame.id, queueUpdate, queueEvent };
}
