import { View } from 'react-native';
import { RADIUS } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { DayNumberText } from '../common/DayNumberText.js';
import { WeekdayText } from '../common/WeekdayText.js';

/** The weekday of `date` above its day number, which `isHighlighted` puts in a filled circle. */
export function DayLabel({ date, isHighlighted }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.label}>
      <WeekdayText date={date} color={isHighlighted ? 'primary' : 'textSecondary'} align="center" />
      <View style={[styles.circle, isHighlighted && styles.highlighted]}>
        <DayNumberText
          date={date}
          color={isHighlighted ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.3}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  label: { alignItems: 'center' },
  circle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  highlighted: { backgroundColor: colors.primary },
}));
