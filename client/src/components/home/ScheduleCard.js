import { MAIN_SLOTS } from '@tsugimeshi/core';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../common/Card.js';
import { TodayBar } from './TodayBar.js';
import { WeekStrip } from './WeekStrip.js';

/** The Today bars and the Week strip of `days`, which start today. */
export function ScheduleCard({ days, displayedMeal }) {
  const { t } = useTranslation();
  const [todayMeals] = days;
  return (
    <Card style={styles.card}>
      <View role="group" aria-label={t('common.today')} style={styles.bars}>
        {MAIN_SLOTS.map((slot) => (
          <TodayBar
            key={slot}
            meal={todayMeals[slot]}
            isDisplayed={todayMeals[slot] === displayedMeal}
          />
        ))}
      </View>
      <WeekStrip days={days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: 10 },
  bars: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
