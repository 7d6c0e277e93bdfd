import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesceCalls } from '../coalesceCalls';

export interface QueryState<Data> {
  /** Undefined until the first result. The previous result stays while a new one loads. */
  data: Data | undefined;
  hasFailed: boolean;
  runQuery(loadData: () => Promise<Data>): void;
}

/** Holds the result of the most recently requested query. */
export function createQueryStore<Data>(): StoreApi<QueryState<Data>> {
  return createStore<QueryState<Data>>((set) => {
    let loadLatest: () => Promise<Data>;
    const requestLoad = coalesceCalls(() =>
      loadLatest().then(
        (data) => set({ data, hasFailed: false }),
        () => set({ hasFailed: true }),
      ),
    );

    return {
      data: undefined,
      hasFailed: false,
      runQuery(loadData) {
        loadLatest = loadData;
        requestLoad();
      },
    };
  });
}
