import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { DATE, putNamedLog, test } from '../../../tests/sync/support/index.js';
import { loadEarlierPhotos } from './photoQueries.js';

test('earlier photos load a month at a time, past months without any', async ({ device }) => {
  const photoDates = [DATE, '2025-03-20', '2025-03-02', '2024-05-20'];
  await device.commit(
    ...photoDates.map((date) => putNamedLog('Ramen', { date, photoKeys: [randomUUID()] })),
    ...['2027-01-02', '2026-06-15', '2020-01-01'].map((date) => putNamedLog('Udon', { date })),
  );
  const listEarlierDates = async (date) =>
    (await loadEarlierPhotos(device.replica, date)).map((photo) => photo.date);

  expect(await listEarlierDates(DATE)).toEqual(['2025-03-20', '2025-03-02']);
  expect(await listEarlierDates('2025-03-02')).toEqual(['2024-05-20']);
  expect(await listEarlierDates('2024-05-20')).toEqual([]);
});

test('after a restart, a photo query reads no month without a photo', async ({ device }) => {
  await device.commit(
    putNamedLog('Ramen', { date: '2020-03-02', photoKeys: [randomUUID()] }),
    ...['2020-02-01', '2020-04-01'].map((date) => putNamedLog('Udon', { date })),
  );
  await device.sync();
  await device.restart();

  const mealLogs = await device.replica.loadRecords('mealLog', { isPhotoQuery: true });
  expect(mealLogs.map((log) => log.date)).toEqual(['2020-03-02']);
});
