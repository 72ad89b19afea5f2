import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';

/** A bar and the message `messageKey` for work on `totalCount` photos. */
export function PhotoProgress({ messageKey, progress: { completedCount, totalCount } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t(messageKey, { number: completedCount + 1, total: totalCount });
  return (
    <View style={styles.container}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={completedCount}
        style={styles.track}
      >
        <View style={[styles.bar, { flex: (completedCount + 0.5) / totalCount }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { gap: SPACING.sm },
  track: {
    height: 8,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.divider,
  },
  bar: { borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
