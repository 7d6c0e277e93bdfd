import type { ReactElement } from 'react';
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
}

/** A virtualised list with its loading, error and empty states. */
export function QueryList<Item>({
  query,
  subject,
  emptyState,
  contentContainerStyle,
  ...listProps
}: QueryListProps<Item>): ReactElement | null {
  const contentStyle = useScrollContentStyle();
  if (!query.data || query.hasFailed) return <QueryFallback query={query} subject={subject} />;
  if (query.data.length === 0) return emptyState;
  return (
    <FlatList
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
