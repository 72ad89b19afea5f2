import {
  deleteRecord,
  deriveUuid,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  toRecord,
} from '@tsugimeshi/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { signIn } from '../support/index.js';
import {
  dropReply,
  dropRequest,
  fetchChanges,
  forwardRequest,
  ignoreInjectedFault,
  openDevice,
  putWeight,
  sortById,
  test,
} from './support/index.js';

const SEED = Number(process.env.SYNC_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 60);
const RUN_TIMEOUT_MS = 5000;

// Few records in two shards, so that most writes conflict.
const RECORD_IDS = ['2026-12-31', '2027-01-01', '2027-01-02'];
// The server accepts a stamp 4 minutes ahead and refuses one 6 minutes ahead.
const CLOCK_SKEWS_MS = [
  0,
  -MS_PER_DAY,
  -MS_PER_MINUTE,
  4 * MS_PER_MINUTE,
  6 * MS_PER_MINUTE,
  MS_PER_HOUR,
];
const CLOCK_CHANGES_MS = [
  0,
  -MS_PER_HOUR,
  4 * MS_PER_MINUTE,
  4 * MS_PER_MINUTE,
  MS_PER_HOUR,
  MS_PER_HOUR,
];
const INTERCEPTORS = { forwardRequest, dropRequest, dropReply };

const editArbitrary = fc.uniqueArray(
  fc.record({
    id: fc.constantFrom(...RECORD_IDS),
    isDeleted: fc.constantFrom(false, false, false, true),
  }),
  { selector: ({ id }) => id, minLength: 1, maxLength: 2 },
);
const requestArbitrary = fc.record({
  interceptor: fc.constantFrom('forwardRequest', ...Object.keys(INTERCEPTORS)),
  concurrentEdit: fc.option(editArbitrary, { freq: 2 }),
});

function createStepArbitrary(action, weight, fields) {
  const arbitrary = fc.record({
    action: fc.constant(action),
    deviceIndex: fc.nat(2),
    delayMs: fc.constantFrom(2000, 3000, 5000, 10_000, MS_PER_MINUTE),
    writeCountBeforeKill: fc.oneof({ weight: 3, arbitrary: fc.constant(Infinity) }, fc.nat(4)),
    ...fields,
  });
  return { weight, arbitrary };
}

const createHistoryArbitrary = ({ clockChangesMs }) =>
  fc.record({
    clockSkewsMs: fc.array(fc.constantFrom(...CLOCK_SKEWS_MS), { minLength: 3, maxLength: 3 }),
    steps: fc.array(
      fc.oneof(
        createStepArbitrary('edit', 1, {
          edit: editArbitrary,
          clockChangeMs: fc.constantFrom(...clockChangesMs),
        }),
        createStepArbitrary('sync', 1, {
          requests: fc.array(requestArbitrary, { maxLength: 3 }),
          clockChangeMs: fc.constantFrom(...clockChangesMs),
        }),
      ),
      { minLength: 2, maxLength: 16, size: 'max' },
    ),
  });

const getDeviceId = (deviceIndex) => deriveUuid(`device ${deviceIndex}`);

/** Returns the confirmed writes of `deviceId` for which its `records` show a replaced version. */
function listHiddenWrites(writes, deviceId, records) {
  return writes.filter((write) => {
    if (!write.isConfirmed || write.deviceId !== deviceId) return false;
    const record = records.find(({ id }) => id === write.id);
    const hasDelete = writes.some(({ id, kg }) => id === write.id && !kg);
    return record ? record.kg === write.replacedKg : !hasDelete;
  });
}

