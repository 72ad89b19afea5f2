import { RADIUS, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { AppText } from './AppText.js';
import { IconBadge } from './IconBadge.js';
import { Touchable } from './Touchable.js';

/** A large button for a sheet's `Grid`: a tinted icon circle and a `title`. */
export function Tile({ icon, accent, title, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={title} style={styles.tile} {...touchableProps}>
      <IconBadge icon={icon} accent={accent} size={52} isRound />
      <AppText variant="bodyStrong" align="center" style={styles.title}>
        {title}
      </AppText>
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
