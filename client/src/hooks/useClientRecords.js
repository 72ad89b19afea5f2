import { keepPreviousData } from '@tanstack/react-query';
import { addDays, buildDayMeals, buildDiaryDays, DAYS_PER_WEEK, listDates } from '@tsugimeshi/core';
import { useEffect } from 'react';
import { createClientApi } from '../services/api/clientApi.js';
import { CLIENTS_QUERY_KEY, getClientQueryKey } from '../store/queryCache.js';
import { useRuntime } from './useRuntime.js';
import { useInfiniteServerQuery, useServerQuery } from './useServerQuery.js';

const DIARY_DAYS_PER_PAGE = 21;

const useClientApi = () => createClientApi(useRuntime().http);

/** Returns `query`. Its 404 means that the link ended and the event was lost, so the list refetches. */
function useRevocationCheck(query) {
  const { queryCache } = useRuntime();
  const isRevoked = query.error?.status === 404;
  useEffect(() => {
    if (isRevoked) queryCache.getQueryClient().invalidateQueries({ queryKey: CLIENTS_QUERY_KEY });
  }, [isRevoked, queryCache]);
  return query;
}

/** Returns the query of a client's seven days from `startDate`, each a result of `buildDayMeals`. */
export function useClientWeek(clientId, startDate) {
  const clientApi = useClientApi();

  async function fetchDays() {
    const dates = listDates(startDate, DAYS_PER_WEEK);
    const range = { from: startDate, to: dates.at(-1) };
    const [{ plans }, { logs }] = await Promise.all([
      clientApi.fetchPlans(clientId, range),
      clientApi.fetchLogs(clientId, range),
    ]);
    return dates.map((date) => buildDayMeals({ date, mealLogs: logs, planEntries: plans }));
  }

  const queryKey = getClientQueryKey(clientId, 'week', { startDate });
  return useRevocationCheck(useServerQuery({ queryKey, queryFn: fetchDays }));
}

/** Returns the current version of a client's `meal`, or `meal` itself until that has loaded. */
export function useClientMeal(clientId, meal) {
  const { data: days, isFetchedAfterMount, isSuccess } = useClientWeek(clientId, meal.date);
  return isFetchedAfterMount && isSuccess ? days[0][meal.slot] : meal;
}

const selectDiaryDays = ({ pages }) =>
  buildDiaryDays({ mealLogs: pages.flatMap((page) => page.logs) });

/** Returns the paged query of a client's logged days (see `buildDiaryDays`), from `today` backwards. */
export function useClientDiary(clientId, today) {
  const clientApi = useClientApi();

  async function fetchPage(to) {
    const page = await clientApi.fetchLogs(clientId, {
      from: addDays(to, 1 - DIARY_DAYS_PER_PAGE),
      // The first page has no end, because a client who flew west has logs after `today`.
      to: to === today ? undefined : to,
    });
    return page.logs.length === 0 && page.previousDate ? fetchPage(page.previousDate) : page;
  }

  const query = useInfiniteServerQuery({
    queryKey: getClientQueryKey(clientId, 'diary', { today }),
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: today,
    getNextPageParam: (page) => page.previousDate,
    select: selectDiaryDays,
  });
  return useRevocationCheck(query);
}

/** Returns the query of a client's `{weights, startWeightKg, targetWeightKg, units}` since `from`. */
export function useClientWeights(clientId, from) {
  const clientApi = useClientApi();
  const query = useServerQuery({
    queryKey: getClientQueryKey(clientId, 'weights', { from }),
    queryFn: () => clientApi.fetchWeights(clientId, { from }),
    // Keeps the period control on screen while another period loads.
    placeholderData: keepPreviousData,
  });
  return useRevocationCheck(query);
}
