import { compareStrings } from '../collections.js';
import { foldText, removeAccents } from '../text/foldText.js';

export const CLIENT_SORT_ORDERS = ['lastRecord', 'name'];

const toSearchText = (text) => removeAccents(foldText(text));

/**
 * Returns `clients` in `sortOrder`: `name`, by the collation of `language`, or `lastRecord`, newest
 * first and with clients that have no record last.
 */
export function sortClients(clients, { sortOrder, language }) {
  const collator = new Intl.Collator(language);
  const compareNames = (first, second) =>
    collator.compare(first.displayName ?? '', second.displayName ?? '');
  const compareLastRecords = (first, second) =>
    compareStrings(second.lastRecordAt ?? '', first.lastRecordAt ?? '') ||
    compareNames(first, second);
  return [...clients].sort(sortOrder === 'lastRecord' ? compareLastRecords : compareNames);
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
