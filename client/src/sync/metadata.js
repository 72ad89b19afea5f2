const METADATA_KEY = 'metadata';

/** The version of the key layout and value formats described in docs/sync.md. */
const STORAGE_FORMAT_VERSION = 1;

/**
 * Opens the replica's metadata: device id, pull cursor, clock offset and sync progress. Fields
 * change in memory, and `saveReplica` stores them. Unreadable metadata is recreated, which costs
 * one full push and pull.
 * @throws {Error} with code `unsupported_format` if a newer release wrote the storage.
 */
export async function openMetadata({ userStorage, createUuid }) {
  let savedFields = await userStorage.read(METADATA_KEY).catch(() => null);
  let currentFields = savedFields ?? {
    formatVersion: STORAGE_FORMAT_VERSION,
    deviceId: createUuid(),
    cursor: 0,
    clockOffsetMs: 0,
    hasCompletedFirstPull: false,
    reconciledSignInId: null,
  };
  if (currentFields.formatVersion > STORAGE_FORMAT_VERSION) {
    const message = `formatVersion ${currentFields.formatVersion} exceeds ${STORAGE_FORMAT_VERSION}`;
    throw Object.assign(new Error(message), { code: 'unsupported_format' });
  }
  let rewoundFields = {};

  function setFields(fields) {
    currentFields = { ...currentFields, ...fields };
  }

  async function saveFields(fields) {
    if (Object.entries(fields).every(([name, value]) => savedFields?.[name] === value)) return;
    await userStorage.write(METADATA_KEY, { ...savedFields, ...fields });
    savedFields = { ...savedFields, ...fields };
  }

  return {
    get: () => currentFields,
    set: setFields,
    save: () => saveFields(currentFields),

    /** Restarts the pull from 0, because records of `type` are missing from the phone. */
    rewindCursor(type) {
      // Without its profile the app would start onboarding, so it waits for the pull instead.
      const fields = { cursor: 0, ...(type === 'profile' && { hasCompletedFirstPull: false }) };
      rewoundFields = { ...rewoundFields, ...fields };
      setFields(fields);
    },

    /** Stores the effect of `rewindCursor`, without the progress made since. */
    async saveRewind() {
      if (savedFields) await saveFields(rewoundFields);
      rewoundFields = {};
    },
  };
}
