import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { useServices } from '../../hooks/appContext';
import { useSavedCopy } from '../../hooks/sources/useSavedCopy';
import { useBackPress } from '../../hooks/useBackPress';
import { createDocumentStore } from '../../lib/store/document';
import { DocumentNotices } from '../document/DocumentNotices';
import { FindBar } from '../document/FindBar';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SavedCopyHeader, SavedCopyToolbar } from './SavedCopyBars';
import { SavedCopyContent } from './SavedCopyContent';

interface SavedCopyScreenProps {
  savedCopyId: string;
  /** The capture at whose passage the copy opens. */
  captureId?: string;
}

export function SavedCopyScreen({ savedCopyId, captureId }: SavedCopyScreenProps): ReactElement {
  const { repository } = useServices();
  const copyQuery = useSavedCopy(savedCopyId);
  const [documentStore] = useState(createDocumentStore);
  const copy = copyQuery.data;

  useEffect(() => {
    if (!captureId) return;
    // If the capture cannot be read, the copy opens at its start.
    void repository
      .getCapture(captureId)
      .catch(() => null)
      .then((captureToReveal) => documentStore.setState({ captureToReveal }));
  }, [captureId, documentStore, repository]);

  useBackPress(
    useCallback(() => {
      if (!documentStore.getState().isFindOpen) return false;
      documentStore.setState({ isFindOpen: false });
      return true;
    }, [documentStore]),
  );

  if (!copy) {
    return (
      <Screen>
        <ScreenHeader title="Saved copy" />
        {copy === null ? (
          <EmptyState icon="archive" title="This saved copy was removed." />
        ) : (
          <QueryFallback query={copyQuery} subject="this saved copy" />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <SavedCopyHeader copy={copy} documentStore={documentStore} />
      <FindBar documentStore={documentStore} />
      <Divider />
      <SavedCopyContent copy={copy} documentStore={documentStore} />
      <DocumentNotices workspaceId={copy.workspaceId} documentStore={documentStore} />
      <Divider />
      <SavedCopyToolbar copy={copy} documentStore={documentStore} />
    </Screen>
  );
}
