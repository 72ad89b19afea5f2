import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { countAiUses, requestAi } from '../../../tests/support/aiRequests.js';
import { createMealLogChange, createWeightChange } from '../../../tests/support/changeFixtures.js';
import { formatOutcome } from '../../../tests/support/formatOutcome.js';
import { createPhotoForm, uploadPhoto } from '../../../tests/support/imageFixtures.js';
import { createRequester, signIn, startTestBackend } from '../../../tests/support/index.js';
import { startAdditionalInstance } from '../../../tests/support/startAdditionalInstance.js';
import { createLogger } from './createLogger.js';

const FAULTS = [
  ['resets connections', (socket) => socket.resetAndDestroy()],
  ['never answers', (socket) => socket.resume()],
];

let backend, account;
beforeAll(async () => {
  backend = await startTestBackend({ settings: { logLevel: 'silent' } });
  account = await signIn(backend);
});
afterAll(() => backend.close());

const startInstance = (overrides) =>
  startAdditionalInstance(backend, { logger: backend.dependencies.logger, ...overrides });

/** Starts a TCP server on loopback. It closes only if the backend leaves no connection open. */
async function startFaultyServer(handleConnection) {
  const server = createServer((socket) => handleConnection(socket.on('error', () => {})));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => once(server.close(), 'close'));
  return `127.0.0.1:${server.address().port}`;
}

const createFailure = (code) => ({ status: 503, body: { error: { code } } });

test.each(FAULTS)(
  'an SMTP server that %s fails only sign-in, and uses up no code',
  async (_, handleConnection) => {
    const smtpUrl = `smtp://${await startFaultyServer(handleConnection)}`;
    const instance = await startInstance({ settings: { smtpUrl, mailTimeoutMs: 100 } });
    const request = createRequester(instance, account.token);
    const { email } = account.user;
    for (let index = 0; index < 5; index += 1) {
      expect(await request('POST', '/auth/code', { email })).toMatchObject(
        createFailure('mail_unavailable'),
      );
    }
    expect((await request('GET', '/sync')).status).toBe(200);
    expect((await signIn(backend, { email })).user.id).toBe(account.user.id);
  },
);

test.each(FAULTS)(
  'an S3 server that %s fails only what needs photos',
  async (_, handleConnection) => {
    const environment = {
      S3_ENDPOINT: `http://${await startFaultyServer(handleConnection)}`,
      S3_BUCKET: 'photos',
      S3_ACCESS_KEY_ID: 'test',
      S3_SECRET_ACCESS_KEY: 'test',
      MEDIA_TIMEOUT_MS: '200',
    };
    const request = createRequester(await startInstance({ environment }), account.token);
    const responses = [
      await request('POST', '/media', await createPhotoForm()),
      await request('GET', `/media/${await uploadPhoto(account)}`),
      await request('GET', '/account/export'),
    ];
    expect(responses).toMatchObject(Array(3).fill(createFailure('media_unavailable')));
    const changes = [createMealLogChange({ photoKeys: [crypto.randomUUID()] })];
    expect((await request('POST', '/sync', { changes })).body.missingPhotoKeys).toHaveLength(1);
  },
);

test.each(FAULTS)(
  'a model server that %s fails only the AI request, which counts no use',
  async (_, handleConnection) => {
    const environment = { MODEL_BASE_URL: `http://${await startFaultyServer(handleConnection)}` };
    const dieter = await signIn(
      await startInstance({ environment, settings: { aiTimeoutMs: 1000 } }),
    );
    const reply = await requestAi(dieter, 'sentence', { text: 'a banana' });
    expect(formatOutcome(reply)).toBeOneOf(['503 ai_unavailable', '504 ai_timeout']);
    expect(await countAiUses(dieter)).toBe(0);
    const changes = [createMealLogChange()];
    await dieter.request('POST', '/sync', { changes });
    expect((await dieter.request('GET', '/sync')).body.changes).toEqual(changes);
  },
);

test('terminated database connections lose no acknowledged write and leak no client', async () => {
  const { request } = await signIn(backend);
  const acknowledgedIds = [];
  const statuses = new Set();
  let isRunning = true;
  const writers = Array.from({ length: 8 }, async () => {
    while (isRunning) {
      const change = createMealLogChange();
      const { status } = await request('POST', '/sync', { changes: [change] });
      if (status === 200) acknowledgedIds.push(change.id);
      statuses.add(status).add((await request('PATCH', '/account', { language: 'ja' })).status);
    }
  });
  for (let round = 0; round < 12; round += 1) {
    const previousCount = acknowledgedIds.length;
    await backend.terminateDatabaseConnections();
    await expect
      .poll(() => acknowledgedIds.length, { timeout: 20_000 })
      .toBeGreaterThan(previousCount + 10);
  }
  isRunning = false;
  await Promise.all(writers);

  expect([...statuses].sort()).toEqual([200, 503]);
  const storedRows = await backend.queryRows('select id from records where id = any($1)', [
    acknowledgedIds,
  ]);
  expect(storedRows).toHaveLength(acknowledgedIds.length);
  // The Socket.IO adapter holds one client for LISTEN.
  const { pool } = backend.dependencies.database;
  await expect.poll(() => pool.totalCount - pool.idleCount, { timeout: 20_000 }).toBe(1);
});

test('logs hold no token, code, email address, weight or diary text, even of failures', async () => {
  const lines = [];
  const logger = createLogger({ logLevel: 'debug' }, { write: (line) => lines.push(line) });
  const instance = await startInstance({ logger });
  const email = 'private@example.com';
  const { token, request } = await signIn(instance, { email });
  const { code: linkCode } = (await request('POST', '/links/codes')).body;
  await request('POST', '/links', { code: linkCode });
  await request('GET', `/${email}?token=${token}`);

  // PostgreSQL quotes the failing row, Drizzle the parameters, and an SMTP server the recipient.
  await backend.queryRows("alter table records add check (type <> 'weightLog')");
  const changes = [
    createWeightChange({ kg: 73.21 }),
    createMealLogChange({ items: [{ name: 'private dish', kcal: 1 }] }),
  ];
  expect((await request('POST', '/sync', { changes })).status).toBe(500);
  await backend.queryRows("alter table users add check (display_name not like '%private%')");
  await request('PATCH', '/account', { displayName: 'name\n    at private frame' });
  const sendMail = ({ to }) => Promise.reject(new Error(`550 ${to}: no such user`));
  await (
    await startInstance({ logger, mailer: { sendMail } })
  ).request('POST', '/auth/code', { email });

  const logText = lines.join('').replace(/"(time|pid)":\d+/g, '');
  expect(logText.match(/request failed/g)).toHaveLength(3);
  expect(logText).toContain('"route":"/auth/verify"');
  for (const value of [
    token,
    instance.inbox.findLatestCode(email),
    linkCode,
    email,
    '73.21',
    'private dish',
    'private frame',
  ]) {
    expect(logText).not.toContain(value);
  }
});
