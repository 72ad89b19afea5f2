// A use is `{key, dayIndex, slot}`: one meal of the dish whose `getDishKey` is `key`.
import { countDaysBetween } from '../dates/dates.js';
import { findIdentifyingItem, getItemKey } from '../meals/items.js';
import { getMealContent } from './mealContent.js';

/** A lunch or dinner is a repeat if the same dish is at most this many days away. */
export const REPEAT_WINDOW_DAYS = 3;
export const ROTATED_SLOTS = ['lunch', 'dinner'];

/** Returns a use for each of `meals` that has a dish. `dayIndex` counts from `startDate`. */
export const listDishUses = (meals, startDate) =>
  meals.flatMap((meal) => {
    const item = findIdentifyingItem(getMealContent(meal).items);
    const dayIndex = countDaysBetween(startDate, meal.date);
    return item ? { key: getItemKey(item), dayIndex, slot: meal.slot } : [];
  });

/** Returns whether two distinct uses are lunches or dinners of one dish within the repeat window. */
export const isRepeatedUse = (first, second) =>
  first !== second &&
  first.key === second.key &&
  ROTATED_SLOTS.includes(first.slot) &&
  ROTATED_SLOTS.includes(second.slot) &&
  Math.abs(first.dayIndex - second.dayIndex) <= REPEAT_WINDOW_DAYS;
