import { countAvailableAiUses, getAiRefusalCode } from '@tsugimeshi/core';
import { useDevice, useServices } from './useRuntime.js';
import { useSession } from './useSession.js';

/**
 * Returns `{refusalCode, availableCount, period}` by the last known account; see
 * `getAiRefusalCode`. The last two are undefined until the account has been fetched once.
 */
export function useAiAvailability({ needsPhotoReader } = {}) {
  const { getNowMs } = useServices();
  const { account } = useSession();
  const { aiUsage } = account;
  // The device store changes each minute, which re-evaluates the daily reset.
  const refusalCode = useDevice(({ isOnline }) =>
    getAiRefusalCode(account, { isOnline, nowMs: getNowMs(), needsPhotoReader }),
  );
  const availableCount = useDevice(() => aiUsage && countAvailableAiUses(aiUsage, getNowMs()));
  return { refusalCode, availableCount, period: aiUsage?.period };
}
