import { randomUUID } from 'node:crypto';
import { eatPlan, MS_PER_HOUR, toRecord } from '@tsugimeshi/core';
import { describe, expect } from 'vitest';
import { loadMeal } from '../../client/src/store/mealQueries.js';
import { createPlanChange, createProfileChange } from '../support/changeFixtures.js';
import { pushChanges } from '../support/index.js';
import {
  countFaults,
  DATE,
  fetchRecords,
  ignoreInjectedFault,
  NO_FAULTS,
  NOW_MS,
  putNamedLog,
  putWeight,
  test,
  toMutation,
} from './support/index.js';

const loadDinner = (device) => loadMeal(device.replica, { date: DATE, slot: 'dinner' });
const planDinner = (account) =>
  pushChanges(account, createPlanChange({ date: DATE, logUuid: randomUUID() }));

async function createAteMutations(device) {
  const { mealTimes } = createProfileChange().data;
  return eatPlan(await loadDinner(device), { nowMs: NOW_MS, mealTimes, createUuid: randomUUID });
}

test('"Ate" on two offline phones makes one log', async ({ account, device, otherDevice }) => {
  const devices = [device, otherDevice];
  await planDinner(account);
  for (const phone of devices) await phone.sync();
  for (const phone of devices) await phone.commit(...(await createAteMutations(phone)));
  for (const phone of devices) await phone.sync();
  expect(await fetchRecords(account, 'mealLog')).toHaveLength(1);
});

describe('the app is killed', () => {
  // The queue entry, the log's shard, the plan's shard, the cursor and the entry's removal.
  const LOG_WRITE_COUNT = 5;

  test.for([0, 1, 2, 3, 4, LOG_WRITE_COUNT])(
    'after %i storage writes of a log',
    async (writeCount, { account, device }) => {
      await planDinner(account);
      await device.sync();
      const [log, plan] = await createAteMutations(device);
      const confirmedLogs = [];
      device.app.remainingWriteCount = writeCount;
      await device
        .commit(log, plan)
        .then(() => confirmedLogs.push(log))
        .then(device.sync)
        .catch(ignoreInjectedFault);
      expect(device.app.isKilled).toBe(writeCount < LOG_WRITE_COUNT);

      await device.restart();
      expect(await loadDinner(device)).toMatchObject({
        logs: confirmedLogs.map(toRecord),
        plan: { state: writeCount === 0 ? 'planned' : 'eaten' },
      });
      await device.sync();
      expect(countFaults(confirmedLogs, await fetchRecords(account, 'mealLog'))).toEqual(NO_FAULTS);
    },
  );
});

describe('storage is full', () => {
  test('a commit is refused and changes nothing', async ({ account, device }) => {
    const log = putNamedLog('Ramen');
    device.storage.isFull = () => true;
    await expect(device.commit(putNamedLog('Ramen'))).rejects.toThrow('disk is full');
    expect(await device.loadRecords('mealLog')).toEqual([]);

    device.storage.isFull = () => false;
    await device.commit(log);
    await device.sync();
    expect(countFaults([log], await fetchRecords(account, 'mealLog'))).toEqual(NO_FAULTS);
  });

  test('the whole queue reaches the server, and stays until its shards are stored', async ({
    account,
    device,
  }) => {
    const logs = Array.from({ length: 501 }, (_, index) => putNamedLog(`Meal ${index}`));
    device.storage.isFull = (key) => !key.includes('/queue/');
    await device.commit(...logs);
    device.storage.isFull = () => true;
    await expect(device.sync()).rejects.toThrow('disk is full');
    expect(countFaults(logs, await fetchRecords(account, 'mealLog'))).toEqual(NO_FAULTS);
    await device.restart();
    expect(countFaults(logs, await device.loadRecords('mealLog'))).toEqual(NO_FAULTS);
  });

  test('an edit after a restamp replaces the stored future stamp on restart', async ({
    device,
  }) => {
    device.clockSkewMs = MS_PER_HOUR;
    await device.commit(putWeight(60));
    await device.waitForSave();
    device.storage.isFull = (key) => key.includes('/shard/');
    await expect(device.sync()).rejects.toThrow('disk is full');
    await device.commit(putWeight(61));
    await device.restart();
    expect(await device.loadRecords('weightLog')).toMatchObject([{ kg: 61 }]);
  });
});

describe('an unreadable value', () => {
  const SHARD_KEY = 'shard/mealLog/2027-01';
  const corruptValue = (device, key, value = '[{"type":') =>
    device.storage.values.set(device.getStorageKey(key), value);

  test.for([['[{"type":'], ['{}'], [null]])(
    'a shard that reads %j is recovered from the queue and the server',
    async ([value], { device }) => {
      const logs = [
        putNamedLog('Synced'),
        putNamedLog('Other month', { date: '2026-12-31' }),
        putNamedLog('Queued'),
      ];
      await device.commit(logs[0], logs[1]);
      await device.sync();
      await device.commit(logs[2]);
      await device.waitForSave();
      corruptValue(device, SHARD_KEY, value);
      device.storage.isFull = () => true;
      await device.restart();
      expect(await device.loadRecords('mealLog')).toEqual(logs.slice(1).map(toRecord));

      device.storage.isFull = () => false;
      await device.sync();
      await device.restart();
      expect(countFaults(logs, await device.loadRecords('mealLog'))).toEqual(NO_FAULTS);
    },
  );

  test.for([1, 2, 3, 4, 5])(
    "a shard's recovery survives a kill after %i storage writes",
    async (writeCount, { device }) => {
      const logs = [putNamedLog('Synced'), putNamedLog('Queued')];
      await device.commit(logs[0]);
      await device.sync();
      corruptValue(device, SHARD_KEY);
      await device.restart();
      device.app.remainingWriteCount = writeCount;
      await device.commit(logs[1]);
      await expect(device.sync()).rejects.toThrow('app killed');
      await device.restart();
      await device.sync();
      expect(countFaults(logs, await device.loadRecords('mealLog'))).toEqual(NO_FAULTS);
    },
  );

  test('the profile is pulled again before onboarding can start', async ({ device }) => {
    await device.commit(toMutation(createProfileChange()));
    await device.sync();
    corruptValue(device, 'shard/profile/p');
    await device.restart();
    expect(device.getState().hasCompletedFirstPull).toBe(false);
    await device.sync();
    expect(await device.loadRecords('profile')).toHaveLength(1);
  });

  test.for(['queue/1', 'metadata', 'rejectedChanges'])(
    'under %s loses no unsynced log',
    async (key, { account, device }) => {
      const log = putNamedLog('Ramen');
      await device.commit(log);
      await device.waitForSave();
      corruptValue(device, key);
      await device.restart();
      await device.sync();
      expect(countFaults([log], await fetchRecords(account, 'mealLog'))).toEqual(NO_FAULTS);
    },
  );

  test('a later format version is refused and left intact', async ({ device }) => {
    corruptValue(device, 'metadata', '{"formatVersion":2}');
    const expectedValues = new Map(device.storage.values);
    await expect(device.restart()).rejects.toMatchObject({ code: 'unsupported_format' });
    expect(device.storage.values).toEqual(expectedValues);
  });
});
