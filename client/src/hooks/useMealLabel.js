import { useToday } from './useRuntime.js';
import { useTranslation } from './useTranslation.js';

/** Returns the day and slot as one label, such as "Today · Lunch". */
export function useMealLabel({ date, slot }) {
  const { t, formatDay } = useTranslation();
  return `${formatDay(date, useToday())} · ${t(`common.slot.${slot}`)}`;
}
