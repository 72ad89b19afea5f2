import { DAYS_PER_WEEK, isSlotPast } from '@tsugimeshi/core';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useMealsOfDays } from '../../hooks/useDayMeals.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useNow } from '../../hooks/useRuntime.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { Touchable } from '../common/Touchable.js';
import { DayLabel } from './DayLabel.js';

const DAY_COUNT = 2 * DAYS_PER_WEEK;

/**
 * Chooses the dates, among two weeks from `startDate`, to which the meal at `source` is copied.
 * A dot marks a date that already has a plan in that slot.
 */
export function CopyDaySelector({ source, startDate, selectedDates, onChange }) {
  const styles = useStyles();
  const { t, formatDate } = useTranslation();
  const now = useNow();
  const { mealTimes } = useProfile();
  const { days } = useMealsOfDays(startDate < now.date ? now.date : startDate, DAY_COUNT);

  function renderDay({ [source.slot]: meal }) {
    const { date, status } = meal;
    const isSelected = selectedDates.includes(date);
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${formatDate(date)}, ${t(`meal.status.${status}`)}`}
        isDisabled={date === source.date || status === 'eaten' || isSlotPast(meal, now, mealTimes)}
        onPress={() =>
          onChange(
            isSelected ? selectedDates.filter((other) => other !== date) : [...selectedDates, date],
          )
        }
        style={styles.day}
      >
        <View style={[styles.tile, isSelected && styles.selected]}>
          <DayLabel date={date} isHighlighted={isSelected} />
          <View style={[styles.dot, status === 'planned' && styles.plannedDot]} />
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <SectionHeader title={t('ahead.copyTitle')} />
      <View role="group" aria-label={t('ahead.copyTitle')} style={styles.grid}>
        {days.map(renderDay)}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The negative margin keeps seven targets 44 px wide on a 320 px screen.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -11, marginTop: -SPACING.xs },
  day: { width: '14.28%', padding: 2 },
  tile: {
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.tile,
  },
  selected: { backgroundColor: colors.primaryTint },
  dot: { width: 4, height: 4, marginTop: 1, borderRadius: RADIUS.pill },
  plannedDot: { backgroundColor: colors.primary },
}));
