import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { WebSocket } from 'ws';

import type { AppHandler } from '../../../dev/server/devServer';
import {
  STREAM_PATH,
  type ClientMessage,
  type ViewCommand,
  type ViewUpdate,
} from '../../../dev/streamProtocol';
import type { WebViewSource } from '../../../src/services/webView';
import { expect, test as flowTest } from '../support';
import { startDevice, type Device } from '../support/device';
import { waitUntil } from '../support/waitUntil';

const EMPTY_APP: AppHandler = {
  handleRequest: (_request, response) => response.end(),
  handleUpgrade: (_request, socket) => socket.destroy(),
};

export function getStreamUrl(device: Device) {
  return device.url.replace('http', 'ws') + STREAM_PATH;
}

/** Speaks the stream protocol in place of the app. It refuses navigations to `/refused`. */
async function connectClient(device: Device) {
  const socket = new WebSocket(getStreamUrl(device), { origin: device.url });
  await once(socket, 'open');
  const sendMessage = (message: ClientMessage) => socket.send(JSON.stringify(message));

  async function openView(source: WebViewSource, injectedScript?: string) {
    const viewId = randomUUID();
    const updates: ViewUpdate[] = [];
    const sendCommand = (command: ViewCommand) =>
      sendMessage({ kind: 'viewCommand', viewId, command });
    const listUpdates = (kind: ViewUpdate['kind']) => updates.filter((item) => item.kind === kind);
    const listEvents = () => updates.flatMap((item) => (item.kind === 'event' ? item.event : []));
    const waitForEvent = (fields: Record<string, unknown>) =>
      expect.poll(listEvents).toContainEqual(expect.objectContaining(fields));

    socket.on('message', (data) => {
      const { update, ...message } = JSON.parse(String(data));
      if (message.viewId !== viewId) return;
      updates.push(update);
      if (update.kind === 'frame') sendCommand({ kind: 'acknowledgeFrame' });
      if (update.kind === 'navigationRequest') {
        const isAllowed = !update.request.url.endsWith('/refused');
        sendCommand({ kind: 'decideNavigation', requestId: update.requestId, isAllowed });
      }
    });
    const size = { width: 390, height: 600 };
    sendMessage({
      kind: 'openView',
      viewId,
      options: { source, injectedScript, size, colorScheme: 'light' },
    });
    const page = await waitUntil('the view is open', () => device.viewHost.findPage(viewId));
    return { page, sendCommand, listUpdates, listEvents, waitForEvent };
  }

  async function openLoadedView(source: string | WebViewSource, injectedScript?: string) {
    const view = await openView(
      typeof source === 'string' ? { kind: 'url', url: source } : source,
      injectedScript,
    );
    await view.waitForEvent({ kind: 'loadFinish' });
    return view;
  }

  return { socket, sendMessage, openView, openLoadedView };
}

export const test = flowTest.extend<{ client: Awaited<ReturnType<typeof connectClient>> }>({
  device: async ({ engine }, provide) => {
    const device = await startDevice(engine, EMPTY_APP);
    await provide(device);
    await device.close();
  },
  client: async ({ device }, provide) => provide(await connectClient(device)),
});
