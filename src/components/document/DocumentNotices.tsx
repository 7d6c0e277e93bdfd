import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/appContext';
import { useHighlights } from '../../hooks/document/useHighlights';
import { usePassageReveal } from '../../hooks/document/usePassageReveal';
import { useStartCapture } from '../../hooks/document/useStartCapture';
import { useQuery } from '../../hooks/useQuery';
import { Button } from '../ui/Button';
import { NoticeStrip } from '../ui/NoticeStrip';
import type { DocumentProps } from './documentProps';
import { PassageMismatchPanel } from './PassageMismatchPanel';

interface DocumentNoticesProps extends DocumentProps {
  isHidden?: boolean;
}

/**
 * Shows the notices about the open document. It also drives highlights and passage
 * reveal, so it stays mounted while hidden.
 */
export function DocumentNotices({
  workspaceId,
  documentStore,
  isHidden = false,
}: DocumentNoticesProps): ReactElement | null {
  const { repository } = useServices();
  const { typeQuote, resumeDraft } = useStartCapture(workspaceId, documentStore);
  const unselectablePage = useStore(documentStore, (state) => state.unselectablePage);
  const drafts = useQuery(
    'drafts',
    useCallback(() => repository.listDrafts(workspaceId), [repository, workspaceId]),
  );
  const latestDraft = drafts.data?.[0];
  const { mismatch, dismissMismatch } = usePassageReveal(documentStore);
  useHighlights(workspaceId, documentStore);

  if (isHidden) return null;
  if (mismatch) return <PassageMismatchPanel mismatch={mismatch} onDismiss={dismissMismatch} />;
  return (
    <>
      {latestDraft && (
        <NoticeStrip icon="edit-3" message="You have an unsaved capture.">
          <Button
            label="Resume"
            variant="text"
            isCompact
            onPress={() => resumeDraft(latestDraft)}
          />
        </NoticeStrip>
      )}
      {unselectablePage && (
        <NoticeStrip icon="info" message="Selection unavailable on this page.">
          <Button
            label="Type a quote"
            variant="text"
            isCompact
            onPress={() => typeQuote(unselectablePage)}
          />
        </NoticeStrip>
      )}
    </>
  );
}
