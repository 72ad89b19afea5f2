import { compareVersions } from '@tsugimeshi/core';
import { createStore } from 'zustand/vanilla';
import { commitMutations, revertCommit } from './commit.js';
import { loadRecentRecords, loadRecords } from './loadRecords.js';
import { openMetadata } from './metadata.js';
import { createMutex } from './mutex.js';
import { pullChanges } from './pull.js';
import { pushAllRecords, pushQueue } from './push.js';
import { openRejectedChanges } from './rejectedChanges.js';
import { openShardStore } from './shardStore.js';
import { openWriteQueue } from './writeQueue.js';

/** A smaller difference from the stored clock offset is network latency and is not saved. */
const MIN_CLOCK_CORRECTION_MS = 1000;

async function openContext(options) {
  const { userStorage, getNowMs } = options;
  const [keys, metadata, rejectedChanges] = await Promise.all([
    userStorage.listKeys(),
    openMetadata(options),
    openRejectedChanges(userStorage),
  ]);
  const getServerNowMs = () => getNowMs() + metadata.get().clockOffsetMs;
  // Without its profile the app would start onboarding, so it waits for the pull instead.
  const onUnreadableShard = (type) =>
    metadata.update({ cursor: 0, ...(type === 'profile' && { hasCompletedFirstPull: false }) });

  return {
    onMissingPhotoKeys: () => {},
    ...options,
    metadata,
    rejectedChanges,
    queue: await openWriteQueue({ userStorage, keys }),
    shards: openShardStore({ userStorage, keys, onUnreadableShard }),
    latestLocalChanges: new Map(),
    getServerNowMs,
    async recordServerTime(serverTime) {
      if (Math.abs(serverTime - getServerNowMs()) < MIN_CLOCK_CORRECTION_MS) return;
      await metadata.update({ clockOffsetMs: serverTime - getNowMs() });
    },
  };
}

/** Applies the queue to the shards again, since the app may have stopped between the two writes. */
function replayQueue({ queue, shards }) {
  return shards.applyChanges(
    queue.listPendingWrites().map((write) => write.change),
    (change, storedChange) =>
      storedChange && compareVersions(storedChange, change) >= 0 ? storedChange : change,
  );
}

/**
 * Opens one user's local copy of the diary.
 * @param {object} options
 * @param {object} options.userStorage From `createUserStorage`.
 * @param {{pushChanges: Function, pullChanges: Function}} options.syncApi
 * @param {string} options.signInId Changes with each sign-in; a new value makes the next sync push
 *   every record and pull from 0.
 * @param {() => number} options.getNowMs
 * @param {() => string} options.createUuid
 * @param {(photoKeys: string[]) => Promise<void>} [options.onMissingPhotoKeys]
 */
export async function openReplica(options) {
  const context = await openContext(options);
  const { metadata, queue, rejectedChanges, shards, signInId } = context;
  await replayQueue(context);
  await loadRecentRecords(context);

  const readState = () => ({
    ...shards.getSnapshot(),
    cursor: metadata.get().cursor,
    hasCompletedFirstPull: metadata.get().hasCompletedFirstPull,
    pendingCount: queue.countPendingWrites(),
    rejectedChanges: rejectedChanges.list(),
  });
  const store = createStore(() => ({ ...readState(), pulledCount: 0 }));

  let isClosed = false;
  const mutex = createMutex();
  const runExclusive = (task) =>
    mutex(async () => {
      if (isClosed) throw new Error('The replica is closed');
      try {
        return await task();
      } finally {
        store.setState(readState());
      }
    });
  const syncContext = { ...context, runExclusive };

  async function runLocalWrite(task) {
    const receipt = await runExclusive(task);
    // The queue entry is durable. If this save fails, the next sync repeats it and reports that.
    runExclusive(shards.saveShards).catch(() => {});
    return receipt;
  }

  return {
    store,

    /** Resolves to the records of `type` that match `query` (`{from, to, monthCount}`). */
    loadRecords: (type, query) => runExclusive(() => loadRecords(context, type, query)),

    /** Stores `mutations` as one action. Resolves, once it is durable, to a receipt for `revert`. */
    commit: (mutations) => runLocalWrite(() => commitMutations(context, mutations)),

    revert: (receipt) => runLocalWrite(() => revertCommit(context, receipt)),

    /** Pushes, then pulls. The caller runs one sync at a time. */
    async sync() {
      await pushQueue(syncContext);
      if (metadata.get().reconciledSignInId !== signInId) {
        await pushAllRecords(syncContext);
        await runExclusive(() => metadata.update({ cursor: 0, reconciledSignInId: signInId }));
      }
      await pullChanges(syncContext, (pulledCount) => store.setState({ pulledCount }));
      await runExclusive(async () => {
        await metadata.update({ hasCompletedFirstPull: true });
        await loadRecentRecords(context);
      });
    },

    /** Drops a rejected `change`; the next sync restores the server's version of its record. */
    discardRejectedChange: (change) =>
      runExclusive(async () => {
        await metadata.update({ cursor: 0 });
        await shards.applyChanges([change], (_, storedChange) =>
          storedChange && compareVersions(storedChange, change) === 0 ? undefined : storedChange,
        );
        await shards.saveShards();
        await rejectedChanges.replace([change]);
      }),

    /** Waits for the storage operations in progress and refuses all later ones. */
    close: () =>
      mutex(() => {
        isClosed = true;
      }),
  };
}
