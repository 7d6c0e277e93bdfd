import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { createHighlightSync } from '../../lib/pageChannel/highlightSync';
import type { DocumentStore } from '../../lib/store/document';
import { useServices } from '../appContext';
import { useOpenCapture } from '../captures/useOpenCapture';
import { useDataRefresh } from '../useDataRefresh';

/**
 * A double or triple tap can report this many taps after the detail has covered the page. More are
 * forged, and would reopen the detail each time the user left it.
 */
const MAX_COVERED_TAP_COUNT = 2;

/** Keeps the open document's highlights current, and opens the capture of a tapped one. */
export function useHighlights(workspaceId: string, documentStore: DocumentStore): void {
  const { repository } = useServices();
  const navigation = useNavigation();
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

  useEffect(() => {
    let coveredTapCount = 0;
    return connection?.subscribe((notification) => {
      if (notification.kind !== 'highlightTap' || coveredTapCount > MAX_COVERED_TAP_COUNT) return;
      coveredTapCount = navigation.isFocused() ? 0 : coveredTapCount + 1;
      const captureId = highlightSync?.getCaptureId(notification.key);
      if (captureId) openCapture(captureId);
    });
  }, [connection, highlightSync, navigation, openCapture]);
}
