import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { ListRow } from './ListRow.js';

/** A `ListRow` that toggles `value`. The whole row is the control, and the switch only shows it. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden inert style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.inputBorder, true: colors.decoration }}
            thumbColor={colors.onMedia}
            activeThumbColor={colors.onMedia}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
