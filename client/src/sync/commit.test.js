import {
  deleteRecord,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  putDefaultRecord,
  toRecord,
} from '@tsugimeshi/core';
import { describe, expect } from 'vitest';
import {
  DATE,
  fetchRecords,
  forwardRequest,
  putNamedLog,
  putWeight,
  test,
} from '../../../tests/sync/support/index.js';

const putDefaultWeight = (kg) => putDefaultRecord('weightLog', toRecord(putWeight(kg)));

describe('commit', () => {
  test('one action is one queue entry, readable without a network', async ({ device }) => {
    await device.commit(putWeight(60), putNamedLog('Ramen'), putWeight(61));
    await device.restart();
    expect([...device.storage.values.keys()].filter((key) => key.includes('/queue/'))).toHaveLength(
      1,
    );
    expect(device.getState().pendingCount).toBe(2);
    expect(await device.loadRecords('weightLog')).toMatchObject([{ kg: 61 }]);
  });

  test('an invalid record rejects the whole action', async ({ device }) => {
    await expect(device.commit(putNamedLog('Ramen'), putWeight(625))).rejects.toMatchObject({
      code: 'invalid_record',
    });
    expect(await device.loadRecords('mealLog')).toEqual([]);
    expect(device.getState().pendingCount).toBe(0);
  });

  test('a stamp exceeds the previous one when the clock moves back', async ({ clock, device }) => {
    await device.commit(putWeight(60));
    device.clockSkewMs = -MS_PER_HOUR;
    const [{ change }] = await device.commit(putWeight(61));
    expect(change.updatedAt).toBe(clock.now() + 1);
  });

  test.for([-MS_PER_HOUR, MS_PER_HOUR])(
    'a sync corrects a clock skew of %i ms',
    async (clockSkewMs, { clock, device }) => {
      device.clockSkewMs = clockSkewMs;
      await device.sync();
      await device.restart();
      const [{ change }] = await device.commit(putWeight(60));
      expect(change.updatedAt).toBe(clock.now());
    },
  );

  test('a reply read after a suspension leaves the clock correct', async ({ clock, device }) => {
    await device.syncThrough((request) =>
      forwardRequest(request).finally(() => clock.advanceTime(MS_PER_HOUR)),
    );
    const [{ change }] = await device.commit(putWeight(60));
    expect(change.updatedAt).toBe(clock.now());
  });
});

describe('Undo', () => {
  test('reverts a synced create, edit and delete', async ({ account, device }) => {
    const deletedLog = putNamedLog('Ramen');
    await device.commit(putWeight(60), deletedLog);
    const receipt = await device.commit(
      putWeight(61),
      putNamedLog('Udon'),
      deleteRecord('mealLog', deletedLog.id),
    );
    await device.sync();
    await device.replica.revert(receipt);
    await device.sync();
    expect(await fetchRecords(account, 'weightLog')).toMatchObject([{ kg: 60 }]);
    expect(await fetchRecords(account, 'mealLog')).toEqual([toRecord(deletedLog)]);
  });

  test('reverts a change that was restamped', async ({ account, device }) => {
    device.clockSkewMs = MS_PER_HOUR;
    const receipt = await device.commit(putWeight(60));
    await device.sync();
    await device.replica.revert(receipt);
    await device.sync();
    expect(await fetchRecords(account, 'weightLog')).toEqual([]);
  });

  test('keeps a later edit of either phone', async ({ device, otherDevice }) => {
    const receipt = await device.commit(
      putWeight(60),
      putWeight(60, '2027-01-06'),
      putNamedLog('Ramen'),
    );
    await device.sync();
    await otherDevice.sync();
    await otherDevice.commit(putWeight(61));
    await otherDevice.sync();
    await device.sync();
    await device.commit(putWeight(62, '2027-01-06'));
    await device.replica.revert(receipt);
    expect(await device.loadRecords('weightLog')).toMatchObject([{ kg: 61 }, { kg: 62 }]);
    expect(await device.loadRecords('mealLog')).toEqual([]);
  });
});

describe('a default record', () => {
  test('is stamped 1 and loses to an earlier edit of another phone', async ({
    clock,
    device,
    otherDevice,
  }) => {
    await otherDevice.commit(putWeight(61));
    await otherDevice.sync();
    clock.advanceTime(MS_PER_MINUTE);
    expect(await device.commit(putDefaultWeight(60))).toMatchObject([{ change: { updatedAt: 1 } }]);
    await device.sync();
    expect(await device.loadRecords('weightLog')).toMatchObject([{ kg: 61 }]);
  });

  test('replaces neither a record of the same action nor a tombstone', async ({ device }) => {
    await device.commit(putWeight(61), putDefaultWeight(60));
    expect(await device.loadRecords('weightLog')).toMatchObject([{ kg: 61 }]);
    await device.commit(deleteRecord('weightLog', DATE));
    expect(await device.commit(putDefaultWeight(60))).toEqual([]);
  });
});
