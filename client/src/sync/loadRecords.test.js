import { addDays, deleteRecord, listDates } from '@tsugimeshi/core';
import { expect } from 'vitest';
import { pushMutations } from '../../../dev/server/seed/pushMutations.js';
import { signIn } from '../../../tests/support/index.js';
import {
  DATE,
  openDevice,
  putNamedLog,
  putWeight,
  test,
} from '../../../tests/sync/support/index.js';

/** Returns a weight and a log for each of the last `dayCount` days. */
const createHistory = (dayCount) =>
  listDates(addDays(DATE, -dayCount), dayCount).flatMap((date) => [
    putWeight(60, date),
    putNamedLog('Ramen', { date }),
  ]);

test('opening the diary and logging a meal move the same bytes after one year and after ten', async ({
  account,
  backend,
  clock,
}) => {
  async function measureTraffic(dayCount) {
    const device = await openDevice({ account, backend, clock });
    await device.commit(...createHistory(dayCount));
    await device.syncThrough(() => ({
      rejected: [],
      changes: [],
      cursor: 0,
      serverTime: clock.now(),
    }));
    device.storage.readCounters();
    await device.restart();
    await device.commit(putNamedLog('Udon'));
    await device.waitForSave();
    return device.storage.readCounters();
  }
  expect(await measureTraffic(3650)).toEqual({ ...(await measureTraffic(365)), writeCount: 2 });
});

test('a pull whose pages each span every month accesses each shard once', async ({
  account,
  backend,
  clock,
  device,
}) => {
  const dates = listDates('2026-01-01', 365);
  const logs = Array.from({ length: 2500 }, (_, index) =>
    putNamedLog('Ramen', { date: dates[index % 365] }),
  );
  await pushMutations(account, logs, clock.now());
  device.storage.readCounters();
  await device.sync();
  expect(device.storage.readCounters()).toMatchObject({ readCount: 0, writeCount: 12 + 1 });

  // Six months are in memory. The others are read once for the push and once for the pull.
  await device.restart(await signIn(backend, { email: account.user.email }));
  device.storage.readCounters();
  await device.sync();
  expect(device.storage.readCounters()).toMatchObject({ readCount: 2 * 6, writeCount: 1 });
});

test('a date range reads only its months, once', async ({ device }) => {
  await device.commit(...createHistory(120));
  await device.sync();
  await device.restart();
  device.storage.readCounters();
  const query = { from: '2026-10-31', to: '2026-11-01' };
  await device.loadRecords('weightLog', query);
  expect(await device.loadRecords('weightLog', query)).toMatchObject([
    { id: query.from },
    { id: query.to },
  ]);
  expect(device.storage.readCounters().readCount).toBe(2);
});

test('monthCount skips months that hold only tombstones or later dates', async ({ device }) => {
  const dates = ['2026-08-01', '2026-09-01', '2027-01-20'];
  await device.commit(
    ...dates.map((date) => putWeight(60, date)),
    deleteRecord('weightLog', '2026-11-01'),
  );
  await device.sync();
  await device.restart();
  expect(await device.loadRecords('weightLog', { to: DATE, monthCount: 1 })).toMatchObject([
    { id: '2026-09-01' },
  ]);
});
