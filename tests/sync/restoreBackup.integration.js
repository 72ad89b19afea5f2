import { execFile } from 'node:child_process';
import { cp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { deleteRecord } from '@tsugimeshi/core';
import { expect, test } from 'vitest';
import { createDeployment } from '../support/createDeployment.js';
import { signIn } from '../support/index.js';
import { countFaults, fetchRecords, NO_FAULTS, openDevice, putNamedLog } from './support/index.js';

const runCommand = promisify(execFile);

// These two follow "Backup and restore" in docs/operations.md, with Node's copy in place of rsync.

async function createBackup({ workingDirectory: cwd }, database) {
  await runCommand('pg_dump', ['--format=custom', '--file=tsugimeshi.dump', database.url], { cwd });
  await cp(join(cwd, 'media'), join(cwd, 'backup'), { recursive: true });
}

async function restoreBackup({ workingDirectory: cwd }, database) {
  await runCommand('pg_restore', ['--no-owner', `--dbname=${database.url}`, 'tsugimeshi.dump'], {
    cwd,
  });
  await rm(join(cwd, 'media'), { recursive: true });
  await rename(join(cwd, 'backup'), join(cwd, 'media'));
  await runCommand('npm', ['run', 'database:revoke-access'], {
    env: { ...process.env, DATABASE_URL: database.url },
  });
}

async function syncDevices(devices) {
  for (const device of [...devices, ...devices]) {
    await device.sync();
    await device.photoStore.uploadPendingPhotos();
  }
}

test("after a restore of yesterday's backup, phones sign in again and send what the server lost", async () => {
  const deployment = await createDeployment();
  const database = await deployment.createDatabase();
  const instance = await deployment.startInstance(database);
  const backend = { inbox: deployment.inbox, url: instance.url };
  const signInDieter = () => signIn(backend, { email: 'dieter@example.com' });
  const openSignedInDevice = async () => openDevice({ account: await signInDieter(), backend });
  const devices = [await openSignedInDevice(), await openSignedInDevice()];

  const mutations = [];
  async function commitMutation(device, mutation) {
    await device.commit(mutation);
    mutations.push(mutation);
    return mutation;
  }
  async function logPhoto(device, name) {
    const photoKey = await device.savePhoto();
    return commitMutation(device, putNamedLog(name, { photoKeys: [photoKey] }));
  }

  await logPhoto(devices[0], 'Unchanged');
  const editedLog = await logPhoto(devices[0], 'Edited after the backup');
  const deletedLog = await logPhoto(devices[1], 'Deleted after the backup');
  await syncDevices(devices);
  await createBackup(deployment, database);

  await commitMutation(devices[0], deleteRecord('mealLog', deletedLog.id));
  await logPhoto(devices[0], 'On both phones');
  await syncDevices(devices);
  await commitMutation(devices[1], { ...editedLog, data: { ...editedLog.data, slot: 'snack' } });
  await logPhoto(devices[1], 'On one phone');
  await syncDevices([devices[1]]);
  await logPhoto(devices[0], 'Still queued');

  await instance.kill();
  const restoredDatabase = await deployment.createDatabase();
  await restoreBackup(deployment, restoredDatabase);
  backend.url = (await deployment.startInstance(restoredDatabase)).url;

  const newDevice = await openSignedInDevice();
  await newDevice.sync();
  expect(countFaults(mutations, await newDevice.loadRecords('mealLog')).lostCount).toBe(5);
  for (const device of devices) {
    await expect(device.sync()).rejects.toMatchObject({ status: 401 });
    await device.restart(await signInDieter());
  }
  await syncDevices([...devices, newDevice]);

  const records = await fetchRecords(newDevice.account, 'mealLog');
  expect(countFaults(mutations, records)).toEqual(NO_FAULTS);
  for (const device of [...devices, newDevice]) {
    expect(countFaults(mutations, await device.loadRecords('mealLog'))).toEqual(NO_FAULTS);
  }
  for (const photoKey of records.flatMap((record) => record.photoKeys)) {
    expect((await newDevice.account.request('GET', `/media/${photoKey}`)).status).toBe(200);
  }
});
