import { useState } from 'react';
import { useErrorToast } from '../../hooks/useErrorToast.js';
import { useServices } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ChipGroup } from '../common/ChipGroup.js';
import { FieldFrame } from '../common/FieldFrame.js';
import { Notice } from '../common/Notice.js';
import { MealTimeFields } from './MealTimeFields.js';

/** Meal times, and the choice of reminders, which asks for the system's permission. */
export function MealTimeStep({ form }) {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const showError = useErrorToast();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const { mealTimes, remindersOn } = form.values;

  async function handleRemindersChange(isOn) {
    form.setValue('remindersOn', isOn);
    try {
      setIsPermissionDenied(isOn && (await notifications.requestPermission()) !== 'granted');
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <MealTimeFields
        mealTimes={mealTimes}
        onChange={(newMealTimes) => form.setValue('mealTimes', newMealTimes)}
      />
      <FieldFrame label={t('reminders.heading')} hint={t('onboarding.remindersHint')}>
        <ChipGroup
          label={t('reminders.heading')}
          options={[
            { value: true, label: t('onboarding.remindersOn') },
            { value: false, label: t('common.notNow') },
          ]}
          value={remindersOn}
          onChange={handleRemindersChange}
        />
      </FieldFrame>
      {isPermissionDenied && (
        <Notice accent="blue" icon="notifications-off" message={t('onboarding.remindersDenied')} />
      )}
    </>
  );
}
