import { localizeDish } from '@tsugimeshi/catalog';
import { buildSlotDishes, SLOTS, USAGE_MONTH_COUNT } from '@tsugimeshi/core';
import { shallow } from 'zustand/vanilla/shallow';
import { flattenShards, selectShards } from '../sync/selectRecords.js';

/**
 * Returns a selector `(replicaState, language)` of the user's ranked, localized dishes for each
 * slot. It keeps its last result, so all screens share one pass over the logs.
 */
export function createSlotDishesSelector() {
  let lastInputs;
  let lastResult;

  return function selectSlotDishes(state, language) {
    const logShards = selectShards(state, 'mealLog', { monthCount: USAGE_MONTH_COUNT });
    const dishShards = selectShards(state, 'dish');
    const inputs = [language, ...logShards, ...dishShards];
    if (shallow(inputs, lastInputs)) return lastResult;

    const slotDishes = buildSlotDishes({
      mealLogs: flattenShards(logShards),
      storedDishes: flattenShards(dishShards),
    });
    lastInputs = inputs;
    lastResult = Object.fromEntries(
      SLOTS.map((slot) => [slot, slotDishes[slot].map((dish) => localizeDish(dish, language))]),
    );
    return lastResult;
  };
}
