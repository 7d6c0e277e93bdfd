import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { createQueryStore } from '../lib/store/query';
import type { DataTopic } from '../services/repository';
import { useDataRefresh } from './useDataRefresh';

export interface Query<Data> {
  /** Undefined until the first result. */
  data: Data | undefined;
  hasFailed: boolean;
  reload(): void;
}

/** Keeps the result of `loadData`, which must be memoised, current with writes to `topic`. */
export function useQuery<Data>(topic: DataTopic, loadData: () => Promise<Data>): Query<Data> {
  const [store] = useState(createQueryStore<Data>);
  const { data, hasFailed, runQuery } = useStore(store);
  const reload = useCallback(() => runQuery(loadData), [loadData, runQuery]);
  useDataRefresh(topic, reload);
  return { data, hasFailed, reload };
}
