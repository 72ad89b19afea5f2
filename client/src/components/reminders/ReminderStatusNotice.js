import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { Notice } from '../common/Notice.js';

/** From Android 14 on, alarms are inexact until the user allows exact ones in the system settings. */
const INEXACT_ALARM_API_LEVEL = 34;

function getStatus({ permission, hasFailed }, isAnySwitchOn) {
  if (permission === 'denied') return 'denied';
  if (!isAnySwitchOn) return null;
  // The switches sync from another phone, but the permission does not.
  if (permission === 'undetermined') return 'undetermined';
  if (hasFailed) return 'failed';
  return Platform.OS === 'android' && Platform.Version >= INEXACT_ALARM_API_LEVEL
    ? 'inexact'
    : null;
}

/** Says what keeps reminders from arriving on this phone, with the action that resolves it. */
export function ReminderStatusNotice({ isAnySwitchOn }) {
  const { t } = useTranslation();
  const { reminders } = useRuntime();
  const status = useStore(reminders.store, (state) => getStatus(state, isAnySwitchOn));
  if (!status) return null;
  const canPrompt = status === 'undetermined';
  return (
    <Notice accent="blue" message={t(`reminders.status.${status}`)}>
      <Button
        variant="secondary"
        isCompact
        label={canPrompt ? t('reminders.allow') : t('reminders.openSystemSettings')}
        onPress={canPrompt ? reminders.requestPermission : reminders.openSystemSettings}
      />
    </Notice>
  );
}
