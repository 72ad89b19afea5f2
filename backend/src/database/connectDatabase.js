import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 10_000;
const CLOSE_TIMEOUT_MS = 1000;
// Linux's default is two hours, during which a LISTEN connection lost in a failover gets no events.
const KEEP_ALIVE_DELAY_MS = 30_000;

function discardClient(client) {
  client.release(true);
  // The holder may release the client too, and a second release throws.
  client.release = () => {};
}

/**
 * pg's pool listens for errors on idle clients only. Without this listener a lost connection is an
 * uncaught exception on a checked-out client, and two holders never release theirs: the Socket.IO
 * adapter, and Drizzle when BEGIN fails.
 */
function releaseClientsOnError(pool, checkedOutClients) {
  pool.on('connect', (client) => {
    client.on('error', () => {
      if (checkedOutClients.has(client)) discardClient(client);
    });
  });
}

/** Returns `{db, pool, close}`: Drizzle on a pool that recovers from a PostgreSQL restart. */
export function connectDatabase({ databaseUrl, databasePoolSize }, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    application_name: 'tsugimeshi',
  });
  pool.on('error', (error) => logger.warn({ error }, 'idle database connection closed'));
  const checkedOutClients = new Set();
  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  releaseClientsOnError(pool, checkedOutClients);

  return {
    pool,
    db: drizzle({ client: pool, casing: 'snake_case' }),
    async close() {
      // The Socket.IO adapter keeps a client that it was still acquiring when it closed.
      const timer = setInterval(() => checkedOutClients.forEach(discardClient), CLOSE_TIMEOUT_MS);
      await pool.end();
      clearInterval(timer);
    },
  };
}
