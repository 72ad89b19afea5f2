import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import {
  CreateBucketCommand,
  ListObjectsV2Command,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { findFreePorts } from './findFreePorts.js';

const BUCKET = 'photos';
const ACCESS_KEY = 'test-access-key';
const SECRET_KEY = 'test-secret-key';
const STARTUP_TIMEOUT_MS = 120_000;
// For this long after its election, the master lets writes wait for volume servers to join.
const VOLUME_JOIN_PERIOD_MS = 15_000;
const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((name) => [
  `-${name}.port`,
  `-${name}.port.grpc`,
]);
const INSTALL_HINT =
  'SeaweedFS is required: `weed` is not on PATH. It is the conda-forge package `seaweedfs`.';

async function sendWithRetries(client, command) {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  for (;;) {
    try {
      return await client.send(command);
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await delay(500);
    }
  }
}

/**
 * Starts SeaweedFS on loopback, with telemetry off and one empty bucket.
 * @returns {Promise<{environment: object, listKeys: Function, close: Function}>}
 */
export async function startS3Server() {
  const directory = await mkdtemp(join(tmpdir(), 'tsugimeshi-s3-'));
  const credentials = [{ accessKey: ACCESS_KEY, secretKey: SECRET_KEY }];
  const identities = [{ name: 'test', credentials, actions: ['Admin'] }];
  await writeFile(join(directory, 's3.json'), JSON.stringify({ identities }));
  const ports = await findFreePorts(PORT_FLAGS.length);
  const endpoint = `http://127.0.0.1:${ports[PORT_FLAGS.indexOf('-s3.port')]}`;
  const client = new S3Client({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId: ACCESS_KEY, secretAccessKey: SECRET_KEY },
  });
  const flags = [
    `-dir=${directory}`,
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-volume.max=32',
    `-filer.localSocket=${join(directory, 'filer.sock')}`,
    '-s3',
    '-s3.config=s3.json',
    `-s3.localSocket=${join(directory, 's3.sock')}`,
    '-s3.port.iceberg=0',
    ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
  ];
  const child = spawn('weed', ['server', ...flags], { cwd: directory, stdio: 'ignore' });

  async function stopServer() {
    client.destroy();
    if (child.pid && child.kill('SIGKILL')) await once(child, 'exit');
    await rm(directory, { recursive: true, force: true });
  }

  try {
    await once(child, 'spawn');
    await sendWithRetries(client, new CreateBucketCommand({ Bucket: BUCKET }));
    await delay(VOLUME_JOIN_PERIOD_MS);
    await sendWithRetries(
      client,
      new PutObjectCommand({ Bucket: BUCKET, Key: 'ready', Body: 'ready' }),
    );
  } catch (error) {
    await stopServer();
    throw error.code === 'ENOENT' ? new Error(INSTALL_HINT) : error;
  }

  return {
    environment: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: BUCKET,
      S3_ACCESS_KEY_ID: ACCESS_KEY,
      S3_SECRET_ACCESS_KEY: SECRET_KEY,
    },
    async listKeys() {
      const { Contents = [] } = await client.send(new ListObjectsV2Command({ Bucket: BUCKET }));
      return Contents.map(({ Key }) => Key);
    },
    close: stopServer,
  };
}
