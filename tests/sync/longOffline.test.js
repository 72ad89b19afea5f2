import { deleteRecord, listDates, MS_PER_DAY } from '@tsugimeshi/core';
import { expect } from 'vitest';
import {
  countFaults,
  DATE,
  dropReply,
  fetchRecords,
  forwardRequest,
  ignoreInjectedFault,
  NO_FAULTS,
  putNamedLog,
  test,
} from './support/index.js';

const DAY_COUNT = 30;
const CHANGE_COUNT = 1000;
const MAX_ATTEMPT_COUNT = 200;

async function retryTask(task) {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    if (await task().then(() => true, ignoreInjectedFault)) return;
  }
  throw new Error(`The task failed ${MAX_ATTEMPT_COUNT} times`);
}

/** Of ten changes, one is a log with a photo, one an edit, one a delete and the rest plain logs. */
async function createMutation(device, mutations, date) {
  const name = `Meal ${mutations.length}`;
  const previousMutation = mutations.at(-1);
  switch (mutations.length % 10) {
    case 0: {
      const photoKey = await device.savePhoto();
      return putNamedLog(name, { date, photoKeys: [photoKey] });
    }
    case 2:
      return { ...previousMutation, data: { ...previousMutation.data, slot: 'snack' } };
    case 4:
      return deleteRecord('mealLog', previousMutation.id);
    default:
      return putNamedLog(name, { date });
  }
}

test('1,000 changes and 100 photos of thirty offline days arrive once while a third of the replies are lost', async ({
  account,
  backend,
  clock,
  device,
  otherDevice,
}) => {
  const mutations = [];
  for (const [dayIndex, date] of listDates(DATE, DAY_COUNT).entries()) {
    while (mutations.length < (CHANGE_COUNT * (dayIndex + 1)) / DAY_COUNT) {
      mutations.push(await createMutation(device, mutations, date));
      await device.commit(mutations.at(-1));
    }
    clock.advanceTime(MS_PER_DAY);
    await device.restart();
  }

  const requestCounts = { pushChanges: 0, pullChanges: 0, uploadPhoto: 0 };
  device.interceptRequest = (request) =>
    requestCounts[request.name]++ % 3 === 0 ? dropReply(request) : forwardRequest(request);
  await Promise.all([retryTask(device.sync), retryTask(device.photoStore.uploadPendingPhotos)]);
  await otherDevice.sync();

  const records = await fetchRecords(account, 'mealLog');
  expect(countFaults(mutations, records)).toEqual(NO_FAULTS);
  expect(countFaults(mutations, await otherDevice.loadRecords('mealLog'))).toEqual(NO_FAULTS);
  expect([...device.storage.values.keys()].filter((key) => key.includes('/queue/'))).toEqual([]);

  const photoKeys = records.flatMap((record) => record.photoKeys).sort();
  const photoRows = await backend.queryRows('select photo_key from photos order by photo_key');
  expect(photoKeys).toHaveLength(100);
  expect(photoRows.map((row) => row.photo_key)).toEqual(photoKeys);
});
