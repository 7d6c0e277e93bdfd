import { MAX_TITLE_LENGTH } from '../protocol/constants';
import type { SelectionSnapshot } from '../protocol/requests';
import { truncateText } from '../protocol/truncateText';
import type { CaptureDraft } from './models/capture';
import type { CitedDocument, UnselectablePage } from './models/openDocument';
import { getDomain, getPageKey, removeCredentials } from './urls';

type DraftIdentity = Pick<CaptureDraft, 'id' | 'workspaceId'>;

function createBlankDraft(identity: DraftIdentity, document: CitedDocument): CaptureDraft {
  return {
    ...identity,
    quote: '',
    annotation: '',
    type: 'insight',
    pageTitle: truncateText(document.title.trim() || getDomain(document.url), MAX_TITLE_LENGTH),
    pageUrl: removeCredentials(document.url),
    anchor: null,
    textFragment: null,
    pdfPage: null,
    isTyped: false,
    savedCopyId: document.savedCopyId,
  };
}

export function createSelectionDraft(
  identity: DraftIdentity,
  document: CitedDocument,
  { text, anchor, textFragment, pdfPage }: SelectionSnapshot,
): CaptureDraft {
  return {
    ...createBlankDraft(identity, document),
    quote: text.trim(),
    anchor,
    textFragment,
    pdfPage,
  };
}

export function createTypedDraft(identity: DraftIdentity, page: UnselectablePage): CaptureDraft {
  return { ...createBlankDraft(identity, page), pdfPage: page.pdfPage, isTyped: true };
}

/** Gives `draft` the id, type and annotation of a stored draft of the same quote, if there is one. */
export function mergeStoredDraft(draft: CaptureDraft, storedDrafts: CaptureDraft[]): CaptureDraft {
  const stored = storedDrafts.find(
    ({ quote, pageUrl }) =>
      quote === draft.quote && getPageKey(pageUrl) === getPageKey(draft.pageUrl),
  );
  return stored
    ? { ...draft, id: stored.id, type: stored.type, annotation: stored.annotation }
    : draft;
}
