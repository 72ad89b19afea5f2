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

/** Returns `[matching, other]`: the `values` that pass `predicate` and the rest, each in order. */
export function partition(values, predicate) {
  const groups = groupBy(values, (value) => Boolean(predicate(value)));
  return [groups.get(true) ?? [], groups.get(false) ?? []];
}
