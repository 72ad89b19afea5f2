import {
  addDays,
  createPlanEntry,
  DAYS_PER_WEEK,
  fromWallClock,
  getWeekday,
  hashToFraction,
  putRecord,
} from '@tsugimeshi/core';
import { generateHistory } from './generateHistory.js';

const FRIDAY = 5;
const USER_ORIGIN_PROBABILITY = 0.35;

/**
 * Returns the mutations that plan a `planProbability` share of the meals of the seven days from
 * `startDate`, and `eventNote`, if given, as Friday's dinner. The dishes are those that
 * `generateHistory` logs for the same `historyOptions` once the date has passed.
 */
export function generatePlans({ startDate, planProbability, eventNote, ...historyOptions }) {
  const mealLogs = generateHistory({
    ...historyOptions,
    today: addDays(startDate, DAYS_PER_WEEK),
    dayCount: DAYS_PER_WEEK,
  }).filter(({ type }) => type === 'mealLog');

  return mealLogs.flatMap(({ id, data: { date, slot, items } }) => {
    const random = hashToFraction(id);
    const isEvent = eventNote && slot === 'dinner' && getWeekday(date) === FRIDAY;
    if (!isEvent && random >= planProbability) return [];
    const origin = isEvent || random < USER_ORIGIN_PROBABILITY ? 'user' : 'auto';
    const entry = createPlanEntry(
      { date, slot, origin, ...(isEvent ? { eventNote } : { items }) },
      // With the seeded log's UUID, "Ate" and a later seeding make one log.
      {
        nowMs: fromWallClock(addDays(startDate, -1)).getTime(),
        createUuid: () => id.split(':')[1],
      },
    );
    return [putRecord('planEntry', entry)];
  });
}
