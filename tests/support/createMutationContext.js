import { randomUUID } from 'node:crypto';
import { DEFAULT_MEAL_TIMES, fromWallClock } from '@tsugimeshi/core';

/** Returns the `context` of core's mutation functions at the wall-clock `date` and `time`. */
export const createMutationContext = (date, time) => ({
  nowMs: fromWallClock(date, time).getTime(),
  mealTimes: DEFAULT_MEAL_TIMES,
  createUuid: randomUUID,
});
