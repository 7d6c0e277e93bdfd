import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Browser } from '../../lib/store/browser';

/** Undoes the innermost state. Returns false when none is left, and the screen should close. */
function handleBackPress({ store, documentStore, goBack }: Browser): boolean {
  const { addressDraft, isReadingMode, canGoBack } = store.getState();
  if (addressDraft !== null) store.setState({ addressDraft: null });
  else if (documentStore.getState().isFindOpen) documentStore.setState({ isFindOpen: false });
  else if (canGoBack) goBack();
  else if (isReadingMode) store.setState({ isReadingMode: false });
  else return false;
  return true;
}

/** Handles Android's Back button while the Browser is the focused screen. */
export function useHardwareBack(browser: Browser): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
        handleBackPress(browser),
      );
      return () => subscription.remove();
    }, [browser]),
  );
}
