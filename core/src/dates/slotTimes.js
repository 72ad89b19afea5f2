import { MAIN_SLOTS } from '../constants.js';
import { parseTime } from './dates.js';
import { MINUTES_PER_DAY } from './durations.js';

const CURRENT_SLOT_LEAD_MINUTES = 90;
const CURRENT_SLOT_LAG_MINUTES = 180;
const LAST_NIGHT_END_TIME = '04:00';

/**
 * Returns the slot of a meal eaten at `time` (HH:mm): the main slot from 90 minutes before its
 * meal time to three hours after it, the nearer one if two apply, and otherwise `snack`.
 */
export function getCurrentSlot(time, mealTimes) {
  const getOffset = (slot) => parseTime(time) - parseTime(mealTimes[slot]);
  const [nearestSlot = 'snack'] = MAIN_SLOTS.filter(
    (slot) =>
      getOffset(slot) >= -CURRENT_SLOT_LEAD_MINUTES && getOffset(slot) <= CURRENT_SLOT_LAG_MINUTES,
  ).sort((first, second) => Math.abs(getOffset(first)) - Math.abs(getOffset(second)));
  return nearestSlot;
}

function getClosingMinutes(slot, mealTimes) {
  const followingSlot = { breakfast: 'lunch', lunch: 'dinner' }[slot];
  return followingSlot
    ? (parseTime(mealTimes[slot]) + parseTime(mealTimes[followingSlot])) / 2
    : MINUTES_PER_DAY;
}

/**
 * Returns whether `slot` of `date` has closed at `now` (`{date, time}`). Breakfast and lunch close
 * midway to the following meal time; dinner and snack close at midnight.
 */
export function isSlotPast({ date, slot }, now, mealTimes) {
  if (date !== now.date) return date < now.date;
  return parseTime(now.time) >= getClosingMinutes(slot, mealTimes);
}

/** Returns whether a meal logged at `time` (HH:mm) may belong to the previous date. */
export const isLastNightOffered = (time) => time < LAST_NIGHT_END_TIME;

/** Returns whether breakfast is before lunch and lunch is before dinner. */
export const areMealTimesOrdered = ({ breakfast, lunch, dinner }) =>
  breakfast < lunch && lunch < dinner;
