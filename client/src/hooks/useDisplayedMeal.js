import { getNextSlot } from '@tsugimeshi/core';
import { useState } from 'react';
import { useProfile } from './useRecords.js';
import { useNow } from './useRuntime.js';

/**
 * Returns the meal that Home shows among `days`, which start today: `{meal, nextSlot, showMeal}`.
 * It is the next slot until the user calls `showMeal(dayIndex, slot)`; that choice lapses when the
 * next slot moves on.
 */
export function useDisplayedMeal(days) {
  const now = useNow();
  const { mealTimes } = useProfile();
  const nextSlot = getNextSlot({ dayMeals: days[0], now, mealTimes });
  const periodKey = `${now.date}:${nextSlot}`;
  const [choice, setChoice] = useState(null);
  const { dayIndex, slot } =
    choice?.periodKey === periodKey ? choice : { dayIndex: 0, slot: nextSlot };

  return {
    meal: days[dayIndex][slot],
    nextSlot,
    showMeal: (newDayIndex, newSlot) =>
      setChoice({ periodKey, dayIndex: newDayIndex, slot: newSlot }),
  };
}
