import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Touchable } from '../common/Touchable.js';
import { DishPicture } from './DishPicture.js';

/**
 * The outlined picture card of a `dish`, with an optional `badge` text on the picture.
 * `children` are its buttons; pressing the rest calls `onPress`.
 */
export function DishCard({ dish, badge, pictureHeight, onPress, tabIndex, style, children }) {
  const styles = useStyles();
  const { formatKcal } = useTranslation();
  return (
    <View role="group" aria-label={dish.name} style={[styles.card, style]}>
      <Touchable onPress={onPress} tabIndex={tabIndex} style={styles.summary}>
        <DishPicture
          dish={dish}
          photoSize="full"
          style={[styles.picture, { minHeight: pictureHeight }]}
        />
        <View style={styles.text}>
          <AppText variant="section" numberOfLines={2}>
            {dish.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatKcal(dish.kcal)}
          </AppText>
        </View>
        {Boolean(badge) && (
          <View style={styles.badge}>
            <AppText variant="tiny">{badge}</AppText>
          </View>
        )}
      </Touchable>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    marginRight: SPACING.xs,
    marginBottom: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.outlined,
  },
  summary: { flexGrow: 1 },
  picture: { flexGrow: 1, borderTopLeftRadius: RADIUS.lg - 2, borderTopRightRadius: RADIUS.lg - 2 },
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  text: { paddingHorizontal: SPACING.ms, paddingVertical: SPACING.sm },
  actions: { paddingHorizontal: SPACING.ms, paddingBottom: SPACING.ms },
}));
