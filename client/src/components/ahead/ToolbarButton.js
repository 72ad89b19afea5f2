import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';

/** An action of the board's toolbar. Three fit side by side at 320 px. */
export function ToolbarButton({ icon, accent = 'primary', label, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon name={icon} size={18} color={accent} />
      <AppText variant="captionStrong" color={accent} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  button: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
