import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { flattenShards, selectShards } from '../sync/selectRecords.js';
import { useErrorToast } from './useErrorToast.js';
import { useDiary, useReplicaState } from './useSession.js';

/**
 * Returns `{records, isLoading}`: the live local records of `type`, oldest month first and
 * unordered within a month. Months that are not in memory are loaded from storage.
 * @param {{from?: string, to?: string, monthCount?: number}} [query] For dated types: inclusive
 *   date bounds, and a limit to the most recent months that hold a matching record.
 */
export function useRecords(type, { from, to, monthCount } = {}) {
  const { replica } = useDiary();
  const showError = useErrorToast();
  const query = useMemo(() => ({ from, to, monthCount }), [from, to, monthCount]);
  const shards = useReplicaState(useShallow((state) => selectShards(state, type, query)));
  const isLoading = shards.includes(undefined);

  useEffect(() => {
    if (shards.includes(undefined)) replica.loadRecords(type, query).catch(showError);
  }, [replica, type, query, shards, showError]);

  const records = useMemo(() => flattenShards(shards, query), [shards, query]);
  return { records, isLoading };
}

/** Returns the profile record, or undefined before onboarding. */
export const useProfile = () => useRecords('profile').records[0];
