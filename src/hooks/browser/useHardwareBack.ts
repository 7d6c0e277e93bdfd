import { useCallback } from 'react';
import { Dimensions } from 'react-native';

import type { Browser } from '../../lib/store/browser';
import { useStores } from '../appContext';
import { useBackPress } from '../useBackPress';
import { isSplitWindow } from '../useLayout';

/** Has Android's Back button undo the Browser's innermost state. With none left, the screen closes. */
export function useHardwareBack({ store, documentStore, goBack }: Browser): void {
  const { pane } = useStores();

  useBackPress(
    useCallback(() => {
      const { addressDraft, isReadingMode, canGoBack } = store.getState();
      const isCaptureOpen =
        pane.getState().openCaptureId !== null &&
        !isReadingMode &&
        isSplitWindow(Dimensions.get('window'));
      if (addressDraft !== null) store.setState({ addressDraft: null });
      else if (documentStore.getState().isFindOpen) documentStore.setState({ isFindOpen: false });
      else if (isCaptureOpen) pane.setState({ openCaptureId: null });
      else if (canGoBack) goBack();
      else if (isReadingMode) store.setState({ isReadingMode: false });
      else return false;
      return true;
    }, [documentStore, goBack, pane, store]),
  );
}
