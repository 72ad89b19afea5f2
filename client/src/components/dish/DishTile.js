import { RADIUS, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { AppText } from '../common/AppText.js';
import { Touchable } from '../common/Touchable.js';
import { DishPicture } from './DishPicture.js';

/** A small picture button of a `dish`, with an optional `caption` under its name. */
export function DishTile({ dish, caption, isSelected, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.tile, isSelected && styles.selected, style]} {...touchableProps}>
      <DishPicture dish={dish} style={styles.picture} />
      <AppText variant="captionStrong" align="center" numberOfLines={2}>
        {dish.name}
      </AppText>
      {Boolean(caption) && (
        <AppText variant="tiny" color="textSecondary" align="center">
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    padding: SPACING.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
    backgroundColor: colors.tile,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  picture: { aspectRatio: 3 / 2, marginBottom: SPACING.xs, borderRadius: RADIUS.sm - 2 },
}));
