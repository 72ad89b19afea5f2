import { compareStrings } from '../collections.js';
import { calculateExerciseKcal } from '../goal/dailyGuide.js';
import { deleteRecord, putRecord, toEpochMs } from '../records/changes.js';
import { getDatedRecordId } from '../records/recordIds.js';

/** Returns a copy of `exerciseLogs`, ordered by date and then by the time of logging. */
export const sortExerciseLogs = (exerciseLogs) =>
  [...exerciseLogs].sort(
    (first, second) =>
      compareStrings(first.date, second.date) ||
      toEpochMs(first.loggedAt) - toEpochMs(second.loggedAt),
  );

/** Returns the latest log of each exercise type, most recent first. */
export function listLatestExerciseLogs(exerciseLogs) {
  const logsByType = new Map(sortExerciseLogs(exerciseLogs).map((log) => [log.type, log]));
  return sortExerciseLogs(logsByType.values()).reverse();
}

/**
 * Returns the mutations that save `fields` (`{date, type, met, minutes}`) with the kcal used at
 * `weightKg`. An `editedLog` is replaced, or moved if its date differs.
 */
export function buildExerciseMutations({ fields, weightKg, editedLog }, { nowMs, createUuid }) {
  const isInPlace = editedLog?.date === fields.date;
  const log = {
    loggedAt: nowMs,
    ...editedLog,
    ...fields,
    id: isInPlace ? editedLog.id : getDatedRecordId(fields.date, createUuid()),
    kcal: calculateExerciseKcal({ ...fields, weightKg }),
  };
  return [
    ...(editedLog && !isInPlace ? [deleteRecord('exerciseLog', editedLog.id)] : []),
    putRecord('exerciseLog', log),
  ];
}
