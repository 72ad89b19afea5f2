// Selectors over a replica's state: `shardNames` and `records` by record type, and `photoMonths`.
import { getMonth } from '@tsugimeshi/core';

/**
 * Returns the sorted names of the shards of `type` that can hold dates from `from` to `to`.
 * Either bound may be omitted. For meal logs, `isPhotoQuery` skips the months without a photo.
 */
export const selectShardNames = (state, type, { from, to, isPhotoQuery } = {}) =>
  (isPhotoQuery ? state.photoMonths : (state.shardNames[type] ?? [])).filter(
    (name) => (!from || name >= getMonth(from)) && (!to || name <= getMonth(to)),
  );

/**
 * Returns the record arrays of the shards that `query` needs, oldest first; one that is not loaded
 * yet is undefined. `query` has the fields of `selectShardNames` and an optional `monthCount`, a
 * limit to the most recent months that hold a matching record.
 */
export function selectShards(state, type, query = {}) {
  const shards = selectShardNames(state, type, query).map((name) => state.records[type]?.[name]);
  if (!query.monthCount) return shards;
  let startIndex = shards.length;
  for (let monthCount = 0; startIndex > 0 && monthCount < query.monthCount;) {
    startIndex -= 1;
    const shard = shards[startIndex];
    if (!shard || shard.some((record) => isWithinDates(record, query))) monthCount += 1;
  }
  return shards.slice(startIndex);
}

const isWithinDates = ({ id }, { from, to }) =>
  (!from || id.slice(0, 10) >= from) && (!to || id.slice(0, 10) <= to);

/** Returns the records of the loaded `shards` that are within the date bounds of `query`. */
export const flattenShards = (shards, query = {}) =>
  shards.flatMap((shard = []) => shard.filter((record) => isWithinDates(record, query)));
