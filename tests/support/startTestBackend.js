import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createRequester } from '../../dev/server/signIn.js';
import { startDevBackend } from '../../dev/server/startDevBackend.js';
import { createTestDatabase } from './createTestDatabase.js';

/**
 * Starts a backend on a free port, with its own SMTP inbox, database and media directory; `close`
 * removes them. `{databaseUrl: other.databaseUrl}` starts a further instance on the data of `other`;
 * close that one first. Other `overrides` are those of `startDevBackend`.
 * @returns {Promise<object>} the result of `startDevBackend`, with an anonymous
 *   `request(method, path, body)` and `queryRows(sql, values)`
 */
export async function startTestBackend(overrides = {}) {
  const ownDatabase = overrides.databaseUrl ? null : await createTestDatabase();
  const databaseUrl = overrides.databaseUrl ?? ownDatabase.url;
  const mediaDirectory = join(tmpdir(), `${new URL(databaseUrl).pathname}_media`);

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
