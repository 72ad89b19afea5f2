import { View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** A single choice among a few short `options` (`{value, label}`); `label` names the group. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'primary' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: colors.tile,
  },
  segment: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
