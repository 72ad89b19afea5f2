// A record is `{id, ...data}`. A mutation is the intent to write or delete one record; the phone
// stamps it with `updatedAt` and `deviceId`, which makes it a change.
import { compareStrings } from '../collections.js';

/** Returns the mutation that creates or replaces a record of `type`. */
export const putRecord = (type, { id, ...data }) => ({ type, id, isDeleted: false, data });

/** Returns the mutation that deletes the record `id` of `type`. */
export const deleteRecord = (type, id) => ({ type, id, isDeleted: true });

/**
 * Returns the mutation that creates `record` only if no version of it, not even a tombstone,
 * exists on any device. It is stamped with `updatedAt` 1, so every edit wins over it.
 */
export const putDefaultRecord = (type, record) => ({ ...putRecord(type, record), isDefault: true });

/** Returns the record that a change, mutation or database row holds. The inverse of `putRecord`. */
export const toRecord = ({ id, data }) => ({ id, ...data });

/** Orders two changes of one record by `(updatedAt, deviceId)`. The greater one wins. */
export const compareVersions = (first, second) =>
  first.updatedAt - second.updatedAt || compareStrings(first.deviceId, second.deviceId);

/** Returns the photo keys that the `data` of a record of any type refers to. */
export const listPhotoKeys = (data) => data?.photoKeys ?? (data?.photoKey ? [data.photoKey] : []);

/** Converts a record's timestamp field (epoch milliseconds or ISO 8601) to epoch milliseconds. */
export const toEpochMs = (timestamp = 0) =>
  typeof timestamp === 'number' ? timestamp : Date.parse(timestamp);
