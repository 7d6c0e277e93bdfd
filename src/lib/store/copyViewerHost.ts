import * as v from 'valibot';

import { COPY_VIEWER_URL } from '../../protocol/copyViewer';
import type { WebViewHandle } from '../../services/webView';
import type { SavedCopy } from '../models/savedCopy';
import { createPageChannel, type PageChannel } from '../pageChannel/channel';
import { openLinkMessageSchema } from '../savedCopies/links';
import type { DocumentStore } from './document';

export interface CopyViewerHost extends Pick<PageChannel, 'receiveMessage'> {
  attachWebView(handle: WebViewHandle | null): void;
  close(): void;
}

/** Opens `copy` in `documentStore` once its viewer is ready, so that captures cite its page. */
export function createCopyViewerHost(
  { id, url, title }: SavedCopy,
  documentStore: DocumentStore,
  onOpenLink: (href: string) => void,
): CopyViewerHost {
  let webView: WebViewHandle | null = null;
  const channel: PageChannel = createPageChannel({
    injectJavaScript: (script) => webView?.injectJavaScript(script),
    getMainFrameUrl: () => COPY_VIEWER_URL,
    onNotification({ kind }) {
      if (kind !== 'ready') return;
      const connection = channel.connect(COPY_VIEWER_URL);
      documentStore
        .getState()
        .openDocument({ url, title, savedCopyId: id, format: 'html', connection });
    },
    onOtherMessage(value) {
      if (v.is(openLinkMessageSchema, value)) onOpenLink(value.href);
    },
  });

  return {
    receiveMessage: channel.receiveMessage,
    attachWebView(handle) {
      webView = handle;
    },
    close() {
      channel.disconnect();
      documentStore.getState().closeDocument();
    },
  };
}
