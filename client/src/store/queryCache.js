import { QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 1;

const DEFAULT_QUERY_OPTIONS = {
  // react-query detects connectivity and focus only in a browser; the device store does it here.
  networkMode: 'always',
  refetchOnWindowFocus: false,
  retry: (retryCount, { status = 500 }) => retryCount < MAX_RETRY_COUNT && status >= 500,
};

const LINK_SCOPE_FILTERS = { queryKey: [{ scope: 'links' }] };

export const LINKS_QUERY_KEY = [{ scope: 'links', resource: 'links' }];
export const CLIENTS_QUERY_KEY = [{ scope: 'links', resource: 'clients' }];

/** Returns the query key of one `resource` of a client, such as `weights`, read with `parameters`. */
export const getClientQueryKey = (clientId, resource, parameters) => [
  { scope: 'links', resource, clientId, ...parameters },
];

const getClientId = (query) => query.queryKey[0].clientId;

/**
 * Returns the cache of server data, which lives in memory only. Its react-query client is created
 * by the first `getQueryClient()`, so that a cold start does not load the library.
 */
export function createQueryCache({ fileStore }) {
  let queryClient = null;

  /** Erases the cached records and photos of every client that is not in `clientIds`. */
  function retainClients(clientIds) {
    const filters = {
      predicate: (query) => Boolean(getClientId(query)) && !clientIds.includes(getClientId(query)),
    };
    if (!queryClient?.getQueryCache().findAll(filters).length) return;
    queryClient.removeQueries(filters);
    // A failure leaves photos only in the memory cache, which no screen can reach any more.
    fileStore.clearCaches().catch(() => {});
  }

  /** Refetches a query after its request in flight. All callers that waited share one refetch. */
  async function refetchWhenIdle({ queryKey }) {
    const options = { cancelRefetch: false };
    await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, options);
    await queryClient?.invalidateQueries({ queryKey }, options);
  }

  return {
    retainClients,

    getQueryClient() {
      if (!queryClient) {
        queryClient = new QueryClient({ defaultOptions: { queries: DEFAULT_QUERY_OPTIONS } });
        queryClient.mount();
      }
      return queryClient;
    },

    /** Refetches the link and client lists and all clients' records, replacing requests in flight. */
    async refetchLinks() {
      // Invalidation alone would reuse a first request that started before the change.
      await queryClient?.cancelQueries(LINK_SCOPE_FILTERS);
      await queryClient?.invalidateQueries(LINK_SCOPE_FILTERS);
    },

    /**
     * Refetches the lists and the records of `clientId`. It cancels no request, or else none would
     * complete while events arrive faster than replies.
     */
    async refetchClient(clientId) {
      const queries = queryClient?.getQueryCache().findAll({
        ...LINK_SCOPE_FILTERS,
        predicate: (query) => (getClientId(query) ?? clientId) === clientId,
      });
      await Promise.all(queries?.map(refetchWhenIdle) ?? []);
    },

    clearQueries() {
      retainClients([]);
      queryClient?.clear();
      queryClient?.unmount();
      queryClient = null;
    },
  };
}
