import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { flattenShards, selectShards } from '../sync/selectRecords.js';
import { useErrorToast } from './useErrorToast.js';
import { useDiary, useReplicaState } from './useSession.js';

/**
 * Returns `{records, isLoading}`: the live local records of `type`, oldest month first and
 * unordered within a month. Months that are not in memory are loaded from storage.
 * @param {object} [query] For dated types: the inclusive date bounds `from` and `to`, `monthCount`
 *   and `isPhotoQuery`; see `selectShards`.
 */
export function useRecords(type, { from, to, monthCount, isPhotoQuery } = {}) {
  const { replica } = useDiary();
  const showError = useErrorToast();
  const query = useMemo(
    () => ({ from, to, monthCount, isPhotoQuery }),
    [from, to, monthCount, isPhotoQuery],
  );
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
