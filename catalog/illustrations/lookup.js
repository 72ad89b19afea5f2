/**
 * Returns the entry `name` of `collection`, a Map or an object.
 * @throws {Error} Naming `kind` and `name` if there is none.
 */
export function getRequired(collection, name, kind) {
  const entry = collection instanceof Map ? collection.get(name) : collection[name];
  if (!entry) throw new Error(`Unknown ${kind} "${name}"`);
  return entry;
}
