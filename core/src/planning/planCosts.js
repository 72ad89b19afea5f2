// The planner's cost function. A cost of 0.01 weighs as much as missing the guide by 1%.
import { REPEAT_WINDOW_DAYS, ROTATED_SLOTS } from './dishUses.js';

// Three tiers, each of which outweighs everything below it.
const REPEAT_COST = 1e6;
const CROSS_SLOT_REPEAT_COST = 1e3;
const FALLBACK_COST = 10;

const SQUARED_GUIDE_DEVIATION_WEIGHT = 10;
const SQUARED_SHARE_DEVIATION_WEIGHT = 2;
const SCORE_WEIGHT = 0.1;
const RANK_WEIGHT = 0.01;
const REUSE_COST = 0.025;
const SAME_DAY_REUSE_COST = 0.3;

/** Returns the cost of a day whose total differs from `guideKcal` by `differenceKcal`. */
export function getGuideCost(differenceKcal, guideKcal) {
  const deviation = Math.abs(differenceKcal) / guideKcal;
  return deviation + SQUARED_GUIDE_DEVIATION_WEIGHT * deviation ** 2;
}

/** Returns the cost of `candidate` in a slot that has the fraction `share` of `guideKcal`. */
export const getCandidateCost = ({ kcal, score, rank, isFallback }, share, guideKcal) =>
  (isFallback ? FALLBACK_COST : 0) +
  SQUARED_SHARE_DEVIATION_WEIGHT * (kcal / guideKcal - share) ** 2 +
  RANK_WEIGHT * rank -
  SCORE_WEIGHT * score;

/** Returns the cost of two uses, each `{dayIndex, slot}`, of one dish. */
export function getReuseCost(first, second) {
  const distanceDays = Math.abs(first.dayIndex - second.dayIndex);
  const proximity = Math.max(0, REPEAT_WINDOW_DAYS + 1 - distanceDays);
  const isRotated = ROTATED_SLOTS.includes(first.slot) && ROTATED_SLOTS.includes(second.slot);
  if (!isRotated && distanceDays === 0) return SAME_DAY_REUSE_COST;
  if (!isRotated || proximity === 0) return distanceDays === 1 ? 2 * REUSE_COST : REUSE_COST;
  return proximity ** 2 * (first.slot === second.slot ? REPEAT_COST : CROSS_SLOT_REPEAT_COST);
}
