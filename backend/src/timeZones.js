import { MS_PER_DAY, toOffsetWallClock } from '@tsugimeshi/core';
import { DateTime } from 'luxon';

const toZonedTime = (instant, timeZone) => DateTime.fromJSDate(instant, { zone: timeZone });

/** Returns the minutes by which `timeZone` is ahead of UTC at the Date `instant`. */
export const getUtcOffsetMinutes = (instant, timeZone) => toZonedTime(instant, timeZone).offset;

/** Returns `{date, time}` (YYYY-MM-DD and HH:mm) of the Date `instant` in `timeZone`. */
export const toZonedWallClock = (instant, timeZone) =>
  toOffsetWallClock(instant, getUtcOffsetMinutes(instant, timeZone));

/**
 * Returns the Date at which the premium day that contains `now` ends: the next midnight in
 * `timeZone`. After a change of zone it is the first midnight at least 24 hours after
 * `previousReset` (a Date or null), so that no sequence of changes adds a day.
 */
export function getNextQuotaReset(previousReset, now, timeZone) {
  if (previousReset > now) return previousReset;
  const getMidnight = (dayCount) =>
    toZonedTime(now, timeZone).plus({ days: dayCount }).startOf('day').toJSDate();
  // In an unchanged zone the day of a daylight-saving change may have 23 hours.
  const isShortened = previousReset > getMidnight(0) && getMidnight(1) - previousReset < MS_PER_DAY;
  return getMidnight(isShortened ? 2 : 1);
}
