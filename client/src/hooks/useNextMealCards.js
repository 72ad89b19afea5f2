import { getCuisineForLanguage, listDishes } from '@tsugimeshi/catalog';
import { calculateMaxCardKcal, selectCards } from '@tsugimeshi/core';
import { useMemo } from 'react';
import { useDailyGuide } from './useDailyGuide.js';
import { useDayMeals } from './useDayMeals.js';
import { useAvoidFilter, useSlotDishes } from './useDishes.js';
import { useProfile } from './useRecords.js';
import { useDevice } from './useRuntime.js';
import { useTranslation } from './useTranslation.js';

/** Returns the result of `selectCards` for `slot` of `date`. */
export function useNextMealCards({ date, slot }) {
  const { language } = useTranslation();
  const { mealTimes } = useProfile();
  const { guideKcal } = useDailyGuide(date);
  const { dayMeals } = useDayMeals(date);
  const ownDishes = useSlotDishes()[slot];
  const isAvoided = useAvoidFilter();
  const maxKcal = useDevice((now) =>
    calculateMaxCardKcal({ guideKcal, dayMeals, slot, now, mealTimes }),
  );

  return useMemo(
    () =>
      selectCards({
        date,
        slot,
        maxKcal,
        ownDishes,
        isAvoided,
        listStandardDishes: () => listDishes(language),
        cuisine: getCuisineForLanguage(language),
      }),
    [date, slot, maxKcal, ownDishes, isAvoided, language],
  );
}
