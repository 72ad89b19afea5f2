import { createMediaApi } from '../services/api/mediaApi.js';
import { createSyncApi } from '../services/api/syncApi.js';
import { deleteUnreferencedPhotos } from '../sync/photoCleanup.js';
import { openPhotoStore, selectPendingUploads } from '../sync/photoStore.js';
import { openReplica } from '../sync/replica.js';
import { createRetryScheduler } from '../sync/retryScheduler.js';
import { createSlotDishesSelector } from './selectSlotDishes.js';

/** Lets the screen paint first, and sends a burst of actions as one push. */
const PUSH_DELAY_MS = 250;

/**
 * Opens a dieter's local diary and keeps it in sync: after each local write, and when the
 * connection or the app's focus returns.
 */
export async function openDiary({ services, device, http, userId, userStorage, signInId }) {
  const { fileStore, getNowMs, createUuid } = services;
  const photoStore = await openPhotoStore({
    userStorage,
    directory: fileStore.openPhotoDirectory(userId),
    mediaApi: createMediaApi(http, fileStore),
    createUuid,
  });
  const replica = await openReplica({
    userStorage,
    syncApi: createSyncApi(http),
    signInId,
    getNowMs,
    createUuid,
    onMissingPhotoKeys: photoStore.queueMissingPhotos,
  });
  const isOnline = () => device.store.getState().isOnline;
  const syncScheduler = createRetryScheduler({ task: replica.sync, isOnline, getNowMs });
  // Photos have a scheduler of their own, so that a slow upload never delays a record.
  const uploadScheduler = createRetryScheduler({
    task: photoStore.uploadPendingPhotos,
    isOnline,
    getNowMs,
  });

  const unsubscribers = [
    syncScheduler.stop,
    device.subscribeToResume(syncScheduler.runNow),
    replica.store.subscribe((state, previousState) => {
      if (state.pendingCount > previousState.pendingCount || state.cursor < previousState.cursor) {
        syncScheduler.scheduleRun(PUSH_DELAY_MS);
      }
    }),
    uploadScheduler.stop,
    device.subscribeToResume(uploadScheduler.runNow),
    photoStore.store.subscribe((state, previousState) => {
      if (selectPendingUploads(state).length > selectPendingUploads(previousState).length) {
        uploadScheduler.scheduleRun(PUSH_DELAY_MS);
      }
    }),
    device.store.subscribe(({ appState }, previousState) => {
      if (appState !== 'background' || previousState.appState === 'background') return;
      // A failed cleanup only leaves files, and is repeated the next time.
      deleteUnreferencedPhotos({ photoStore, replica, userStorage, getNowMs }).catch(() => {});
    }),
  ];
  uploadScheduler.scheduleRun(PUSH_DELAY_MS);
  syncScheduler.scheduleRun(replica.store.getState().hasCompletedFirstPull ? PUSH_DELAY_MS : 0);

  return {
    replica,
    syncScheduler,
    photoStore,
    uploadScheduler,
    selectSlotDishes: createSlotDishesSelector(),
    close() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      return Promise.all([replica.close(), photoStore.close()]);
    },
  };
}
