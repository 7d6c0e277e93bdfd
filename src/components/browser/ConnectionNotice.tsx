import type { ReactElement } from 'react';

import { useBrowser, useBrowserState } from '../../hooks/browser/browserContext';
import { useIsOffline } from '../../hooks/browser/useIsOffline';
import { describeHttpError } from '../../lib/navigation/loadErrors';
import { SavedCopyButton } from '../savedCopies/SavedCopyButton';
import { NoticeStrip } from '../ui/NoticeStrip';

function HttpErrorNotice({ statusCode }: { statusCode: number }): ReactElement {
  const { workspaceId } = useBrowser();
  const url = useBrowserState((state) => state.url);
  const capture = useBrowserState((state) => state.capture);
  return (
    <NoticeStrip icon="alert-circle" message={describeHttpError(statusCode)}>
      <SavedCopyButton
        workspaceId={workspaceId}
        url={url}
        capture={capture}
        variant="text"
        isCompact
      />
    </NoticeStrip>
  );
}

/** Says that the device is offline, or that the page on screen is a site's error page. */
export function ConnectionNotice(): ReactElement | null {
  const isOffline = useIsOffline();
  const statusCode = useBrowserState((state) => state.httpErrorStatus);
  if (isOffline) return <NoticeStrip icon="wifi-off" message="You're offline" />;
  return statusCode === null ? null : <HttpErrorNotice statusCode={statusCode} />;
}
