import { compareStrings } from '../collections.js';
import { foldText, removeAccents } from '../text/foldText.js';

const MS_PER_MINUTE = 60_000;

export const CLIENT_SORT_ORDERS = ['lastRecord', 'name'];

const toSearchText = (text) => removeAccents(foldText(text));

/**
 * Returns `clients` in `sortOrder`: `name`, by the collation of `language`, or `lastRecord`, newest
 * first and with clients that have no record last.
 */
export function sortClients(clients, { sortOrder, language }) {
  const collator = new Intl.Collator(language);
  const compareLastRecords = (first, second) =>
    sortOrder === 'lastRecord' &&
    compareStrings(second.lastRecordAt ?? '', first.lastRecordAt ?? '');
  return [...clients].sort(
    (first, second) =>
      compareLastRecords(first, second) ||
      collator.compare(first.displayName ?? '', second.displayName ?? ''),
  );
}

/**
 * Returns the `clients` whose name or label contains every word of `query`, regardless of case,
 * width, accents, kana script and the spaces in a name.
 */
export function searchClients(clients, query) {
  const words = toSearchText(query).split(' ');
  return clients.filter(({ displayName, label }) => {
    const fields = [displayName, label].map((text) => toSearchText(text ?? '').replace(/ /g, ''));
    return words.every((word) => fields.some((field) => field.includes(word)));
  });
}

/** Returns `{date, time}` on a client's wall clock at `instant` (epoch milliseconds or ISO 8601). */
export function toClientWallClock({ utcOffsetMinutes }, instant) {
  const shiftedMs = new Date(instant).getTime() + utcOffsetMinutes * MS_PER_MINUTE;
  const [date, time] = new Date(shiftedMs).toISOString().split('T');
  return { date, time: time.slice(0, 5) };
}
