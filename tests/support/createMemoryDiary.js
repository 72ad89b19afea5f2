import {
  buildDayMeals,
  compareVersions,
  listDates,
  toRecord,
  validateChange,
} from '@tsugimeshi/core';
import { createMutationContext } from './createMutationContext.js';

/**
 * Returns one device's records in memory, for tests of core's mutation functions. `applyMutations` throws
 * for a mutation that the server would reject, and `mergeFrom` resolves conflicts as sync does.
 */
export function createMemoryDiary({ date, time = '06:00', deviceId = 'device' }) {
  const changes = new Map();
  const context = createMutationContext(date, time);

  const listRecords = (type) =>
    [...changes.values()]
      .filter((change) => change.type === type && !change.isDeleted)
      .map(toRecord);
  const getDayMeals = (mealDate) =>
    buildDayMeals({
      date: mealDate,
      mealLogs: listRecords('mealLog'),
      planEntries: listRecords('planEntry'),
    });

  return {
    changes,
    context,
    listRecords,
    getMeal: (mealDate, slot) => getDayMeals(mealDate)[slot],
    listDays: (startDate, dayCount = 7) => listDates(startDate, dayCount).map(getDayMeals),

    applyMutations(mutations) {
      for (const { isDefault, ...mutation } of mutations) {
        const key = `${mutation.type}/${mutation.id}`;
        if (isDefault && changes.has(key)) continue;
        const updatedAt = isDefault
          ? 1
          : Math.max(context.nowMs, (changes.get(key)?.updatedAt ?? 0) + 1);
        const { change, error } = validateChange(
          { ...mutation, updatedAt, deviceId },
          context.nowMs,
        );
        if (error) throw new Error(`Invalid mutation of ${key}: ${error.message}`);
        changes.set(key, change);
      }
    },

    mergeFrom(otherDiary) {
      for (const [key, change] of otherDiary.changes) {
        if (!changes.has(key) || compareVersions(change, changes.get(key)) > 0) {
          changes.set(key, change);
        }
      }
    },
  };
}
