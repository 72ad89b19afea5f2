const METADATA_KEY = 'metadata';

/** The version of the key layout and value formats described in docs/sync.md. */
const STORAGE_FORMAT_VERSION = 1;

/**
 * Opens the replica's metadata: device id, pull cursor, clock offset and sync progress. Unreadable
 * metadata is recreated, which costs one full push and pull.
 * @throws {Error} with code `unsupported_format` if a newer release wrote the storage.
 */
export async function openMetadata({ userStorage, createUuid }) {
  let current = (await userStorage.read(METADATA_KEY).catch(() => null)) ?? {
    formatVersion: STORAGE_FORMAT_VERSION,
    deviceId: createUuid(),
    cursor: 0,
    clockOffsetMs: 0,
    hasCompletedFirstPull: false,
    reconciledSignInId: null,
  };
  if (current.formatVersion > STORAGE_FORMAT_VERSION) {
    const message = `formatVersion ${current.formatVersion} exceeds ${STORAGE_FORMAT_VERSION}`;
    throw Object.assign(new Error(message), { code: 'unsupported_format' });
  }

  return {
    get: () => current,
    async update(fields) {
      if (Object.entries(fields).every(([name, value]) => current[name] === value)) return;
      await userStorage.write(METADATA_KEY, { ...current, ...fields });
      current = { ...current, ...fields };
    },
  };
}
