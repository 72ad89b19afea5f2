import { createAdapter } from '@socket.io/postgres-adapter';
import { MS_PER_MINUTE } from '@tsugimeshi/core';
import PQueue from 'p-queue';
import { Server } from 'socket.io';
import { ApiError } from '../../ApiError.js';

const SOCKET_RENEWAL_INTERVAL_MS = 5 * MS_PER_MINUTE;
// A client sends nothing but its handshake.
const MAX_MESSAGE_BYTES = 4096;

const getUserRoom = (userId) => `user:${userId}`;
const getSessionRoom = (tokenHash) => `session:${tokenHash}`;

/**
 * Returns the Socket.IO service. Events reach other instances through PostgreSQL's NOTIFY.
 * `authenticateToken(token)` resolves to a session or throws an ApiError.
 */
export function createRealtime({ pool, socketRepository, authenticateToken, corsOrigins, logger }) {
  const logError = (error) => logger.warn({ error }, 'realtime query failed');
  const io = new Server({
    adapter: createAdapter(pool, { errorHandler: logError }),
    cors: { origin: corsOrigins.includes('*') ? '*' : corsOrigins },
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    serveClient: false,
  });
  // Bounded, so that a wave of disconnections leaves the pool to requests.
  const backgroundQueue = new PQueue({ concurrency: 2 });
  const runInBackground = (task) => backgroundQueue.add(async () => task()).catch(logError);

  io.use(async (socket, next) => {
    try {
      socket.data = await authenticateToken(socket.handshake.auth.token);
      await socketRepository.insertSocket(socket.id, socket.data);
      next();
    } catch (error) {
      if (error instanceof ApiError) return next(new Error(error.code));
      logError(error);
      // A client retries after a closed transport, but not after a refused handshake.
      socket.conn.close();
    }
  });

  io.on('connection', (socket) => {
    socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.tokenHash)]);
    socket.on('disconnect', () => runInBackground(() => socketRepository.deleteSocket(socket.id)));
  });

  // A socket without a row receives nothing; closing it makes its client authenticate again.
  async function renewSockets() {
    const openSockets = [...io.sockets.sockets.values()];
    if (openSockets.length === 0) return;
    const renewedIds = new Set(
      await socketRepository.renewSockets(openSockets.map(({ id }) => id)),
    );
    for (const socket of openSockets) if (!renewedIds.has(socket.id)) socket.conn.close();
  }
  const renewalTimer = setInterval(() => runInBackground(renewSockets), SOCKET_RENEWAL_INTERVAL_MS);

  function emitEvent(socketIds, eventName, payload) {
    // Socket.IO sends to every socket if the list is empty.
    if (socketIds.length === 0) return;
    // An event for this instance's own sockets needs no NOTIFY.
    const isLocal = socketIds.every((id) => io.sockets.sockets.has(id));
    (isLocal ? io.local : io).to(socketIds).emit(eventName, payload);
  }

  return {
    attachServer: (httpServer) => io.attach(httpServer),
    emitSyncChanged: (socketIds, cursor) => emitEvent(socketIds, 'sync:changed', { cursor }),
    emitLinkChanged: (socketIds, { id, clientId, proId }) =>
      emitEvent(socketIds, 'link:changed', { linkId: id, clientId, proId }),
    disconnectSession: (tokenHash) => io.in(getSessionRoom(tokenHash)).disconnectSockets(true),
    disconnectUser: (userId) => io.in(getUserRoom(userId)).disconnectSockets(true),
    async close() {
      clearInterval(renewalTimer);
      await io.close();
      await backgroundQueue.onIdle();
    },
  };
}
