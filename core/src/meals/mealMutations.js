// Each function returns the mutations of one user action on a `meal` from `buildDayMeals`.
// `context` is `{nowMs, mealTimes, createUuid}`: the clock and randomness arrive as arguments.
import { fromWallClock, toWallClock } from '../dates/dates.js';
import { getCurrentSlot, isSlotPast } from '../dates/slotTimes.js';
import { deleteRecord, putRecord } from '../records/changes.js';
import { deriveUuid, getDatedRecordId, getPlanEntryId } from '../records/recordIds.js';
import { findIdentifyingItem, getItemsCategory } from './items.js';
import { isSameTarget } from './mealTargets.js';

const DEFAULT_SNACK_TIME = '15:00';

/** Returns the present time for a meal in progress, and the slot's meal time for any other. */
function getEatenTime({ date, slot }, { nowMs, mealTimes }) {
  const now = toWallClock(nowMs);
  const isInProgress =
    date === now.date &&
    (!isSlotPast({ date, slot }, now, mealTimes) || getCurrentSlot(now.time, mealTimes) === slot);
  if (isInProgress) return { eatenAt: nowMs, localTime: now.time };
  const localTime = mealTimes[slot] ?? DEFAULT_SNACK_TIME;
  return { eatenAt: fromWallClock(date, localTime).getTime(), localTime };
}

const putMealLog = ({ date, slot }, fields, context, uuid = context.createUuid()) =>
  putRecord('mealLog', {
    photoKeys: [],
    items: [],
    ...fields,
    ...getEatenTime({ date, slot }, context),
    id: getDatedRecordId(date, uuid),
    date,
    slot,
  });

const putPlanState = (plan, state) => putRecord('planEntry', { ...plan, state });

const getLogUuid = (plan) => plan.logUuid ?? deriveUuid(`log:${plan.id}`);

/** Closes the open plan of a main slot when `items` are another meal. */
function closeReplacedPlan({ slot, plan }, items) {
  const isReplaced =
    slot !== 'snack' &&
    plan?.state === 'planned' &&
    items.length > 0 &&
    getItemsCategory(items) === 'meal';
  if (!isReplaced) return [];
  // A meal logged at a planned event is that event, not a replacement for it.
  return [putPlanState(plan, plan.items?.length > 0 ? 'skipped' : 'eaten')];
}

/** Deletes `logs` of `meal`, and reopens the plan that they had closed. */
function deleteLogs({ date, plan, logs: mealLogs }, logs) {
  const isPlanReopened =
    (plan?.items?.length > 0 || plan?.eventNote) &&
    plan.state !== 'planned' &&
    (logs.length === mealLogs.length ||
      logs.some((log) => log.id === getDatedRecordId(date, getLogUuid(plan))));
  return [
    ...logs.map((log) => deleteRecord('mealLog', log.id)),
    ...(isPlanReopened ? [putPlanState(plan, 'planned')] : []),
  ];
}

/**
 * Returns a plan entry record in state `planned`. Choosing the dishes fixes the id of the future
 * log, so "Ate" on two phones creates one log.
 */
export function createPlanEntry({ date, slot, origin, items = [], eventNote }, context) {
  const identifyingItem = findIdentifyingItem(items);
  return {
    id: getPlanEntryId({ date, slot, origin }),
    date,
    slot,
    origin,
    state: 'planned',
    dishId: identifyingItem?.parentDish?.id ?? identifyingItem?.dishId ?? null,
    eventNote: eventNote || null,
    items,
    logUuid: context.createUuid(),
    plannedAt: context.nowMs,
  };
}

/** Removes every plan entry of `meal`, so that no hidden generated entry takes over. */
export const clearPlan = (meal) =>
  meal.planEntries.map((entry) => deleteRecord('planEntry', entry.id));

/**
 * Saves the user's own plan for `meal`. An omitted `items` or `eventNote` keeps the value of the
 * open plan; with neither left, the slot is cleared.
 */
export function planMeal(meal, fields, context) {
  const openPlan = meal.plan?.state === 'planned' ? meal.plan : {};
  const { items = openPlan.items ?? [], eventNote = openPlan.eventNote } = fields;
  if (items.length === 0 && !eventNote) return clearPlan(meal);
  const { date, slot } = meal;
  const entry = createPlanEntry({ date, slot, origin: 'user', items, eventNote }, context);
  const logUuid = openPlan.logUuid ?? entry.logUuid;
  return [putRecord('planEntry', { ...openPlan, ...entry, logUuid })];
}

/** Logs the planned items of `meal` and marks its plan eaten. */
export const eatPlan = (meal, context) => [
  putMealLog(meal, { method: 'plan', items: meal.plan.items }, context, getLogUuid(meal.plan)),
  putPlanState(meal.plan, 'eaten'),
];

/** Adds a log with `fields` (`method`, `items`, `photoKeys`) to `meal`. */
export const logMeal = (meal, fields, context) => [
  putMealLog(meal, fields, context),
  ...closeReplacedPlan(meal, fields.items ?? []),
];

/** Adds `photoKeys` to the latest log of `meal`, or to a new log without items. */
export function addMealPhotos(meal, photoKeys, context) {
  const log = meal.logs.at(-1);
  return log
    ? updateMealLog(meal, log, { photoKeys: [...log.photoKeys, ...photoKeys] })
    : logMeal(meal, { method: 'photo', photoKeys }, context);
}

/** Replaces `fields` of `log`. A log left without items and photos is deleted. */
export function updateMealLog(meal, log, fields) {
  const updatedLog = { ...log, ...fields };
  return updatedLog.items.length > 0 || updatedLog.photoKeys.length > 0
    ? [putRecord('mealLog', updatedLog)]
    : deleteLogs(meal, [log]);
}

/** Deletes every log of `meal`. */
export const deleteMealLogs = (meal) => deleteLogs(meal, meal.logs);

/** Marks `meal` skipped, as the user's own entry so that no generated plan reopens it. */
export function skipMeal({ date, slot, plan }, context) {
  const entry = createPlanEntry({ ...plan, date, slot, origin: 'user' }, context);
  return [putPlanState({ ...plan, ...entry }, 'skipped')];
}

/** Reverts `skipMeal`. */
export const unskipMeal = ({ plan }) => [
  plan.items?.length > 0 || plan.eventNote
    ? putPlanState(plan, 'planned')
    : deleteRecord('planEntry', plan.id),
];

/** Moves the plan of `meal` to `targetMeal`. A drink or side that is logged in `meal` stays. */
export function movePlan(meal, targetMeal, context) {
  if (!meal.plan || isSameTarget(meal, targetMeal)) return [];
  const { items = [], eventNote } = meal.plan;
  const fields = { items, eventNote: eventNote || undefined };
  return [...clearPlan(meal), ...planMeal(targetMeal, fields, context)];
}

/**
 * Moves the logs of `meal` to `targetMeal`, or its plan if nothing is logged. Ids hold the date, so
 * a move deletes each record and creates another.
 */
export function moveMeal(meal, targetMeal, context) {
  if (meal.logs.length === 0) return movePlan(meal, targetMeal, context);
  if (isSameTarget(meal, targetMeal)) return [];
  const sourceMutations =
    meal.plan?.state === 'eaten'
      ? [...meal.logs.map((log) => deleteRecord('mealLog', log.id)), ...clearPlan(meal)]
      : deleteMealLogs(meal);
  return [
    ...sourceMutations,
    ...meal.logs.map((log) => putMealLog(targetMeal, log, context)),
    ...closeReplacedPlan(targetMeal, meal.loggedItems),
  ];
}
