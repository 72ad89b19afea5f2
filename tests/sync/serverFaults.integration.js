import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createWeightChange } from '../support/changeFixtures.js';
import { createDeployment } from '../support/createDeployment.js';
import { createRequester, signIn } from '../support/index.js';
import { countFaults, fetchRecords, NO_FAULTS, openDevice, putNamedLog } from './support/index.js';

const ACCOUNT_COUNT = 100;
const DEVICES_PER_ACCOUNT = 2;
const DISCONNECTION_COUNT = 12;
const DISCONNECTIONS_PER_KILL = 4;
const PUSH_COUNT_BETWEEN_FAULTS = 150;
const POOL_SIZE = 10;
const SYNC_INTERVAL_MS = 100;
const POLL_OPTIONS = { timeout: 60_000, interval: 10 };

/** Returns queries on the server instances' connections to `database`, and to no other. */
async function connectMonitor(database) {
  const client = new pg.Client(database.url);
  await client.connect();
  onTestFinished(() => client.end());
  const source = `pg_stat_activity where datname = current_database() and application_name = 'tsugimeshi'`;

  async function countConnections(condition) {
    await client.query('select pg_stat_clear_snapshot()');
    return (await client.query(`select from ${source} and ${condition}`)).rowCount;
  }

  return {
    countConnections,
    countBlockedPushes: () => countConnections(`wait_event_type = 'Lock'`),
    terminateConnections: async () =>
      (await client.query(`select pg_terminate_backend(pid) from ${source}`)).rowCount,

    /** Runs `task` while every push waits inside its SQL statement. */
    async runWithPushesBlocked(task) {
      await client.query('begin; lock table records in share mode');
      await task().finally(() => client.query('rollback'));
    },
  };
}

/** Logs a meal and syncs, repeatedly, while `load.isRunning`. */
async function generateLoad(device, mutations, load) {
  device.interceptRequest = async ({ name, send }) => {
    const reply = await send();
    if (name === 'pushChanges') load.pushCount += 1;
    return reply;
  };
  while (load.isRunning) {
    mutations.push(putNamedLog(`Meal ${mutations.length}`));
    await device.commit(mutations.at(-1));
    await device.sync().catch((error) => load.errors.push(error));
    await delay(SYNC_INTERVAL_MS);
  }
}

/** A leaked pool client would lower the number of pushes that reach PostgreSQL at once. */
async function expectFullPool(monitor, instance, { token }) {
  const pushWeight = () =>
    createRequester(instance, token)('POST', '/sync', { changes: [createWeightChange()] });
  let replyPromises;
  await monitor.runWithPushesBlocked(async () => {
    replyPromises = Array.from({ length: POOL_SIZE }, pushWeight);
    // The Socket.IO adapter holds one client for LISTEN.
    await expect.poll(monitor.countBlockedPushes, POLL_OPTIONS).toBe(POOL_SIZE - 1);
  });
  expect(await Promise.all(replyPromises)).toMatchObject(Array(POOL_SIZE).fill({ status: 200 }));
}

test('200 devices lose nothing while one of two instances is killed mid-push and database connections are terminated', async () => {
  const deployment = await createDeployment();
  const database = await deployment.createDatabase();
  const startInstance = () => deployment.startInstance(database, { DATABASE_POOL_SIZE: POOL_SIZE });
  const instances = await Promise.all([startInstance(), startInstance()]);
  const monitor = await connectMonitor(database);
  let requestCount = 0;
  const backend = {
    inbox: deployment.inbox,
    get url() {
      return instances[requestCount++ % instances.length].url;
    },
  };

  const users = [];
  while (users.length < ACCOUNT_COUNT) {
    const account = await signIn(backend);
    const devicePromises = Array.from({ length: DEVICES_PER_ACCOUNT }, () =>
      openDevice({ account, backend }),
    );
    users.push({ account, devices: await Promise.all(devicePromises), mutations: [] });
  }

  const load = { isRunning: true, pushCount: 0, errors: [] };
  const loadPromises = users.flatMap(({ devices, mutations }) =>
    devices.map((device) => generateLoad(device, mutations, load)),
  );
  function waitForPushes() {
    const minPushCount = load.pushCount + PUSH_COUNT_BETWEEN_FAULTS;
    return vi.waitUntil(() => load.pushCount >= minPushCount, POLL_OPTIONS);
  }

  try {
    for (let index = 0; index < DISCONNECTION_COUNT; index += 1) {
      await waitForPushes();
      if (index % DISCONNECTIONS_PER_KILL === 0) {
        await monitor.runWithPushesBlocked(async () => {
          // More blocked pushes than one pool holds: both instances are inside a push.
          await expect.poll(monitor.countBlockedPushes, POLL_OPTIONS).toBeGreaterThan(POOL_SIZE);
          expect(instances[0].isRunning()).toBe(true);
          await instances[0].kill();
        });
        instances[0] = await startInstance();
        await waitForPushes();
      }
      expect(await monitor.terminateConnections()).toBeGreaterThan(0);
    }
    await waitForPushes();
  } finally {
    load.isRunning = false;
    await Promise.all(loadPromises);
  }

  expect(instances.map((instance) => instance.isRunning())).toEqual([true, true]);
  // A 401 would sign the phone out, and a 500 is an error that the server did not expect.
  expect(new Set(load.errors.map(({ code, status }) => status ?? code))).toEqual(
    new Set(['network', 503]),
  );

  for (const { account, devices, mutations } of users) {
    for (const device of [...devices, ...devices]) await device.sync();
    expect(countFaults(mutations, await fetchRecords(account, 'mealLog'))).toEqual(NO_FAULTS);
    for (const device of devices) {
      expect(countFaults(mutations, await device.loadRecords('mealLog'))).toEqual(NO_FAULTS);
    }
  }

  await expect
    .poll(() => monitor.countConnections(`query ilike 'listen%'`), POLL_OPTIONS)
    .toBe(instances.length);
  for (const instance of instances) await expectFullPool(monitor, instance, users[0].account);
  expect(await monitor.countConnections(`state like 'idle in transaction%'`)).toBe(0);
  expect(await monitor.countConnections('true')).toBeLessThanOrEqual(instances.length * POOL_SIZE);
});
