import { useEffect, useLayoutEffect, useState } from 'react';

import { createBrowser, type Browser } from '../../lib/store/browser';
import { useServices, useShowToast, useStores } from '../appContext';
import { useWrite } from '../useWrite';

/**
 * Creates the Browser of a workspace and marks that workspace as the last one opened. It opens
 * each URL that another screen requests; without a request it starts at `lastUrl`.
 */
export function useWorkspaceBrowser(workspaceId: string, lastUrl: string | null): Browser {
  const { repository, getCurrentTime } = useServices();
  const { openRequests, settings } = useStores();
  const showToast = useShowToast();
  const runWrite = useWrite();
  const [initialUrl] = useState(lastUrl);
  const [browser] = useState(() =>
    createBrowser({ workspaceId, repository, getCurrentTime, showToast }),
  );

  useEffect(() => {
    if (settings.getState().lastWorkspaceId === workspaceId) return;
    void runWrite(() => repository.setSettings({ lastWorkspaceId: workspaceId }));
  }, [repository, runWrite, settings, workspaceId]);

  useLayoutEffect(() => {
    /** Returns false when no request for this workspace is pending. */
    function openPendingRequest(): boolean {
      const { pendingRequest } = openRequests.getState();
      if (pendingRequest?.workspaceId !== browser.workspaceId) return false;
      openRequests.setState({ pendingRequest: null });
      browser.openUrl(pendingRequest.url, pendingRequest.capture);
      return true;
    }

    if (!openPendingRequest() && initialUrl) browser.openUrl(initialUrl);
    const unsubscribe = openRequests.subscribe(openPendingRequest);
    return () => {
      unsubscribe();
      browser.dispose();
    };
  }, [browser, initialUrl, openRequests]);

  return browser;
}
