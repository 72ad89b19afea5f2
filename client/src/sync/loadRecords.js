import {
  addDays,
  DATED_RECORD_TYPES,
  RECORD_TYPES,
  toWallClock,
  USAGE_MONTH_COUNT,
} from '@tsugimeshi/core';
import { flattenShards, selectShardNames, selectShards } from './selectRecords.js';

/** Loads the shards that `query` (see `selectShards`) needs and returns the matching records. */
export async function loadRecords({ shards }, type, query) {
  for (;;) {
    const snapshot = shards.getSnapshot();
    const selectedShards = selectShards(snapshot, type, query);
    if (selectedShards.every(Boolean)) return flattenShards(selectedShards, query);
    // A month can turn out to hold only tombstones, which extends the selection.
    const names = selectShardNames(snapshot, type, query).slice(-selectedShards.length);
    await shards.loadShards(type, names);
  }
}

/** Loads what Home reads. The amount does not depend on the length of the history. */
export async function loadRecentRecords(context) {
  const today = toWallClock(context.getNowMs()).date;
  const from = addDays(today, -1);
  const queries = [
    ...RECORD_TYPES.filter((type) => !DATED_RECORD_TYPES.includes(type)).map((type) => [type]),
    ['mealLog', { monthCount: USAGE_MONTH_COUNT }],
    ['weightLog', { to: today, monthCount: 1 }],
    ['planEntry', { from }],
    ['exerciseLog', { from }],
    ['celebration', { from }],
  ];
  await Promise.all(queries.map(([type, query]) => loadRecords(context, type, query)));
}
