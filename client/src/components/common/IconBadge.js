import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import { Icon } from './Icon.js';

/** An icon on a tinted square or circle. `accent` is `primary`, `orange`, `blue` or `purple`. */
export function IconBadge({ icon, accent = 'primary', size = SIZES.touchTarget, isRound }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: isRound ? RADIUS.pill : RADIUS.sm };
  return (
    <View style={[styles.badge, shape, { backgroundColor: colors[`${accent}Tint`] }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
