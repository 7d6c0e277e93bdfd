import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

import { useStores } from '../appContext';
import { useIsSplitLayout } from '../useLayout';
import { BROWSER_ROUTE_NAME } from '../useOpenInBrowser';

/**
 * Returns a function that opens a capture's detail: in the pane beside a split Browser, and as a
 * screen elsewhere. It does nothing while the calling screen is covered.
 */
export function useOpenCapture(): (captureId: string) => void {
  const { pane } = useStores();
  const navigation = useNavigation();
  const isSplitLayout = useIsSplitLayout();

  return useCallback(
    (captureId) => {
      if (!navigation.isFocused()) return;
      const isBrowserOnTop = navigation.getState()?.routes.at(-1)?.name === BROWSER_ROUTE_NAME;
      if (isSplitLayout && isBrowserOnTop)
        pane.setState({ tab: 'captures', openCaptureId: captureId });
      else router.navigate(`/captures/${captureId}`);
    },
    [isSplitLayout, navigation, pane],
  );
}
