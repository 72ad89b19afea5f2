import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A pill. `role` is `radio` or `checkbox` for a choice with `isSelected`, or `button`. */
export function Chip({ label, icon, role = 'radio', isSelected = false, ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  const iconName = isSelected ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    >
      {Boolean(iconName) && <Icon name={iconName} size={16} color={color} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}));
