import { MS_PER_MINUTE, toWallClock } from '@tsugimeshi/core';
import { createStore } from 'zustand/vanilla';

/**
 * Returns the store of what the phone reports: `{date, time, timeZone, isOnline, appState}`.
 * `start()` keeps it current, each minute and on return to the foreground, and returns a function
 * that stops that.
 */
export function createDeviceStore(services) {
  const readClock = () => ({
    ...toWallClock(services.getNowMs()),
    timeZone: services.getTimeZone(),
  });
  const store = createStore(() => ({ ...readClock(), isOnline: true, appState: 'active' }));

  function start() {
    let timer;
    function updateClock() {
      clearTimeout(timer);
      store.setState(readClock());
      timer = setTimeout(updateClock, MS_PER_MINUTE - (services.getNowMs() % MS_PER_MINUTE));
    }
    updateClock();

    const unsubscribers = [
      () => clearTimeout(timer),
      services.subscribeToConnectivity((isOnline) => store.setState({ isOnline })),
      services.subscribeToAppState((appState) => {
        updateClock();
        store.setState({ appState });
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  /** Calls `listener` when the connection or the app's focus returns. Returns the unsubscriber. */
  const subscribeToResume = (listener) =>
    store.subscribe((state, previousState) => {
      const isReconnected = state.isOnline && !previousState.isOnline;
      const isRefocused = state.appState === 'active' && previousState.appState !== 'active';
      if (isReconnected || isRefocused) listener();
    });

  return { store, start, subscribeToResume };
}
