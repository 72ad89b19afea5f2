import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  createExerciseChange,
  createLargeMealLogChange,
  createMealLogChange,
  createPlanChange,
  createProfileChange,
  createTombstone,
  createWeightChange,
} from '../../../tests/support/changeFixtures.js';
import { createFakeClock, signIn, startTestBackend } from '../../../tests/support/index.js';

const clock = createFakeClock();
let backend;
let sharedDevice;
beforeAll(async () => {
  backend = await startTestBackend({ clock });
  sharedDevice = await createDevice();
});
afterAll(() => backend.close());

async function createDevice() {
  const { request } = await signIn(backend);
  return {
    pushChanges: async (...changes) => (await request('POST', '/sync', { changes })).body,
    pullChanges: async (since = 0) => (await request('GET', `/sync?since=${since}`)).body,
  };
}

const createMealLogs = (length) => Array.from({ length }, () => createMealLogChange());
const createItemChange = (item) =>
  createMealLogChange({ items: [{ name: 'Rice', kcal: 200, ...item }] });

test('a pull returns what was pushed, once, to that user only', async () => {
  const device = await createDevice();
  const changes = [createProfileChange(), createItemChange({ name: '<b>=1+1</b> 50% %{name} 🍜' })];
  const serverTime = clock.now();
  expect(await device.pushChanges(...changes)).toEqual({
    rejected: [],
    missingPhotoKeys: [],
    serverTime,
  });
  expect(await device.pullChanges()).toEqual({ changes, cursor: 2, hasMore: false, serverTime });
  expect(await device.pullChanges(2)).toMatchObject({ changes: [], cursor: 2 });
  expect((await (await createDevice()).pullChanges()).changes).toEqual([]);
});

test('a push that is repeated after a lost reply makes no duplicate', async () => {
  const device = await createDevice();
  const change = createMealLogChange();
  await device.pushChanges(change);
  const { cursor } = await device.pullChanges();
  expect((await device.pushChanges(change)).rejected).toEqual([]);
  expect((await device.pullChanges(cursor)).changes).toEqual([]);
  expect((await device.pullChanges()).changes).toEqual([change]);
});

test('the last write wins by updatedAt, then deviceId, in one batch or several', async () => {
  const versions = [
    { ...createWeightChange({ kg: 60 }), updatedAt: 20, deviceId: 'Z' },
    { ...createWeightChange({ kg: 61 }), updatedAt: 20, deviceId: 'a' },
    { ...createWeightChange({ kg: 62 }), updatedAt: 20, deviceId: 'B' },
    { ...createWeightChange({ kg: 63 }), updatedAt: 19, deviceId: 'z' },
  ];
  const [first, second] = await Promise.all([createDevice(), createDevice()]);
  await first.pushChanges(...versions);
  for (const version of versions) await second.pushChanges(version);
  expect((await first.pullChanges()).changes).toEqual([versions[1]]);
  expect((await second.pullChanges()).changes).toEqual([versions[1]]);
});

test('a tombstone has no data and wins over the older version', async () => {
  const device = await createDevice();
  const change = createMealLogChange();
  for (const version of [change, createTombstone(change), change])
    await device.pushChanges(version);
  expect((await device.pullChanges()).changes).toStrictEqual([createTombstone(change)]);
});

test('changes that PostgreSQL cannot store are rejected without failing the batch', async () => {
  const device = await createDevice();
  const validChange = createWeightChange();
  const invalidCases = [
    [createItemChange({ name: 'a\0b' }), 'invalid_data'],
    [createItemChange({ name: 'a\ud800' }), 'invalid_data'],
    [createWeightChange({ date: '0000-01-01' }), 'invalid_data'],
    [createTombstone(createWeightChange({ date: '2025-02-30' })), 'invalid_id'],
    [{ ...createPlanChange(), updatedAt: 1e30 }, 'invalid_change'],
    [{ ...createPlanChange(), type: 'constructor' }, 'unknown_type'],
    [createProfileChange({ targetWeightKg: 45 }), 'below_minimum_weight'],
  ];
  const { rejected } = await device.pushChanges(
    ...invalidCases.map(([change]) => change),
    null,
    validChange,
  );
  expect(rejected).toEqual([
    ...invalidCases.map(([{ type, id }, code]) => ({ type, id, code })),
    { type: null, id: null, code: 'invalid_change' },
  ]);
  expect((await device.pullChanges()).changes).toEqual([validChange]);
});

