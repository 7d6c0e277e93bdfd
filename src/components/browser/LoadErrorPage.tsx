import type { ReactElement } from 'react';

import { useBrowser, useBrowserState } from '../../hooks/browser/browserContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { LoadFailure } from '../../lib/navigation/pageState';
import { parseWebUrl } from '../../lib/urls';
import { SavedCopyButton } from '../savedCopies/SavedCopyButton';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

const TITLE = "Couldn't load page";

/** It is empty while a page is loading in its place. */
export function LoadErrorPage({ url, reason }: LoadFailure): ReactElement | null {
  const { workspaceId, reloadDocument } = useBrowser();
  const capture = useBrowserState((state) => state.capture);
  const isLoading = useBrowserState((state) => state.isLoading);
  useAnnouncement(isLoading ? undefined : `${TITLE}. ${reason}`);
  if (isLoading) return null;
  return (
    <EmptyState icon="cloud-off" title={TITLE} message={reason}>
      <Button label="Retry" variant="outline" onPress={reloadDocument} />
      {parseWebUrl(url) && (
        <SavedCopyButton workspaceId={workspaceId} url={url} capture={capture} />
      )}
    </EmptyState>
  );
}
