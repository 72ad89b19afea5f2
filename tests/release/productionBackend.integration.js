import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { unzipSync } from 'fflate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { requestAi } from '../support/aiRequests.js';
import { createMealLogChange } from '../support/changeFixtures.js';
import { createDeployment } from '../support/createDeployment.js';
import { uploadPhoto } from '../support/imageFixtures.js';
import { pushChanges, signIn } from '../support/index.js';

// The files and the command that docs/operations.md gives.
const SERVER_PATHS = ['package.json', 'package-lock.json', 'ai', 'backend', 'catalog', 'core'];
const INSTALL_ARGUMENTS = ['ci', '--omit=dev', '--workspace', 'backend'];
// The packages come from the cache that the repository's own `npm ci` filled.
const OFFLINE_ARGUMENTS = ['--offline', '--no-audit', '--no-update-notifier'];

let installDirectory;
beforeAll(async () => {
  installDirectory = await mkdtemp(join(tmpdir(), 'tsugimeshi-release-'));
  for (const path of SERVER_PATHS) {
    await cp(new URL(`../../${path}`, import.meta.url), join(installDirectory, path), {
      recursive: true,
      filter: (source) => basename(source) !== 'node_modules',
    });
  }
  await promisify(execFile)('npm', [...INSTALL_ARGUMENTS, ...OFFLINE_ARGUMENTS, '--prefix', '.'], {
    cwd: installDirectory,
  });
});
afterAll(() => rm(installDirectory, { recursive: true }));

async function startInstalledServer() {
  const { createDatabase, startInstance } = await createDeployment();
  return startInstance(await createDatabase(), {}, join(installDirectory, 'backend/src/main.js'));
}

test('the installation has no dev/, no dev dependency and no package of the app', () => {
  const packageNames = ['vitest', 'drizzle-kit', 'smtp-server', 'expo', 'react-native'];
  const paths = ['dev', ...packageNames.map((name) => `node_modules/${name}`)];
  expect(paths.filter((path) => existsSync(join(installDirectory, path)))).toEqual([]);
});

test('the installed server signs a user in by SMTP, syncs, reads a sentence and exports', async () => {
  const server = await startInstalledServer();
  const account = await signIn(server);
  const photoKey = await uploadPhoto(account);
  const change = createMealLogChange({ date: '2025-01-07', photoKeys: [photoKey] });
  await pushChanges(account, change);

  const secondPhone = await signIn(server, { email: account.user.email });
  expect((await secondPhone.request('GET', '/sync?since=0')).body.changes).toEqual([change]);
  expect((await requestAi(account, 'sentence', { text: 'a banana' })).body.items).toHaveLength(1);
  expect(Object.keys(unzipSync((await account.request('GET', '/account/export')).body))).toContain(
    `photos/meal/2025-01-07_${photoKey}.jpg`,
  );
});
