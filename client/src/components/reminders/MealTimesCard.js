import { areMealTimesOrdered } from '@tsugimeshi/core';
import { useState } from 'react';
import { useProfile } from '../../hooks/useRecords.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useUpdateProfile } from '../../hooks/useUpdateProfile.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { MealTimeFields } from '../onboarding/MealTimeFields.js';
import { useScreenDiscardGuard } from '../overlay/useDiscardGuard.js';

/** Saves the meal times as they change. Times that are out of order stay a draft until corrected. */
export function MealTimesCard() {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [draft, setDraft] = useState(null);
  useScreenDiscardGuard(draft !== null && !areMealTimesOrdered(draft));

  async function handleChange(mealTimes) {
    setDraft(mealTimes);
    if (!areMealTimesOrdered(mealTimes)) return;
    await updateProfile({ mealTimes });
    setDraft((latestDraft) => (latestDraft === mealTimes ? null : latestDraft));
  }

  return (
    <Card title={t('reminders.mealTimes')}>
      <AppText variant="caption" color="textSecondary">
        {t('reminders.mealTimesHint')}
      </AppText>
      <MealTimeFields mealTimes={draft ?? profile.mealTimes} onChange={handleChange} />
    </Card>
  );
}
