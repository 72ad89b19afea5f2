import { once } from 'node:events';
import { createAdaptorServer } from '@hono/node-server';
import { createApp } from './createApp.js';
import { connectDatabase } from './database/connectDatabase.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { authenticateToken } from './handlers/authHandlers.js';
import { startMaintenance } from './handlers/maintenance.js';
import { createRepositories } from './repositories/createRepositories.js';
import { createRealtime } from './services/realtime/createRealtime.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than the 60 s idle timeout of common proxies, so that the proxy closes a connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Stops accepting connections and closes each open one when its request has finished. */
async function drainHttpServer(httpServer) {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/**
 * Migrates the database and serves the API.
 * @param {object} options
 * @param {object} options.settings the result of `parseSettings`
 * @param {object} options.services the result of `createServices`, or replacements
 * @param {(app: object) => void} [options.extendApp] adds an entry point's own Hono routes
 * @returns {Promise<{port: number, dependencies: object, close: () => Promise<void>}>}
 */
export async function startServer({ settings, services, extendApp }) {
  await migrateDatabase(settings.databaseUrl);
  const database = connectDatabase(settings, services.logger);
  const repositories = createRepositories(database, settings);
  const realtime = createRealtime({
    pool: database.pool,
    socketRepository: repositories.sockets,
    authenticateToken: (token) => authenticateToken({ repositories }, token),
    corsOrigins: settings.corsOrigins,
    logger: services.logger,
  });
  const dependencies = { ...services, settings, database, repositories, realtime };
  const app = createApp(dependencies);
  extendApp?.(app);

  const httpServer = createAdaptorServer({
    fetch: app.fetch,
    // The cleanup resets a refused upload after 500 ms, before its sender has read the error.
    autoCleanupIncoming: false,
    serverOptions: { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
  });
  realtime.attachServer(httpServer);
  const stopMaintenance = startMaintenance(dependencies);

  async function stopServer() {
    await Promise.all([drainHttpServer(httpServer), realtime.close(), stopMaintenance()]);
    services.ai.close();
    await database.close();
  }

  try {
    await once(httpServer.listen(settings.port, settings.host), 'listening');
  } catch (error) {
    await stopServer();
    throw error;
  }

  let stopPromise;
  return {
    port: httpServer.address().port,
    dependencies,
    close: () => (stopPromise ??= stopServer()),
  };
}
