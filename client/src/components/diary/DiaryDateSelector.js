import { addDays, countDaysBetween, DAYS_PER_WEEK, listDates } from '@tsugimeshi/core';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useServices, useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { WeekdayButton } from './WeekdayButton.js';

/**
 * Chooses a date up to today: from the seven days around `value`, week by week, or in the date
 * picker. Weeks count back from today, so every cell can hold records. `action` ends the top row.
 */
export function DiaryDateSelector({ value, action, onChange }) {
  const { t, formatDate } = useTranslation();
  const { DateTimePicker } = useServices();
  const today = useToday();
  const to = addDays(value, countDaysBetween(value, today) % DAYS_PER_WEEK);
  const from = addDays(to, 1 - DAYS_PER_WEEK);
  const { records: mealLogs } = useRecords('mealLog', { from, to });

  return (
    <View>
      <View style={styles.row}>
        <DateTimePicker
          mode="date"
          label={t('diary.jumpToDate')}
          value={value}
          valueText={formatDate(value, 'full')}
          maxDate={today}
          onChange={onChange}
          style={styles.month}
        >
          <AppText variant="section" maxFontSizeMultiplier={1.4} style={styles.monthText}>
            {formatDate(value, 'yearMonth')}
          </AppText>
          <Icon name="chevron-down" size={16} color="primary" />
        </DateTimePicker>
        {to < today && (
          <IconButton
            icon="today-outline"
            size={20}
            color="primary"
            label={t('diary.backToToday')}
            onPress={() => onChange(today)}
          />
        )}
        <IconButton
          icon="chevron-back"
          size={20}
          label={t('common.previousWeek')}
          onPress={() => onChange(addDays(value, -DAYS_PER_WEEK))}
        />
        <IconButton
          icon="chevron-forward"
          size={20}
          label={t('common.nextWeek')}
          isDisabled={to >= today}
          onPress={() => onChange(addDays(value, DAYS_PER_WEEK))}
        />
        {action}
      </View>
      <View role="radiogroup" aria-label={t('common.date')} style={styles.row}>
        {listDates(from, DAYS_PER_WEEK).map((date) => (
          <WeekdayButton
            key={date}
            date={date}
            isSelected={date === value}
            hasRecords={mealLogs.some((log) => log.date === date)}
            onPress={() => onChange(date)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  month: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 10,
  },
  monthText: { flexShrink: 1 },
});
