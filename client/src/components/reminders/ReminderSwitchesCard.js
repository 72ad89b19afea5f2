import {
  getLoggingReminderTime,
  getReminderSwitches,
  MEAL_NOTICE_LEAD_MINUTES,
} from '@tsugimeshi/core';
import { useStore } from 'zustand';
import { useProfile } from '../../hooks/useRecords.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useUpdateProfile } from '../../hooks/useUpdateProfile.js';
import { Card } from '../common/Card.js';
import { SwitchRow } from '../common/SwitchRow.js';
import { ReminderStatusNotice } from './ReminderStatusNotice.js';

/** The two reminder switches. Turning one on asks for the system's permission. */
export function ReminderSwitchesCard() {
  const { t, formatTime } = useTranslation();
  const { reminders } = useRuntime();
  const isDenied = useStore(reminders.store, (state) => state.permission === 'denied');
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const switches = getReminderSwitches(profile);

  const getSwitchProps = (name, hint) => ({
    value: switches[name],
    subtitle: isDenied ? t('reminders.offInSystem') : hint,
    async onChange(isOn) {
      const isSaved = await updateProfile({ ...switches, [name]: isOn });
      if (isSaved && isOn) await reminders.requestPermission();
    },
  });

  return (
    <Card title={t('reminders.heading')}>
      <SwitchRow
        icon="alarm"
        accent="orange"
        title={t('reminders.meal.switch')}
        {...getSwitchProps(
          'remindersOn',
          t('reminders.meal.hint', { minutes: MEAL_NOTICE_LEAD_MINUTES }),
        )}
      />
      <SwitchRow
        icon="moon"
        accent="blue"
        title={t('reminders.logging.switch')}
        {...getSwitchProps(
          'loggingReminderOn',
          t('reminders.logging.hint', {
            time: formatTime(getLoggingReminderTime(profile.mealTimes)),
          }),
        )}
      />
      <ReminderStatusNotice isAnySwitchOn={switches.remindersOn || switches.loggingReminderOn} />
    </Card>
  );
}
