import { View } from 'react-native';
import { RADIUS } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { DayNumberText } from '../common/DayNumberText.js';
import { Touchable } from '../common/Touchable.js';
import { WeekdayText } from '../common/WeekdayText.js';

/** One `date` of `DiaryDateSelector`, with a dot if it `hasRecords`. */
export function WeekdayButton({ date, isSelected, hasRecords, onPress }) {
  const styles = useStyles();
  const { t, formatDate } = useTranslation();
  const dotStyle = isSelected ? styles.selectedDot : styles.filledDot;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date)}
      accessibilityHint={hasRecords ? undefined : t('meal.empty')}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <WeekdayText date={date} color={isSelected ? 'onPrimary' : 'textSecondary'} />
      <DayNumberText date={date} variant="section" color={isSelected ? 'onPrimary' : 'text'} />
      <View style={[styles.dot, hasRecords && dotStyle]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: RADIUS.md },
  selected: { backgroundColor: colors.primary },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
  filledDot: { backgroundColor: colors.decoration },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
