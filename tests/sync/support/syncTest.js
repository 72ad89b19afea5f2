import { test as baseTest } from 'vitest';
import { createFakeClock, signIn, startTestBackend } from '../../support/index.js';
import { openDevice } from './openDevice.js';
import { NOW_MS } from './records.js';

async function provideSyncedDevice({ account, backend, clock }, provide) {
  const device = await openDevice({ account, backend, clock });
  await device.sync();
  await provide(device);
}

/**
 * Vitest's `test` with a real `backend` on a `clock` that only tests move, a new `account`, and its
 * two synced phones, `device` and `otherDevice`.
 */
export const test = baseTest.extend({
  // Vitest requires the first parameter to be an object pattern.
  // eslint-disable-next-line no-empty-pattern
  clock: [({}, provide) => provide(createFakeClock(NOW_MS)), { scope: 'file' }],
  backend: [
    async ({ clock }, provide) => {
      const backend = await startTestBackend({ clock });
      await provide(backend);
      await backend.close();
    },
    { scope: 'file' },
  ],
  account: async ({ backend }, provide) => provide(await signIn(backend)),
  device: provideSyncedDevice,
  otherDevice: provideSyncedDevice,
});
