import type { BrowserContext, Page } from 'playwright-core';

import type { ViewCommand, ViewOptions, ViewUpdate } from '../../streamProtocol';
import { installBridge } from './bridge';
import { reportLoadEvents } from './loadEvents';
import { createNavigator } from './navigator';
import { runInBackground } from './runInBackground';
import { startScreencast } from './screencast';
import { createViewContext } from './viewContext';

export interface View {
  page: Page;
  runCommand(command: ViewCommand): Promise<unknown>;
}

/** Opens the page behind one web view and starts loading `options.source`. */
export async function openView(
  profile: BrowserContext,
  { source, injectedScript, size, colorScheme }: ViewOptions,
  sendUpdate: (update: ViewUpdate) => void,
): Promise<View> {
  const page = await profile.newPage();
  const context = await createViewContext(page, sendUpdate);
  const { session } = context;
  const [navigator] = await Promise.all([
    createNavigator(context, source),
    installBridge(context, injectedScript),
    page.setViewportSize(size),
    page.emulateMedia({ colorScheme }),
  ]);
  const screencast = await startScreencast(context, (frame) =>
    sendUpdate({ kind: 'frame', frame }),
  );
  reportLoadEvents(context);
  runInBackground(navigator.loadUrl(source.kind === 'url' ? source.url : source.baseUrl));

  async function runCommand(command: ViewCommand): Promise<unknown> {
    switch (command.kind) {
      case 'loadUrl':
        return navigator.loadUrl(command.url);
      case 'traverseHistory':
        return navigator.traverseHistory(command.offset);
      case 'reload':
        return navigator.reload();
      case 'decideNavigation':
        return navigator.decideNavigation(command.requestId, command.isAllowed);
      case 'stopLoading':
        return session.send('Page.stopLoading');
      case 'injectJavaScript':
        return session.send('Runtime.evaluate', { expression: command.script });
      case 'resize':
        await page.setViewportSize(command.size);
        return screencast.scheduleScreenshot();
      case 'setColorScheme':
        return page.emulateMedia({ colorScheme: command.colorScheme });
      case 'acknowledgeFrame':
        return screencast.acknowledgeFrame();
      case 'mouse':
        return session.send('Input.dispatchMouseEvent', command.input);
      case 'key':
        return session.send('Input.dispatchKeyEvent', command.input);
      case 'insertText':
        return session.send('Input.insertText', { text: command.text });
    }
  }

  return { page, runCommand };
}
