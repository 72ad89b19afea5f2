import { test as baseTest, expect } from '@playwright/test';
import { putRecord } from '@tsugimeshi/core';
import { createSampleProfile, generateHistory } from '../../../dev/server/seed/generateHistory.js';
import { pushMutations } from '../../../dev/server/seed/pushMutations.js';
import { openAppPage, TIME_ZONE, TODAY } from '../../browser/openAppPage.js';
import { startWebServer } from '../../browser/startWebServer.js';
import { signIn, startTestBackend } from '../../support/index.js';

export { expect, TODAY };

/** Records console errors, uncaught exceptions and requests that leave loopback in `problems`. */
function monitorPage(page, problems) {
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    // Chromium logs each refused or offline request; the app's handling of it is what tests assert.
    const isRequestFailure = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (message.type() === 'error' && !isRequestFailure) problems.push(message.text());
  });
  page.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') problems.push(request.url());
  });
  page.on('response', (response) => {
    if (response.status() === 500) problems.push(`500 from ${response.url()}`);
  });
}

/** Returns a worker fixture of the server that `startServer` starts. */
export const provideServer = (startServer) => [
  // Playwright requires the first parameter to be an object pattern.
  // eslint-disable-next-line no-empty-pattern
  async ({}, provide) => {
    const server = await startServer();
    await provide(server);
    await server.close();
  },
  { scope: 'worker' },
];

export const test = baseTest.extend({
  backend: provideServer(startTestBackend),
  webServer: provideServer(startWebServer),

  /**
   * `createDieter({profile, dayCount, mutations, displayName})` signs in an onboarded dieter with
   * `dayCount` days of history before `TODAY`.
   */
  createDieter: ({ backend }, provide) =>
    provide(async ({ profile, dayCount = 0, mutations = [], displayName = 'Mika' } = {}) => {
      const account = await signIn(backend, { displayName, timeZone: TIME_ZONE });
      await pushMutations(account, [
        putRecord('profile', createSampleProfile(TODAY, profile)),
        ...generateHistory({ today: TODAY, dayCount }),
        ...mutations,
      ]);
      return account;
    }),

  /** `openApp(options)` is `openAppPage`, plus `backend`. A problem on its page fails the test. */
  async openApp({ browser, backend: workerBackend, webServer }, provide) {
    const pages = [];
    const problems = [];
    await provide(({ backend = workerBackend, preparePage, ...options } = {}) =>
      openAppPage(
        { browser, backend, webServer },
        {
          ...options,
          preparePage(page) {
            pages.push(page);
            monitorPage(page, problems);
            return preparePage?.(page);
          },
        },
      ),
    );
    await Promise.all(pages.map((page) => page.context().close()));
    expect(problems).toEqual([]);
  },
});
