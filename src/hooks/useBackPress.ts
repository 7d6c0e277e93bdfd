import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Calls `onBackPress`, which must be memoised, for Android's Back button while the screen has focus.
 * It returns true to consume the press. The handler that was set last is called first.
 */
export function useBackPress(onBackPress: (() => boolean) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !onBackPress) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', onBackPress);
      return () => subscription.remove();
    }, [onBackPress]),
  );
}
