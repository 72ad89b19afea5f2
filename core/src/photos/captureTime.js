import { compareStrings, groupBy } from '../collections.js';
import { isValidDate } from '../dates/dates.js';
import { compareTargets } from '../meals/mealTargets.js';

const EXIF_DATE_TIME_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) ((?:[01]\d|2[0-3]):[0-5]\d)/;
/** A camera whose clock was never set counts from the Unix epoch. */
const MIN_CAPTURE_DATE = '1971-01-01';

const CAPTURE_TIME_RANGES = [
  { slot: 'breakfast', from: '04:00', to: '10:29' },
  { slot: 'lunch', from: '10:30', to: '15:29' },
  { slot: 'dinner', from: '17:00', to: '21:59' },
];

/**
 * Reads EXIF `DateTimeOriginal` (`YYYY:MM:DD HH:MM:SS`) as wall-clock `{date, time}`. Returns null
 * for an absent or invalid value.
 */
export function parseCaptureTime(dateTimeOriginal) {
  const [, year, month, day, time] = EXIF_DATE_TIME_PATTERN.exec(dateTimeOriginal) ?? [];
  const date = `${year}-${month}-${day}`;
  return isValidDate(date) && date >= MIN_CAPTURE_DATE ? { date, time } : null;
}

/**
 * Returns the `{date, slot}` of a photo taken at `capturedAt` (`{date, time}`). Without a capture
 * time, or with one after `today`, it returns `defaultTarget`.
 */
export function getPhotoTarget(capturedAt, { defaultTarget, today }) {
  if (!capturedAt || capturedAt.date > today) return defaultTarget;
  const { date, time } = capturedAt;
  const range = CAPTURE_TIME_RANGES.find(({ from, to }) => time >= from && time <= to);
  return { date, slot: range?.slot ?? 'snack' };
}

const getCaptureOrder = ({ capturedAt }) => (capturedAt ? capturedAt.date + capturedAt.time : '');

/**
 * Groups `photos` (`{target, capturedAt}`) by meal, in chronological order.
 * @returns {{target: {date: string, slot: string}, photos: object[]}[]}
 */
export function groupPhotosByMeal(photos) {
  const sortedPhotos = [...photos].sort(
    (first, second) =>
      compareTargets(first.target, second.target) ||
      compareStrings(getCaptureOrder(first), getCaptureOrder(second)),
  );
  const groups = groupBy(sortedPhotos, ({ target }) => `${target.date}:${target.slot}`);
  return Array.from(groups.values(), (group) => ({ target: group[0].target, photos: group }));
}
