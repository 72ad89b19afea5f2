import { onTestFinished } from 'vitest';
import { startInbox } from '../../dev/server/startInbox.js';
import { createTemporaryDirectory } from './createTemporaryDirectory.js';
import { createTestDatabase } from './createTestDatabase.js';
import { startServerProcess } from './startServerProcess.js';

/**
 * Returns what a test needs to run production servers: an SMTP `inbox`, their `workingDirectory`,
 * `createDatabase()` and `startInstance(database, variables, mainPath)`, which adds `inbox` to the
 * result of `startServerProcess`. All of it ends with the test.
 */
export async function createDeployment() {
  const inbox = await startInbox();
  onTestFinished(inbox.close);
  const workingDirectory = await createTemporaryDirectory();

  return {
    inbox,
    workingDirectory,
    async createDatabase() {
      const database = await createTestDatabase();
      onTestFinished(database.drop);
      return database;
    },
    async startInstance(database, variables, mainPath) {
      const environment = { DATABASE_URL: database.url, SMTP_URL: inbox.smtpUrl, ...variables };
      const instance = await startServerProcess({ environment, workingDirectory, mainPath });
      onTestFinished(instance.kill);
      return { ...instance, inbox };
    },
  };
}
