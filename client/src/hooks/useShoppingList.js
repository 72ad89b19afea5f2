import { buildShoppingList, DAYS_PER_WEEK, listDates, togglePurchase } from '@tsugimeshi/core';
import { useEffect, useState } from 'react';
import { groupByAisle, listItemIngredients } from '../store/shoppingSections.js';
import { useMealsOfDays } from './useDayMeals.js';
import { useErrorToast } from './useErrorToast.js';
import { useToday } from './useRuntime.js';
import { useSession } from './useSession.js';
import { useTranslation } from './useTranslation.js';

const STORAGE_KEY = 'shoppingPurchases';

/**
 * Returns `{sections, isLoading, toggleEntry}` for the week from `startDate`; see `groupByAisle`.
 * Checked entries are stored on this phone only.
 */
export function useShoppingList(startDate) {
  const { userStorage } = useSession();
  const { language } = useTranslation();
  const showError = useErrorToast();
  const today = useToday();
  const { days, isLoading } = useMealsOfDays(startDate, DAYS_PER_WEEK);
  const [purchases, setPurchases] = useState();

  useEffect(() => {
    userStorage
      .read(STORAGE_KEY)
      .catch(showError)
      .then((storedPurchases) => setPurchases(storedPurchases ?? {}));
  }, [userStorage, showError]);

  function toggleEntry(entry) {
    const dates = listDates(startDate, DAYS_PER_WEEK);
    const updatedPurchases = togglePurchase(purchases, entry, { dates, today });
    setPurchases(updatedPurchases);
    userStorage
      .write(STORAGE_KEY, updatedPurchases)
      .catch((error) => showError(error, 'errors.saveFailed'));
  }

  const entries = buildShoppingList({
    days,
    today,
    purchases,
    listIngredients: listItemIngredients,
  });
  return {
    sections: groupByAisle(entries, language),
    isLoading: isLoading || !purchases,
    toggleEntry,
  };
}
