/** A fault in catalog/sources. Its message has one line for each problem. */
export class SourceError extends Error {}

/** Returns a collector, so that one run reports every problem of a build stage. */
export function createProblemCollector() {
  const messages = new Set();
  return {
    add: ({ file, id }, message) => void messages.add(`${file}: ${id}: ${message}`),
    throwIfAny() {
      if (messages.size > 0) throw new SourceError([...messages].join('\n'));
    },
  };
}

/** Returns a Map of `entries` by `getKey(entry)`, and reports each repeated key as a problem. */
export function indexUniqueEntries(
  entries,
  problems,
  keyName = 'id',
  getKey = (entry) => entry.id,
) {
  const entriesByKey = new Map();
  for (const entry of entries) {
    const key = getKey(entry);
    const original = entriesByKey.get(key);
    if (original) {
      problems.add(
        entry,
        `duplicate ${keyName} "${key}", also used by ${original.id} in ${original.file}`,
      );
    } else entriesByKey.set(key, entry);
  }
  return entriesByKey;
}

/**
 * Returns `{id, file, ...fields}` for each source entry, parsed with the zod `schema`.
 * @throws {SourceError} If an entry is invalid or an id is repeated.
 */
export function parseEntries(entries, schema) {
  const problems = createProblemCollector();
  indexUniqueEntries(entries, problems);
  const parsedEntries = entries.map(({ fields, ...entry }) => {
    if (!/^[a-z0-9]+(-[a-z0-9]+)*$/.test(entry.id)) {
      problems.add(entry, 'id must be kebab-case ASCII');
    }
    const { data, error } = schema.safeParse(fields);
    error?.issues.forEach(({ path, message }) =>
      problems.add(entry, `${path.join('.') || 'entry'}: ${message}`),
    );
    return { ...entry, ...data };
  });
  problems.throwIfAny();
  return parsedEntries;
}
