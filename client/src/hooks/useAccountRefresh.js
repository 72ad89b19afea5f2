import { useEffect } from 'react';
import { useRuntime } from './useRuntime.js';

/** Refetches the account on mount, since another phone or the clock can change its quota. */
export function useAccountRefresh() {
  const { session, device } = useRuntime();
  useEffect(() => {
    // The last known account applies until a later attempt succeeds.
    if (device.store.getState().isOnline) session.refreshAccount().catch(() => {});
  }, [session, device]);
}
