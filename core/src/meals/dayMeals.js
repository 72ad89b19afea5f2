import { compareStrings } from '../collections.js';
import { MAIN_SLOTS, SLOTS } from '../constants.js';
import { sumKcal } from '../numbers.js';
import { toEpochMs } from '../records/changes.js';
import { getItemsCategory } from './items.js';

const ORIGIN_PRIORITIES = { user: 2, treat: 1, auto: 0, lastWeek: 0, ai: 0 };

/** Orders meal logs from the earliest to the latest. */
export const compareMealLogs = (first, second) =>
  compareStrings(first.date, second.date) ||
  toEpochMs(first.eatenAt) - toEpochMs(second.eatenAt) ||
  compareStrings(first.id, second.id);

/**
 * Returns the one plan that a slot shows among its `planEntries`: the user's own, else the treat,
 * else the newest generated one. Returns undefined if there is none.
 */
export const selectVisiblePlan = (planEntries) =>
  [...planEntries].sort(
    (first, second) =>
      ORIGIN_PRIORITIES[second.origin] - ORIGIN_PRIORITIES[first.origin] ||
      toEpochMs(second.plannedAt) - toEpochMs(first.plannedAt) ||
      compareStrings(first.id, second.id),
  )[0];

/** Returns whether one of the `logs` of a main `slot` is a whole meal, not just a side or a drink. */
export const hasLoggedMainMeal = ({ slot, logs }) =>
  slot !== 'snack' &&
  logs.some(({ items }) => items.length > 0 && getItemsCategory(items) === 'meal');

const isDrinkLog = ({ items }) => items.length > 0 && getItemsCategory(items) === 'drink';

/**
 * Planned dishes stay open after a drink, a side or a photo, and an event after drinks. The logs
 * decide, not only `plan.state`: another phone may have planned the slot without knowing of them.
 */
function isPlanOpen({ slot, plan, logs }) {
  if (plan?.state !== 'planned') return false;
  return plan.items?.length > 0 ? !hasLoggedMainMeal({ slot, logs }) : logs.every(isDrinkLog);
}

function getMealStatus({ slot, plan, logs }) {
  if (isPlanOpen({ slot, plan, logs })) return 'planned';
  if (logs.length > 0) return 'eaten';
  return plan?.state === 'skipped' ? 'skipped' : 'empty';
}

/**
 * Returns the meal of each slot of `date`. The record arrays may cover other dates too.
 * A meal is `{date, slot, status, plan, planEntries, logs, loggedItems, photoKeys}`, where `status`
 * is `empty`, `planned`, `eaten` or `skipped` and `plan` is the visible one of `planEntries`.
 * @returns {Record<string, object>}
 */
export function buildDayMeals({ date, mealLogs, planEntries }) {
  const buildMeal = (slot) => {
    const isInSlot = (record) => record.date === date && record.slot === slot;
    const logs = mealLogs.filter(isInSlot).sort(compareMealLogs);
    const slotEntries = planEntries.filter(isInSlot);
    const plan = selectVisiblePlan(slotEntries);
    return {
      date,
      slot,
      status: getMealStatus({ slot, plan, logs }),
      plan,
      planEntries: slotEntries,
      logs,
      loggedItems: logs.flatMap((log) => log.items),
      photoKeys: logs.flatMap((log) => log.photoKeys),
    };
  };
  return Object.fromEntries(SLOTS.map((slot) => [slot, buildMeal(slot)]));
}

/** Returns whether `meal` has planned dishes that "Ate" can log. */
export const canEatPlan = (meal) => meal.status === 'planned' && meal.plan.items?.length > 0;

/** Returns the kcal logged in all slots of `dayMeals`. */
export const sumLoggedKcal = (dayMeals) =>
  sumKcal(SLOTS.flatMap((slot) => dayMeals[slot].loggedItems));

/** Returns whether breakfast, lunch and dinner of `dayMeals` each have a log. */
export const hasAllMainMeals = (dayMeals) =>
  MAIN_SLOTS.every((slot) => dayMeals[slot].logs.length > 0);

/**
 * Returns the meal that "Same as last time" copies to `slot` of `date`, as `{date, items}`, or null.
 * A main meal is all the slot's logs of the latest earlier date; a snack is the latest single log.
 */
export function findPreviousMeal(mealLogs, { date, slot }) {
  const isEarlier = (log) => (slot === 'snack' ? log.date <= date : log.date < date);
  const earlierLogs = mealLogs
    .filter((log) => log.slot === slot && log.items.length > 0 && isEarlier(log))
    .sort(compareMealLogs);
  const latestLog = earlierLogs.at(-1);
  if (!latestLog) return null;
  const logs =
    slot === 'snack' ? [latestLog] : earlierLogs.filter((log) => log.date === latestLog.date);
  return { date: latestLog.date, items: logs.flatMap((log) => log.items) };
}
