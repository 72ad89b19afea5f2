import { getRecordKey } from './writeQueue.js';

const REJECTED_CHANGES_KEY = 'rejectedChanges';

/** Opens the stored list of `{change, code}` that the server refused, one for each record. */
export async function openRejectedChanges(userStorage) {
  let rejections = (await userStorage.read(REJECTED_CHANGES_KEY).catch(() => null)) ?? [];

  return {
    list: () => rejections,

    /** Removes the rejections of the records of `changes`, then adds `newRejections`. */
    async replace(changes, newRejections = []) {
      const recordKeys = new Set(changes.map(getRecordKey));
      const keptRejections = rejections.filter(
        ({ change }) => !recordKeys.has(getRecordKey(change)),
      );
      if (keptRejections.length === rejections.length && newRejections.length === 0) return;
      const updatedRejections = [...keptRejections, ...newRejections];
      await userStorage.write(REJECTED_CHANGES_KEY, updatedRejections);
      rejections = updatedRejections;
    },
  };
}