/** Performs `step`, and appends what it tries to write to `writes`. Each write has its own `kg`. */
async function performStep({ clock, devices, writes }, step) {
  const device = devices[step.deviceIndex];

  async function commitEdit(edit) {
    clock.advanceTime(step.delayMs);
    const records = await device.loadRecords('weightLog');
    const newWrites = edit.map(({ id, isDeleted }, index) => ({
      id,
      deviceId: getDeviceId(step.deviceIndex),
      kg: isDeleted ? undefined : 30 + writes.length + index,
      replacedKg: records.find((record) => record.id === id)?.kg,
      isConfirmed: false,
    }));
    writes.push(...newWrites);
    await device.commit(
      ...newWrites.map(({ id, kg }) => (kg ? putWeight(kg, id) : deleteRecord('weightLog', id))),
    );
    for (const write of newWrites) write.isConfirmed = true;
  }

  const requests = [...(step.requests ?? [])];
  function interceptRequest(request) {
    const { interceptor = 'forwardRequest', concurrentEdit } = requests.shift() ?? {};
    return INTERCEPTORS[interceptor](request).finally(
      () => concurrentEdit && commitEdit(concurrentEdit),
    );
  }

  device.clockSkewMs += step.clockChangeMs;
  device.app.remainingWriteCount = step.writeCountBeforeKill;
  if (step.action === 'edit') await commitEdit(step.edit).catch(ignoreInjectedFault);
  else await device.syncThrough(interceptRequest);
  await device.waitForSave();
  if (step.writeCountBeforeKill < Infinity) await device.restart();

  const records = await device.loadRecords('weightLog');
  expect(listHiddenWrites(writes, getDeviceId(step.deviceIndex), records)).toEqual([]);
}

/** Runs a history on three phones, asserts convergence and resolves to `{writes, changes}`. */
async function runHistory({ backend, clock }, { clockSkewsMs, steps }) {
  const account = await signIn(backend);
  const devices = await Promise.all(
    clockSkewsMs.map((clockSkewMs, index) =>
      openDevice({ account, backend, clock, clockSkewMs, createUuid: () => getDeviceId(index) }),
    ),
  );
  await Promise.all(devices.map((device) => device.sync()));
  const writes = [];
  for (const step of steps) await performStep({ clock, devices, writes }, step);
  for (const device of [...devices, ...devices]) await device.sync();

  const changes = await fetchChanges(account);
  const serverRecords = sortById(changes.filter((change) => !change.isDeleted).map(toRecord));
  for (const device of devices) {
    await device.restart();
    expect(sortById(await device.loadRecords('weightLog'))).toEqual(serverRecords);
    expect(device.getState()).toMatchObject({ pendingCount: 0, rejectedChanges: [] });
  }
  return { writes, changes };
}

/**
 * Returns the confirmed writes that the server's version of their record precedes.
 * `mustOutrank(write, earlierWrite)` tells whether the order of the two is binding.
 */
function listLostWrites({ writes, changes }, mustOutrank) {
  return RECORD_IDS.flatMap((id) => {
    const recordWrites = writes.filter((write) => write.id === id);
    const change = changes.find((serverChange) => serverChange.id === id);
    const winnerIndex = recordWrites.findLastIndex(
      ({ deviceId, kg }) => deviceId === change?.deviceId && kg === change.data?.kg,
    );
    const winner = recordWrites[winnerIndex];
    return recordWrites
      .slice(winnerIndex + 1)
      .filter((write) => write.isConfirmed && (!winner || mustOutrank(write, winner)));
  });
}

const hasObserved = (write, earlierWrite) =>
  write.deviceId === earlierWrite.deviceId ||
  (write.replacedKg && write.replacedKg === earlierWrite.kg);

test.for([
  [
    'constant clock skews, the last write in real time wins',
    { clockChangesMs: [0], mustOutrank: () => true },
  ],
  [
    'clocks that jump, no write loses to one that it replaced',
    { clockChangesMs: CLOCK_CHANGES_MS, mustOutrank: hasObserved },
  ],
])(
  'three phones converge through lost replies and kills; with %s',
  { timeout: RUN_COUNT * RUN_TIMEOUT_MS },
  async ([, scenario], { backend, clock }) => {
    const property = fc.asyncProperty(createHistoryArbitrary(scenario), async (history) => {
      const result = await runHistory({ backend, clock }, history);
      expect(listLostWrites(result, scenario.mustOutrank)).toEqual([]);
    });
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true });
  },
);
