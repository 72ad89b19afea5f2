/** Returns a Map from `getKey(value)` to the values with that key. Hermes has no `Map.groupBy`. */
export function groupBy(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    const key = getKey(value);
    if (groups.has(key)) groups.get(key).push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** Orders strings by UTF-16 code unit, independently of the locale. */
export const compareStrings = (first, second) => (first < second ? -1 : Number(first > second));
