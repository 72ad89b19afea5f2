import { RADIUS, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { AppText } from './AppText.js';
import { IconBadge } from './IconBadge.js';
import { Touchable } from './Touchable.js';

/** A large button for a sheet's `Grid`: a tinted icon circle, a `title` and a `description`. */
export function Tile({ icon, accent, title, description, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      style={styles.tile}
      {...touchableProps}
    >
      <IconBadge icon={icon} accent={accent} size={52} isRound />
      <AppText variant="bodyStrong" align="center" style={styles.title}>
        {title}
      </AppText>
      {Boolean(description) && (
        <AppText variant="caption" color="textSecondary" align="center">
          {description}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.tile,
  },
  title: { marginTop: SPACING.xs },
}));
