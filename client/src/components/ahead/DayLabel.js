import { View } from 'react-native';
import { RADIUS } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';

/** The weekday of `date` above its day number, which `isHighlighted` puts in a filled circle. */
export function DayLabel({ date, isHighlighted }) {
  const styles = useStyles();
  const { formatDate } = useTranslation();
  return (
    <View aria-hidden style={styles.label}>
      <AppText
        variant="tiny"
        color={isHighlighted ? 'primary' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {formatDate(date, 'weekday')}
      </AppText>
      <View style={[styles.circle, isHighlighted && styles.highlighted]}>
        <AppText
          variant="bodyStrong"
          color={isHighlighted ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(8))}
        </AppText>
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
