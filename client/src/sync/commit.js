import { deleteRecord, putRecord, RECORD_SCHEMAS, validateChange } from '@tsugimeshi/core';
import { getRecordKey } from './writeQueue.js';

const DEFAULT_RECORD_UPDATED_AT = 1;

/** Returns the fields of a stored change that a later release added to its type's schema. */
function selectUnknownFields({ type, data = {} }) {
  const schema = RECORD_SCHEMAS[type];
  const { shape } = schema.innerType?.() ?? schema;
  return Object.fromEntries(Object.entries(data).filter(([name]) => !(name in shape)));
}

function createWrite(context, { isDefault, ...mutation }) {
  const { metadata, queue, serverClock, shards, getNowMs } = context;
  const deviceTimeMs = getNowMs();
  const serverNowMs = serverClock.toServerTime(deviceTimeMs);
  const previousChange = shards.getChange(mutation);
  const previousUpdatedAt = previousChange?.updatedAt ?? 0;
  const updatedAt = isDefault
    ? DEFAULT_RECORD_UPDATED_AT
    : Math.max(serverNowMs, previousUpdatedAt + 1);
  const change = { ...mutation, updatedAt, deviceId: metadata.get().deviceId };

  // Only `error` is used: the change keeps the fields that this release's schema lacks.
  const { error } = validateChange(change, Math.max(updatedAt, serverNowMs));
  if (error) {
    const message = `Invalid ${change.type} "${change.id}": ${error.message}`;
    throw Object.assign(new Error(message), { code: 'invalid_record' });
  }
  if (previousChange && !change.isDeleted) {
    change.data = { ...selectUnknownFields(previousChange), ...change.data };
  }
  const baseUpdatedAt = queue.getPendingWrite(mutation)?.baseUpdatedAt ?? previousUpdatedAt;
  return { change, baseUpdatedAt, deviceTimeMs };
}

/**
 * Stamps `mutations`, stores them as one queue entry and applies them to the shards in memory.
 * Rejects, with nothing changed, if a record is invalid or the entry cannot be stored.
 * @returns {Promise<{change: object, previousChange?: object}[]>} The receipt for `revertCommit`.
 */
export async function commitMutations(context, mutations) {
  const { queue, shards, latestLocalChanges } = context;
  await shards.loadRecords(mutations);
  const finalMutations = new Map();
  for (const mutation of mutations) {
    const hasVersion = finalMutations.has(getRecordKey(mutation)) || shards.getChange(mutation);
    if (!mutation.isDefault || !hasVersion) finalMutations.set(getRecordKey(mutation), mutation);
  }
  const writes = [...finalMutations.values()].map((mutation) => createWrite(context, mutation));
  if (writes.length === 0) return [];

  const changes = writes.map((write) => write.change);
  const receipt = changes.map((change) => ({ change, previousChange: shards.getChange(change) }));
  await queue.append(writes);
  await shards.applyChanges(changes);
  changes.forEach((change) => latestLocalChanges.set(getRecordKey(change), change));
  return receipt;
}

/** Undoes the commit of `receipt`, except for records that have changed since on any device. */
export function revertCommit(context, receipt) {
  const { shards, latestLocalChanges } = context;
  const isUnchanged = ({ change }) =>
    latestLocalChanges.get(getRecordKey(change)) === change &&
    shards.getChange(change)?.deviceId === change.deviceId;
  const toInverseMutation = ({ change: { type, id }, previousChange }) =>
    previousChange && !previousChange.isDeleted
      ? putRecord(type, { ...previousChange.data, id })
      : deleteRecord(type, id);
  return commitMutations(context, receipt.filter(isUnchanged).map(toInverseMutation));
}
