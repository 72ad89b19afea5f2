import { io } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 30_000;
const UNAUTHORIZED_CODES = ['unauthorized', 'account_deleted'];

/**
 * Connects to the server's events with `token`, and reconnects with backoff and jitter.
 * `onConnect` runs after every connection. `onUnauthorized({code})` runs if the server refuses the
 * token. Returns a function that closes the socket.
 */
export function openSocket({ apiUrl, token, ...listeners }) {
  // Socket.IO would read a path prefix in `apiUrl` as a namespace.
  const [, origin, pathPrefix] = apiUrl.match(/^(\w+:\/\/[^/]+)(.*?)\/?$/);
  const socket = io(origin, {
    path: `${pathPrefix}/socket.io`,
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });

  socket.on('connect', listeners.onConnect);
  socket.on('sync:changed', listeners.onSyncChanged);
  socket.on('link:changed', listeners.onLinkChanged);
  socket.on('disconnect', (reason) => {
    // The server disconnects a revoked session; its refusal of the next handshake names the cause.
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', ({ message: code }) => {
    if (UNAUTHORIZED_CODES.includes(code)) listeners.onUnauthorized({ code });
  });

  return () => socket.off().disconnect();
}
