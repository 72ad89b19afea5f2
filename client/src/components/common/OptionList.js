import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';

/** A single choice among `options` (`{value, title, subtitle, icon}`); `label` names the group. */
export function OptionList({ label, options, value: selectedValue, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map(({ value, ...rowProps }) => {
        const isSelected = value === selectedValue;
        return (
          <ListRow
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            trailing={
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'primary' : 'textMuted'}
              />
            }
            style={[styles.option, isSelected && styles.selected]}
            {...rowProps}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: SPACING.sm },
  option: {
    paddingHorizontal: SPACING.ms,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
