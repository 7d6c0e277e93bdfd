import { router, useNavigation } from 'expo-router';

import { createSelectionDraft, createTypedDraft, mergeStoredDraft } from '../../lib/captureDrafts';
import type { CaptureDraft } from '../../lib/models/capture';
import type { UnselectablePage } from '../../lib/models/openDocument';
import type { CaptureSheetContent } from '../../lib/store/captureSheet';
import type { DocumentStore } from '../../lib/store/document';
import { getPageKey } from '../../lib/urls';
import { prefetchEvidence } from '../../workflows/sources/collectEvidence';
import { useServices, useShowToast, useStores } from '../appContext';

const SELECTION_TIMEOUT_MS = 10_000;

export interface CaptureStarters {
  captureSelection(): Promise<void>;
  typeQuote(page: UnselectablePage): void;
  resumeDraft(draft: CaptureDraft): void;
}

/** Returns the three ways of opening the capture sheet from a document. */
export function useStartCapture(
  workspaceId: string,
  documentStore: DocumentStore,
): CaptureStarters {
  const services = useServices();
  const { repository, createId } = services;
  const { captureSheet } = useStores();
  const showToast = useShowToast();
  const navigation = useNavigation();

  function openSheet(content: CaptureSheetContent): void {
    // A second tap must not replace the content of the sheet that the first one opened.
    if (!navigation.isFocused()) return;
    captureSheet.setState({ content });
    router.navigate('/new-capture');
    if (content.document) prefetchEvidence(services, content.document, content.draft);
  }

  function resumeDraft(draft: CaptureDraft): void {
    const { document } = documentStore.getState();
    const isDraftSource = document && getPageKey(document.url) === getPageKey(draft.pageUrl);
    openSheet({ draft, isTruncated: false, document: isDraftSource ? document : null });
  }

  async function captureSelection(): Promise<void> {
    const { document } = documentStore.getState();
    if (!document) return;
    const [selection, storedDrafts] = await Promise.all([
      document.connection.sendRequest('getSelection', null, SELECTION_TIMEOUT_MS).catch(() => null),
      repository.listDrafts(workspaceId).catch(() => []),
    ]);
    if (!selection?.text.trim()) {
      showToast("Couldn't read the selection. Select the text again.", { kind: 'error' });
      return;
    }
    // Only the app's own PDF viewer can vouch for a page number.
    const pdfPage = document.format === 'pdf' ? selection.pdfPage : null;
    const identity = { id: createId(), workspaceId };
    const draft = createSelectionDraft(identity, document, { ...selection, pdfPage });
    openSheet({
      draft: mergeStoredDraft(draft, storedDrafts),
      isTruncated: selection.isTruncated,
      document,
    });
  }

  return {
    captureSelection,
    resumeDraft,
    typeQuote: (page) => resumeDraft(createTypedDraft({ id: createId(), workspaceId }, page)),
  };
}
