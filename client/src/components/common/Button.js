import { ActivityIndicator } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { createStylesHook, useTheme } from '../../hooks/useTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  tonal: 'primary',
  plain: 'primaryOnBackground',
  caution: 'orange',
};

/** A labelled button. `variant` is `primary`, `secondary`, `tonal`, `plain` or `caution`. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  maxFontSizeMultiplier,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasIcon = !useIsLargeText() && Boolean(icon);
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isLoading && hasIcon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
      <AppText
        variant={isCompact ? 'captionStrong' : 'section'}
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: SIZES.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.ms,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  compact: { minHeight: SIZES.touchTarget, gap: 6 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.primary },
  tonal: { backgroundColor: colors.primaryTint },
  plain: {},
  caution: { backgroundColor: colors.orangeTint },
  label: { flexShrink: 1 },
}));
