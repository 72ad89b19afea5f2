import { countAvailableAiUses, getAiRefusalCode } from '@tsugimeshi/core';
import { useEffect } from 'react';
import { useDevice, useRuntime, useServices } from './useRuntime.js';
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

/** Refetches the account on mount, since another phone or the clock can change its quota. */
export function useAccountRefresh() {
  const { session, device } = useRuntime();
  useEffect(() => {
    // The last known account applies until a later attempt succeeds.
    if (device.store.getState().isOnline) session.refreshAccount().catch(() => {});
  }, [session, device]);
}
