import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { FAKE_RECEIPTS } from '../../dev/fakeReceipts.js';
import { requestAi } from '../../tests/support/aiRequests.js';
import { createWeightChange } from '../../tests/support/changeFixtures.js';
import { createDeployment } from '../../tests/support/createDeployment.js';
import { createTemporaryDirectory } from '../../tests/support/createTemporaryDirectory.js';
import { formatOutcome } from '../../tests/support/formatOutcome.js';
import { createImage, uploadPhoto } from '../../tests/support/imageFixtures.js';
import {
  createTestDatabase,
  linkAccounts,
  pushChanges,
  signIn,
  startTestBackend,
} from '../../tests/support/index.js';
import { startServerProcess } from '../../tests/support/startServerProcess.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { parseSettings } from './settings.js';

const MAIN_PATH = fileURLToPath(new URL('./main.js', import.meta.url));
const REVOKE_SCRIPT_PATH = fileURLToPath(new URL('../scripts/revokeAllAccess.js', import.meta.url));

const runScript = (path, options) => promisify(execFile)(process.execPath, [path], options);

/** Starts the production entry with its settings in a .env file. */
async function startProductionServer() {
  const { inbox, workingDirectory, createDatabase } = await createDeployment();
  const variables = [
    `DATABASE_URL=${(await createDatabase()).url}`,
    `SMTP_URL=${inbox.smtpUrl}`,
    'CORS_ORIGINS=https://app.example.com',
  ];
  await writeFile(join(workingDirectory, '.env'), variables.join('\n'));
  const server = await startServerProcess({ workingDirectory });
  onTestFinished(server.kill);
  return { ...server, inbox };
}

test('the production entry refuses to start without DATABASE_URL and SMTP_URL', async () => {
  await expect(
    runScript(MAIN_PATH, { cwd: await createTemporaryDirectory(), env: {} }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/DATABASE_URL: required.*SMTP_URL: required/s),
  });
});

test('an incomplete S3 configuration is refused', () => {
  const environment = {
    DATABASE_URL: 'postgres://host/name',
    SMTP_URL: 'smtp://host',
    S3_BUCKET: 'photos',
  };
  expect(() => parseSettings(environment)).toThrow('S3_ACCESS_KEY_ID: required');
});

test('the production entry reads .env, serves the API and finishes a request after SIGTERM', async () => {
  const server = await startProductionServer();
  const account = await signIn(server);
  await pushChanges(account, createWeightChange());
  expect((await account.request('GET', '/sync')).body.changes).toHaveLength(1);
  expect((await account.request('GET', '/dev/mail')).status).toBe(404);
  const { headers } = await account.request('GET', `/media/${await uploadPhoto(account)}`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-type': 'image/jpeg',
    'x-content-type-options': 'nosniff',
  });

  for (const [origin, isAllowed] of [
    ['https://app.example.com', true],
    ['https://other.example.com', false],
  ]) {
    const response = await fetch(`${server.url}/sync`, { headers: { origin } });
    expect([response.status, response.headers.has('access-control-allow-origin')]).toEqual([
      401,
      isAllowed,
    ]);
  }

  server.inbox.addMessageListener(() => server.sendSignal('SIGTERM'));
  expect((await account.request('POST', '/auth/code', { email: 'late@example.com' })).status).toBe(
    204,
  );
  expect(await server.exitPromise).toEqual([0, null]);
});

test("the production entry refuses the fake's receipts and reads no sample photo", async () => {
  const account = await signIn(await startProductionServer());
  for (const receipt of Object.values(FAKE_RECEIPTS)) {
    const reply = await account.request('POST', '/entitlement', { receipt, premium: true });
    expect(formatOutcome(reply)).toBe('422 invalid_receipt');
  }
  const images = [await createImage().jpeg().toBuffer()];
  for (const feature of ['photo', 'fridge']) {
    expect(formatOutcome(await requestAi(account, feature, { images }))).toBe(
      '409 ai_not_configured',
    );
  }
  expect((await account.request('GET', '/account')).body).toMatchObject({
    entitlement: { premium: false },
    aiUsage: { used: 0 },
    canReadPhotos: false,
  });
});

test('instances that start together all migrate', async () => {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  const results = await Promise.allSettled([1, 2, 3].map(() => migrateDatabase(database.url)));
  expect(results.map(({ status }) => status)).toEqual(Array(3).fill('fulfilled'));
});

test('the restore script revokes every session and link and keeps the records', async () => {
  const backend = await startTestBackend();
  onTestFinished(() => backend.close());
  const [dieter, pro] = await Promise.all([signIn(backend), signIn(backend, { role: 'pro' })]);
  await linkAccounts(dieter, pro);
  await pushChanges(dieter, createWeightChange());

  await runScript(REVOKE_SCRIPT_PATH, { env: { DATABASE_URL: backend.databaseUrl } });
  expect((await dieter.request('GET', '/sync')).body.error.code).toBe('unauthorized');
  const { request } = await signIn(backend, { email: dieter.user.email });
  expect((await request('GET', '/links')).body.links).toEqual([]);
  expect((await request('GET', '/sync')).body.changes).toHaveLength(1);
});
