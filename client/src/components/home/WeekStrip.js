import { useNavigation } from '@react-navigation/native';
import { SLOTS } from '@tsugimeshi/core';
import { View } from 'react-native';
import { getGraphicColor, RADIUS, SIZES, SLOT_APPEARANCES } from '../../constants/theme.js';
import { createStylesHook, useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { DayNumberText } from '../common/DayNumberText.js';
import { Touchable } from '../common/Touchable.js';
import { WeekdayText } from '../common/WeekdayText.js';

const isFilled = ({ status }) => status === 'planned' || status === 'eaten';

/** One cell for each of `days` from today, with a dot for each slot that has a meal. */
export function WeekStrip({ days }) {
  const styles = useStyles();
  const { t, formatDate } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();

  function renderCell(dayMeals, index) {
    const meals = SLOTS.map((slot) => dayMeals[slot]);
    const [{ date }] = meals;
    const count = meals.filter(isFilled).length;
    const color = index === 0 ? 'primary' : 'text';
    return (
      <Touchable
        key={date}
        aria-label={`${formatDate(date)}, ${t('home.plannedCount', { count })}`}
        onPress={() => navigation.navigate('Ahead', { date })}
        style={[styles.cell, index === 0 && styles.todayCell]}
      >
        <WeekdayText date={date} />
        <DayNumberText date={date} color={color} />
        <View style={styles.dots}>
          {meals.map((meal) => (
            <View
              key={meal.slot}
              style={[
                styles.dot,
                isFilled(meal) && {
                  backgroundColor: getGraphicColor(colors, SLOT_APPEARANCES[meal.slot].accent),
                },
              ]}
            />
          ))}
        </View>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={t('home.week')} style={styles.strip}>
      {days.map(renderCell)}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { flexDirection: 'row' },
  cell: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    paddingTop: 4,
    paddingBottom: 7,
    borderRadius: RADIUS.sm,
  },
  todayCell: { backgroundColor: colors.primaryTint },
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.emptyIndicator },
}));
