import { compareVersions } from '@tsugimeshi/core';
import { createStore } from 'zustand/vanilla';
import { commitMutations, revertCommit } from './commit.js';
import { loadRecentRecords, loadRecords } from './loadRecords.js';
import { openMetadata } from './metadata.js';
import { createMutex } from './mutex.js';
import { pullChanges } from './pull.js';
import { pushAllRecords, pushQueue } from './push.js';
import { openRejectedChanges } from './rejectedChanges.js';
import { saveReplica } from './saveReplica.js';
import { createServerClock } from './serverClock.js';
import { openShardStore } from './shardStore.js';
import { openWriteQueue } from './writeQueue.js';

const listPendingChanges = (queue) => queue.listPendingWrites().map((write) => write.change);

async function openContext(options) {
  const { userStorage, getNowMs } = options;
  const [keys, metadata, rejectedChanges] = await Promise.all([
    userStorage.listKeys(),
    openMetadata(options),
    openRejectedChanges(userStorage),
  ]);
  // The shards can hold the writes of a malformed entry, and a push of all records sends them.
  const onMalformedEntry = () => metadata.set({ reconciledSignInId: null });
  const queue = await openWriteQueue({ userStorage, keys, onMalformedEntry });

  function recoverChanges(type) {
    metadata.rewindCursor(type);
    return listPendingChanges(queue);
  }

  return {
    onMissingPhotoKeys: () => {},
    ...options,
    metadata,
    rejectedChanges,
    queue,
    shards: openShardStore({ userStorage, keys, recoverChanges }),
    serverClock: createServerClock({ metadata, getNowMs }),
    latestLocalChanges: new Map(),
    pushedShardKeys: new Set(),
  };
}

/** Applies the queue to the shards again, since the app may have stopped between the two writes. */
function replayQueue({ queue, shards }) {
  return shards.applyChanges(listPendingChanges(queue), (change, storedChange) => {
    const order = storedChange ? compareVersions(storedChange, change) : -1;
    // A higher stamp of this device is one that the queued change has corrected.
    const isSuperseded = order > 0 && storedChange.deviceId !== change.deviceId;
    return order === 0 || isSuperseded ? storedChange : change;
  });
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
  function assertOpen() {
    if (isClosed) throw new Error('The replica is closed');
  }

  const mutex = createMutex();
  const runExclusive = (task) =>
    mutex(async () => {
      assertOpen();
      try {
        return await task();
      } finally {
        store.setState(readState());
      }
    });

  const wrapRequest = (sendRequest) => (input) => {
    // After sign-out the request would carry the next user's token.
    assertOpen();
    return context.serverClock.measureRequest(() => sendRequest(input));
  };
  const syncApi = {
    pushChanges: wrapRequest(options.syncApi.pushChanges),
    pullChanges: wrapRequest(options.syncApi.pullChanges),
  };
  const syncContext = { ...context, runExclusive, syncApi };

  // Nothing depends on this save. If it fails, the next sync repeats it and reports that.
  const attemptSave = () => runExclusive(() => saveReplica(context)).catch(() => {});

  async function runLocalWrite(task) {
    const receipt = await runExclusive(task);
    attemptSave();
    return receipt;
  }

  return {
    store,

    /** Resolves to the records of `type` that match `query` (see `selectShards`). */
    loadRecords: (type, query) => runExclusive(() => loadRecords(context, type, query)),

    /** Stores `mutations` as one action. Resolves, once it is durable, to a receipt for `revert`. */
    commit: (mutations) => runLocalWrite(() => commitMutations(context, mutations)),

    revert: (receipt) => runLocalWrite(() => revertCommit(context, receipt)),

    /** Pushes, then pulls. The caller runs one sync at a time. */
    async sync() {
      try {
        await pushQueue(syncContext);
        if (metadata.get().reconciledSignInId !== signInId) {
          await pushAllRecords(syncContext);
          await runExclusive(() => metadata.set({ cursor: 0, reconciledSignInId: signInId }));
        }
        await pullChanges(syncContext, (pulledCount) => store.setState({ pulledCount }));
      } catch (error) {
        await attemptSave();
        throw error;
      }
    },

    /** Drops a rejected `change`; the next sync restores the server's version of its record. */
    discardRejectedChange: (change) =>
      runExclusive(async () => {
        metadata.rewindCursor(change.type);
        await shards.applyChanges([change], (_, storedChange) =>
          storedChange && compareVersions(storedChange, change) === 0 ? undefined : storedChange,
        );
        await saveReplica(context);
        await rejectedChanges.replace([change]);
      }),

    /** Waits for the storage operations in progress and refuses all later ones. */
    close: () =>
      mutex(() => {
        isClosed = true;
      }),
  };
}
