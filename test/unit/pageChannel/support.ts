import { runInNewContext } from 'node:vm';

import { createPageChannel } from '../../../src/lib/pageChannel/channel';

export const PAGE_URL = 'https://example.org/levy';

/** A channel whose injected scripts run in a fake page that records the requests it receives. */
export function createTestChannel() {
  const page = { origin: 'https://example.org', requests: [] };
  const notifications = [];
  const channel = createPageChannel({
    injectJavaScript(script) {
      const handleRequest = (request) => page.requests.push(JSON.parse(JSON.stringify(request)));
      runInNewContext(script, {
        location: { origin: page.origin },
        window: { __ibid: { handleRequest } },
      });
    },
    getMainFrameUrl: () => PAGE_URL,
    onNotification: (notification) => notifications.push(notification),
  });
  const postMessage = (message, senderUrl = PAGE_URL) =>
    channel.receiveMessage(JSON.stringify(message), senderUrl);
  return { channel, connection: channel.connect(PAGE_URL), page, notifications, postMessage };
}
