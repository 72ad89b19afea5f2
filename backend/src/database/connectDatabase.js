import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * pg's pool listens for errors on idle clients only. Without this listener a lost connection is an
 * uncaught exception on a checked-out client, and two holders never release theirs: the Socket.IO
 * adapter, and Drizzle when BEGIN fails.
 */
function releaseClientsOnError(pool) {
  const checkedOutClients = new WeakSet();
  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', (client) => {
    client.on('error', (error) => {
      if (!checkedOutClients.has(client)) return;
      client.release(error);
      // The holder may release the client too, and a second release throws.
      client.release = () => {};
    });
  });
}

/** Returns `{db, pool}`: a Drizzle database on a pool that recovers from a PostgreSQL restart. */
export function connectDatabase({ databaseUrl, databasePoolSize }, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    application_name: 'tsugimeshi',
  });
  pool.on('error', (error) => logger.warn({ error }, 'idle database connection closed'));
  releaseClientsOnError(pool);
  return { pool, db: drizzle({ client: pool, casing: 'snake_case' }) };
}
