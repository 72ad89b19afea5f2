// An entry is one editable line of an AI result: `{key, item, alternatives, reading, isRemoved}`.
// `reading` is how the server arrived at `item`, and is dropped once the user changes the item.

/** Returns the entries for the `items` of an AI reply. */
export const createResultEntries = (items) =>
  items.map(({ match, sourceText, nearestName, portion, alternatives, ...item }, index) => ({
    key: String(index),
    item,
    alternatives,
    reading: { match, nearestName, portion },
  }));

/** Returns whether the item of `entry` has no kcal yet. */
export const isEntryUnresolved = (entry) => entry.item.kcal === null;

/** Returns `entries` with one entry for each of `items` instead of the entry `key`. */
export const replaceEntryItems = (entries, key, items) =>
  entries.flatMap((entry) => {
    if (entry.key !== key) return entry;
    if (items.length === 1) return { key, item: items[0], alternatives: entry.alternatives };
    return items.map((item, index) => ({ key: `${key}.${index}`, item, alternatives: [] }));
  });

/** Returns `entries` with the item of the entry `key` and its `alternative` exchanged. */
export const swapEntryAlternative = (entries, key, alternative) =>
  entries.map((entry) => {
    if (entry.key !== key) return entry;
    const previousItems = isEntryUnresolved(entry) ? [] : [entry.item];
    const alternatives = entry.alternatives.flatMap((other) =>
      other === alternative ? previousItems : other,
    );
    return { key, item: alternative, alternatives };
  });

/** Returns `entries` with `isRemoved` set on those whose key is in `keys`. */
export const setEntriesRemoved = (entries, keys, isRemoved) =>
  entries.map((entry) => (keys.includes(entry.key) ? { ...entry, isRemoved } : entry));
