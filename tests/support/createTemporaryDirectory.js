import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Resolves to the path of a new directory that is removed when the current test ends. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'tsugimeshi-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}
