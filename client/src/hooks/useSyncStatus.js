import { useStore } from 'zustand';
import { selectPendingUploads, selectRejectedUploads } from '../sync/photoStore.js';
import { useIsOnline } from './useRuntime.js';
import { useDiary, useReplicaState } from './useSession.js';

const selectHasFailed = (state) => state.error !== null;

/**
 * Returns the state of the records and photos together: `rejected`, `offline`, `retrying`,
 * `pending` or `synced`, in that order of priority.
 */
export function useSyncStatus() {
  const { syncScheduler, uploadScheduler, photoStore } = useDiary();
  const isOnline = useIsOnline();
  const hasSyncFailed = useStore(syncScheduler.store, selectHasFailed);
  const hasUploadFailed = useStore(uploadScheduler.store, selectHasFailed);
  const hasRejectedChanges = useReplicaState((state) => state.rejectedChanges.length > 0);
  const hasPendingChanges = useReplicaState((state) => state.pendingCount > 0);
  const hasRejectedUploads = useStore(
    photoStore.store,
    (state) => selectRejectedUploads(state).length > 0,
  );
  const hasPendingUploads = useStore(
    photoStore.store,
    (state) => selectPendingUploads(state).length > 0,
  );
  if (hasRejectedChanges || hasRejectedUploads) return 'rejected';
  if (!isOnline) return 'offline';
  if (hasSyncFailed || (hasUploadFailed && hasPendingUploads)) return 'retrying';
  return hasPendingChanges || hasPendingUploads ? 'pending' : 'synced';
}

/** Returns how many changes and photos, pending or rejected, exist only on this phone. */
export function useUnsyncedCount() {
  const changeCount = useReplicaState((state) => state.pendingCount + state.rejectedChanges.length);
  return changeCount + useStore(useDiary().photoStore.store, (state) => state.uploads.length);
}
