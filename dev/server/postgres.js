import dotenv from 'dotenv';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/tsugimeshi_dev';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

const SETUP_HINT = `Set DATABASE_URL (in the environment or in .env) to a running PostgreSQL server whose user may
create databases. The default is ${DEFAULT_DATABASE_URL},
which this command makes work:

  Debian:    sudo service postgresql start && sudo -u postgres psql -c "ALTER USER postgres PASSWORD 'postgres'"
  Homebrew:  brew services start postgresql@17 && sleep 5 && "$(brew --prefix postgresql@17)/bin/createuser" -s postgres`;

/** Returns `DATABASE_URL` from the environment or `.env`, else the default for development. */
export function getDatabaseUrl() {
  const { parsed } = dotenv.config({ quiet: true, processEnv: {} });
  return process.env.DATABASE_URL || parsed?.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns `databaseUrl` with `databaseName` as its database. */
export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Returns a connected client, or null if the database does not exist. */
async function connectClient(connectionString) {
  try {
    const client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (error) {
    if (error.code === UNKNOWN_DATABASE_SQLSTATE) return null;
    throw new Error(
      `Cannot connect to PostgreSQL: ${error.message || error.code}\n\n${SETUP_HINT}`,
    );
  }
}

/**
 * Runs `statement` on the server of `databaseUrl`, whose database need not exist.
 * @throws {Error} with the setup hint if the server is unreachable or refuses the login.
 */
export async function executeOnServer(databaseUrl, statement) {
  const client =
    (await connectClient(databaseUrl)) ??
    (await connectClient(replaceDatabaseName(databaseUrl, 'postgres')));
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database of `databaseUrl` unless it exists. Throws as `executeOnServer` does. */
export async function ensureDatabase(databaseUrl) {
  const client = await connectClient(databaseUrl);
  if (client) return client.end();
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await executeOnServer(
    databaseUrl,
    `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
  );
}