test.each([
  ['name length', 200, 201, (length) => createItemChange({ name: '🍜'.repeat(length) })],
  ['note length', 1000, 1001, (length) => createPlanChange({ eventNote: 'a'.repeat(length) })],
  [
    'item count',
    100,
    101,
    (length) => createMealLogChange({ items: Array(length).fill({ name: 'Egg', kcal: 80 }) }),
  ],
  ['item kcal', 10_000, 10_001, (kcal) => createItemChange({ kcal })],
  ['item kcal', 0, -1, (kcal) => createItemChange({ kcal })],
  ['height', 100, 99.9, (heightCm) => createProfileChange({ heightCm, goal: 'keep' })],
  ['height', 250, 250.1, (heightCm) => createProfileChange({ heightCm, goal: 'keep' })],
  ['weight', 25, 24.99, (kg) => createWeightChange({ kg })],
  ['weight', 400, 400.01, (kg) => createWeightChange({ kg })],
  ['exercise minutes', 1, 0, (minutes) => createExerciseChange({ minutes })],
  ['exercise minutes', 1440, 1441, (minutes) => createExerciseChange({ minutes })],
  [
    'clock skew',
    300_000,
    300_001,
    (skewMs) => ({ ...createPlanChange(), updatedAt: clock.now() + skewMs }),
  ],
])('%s: %d is stored and %d is rejected', async (_, validValue, invalidValue, createChange) => {
  expect((await sharedDevice.pushChanges(createChange(validValue))).rejected).toEqual([]);
  expect((await sharedDevice.pushChanges(createChange(invalidValue))).rejected).toHaveLength(1);
});

test('a push holds 500 changes and a pull page 1,000', async () => {
  const device = await createDevice();
  expect((await device.pushChanges(...createMealLogs(501))).error).toEqual({
    code: 'too_many_changes',
    message: expect.stringContaining('500'),
  });
  await device.pushChanges(...createMealLogs(500));
  await device.pushChanges(...createMealLogs(500));
  expect((await device.pullChanges()).hasMore).toBe(false);

  const lastChange = createWeightChange();
  await device.pushChanges(lastChange);
  const page = await device.pullChanges();
  expect([page.changes.length, page.hasMore]).toEqual([1000, true]);
  expect(await device.pullChanges(page.cursor)).toMatchObject({
    changes: [lastChange],
    hasMore: false,
  });
});

test('a pull page holds 1 MiB of data, and the next page continues after it', async () => {
  const device = await createDevice();
  // Three logs of 327 kB are just under the limit.
  const changes = [
    ...Array.from({ length: 4 }, () => createLargeMealLogChange()),
    createPlanChange(),
  ];
  await device.pushChanges(...changes);
  const firstPage = await device.pullChanges();
  expect(firstPage).toMatchObject({ changes: changes.slice(0, 3), hasMore: true });
  expect(await device.pullChanges(firstPage.cursor)).toMatchObject({
    changes: changes.slice(3),
    hasMore: false,
  });
});

test('a reader misses no record of eight concurrent writers', async () => {
  const device = await createDevice();
  let activeWriterCount = 8;
  const writers = Array.from({ length: activeWriterCount }, async () => {
    try {
      for (const change of createMealLogs(25)) await device.pushChanges(change);
    } finally {
      activeWriterCount -= 1;
    }
  });
  const pulledIds = [];
  for (let cursor = 0, isLastPull = false; !isLastPull;) {
    isLastPull = activeWriterCount === 0;
    const page = await device.pullChanges(cursor);
    pulledIds.push(...page.changes.map(({ id }) => id));
    cursor = page.cursor;
  }
  await Promise.all(writers);
  expect([pulledIds.length, new Set(pulledIds).size]).toEqual([200, 200]);
});

test.each(['-1', '1.5', 'abc', '1e30'])('since=%s is refused', async (since) => {
  expect((await sharedDevice.pullChanges(since)).error.code).toBe('invalid_request');
});
