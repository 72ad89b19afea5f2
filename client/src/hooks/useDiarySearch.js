import { searchOwnDishes } from '@tsugimeshi/catalog';
import { buildDiaryDays } from '@tsugimeshi/core';
import { useMemo } from 'react';
import { useRecords } from './useRecords.js';
import { useTranslation } from './useTranslation.js';

/** Returns each distinct item of `mealLogs` as a searchable dish, with the logs that hold it. */
function listLoggedDishes(mealLogs) {
  const dishes = new Map();
  for (const log of mealLogs) {
    for (const item of log.items) {
      const key = [item.dishId, item.name, item.parentDish?.name].join('\n');
      if (!dishes.has(key)) dishes.set(key, { name: item.name, items: [item], logs: [] });
      dishes.get(key).logs.push(log);
    }
  }
  return [...dishes.values()];
}

/** Returns `{days, isLoading}`: the meals of the whole history with a dish that matches `query`. */
export function useDiarySearch(query) {
  const { language } = useTranslation();
  const { records, isLoading } = useRecords('mealLog');
  const dishes = useMemo(() => listLoggedDishes(records), [records]);
  const days = useMemo(() => {
    const logs = searchOwnDishes(dishes, query, language).flatMap((dish) => dish.logs);
    return buildDiaryDays({ mealLogs: [...new Set(logs)] });
  }, [dishes, query, language]);
  return { days, isLoading };
}
