import {
  getCuisineForLanguage,
  listDishes,
  prepareSearch,
  searchDishes,
  searchOwnDishes,
} from '@tsugimeshi/catalog';
import { foldText, rotateStandardDishes, SLOTS } from '@tsugimeshi/core';
import { useEffect, useMemo } from 'react';
import { useSlotDishes } from './useDishes.js';
import { useTranslation } from './useTranslation.js';

const MAX_STANDARD_RESULT_COUNT = 60;
/** Outlasts the opening of the sheet, which `prepareSearch` would otherwise stall. */
const PREPARE_DELAY_MS = 400;

const getDuplicateKey = (dish) => `${foldText(dish.name)}:${dish.kcal}`;

function listSuggestedDishes(slot, language) {
  const slotDishes = listDishes(language).filter((dish) => dish.slots.includes(slot));
  return rotateStandardDishes(slotDishes, { cuisine: getCuisineForLanguage(language), seed: slot });
}

/**
 * Returns `{ownDishes, standardDishes}` that match `query`, without duplicates. For an empty query
 * they are all the user's dishes and the standard dishes of `slot`.
 */
export function useDishSearch({ query, slot, isStandardOnly }) {
  const { language } = useTranslation();
  const slotDishes = useSlotDishes();

  useEffect(() => {
    const timer = setTimeout(prepareSearch, PREPARE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return useMemo(() => {
    const listedKeys = new Set();
    const removeDuplicates = (dishes) =>
      dishes.filter((dish) => {
        const key = getDuplicateKey(dish);
        return !listedKeys.has(key) && listedKeys.add(key);
      });

    const ownDishes = isStandardOnly
      ? []
      : [...new Set([slot, ...SLOTS])].flatMap((name) => slotDishes[name]);
    const hasQuery = query.trim() !== '';
    return {
      ownDishes: removeDuplicates(
        hasQuery ? searchOwnDishes(ownDishes, query, language) : ownDishes,
      ),
      standardDishes: removeDuplicates(
        hasQuery
          ? searchDishes(query, language, { limit: MAX_STANDARD_RESULT_COUNT })
          : listSuggestedDishes(slot, language),
      ),
    };
  }, [query, slot, isStandardOnly, slotDishes, language]);
}
