import { setImmediate as waitForPendingTasks } from 'node:timers/promises';

import { createPagedListStore } from '../../../src/lib/store/pagedList';

const createRange = (length) => Array.from({ length }, (_, index) => index);

function createLoader(rows) {
  return jest.fn(async ({ cursor, limit }) => {
    const end = Number(cursor) + limit;
    return {
      items: rows.slice(Number(cursor), end),
      nextCursor: end < rows.length ? String(end) : null,
    };
  });
}

async function loadTwoPages(loader) {
  const store = createPagedListStore();
  store.getState().runQuery(loader);
  await waitForPendingTasks();
  store.getState().loadMore();
  store.getState().loadMore();
  await waitForPendingTasks();
  return store;
}

test('repeated loadMore calls append one page', async () => {
  const store = await loadTwoPages(createLoader(createRange(100)));

  expect(store.getState().items).toEqual(createRange(60));
});

test('a refresh reloads every loaded item', async () => {
  const rows = createRange(100);
  const loader = createLoader(rows);
  const store = await loadTwoPages(loader);

  rows.shift();
  store.getState().runQuery(loader);
  await waitForPendingTasks();

  expect(store.getState().items).toEqual(rows.slice(0, 60));
});

test('a new query starts from its first page', async () => {
  const store = await loadTwoPages(createLoader(createRange(100)));

  store.getState().runQuery(createLoader(createRange(100)));
  await waitForPendingTasks();

  expect(store.getState().items).toEqual(createRange(30));
});

test('a query that is superseded while waiting never runs', async () => {
  const store = createPagedListStore();
  const loaders = [createLoader(['a']), createLoader(['ab']), createLoader(['abc'])];

  for (const loader of loaders) store.getState().runQuery(loader);
  await waitForPendingTasks();

  expect(loaders[1]).not.toHaveBeenCalled();
  expect(store.getState().items).toEqual(['abc']);
});

test('a rejected page sets hasFailed', async () => {
  const store = createPagedListStore();

  store.getState().runQuery(() => Promise.reject(new Error('disk I/O error')));
  await waitForPendingTasks();

  expect(store.getState().hasFailed).toBe(true);
});

test('a short page that is not the last is followed by the next', async () => {
  const store = createPagedListStore();
  const loader = createLoader(createRange(5));

  store.getState().runQuery(({ cursor }) => loader({ cursor, limit: 2 }));
  await waitForPendingTasks();

  expect(store.getState().items).toEqual(createRange(5));
});
