import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { startInbox } from '../../../dev/server/startInbox.js';
import { createTestDatabase } from '../../support/index.js';
import { startServerProcess } from './startServerProcess.js';

/**
 * Returns what a test needs to run production servers: an SMTP `inbox`, their `workingDirectory`,
 * `createDatabase()` and `startInstance(database, environment)`. All of it ends with the test.
 */
export async function createDeployment() {
  const inbox = await startInbox();
  const workingDirectory = await mkdtemp(join(tmpdir(), 'tsugimeshi-deployment-'));
  onTestFinished(() => Promise.all([inbox.close(), rm(workingDirectory, { recursive: true })]));

  return {
    inbox,
    workingDirectory,
    async createDatabase() {
      const database = await createTestDatabase();
      onTestFinished(database.drop);
      return database;
    },
    async startInstance(database, variables) {
      const environment = { DATABASE_URL: database.url, SMTP_URL: inbox.smtpUrl, ...variables };
      const instance = await startServerProcess({ environment, workingDirectory });
      onTestFinished(instance.kill);
      return instance;
    },
  };
}
