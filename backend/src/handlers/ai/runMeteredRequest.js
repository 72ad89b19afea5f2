import { setTimeout as delay } from 'node:timers/promises';
import { AiError } from '@tsugimeshi/ai';
import pTimeout from 'p-timeout';
import { ApiError } from '../../ApiError.js';
import { getAccount } from '../accountHandlers.js';

const POLL_INTERVAL_MS = 200;

const createTimeoutError = ({ aiTimeoutMs }) =>
  new ApiError('ai_timeout', `The request took longer than ${aiTimeoutMs} ms`);

function createQuotaError({ period, limit, resetsAt }, nowMs) {
  if (period === 'total')
    return new ApiError('ai_free_limit', `The limit is ${limit} free AI uses`);
  return new ApiError('ai_daily_limit', `The limit is ${limit} AI uses a day`, {
    headers: { 'Retry-After': String(Math.ceil((resetsAt - nowMs) / 1000)) },
  });
}

/** Returns `result` with the user's current `quotaUsage`. */
export const addQuotaUsage = async (dependencies, userId, result) => ({
  ...result,
  quotaUsage: (await getAccount(dependencies, userId)).aiUsage,
});

/** Returns the finished request, waiting while any instance runs it; undefined if there is none. */
async function waitForRequest({ repositories, clock, settings }, userId, requestId, signal) {
  while (!signal.aborted) {
    const request = await repositories.aiQuota.findRequest(
      userId,
      requestId,
      new Date(clock.now()),
    );
    if (request?.result !== null) return request;
    await delay(POLL_INTERVAL_MS);
  }
  throw createTimeoutError(settings);
}

async function runReservedRequest(dependencies, reservation, computeResult, signal) {
  const { repositories, clock, settings } = dependencies;
  try {
    // A failure uses no quota but does use the server, so attempts have a limit of their own.
    await repositories.rateLimits.consumePoint('aiAttempt', reservation.userId);
    signal.throwIfAborted();
    const result = await pTimeout(computeResult(), { milliseconds: Infinity, signal });
    const isCounted = await repositories.aiQuota.completeUse(
      reservation,
      result,
      new Date(clock.now()),
    );
    if (!isCounted) throw createTimeoutError(settings);
    return result;
  } catch (error) {
    const hasTimedOut = signal.aborted;
    await repositories.aiQuota.releaseUse(reservation);
    if (hasTimedOut) throw createTimeoutError(settings);
    throw error instanceof AiError
      ? new ApiError(error.code, error.message, { cause: error.cause })
      : error;
  }
}

/**
 * Runs `computeResult({user, signal})` at most once for `requestId`, and counts one use if it
 * succeeds in time. It continues after the client disconnects, so that a retry finds the result.
 * @throws {ApiError} `ai_free_limit`, `ai_daily_limit`, `request_id_reused`, `rate_limited`,
 *   `ai_timeout`, or the code of an `AiError`
 */
export async function runMeteredRequest(
  dependencies,
  { userId, requestId, feature },
  computeResult,
) {
  const { repositories, clock, settings } = dependencies;
  const signal = AbortSignal.timeout(settings.aiTimeoutMs);
  for (;;) {
    const earlierRequest = await waitForRequest(dependencies, userId, requestId, signal);
    if (earlierRequest?.feature === feature)
      return addQuotaUsage(dependencies, userId, earlierRequest.result);
    if (earlierRequest) {
      throw new ApiError(
        'request_id_reused',
        `requestId: already used for /ai/${earlierRequest.feature}`,
      );
    }

    const { user, aiUsage } = await getAccount(dependencies, userId);
    const { period, limit } = aiUsage;
    const reservation = {
      userId,
      requestId,
      feature,
      period,
      limit,
      createdAt: new Date(clock.now()),
    };
    const outcome = await repositories.aiQuota.reserveUse(reservation);
    if (outcome === 'exhausted') throw createQuotaError(aiUsage, clock.now());
    if (outcome === 'reserved') {
      const result = await runReservedRequest(
        dependencies,
        reservation,
        () => computeResult({ user, signal }),
        signal,
      );
      return addQuotaUsage(dependencies, userId, result);
    }
  }
}

/** Returns the reply to `requestId`, waiting while it runs. Throws `not_found` or `ai_timeout`. */
export async function getAiResult(dependencies, userId, requestId) {
  const signal = AbortSignal.timeout(dependencies.settings.aiTimeoutMs);
  const request = await waitForRequest(dependencies, userId, requestId, signal);
  if (!request) throw new ApiError('not_found', 'requestId: no stored or running request');
  return addQuotaUsage(dependencies, userId, request.result);
}
