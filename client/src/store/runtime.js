import { createLazyHttpClient } from '../services/api/httpClient.js';
import { createDeviceStore } from './deviceStore.js';
import { createOverlayStore } from './overlayStore.js';
import { createPreferencesStore } from './preferencesStore.js';
import { createQueryCache } from './queryCache.js';
import { startRealtime } from './realtime.js';
import { createReminderStore } from './reminderStore.js';
import { createSessionStore } from './sessionStore.js';

/** Lets the first screen render before axios loads. */
const ACCOUNT_SYNC_DELAY_MS = 100;

/**
 * Builds the app's stores on the `services` that the entry point hands in.
 * `start(onError)` restores the saved state and returns a function that stops all background work.
 */
export function createRuntime(services) {
  const device = createDeviceStore(services);
  const preferences = createPreferencesStore(services);
  const overlay = createOverlayStore();
  const reminders = createReminderStore(services);
  const queryCache = createQueryCache(services);
  const { apiUrl } = services;
  const onUnauthorized = ({ code }) =>
    session.endSession(code === 'account_deleted' ? code : 'unauthorized');
  const http = createLazyHttpClient({
    apiUrl,
    getToken: () => session.store.getState().token,
    onUnauthorized,
  });
  const session = createSessionStore({ services, device, http });

  /** Refreshes the account and reports the phone's language and time zone if they changed. */
  function syncAccount() {
    const user = session.store.getState().account?.user;
    const { isOnline, timeZone } = device.store.getState();
    const { language } = preferences.store.getState();
    if (!user || !isOnline) return;
    const isCurrent = user.language === language && user.timeZone === (timeZone ?? user.timeZone);
    const request = isCurrent
      ? session.refreshAccount()
      : session.updateAccount({ language, timeZone });
    // The last known account applies until a later attempt succeeds.
    request.catch(() => {});
  }

  function start(onError) {
    let accountSyncTimer;
    const unsubscribers = [
      device.start(),
      device.subscribeToResume(syncAccount),
      device.subscribeToResume(() => queryCache.refetchLinks()),
      startRealtime({ apiUrl, device, session, queryCache, onUnauthorized }),
      preferences.store.subscribe((state, previousState) => {
        if (state.language !== previousState.language) syncAccount();
      }),
      session.store.subscribe((state, previousState) => {
        if (state.status === previousState.status) return;
        overlay.resetOverlays();
        if (previousState.status === 'signedIn') queryCache.clearQueries();
        if (state.status === 'signedOut') reminders.cancelAll();
        clearTimeout(accountSyncTimer);
        accountSyncTimer = setTimeout(syncAccount, ACCOUNT_SYNC_DELAY_MS);
      }),
      () => clearTimeout(accountSyncTimer),
    ];
    preferences.restorePreferences().then(session.restoreSession).catch(onError);

    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      session.suspendSession();
    };
  }

  return { services, http, device, preferences, overlay, reminders, queryCache, session, start };
}
