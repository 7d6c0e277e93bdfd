import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Pagination, ResultPage } from '../../services/repository/pagination';
import { coalesceCalls } from '../coalesceCalls';

const PAGE_SIZE = 30;

export type PageLoader<Item> = (pagination: Pagination) => Promise<ResultPage<Item>>;

export interface PagedListState<Item> {
  /** Undefined until the first page. The previous items stay while a new query loads. */
  items: Item[] | undefined;
  hasMore: boolean;
  hasFailed: boolean;
  /** Reloads every loaded item when `loadPage` is unchanged, and otherwise the first page. */
  runQuery(loadPage: PageLoader<Item>): void;
  loadMore(): void;
}

export function createPagedListStore<Item>(): StoreApi<PagedListState<Item>> {
  return createStore<PagedListState<Item>>((set, get) => {
    let currentLoader: PageLoader<Item>;
    let cursor: string | null = null;
    let requestedCount = PAGE_SIZE;
    let isStale = true;

    const requestLoad = coalesceCalls(async () => {
      const keptItems = isStale ? [] : (get().items ?? []);
      const limit = requestedCount - keptItems.length;
      if (!isStale && (cursor === null || limit <= 0)) return;
      const pagination = { cursor: isStale ? null : cursor, limit };
      isStale = false;
      try {
        const page = await currentLoader(pagination);
        cursor = page.nextCursor;
        set({ items: [...keptItems, ...page.items], hasMore: cursor !== null, hasFailed: false });
        // A page can be shorter than `limit` without being the last.
        requestLoad();
      } catch {
        isStale = true;
        set({ hasFailed: true });
      }
    });

    return {
      items: undefined,
      hasMore: false,
      hasFailed: false,
      runQuery(loadPage) {
        if (loadPage !== currentLoader) requestedCount = PAGE_SIZE;
        currentLoader = loadPage;
        isStale = true;
        requestLoad();
      },
      loadMore() {
        const { items, hasMore } = get();
        if (!items || !hasMore) return;
        requestedCount = items.length + PAGE_SIZE;
        requestLoad();
      },
    };
  });
}
