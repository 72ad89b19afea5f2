import { MAX_JSON_BODY_BYTES, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@tsugimeshi/core';
import { describe, expect } from 'vitest';
import { createProfileChange } from '../../../tests/support/changeFixtures.js';
import { signIn } from '../../../tests/support/index.js';
import {
  countFaults,
  dropReply,
  dropRequest,
  fetchChanges,
  fetchRecords,
  NO_FAULTS,
  putNamedLog,
  putWeight,
  test,
  toMutation,
} from '../../../tests/sync/support/index.js';

const putNamedLogs = (logCount, fields) =>
  Array.from({ length: logCount }, (_, index) => putNamedLog(`Meal ${index}`, fields));

/** Syncs `device` and resolves to the changes of each push. */
async function collectBatches(device) {
  const batches = [];
  await device.syncThrough(({ name, input, send }) => {
    if (name === 'pushChanges') batches.push(input);
    return send();
  });
  return batches;
}

describe('the queue', () => {
  test('a retry after a lost reply makes no duplicate', async ({ account, device }) => {
    const log = putNamedLog('Ramen');
    await device.commit(log);
    await device.syncThrough(dropReply);
    expect(device.getState().pendingCount).toBe(1);
    await device.sync();
    await device.restart();
    expect(device.getState().pendingCount).toBe(0);
    expect(countFaults([log], await fetchRecords(account, 'mealLog'))).toEqual(NO_FAULTS);
  });

  test('a record edited during its push is pushed again', async ({ account, device }) => {
    await device.commit(putWeight(60));
    await device.syncThrough(async ({ input, send }) => {
      if (input[0]?.data.kg === 60) await device.commit(putWeight(61));
      return send();
    });
    expect(await fetchRecords(account, 'weightLog')).toMatchObject([{ kg: 61 }]);
  });

  test('a push holds at most 500 changes, in queue order', async ({ device }) => {
    const logs = putNamedLogs(501);
    await device.commit(...logs);
    const batches = await collectBatches(device);
    expect(batches.map((batch) => batch.length)).toEqual([500, 1]);
    expect(batches.flat().map(({ id }) => id)).toEqual(logs.map(({ id }) => id));
  });

  test('a push of three-byte characters stays within the body limit', async ({
    account,
    device,
  }) => {
    const items = Array(100).fill({ name: '麺'.repeat(200), kcal: 10 });
    const logs = putNamedLogs(40, { items });
    expect(Buffer.byteLength(JSON.stringify(logs))).toBeGreaterThan(MAX_JSON_BODY_BYTES);
    await device.commit(...logs);
    await device.sync();
    expect(await fetchRecords(account, 'mealLog')).toHaveLength(40);
  });
});

describe('restamping', () => {
  test('gives a change the corrected time of its action', async ({ account, clock, device }) => {
    const updatedAt = clock.now();
    device.clockSkewMs = MS_PER_DAY;
    await device.commit(putWeight(60));
    await device.commit(putWeight(61));
    clock.advanceTime(MS_PER_HOUR);
    await device.sync();
    expect(await fetchChanges(account)).toMatchObject([{ updatedAt, data: { kg: 61 } }]);
    expect(device.getState()).toMatchObject({ pendingCount: 0, rejectedChanges: [] });
  });

  test('does not overwrite a later edit of another phone', async ({
    clock,
    device,
    otherDevice,
  }) => {
    device.clockSkewMs = MS_PER_DAY;
    await device.commit(putWeight(60));
    clock.advanceTime(MS_PER_HOUR);
    await otherDevice.commit(putWeight(61));
    await otherDevice.sync();
    clock.advanceTime(MS_PER_HOUR);
    await device.sync();
    expect(await device.loadRecords('weightLog')).toMatchObject([{ kg: 61 }]);
  });

  test('outranks an earlier edit whose reply was lost', async ({ account, device }) => {
    device.clockSkewMs = 4 * MS_PER_MINUTE;
    await device.commit(putWeight(60));
    await device.syncThrough(dropReply);
    device.clockSkewMs = MS_PER_HOUR;
    await device.commit(putWeight(61));
    await device.sync();
    expect(await fetchRecords(account, 'weightLog')).toMatchObject([{ kg: 61 }]);
  });

  test('converges on a pulled record that the future stamp outranked', async ({
    device,
    otherDevice,
  }) => {
    otherDevice.clockSkewMs = 4 * MS_PER_MINUTE;
    await otherDevice.commit(putWeight(70));
    await otherDevice.sync();
    await device.syncThrough(async ({ name, send }) => {
      if (name === 'pushChanges') return dropRequest();
      device.clockSkewMs = MS_PER_HOUR;
      await device.commit(putWeight(60));
      return send();
    });
    await device.commit(putWeight(61));
    await device.sync();
    await otherDevice.sync();
    expect(await device.loadRecords('weightLog')).toEqual(
      await otherDevice.loadRecords('weightLog'),
    );
  });
});

describe('a rejected change', () => {
  const putProfile = (birthYear) => toMutation(createProfileChange({ birthYear }));

  /** Commits a profile that is adult only by the phone's clock, followed by a weight. */
  async function syncRejectedProfile(device) {
    await device.commit(putProfile(1990));
    await device.sync();
    device.clockSkewMs = 3650 * MS_PER_DAY;
    await device.commit(putProfile(2015));
    device.clockSkewMs = 0;
    await device.commit(putWeight(60));
    await device.sync();
  }

  test('is kept across a restart and blocks nothing', async ({ account, device }) => {
    await syncRejectedProfile(device);
    await device.restart();
    expect(device.getState()).toMatchObject({
      pendingCount: 0,
      rejectedChanges: [{ code: 'under_minimum_age', change: { data: { birthYear: 2015 } } }],
    });
    expect(await fetchRecords(account, 'weightLog')).toHaveLength(1);
  });

  test('is cleared by an accepted edit', async ({ account, device }) => {
    await syncRejectedProfile(device);
    await device.commit(putProfile(1991));
    await device.sync();
    expect(device.getState().rejectedChanges).toEqual([]);
    expect(await fetchRecords(account, 'profile')).toMatchObject([{ birthYear: 1991 }]);
  });

  test("is discarded for the server's version, without onboarding", async ({ device }) => {
    await syncRejectedProfile(device);
    await device.replica.discardRejectedChange(device.getState().rejectedChanges[0].change);
    await device.restart();
    expect(device.getState()).toMatchObject({ hasCompletedFirstPull: false, rejectedChanges: [] });
    await device.sync();
    expect(await device.loadRecords('profile')).toMatchObject([{ birthYear: 1990 }]);
  });
});

describe('after a new sign-in', () => {
  /** Leaves `device` with three pushes' worth of synced records and a new session. */
  async function signInWithRecords(backend, device) {
    for (const month of [10, 11, 12])
      await device.commit(...putNamedLogs(300, { date: `2026-${month}-01` }));
    await device.sync();
    await device.restart(await signIn(backend, { email: device.account.user.email }));
  }

  test('40 changes queued in an expired session all arrive', async ({
    account,
    backend,
    device,
  }) => {
    const logs = putNamedLogs(40);
    for (const log of logs) await device.commit(log);
    await account.request('DELETE', '/auth/session');
    await expect(device.sync()).rejects.toMatchObject({ status: 401 });
    await device.restart(await signIn(backend, { email: account.user.email }));
    await device.sync();
    expect(countFaults(logs, await fetchRecords(device.account, 'mealLog'))).toEqual(NO_FAULTS);
  });

  test('the push of all records resumes after a failure and runs once', async ({
    backend,
    device,
  }) => {
    await signInWithRecords(backend, device);
    let requestCount = 0;
    await device.syncThrough(({ send }) => (++requestCount === 3 ? dropRequest() : send()));
    expect(await collectBatches(device)).toHaveLength(1);
    await device.restart();
    expect(await collectBatches(device)).toHaveLength(0);
  });

  test('a closed replica sends no further request', async ({ backend, device }) => {
    await signInWithRecords(backend, device);
    let requestCount = 0;
    device.interceptRequest = async ({ send }) => {
      if (++requestCount === 2) await device.replica.close();
      return send();
    };
    await expect(device.sync()).rejects.toThrow('closed');
    expect(requestCount).toBe(2);
  });
});
