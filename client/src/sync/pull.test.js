import { addDays, deleteRecord, MS_PER_MINUTE } from '@tsugimeshi/core';
import { expect } from 'vitest';
import { pushMutations } from '../../../dev/server/seed/pushMutations.js';
import { createProfileChange } from '../../../tests/support/changeFixtures.js';
import { pushChanges } from '../../../tests/support/index.js';
import {
  DATE,
  dropRequest,
  fetchChanges,
  fetchRecords,
  openDevice,
  putWeight,
  test,
} from '../../../tests/sync/support/index.js';

test('the later edit wins whichever phone syncs first, and so does a delete', async ({
  clock,
  device,
  otherDevice,
}) => {
  await device.commit(putWeight(60));
  clock.advanceTime(MS_PER_MINUTE);
  await otherDevice.commit(putWeight(61));
  await otherDevice.sync();
  await device.sync();
  expect(await device.loadRecords('weightLog')).toMatchObject([{ kg: 61 }]);

  await device.commit(deleteRecord('weightLog', DATE));
  await device.sync();
  await otherDevice.sync();
  expect(await otherDevice.loadRecords('weightLog')).toEqual([]);
});

test('a weight saved while a pull is in flight survives', async ({
  account,
  clock,
  device,
  otherDevice,
}) => {
  await otherDevice.commit(putWeight(60));
  await otherDevice.sync();
  clock.advanceTime(MS_PER_MINUTE);
  await device.syncThrough(async ({ name, send }) => {
    if (name === 'pushChanges') return dropRequest();
    const page = await send();
    await device.commit(putWeight(61));
    return page;
  });
  expect(await device.loadRecords('weightLog')).toMatchObject([{ kg: 61 }]);
  await device.sync();
  expect(await fetchRecords(account, 'weightLog')).toMatchObject([{ kg: 61 }]);
});

test('a second phone has the profile when its first pull completes, and pushes nothing', async ({
  account,
  backend,
  clock,
}) => {
  const profileChange = createProfileChange();
  await pushChanges(account, profileChange);
  const device = await openDevice({ account, backend, clock });
  const states = [device.getState()];
  device.replica.store.subscribe((state) => states.push(state));
  await device.sync();
  expect(states.find((state) => state.hasCompletedFirstPull).records.profile.p).toMatchObject([
    profileChange.data,
  ]);
  expect(await fetchChanges(account)).toEqual([profileChange]);
});

test('an interrupted first pull shows progress and resumes after a restart', async ({
  account,
  backend,
  clock,
}) => {
  const weights = Array.from({ length: 1200 }, (_, index) => putWeight(60, addDays(DATE, -index)));
  await pushMutations(account, weights, clock.now());
  const device = await openDevice({ account, backend, clock });
  await device.syncThrough(({ input: since, send }) => (since === 0 ? send() : dropRequest()));
  expect(device.getState()).toMatchObject({ hasCompletedFirstPull: false, pulledCount: 1000 });

  await device.restart();
  await device.sync();
  expect(device.getState()).toMatchObject({ hasCompletedFirstPull: true, pulledCount: 200 });
  expect(await device.loadRecords('weightLog')).toHaveLength(1200);
});

test('fields and types of a later release survive an edit and a restart', async ({
  device,
  otherDevice,
}) => {
  await otherDevice.commit(putWeight(60));
  await otherDevice.sync();
  await device.syncThrough(async ({ send }) => {
    const {
      changes: [change],
      ...page
    } = await send();
    const changes = [
      { ...change, data: { ...change.data, waistCm: 70 } },
      { ...change, type: 'waterLog', data: { volumeMl: 500 } },
    ];
    return { ...page, changes };
  });
  const [{ change }] = await device.commit(putWeight(61));
  expect(change.data).toEqual({ date: DATE, kg: 61, waistCm: 70 });

  await device.sync();
  await device.restart();
  expect(await device.loadRecords('waterLog')).toEqual([{ id: DATE, volumeMl: 500 }]);
});
