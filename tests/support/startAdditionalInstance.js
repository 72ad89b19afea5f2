import { onTestFinished } from 'vitest';
import { startTestBackend } from './startTestBackend.js';

/** Starts another instance on the data of `backend`, which closes when the current test ends. */
export async function startAdditionalInstance(backend, overrides) {
  const instance = await startTestBackend({ databaseUrl: backend.databaseUrl, ...overrides });
  onTestFinished(() => instance.close());
  return instance;
}
