import { useToday } from './useRuntime.js';
import { useTranslation } from './useTranslation.js';

/** Returns the result of `formatMealLabel` for the dieter's `target` (`{date, slot}`). */
export const useMealLabel = (target) => useTranslation().formatMealLabel(target, useToday());
