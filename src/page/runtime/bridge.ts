import type { PAGE_API_NAME } from '../../protocol/constants';
import type { PageMessage } from '../../protocol/messages';
import type { PageApi } from '../../protocol/requests';
import type { SelectedQuote } from '../selection/selectionTracker';

/** What a later injection into the same document can reach. */
export interface PageRuntime extends PageApi {
  /** Posts `ready`, and the selection if there is one. */
  announceDocument(): void;
  /** True once the document has shown another route, even if it has since returned. */
  hasRouteChanged(): boolean;
  /** Lets the passage script read the selection that the page script tracks. Absent in a PDF. */
  readSelection?(): SelectedQuote | null;
  hasPassageHandlers?: boolean;
}

declare global {
  interface Window {
    /** Absent until the web view has installed its bridge. */
    ReactNativeWebView?: { postMessage(data: string): void };
    [PAGE_API_NAME]?: PageRuntime;
  }
}

/** Sends `message` to the app. A bundle with messages of its own names their type. */
export function postMessage<Message extends { kind: string } = PageMessage>(
  message: NoInfer<Message>,
): void {
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}

export function postHighlightTap(key: number): void {
  postMessage({ kind: 'highlightTap', key });
}
