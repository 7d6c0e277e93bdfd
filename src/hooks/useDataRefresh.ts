import { useNavigation } from 'expo-router';
import { useLayoutEffect } from 'react';

import type { DataTopic } from '../services/repository';
import { useServices } from './appContext';

/**
 * Calls `refresh` after each write to `topic`. While the screen is covered by another, the call is
 * deferred until the screen has focus again.
 */
export function useWriteListener(topic: DataTopic, refresh: () => void): void {
  const { repository } = useServices();
  const navigation = useNavigation();

  useLayoutEffect(() => {
    let isStale = false;
    function refreshIfVisible(): void {
      isStale = !navigation.isFocused();
      if (!isStale) refresh();
    }

    const removeWriteListener = repository.subscribe((topics) => {
      if (topics.includes(topic)) refreshIfVisible();
    });
    const removeFocusListener = navigation.addListener('focus', () => {
      if (isStale) refreshIfVisible();
    });
    return () => {
      removeWriteListener();
      removeFocusListener();
    };
  }, [navigation, refresh, repository, topic]);
}

/** Like `useWriteListener`, and also calls `refresh` on mount and whenever it changes. */
export function useDataRefresh(topic: DataTopic, refresh: () => void): void {
  useLayoutEffect(() => {
    refresh();
  }, [refresh]);
  useWriteListener(topic, refresh);
}
