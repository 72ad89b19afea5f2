import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createPlanEntry, DEFAULT_MEAL_TIMES, getDatedRecordId, putRecord } from '@tsugimeshi/core';
import { TODAY, toInstant } from '../../browser/openAppPage.js';

/** Resolves to the live records of `type` that the server holds for `account`. */
export async function fetchRecords(account, type) {
  const records = [];
  for (let page = { cursor: 0, hasMore: true }; page.hasMore;) {
    page = (await account.request('GET', `/sync?since=${page.cursor}`)).body;
    const changes = page.changes.filter((change) => change.type === type && !change.isDeleted);
    records.push(...changes.map(({ id, data }) => ({ ...data, id })));
  }
  return records;
}

/** Returns a polling `expect` on the result of `fetchRecords`. */
export const expectRecords = (account, type) => expect.poll(() => fetchRecords(account, type));

/** Returns the mutation that logs `items` in `slot` of `date`. */
export const putMealLog = ({ date = TODAY, slot, ...fields }) =>
  putRecord('mealLog', {
    id: getDatedRecordId(date, randomUUID()),
    date,
    slot,
    eatenAt: toInstant(date, DEFAULT_MEAL_TIMES[slot] ?? '15:00').getTime(),
    method: 'pick',
    photoKeys: [],
    items: [{ name: 'Vegetable soup', kcal: 300 }],
    ...fields,
  });

/** Returns the mutation that plans `items` or an `eventNote` in `slot` of `date`. */
export const putPlanEntry = (fields) =>
  putRecord(
    'planEntry',
    createPlanEntry(
      { date: TODAY, origin: 'user', ...fields },
      { nowMs: toInstant(TODAY, '00:00').getTime(), createUuid: randomUUID },
    ),
  );

/** Returns the mutation that creates an own dish. */
export const putOwnDish = (fields) =>
  putRecord('dish', { id: randomUUID(), source: 'user', ...fields });
