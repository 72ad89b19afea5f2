// A diary date is a YYYY-MM-DD string in wall-clock time. Arithmetic runs in UTC, which has no
// daylight saving, so no result depends on the time zone of the process.
import { DATE_RANGE } from '../limits.js';
import { MS_PER_DAY, MS_PER_MINUTE } from './durations.js';

const formatUtcDate = (epochMs) => new Date(epochMs).toISOString().slice(0, 10);
const padNumber = (value, length = 2) => String(value).padStart(length, '0');

/** Returns whether `value` is an existing YYYY-MM-DD date within `DATE_RANGE`. */
export function isValidDate(value) {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  if (value < DATE_RANGE.min || value > DATE_RANGE.max) return false;
  const epochMs = Date.parse(value);
  return !Number.isNaN(epochMs) && formatUtcDate(epochMs) === value;
}

/** Returns the date `dayCount` days after `date`; `dayCount` may be negative. */
export const addDays = (date, dayCount) => formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);

/** Returns `endDate` minus `startDate` in days. */
export const countDaysBetween = (startDate, endDate) =>
  (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;

/** Returns `dayCount` consecutive dates, starting with `startDate`. */
export const listDates = (startDate, dayCount) =>
  Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));

/** Returns the weekday of `date`: 0 for Sunday to 6 for Saturday. */
export const getWeekday = (date) => new Date(date).getUTCDay();

/** Returns the YYYY-MM month of a date, or of a record id that starts with a date. */
export const getMonth = (date) => date.slice(0, 7);

/** Converts HH:mm to minutes after midnight. */
export const parseTime = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** Converts minutes after midnight (0 to 1439) to HH:mm. */
export const formatTime = (minutes) =>
  `${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;

/** Returns `{date, time}` of `instant` (a Date or epoch milliseconds) in the local time zone. */
export function toWallClock(instant) {
  const local = new Date(instant);
  const month = `${padNumber(local.getFullYear(), 4)}-${padNumber(local.getMonth() + 1)}`;
  return {
    date: `${month}-${padNumber(local.getDate())}`,
    time: formatTime(local.getHours() * 60 + local.getMinutes()),
  };
}

/** Returns `{date, time}` of `instant` (a Date, epoch milliseconds or ISO 8601) at `utcOffsetMinutes`. */
export function toOffsetWallClock(instant, utcOffsetMinutes) {
  const shiftedMs = new Date(instant).getTime() + utcOffsetMinutes * MS_PER_MINUTE;
  const [date, time] = new Date(shiftedMs).toISOString().split('T');
  return { date, time: time.slice(0, 5) };
}

/** Returns the Date at which the local wall clock shows `date` and `time` (HH:mm). */
export function fromWallClock(date, time = '12:00') {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 0, parseTime(time));
}
