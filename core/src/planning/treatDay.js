// `state` is `{treatDay, planEntries, mealLogs}`: the treat day record, if any, and the records
// from today on. `context` is `{nowMs, mealTimes, createUuid}`.
import { DAYS_PER_WEEK } from '../constants.js';
import { addDays, getWeekday, toWallClock } from '../dates/dates.js';
import { isSlotPast } from '../dates/slotTimes.js';
import { createPlanEntry } from '../meals/mealMutations.js';
import { isSameTarget } from '../meals/mealTargets.js';
import { deleteRecord, putDefaultRecord, putRecord } from '../records/changes.js';
import { deriveUuid, getPlanEntryId } from '../records/recordIds.js';

export const TREAT_WEEK_COUNT = 8;
export const DEFAULT_TREAT_SLOT = 'dinner';

/** Returns `{date, slot}` of the next eight occurrences of a treat day that are not past at `now`. */
export function listTreatTargets({ weekday, slot = DEFAULT_TREAT_SLOT }, now, mealTimes) {
  const offsetDays = (weekday - getWeekday(now.date) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: TREAT_WEEK_COUNT + 1 }, (_, weekIndex) => ({
    date: addDays(now.date, offsetDays + weekIndex * DAYS_PER_WEEK),
    slot,
  }))
    .filter((target) => !isSlotPast(target, now, mealTimes))
    .slice(0, TREAT_WEEK_COUNT);
}

const getOccurrenceId = ({ date, slot }, seriesId) =>
  getPlanEntryId({ date, slot, origin: 'treat', seriesId });

/** Returns the upcoming plan entries of `treatDay`. They are identical on every device. */
const listOccurrences = (treatDay, { nowMs, mealTimes }) =>
  listTreatTargets(treatDay, toWallClock(nowMs), mealTimes).map((target) => {
    const id = getOccurrenceId(target, treatDay.seriesId);
    const entry = createPlanEntry(
      { ...target, origin: 'treat', items: treatDay.items },
      { nowMs: 0, createUuid: () => deriveUuid(`log:${id}`) },
    );
    return { ...entry, id, dishId: treatDay.dishId };
  });

/** Returns the upcoming occurrences that have neither a live entry nor a log in their slot. */
function listMissingOccurrences({ treatDay, planEntries, mealLogs }, context) {
  if (!treatDay?.items?.length) return [];
  return listOccurrences(treatDay, context).filter(
    (occurrence) =>
      !planEntries.some(({ id }) => id === occurrence.id) &&
      !mealLogs.some((log) => isSameTarget(log, occurrence)),
  );
}

const listUntouchedEntries = (planEntries, { nowMs, mealTimes }) =>
  planEntries.filter(
    (entry) =>
      entry.origin === 'treat' &&
      entry.state === 'planned' &&
      !isSlotPast(entry, toWallClock(nowMs), mealTimes),
  );

const deleteEntry = ({ id }) => deleteRecord('planEntry', id);

/**
 * Returns the mutations that keep the treat day planned eight weeks ahead. Occurrences are default
 * records, so a cleared one stays cleared. Untouched occurrences of an earlier series, which
 * another phone added while offline, are deleted.
 */
export function extendTreatDay(state, context) {
  const isFromOtherSeries = (entry) =>
    entry.id !== getOccurrenceId(entry) &&
    entry.id !== getOccurrenceId(entry, state.treatDay?.seriesId);
  return [
    ...listUntouchedEntries(state.planEntries, context).filter(isFromOtherSeries).map(deleteEntry),
    ...listMissingOccurrences(state, context).map((entry) => putDefaultRecord('planEntry', entry)),
  ];
}

/**
 * Returns the mutations that set the treat day to `fields` (`{dishId, items, weekday, slot}`) and
 * replace its untouched future occurrences. A slot that the user cleared stays cleared.
 */
export function saveTreatDay(state, fields, context) {
  const treatDay = { ...state.treatDay, ...fields, id: 'treatDay', seriesId: context.createUuid() };
  const clearedOccurrences = listMissingOccurrences(state, context);
  const toMutation = (entry) =>
    clearedOccurrences.some((cleared) => isSameTarget(cleared, entry))
      ? deleteEntry(entry)
      : putDefaultRecord('planEntry', entry);
  return [
    putRecord('treatDay', treatDay),
    ...listUntouchedEntries(state.planEntries, context).map(deleteEntry),
    ...listMissingOccurrences({ ...state, treatDay }, context).map(toMutation),
  ];
}

/** Returns the mutations that delete the treat day and its untouched future occurrences. */
export const deleteTreatDay = ({ planEntries }, context) => [
  deleteRecord('treatDay', 'treatDay'),
  ...listUntouchedEntries(planEntries, context).map(deleteEntry),
];
