import type { NavigationRequest } from '../../../src/lib/navigation/events';
import type { ViewContext } from './viewContext';

/** An isolated world, whose globals a page can neither see nor call. */
const WORLD_NAME = 'dev-server';
const BINDING_NAME = 'reportExternalLink';

const BLOCKING_SCRIPT = `
  addEventListener('dragstart', (event) => event.preventDefault(), true);
  navigation.addEventListener('navigate', (event) => {
    const { url } = event.destination;
    if (/^(https?|about|blob|data):/.test(url)) return;
    event.preventDefault();
    ${BINDING_NAME}(JSON.stringify({ url, isTopFrame: window === top }));
  });`;

/**
 * Blocks what desktop Chromium does outside the streamed picture: native drag and drop, and handing
 * a link such as `mailto:` to another program, whose invisible prompt would swallow all input.
 */
export async function blockDesktopActions(
  { session }: ViewContext,
  onExternalLink: (request: NavigationRequest) => void,
): Promise<void> {
  session.on('Runtime.bindingCalled', ({ name, payload }) => {
    if (name === BINDING_NAME) onExternalLink(JSON.parse(payload) as NavigationRequest);
  });
  await Promise.all([
    session.send('Runtime.addBinding', { name: BINDING_NAME, executionContextName: WORLD_NAME }),
    session.send('Page.addScriptToEvaluateOnNewDocument', {
      source: BLOCKING_SCRIPT,
      worldName: WORLD_NAME,
    }),
  ]);
}
