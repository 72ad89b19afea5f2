import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { CLIENTS_QUERY_KEY, createQueryCache, getClientQueryKey } from './queryCache.js';

const QUERY_KEYS = [
  CLIENTS_QUERY_KEY,
  getClientQueryKey('first', 'weights'),
  getClientQueryKey('second', 'weights'),
];

function createFilledCache() {
  const fileStore = { clearCaches: vi.fn(async () => {}) };
  const cache = createQueryCache({ fileStore });
  const queryClient = cache.getQueryClient();
  QUERY_KEYS.forEach((key) => queryClient.setQueryData(key, 'data'));
  onTestFinished(cache.clearQueries);
  const listStates = (field) => QUERY_KEYS.map((key) => queryClient.getQueryState(key)?.[field]);
  return { cache, fileStore, queryClient, listStates };
}

test("an ended link erases that client's records and photos, and an ended session all", () => {
  const { cache, fileStore, listStates } = createFilledCache();
  cache.retainClients(['first', 'second']);
  expect(fileStore.clearCaches).not.toHaveBeenCalled();
  cache.retainClients(['second']);
  expect(listStates('data')).toEqual(['data', undefined, 'data']);
  cache.clearQueries();
  expect(listStates('data')).toEqual([undefined, undefined, undefined]);
  expect(fileStore.clearCaches).toHaveBeenCalledTimes(2);
});

test("a client's change invalidates the list and that client only", async () => {
  const { cache, listStates } = createFilledCache();
  await cache.refetchClient('first');
  expect(listStates('isInvalidated')).toEqual([true, true, false]);
});

test('a refetch of all links replaces a stalled first request', async () => {
  const { cache, queryClient } = createFilledCache();
  const queryFn = vi.fn(async () => 'new').mockReturnValueOnce(new Promise(() => {}));
  const queryKey = getClientQueryKey('first', 'diary');
  onTestFinished(new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {}));
  await cache.refetchLinks();
  expect(queryClient.getQueryData(queryKey)).toBe('new');
});

test('events during a request let it complete, and share one further request', async () => {
  const { cache, queryClient } = createFilledCache();
  const resolvers = [];
  const queryFn = () => new Promise((resolve) => resolvers.push(resolve));
  const queryKey = CLIENTS_QUERY_KEY;
  onTestFinished(new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {}));
  const refetches = ['first', 'second', 'first'].map(cache.refetchClient);

  resolvers[0]('before the events');
  await expect.poll(() => resolvers).toHaveLength(2);
  expect(queryClient.getQueryData(queryKey)).toBe('before the events');
  resolvers[1]('after the events');
  await Promise.all(refetches);
  expect(queryClient.getQueryData(queryKey)).toBe('after the events');
  expect(resolvers).toHaveLength(2);
});
