import { AI_TIMEOUT_MS } from '@tsugimeshi/core';
import { AiError } from '../src/index.js';

/** Returns `{items, failure?}` of `readInput(input)` under the server's timeout; a failure has no items. */
export async function readItems(readInput, input) {
  const signal = AbortSignal.timeout(AI_TIMEOUT_MS);
  try {
    return await readInput({ ...input, signal });
  } catch (error) {
    if (!signal.aborted && !(error instanceof AiError)) throw error;
    return { items: [], failure: signal.aborted ? 'ai_timeout' : error.code };
  }
}
