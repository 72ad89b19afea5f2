import { mkdir, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { executeOnServer, getDatabaseUrl } from '../../dev/server/postgres.js';
import { createRequester } from '../../dev/server/signIn.js';
import { startDevBackend } from '../../dev/server/startDevBackend.js';
import { createTestDatabase } from './createTestDatabase.js';

/**
 * Starts a backend on a free port, with its own SMTP inbox, database and media directory; `close`
 * removes them. `{databaseUrl: other.databaseUrl}` starts a further instance on the data of `other`;
 * close that one first. Other `overrides` are those of `startDevBackend`.
 * @returns {Promise<object>} the result of `startDevBackend`, with an anonymous
 *   `request(method, path, body)`, `queryRows(sql, values)`, `listMediaPaths()` and
 *   `terminateDatabaseConnections()`, which does to every instance what a PostgreSQL restart does
 */
export async function startTestBackend(overrides = {}) {
  const ownDatabase = overrides.databaseUrl ? null : await createTestDatabase();
  const databaseUrl = overrides.databaseUrl ?? ownDatabase.url;
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const mediaDirectory = join(tmpdir(), `${databaseName}_media`);
  if (ownDatabase) await mkdir(mediaDirectory);

  async function removeOwnData() {
    if (!ownDatabase) return;
    await ownDatabase.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  try {
    const settings = { mediaDirectory, ...overrides.settings };
    const backend = await startDevBackend({ ...overrides, databaseUrl, settings });
    const { pool } = backend.dependencies.database;
    return {
      ...backend,
      request: createRequester(backend),
      queryRows: async (statement, values) => (await pool.query(statement, values)).rows,
      listMediaPaths: () => readdir(settings.mediaDirectory, { recursive: true }),
      terminateDatabaseConnections: () =>
        executeOnServer(
          getDatabaseUrl(),
          `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${databaseName}'`,
        ),
      async close() {
        await backend.close();
        await removeOwnData();
      },
    };
  } catch (error) {
    await removeOwnData();
    throw error;
  }
}
