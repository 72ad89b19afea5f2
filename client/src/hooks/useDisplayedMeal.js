import { getNextSlot } from '@tsugimeshi/core';
import { useState } from 'react';
import { useProfile } from './useRecords.js';
import { useDevice } from './useRuntime.js';

/**
 * Returns the meal that Home shows among `days`, which start today, as
 * `{meal, isTomorrowOffered, showMeal}`. It is the next slot until the user calls
 * `showMeal(dayIndex, slot)`; that choice expires when the next slot changes.
 */
export function useDisplayedMeal(days) {
  const { mealTimes } = useProfile();
  const nextSlot = useDevice((now) => getNextSlot({ dayMeals: days[0], now, mealTimes }));
  const periodKey = `${days[0].dinner.date}:${nextSlot}`;
  const [choice, setChoice] = useState(null);
  // Dropping an expired choice keeps it from returning when Undo restores the earlier next slot.
  if (choice && choice.periodKey !== periodKey) setChoice(null);
  const { dayIndex, slot } = choice ?? { dayIndex: 0, slot: nextSlot };

  return {
    meal: days[dayIndex][slot],
    // A dinner event that has only drinks stays the next slot, and may never get any food.
    isTomorrowOffered: nextSlot === 'snack' || days[0].dinner.logs.length > 0,
    showMeal: (newDayIndex, newSlot) =>
      setChoice({ periodKey, dayIndex: newDayIndex, slot: newSlot }),
  };
}
