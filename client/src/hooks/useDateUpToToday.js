import { useState } from 'react';
import { useToday } from './useRuntime.js';

/** Returns `[date, setDate]` for a date no later than today. Today's date advances at midnight. */
export function useDateUpToToday(initialDate) {
  const today = useToday();
  const toPastDate = (date) => (date && date < today ? date : null);
  const [pastDate, setPastDate] = useState(toPastDate(initialDate));
  return [toPastDate(pastDate) ?? today, (date) => setPastDate(toPastDate(date))];
}
