import { randomBytes } from 'node:crypto';
import {
  ensureDatabase,
  executeOnServer,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/server/postgres.js';

/** Creates an empty database on the server that `DATABASE_URL` names. Returns `{url, name, drop}`. */
export async function createTestDatabase() {
  const serverUrl = getDatabaseUrl();
  const name = `tsugimeshi_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(serverUrl, name);
  await ensureDatabase(url);
  return {
    url,
    name,
    drop: () => executeOnServer(serverUrl, `drop database if exists ${name} with (force)`),
  };
}
