import { putRecord } from '@tsugimeshi/core';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createWeightChange } from '../../../tests/support/changeFixtures.js';
import { createMemoryFileStore } from '../../../tests/support/createMemoryFileStore.js';
import { createMemoryStorage } from '../../../tests/support/createMemoryStorage.js';
import { pushChanges, signIn, startTestBackend } from '../../../tests/support/index.js';
import { createRuntime } from './runtime.js';

const WAIT_OPTIONS = { timeout: 20_000 };

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

/** Starts the app's runtime as `account`, and resolves once its socket is open and it has synced. */
async function startPhone({ token, user }, apiUrl = backend.url) {
  const session = JSON.stringify({ signInId: 'initial', account: { user } });
  const storage = createMemoryStorage([['session', session]]);
  const runtime = createRuntime({
    apiUrl,
    storage: { ...storage, multiRemove: (keys) => Promise.all(keys.map(storage.removeItem)) },
    fileStore: createMemoryFileStore(),
    tokenStore: { readToken: async () => token, deleteToken: vi.fn() },
    notifications: { cancelAll: vi.fn(async () => {}) },
    getNowMs: Date.now,
    createUuid: () => crypto.randomUUID(),
    getLanguageTags: () => ['en'],
    getTimeZone: () => 'UTC',
    subscribeToConnectivity: () => () => {},
    subscribeToAppState: () => () => {},
  });
  const phone = { ...runtime, pullCount: 0 };
  runtime.http.interceptors.request.use((config) => {
    if (config.method === 'get' && config.url === '/sync') phone.pullCount += 1;
    return config;
  });
  onTestFinished(runtime.start(expect.unreachable));

  // One pull follows the start, and one the connection.
  await vi.waitUntil(() => phone.pullCount === 2, WAIT_OPTIONS);
  const { replica, syncScheduler } = runtime.session.store.getState().diary;
  await syncScheduler.runNow();
  const listWeights = async () => (await replica.loadRecords('weightLog', {})).map(({ kg }) => kg);
  return Object.assign(phone, { replica, syncScheduler, listWeights, pullCount: 0 });
}

test('a push makes the other phone pull once, and the pushing phone not twice', async () => {
  const account = await signIn(backend);
  const [pushingPhone, otherPhone] = await Promise.all([startPhone(account), startPhone(account)]);
  const date = '2025-01-07';
  await pushingPhone.replica.commit([putRecord('weightLog', { id: date, date, kg: 60 })]);
  await pushingPhone.syncScheduler.runNow();
  await expect.poll(otherPhone.listWeights, WAIT_OPTIONS).toEqual([60]);

  // Events arrive in order, so the first one has been handled once this one has.
  await pushChanges(account, createWeightChange({ date: '2025-01-08', kg: 61 }));
  for (const phone of [pushingPhone, otherPhone]) {
    await expect.poll(phone.listWeights, WAIT_OPTIONS).toEqual([60, 61]);
    expect(phone.pullCount).toBe(2);
  }
});

test('after a server restart the phone reconnects and pulls what it missed', async () => {
  const { databaseUrl } = backend;
  const account = await signIn(backend);
  const instance = await startTestBackend({ databaseUrl });
  const phone = await startPhone(account, `${instance.url}/`);
  await instance.close();
  await pushChanges(account, createWeightChange({ kg: 61 }));

  const port = Number(new URL(instance.url).port);
  onTestFinished((await startTestBackend({ databaseUrl, port })).close);
  await expect.poll(phone.listWeights, WAIT_OPTIONS).toEqual([61]);
});

test.each([
  ['/auth/session', 'unauthorized', true],
  ['/account', 'account_deleted', false],
])('DELETE %s ends an idle session as %s', async (path, endReason, isDiaryKept) => {
  const account = await signIn(backend);
  await pushChanges(account, createWeightChange());
  const { session, services } = await startPhone(account);
  await account.request('DELETE', path);

  await vi.waitFor(() => expect(services.tokenStore.deleteToken).toHaveBeenCalled(), WAIT_OPTIONS);
  expect(session.store.getState()).toMatchObject({ status: 'signedOut', endReason });
  expect(services.notifications.cancelAll).toHaveBeenCalled();
  expect(services.storage.values.size > 0).toBe(isDiaryKept);
});

test('the socket is closed while the app is in the background', async () => {
  const account = await signIn(backend);
  const { device } = await startPhone(account);
  const listSocketIds = () =>
    backend.dependencies.repositories.sockets.listSocketIds([account.user.id]);
  device.store.setState({ appState: 'background' });
  await expect.poll(listSocketIds, WAIT_OPTIONS).toHaveLength(0);
  device.store.setState({ appState: 'active' });
  await expect.poll(listSocketIds, WAIT_OPTIONS).toHaveLength(1);
});
