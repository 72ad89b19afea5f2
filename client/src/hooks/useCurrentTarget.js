import { getCurrentSlot } from '@tsugimeshi/core';
import { useProfile } from './useRecords.js';
import { useDevice, useToday } from './useRuntime.js';

/** Returns `{date, slot}` of a meal that is eaten now. */
export function useCurrentTarget() {
  const { mealTimes } = useProfile();
  return { date: useToday(), slot: useDevice(({ time }) => getCurrentSlot(time, mealTimes)) };
}
