import { createStore } from 'zustand/vanilla';

/** Returns the state of the dev panel. */
export const createPanelStore = () =>
  createStore(() => ({ isSignedOut: false, isOfflineSimulated: false }));

/** Wraps `services` so that the panel sees the sign-in state and can simulate a lost connection. */
export function connectPanelStore(services, panelStore) {
  const { tokenStore, subscribeToConnectivity } = services;

  function reportToken(token) {
    panelStore.setState({ isSignedOut: !token });
    return token;
  }

  return {
    ...services,
    tokenStore: {
      readToken: () => tokenStore.readToken().then(reportToken),
      writeToken: (token) => tokenStore.writeToken(reportToken(token)),
      deleteToken: () => tokenStore.deleteToken().then(reportToken),
    },
    subscribeToConnectivity(listener) {
      let isConnected = true;
      const notifyListener = () =>
        listener(isConnected && !panelStore.getState().isOfflineSimulated);
      const unsubscribers = [
        panelStore.subscribe(notifyListener),
        subscribeToConnectivity((value) => {
          isConnected = value;
          notifyListener();
        }),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
