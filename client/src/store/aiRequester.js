import { AI_TIMEOUT_MS } from '@tsugimeshi/core';
import { ApiError } from '../services/api/httpClient.js';

const MAX_ATTEMPT_COUNT = 4;
const RETRY_DELAY_MS = 700;

/**
 * Runs `task({signal, restartTimeout})`. Rejects with code `timeout`, and aborts `signal`, once
 * `AI_TIMEOUT_MS` pass without a `restartTimeout()` call or `cancelSignal` aborts.
 */
async function runWithTimeout(task, cancelSignal) {
  const controller = new AbortController();
  let timer;
  let isSettled = false;
  try {
    return await new Promise((resolve, reject) => {
      function abortTask() {
        reject(new ApiError({ code: 'timeout', message: `No reply within ${AI_TIMEOUT_MS} ms` }));
        controller.abort();
      }
      function restartTimeout() {
        clearTimeout(timer);
        if (!isSettled) timer = setTimeout(abortTask, AI_TIMEOUT_MS);
      }
      cancelSignal?.addEventListener('abort', abortTask);
      restartTimeout();
      task({ signal: controller.signal, restartTimeout }).then(resolve, reject);
    });
  } finally {
    isSettled = true;
    clearTimeout(timer);
  }
}

/**
 * Returns `requestAi({feature, fields, photos}, cancelSignal)`, which resolves to the server's reply
 * and rejects with an `ApiError`. An input keeps its `requestId` until its reply has arrived, so
 * repeating it after any failure costs no second use.
 * @param {object} dependencies
 * @param {object} dependencies.aiApi From `createAiApi`.
 * @param {() => Promise<void>} dependencies.pushPendingChanges
 * @param {(input: object, upload: Function) => Promise} dependencies.withUploadFiles Calls `upload`
 *   with the URIs of the reduced photos of `input`.
 * @param {() => string} dependencies.createUuid
 */
export function createAiRequester({ aiApi, pushPendingChanges, withUploadFiles, createUuid }) {
  const unansweredRequestIds = new Map();

  async function attemptRequest(input, inputKey, config) {
    const earlierRequestId = unansweredRequestIds.get(inputKey);
    // Where only the reply was lost, this saves uploading the photos again.
    const storedReply = earlierRequestId && (await aiApi.findResult(earlierRequestId, config));
    if (storedReply) return storedReply;

    const requestId = earlierRequestId ?? createUuid();
    unansweredRequestIds.set(inputKey, requestId);
    await pushPendingChanges();
    const fields = { ...input.fields, requestId };
    return withUploadFiles(input, (photoUris) =>
      aiApi.sendRequest({ feature: input.feature, fields, photoUris }, config),
    );
  }

  return async function requestAi(input, cancelSignal) {
    const inputKey = JSON.stringify(input);
    const reply = await runWithTimeout(async ({ signal, restartTimeout }) => {
      // As on the server, the time spent uploading does not count.
      const config = { signal, timeout: 0, onUploadProgress: restartTimeout };
      for (let attemptCount = 1; ; attemptCount += 1) {
        try {
          return await attemptRequest(input, inputKey, config);
        } catch (error) {
          const isRetryable = error.code === 'network' && !signal.aborted;
          if (!isRetryable || attemptCount === MAX_ATTEMPT_COUNT) throw error;
          await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
        }
      }
    }, cancelSignal);
    unansweredRequestIds.delete(inputKey);
    return reply;
  };
}
