import { compareStrings } from '../collections.js';
import { MAIN_SLOTS } from '../constants.js';
import { addDays, formatTime, listDates, parseTime } from '../dates/dates.js';
import { MINUTES_PER_DAY } from '../dates/durations.js';
import { buildDayMeals } from '../meals/dayMeals.js';

/** Four reminders a day for 14 days stay within the 64 pending notifications that iOS keeps. */
export const REMINDER_DAY_COUNT = 14;
export const MEAL_NOTICE_LEAD_MINUTES = 30;

const LOGGING_REMINDER_LAG_MINUTES = 120;
const EARLIEST_LOGGING_REMINDER_MINUTES = parseTime('20:00');

/** Returns the two reminder switches of `profile`. Until it is set, the second follows the first. */
export const getReminderSwitches = ({ remindersOn, loggingReminderOn = remindersOn }) => ({
  remindersOn,
  loggingReminderOn,
});

/** Returns the HH:mm of the logging reminder: two hours after dinner, within 20:00 to 23:59. */
export function getLoggingReminderTime({ dinner }) {
  const minutes = parseTime(dinner) + LOGGING_REMINDER_LAG_MINUTES;
  return formatTime(
    Math.min(Math.max(minutes, EARLIEST_LOGGING_REMINDER_MINUTES), MINUTES_PER_DAY - 1),
  );
}

// A photo leaves the slot's plan open for "Ate", but the user has already logged that meal.
const isAwaitingLog = ({ status, photoKeys }) =>
  (status === 'empty' || status === 'planned') && photoKeys.length === 0;

function createMealNotice(meal, mealTime) {
  const minutes = parseTime(mealTime) - MEAL_NOTICE_LEAD_MINUTES;
  return {
    type: 'meal',
    date: minutes < 0 ? addDays(meal.date, -1) : meal.date,
    time: formatTime((minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY),
    meal,
    mealTime,
  };
}

const compareWallClocks = (first, second) =>
  compareStrings(first.date, second.date) || compareStrings(first.time, second.time);

/**
 * Returns the reminders after `now` (`{date, time}`) for `REMINDER_DAY_COUNT` dates, earliest first.
 * Each is `{type, date, time}` in wall-clock time. Type `meal` precedes a main meal that is neither
 * logged nor skipped, and holds that `meal` (see `buildDayMeals`) and its `mealTime`. Type
 * `logging` ends a date that has such a meal.
 */
export function listReminders({ now, profile, mealLogs, planEntries }) {
  const { remindersOn, loggingReminderOn } = getReminderSwitches(profile);
  const { mealTimes } = profile;

  function listRemindersOfDate(date) {
    const dayMeals = buildDayMeals({ date, mealLogs, planEntries });
    const meals = MAIN_SLOTS.map((slot) => dayMeals[slot]).filter(isAwaitingLog);
    const reminders = remindersOn
      ? meals.map((meal) => createMealNotice(meal, mealTimes[meal.slot]))
      : [];
    if (loggingReminderOn && meals.length > 0) {
      reminders.push({ type: 'logging', date, time: getLoggingReminderTime(mealTimes) });
    }
    return reminders;
  }

  return listDates(now.date, REMINDER_DAY_COUNT)
    .flatMap(listRemindersOfDate)
    .filter((reminder) => compareWallClocks(reminder, now) > 0)
    .sort(compareWallClocks);
}
