import { isDeepStrictEqual } from 'node:util';
import { compareStrings, putRecord, putWeightLog, toRecord } from '@tsugimeshi/core';
import { createMealLogChange } from '../../support/changeFixtures.js';

export const DATE = '2027-01-07';
export const NOW_MS = Date.UTC(2027, 0, 7, 12);

export const toMutation = (change) => putRecord(change.type, toRecord(change));
export const sortById = (records) =>
  records.toSorted((first, second) => compareStrings(first.id, second.id));

export const putWeight = (kg, date = DATE) => putWeightLog(date, kg);

/** Returns the mutation of a new meal log whose one item is called `name`. */
export const putNamedLog = (name, fields) =>
  toMutation(createMealLogChange({ date: DATE, items: [{ name, kcal: 500 }], ...fields }));

/** Resolves to every change, tombstones included, that the server holds for `account`. */
export async function fetchChanges(account) {
  const changes = [];
  for (let page = { cursor: 0, hasMore: true }; page.hasMore;) {
    page = (await account.request('GET', `/sync?since=${page.cursor}`)).body;
    changes.push(...page.changes);
  }
  return changes;
}

/** Resolves to the live records of `type` that the server holds for `account`. */
export const fetchRecords = async (account, type) =>
  (await fetchChanges(account))
    .filter((change) => change.type === type && !change.isDeleted)
    .map(toRecord);

/** The result of `countFaults` when every write arrived once. */
export const NO_FAULTS = { lostCount: 0, duplicateCount: 0 };

/**
 * Compares meal log `records` with the confirmed `mutations` (from `putNamedLog`, each name used
 * for one record, in commit order). A record that differs from its last mutation is a lost write,
 * and a further record of one name is a duplicate.
 */
export function countFaults(mutations, records) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const finalMutations = new Map(mutations.map((mutation) => [mutation.id, mutation]));
  const isLost = (mutation) =>
    !isDeepStrictEqual(recordsById.get(mutation.id), mutation.data && toRecord(mutation));
  return {
    lostCount: [...finalMutations.values()].filter(isLost).length,
    duplicateCount: records.length - new Set(records.map(({ items }) => items[0].name)).size,
  };
}
