import { createSyncApi } from '../services/api/syncApi.js';
import { openReplica } from '../sync/replica.js';
import { createRetryScheduler } from '../sync/retryScheduler.js';
import { createSlotDishesSelector } from './selectSlotDishes.js';

/** Lets the screen paint first, and sends a burst of actions as one push. */
const PUSH_DELAY_MS = 250;

/**
 * Opens a dieter's local diary and keeps it in sync: after each local write, and when the
 * connection or the app's focus returns.
 */
export async function openDiary({ services, device, http, userStorage, signInId }) {
  const { getNowMs, createUuid } = services;
  const replica = await openReplica({
    userStorage,
    syncApi: createSyncApi(http),
    signInId,
    getNowMs,
    createUuid,
  });
  const isOnline = () => device.store.getState().isOnline;
  const syncScheduler = createRetryScheduler({ task: replica.sync, isOnline, getNowMs });

  const unsubscribers = [
    syncScheduler.stop,
    device.subscribeToResume(syncScheduler.runNow),
    replica.store.subscribe((state, previousState) => {
      if (state.pendingCount > previousState.pendingCount || state.cursor < previousState.cursor) {
        syncScheduler.scheduleRun(PUSH_DELAY_MS);
      }
    }),
  ];
  syncScheduler.scheduleRun(replica.store.getState().hasCompletedFirstPull ? PUSH_DELAY_MS : 0);

  return {
    replica,
    syncScheduler,
    selectSlotDishes: createSlotDishesSelector(),
    close() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      return replica.close();
    },
  };
}
