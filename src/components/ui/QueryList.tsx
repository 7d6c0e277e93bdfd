import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, Keyboard, type FlatListProps } from 'react-native';

import { useScrollContentStyle } from '../../hooks/useLayout';
import type { Query } from '../../hooks/useQuery';
import { QueryFallback } from './QueryFallback';

interface QueryListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  /** The result of `useQuery` or `usePagedList`. */
  query: Query<Item[]> & { loadMore?(): void };
  /** Completes "Couldn't load …". */
  subject: string;
  emptyState: ReactElement | null;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

/** A virtualised list with its loading, error and empty states. */
export function QueryList<Item>({
  query,
  subject,
  emptyState,
  scrollResetKey,
  contentContainerStyle,
  ...listProps
}: QueryListProps<Item>): ReactElement | null {
  const contentStyle = useScrollContentStyle();
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  if (!query.data || query.hasFailed) return <QueryFallback query={query} subject={subject} />;
  if (query.data.length === 0) return emptyState;
  return (
    <FlatList
      ref={listRef}
      data={query.data}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={7}
      onEndReached={query.loadMore}
      onEndReachedThreshold={3}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...listProps}
    />
  );
}
