function waitUntilIdle(schedulerStore) {
  if (!schedulerStore.getState().isRunning) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = schedulerStore.subscribe(({ isRunning }) => {
      if (isRunning) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Syncs unless the replica has reached `cursor`. A sync in progress finishes first, so the phone
 * whose push advanced the cursor does not pull twice.
 */
export async function pullToCursor({ replica, syncScheduler }, cursor) {
  await waitUntilIdle(syncScheduler.store);
  if (replica.store.getState().cursor < cursor) await syncScheduler.runNow();
}
