import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createAiRequester } from './aiRequester.js';

const INPUT = { feature: 'sentence', fields: { text: 'ramen' }, photos: [] };
const REPLY = { items: [] };
const waitForever = () => new Promise(() => {});

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createFixture({ pushPendingChanges = async () => {} } = {}) {
  const aiApi = { sendRequest: vi.fn(async () => REPLY), findResult: vi.fn(async () => null) };
  const requestAi = createAiRequester({
    aiApi,
    pushPendingChanges,
    withUploadFiles: (_, upload) => upload([]),
    createUuid: randomUUID,
  });

  /** Resolves to the reply or the error code after `durationMs`, or to undefined while pending. */
  async function getOutcome(durationMs, input = INPUT) {
    let outcome;
    requestAi(input).then(
      (reply) => (outcome = reply),
      (error) => (outcome = error.code),
    );
    await vi.advanceTimersByTimeAsync(durationMs);
    return outcome;
  }
  const listRequestIds = () => aiApi.sendRequest.mock.calls.map(([{ fields }]) => fields.requestId);
  return { aiApi, getOutcome, listRequestIds };
}

test('a request is aborted after 20 seconds', async () => {
  const { aiApi, getOutcome } = createFixture();
  aiApi.sendRequest.mockImplementation(waitForever);
  expect(await getOutcome(19_999)).toBeUndefined();
  expect(await getOutcome(20_000)).toBe('timeout');
  expect(aiApi.sendRequest.mock.lastCall[1].signal.aborted).toBe(true);
});

test('an upload that makes progress does not time out', async () => {
  const { aiApi, getOutcome } = createFixture();
  aiApi.sendRequest.mockImplementation((_, { onUploadProgress }) => {
    setTimeout(onUploadProgress, 15_000);
    return new Promise((resolve) => setTimeout(resolve, 30_000, REPLY));
  });
  expect(await getOutcome(30_000)).toBe(REPLY);
});

test('nothing is sent before the pending changes, which share the timeout', async () => {
  const { aiApi, getOutcome } = createFixture({ pushPendingChanges: waitForever });
  expect(await getOutcome(20_000)).toBe('timeout');
  expect(aiApi.sendRequest).not.toHaveBeenCalled();
});

test('an input keeps its requestId until it is answered', async () => {
  const { aiApi, getOutcome, listRequestIds } = createFixture();
  aiApi.sendRequest.mockImplementationOnce(waitForever);
  await getOutcome(20_000);
  await getOutcome(0, { ...INPUT, fields: { text: 'udon' } });
  await getOutcome(0);
  await getOutcome(0);
  const [firstId, ...laterIds] = listRequestIds();
  expect(laterIds.map((id) => id === firstId)).toEqual([false, true, false]);
});

test('a lost reply is fetched without sending the input again', async () => {
  const { aiApi, getOutcome, listRequestIds } = createFixture();
  aiApi.sendRequest.mockRejectedValue({ code: 'network' });
  aiApi.findResult.mockRejectedValueOnce({ code: 'network' }).mockResolvedValue(REPLY);
  expect(await getOutcome(5000)).toBe(REPLY);
  expect(listRequestIds()).toEqual([aiApi.findResult.mock.lastCall[0]]);
});

test("the server's refusal is not retried", async () => {
  const { aiApi, getOutcome } = createFixture();
  aiApi.sendRequest.mockRejectedValue({ code: 'ai_unreadable', status: 422 });
  expect(await getOutcome(5000)).toBe('ai_unreadable');
  expect(aiApi.sendRequest).toHaveBeenCalledOnce();
});
