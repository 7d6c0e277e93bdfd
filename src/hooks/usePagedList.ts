import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { createPagedListStore, type PageLoader } from '../lib/store/pagedList';
import type { DataTopic } from '../services/repository';
import { useDataRefresh } from './useDataRefresh';
import type { Query } from './useQuery';

export interface PagedList<Item> extends Query<Item[]> {
  loadMore(): void;
}

/** Like `useQuery`, for a list that is loaded one page at a time. `loadPage` must be memoised. */
export function usePagedList<Item>(topic: DataTopic, loadPage: PageLoader<Item>): PagedList<Item> {
  const [store] = useState(createPagedListStore<Item>);
  const { items, hasFailed, runQuery, loadMore } = useStore(store);
  const reload = useCallback(() => runQuery(loadPage), [loadPage, runQuery]);
  useDataRefresh(topic, reload);
  return { data: items, hasFailed, reload, loadMore };
}
