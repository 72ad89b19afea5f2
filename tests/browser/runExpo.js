import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI offline in `workspace`, in production mode. Resolves to `{stdout, stderr}`. */
export const runExpo = (workspace, args, environment) =>
  promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: fileURLToPath(new URL(`../../${workspace}`, import.meta.url)),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, NODE_ENV: 'production', ...environment },
  });
