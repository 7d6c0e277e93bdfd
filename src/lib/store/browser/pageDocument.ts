import { PASSAGE_SCRIPT } from '../../../generated/pageScript';
import { MAX_MESSAGE_LENGTH } from '../../../protocol/constants';
import { createPageChannel, type PageChannelOptions } from '../../pageChannel/channel';
import { withPassageScript } from '../../pageChannel/withPassageScript';
import type { PageState } from '../../navigation/pageState';
import { getPageKey, parseWebUrl } from '../../urls';
import type { DocumentStore } from '../document';

/** Enough for a new document's `ready`, `location` and `selection`. */
const MAX_RECENT_MESSAGE_COUNT = 8;

/** Keeps the document store in step with the page in the web view. */
export interface PageDocument {
  receiveMessage(data: string, senderUrl: string): void;
  /**
   * Call after a commit that changed the origin. Messages that overtook the commit event were
   * rejected by the channel's origin check, and now pass it.
   */
  replayRecentMessages(): void;
  /** `page` is null while an overlay covers the web view. */
  syncWithPage(page: PageState | null): void;
}

export function createPageDocument(
  documentStore: DocumentStore,
  channelOptions: PageChannelOptions,
): PageDocument {
  const channel = createPageChannel(channelOptions);
  const { openDocument, updateDocument, closeDocument } = documentStore.getState();
  const recentMessages: [data: string, senderUrl: string][] = [];
  /** The page that the document store describes. */
  let shownPage: PageState | null = null;

  function showPage({ url, title, documentId }: PageState): void {
    if (!url || !parseWebUrl(url)) return;
    const citedDocument = { url, title, savedCopyId: null };
    if (documentId === null) {
      documentStore.setState({ unselectablePage: { ...citedDocument, pdfPage: null } });
    } else {
      const connection = withPassageScript(channel.connect(url), PASSAGE_SCRIPT);
      openDocument({ ...citedDocument, format: 'html', connection });
    }
  }

  return {
    receiveMessage(data, senderUrl) {
      if (data.length <= MAX_MESSAGE_LENGTH) recentMessages.push([data, senderUrl]);
      if (recentMessages.length > MAX_RECENT_MESSAGE_COUNT) recentMessages.shift();
      channel.receiveMessage(data, senderUrl);
    },

    replayRecentMessages() {
      for (const [data, senderUrl] of recentMessages.splice(0)) {
        channel.receiveMessage(data, senderUrl);
      }
    },

    syncWithPage(page) {
      const previousPage = shownPage;
      const nextPage = page && (page.documentId !== null || page.isScriptMissing) ? page : null;
      shownPage = nextPage;
      if (previousPage && nextPage?.url && isSameRoute(previousPage, nextPage)) {
        const { url, title } = nextPage;
        if (url !== previousPage.url || title !== previousPage.title) {
          updateDocument({ url, title });
        }
        return;
      }
      if (previousPage) {
        channel.disconnect();
        closeDocument();
      }
      if (nextPage) showPage(nextPage);
    },
  };
}

function isSameRoute(first: PageState, second: PageState): boolean {
  return (
    first.documentId === second.documentId &&
    (first.url === second.url || getPageKey(first.url ?? '') === getPageKey(second.url ?? ''))
  );
}
