import { getCurrentSlot } from '@tsugimeshi/core';
import { useProfile } from './useRecords.js';
import { useNow } from './useRuntime.js';

/** Returns `{date, slot}` of a meal that is eaten now. */
export function useCurrentTarget() {
  const { date, time } = useNow();
  return { date, slot: getCurrentSlot(time, useProfile().mealTimes) };
}
