import { openSocket } from '../services/api/openSocket.js';
import { pullToCursor } from '../sync/pullToCursor.js';

/** Lets the screen paint before socket.io-client loads. */
const CONNECT_DELAY_MS = 1000;

/**
 * Keeps a socket open while the user is signed in, online and in the foreground. Its events make
 * the diary pull and `queryCache` refetch. Returns a function that stops it.
 */
export function startRealtime({ apiUrl, device, session, queryCache, onUnauthorized }) {
  let activeToken = null;
  let connectTimer;
  let closeSocket;
  const getDiary = () => session.store.getState().diary;

  const listeners = {
    // The server does not replay the events that a closed socket missed.
    onConnect() {
      getDiary()?.syncScheduler.runNow();
      queryCache.refetchLinks();
    },
    onSyncChanged: ({ cursor }) => getDiary() && pullToCursor(getDiary(), cursor),
    onLinkChanged: ({ clientId }) => queryCache.refetchClient(clientId),
    onUnauthorized,
  };

  function setActiveToken(token) {
    if (token === activeToken) return;
    activeToken = token;
    clearTimeout(connectTimer);
    closeSocket?.();
    closeSocket = undefined;
    if (!token) return;
    connectTimer = setTimeout(() => {
      closeSocket = openSocket({ apiUrl, token, ...listeners });
    }, CONNECT_DELAY_MS);
  }

  function updateConnection() {
    const { status, token } = session.store.getState();
    const { isOnline, appState } = device.store.getState();
    setActiveToken(status === 'signedIn' && isOnline && appState !== 'background' ? token : null);
  }

  const unsubscribers = [session, device].map(({ store }) => store.subscribe(updateConnection));
  updateConnection();
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    setActiveToken(null);
  };
}
