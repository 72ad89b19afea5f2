import { createStore } from 'zustand/vanilla';
import { createMutex } from '../sync/mutex.js';

/**
 * Returns the store and actions of the phone's scheduled reminders. The state is `permission`, null
 * until it is read, and `hasFailed`, whether the latest operation failed. No action rejects, since
 * the next `applySchedule` repeats whatever is missing.
 */
export function createReminderStore({ notifications }) {
  const store = createStore(() => ({ permission: null, hasFailed: false }));
  const mutex = createMutex();
  // Exclusive, so that a sign-out also cancels what an update in progress is still scheduling.
  const runExclusive = (task) =>
    mutex(task).then(
      () => store.setState({ hasFailed: false }),
      () => store.setState({ hasFailed: true }),
    );

  /** An `id` identifies a notification's whole content, so equal ids need no update. */
  async function replaceScheduled(requests) {
    const scheduledIds = await notifications.listScheduledIds();
    const requestIds = new Set(requests.map(({ id }) => id));
    // Cancelled first, because iOS drops what exceeds its limit of pending notifications.
    for (const id of scheduledIds) {
      if (!requestIds.has(id)) await notifications.cancel(id);
    }
    for (const request of requests) {
      if (!scheduledIds.includes(request.id)) await notifications.schedule(request);
    }
  }

  async function readPermission() {
    const permission = await notifications.getPermission();
    store.setState({ permission });
    return permission;
  }

  return {
    store,

    requestPermission: () =>
      runExclusive(async () =>
        store.setState({ permission: await notifications.requestPermission() }),
      ),

    openSystemSettings: () =>
      runExclusive(() => notifications.openSystemSettings().then(readPermission)),

    /** Replaces the scheduled notifications. `loadSchedule` resolves to `{requests, labels}`. */
    applySchedule: (loadSchedule) =>
      runExclusive(async () => {
        const { requests, labels } = await loadSchedule();
        const isEnabled = (await readPermission()) === 'granted' && requests.length > 0;
        if (isEnabled) await notifications.configure(labels);
        await replaceScheduled(isEnabled ? requests : []);
      }),

    cancelAll: () => runExclusive(notifications.cancelAll),
  };
}
