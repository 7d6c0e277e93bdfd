import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { createHighlightSync } from '../../lib/pageChannel/highlightSync';
import type { DocumentStore } from '../../lib/store/document';
import { useServices } from '../appContext';
import { useOpenCapture } from '../captures/useOpenCapture';
import { useDataRefresh } from '../useDataRefresh';

/** Keeps the open document's highlights current, and opens the capture of a tapped one. */
export function useHighlights(workspaceId: string, documentStore: DocumentStore): void {
  const { repository } = useServices();
  const openCapture = useOpenCapture();
  const connection = useStore(documentStore, ({ document }) => document?.connection);
  const url = useStore(documentStore, ({ document }) => document?.url);
  const highlightSync = useMemo(() => connection && createHighlightSync(connection), [connection]);

  useDataRefresh(
    'captures',
    useCallback(() => {
      if (!highlightSync || !url) return;
      void repository.listPageCaptures(workspaceId, url).then(highlightSync.sendHighlights);
    }, [highlightSync, repository, url, workspaceId]),
  );

  useEffect(
    () =>
      connection?.subscribe((notification) => {
        if (notification.kind !== 'highlightTap') return;
        const captureId = highlightSync?.getCaptureId(notification.key);
        if (captureId) openCapture(captureId);
      }),
    [connection, highlightSync, openCapture],
  );
}
