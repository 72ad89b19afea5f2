import { toRecord } from '@tsugimeshi/core';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { insertClients, insertMealLogs } from '../../../tests/support/bulkRows.js';
import {
  createBodyPhotoChange,
  createLargeMealLogChange,
  createMealLogChange,
  createPlanChange,
  createProfileChange,
  createTombstone,
  createWeightChange,
} from '../../../tests/support/changeFixtures.js';
import { uploadPhoto } from '../../../tests/support/imageFixtures.js';
import {
  linkAccounts,
  pushChanges,
  signIn,
  startTestBackend,
} from '../../../tests/support/index.js';

let backend, dieter, pro, link;
beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  [dieter, pro] = await Promise.all([
    signIn(backend, { displayName: 'Hana', timeZone: 'Asia/Tokyo' }),
    signIn(backend, { role: 'pro', timeZone: 'America/Los_Angeles' }),
  ]);
  link = await linkAccounts(dieter, pro);
});
afterAll(() => backend.close());

const readClient = async (path) =>
  (await pro.request('GET', `/clients/${dieter.user.id}/${path}`)).body;
const listClients = async () => (await pro.request('GET', '/clients')).body.clients;
const getPhotoStatus = async (photoKey) => (await pro.request('GET', `/media/${photoKey}`)).status;

test('a professional in Los Angeles gets the dates and times of a client in Tokyo', async () => {
  const logs = ['2025-01-06', '2025-01-07', '2025-01-08', '2025-01-09', '2025-01-07'].map((date) =>
    createMealLogChange({ date, localTime: '07:30', eatenAt: Date.parse(`${date}T07:30+09:00`) }),
  );
  const plan = createPlanChange();
  await pushChanges(dieter, ...logs, plan, createTombstone(logs[4]));
  expect(await readClient('logs?from=2025-01-07&to=2025-01-08')).toEqual({
    logs: logs.slice(1, 3).map(toRecord),
    previousDate: '2025-01-06',
  });
  expect(await readClient('logs?from=2026-01-01')).toEqual({
    logs: [],
    previousDate: '2025-01-09',
  });
  expect((await readClient('logs')).previousDate).toBeNull();
  expect(await readClient('plans')).toEqual({ plans: [toRecord(plan)] });
});

test('weights are absolute even with Hide weight on, and come with the start and target', async () => {
  const weight = createWeightChange();
  await pushChanges(
    dieter,
    weight,
    createProfileChange({ hideWeight: true, startWeightKg: 64, targetWeightKg: 58 }),
  );
  expect(await readClient('weights')).toEqual({
    weights: [toRecord(weight)],
    startWeightKg: 64,
    targetWeightKg: 58,
    units: 'metric',
  });
});

test('the time of the last record ignores body photos', async () => {
  const log = createMealLogChange();
  await pushChanges(dieter, log, {
    ...createBodyPhotoChange(crypto.randomUUID()),
    updatedAt: Date.now(),
  });
  expect(await listClients()).toEqual([
    {
      id: dieter.user.id,
      displayName: 'Hana',
      label: null,
      linkId: link.id,
      linkedAt: link.createdAt,
      lastRecordAt: new Date(log.updatedAt).toISOString(),
      utcOffsetMinutes: 540,
    },
  ]);
});

test('a meal photo is shared only while a live log names it', async () => {
  const photoKey = await uploadPhoto(dieter);
  const log = createMealLogChange({ photoKeys: [photoKey] });
  expect(await getPhotoStatus(photoKey)).toBe(404);
  await pushChanges(dieter, log);
  expect(await getPhotoStatus(photoKey)).toBe(200);
  await pushChanges(dieter, createTombstone(log));
  expect(await getPhotoStatus(photoKey)).toBe(404);
});

test("naming a body, dish or unrelated user's photo in a meal log does not share it", async () => {
  const photoKeys = [
    await uploadPhoto(dieter, { purpose: 'meal' }),
    await uploadPhoto(dieter, { purpose: 'body' }),
    await uploadPhoto(dieter, { purpose: 'dish' }),
    await uploadPhoto(await signIn(backend)),
  ];
  await pushChanges(
    dieter,
    createBodyPhotoChange(photoKeys[0]),
    createMealLogChange({ photoKeys }),
  );
  expect(await Promise.all(photoKeys.map(getPhotoStatus))).toEqual([404, 404, 404, 404]);
});

test('a range holds at most 10,000 records', async () => {
  await backend.queryRows(
    `insert into records (user_id, type, id, date, updated_at, device_id, data, revision)
     select $1, 'weightLog', date '1990-01-01' + day, date '1990-01-01' + day, 2, 'a', '{}', day
     from generate_series(0, 10000) as day`,
    [dieter.user.id],
  );
  expect((await readClient('weights?from=1990-01-02')).weights).toHaveLength(10_000);
  expect((await readClient('weights')).error.code).toBe('range_too_large');
});

test('a range holds at most 8 MiB', async () => {
  // 25 logs of 327 kB are just under the limit.
  const change = createLargeMealLogChange({ date: '2025-01-01' });
  await insertMealLogs(backend, dieter, { change, recordCount: 26, recordsPerDay: 1 });
  expect((await readClient('logs?from=2025-01-02')).logs).toHaveLength(25);
  expect((await readClient('logs')).error).toEqual({
    code: 'range_too_large',
    message: expect.stringContaining('8388608 bytes'),
  });
});

test('the list of 500 clients takes as many queries as the list of five', async () => {
  async function measureClientList() {
    const querySpy = vi.spyOn(backend.dependencies.database.pool, 'query');
    const clientCount = (await listClients()).length;
    // The Socket.IO adapter's heartbeats pass a string; Drizzle passes an object.
    const queryCount = querySpy.mock.calls.filter(([query]) => query.text).length;
    querySpy.mockRestore();
    return { clientCount, queryCount };
  }
  await insertClients(backend, pro, 4);
  expect(await measureClientList()).toEqual({ clientCount: 5, queryCount: 2 });
  await insertClients(backend, pro, 495);
  expect(await measureClientList()).toEqual({ clientCount: 500, queryCount: 2 });
});
