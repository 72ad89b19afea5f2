import { useStore } from 'zustand';
import { useIsOnline } from './useRuntime.js';
import { useDiary, useReplicaState } from './useSession.js';

/** Returns `rejected`, `offline`, `retrying`, `pending` or `synced`, in that order of priority. */
export function useSyncStatus() {
  const isOnline = useIsOnline();
  const hasFailed = useStore(useDiary().syncScheduler.store, (state) => state.error !== null);
  const hasRejections = useReplicaState((state) => state.rejectedChanges.length > 0);
  const hasPendingChanges = useReplicaState((state) => state.pendingCount > 0);
  if (hasRejections) return 'rejected';
  if (!isOnline) return 'offline';
  if (hasFailed) return 'retrying';
  return hasPendingChanges ? 'pending' : 'synced';
}
