import { runInBackground } from './runInBackground';
import type { ViewContext } from './viewContext';

const BINDING_NAME = '__postToApp';

const BRIDGE_SCRIPT = `{
  const postToApp = window.${BINDING_NAME};
  window.ReactNativeWebView = { postMessage: (data) => postToApp(String(data)) };
}`;

/**
 * Gives every frame `window.ReactNativeWebView.postMessage`, and runs `injectedScript` in the main
 * frame before its content and again once it has loaded, as the device's web view does.
 */
export async function installBridge(
  { session, queueUpdate }: ViewContext,
  injectedScript = '',
): Promise<void> {
  const originsByContextId = new Map<number, string>();

  session.on('Runtime.executionContextCreated', ({ context }) =>
    originsByContextId.set(context.id, context.origin),
  );
  session.on('Runtime.executionContextsCleared', () => originsByContextId.clear());
  session.on('Runtime.bindingCalled', ({ name, payload, executionContextId }) => {
    const senderUrl = originsByContextId.get(executionContextId);
    if (name === BINDING_NAME && senderUrl) {
      queueUpdate({ kind: 'pageMessage', data: payload, senderUrl });
    }
  });
  session.on('Page.loadEventFired', () =>
    runInBackground(session.send('Runtime.evaluate', { expression: injectedScript })),
  );

  await Promise.all([
    session.send('Runtime.addBinding', { name: BINDING_NAME }),
    session.send('Page.addScriptToEvaluateOnNewDocument', {
      source: `${BRIDGE_SCRIPT}\nif (window === window.top) {\n${injectedScript}\n}`,
    }),
  ]);
}
