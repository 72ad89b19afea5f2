import { groupBy } from '@tsugimeshi/core';
import { openPhotoMonthIndex } from './photoMonthIndex.js';

const SHARD_KEY_PREFIX = 'shard/';

/** A dated record's shard is its month; other records spread by the first character of the id. */
const getShardName = (id) => (/^\d{4}-\d{2}/.test(id) ? id.slice(0, 7) : id[0]);
const getShardKey = (type, shardName) => `${SHARD_KEY_PREFIX}${type}/${shardName}`;
const getShardKeyOfRecord = ({ type, id }) => getShardKey(type, getShardName(id));
const createShard = (changes) => new Map(changes.map((change) => [change.id, change]));

/**
 * Opens the record shards: one storage value for each type and month, holding the latest change of
 * each record. Only loaded shards stay in memory. The caller serializes the async methods.
 * @param {string[]} options.keys The keys of `userStorage`.
 * @param {(type: string) => object[]} options.recoverChanges Called when a shard of `type` is
 *   unreadable. Returns the changes that are known without it, from which the shard restarts.
 */
export function openShardStore({ userStorage, keys, recoverChanges }) {
  const loadedShards = new Map();
  const unsavedShards = new Map();
  // What `applyChanges` has read since the last save, so that a long pull reads each shard once.
  const cachedShards = new Map();
  const recordsByChange = new WeakMap();
  const photoMonthIndex = openPhotoMonthIndex({ userStorage, keys });
  let shardNames = {};
  let records = {};

  function registerShard(key) {
    const [, type, name] = key.split('/');
    if (shardNames[type]?.includes(name)) return;
    shardNames = { ...shardNames, [type]: [...(shardNames[type] ?? []), name].sort() };
  }

  // A record keeps its identity until it changes, so memoized components skip it.
  function toRecord(change) {
    if (!recordsByChange.has(change))
      recordsByChange.set(change, { ...change.data, id: change.id });
    return recordsByChange.get(change);
  }

  function retainShard(key, shard) {
    const [, type, name] = key.split('/');
    const liveRecords = [...shard.values()].filter((change) => !change.isDeleted).map(toRecord);
    loadedShards.set(key, shard);
    records = { ...records, [type]: { ...records[type], [name]: liveRecords } };
  }

  async function readShard(key) {
    const shard = loadedShards.get(key) ?? unsavedShards.get(key) ?? cachedShards.get(key);
    if (shard) return shard;
    const [, type, name] = key.split('/');
    if (!shardNames[type]?.includes(name)) return new Map();
    try {
      // This also throws for null, which iOS returns for a listed key whose file is missing.
      return createShard(await userStorage.read(key));
    } catch {
      const changes = recoverChanges(type).filter((change) => getShardKeyOfRecord(change) === key);
      return unsavedShards.set(key, createShard(changes)).get(key);
    }
  }

  async function loadKeys(shardKeys) {
    const missingKeys = [...new Set(shardKeys)].filter((key) => !loadedShards.has(key));
    const shards = await Promise.all(missingKeys.map(readShard));
    missingKeys.forEach((key, index) => retainShard(key, shards[index]));
  }

  const shardKeys = keys.filter((key) => key.startsWith(SHARD_KEY_PREFIX)).sort();
  for (const [type, typeKeys] of groupBy(shardKeys, (key) => key.split('/')[1])) {
    shardNames[type] = typeKeys.map((key) => key.split('/')[2]);
  }

  return {
    /**
     * Returns the sorted shard names of each type, the live records of each loaded shard, and the
     * months that can hold a meal photo.
     */
    getSnapshot: () => ({ shardNames, records, photoMonths: photoMonthIndex.listMonths() }),

    loadShards: (type, names) => loadKeys(names.map((name) => getShardKey(type, name))),

    listShardKeys: () =>
      Object.entries(shardNames).flatMap(([type, names]) =>
        names.map((name) => getShardKey(type, name)),
      ),

    /** Returns the changes of one shard, tombstones included, without keeping it in memory. */
    readChanges: async (shardKey) => [...(await readShard(shardKey)).values()],

    /** Loads the shard of each `{type, id}`. */
    loadRecords: (references) => loadKeys(references.map(getShardKeyOfRecord)),

    /** Returns the latest change, possibly a tombstone, of a `{type, id}` whose shard is loaded. */
    getChange: (reference) => loadedShards.get(getShardKeyOfRecord(reference)).get(reference.id),

    /**
     * Replaces the stored change of each record with `resolveChange(change, storedChange)`, in
     * memory. A result of undefined removes the record without a tombstone.
     */
    async applyChanges(changes, resolveChange = (change) => change) {
      photoMonthIndex.addChanges(changes);
      for (const [key, shardChanges] of groupBy(changes, getShardKeyOfRecord)) {
        const shard = await readShard(key);
        cachedShards.set(key, shard);
        let isModified = false;
        for (const change of shardChanges) {
          const resolvedChange = resolveChange(change, shard.get(change.id));
          if (resolvedChange === shard.get(change.id)) continue;
          if (resolvedChange) shard.set(change.id, resolvedChange);
          else shard.delete(change.id);
          isModified = true;
        }
        if (!isModified) continue;
        if (!unsavedShards.has(key)) registerShard(key);
        unsavedShards.set(key, shard);
        if (loadedShards.has(key)) retainShard(key, shard);
      }
    },

    /** Writes the modified shards. One that fails stays in memory for the next call. */
    async saveShards() {
      cachedShards.clear();
      // First, so that an interruption leaves no stored photo outside the index.
      await photoMonthIndex.save();
      for (const [key, shard] of unsavedShards) {
        await userStorage.write(key, [...shard.values()]);
        unsavedShards.delete(key);
      }
    },
  };
}
