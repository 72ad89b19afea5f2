import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useToday } from './useRuntime.js';

/** Returns `[startDate, setStartDate]`: the route param `date`, which defaults to today. */
export function useWeekStart() {
  const navigation = useNavigation();
  const { date } = useRoute().params ?? {};
  const today = useToday();

  // Without the param, a week that starts today moves on at midnight.
  useEffect(() => {
    if (date === today) navigation.setParams({ date: undefined });
  }, [date, today, navigation]);

  return [date ?? today, (startDate) => navigation.setParams({ date: startDate })];
}
