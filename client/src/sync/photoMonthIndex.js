import { getMonth } from '@tsugimeshi/core';

const KEY_PREFIX = 'photoMonth/';

/**
 * Opens the index of the months in which a meal log has had a photo, so that Album reads only those
 * shards. Each month is a storage key, and stays after its last photo is removed.
 * @param {string[]} options.keys The keys of `userStorage`.
 */
export function openPhotoMonthIndex({ userStorage, keys }) {
  const unsavedMonths = new Set();
  let months = keys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length))
    .sort();

  return {
    /** Returns the months in ascending order. */
    listMonths: () => months,

    addChanges(changes) {
      for (const { type, id, data } of changes) {
        if (type !== 'mealLog' || !data?.photoKeys?.length) continue;
        const month = getMonth(id);
        if (months.includes(month)) continue;
        months = [...months, month].sort();
        unsavedMonths.add(month);
      }
    },

    async save() {
      for (const month of unsavedMonths) {
        await userStorage.write(KEY_PREFIX + month, true);
        unsavedMonths.delete(month);
      }
    },
  };
}
