import { DAYS_PER_WEEK, SLOTS } from '../constants.js';
import { addDays } from '../dates/dates.js';
import { findIdentifyingItem, groupItemsByDish } from '../meals/items.js';
import { MAX_ITEMS_PER_MEAL } from '../limits.js';
import { canEatPlan } from '../meals/dayMeals.js';

/** Auto-fill and From last week need logs on this many distinct dates. */
export const MIN_LOGGED_DAY_COUNT = 7;

/** Returns the number of distinct dates in `mealLogs`. */
export const countLoggedDays = (mealLogs) => new Set(mealLogs.map((log) => log.date)).size;

function listRepeatableItems(meal, isAvoided) {
  // What was eaten at an event belongs to the event.
  if (meal.plan?.eventNote) return [];
  const isPlanUsed = meal.loggedItems.length === 0 && canEatPlan(meal);
  const items = isPlanUsed ? meal.plan.items : meal.loggedItems;
  const allowedItems = groupItemsByDish(items).flatMap((dish) =>
    isAvoided(dish) ? [] : dish.items,
  );
  // The rice and soup of an avoided main dish are not a meal.
  const hasMainDish = allowedItems.includes(findIdentifyingItem(items));
  return hasMainDish ? allowedItems.slice(0, MAX_ITEMS_PER_MEAL) : [];
}

/**
 * Returns a proposal (`{date, slot, items}`) for each writable meal of `days`: what was eaten seven
 * days earlier in `previousDays`, else what was planned, without events and avoided dishes.
 */
export const repeatLastWeek = ({ days, previousDays, isWritable, isAvoided }) =>
  days.flatMap((dayMeals) => {
    const { date } = dayMeals.dinner;
    const sourceDate = addDays(date, -DAYS_PER_WEEK);
    const sourceMeals = previousDays.find(({ dinner }) => dinner.date === sourceDate);
    return SLOTS.filter((slot) => sourceMeals && isWritable(dayMeals[slot]))
      .map((slot) => ({ date, slot, items: listRepeatableItems(sourceMeals[slot], isAvoided) }))
      .filter(({ items }) => items.length > 0);
  });
