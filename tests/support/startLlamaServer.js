import { spawn } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { vi } from 'vitest';
import { findFreePorts } from './findFreePorts.js';
import { writeRandomModel } from './writeRandomModel.js';

const STARTUP_TIMEOUT_MS = 120_000;

/**
 * Starts `llama-server` on loopback with an untrained vision model, whose answers are random text
 * within the requested schema.
 * @returns {Promise<{url: string, close: Function}>}
 */
export async function startLlamaServer() {
  const directory = await mkdtemp(join(tmpdir(), 'tsugimeshi-model-'));
  await writeRandomModel(directory);
  const [port] = await findFreePorts(1);
  const flags = `-m random-model.gguf --mmproj random-mmproj.gguf --offline --host 127.0.0.1 --port ${port} -c 8192 --parallel 1 --threads 1 --seed 1`;
  const child = spawn('llama-server', flags.split(' '), { cwd: directory, stdio: 'ignore' });
  const url = `http://127.0.0.1:${port}`;
  let spawnError;
  child.on('error', (cause) => {
    spawnError = new Error(
      '`llama-server` is not on PATH. It is in the conda-forge package `llama.cpp`.',
      { cause },
    );
  });

  async function close() {
    child.kill('SIGKILL');
    await rm(directory, { recursive: true });
  }

  async function isReady() {
    if (spawnError) throw spawnError;
    return (await fetch(`${url}/health`).catch(() => undefined))?.ok;
  }

  try {
    await vi.waitUntil(isReady, { timeout: STARTUP_TIMEOUT_MS, interval: 250 });
  } catch (error) {
    await close();
    throw error;
  }
  return { url, close };
}
