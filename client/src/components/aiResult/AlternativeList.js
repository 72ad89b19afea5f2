import { View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Grid } from '../common/Grid.js';
import { Touchable } from '../common/Touchable.js';

/** The next-best matches of a result's item. Pressing one of `items` passes it to `onSelect`. */
export function AlternativeList({ items, onSelect }) {
  const styles = useStyles();
  const { t, formatKcal } = useTranslation();
  return (
    <View role="group" aria-label={t('aiResult.alternatives')} style={styles.list}>
      <AppText variant="tiny" color="textSecondary">
        {t('aiResult.alternatives')}
      </AppText>
      <Grid columnCount={3} largeTextColumnCount={1}>
        {items.map((item, index) => (
          <Touchable key={index} onPress={() => onSelect(item)} style={styles.alternative}>
            <AppText variant="captionStrong" align="center" numberOfLines={3}>
              {item.name}
            </AppText>
            <AppText variant="tiny" color="textSecondary" align="center">
              {formatKcal(item.kcal)}
            </AppText>
          </Touchable>
        ))}
      </Grid>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: SPACING.xs, marginBottom: SPACING.xs },
  alternative: {
    minHeight: SIZES.touchTarget,
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.tile,
  },
}));
