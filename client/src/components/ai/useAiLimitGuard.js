import { isAiLimitCode } from '@tsugimeshi/core';
import { useAiAvailability } from '../../hooks/useAiAvailability.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { AiLimitSheet } from './AiLimitSheet.js';

/**
 * Returns `runWithinLimit(action, fallback)`, which calls `action`, or opens the `AiLimitSheet`
 * instead if the quota is exhausted.
 */
export function useAiLimitGuard() {
  const { refusalCode } = useAiAvailability();
  const { openSheet } = useOverlay();
  return (action, fallback) =>
    isAiLimitCode(refusalCode)
      ? openSheet(AiLimitSheet, { limitCode: refusalCode, fallback, onAvailable: action })
      : action();
}
