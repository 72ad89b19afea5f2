import { toOffsetWallClock } from '@tsugimeshi/core';
import { useEffect } from 'react';
import { createClientApi } from '../services/api/clientApi.js';
import { CLIENTS_QUERY_KEY } from '../store/queryCache.js';
import { useDevice, useRuntime, useServices } from './useRuntime.js';
import { useServerQuery } from './useServerQuery.js';

/** Returns the query of the professional's clients. A client that leaves it is erased from the cache. */
export function useClients() {
  const { http, queryCache } = useRuntime();
  const query = useServerQuery({
    queryKey: CLIENTS_QUERY_KEY,
    queryFn: async () => (await createClientApi(http).fetchClients()).clients,
  });
  const clients = query.data;
  useEffect(() => {
    if (clients) queryCache.retainClients(clients.map((client) => client.id));
  }, [clients, queryCache]);
  return query;
}

/** Returns the current date on the wall clock of `client`. It changes at the client's midnight. */
export function useClientToday(client) {
  const { getNowMs } = useServices();
  // The device store notifies each minute.
  return useDevice(() => toOffsetWallClock(getNowMs(), client.utcOffsetMinutes).date);
}
