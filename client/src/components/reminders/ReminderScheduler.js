import { useReminderResponses } from './useReminderResponses.js';
import { useReminderSchedule } from './useReminderSchedule.js';

/** Keeps the dieter's reminders scheduled and handles presses on them. Renders nothing. */
export function ReminderScheduler() {
  useReminderSchedule();
  useReminderResponses();
  return null;
}
