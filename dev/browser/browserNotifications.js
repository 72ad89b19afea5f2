import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'dev/notifications';
const INITIAL_STATE = { permission: 'undetermined', scheduled: [], response: null };

/**
 * Stands in for expo-notifications, which cannot schedule in a browser. `systemStore` is the state
 * that a phone's system would hold, and outlives a reload in localStorage: `permission`, the
 * `scheduled` notifications, earliest first, and a `response` that the app has not yet received.
 */
export function createBrowserNotifications() {
  const systemStore = createStore(
    () => JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? INITIAL_STATE,
  );
  const { getState, setState } = systemStore;
  systemStore.subscribe((state, previousState) => {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(getState()));
    // On a phone the permission changes outside the app, which then returns to the foreground.
    if (state.permission !== previousState.permission) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  const listOthers = (id) => getState().scheduled.filter((other) => other.id !== id);

  return {
    systemStore,
    getPermission: async () => getState().permission,
    async requestPermission() {
      if (getState().permission === 'undetermined') setState({ permission: 'granted' });
      return getState().permission;
    },
    async openSystemSettings() {
      const isAllowed = window.confirm('System settings: allow notifications from Tsugimeshi?');
      setState({ permission: isAllowed ? 'granted' : 'denied' });
    },
    configure: async () => {},
    listScheduledIds: async () => getState().scheduled.map(({ id }) => id),
    async schedule(notification) {
      const scheduled = [...listOthers(notification.id), notification];
      scheduled.sort((first, second) => first.triggerAtMs - second.triggerAtMs);
      setState({ scheduled });
    },
    cancel: async (id) => setState({ scheduled: listOthers(id) }),
    cancelAll: async () => setState({ scheduled: [] }),
    subscribeToResponses(listener) {
      function deliverResponse() {
        const { response } = getState();
        if (!response) return;
        setState({ response: null });
        listener(response);
      }
      deliverResponse();
      return systemStore.subscribe(deliverResponse);
    },
  };
}
