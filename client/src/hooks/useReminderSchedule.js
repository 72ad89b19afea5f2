import { useEffect } from 'react';
import { loadReminderSchedule } from '../store/reminderQueries.js';
import { useRuntime } from './useRuntime.js';
import { useDiary } from './useSession.js';
import { useTranslation } from './useTranslation.js';

/** Lets a tap and its animation finish first, and turns a burst of changes into one update. */
const UPDATE_DELAY_MS = 800;
const SCHEDULE_RECORD_TYPES = ['profile', 'mealLog', 'planEntry'];

const hasChanged = (keys, values, previousValues) =>
  keys.some((key) => values[key] !== previousValues[key]);

/** Reschedules the reminders when records, language, date, time zone or permission change. */
export function useReminderSchedule() {
  const { services, device, reminders } = useRuntime();
  const { replica } = useDiary();
  const translator = useTranslation();

  useEffect(() => {
    let timer;
    function updateSchedule() {
      clearTimeout(timer);
      reminders.applySchedule(() =>
        loadReminderSchedule(replica, { nowMs: services.getNowMs(), translator }),
      );
    }
    function requestUpdate() {
      clearTimeout(timer);
      timer = setTimeout(updateSchedule, UPDATE_DELAY_MS);
    }
    requestUpdate();

    const unsubscribers = [
      () => clearTimeout(timer),
      replica.store.subscribe(({ records }, previousState) => {
        if (hasChanged(SCHEDULE_RECORD_TYPES, records, previousState.records)) requestUpdate();
      }),
      reminders.store.subscribe((state, previousState) => {
        if (state.permission !== (previousState.permission ?? state.permission)) requestUpdate();
      }),
      device.store.subscribe((state, previousState) => {
        if (hasChanged(['date', 'timeZone'], state, previousState)) requestUpdate();
      }),
      services.subscribeToAppState((appState) => {
        // Timers stop in the background, so a meal logged just before leaving is applied at once.
        if (appState === 'active') requestUpdate();
        else updateSchedule();
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [services, device, reminders, replica, translator]);
}
