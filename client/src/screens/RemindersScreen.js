import { Screen } from '../components/common/Screen.js';
import { MealTimesCard } from '../components/reminders/MealTimesCard.js';
import { ReminderSwitchesCard } from '../components/reminders/ReminderSwitchesCard.js';
import { useTranslation } from '../hooks/useTranslation.js';

export function RemindersScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('reminders.title')}>
      <MealTimesCard />
      <ReminderSwitchesCard />
    </Screen>
  );
}
