import { useReminderResponses } from '../../hooks/useReminderResponses.js';
import { useReminderSchedule } from '../../hooks/useReminderSchedule.js';

/** Keeps the dieter's reminders scheduled and handles presses on them. Renders nothing. */
export function ReminderScheduler() {
  useReminderSchedule();
  useReminderResponses();
  return null;
}
