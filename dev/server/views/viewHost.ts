import type { BrowserContext, Page } from 'playwright-core';
import type { WebSocket } from 'ws';

import type { ClientMessage, ServerMessage } from '../../streamProtocol';
import { runInBackground } from './runInBackground';
import { openView, type View } from './view';

/** Runs each of the app's web views as a page of one profile, so that they share cookies. */
export interface ViewHost {
  /** Serves one run of the app. Its views close when `socket` does. */
  acceptClient(socket: WebSocket): void;
  findPage(viewId: string): Promise<Page | undefined>;
}

export function createViewHost(profile: BrowserContext): ViewHost {
  const views = new Map<string, Promise<View>>();

  async function closeView(viewId: string): Promise<void> {
    const view = views.get(viewId);
    views.delete(viewId);
    await (await view)?.page.close();
  }

  function acceptClient(socket: WebSocket): void {
    const viewIds: string[] = [];

    function sendMessage(message: ServerMessage): void {
      socket.send(JSON.stringify(message));
    }

    async function handleMessage(json: string): Promise<void> {
      const message = JSON.parse(json) as ClientMessage;
      switch (message.kind) {
        case 'openView': {
          const { viewId, options } = message;
          const view = openView(profile, options, (update) =>
            sendMessage({ kind: 'viewUpdate', viewId, update }),
          );
          viewIds.push(viewId);
          views.set(viewId, view);
          await view;
          return;
        }
        case 'viewCommand':
          // Commands start in order, and none waits for an earlier one: Stop must overtake a load.
          await (await views.get(message.viewId))?.runCommand(message.command);
          return;
        case 'closeView':
          return closeView(message.viewId);
        case 'setOffline':
          return profile.setOffline(message.isOffline);
        case 'clearSiteData': {
          const clearing = profile.setStorageState({ cookies: [], origins: [] });
          const error = await clearing.then(() => null, String);
          return sendMessage({ kind: 'clearSiteDataResult', error });
        }
      }
    }

    socket.on('message', (data) => runInBackground(handleMessage(String(data))));
    socket.on('error', console.error);
    socket.on('close', () => runInBackground(Promise.all(viewIds.map(closeView))));
  }

  return { acceptClient, findPage: async (viewId) => (await views.get(viewId))?.page };
}
