import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './tests/browser/chromium.js';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: ['./tests/support/checkPostgres.js', './tests/browser/exportWebBuild.js'],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: getChromiumLaunchOptions(), screenshot: 'only-on-failure' },
});
