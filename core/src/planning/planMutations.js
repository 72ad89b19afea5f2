// `context` is `{nowMs, mealTimes, createUuid}`, as in meals/mealMutations.js.
import { toWallClock } from '../dates/dates.js';
import { isSlotPast } from '../dates/slotTimes.js';
import { MAX_ITEMS_PER_MEAL } from '../limits.js';
import { createPlanEntry, planMeal } from '../meals/mealMutations.js';
import { deleteRecord, putRecord } from '../records/changes.js';

const GENERATED_ORIGINS = ['auto', 'lastWeek', 'ai'];

const isReplaceable = ({ origin, state }) =>
  GENERATED_ORIGINS.includes(origin) && state !== 'eaten';

/**
 * Returns whether a plan of `origin` may be written to `meal` at `now` (`{date, time}`). The slot
 * must be neither past nor logged. `auto` and `lastWeek` need it empty; `ai` also replaces
 * generated entries that are not eaten.
 */
export const canWriteGeneratedPlan = (meal, { origin, now, mealTimes }) =>
  !isSlotPast(meal, now, mealTimes) &&
  meal.logs.length === 0 &&
  meal.planEntries.every((entry) => origin === 'ai' && isReplaceable(entry));

/**
 * Returns the mutations that store `proposals` (`{date, slot, items}`) as entries of `origin`.
 * A proposal is dropped unless its meal is in `days` and passes `canWriteGeneratedPlan`.
 */
export function writeGeneratedPlan({ days, proposals, origin }, context) {
  const conditions = { origin, now: toWallClock(context.nowMs), mealTimes: context.mealTimes };
  return proposals.flatMap(({ date, slot, items }) => {
    const meal = days.find((dayMeals) => dayMeals[slot].date === date)?.[slot];
    if (!meal || !canWriteGeneratedPlan(meal, conditions)) return [];
    const entry = createPlanEntry({ date, slot, origin, items }, context);
    const replacedEntries = meal.planEntries.filter(({ id }) => id !== entry.id);
    return [
      ...replacedEntries.map(({ id }) => deleteRecord('planEntry', id)),
      putRecord('planEntry', entry),
    ];
  });
}

/**
 * Returns the mutations that make `items` and `eventNote` the user's plan for each of
 * `targetMeals`. A target keeps its own dishes or note if the source has none.
 */
export function copyToPlans({ items, eventNote }, targetMeals, context) {
  const fields = {
    items: items.length > 0 ? items.slice(0, MAX_ITEMS_PER_MEAL) : undefined,
    eventNote: eventNote || undefined,
  };
  return targetMeals.flatMap((meal) =>
    fields.items ? planMeal(meal, fields, context) : planEvent(meal, eventNote, context),
  );
}

/**
 * Returns the mutations that set the `eventNote` of `meal`; an empty one removes it. An event
 * replaces generated dishes, and joins those that the user chose.
 */
export function planEvent(meal, eventNote, context) {
  const items = eventNote && GENERATED_ORIGINS.includes(meal.plan?.origin) ? [] : undefined;
  return planMeal(meal, { items, eventNote }, context);
}
