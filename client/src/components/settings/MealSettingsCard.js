import { useNavigation } from '@react-navigation/native';
import { addDays, getWeekday, MAIN_SLOTS } from '@tsugimeshi/core';
import { useProfile, useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../common/Card.js';
import { ListRow } from '../common/ListRow.js';

/** Links to the meal times, the treat day and the foods to avoid, each with its current value. */
export function MealSettingsCard() {
  const { t, formatDate, formatTime } = useTranslation();
  const { navigate } = useNavigation();
  const { mealTimes } = useProfile();
  const [treatDay] = useRecords('treatDay').records;
  const avoidTermCount = useRecords('avoidTerm').records.length;
  const today = useToday();
  const formatWeekday = (weekday) =>
    formatDate(addDays(today, weekday - getWeekday(today)), 'weekdayLong');
  // A no-break space keeps AM or PM on the line of its time.
  const formatMealTime = (slot) => formatTime(mealTimes[slot]).replace(' ', '\u00a0');

  return (
    <Card title={t('settings.group.meals')}>
      <ListRow
        icon="notifications"
        accent="orange"
        title={t('reminders.title')}
        subtitle={MAIN_SLOTS.map(formatMealTime).join(' · ')}
        onPress={() => navigate('Reminders')}
      />
      <ListRow
        icon="gift"
        accent="purple"
        title={t('navigation.treatDay')}
        subtitle={treatDay ? formatWeekday(treatDay.weekday) : t('settings.notSet')}
        onPress={() => navigate('TreatDay')}
      />
      <ListRow
        icon="remove-circle"
        title={t('avoidTerms.title')}
        subtitle={
          avoidTermCount > 0
            ? t('settings.avoidTermCount', { count: avoidTermCount })
            : t('settings.notSet')
        }
        onPress={() => navigate('AvoidTerms')}
      />
    </Card>
  );
}
