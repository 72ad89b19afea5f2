import { View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Touchable } from '../common/Touchable.js';
import { DishPicture } from './DishPicture.js';

const SIDE_PICTURE_WIDTH = '56%';

/**
 * The outlined picture card of a `dish`, with an optional `badge` text on the picture.
 * `children` are its buttons; pressing the rest calls `onPress`. With `isHorizontal`, the picture
 * stands beside the text and buttons.
 */
export function DishCard(props) {
  const { dish, badge, pictureHeight, isHorizontal, onPress, tabIndex, style, children } = props;
  const styles = useStyles();
  const { formatKcal } = useTranslation();
  return (
    <View role="group" aria-label={dish.name} style={[styles.card, style]}>
      <Touchable
        onPress={onPress}
        tabIndex={tabIndex}
        style={[styles.summary, isHorizontal && styles.horizontalSummary]}
      >
        <DishPicture
          dish={dish}
          photoSize="full"
          style={[isHorizontal ? styles.sidePicture : styles.picture, { minHeight: pictureHeight }]}
        />
        <View style={isHorizontal ? styles.sideText : styles.text}>
          <AppText
            variant={isHorizontal ? 'title' : 'section'}
            numberOfLines={isHorizontal ? 3 : 2}
          >
            {dish.name}
          </AppText>
          <AppText variant={isHorizontal ? 'body' : 'caption'} color="textSecondary">
            {formatKcal(dish.kcal)}
          </AppText>
        </View>
        {Boolean(badge) && (
          <View style={styles.badge}>
            <AppText variant="tiny">{badge}</AppText>
          </View>
        )}
      </Touchable>
      <View style={[styles.actions, isHorizontal && styles.sideActions]}>{children}</View>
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
  horizontalSummary: { flexDirection: 'row' },
  sidePicture: {
    width: SIDE_PICTURE_WIDTH,
    borderTopLeftRadius: RADIUS.lg - 2,
    borderBottomLeftRadius: RADIUS.lg - 2,
  },
  sideText: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    paddingBottom: SIZES.button + SPACING.xl,
  },
  sideActions: { position: 'absolute', left: SIDE_PICTURE_WIDTH, right: 0, bottom: 0 },
}));
