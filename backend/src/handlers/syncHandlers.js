import {
  compareVersions,
  groupBy,
  listPhotoKeys,
  MAX_CHANGES_PER_PUSH,
  validateChange,
} from '@tsugimeshi/core';
import { ApiError, createAccountDeletedError } from '../ApiError.js';

// A professional learns nothing about other types, not even when one was written.
const isSharedType = (type) => ['planEntry', 'mealLog', 'weightLog'].includes(type);

const toStringOrNull = (value) => (typeof value === 'string' ? value : null);

/** Splits `inputs` into the newest valid change of each record and the rejections. */
function partitionChanges(inputs, nowMs) {
  const newestChanges = new Map();
  const rejected = [];
  for (const input of inputs) {
    const { change, error } = validateChange(input, nowMs);
    if (error) {
      const { code } = error;
      rejected.push({ type: toStringOrNull(input?.type), id: toStringOrNull(input?.id), code });
      continue;
    }
    const recordKey = `${change.type}/${change.id}`;
    const previous = newestChanges.get(recordKey);
    if (!previous || compareVersions(change, previous) > 0) newestChanges.set(recordKey, change);
  }
  return { changes: [...newestChanges.values()], rejected };
}

function findLastRecordTime(changes, nowMs) {
  // `updatedAt` 1 marks a generated default, which is no action of the user.
  const times = changes
    .filter(({ type, isDeleted, updatedAt }) => isSharedType(type) && !isDeleted && updatedAt > 1)
    .map(({ updatedAt }) => Math.min(updatedAt, nowMs));
  return times.length > 0 ? new Date(Math.max(...times)) : null;
}

function publishPush(realtime, userId, { revision, writtenTypes, ownSocketIds, linkSockets }) {
  if (writtenTypes.length > 0) realtime.emitSyncChanged(ownSocketIds, revision);
  if (!writtenTypes.some(isSharedType)) return;
  for (const [id, sockets] of groupBy(linkSockets, ({ linkId }) => linkId)) {
    const socketIds = sockets.map(({ socketId }) => socketId);
    realtime.emitLinkChanged(socketIds, { id, clientId: userId, proId: sockets[0].proId });
  }
}

/**
 * Stores the valid ones of the untrusted `inputs`; the last write of a record wins.
 * @returns {Promise<{rejected: object[], missingPhotoKeys: string[], serverTime: number}>}
 * @throws {ApiError} `too_many_changes`
 */
export async function pushChanges({ repositories, realtime, clock }, userId, inputs) {
  if (inputs.length > MAX_CHANGES_PER_PUSH) {
    throw new ApiError('too_many_changes', `changes: the limit is ${MAX_CHANGES_PER_PUSH} a push`);
  }
  const serverTime = clock.now();
  const { changes, rejected } = partitionChanges(inputs, serverTime);
  if (changes.length === 0) return { rejected, missingPhotoKeys: [], serverTime };

  const lastRecordAt = findLastRecordTime(changes, serverTime);
  const result = await repositories.sync.writeChanges(userId, changes, lastRecordAt);
  if (!result) throw createAccountDeletedError();
  publishPush(realtime, userId, result);

  const photoKeys = [...new Set(changes.flatMap(({ data }) => listPhotoKeys(data)))];
  const missingPhotoKeys =
    photoKeys.length > 0 ? await repositories.photos.retainPhotos(userId, photoKeys) : [];
  return { rejected, missingPhotoKeys, serverTime };
}

const toChange = ({ type, id, updatedAt, deviceId, data }) => ({
  type,
  id,
  updatedAt,
  deviceId,
  isDeleted: data === null,
  data: data ?? undefined,
});

/** Returns `{changes, cursor, hasMore, serverTime}`: one page of the changes after `since`. */
export async function pullChanges({ repositories, clock }, { userId, revision }, since) {
  // Authentication has just read the user's `revision`, so an empty pull needs no further query.
  const { rows, hasMore } =
    since < revision
      ? await repositories.sync.readPageSince(userId, since)
      : { rows: [], hasMore: false };
  const lastRevision = rows.at(-1)?.revision ?? 0;
  return {
    changes: rows.map(toChange),
    // A change that lost its conflict leaves an unused revision, which the last page skips.
    cursor: hasMore ? lastRevision : Math.max(lastRevision, revision),
    hasMore,
    serverTime: clock.now(),
  };
}
